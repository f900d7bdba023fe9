import { createSeries, createShotSession } from '../../../test/support/series';
import { getCalibration, getFactorK } from '../../store/queries';
import { RecordStore } from '../../store/RecordStore';
import { replaceCalibration } from '../calibration/calibrationActions';
import { calibrateNewCapture } from '../calibration/profileActions';
import { calibrateOtherShots } from './calibrateShots';

/** Stores three shots, of which the second has a meter calibration with k = 2. */
function createMeteredSeries() {
  const store = new RecordStore([]);
  const timeLapse = createSeries(3);
  [0, 1, 2].forEach((index) => store.setRecord('sessions', createShotSession(timeLapse, index)));
  replaceCalibration(store, 'shot-1', { source: 'meter', factorK: 2, r2: null, maePct: 0, profile: null });
  return { store, getMeteredShot: () => store.getRecord('sessions', 'shot-1')! };
}

describe('calibrateOtherShots', () => {
  it('gives every shot the factor of the metered one', () => {
    const { store, getMeteredShot } = createMeteredSeries();

    calibrateOtherShots(store, getMeteredShot());

    expect(store.listRecords('sessions').map((shot) => getFactorK(store, shot))).toEqual([2, 2, 2]);
  });

  it('passes the factor on to a later shot', () => {
    const { store, getMeteredShot } = createMeteredSeries();
    calibrateOtherShots(store, getMeteredShot());
    const laterShot = createShotSession(createSeries(4), 3);
    store.setRecord('sessions', laterShot);

    calibrateNewCapture(store, laterShot);

    expect(getFactorK(store, store.getRecord('sessions', laterShot.id)!)).toBe(2);
  });

  it('keeps the meter calibration of the metered shot', () => {
    const { store, getMeteredShot } = createMeteredSeries();

    calibrateOtherShots(store, getMeteredShot());

    expect(getCalibration(store, getMeteredShot())?.source).toBe('meter');
  });
});

import { addSession } from '../../../test/support/addSession';
import { createTestServices } from '../../../test/support/createTestServices';
import { PersistedStore } from '../../store/PersistedStore';
import { getFactorK } from '../../store/queries';
import { applyCalibration, clearCalibration, saveCalibrationPoint } from './calibrationActions';

const wallPoint = { id: 'wall', x: 20, y: 10, radiusPx: 1, meterCdm2: 300, isExcluded: false };

async function createContext(options = {}) {
  const services = createTestServices();
  const context = { services, store: await PersistedStore.load(services.database) };
  const session = await addSession(context, { id: 'desk', ...options });
  return {
    ...context,
    session,
    readFactorK: () => getFactorK(context.store, context.store.getRecord('sessions', 'desk')),
  };
}

describe('saveCalibrationPoint', () => {
  it('does not store a point on clipped pixels', async () => {
    const context = await createContext({ lightFactor: 10_000 });

    await saveCalibrationPoint(context, context.session, wallPoint);

    expect(context.store.listRecords('calibrationPoints')).toEqual([]);
  });

  it('estimates from uncalibrated values in a calibrated session', async () => {
    const context = await createContext();
    await saveCalibrationPoint(context, context.session, wallPoint);
    applyCalibration(context.store, 'desk');

    await saveCalibrationPoint(context, context.store.getRecord('sessions', 'desk'), {
      ...wallPoint,
      id: 'again',
    });

    const [first, second] = context.store.listRecords('calibrationPoints');
    expect(second.estimatedCdm2).toBe(first.estimatedCdm2);
  });
});

describe('applyCalibration', () => {
  it('leaves out the given points', async () => {
    const context = await createContext();
    await saveCalibrationPoint(context, context.session, wallPoint);
    await saveCalibrationPoint(context, context.session, { ...wallPoint, id: 'wrong', meterCdm2: 9000 });

    applyCalibration(context.store, 'desk', ['wrong']);

    const { estimatedCdm2 } = context.store.getRecord('calibrationPoints', 'wall');
    expect(context.readFactorK() * estimatedCdm2).toBeCloseTo(300);
  });
});

describe('clearCalibration', () => {
  it('leaves no calibration and no point', async () => {
    const context = await createContext();
    await saveCalibrationPoint(context, context.session, wallPoint);
    applyCalibration(context.store, 'desk');

    clearCalibration(context.store, 'desk');

    expect(context.readFactorK()).toBe(1);
    expect([
      ...context.store.listRecords('calibrations'),
      ...context.store.listRecords('calibrationPoints'),
    ]).toEqual([]);
  });
});

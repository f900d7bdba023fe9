import { createSession } from '../../domain/records/session';
import { getCalibration, getFactorK } from '../../store/queries';
import { RecordStore } from '../../store/RecordStore';
import { applyProfile, calibrateNewCapture, saveProfile, setUsedForNewCaptures } from './profileActions';

const camera = { deviceModel: 'Phone', lens: 'wide', format: 'raw' } as const;
let store;

beforeEach(() => {
  store = new RecordStore();
});

function addProfile(factorK) {
  return store.getRecord(
    'calibrationProfiles',
    saveProfile(store, { ...camera, name: 'Class meter', factorK }),
  );
}

function addSession(id, fields = {}) {
  const createdAt = '2027-01-10T12:00:00Z';
  store.setRecord(
    'sessions',
    createSession({ id, name: id, createdAt, deviceModel: 'Phone', lens: 'wide', raw: true, ...fields }),
  );
  return store.getRecord('sessions', id);
}

const readFactorK = (id) => getFactorK(store, store.getRecord('sessions', id));

describe('applyProfile', () => {
  it('keeps the factor, name and date with the session after the profile is deleted', () => {
    const profile = addProfile(1.2);
    applyProfile(store, profile, [addSession('desk')]);

    store.deleteRecord('calibrationProfiles', profile.id);

    expect(getCalibration(store, store.getRecord('sessions', 'desk'))).toMatchObject({
      factorK: 1.2,
      profile: { name: 'Class meter', createdAt: profile.createdAt },
    });
  });

  it.each([{ lens: 'tele' }, { raw: false }, { deviceModel: 'Other phone' }, { lens: null }])(
    'does not apply to a session with %o',
    (fields) => {
      applyProfile(store, addProfile(1.2), [addSession('desk', fields)]);

      expect(store.getRecord('sessions', 'desk').calibrationId).toBeNull();
    },
  );
});

describe('calibrateNewCapture', () => {
  it('ignores a profile that is not used for new captures', () => {
    addProfile(1.2);

    calibrateNewCapture(store, addSession('desk'));

    expect(readFactorK('desk')).toBe(1);
  });

  it('uses the profile that was last chosen for new captures', () => {
    setUsedForNewCaptures(store, addProfile(1.2), true);
    setUsedForNewCaptures(store, addProfile(1.4), true);

    calibrateNewCapture(store, addSession('desk'));

    expect(readFactorK('desk')).toBe(1.4);
  });

  it('does not use the profile of another lens', () => {
    setUsedForNewCaptures(store, addProfile(1.2), true);

    calibrateNewCapture(store, addSession('desk', { lens: 'tele' }));

    expect(readFactorK('desk')).toBe(1);
  });

  it('continues the profile of a time-lapse after a shot whose capture failed', () => {
    applyProfile(store, addProfile(1.2), [addSession('first', { timeLapseId: 'day' })]);
    addSession('second', { timeLapseId: 'day', state: 'failed', frames: [] });

    calibrateNewCapture(store, addSession('third', { timeLapseId: 'day' }));

    expect(readFactorK('third')).toBe(1.2);
  });

  it('continues the profile that was applied to a running time-lapse', () => {
    applyProfile(store, addProfile(1.2), [addSession('first', { timeLapseId: 'day' })]);

    calibrateNewCapture(store, addSession('second', { timeLapseId: 'day' }));

    expect(readFactorK('second')).toBe(1.2);
  });
});

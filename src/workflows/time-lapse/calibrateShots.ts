import type { Session } from '../../domain/records/session';
import { getCalibration } from '../../store/queries';
import type { RecordStore } from '../../store/RecordStore';
import { replaceCalibration } from '../calibration/calibrationActions';

/** Returns the other shots of the time-lapse that lack the factor of `shot`; none if it is uncalibrated or no shot. */
export function listShotsWithOtherFactor(store: RecordStore, shot: Session): Session[] {
  const calibration = getCalibration(store, shot);
  if (!calibration || shot.timeLapseId === null) return [];
  return store
    .listIndexedRecords('sessionsByList', shot.timeLapseId)
    .filter((other) => getCalibration(store, other)?.factorK !== calibration.factorK);
}

/** Gives every shot of the time-lapse the factor of `shot`, which they name as their profile. Meter points stay. */
export function calibrateOtherShots(store: RecordStore, shot: Session): void {
  const calibration = getCalibration(store, shot);
  if (!calibration) return;
  const { factorK, createdAt } = calibration;
  const profile = calibration.profile ?? { name: shot.name, createdAt };
  store.runTransaction(() => {
    for (const { id } of listShotsWithOtherFactor(store, shot)) {
      replaceCalibration(store, id, { source: 'profile', factorK, r2: null, maePct: null, profile });
    }
  });
}

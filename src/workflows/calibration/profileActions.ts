import { getCameraIdentity, isSameCamera, type CameraIdentity } from '../../domain/calibration/profiles';
import { createTimestamp } from '../../domain/dateTime';
import type { CalibrationProfile } from '../../domain/records/calibration';
import { createId } from '../../domain/records/id';
import type { Session } from '../../domain/records/session';
import { getCalibration } from '../../store/queries';
import type { RecordStore } from '../../store/RecordStore';
import { replaceCalibration, type CalibrationFields } from './calibrationActions';

export function saveProfile(
  store: RecordStore,
  fields: CameraIdentity & { name: string; factorK: number },
): string {
  const id = createId();
  store.setRecord('calibrationProfiles', {
    ...fields,
    id,
    createdAt: createTimestamp(),
    isUsedForNewCaptures: false,
  });
  return id;
}

/** Returns the sessions that were captured with the profile's device, lens and format. */
export function filterMatchingSessions(profile: CalibrationProfile, sessions: Session[]): Session[] {
  return sessions.filter((session) => isSameCamera(profile, getCameraIdentity(session)));
}

/** Calibrates the matching sessions and leaves the others unchanged. */
export function applyProfile(store: RecordStore, profile: CalibrationProfile, sessions: Session[]): void {
  store.runTransaction(() => {
    for (const { id } of filterMatchingSessions(profile, sessions)) {
      replaceCalibration(store, id, createProfileCalibration(profile));
    }
  });
}

/** At most one profile per device, lens and format is used for new captures. */
export function setUsedForNewCaptures(
  store: RecordStore,
  profile: CalibrationProfile,
  isUsed: boolean,
): void {
  store.runTransaction(() => {
    for (const { id } of store
      .listRecords('calibrationProfiles')
      .filter((other) => isSameCamera(profile, other))) {
      store.updateRecord('calibrationProfiles', id, { isUsedForNewCaptures: isUsed && id === profile.id });
    }
  });
}

/** Gives a new capture the profile of its time-lapse, or else the one that is used for new captures. */
export function calibrateNewCapture(store: RecordStore, session: Session): void {
  const camera = getCameraIdentity(session);
  const profile = store
    .listRecords('calibrationProfiles')
    .find((candidate) => candidate.isUsedForNewCaptures && isSameCamera(candidate, camera));
  const fields = findSeriesCalibration(store, session) ?? (profile && createProfileCalibration(profile));
  if (fields) replaceCalibration(store, session.id, fields);
}

/** Returns the profile calibration that the earlier shots of the session's time-lapse share, failed ones aside. */
function findSeriesCalibration(
  store: RecordStore,
  { id, timeLapseId }: Session,
): CalibrationFields | undefined {
  if (timeLapseId === null) return undefined;
  const calibrations = store
    .listIndexedRecords('sessionsByList', timeLapseId)
    .filter((shot) => shot.id !== id && shot.state !== 'failed')
    .map((shot) => getCalibration(store, shot));
  // The shot from which the others took their factor keeps its meter calibration.
  const candidate = calibrations.find((calibration) => calibration?.source === 'profile');
  const isShared = calibrations.every((other) => other?.factorK === candidate?.factorK);
  return isShared ? candidate : undefined;
}

function createProfileCalibration({ name, createdAt, factorK }: CalibrationProfile): CalibrationFields {
  return { source: 'profile', factorK, r2: null, maePct: null, profile: { name, createdAt } };
}

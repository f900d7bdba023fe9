import { fitCalibration } from '../../domain/calibration/fit';
import { describeSpotRejection } from '../../domain/calibration/spot';
import { createTimestamp } from '../../domain/dateTime';
import type { Calibration, CalibrationPoint } from '../../domain/records/calibration';
import { createId } from '../../domain/records/id';
import type { ReadySession } from '../../domain/records/session';
import { createPointShape } from '../../domain/shapes';
import type { RecordStore } from '../../store/RecordStore';
import type { WorkflowContext } from '../context';
import { getHdrImage } from '../storagePaths';

export type PointFields = Pick<CalibrationPoint, 'id' | 'x' | 'y' | 'radiusPx' | 'meterCdm2' | 'isExcluded'>;
export type CalibrationFields = Omit<Calibration, 'id' | 'sessionId' | 'createdAt'>;

/** Measures the spot and stores the point as not yet applied. Resolves to false if the spot is rejected. */
export async function saveCalibrationPoint(
  { services, store }: WorkflowContext,
  session: ReadySession,
  fields: PointFields,
): Promise<boolean> {
  const shape = createPointShape({ x: fields.x, y: fields.y }, fields.radiusPx);
  const { statistics } = await services.engine.measureRegion({ image: getHdrImage(session), shape });
  if (describeSpotRejection(statistics) !== null) return false;
  store.setRecord('calibrationPoints', {
    ...fields,
    sessionId: session.id,
    calibrationId: null,
    createdAt: store.getRecord('calibrationPoints', fields.id)?.createdAt ?? createTimestamp(),
    estimatedCdm2: statistics.mean,
  });
  return true;
}

/** Calibrates the session with the fit of its points, after leaving out `excludedPointIds`. */
export function applyCalibration(
  store: RecordStore,
  sessionId: string,
  excludedPointIds: string[] = [],
): void {
  store.runTransaction(() => {
    excludedPointIds.forEach((id) => store.updateRecord('calibrationPoints', id, { isExcluded: true }));
    const points = store.listIndexedRecords('calibrationPointsBySession', sessionId);
    const fit = fitCalibration(points.filter((point) => !point.isExcluded));
    if (fit) replaceCalibration(store, sessionId, { ...fit, source: 'meter', profile: null });
  });
}

/** Returns the session to estimated values and removes its points. */
export function clearCalibration(store: RecordStore, sessionId: string): void {
  store.runTransaction(() => {
    replaceCalibration(store, sessionId, null);
    store
      .listIndexedIds('calibrationPointsBySession', sessionId)
      .forEach((id) => store.deleteRecord('calibrationPoints', id));
  });
}

/** Replaces the session's calibration. Its points stay, and belong to the new one only if that is a meter fit. */
export function replaceCalibration(
  store: RecordStore,
  sessionId: string,
  fields: CalibrationFields | null,
): void {
  const session = store.getRecord('sessions', sessionId);
  if (!session) return;
  const calibration = fields && { ...fields, id: createId(), sessionId, createdAt: createTimestamp() };
  store.runTransaction(() => {
    if (session.calibrationId !== null) store.deleteRecord('calibrations', session.calibrationId);
    if (calibration) store.setRecord('calibrations', calibration);
    store.updateRecord('sessions', sessionId, { calibrationId: calibration?.id ?? null });
    const calibrationId = calibration?.source === 'meter' ? calibration.id : null;
    for (const id of store.listIndexedIds('calibrationPointsBySession', sessionId)) {
      store.updateRecord('calibrationPoints', id, { calibrationId });
    }
  });
}

import { LENS_LABELS } from '../lens';
import type { CalibrationProfile } from '../records/calibration';
import type { Session } from '../records/session';

/** What a factor k is valid for. */
export type CameraIdentity = Pick<CalibrationProfile, 'deviceModel' | 'lens' | 'format'>;

/** Returns null for a session that this app did not capture. */
export function getCameraIdentity({ deviceModel, lens, raw }: Session): CameraIdentity | null {
  return deviceModel === null || lens === null
    ? null
    : { deviceModel, lens, format: raw ? 'raw' : 'processed' };
}

export function isSameCamera(first: CameraIdentity, second: CameraIdentity | null): boolean {
  return (
    first.deviceModel === second?.deviceModel && first.lens === second.lens && first.format === second.format
  );
}

export function describeCamera({ deviceModel, lens, format }: CameraIdentity): string {
  return `${deviceModel} · ${LENS_LABELS[lens]} · ${format === 'raw' ? 'RAW' : 'JPEG'}`;
}

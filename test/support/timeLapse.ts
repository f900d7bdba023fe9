import type { TimeLapseRequest } from '../../src/workflows/time-lapse/TimeLapseRunner';
import type { CapturePhone } from './capturePhone';

/** Starts three shots at 10 s with a fixed bracket of two frames, unless `changes` says otherwise. */
export function startTimeLapse({ timeLapseRunner }: CapturePhone, changes: Partial<TimeLapseRequest> = {}) {
  return timeLapseRunner.startTimeLapse({
    count: 3,
    intervalSec: 10,
    startAt: null,
    lens: 'wide',
    format: 'raw',
    exposuresSec: [1 / 2000, 1 / 500],
    keepOriginals: true,
    ...changes,
  });
}

export const getTimeLapse = ({ store }: CapturePhone) => store.listRecords('timeLapses')[0]!;
export const listShots = (phone: CapturePhone) =>
  phone.store.listIndexedRecords('sessionsByList', getTimeLapse(phone).id);

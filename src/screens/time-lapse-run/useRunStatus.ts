import { useStore } from 'zustand';

import { useRuntime } from '../../components/RuntimeContext';
import { useCurrentTime } from '../../components/time-lapse/useCurrentTime';
import { formatCountdown, formatMoment } from '../../domain/describeTimeLapse';
import { formatCount } from '../../domain/formatNumber';
import type { TimeLapse } from '../../domain/records/timeLapse';
import { getEndTimeMs, getNextShotIndex, getShotTimeMs } from '../../domain/timeLapseSchedule';
import type { ColorName } from '../../ui/tokens';
import { getCurrentFrameNumber } from '../../workflows/capture/captureState';

const REFRESH_INTERVAL_MS = 250;

/** Three lines of text, and how far the ring around them is filled. */
export interface RunStatus {
  label: string;
  value: string;
  detail: string;
  fraction: number;
  color: ColorName;
}

export function useRunStatus(timeLapse: TimeLapse): RunStatus {
  const { services, timeLapseRunner } = useRuntime();
  const activity = useStore(timeLapseRunner.activity);
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const { completed, count, state } = timeLapse;
  const shotIndex = getNextShotIndex(timeLapse);

  if (state === 'done' || state === 'stopped') {
    return {
      label: 'Time-lapse',
      value: state === 'done' ? 'Done' : 'Stopped',
      detail: `${formatCount(completed, 'session')} captured`,
      fraction: shotIndex / count,
      color: state === 'done' && completed > 0 ? 'success' : 'secondaryText',
    };
  }

  const shotLabel = `Shot ${shotIndex + 1} of ${count}`;
  if (activity.phase === 'metering') {
    return {
      label: shotLabel,
      value: 'Metering',
      detail: 'Keep the phone still',
      fraction: 0,
      color: 'text',
    };
  }
  if (activity.phase === 'capturing') {
    return {
      label: shotLabel,
      value: `${getCurrentFrameNumber(activity)}/${activity.frameCount}`,
      detail: 'Capturing frames',
      fraction: activity.completedFrameCount / activity.frameCount,
      color: 'text',
    };
  }

  const shotTimeMs = getShotTimeMs(timeLapse, shotIndex);
  const isScheduled = state === 'scheduled';
  const waitStartMs = isScheduled ? Date.parse(timeLapse.createdAt) : getShotTimeMs(timeLapse, shotIndex - 1);
  return {
    label: isScheduled ? 'Starts in' : 'Next shot in',
    value: formatCountdown(shotTimeMs - nowMs),
    detail: `Ends ${formatMoment(getEndTimeMs(timeLapse), services.locale)}`,
    fraction: (nowMs - waitStartMs) / (shotTimeMs - waitStartMs),
    color: 'accent',
  };
}

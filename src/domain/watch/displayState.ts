import type { ErrorCode } from '../errors/codes';
import type { TimeLapse } from '../records/timeLapse';
import { PHONE_UNAVAILABLE_STATE, type DisplayState } from './messages';

type TimeLapseCounts = Pick<TimeLapse, 'completed' | 'missed' | 'count'>;

/** What the phone is doing, or how its latest capture ended. */
export type RemoteStatus =
  | { phase: 'inactive' | 'idle' | 'metering' | 'stopped' }
  | { phase: 'countdown'; remainingSec: number }
  | { phase: 'capturing'; completedFrameCount: number; frameCount: number }
  | { phase: 'captured'; frameCount: number }
  | ({ phase: 'timeLapseRunning' | 'timeLapseDone' } & TimeLapseCounts)
  | { phase: 'failed'; code: ErrorCode };

/** Title and detail, short enough for the smallest watch. */
const FAILURE_TEXTS: Partial<Record<ErrorCode, [string, string]>> = {
  cameraBusy: ['Camera busy', 'Wait, then try again.'],
  cameraPermissionDenied: ['No camera access', 'Allow it on your phone.'],
  storageFull: ['Storage full', 'Free space on your phone.'],
  cameraUnavailable: ['Camera unavailable', 'Check your phone.'],
  cameraInterrupted: ['Capture interrupted', 'Keep the app open.'],
};

function createIdleState(status: DisplayState['status'], title: string, detail: string): DisplayState {
  return { status, title, detail, progress: null, action: 'trigger', haptic: null };
}

function createBusyState(
  title: string,
  detail: string,
  progress: DisplayState['progress'] = null,
): DisplayState {
  return { status: 'capturing', title, detail, progress, action: 'stop', haptic: null };
}

export function getDisplayState(status: RemoteStatus): DisplayState {
  switch (status.phase) {
    case 'inactive':
      return PHONE_UNAVAILABLE_STATE;
    case 'idle':
      return createIdleState('ready', 'Ready', 'Keep the phone on its tripod.');
    case 'stopped':
      return createIdleState('ready', 'Stopped', 'Ready for the next capture.');
    case 'countdown':
      return createBusyState('Self-timer', `Starts in ${status.remainingSec} s`);
    case 'metering':
      return createBusyState('Metering', 'Stay out of the frame.');
    case 'capturing':
      return createBusyState('Capturing', 'Stay out of the frame.', {
        completedCount: status.completedFrameCount,
        totalCount: status.frameCount,
      });
    case 'captured':
      return createIdleState(
        'finished',
        'Captured',
        status.frameCount === 1 ? '1 frame saved' : `${status.frameCount} frames saved`,
      );
    case 'timeLapseRunning':
      return createBusyState(
        'Time-lapse',
        status.missed > 0 ? `${status.missed} missed` : 'Keep the app open.',
        {
          completedCount: status.completed,
          totalCount: status.count,
        },
      );
    case 'timeLapseDone':
      return createIdleState(
        status.completed > 0 ? 'finished' : 'failed',
        'Time-lapse done',
        `${status.completed} of ${status.count} captured`,
      );
    case 'failed':
      return createIdleState(
        'failed',
        ...(FAILURE_TEXTS[status.code] ?? ['Capture failed', 'Check your phone, or try again.']),
      );
  }
}

/** Returns the haptic for a change of status. A watch that has just reconnected gets none. */
export function getHaptic(
  previous: DisplayState['status'],
  next: DisplayState['status'],
): DisplayState['haptic'] {
  if (previous === next || previous === 'unavailable') return null;
  if (next === 'capturing') return 'start';
  if (next === 'finished') return 'success';
  return next === 'failed' ? 'failure' : null;
}

import { hasErrorCode } from '../../domain/errors/AppError';
import type { TimeLapse } from '../../domain/records/timeLapse';
import { getDisplayState, getHaptic, type RemoteStatus } from '../../domain/watch/displayState';
import { parseWatchRequest, PHONE_UNAVAILABLE_STATE, type DisplayState } from '../../domain/watch/messages';
import { createRequestFilter } from '../../domain/watch/requestFilter';
import type { Unsubscribe } from '../../services/task';
import type { CaptureController } from '../capture/CaptureController';
import type { CaptureState } from '../capture/captureState';
import type { WorkflowContext } from '../context';
import type { TimeLapseRunner } from '../time-lapse/TimeLapseRunner';

/** Long enough to be seen by a user who lowered their wrist during the capture. */
const OUTCOME_DURATION_MS = 30_000;
const BUSY_NOTICE_DURATION_MS = 3000;
const BUSY_NOTICE = 'Camera busy. Trigger ignored.';

type RemoteContext = WorkflowContext & { capture: CaptureController; timeLapseRunner: TimeLapseRunner };

/** Executes the watch's requests and sends it the state of every capture, wherever that was started. */
export class WatchRemote {
  private readonly context: RemoteContext;
  private readonly subscriptions: Unsubscribe[];
  private readonly shouldHandle = createRequestFilter();
  private runningTimeLapse: TimeLapse | undefined;
  private outcome: { status: RemoteStatus; expiresAtMs: number } | null = null;
  private busyNoticeExpiresAtMs = 0;
  private sentStatus = PHONE_UNAVAILABLE_STATE.status;

  constructor(context: RemoteContext) {
    const { services, store, capture } = context;
    this.context = context;
    this.subscriptions = [
      services.watchConnection.addListener((message) => this.handleMessage(message)),
      services.appLifecycle.addListener(() => this.sendState()),
      capture.state.subscribe((state, previous) => this.handleCaptureChange(state, previous)),
      store.addRecordListener('timeLapses', null, () => this.handleTimeLapseChange()),
    ];
    this.handleTimeLapseChange();
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private handleMessage(message: string): void {
    const request = parseWatchRequest(message);
    if (request && this.shouldHandle(request, Date.now())) {
      if (request.command === 'trigger') this.triggerCapture();
      if (request.command === 'stop') this.stopCapture();
    }
    this.sendState();
  }

  private triggerCapture(): void {
    const { services, capture } = this.context;
    if (!services.appLifecycle.isActive()) return;
    capture.captureBracket().catch((error: unknown) => {
      // Any failure of a capture that began arrives through `handleCaptureChange`.
      if (!hasErrorCode(error, 'cameraBusy')) return;
      this.busyNoticeExpiresAtMs = Date.now() + BUSY_NOTICE_DURATION_MS;
      this.sendState('failure');
    });
  }

  private stopCapture(): void {
    const { capture, timeLapseRunner } = this.context;
    capture.stopCapture();
    if (this.runningTimeLapse) void timeLapseRunner.stopTimeLapse(this.runningTimeLapse.id);
  }

  private handleCaptureChange(
    { activity, failure }: CaptureState,
    { activity: previous }: CaptureState,
  ): void {
    if (activity === previous) return;
    this.outcome = null;
    if (activity.phase === 'idle' && failure) {
      this.setOutcome({ phase: 'failed', code: failure.code });
    } else if (activity.phase === 'idle' && previous.phase === 'capturing') {
      const { completedFrameCount, frameCount } = previous;
      this.setOutcome(
        completedFrameCount === frameCount ? { phase: 'captured', frameCount } : { phase: 'stopped' },
      );
    }
    this.sendState();
  }

  private handleTimeLapseChange(): void {
    const { store } = this.context;
    const previous = this.runningTimeLapse && store.getRecord('timeLapses', this.runningTimeLapse.id);
    this.runningTimeLapse = store.listRecords('timeLapses').find(({ state }) => state === 'running');
    if (previous?.state === 'done') {
      this.setOutcome({ ...previous, phase: 'timeLapseDone' });
    } else if (previous?.state === 'stopped') {
      this.setOutcome(previous.error ? { phase: 'failed', code: previous.error.code } : { phase: 'stopped' });
    }
    this.sendState();
  }

  private setOutcome(status: RemoteStatus): void {
    this.outcome = { status, expiresAtMs: Date.now() + OUTCOME_DURATION_MS };
    this.busyNoticeExpiresAtMs = 0;
  }

  private getStatus(): RemoteStatus {
    const { services, capture } = this.context;
    const { activity } = capture.state.getState();
    if (!services.appLifecycle.isActive()) return { phase: 'inactive' };
    if (this.runningTimeLapse) return { ...this.runningTimeLapse, phase: 'timeLapseRunning' };
    if (activity.phase === 'idle' && this.outcome && Date.now() < this.outcome.expiresAtMs)
      return this.outcome.status;
    return activity;
  }

  private sendState(haptic?: DisplayState['haptic']): void {
    const state = getDisplayState(this.getStatus());
    const hasBusyNotice = state.status === 'capturing' && Date.now() < this.busyNoticeExpiresAtMs;
    const message: DisplayState = {
      ...state,
      detail: hasBusyNotice ? BUSY_NOTICE : state.detail,
      haptic: haptic ?? getHaptic(this.sentStatus, state.status),
    };
    this.sentStatus = state.status;
    this.context.services.watchConnection.sendMessage(JSON.stringify(message));
  }
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_FRAME_COUNT, planBracket } from '../../domain/bracket';
import { AppError, hasErrorCode, toFailure } from '../../domain/errors/AppError';
import type { ErrorCode } from '../../domain/errors/codes';
import type { Lens } from '../../domain/lens';
import type { Unsubscribe } from '../../services/task';
import { getSettings } from '../../store/queries';
import type { CameraConfiguration, CaptureContext } from './captureContext';
import { captureSession } from './captureSession';
import {
  createCapturingActivity,
  getConfiguration,
  getEditedExposures,
  type CaptureActivity,
  type CaptureState,
} from './captureState';
import { checkStorage } from './checkStorage';
import { meterScene } from './meterScene';
import { prepareSessionName } from './prepareSessionName';
import { waitUntilTime } from './waitUntilTime';

const IDLE: CaptureActivity = { phase: 'idle' };

/** The failures of `prepareCapture`, which are obsolete once it succeeds. */
const PREPARATION_ERROR_CODES: ErrorCode[] = ['cameraPermissionDenied', 'cameraUnavailable', 'storageFull'];

/** Holds the capture settings and takes single captures, for the Capture screen and the watch. */
export class CaptureController {
  readonly state: StoreApi<CaptureState>;
  private readonly context: CaptureContext;
  private readonly subscriptions: Unsubscribe[];
  private rawDefault: boolean;
  private abortController: AbortController | null = null;
  private latestTask: Promise<unknown> = Promise.resolve();

  constructor(context: CaptureContext) {
    this.context = context;
    this.rawDefault = getSettings(context.store).rawDefault;
    this.state = createStore<CaptureState>(() => ({
      permission: null,
      lenses: [],
      preferredLens: 'wide',
      isRawPreferred: this.rawDefault,
      selfTimerSec: 0,
      bracket: null,
      activity: IDLE,
      failure: null,
    }));
    this.subscriptions = [
      context.store.addRecordListener('settings', null, () => this.applyRawDefault()),
      context.services.appLifecycle.addListener(() => this.cancelCountdown()),
    ];
  }

  /** Reads the permission, the lenses and the free storage again. Sets `failure` if a capture could not start. */
  async refreshStatus(): Promise<void> {
    try {
      await this.prepareCapture();
      const { failure } = this.state.getState();
      if (failure && PREPARATION_ERROR_CODES.includes(failure.code)) this.clearFailure();
    } catch (error) {
      const isShownByStatus = hasErrorCode(error, 'cameraPermissionDenied');
      this.state.setState({ failure: isShownByStatus ? null : toFailure(error) });
    }
  }

  async requestPermission(): Promise<void> {
    await this.context.services.camera.requestPermission();
    await this.refreshStatus();
  }

  selectLens(preferredLens: Lens): void {
    if (preferredLens === this.state.getState().preferredLens) return;
    this.state.setState({ preferredLens, bracket: null, failure: null });
  }

  setRawPreferred(isRawPreferred: boolean): void {
    this.state.setState({ isRawPreferred, failure: null });
    this.clearProposal();
  }

  setSelfTimer(selfTimerSec: number): void {
    this.state.setState({ selfTimerSec });
  }

  /** Fixes the exposures, shortest first, until the scene is metered or the lens changes. Null undoes it. */
  editBracket(exposuresSec: number[] | null): void {
    this.state.setState(({ bracket }) => ({
      bracket: exposuresSec && { exposuresSec, isEdited: true, scene: bracket?.scene ?? null },
    }));
  }

  /** Forgets the latest metering. An edited bracket stays, and so does the one being captured. */
  clearProposal(): void {
    if (this.abortController) return;
    this.state.setState(({ bracket }) => ({
      bracket: bracket?.isEdited ? { ...bracket, scene: null } : null,
    }));
  }

  clearFailure(): void {
    this.state.setState({ failure: null });
  }

  /** Meters the scene and proposes a bracket, which replaces an edited one. Rejects as `captureBracket` does. */
  proposeBracket(): Promise<number[]> {
    return this.runTask(0, (configuration, signal) => this.meterBracket(configuration, signal));
  }

  /**
   * Captures a session with the current settings and resolves with its id once it is queued for processing.
   * It opens and releases the camera as needed. Rejects with `cameraBusy`, `cameraPermissionDenied`, `storageFull`,
   * another camera error, or `cancelled` after `stopCapture`.
   */
  captureBracket({ delaySec = 0 }: { delaySec?: number } = {}): Promise<string> {
    return this.runTask(delaySec, async (configuration, signal) => {
      const exposuresSec =
        getEditedExposures(this.state.getState()) ?? (await this.meterBracket(configuration, signal));
      const fields = { name: await prepareSessionName(this.context) };
      const onProgress = (fraction: number): void =>
        this.state.setState({ activity: createCapturingActivity(fraction, exposuresSec.length) });
      onProgress(0);
      return captureSession(this.context, { ...configuration, exposuresSec, fields }, { onProgress, signal });
    });
  }

  /** Cancels the countdown, metering or capture, and discards the unfinished session. */
  stopCapture(): void {
    this.abortController?.abort();
  }

  async dispose(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.stopCapture();
    await Promise.allSettled([this.latestTask]);
  }

  private applyRawDefault(): void {
    const { rawDefault } = getSettings(this.context.store);
    if (rawDefault === this.rawDefault) return;
    this.rawDefault = rawDefault;
    this.setRawPreferred(rawDefault);
  }

  /** A self-timer that outlived a lock would capture on the unlock, with the phone in the user's hand. */
  private cancelCountdown(): void {
    if (this.state.getState().activity.phase === 'countdown') this.stopCapture();
  }

  private async runTask<Result>(
    delaySec: number,
    task: (configuration: CameraConfiguration, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const { services, sharedCamera, store } = this.context;
    if (this.abortController || store.listRecords('timeLapses').some(({ state }) => state === 'running')) {
      throw new AppError('cameraBusy', 'A capture or a time-lapse is in progress');
    }
    const { signal } = (this.abortController = new AbortController());
    const releaseKeepAwake = services.keepAwake.acquire();
    const activity: CaptureActivity =
      delaySec > 0 ? { phase: 'countdown', remainingSec: delaySec } : { phase: 'metering' };
    this.state.setState({ activity, failure: null });
    try {
      const result = this.prepareCapture().then(async (configuration) => {
        await this.runCountdown(delaySec, signal);
        return sharedCamera.runExclusively(configuration.lens.lens, () => task(configuration, signal));
      });
      this.latestTask = result;
      return await result;
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) this.state.setState({ failure: toFailure(error) });
      throw error;
    } finally {
      releaseKeepAwake();
      this.abortController = null;
      this.state.setState({ activity: IDLE });
    }
  }

  /** Updates the camera's status and returns the configuration, or throws the reason why no capture can start. */
  private async prepareCapture(): Promise<CameraConfiguration> {
    const { camera } = this.context.services;
    const permission = await camera.getPermission();
    if (permission !== 'granted') {
      this.state.setState({ permission });
      throw new AppError('cameraPermissionDenied', `permission must be granted, received ${permission}`);
    }
    try {
      this.state.setState({ lenses: await camera.getLenses(), permission });
    } catch (error) {
      this.state.setState({ lenses: [], permission });
      throw error;
    }
    const state = this.state.getState();
    const configuration = getConfiguration(state);
    if (!configuration) throw new AppError('cameraUnavailable', 'No lens supports manual exposure');
    await checkStorage(this.context, configuration, getEditedExposures(state)?.length ?? MAX_FRAME_COUNT);
    return configuration;
  }

  private async runCountdown(delaySec: number, signal: AbortSignal): Promise<void> {
    const endTimeMs = Date.now() + delaySec * 1000;
    for (let remainingSec = delaySec; remainingSec > 0; remainingSec--) {
      this.state.setState({ activity: { phase: 'countdown', remainingSec } });
      await waitUntilTime(endTimeMs - (remainingSec - 1) * 1000, signal);
    }
  }

  private async meterBracket(configuration: CameraConfiguration, signal: AbortSignal): Promise<number[]> {
    this.state.setState({ activity: { phase: 'metering' } });
    const scene = await meterScene(this.context.services, configuration, signal);
    const exposuresSec = planBracket(scene, configuration.lens);
    this.state.setState({ bracket: { exposuresSec, isEdited: false, scene } });
    return exposuresSec;
  }
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError, hasErrorCode, toFailure, type Failure } from '../../domain/errors/AppError';
import type { Lens } from '../../domain/lens';
import type { Services } from '../../services';
import type { Unsubscribe } from '../../services/task';

/**
 * Shares the one camera among the preview, single captures and a time-lapse.
 * The camera is open exactly while the app is active and one of them needs it.
 */
export class SharedCamera {
  /** Why the camera could not be opened; null after a successful attempt. */
  readonly openFailure: StoreApi<Failure | null> = createStore<Failure | null>(() => null);
  private readonly services: Services;
  private readonly unsubscribe: Unsubscribe;
  private leases: { lens: Lens }[] = [];
  private exclusiveLens: Lens | null = null;
  private openLens: Lens | null = null;
  private isRestartNeeded = false;
  private latestUpdate: Promise<void> = Promise.resolve();

  constructor(services: Services) {
    this.services = services;
    this.unsubscribe = services.appLifecycle.addListener(() => this.updateInBackground());
  }

  /** Keeps `lens` open until the returned function is called. The latest lease wins; a capture overrides all. */
  keepOpen(lens: Lens): Unsubscribe {
    const lease = { lens };
    this.leases.push(lease);
    this.updateInBackground();
    return () => {
      this.leases = this.leases.filter((other) => other !== lease);
      this.updateInBackground();
    };
  }

  isBusy(): boolean {
    return this.exclusiveLens !== null;
  }

  /** Runs `task` with `lens` open. Rejects with `cameraBusy` while another task runs. */
  async runExclusively<Result>(lens: Lens, task: () => Promise<Result>): Promise<Result> {
    if (this.isBusy()) throw new AppError('cameraBusy', 'Another capture is using the camera');
    this.exclusiveLens = lens;
    try {
      await this.updateCamera();
      if (this.openLens !== lens) throw new AppError('cameraInterrupted', 'The app is not active');
      return await task();
    } catch (error) {
      // A camera that failed may stay unusable until it is opened again.
      this.isRestartNeeded = !hasErrorCode(error, 'cancelled');
      throw error;
    } finally {
      this.exclusiveLens = null;
      this.updateInBackground();
    }
  }

  /** Opens or closes the camera as needed. A failure is reported only through `openFailure`. */
  updateInBackground(): void {
    this.updateCamera().catch(() => undefined);
  }

  async dispose(): Promise<void> {
    this.unsubscribe();
    this.leases = [];
    await this.updateCamera();
  }

  private updateCamera(): Promise<void> {
    const applyLens = (): Promise<void> => this.applyRequiredLens();
    this.latestUpdate = this.latestUpdate.then(applyLens, applyLens);
    return this.latestUpdate;
  }

  private async applyRequiredLens(): Promise<void> {
    const { appLifecycle, camera } = this.services;
    const lens = appLifecycle.isActive() ? (this.exclusiveLens ?? this.leases.at(-1)?.lens ?? null) : null;
    if (this.openLens !== null && (lens === null || this.isRestartNeeded)) {
      this.openLens = null;
      await camera.close();
    }
    this.isRestartNeeded = false;
    if (lens === null || lens === this.openLens) return;
    try {
      await camera.open(lens);
      this.openLens = lens;
      this.openFailure.setState(null, true);
    } catch (error) {
      this.openLens = null;
      this.openFailure.setState(toFailure(error), true);
      await camera.close();
      throw error;
    }
  }
}

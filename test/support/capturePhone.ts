import { setTimeout as waitRealTime } from 'node:timers/promises';

import { PersistedStore } from '../../src/store/PersistedStore';
import { CaptureController } from '../../src/workflows/capture/CaptureController';
import { SharedCamera } from '../../src/workflows/capture/SharedCamera';
import { ProcessingQueue } from '../../src/workflows/processing/ProcessingQueue';
import { recoverSessions } from '../../src/workflows/sessions/recoverSessions';
import { findActiveTimeLapse, TimeLapseRunner } from '../../src/workflows/time-lapse/TimeLapseRunner';
import { createTestServices, type TestServices } from './createTestServices';

export type CapturePhone = Awaited<ReturnType<typeof launchCapturePhone>>;

const CLOCK_STEP_MS = 1000;
const disposeFunctions: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const dispose of disposeFunctions.splice(0)) await dispose();
  jest.useRealTimers();
});

/** Starts the capture workflows without sync and the watch, so that every pending timer is theirs. */
export async function launchCapturePhone(services: TestServices = createTestServices()) {
  const store = await PersistedStore.load(services.database);
  await recoverSessions({ services, store });
  const processing = new ProcessingQueue({ services, store });
  const sharedCamera = new SharedCamera(services);
  const context = { services, store, processing, sharedCamera };
  const capture = new CaptureController(context);
  const timeLapseRunner = new TimeLapseRunner(context);

  async function quit() {
    for (const workflow of [timeLapseRunner, capture, sharedCamera, processing]) await workflow.dispose();
    await store.flushChanges();
  }

  disposeFunctions.push(quit);
  return { ...context, capture, timeLapseRunner, quit };
}

/** Fakes the date and the timeouts. Files and the engine keep running in real time. */
export function installFakeClock(now: string) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

export async function waitUntil(isSatisfied: () => boolean) {
  while (!isSatisfied()) await waitRealTime(1);
}

/** Advances the fake clock, which stands still whenever the time-lapse is doing anything but waiting. */
export async function advanceClock({ services, store }: CapturePhone, durationSec: number) {
  const isWaiting = () =>
    jest.getTimerCount() > 0 || !services.appLifecycle.isActive() || !findActiveTimeLapse(store);
  await waitUntil(isWaiting);
  for (let elapsedMs = 0; elapsedMs < durationSec * 1000; elapsedMs += CLOCK_STEP_MS) {
    jest.advanceTimersByTime(CLOCK_STEP_MS);
    await new Promise((resolve) => setImmediate(resolve));
    await waitUntil(isWaiting);
  }
}

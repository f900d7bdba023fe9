import { throwIfAborted } from '../../domain/errors/AppError';

/** Timers do not follow the wall clock and overflow after 24 days, so a long wait reads the clock again this often. */
const MAX_TIMER_DELAY_MS = 30_000;

/** Resolves at the Unix time `timeMs`, or rejects with `cancelled` as soon as `signal` aborts. */
export async function waitUntilTime(timeMs: number, signal: AbortSignal): Promise<void> {
  throwIfAborted(signal);
  while (Date.now() < timeMs) {
    await new Promise<void>((resolve) => {
      const timer = setTimeout(finishWaiting, Math.min(timeMs - Date.now(), MAX_TIMER_DELAY_MS));
      signal.addEventListener('abort', finishWaiting);

      function finishWaiting(): void {
        clearTimeout(timer);
        signal.removeEventListener('abort', finishWaiting);
        resolve();
      }
    });
    throwIfAborted(signal);
  }
}

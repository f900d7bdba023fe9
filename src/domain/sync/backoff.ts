function getBackoffMs(attemptCount: number, initialMs: number, maxMs: number): number {
  return Math.min(initialMs * 2 ** Math.max(attemptCount - 1, 0), maxMs);
}

/** The delay after an upload's `attemptCount`-th attempt: 5 s, doubling up to 15 min. */
export function getRetryDelayMs(attemptCount: number): number {
  return getBackoffMs(attemptCount, 5000, 15 * 60_000);
}

/** The delay after `scanCount` consecutive scans that left work unconfirmed: 1 s, doubling up to 1 min. */
export function getScanDelayMs(scanCount: number): number {
  return getBackoffMs(scanCount, 1000, 60_000);
}

import { getRetryDelayMs, getScanDelayMs } from './backoff';

describe('getRetryDelayMs', () => {
  it('doubles from 5 seconds', () => {
    expect([1, 2, 3].map(getRetryDelayMs)).toEqual([5000, 10_000, 20_000]);
  });

  it('is capped at 15 minutes', () => {
    expect(getRetryDelayMs(5000)).toBe(900_000);
  });
});

describe('getScanDelayMs', () => {
  it('doubles from 1 second up to 1 minute', () => {
    expect([1, 2, 6, 7].map(getScanDelayMs)).toEqual([1000, 2000, 32_000, 60_000]);
  });
});

import { useEffect, useState } from 'react';

/** Returns the Unix time in milliseconds, and re-renders every `refreshIntervalMs`. */
export function useCurrentTime(refreshIntervalMs: number): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), refreshIntervalMs);
    return () => clearInterval(timer);
  }, [refreshIntervalMs]);
  return nowMs;
}

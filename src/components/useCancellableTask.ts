import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '../domain/errors/AppError';
import type { TaskOptions } from '../services/task';
import { useServices } from './RuntimeContext';

export interface CancellableTask<Request, Result> {
  isRunning: boolean;
  /** The completed fraction in whole percents; null until the running task reports one. */
  fraction: number | null;
  result: Result | undefined;
  /** Null for a cancelled task. */
  error: Error | null;
  start(request: Request): void;
  cancel(): void;
  /** Clears `result` and `error`. */
  reset(): void;
}

/** Runs one long task at a time and keeps the screen on meanwhile. Unmounting cancels it. */
export function useCancellableTask<Request, Result>(
  run: (request: Request, options: TaskOptions) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): CancellableTask<Request, Result> {
  const { keepAwake } = useServices();
  const abortController = useRef<AbortController | null>(null);
  const [fraction, setFraction] = useState<number | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn({ request, signal }: { request: Request; signal: AbortSignal }) {
      const releaseKeepAwake = keepAwake.acquire();
      try {
        return await run(request, {
          signal,
          onProgress: (value) => setFraction(Math.round(value * 100) / 100),
        });
      } finally {
        releaseKeepAwake();
        abortController.current = null;
      }
    },
  });

  return {
    isRunning: mutation.isPending,
    fraction: mutation.isPending ? fraction : null,
    result: mutation.data,
    error: hasErrorCode(mutation.error, 'cancelled') ? null : mutation.error,
    start(request) {
      if (abortController.current) return;
      abortController.current = new AbortController();
      setFraction(null);
      mutation.mutate({ request, signal: abortController.current.signal }, { onSuccess });
    },
    cancel: () => abortController.current?.abort(),
    reset: mutation.reset,
  };
}

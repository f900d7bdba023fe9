import { useEffect, useState } from 'react';

import { toFailure, type Failure } from '../../domain/errors/AppError';
import type { Services } from '../../services';
import { startRuntime, type Runtime } from '../../workflows/runtime';

interface Launch {
  runtime: Runtime | null;
  failure: Failure | null;
  retry: () => void;
}

/** Starts the runtime, and stops it on unmount. */
export function useLaunch(services: Services): Launch {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const launch = startRuntime(services);
    launch.then(setRuntime, (error: unknown) => setFailure(toFailure(error)));
    return () => void launch.then((startedRuntime) => startedRuntime.dispose()).catch(() => undefined);
  }, [services, attemptIndex]);

  function retry(): void {
    setFailure(null);
    setAttemptIndex(attemptIndex + 1);
  }

  return { runtime, failure, retry };
}

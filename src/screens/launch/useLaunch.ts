import { useEffect, useState, useSyncExternalStore } from 'react';

import { toFailure, type Failure } from '../../domain/errors/AppError';
import type { Services } from '../../services';
import type { AppLifecycle } from '../../services/appLifecycle';
import { startRuntime, type Runtime } from '../../workflows/runtime';

interface Launch {
  runtime: Runtime | null;
  failure: Failure | null;
  retry: () => void;
}

/** Becomes true when the app is first active, and stays true. */
function useHasBeenActive(appLifecycle: AppLifecycle): boolean {
  const isActive = useSyncExternalStore(appLifecycle.addListener, appLifecycle.isActive);
  const [hasBeenActive, setHasBeenActive] = useState(isActive);
  if (isActive && !hasBeenActive) setHasBeenActive(true);
  return hasBeenActive;
}

/**
 * Starts the runtime when the app is first active, and stops it on unmount. A watch message can launch the app in the
 * background, where the system ends it without notice: a merge begun there would count as interrupted.
 */
export function useLaunch(services: Services): Launch {
  const hasBeenActive = useHasBeenActive(services.appLifecycle);
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    if (!hasBeenActive) return undefined;
    const launch = startRuntime(services);
    launch.then(setRuntime, (error: unknown) => setFailure(toFailure(error)));
    return () => void launch.then((startedRuntime) => startedRuntime.dispose()).catch(() => undefined);
  }, [services, hasBeenActive, attemptIndex]);

  function retry(): void {
    setFailure(null);
    setAttemptIndex(attemptIndex + 1);
  }

  return { runtime, failure, retry };
}

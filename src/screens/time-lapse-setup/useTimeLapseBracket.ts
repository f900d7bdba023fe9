import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../components/RuntimeContext';
import type { Failure } from '../../domain/errors/AppError';
import type { CameraConfiguration } from '../../workflows/capture/captureContext';
import { getConfiguration, type Bracket } from '../../workflows/capture/captureState';

interface TimeLapseBracket {
  configuration: CameraConfiguration | null;
  /** Null until the scene is metered. */
  bracket: Bracket | null;
  failure: Failure | null;
  meterScene(): void;
}

/** Takes the Capture screen's settings, and meters the scene if they have no bracket yet. */
export function useTimeLapseBracket(): TimeLapseBracket {
  const { capture } = useRuntime();
  const state = useStore(capture.state);
  // A failure reaches the screen through the controller's state.
  const meterScene = useCallback(() => void capture.proposeBracket().catch(() => undefined), [capture]);

  useEffect(() => {
    capture.clearFailure();
    if (capture.state.getState().bracket === null) meterScene();
  }, [capture, meterScene]);

  return {
    configuration: getConfiguration(state),
    bracket: state.bracket,
    failure: state.failure,
    meterScene,
  };
}

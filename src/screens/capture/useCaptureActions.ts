import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRuntime } from '../../components/RuntimeContext';
import { hasErrorCode } from '../../domain/errors/AppError';

export interface CaptureActions {
  meterScene(): void;
  releaseShutter(): void;
  /** Repeats the action that failed. */
  retry(): void;
}

/** Failures reach the screen through the controller's state. Leaving the screen stops its capture. */
export function useCaptureActions(): CaptureActions {
  const { capture, services } = useRuntime();
  const navigation = useNavigation();

  function signalFailure(error: unknown): void {
    if (!hasErrorCode(error, 'cancelled')) services.haptics.play('error');
  }

  const metering = useMutation({ mutationFn: () => capture.proposeBracket(), onError: signalFailure });
  const shutter = useMutation({
    // Nothing vibrates at the start, because that would move the phone during the first frames.
    mutationFn: () => capture.captureBracket({ delaySec: capture.state.getState().selfTimerSec }),
    onSuccess: () => services.haptics.play('success'),
    onError: signalFailure,
  });

  useEffect(() => {
    if (shutter.isPending) return navigation.addListener('beforeRemove', () => capture.stopCapture());
  }, [capture, navigation, shutter.isPending]);

  const meterScene = (): void => metering.mutate();
  const releaseShutter = (): void =>
    shutter.mutate(undefined, { onSuccess: () => navigation.navigate('Sessions', undefined, { pop: true }) });
  const retry = metering.submittedAt > shutter.submittedAt ? meterScene : releaseShutter;
  return { meterScene, releaseShutter, retry };
}

import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../components/RuntimeContext';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useActiveTimeLapse } from '../../components/time-lapse/useActiveTimeLapse';
import { Screen } from '../../ui/Screen';
import { getConfiguration } from '../../workflows/capture/captureState';
import { CameraMessage } from './CameraMessage';
import { CaptureView } from './CaptureView';

export function CaptureScreen(): ReactElement {
  const { capture } = useRuntime();
  const state = useStore(capture.state);
  const timeLapse = useActiveTimeLapse();
  useCameraStatus();

  const configuration = getConfiguration(state);
  const runningTimeLapseId = timeLapse?.state === 'running' ? timeLapse.id : null;
  return (
    <Screen>
      {state.permission === 'granted' && configuration && runningTimeLapseId === null ? (
        <CaptureView state={state} configuration={configuration} />
      ) : (
        <>
          <ScreenHeader title="Capture" backIcon={X} backLabel="Close" />
          <CameraMessage permission={state.permission} runningTimeLapseId={runningTimeLapseId} />
        </>
      )}
    </Screen>
  );
}

/** Reads the camera's status when the screen opens, and on each return from the system settings. */
function useCameraStatus(): void {
  const { capture, services } = useRuntime();
  useEffect(() => {
    capture.clearFailure();
    capture.clearProposal();
    void capture.refreshStatus();
    return services.appLifecycle.addListener((isActive) => {
      if (isActive) void capture.refreshStatus();
    });
  }, [capture, services]);
}

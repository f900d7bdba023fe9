import Aperture from 'lucide-react-native/icons/aperture';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { useRuntime } from '../../components/RuntimeContext';
import { useOpenTimeLapseRun } from '../../components/time-lapse/useOpenTimeLapseRun';
import type { CameraPermission } from '../../services/camera';
import { Button } from '../../ui/Button';
import { LoadingView } from '../../ui/LoadingView';
import { MessageView } from '../../ui/MessageView';

interface CameraMessageProps {
  permission: CameraPermission | null;
  runningTimeLapseId: string | null;
}

/** Says why there is no viewfinder, and offers the next step. */
export function CameraMessage({ permission, runningTimeLapseId }: CameraMessageProps): ReactElement {
  const { capture, services } = useRuntime();
  const openTimeLapseRun = useOpenTimeLapseRun();

  if (runningTimeLapseId !== null) {
    return (
      <MessageView
        icon={Timer}
        tone="accent"
        title="A time-lapse is running"
        message="It needs the camera until its last shot. Stop it to capture something else."
      >
        <Button label="Show time-lapse" onPress={() => openTimeLapseRun(runningTimeLapseId)} />
      </MessageView>
    );
  }
  switch (permission) {
    case null:
      return <LoadingView message="Starting the camera" />;
    case 'undetermined':
      return (
        <MessageView
          icon={Aperture}
          tone="accent"
          title="Measure light with the camera"
          message="The app takes a series of exposures and merges them on this phone. No location is recorded."
        >
          <Button label="Continue" onPress={() => void capture.requestPermission()} />
        </MessageView>
      );
    case 'denied':
      return (
        <MessageView
          icon={CameraOff}
          title="Camera access is off"
          message="The app needs the camera to capture exposure brackets. Allow it in Settings, then come back."
        >
          <Button label="Open settings" onPress={() => void services.camera.openSettings()} />
        </MessageView>
      );
    case 'granted':
      return (
        <MessageView
          icon={CameraOff}
          title="Camera unavailable"
          message="No camera with manual exposure was found. You can still import brackets from another camera in Sessions."
        >
          <Button label="Try again" onPress={() => void capture.refreshStatus()} />
        </MessageView>
      );
  }
}

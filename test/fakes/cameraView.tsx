import { useEffect, useState, useSyncExternalStore, type ComponentProps, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Lens } from '../../src/domain/lens';
import type { Camera } from '../../src/services/camera';
import type { FakeCamera } from './camera';
import type { CameraSensor } from './cameraSettings';

/** Returns `camera` with a `CameraView` that shows the open lens's scene. */
export function addCameraView(camera: FakeCamera, sensor: CameraSensor): FakeCamera {
  function ScenePicture({ lens }: { lens: Lens }): ReactElement | null {
    const [uri, setUri] = useState<string>();
    useEffect(() => {
      void sensor.getPreviewUri(lens).then(setUri);
    }, [lens]);
    return uri ? (
      <Image testID="camera-picture" source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
    ) : null;
  }

  function CameraView({ style }: ComponentProps<Camera['CameraView']>): ReactElement {
    const lens = useSyncExternalStore(camera.subscribe, camera.getOpenLens);
    return <View style={[styles.view, style]}>{lens && <ScenePicture key={lens} lens={lens} />}</View>;
  }

  return { ...camera, CameraView };
}

const styles = StyleSheet.create({ view: { backgroundColor: 'black' } });

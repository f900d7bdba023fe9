import { requireNativeView } from 'expo';
import { useState, useSyncExternalStore, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { LensCapabilities } from '../domain/lens';
import type { Camera } from '../services/camera';
import type { Unsubscribe } from '../services/task';
import { CAMERA_MODULE_NAME } from './cameraModule';

interface OpenLensSource {
  getOpenLens(): LensCapabilities | null;
  subscribe(listener: () => void): Unsubscribe;
}

/** The native view fills its bounds, so it is given the largest portrait size of the frame's aspect ratio. */
export function createCameraView({ getOpenLens, subscribe }: OpenLensSource): Camera['CameraView'] {
  const NativePreview = requireNativeView<ViewProps>(CAMERA_MODULE_NAME);

  return function CameraView({ style }: ComponentProps<Camera['CameraView']>): ReactElement {
    const lens = useSyncExternalStore(subscribe, getOpenLens);
    const [bounds, setBounds] = useState({ width: 0, height: 0 });
    const scale = lens ? Math.min(bounds.width / lens.sensorHeight, bounds.height / lens.sensorWidth) : 0;
    return (
      <View
        testID="camera-view"
        style={[styles.view, style]}
        onLayout={(event) => setBounds(event.nativeEvent.layout)}
      >
        {lens && scale > 0 && (
          <NativePreview
            testID="camera-picture"
            style={{
              position: 'absolute',
              width: lens.sensorHeight * scale,
              height: lens.sensorWidth * scale,
            }}
          />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  view: { alignItems: 'center', justifyContent: 'center', backgroundColor: 'black' },
});

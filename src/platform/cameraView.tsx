import { requireNativeView } from 'expo';
import { useSyncExternalStore, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Camera } from '../services/camera';
import type { Unsubscribe } from '../services/task';
import { CAMERA_MODULE_NAME } from './cameraModule';

interface OpenStateSource {
  isOpen(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

/** The native view rotates and fits the picture. It is removed on close, when it would keep its last frame. */
export function createCameraView({ isOpen, subscribe }: OpenStateSource): Camera['CameraView'] {
  const NativePreview = requireNativeView<ViewProps>(CAMERA_MODULE_NAME);

  return function CameraView({ style }: ComponentProps<Camera['CameraView']>): ReactElement {
    const hasPicture = useSyncExternalStore(subscribe, isOpen);
    return (
      <View style={[styles.view, style]}>
        {hasPicture && <NativePreview testID="camera-picture" style={StyleSheet.absoluteFill} />}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  view: { backgroundColor: 'black' },
});

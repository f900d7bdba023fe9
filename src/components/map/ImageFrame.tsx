import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { MapMode } from '../../domain/records/mapSettings';
import { useMapContext } from './MapContext';

const FRAME_SIZE = 100;
const MODE_LABELS: Record<MapMode, string> = {
  original: 'Original image',
  falseColor: 'False-color map',
  coverage: 'Coverage map',
};
const ACTIONS = [
  { name: 'activate' },
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
];

interface ImageFrameProps {
  mode: MapMode;
  onActivate: () => void;
  onZoom: (factor: number) => void;
}

/** The accessibility element of the image, which a canvas lacks. It has the image's bounds on screen. */
export function ImageFrame({ mode, onActivate, onZoom }: ImageFrameProps): ReactElement {
  const { viewport, layout } = useMapContext();
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    const width = layout.imageSize.width * scale;
    const height = layout.imageSize.height * scale;
    return {
      transform: [
        { translateX: x + (width - FRAME_SIZE) / 2 },
        { translateY: y + (height - FRAME_SIZE) / 2 },
        { scaleX: width / FRAME_SIZE },
        { scaleY: height / FRAME_SIZE },
      ],
    };
  });
  return (
    <Animated.View
      testID="map-image"
      accessible
      role="img"
      aria-label={MODE_LABELS[mode]}
      accessibilityHint="Activating it selects the center of the view."
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actionName === 'activate' ? onActivate() : onZoom(actionName === 'zoomIn' ? 2 : 0.5)
      }
      style={[styles.frame, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    pointerEvents: 'none',
  },
});

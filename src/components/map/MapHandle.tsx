import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../domain/geometry';
import { colors, MIN_TOUCH_SIZE, radii } from '../../ui/tokens';
import { useStableCallback } from '../../ui/useStableCallback';
import { useServices } from '../RuntimeContext';
import { useMapContext } from './MapContext';
import { clampPixel, toImagePixel, toMapPosition } from './viewport';

/** A screen reader moves a handle by this many points, and by at least one pixel. */
const ACCESSIBILITY_STEP = 12;
const MOVE_ACTIONS = [
  { name: 'moveLeft', label: 'Move left', x: -1, y: 0 },
  { name: 'moveRight', label: 'Move right', x: 1, y: 0 },
  { name: 'moveUp', label: 'Move up', x: 0, y: -1 },
  { name: 'moveDown', label: 'Move down', x: 0, y: 1 },
];
const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  ...MOVE_ACTIONS.map(({ name, label }) => ({ name, label })),
];

interface MapHandleProps {
  /** In image coordinates. */
  point: Point;
  accessibilityLabel: string;
  /** Receives each pixel of a drag, inside the image. Pass it back as `point`. */
  onMove: (pixel: Point) => void;
  onMoveEnd?: (pixel: Point) => void;
  /** Receives the pixel under the finger. Without it, the map receives the tap. */
  onTap?: (pixel: Point) => void;
  /** The marker, centered on `point`. Defaults to a white dot. */
  children?: ReactNode;
}

/** A marker that can be dragged over the image, with a loupe. */
export function MapHandle({
  point,
  accessibilityLabel,
  onMove,
  onMoveEnd,
  onTap,
  children = <View style={styles.dot} />,
}: MapHandleProps): ReactElement {
  const { haptics } = useServices();
  const { viewport, layout, dragPoint, isDragging, setIsDragging, handleTap } = useMapContext();
  const { imageSize } = layout;
  const isActive = useSharedValue(false);
  /** From the finger's position in the window to the handle's position in the map. */
  const fingerOffset = useSharedValue({ x: 0, y: 0 });

  const reportStart = useStableCallback(() => {
    haptics.play('selection');
    setIsDragging(true);
  });
  const reportMove = useStableCallback(onMove);
  const reportEnd = useStableCallback((pixel: Point) => {
    setIsDragging(false);
    onMove(pixel);
    onMoveEnd?.(pixel);
    isActive.set(false);
  });
  const reportTap = useStableCallback((offset: Point) => {
    const center = toMapPosition(viewport.get(), point);
    const position = { x: center.x + offset.x, y: center.y + offset.y };
    if (onTap) onTap(clampPixel(toImagePixel(viewport.get(), position), imageSize));
    else handleTap(position);
  });

  const pan = usePanGesture({
    minDistance: 4,
    maxPointers: 1,
    onBegin: ({ absoluteX, absoluteY }) => {
      const { x, y } = toMapPosition(viewport.get(), point);
      fingerOffset.set({ x: x - absoluteX, y: y - absoluteY });
    },
    onActivate: () => {
      dragPoint.set(point);
      isActive.set(true);
      scheduleOnRN(reportStart);
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      const position = { x: absoluteX + fingerOffset.get().x, y: absoluteY + fingerOffset.get().y };
      const pixel = clampPixel(toImagePixel(viewport.get(), position), imageSize);
      dragPoint.set(pixel);
      scheduleOnRN(reportMove, pixel);
    },
    onDeactivate: () => {
      scheduleOnRN(reportEnd, dragPoint.get());
    },
  });
  const tap = useTapGesture({
    onActivate: ({ x, y }) => {
      scheduleOnRN(reportTap, { x: x - MIN_TOUCH_SIZE / 2, y: y - MIN_TOUCH_SIZE / 2 });
    },
  });
  const gesture = useCompetingGestures(pan, tap);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = toMapPosition(viewport.get(), isActive.get() ? dragPoint.get() : point);
    // The other handles would lie over the loupe.
    return {
      opacity: isDragging && !isActive.get() ? 0 : 1,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!move) return onTap?.(point);
    const stepPx = Math.ceil(ACCESSIBILITY_STEP / viewport.get().scale);
    reportEnd(clampPixel({ x: point.x + move.x * stepPx, y: point.y + move.y * stepPx }, imageSize));
  }

  return (
    <Animated.View style={[styles.handle, animatedStyle]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          aria-label={accessibilityLabel}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={runAccessibilityAction}
          collapsable={false}
          style={styles.touchTarget}
        >
          {children}
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', left: -MIN_TOUCH_SIZE / 2, top: -MIN_TOUCH_SIZE / 2 },
  touchTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.scrim,
    backgroundColor: colors.text,
  },
});

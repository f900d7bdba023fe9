import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '../../domain/geometry';
import { spacing } from '../../ui/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { useMapContext } from './MapContext';
import { toMapPosition } from './viewport';

/** A callout keeps below a control at the top of the map. */
const MIN_CALLOUT_TOP = 52;

interface MapAnchorProps {
  /** In image coordinates. */
  point: Point;
  /**
   * Without it, the children are centered on `point`. With it, they are a callout this many points above `point`,
   * which stays inside the map, moves below where there is no room, and hides for the loupe.
   */
  calloutGap?: number;
  /** Keeps a callout visible beside the loupe. */
  isShownDuringDrag?: boolean;
  /** If false, touches reach the map. */
  isInteractive?: boolean;
  children: ReactNode;
}

/** Pins views of constant size to an image point. */
export function MapAnchor({
  point,
  calloutGap,
  isShownDuringDrag,
  isInteractive,
  children,
}: MapAnchorProps): ReactElement {
  const { viewport, layout, isDragging } = useMapContext();
  const [{ width, height }, handleLayout] = useLayoutSize();

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = toMapPosition(viewport.get(), point);
    let left = x - width / 2;
    let top = y - height / 2;
    if (calloutGap !== undefined) {
      const isPointVisible = x >= 0 && x <= layout.visibleSize.width;
      const maxLeft = layout.visibleSize.width - width - spacing.xs;
      if (isPointVisible) left = Math.max(Math.min(left, maxLeft), spacing.xs);
      top = y - calloutGap - height;
      if (top < MIN_CALLOUT_TOP) top = y < 0 ? top : Math.max(y + calloutGap, MIN_CALLOUT_TOP);
    }
    return { transform: [{ translateX: left }, { translateY: top }] };
  });
  const isHidden = width === 0 || (isDragging && calloutGap !== undefined && !isShownDuringDrag);

  return (
    <Animated.View
      onLayout={handleLayout}
      style={[
        styles.anchor,
        isInteractive ? styles.interactive : styles.passive,
        isHidden && styles.hidden,
        animatedStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0 },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  hidden: { opacity: 0 },
});

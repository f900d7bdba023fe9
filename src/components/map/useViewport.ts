import { useEffect, useRef, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../domain/geometry';
import { useStableCallback } from '../../ui/useStableCallback';
import {
  clampViewport,
  getInitialViewport,
  panViewport,
  zoomViewport,
  type MapLayout,
  type Viewport,
} from './viewport';

const TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
/** After a fling the image travels as far as it would in this time at the finger's speed. */
const FLING_DURATION_SEC = 0.1;
const MAX_TAP_DISTANCE = 10;

interface ViewportControl {
  /** Follows the fingers on the UI thread. */
  viewport: SharedValue<Viewport>;
  /** Where the last gesture or animation ends. */
  settledViewport: Viewport;
  gesture: ReturnType<typeof useCompetingGestures>;
  animateViewport: (target: Viewport) => void;
}

/** Pinch and pan. `onTap` receives a position in the map. */
export function useViewport(
  layout: MapLayout,
  shouldFill: boolean,
  onTap: (position: Point) => void,
): ViewportControl {
  const [settledViewport, setSettledViewport] = useState(() => getInitialViewport(layout, shouldFill));
  const viewport = useSharedValue(settledViewport);
  const hasPinched = useSharedValue(false);
  const hasUserMoved = useRef(false);
  const previousWidth = useRef<number | null>(null);
  const reportTap = useStableCallback(onTap);

  const settleViewport = useStableCallback((target: Viewport) => {
    hasUserMoved.current = true;
    setSettledViewport(target);
  });

  function animateViewport(target: Viewport): void {
    viewport.set(withTiming(target, TIMING));
    settleViewport(target);
  }

  const adaptToLayout = useStableCallback((nextLayout: MapLayout) => {
    const target = hasUserMoved.current
      ? clampViewport(settledViewport, nextLayout)
      : getInitialViewport(nextLayout, shouldFill);
    // A sheet slides, so the image slides with it. A rotation changes the width at once.
    const isSameWidth = nextLayout.visibleSize.width === previousWidth.current;
    previousWidth.current = nextLayout.visibleSize.width;
    viewport.set(isSameWidth ? withTiming(target, TIMING) : target);
    setSettledViewport(target);
  });
  useEffect(() => adaptToLayout(layout), [adaptToLayout, layout]);

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      hasPinched.set(false);
    },
    onUpdate: ({ changeX, changeY }) => {
      viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }, layout));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      // Lifting one finger of a pinch moves the centroid, which is no fling.
      const durationSec = hasPinched.get() ? 0 : FLING_DURATION_SEC;
      const change = { x: velocityX * durationSec, y: velocityY * durationSec };
      const target = panViewport(viewport.get(), change, layout);
      viewport.set(withTiming(target, TIMING));
      scheduleOnRN(settleViewport, target);
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      hasPinched.set(true);
      viewport.set(zoomViewport(viewport.get(), { x: focalX, y: focalY }, scaleChange, layout));
    },
    onDeactivate: () => {
      scheduleOnRN(settleViewport, viewport.get());
    },
  });
  const tap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      scheduleOnRN(reportTap, { x, y });
    },
  });
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);

  return { viewport, settledViewport, gesture, animateViewport };
}

import { useEffect, useRef } from 'react';

import type { Point } from '../../domain/geometry';
import { getDistance } from '../../domain/shapes';
import { useStableCallback } from '../../ui/useStableCallback';

const DOUBLE_TAP_TIMEOUT_MS = 250;
const MAX_DOUBLE_TAP_DISTANCE = 24;

interface DoubleTapOptions {
  /** If true, `onSingleTap` does not wait for the timeout, so it also runs for the first tap of a double tap. */
  isImmediate: boolean;
  onSingleTap: (position: Point) => void;
  onDoubleTap: (position: Point) => void;
}

/**
 * Returns a tap handler that tells single from double taps. Unlike two exclusive tap gestures, it keeps both of two
 * quick taps at different positions, such as two vertices of a polygon.
 */
export function useDoubleTap({
  isImmediate,
  onSingleTap,
  onDoubleTap,
}: DoubleTapOptions): (position: Point) => void {
  const pendingTap = useRef<{ position: Point; timer: ReturnType<typeof setTimeout> } | null>(null);

  function takePendingPosition(): Point | undefined {
    const tap = pendingTap.current;
    pendingTap.current = null;
    clearTimeout(tap?.timer);
    return tap?.position;
  }

  const reportPendingTap = useStableCallback(() => {
    const position = takePendingPosition();
    if (position && !isImmediate) onSingleTap(position);
  });

  useEffect(() => () => clearTimeout(pendingTap.current?.timer), []);

  return useStableCallback((position: Point) => {
    if (pendingTap.current && getDistance(pendingTap.current.position, position) <= MAX_DOUBLE_TAP_DISTANCE) {
      takePendingPosition();
      onDoubleTap(position);
      return;
    }
    reportPendingTap();
    pendingTap.current = { position, timer: setTimeout(reportPendingTap, DOUBLE_TAP_TIMEOUT_MS) };
    if (isImmediate) onSingleTap(position);
  });
}

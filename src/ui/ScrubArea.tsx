import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from './useStableCallback';

/** Positions in points from the view's left edge, not clamped. For a tap, `x` equals `startX`. */
export interface ScrubEvent {
  x: number;
  startX: number;
}

interface ScrubAreaProps extends ViewProps {
  onScrub: (event: ScrubEvent) => void;
  onScrubEnd?: (event: ScrubEvent) => void;
}

/** A view that reports taps and horizontal drags, and leaves vertical drags to a scroll view or sheet. */
export function ScrubArea({ onScrub, onScrubEnd, ...viewProps }: ScrubAreaProps): ReactElement {
  const startX = useSharedValue(0);
  const reportScrub = useStableCallback(onScrub);
  const reportEnd = useStableCallback((event: ScrubEvent) => {
    onScrub(event);
    onScrubEnd?.(event);
  });

  const pan = usePanGesture({
    activeOffsetX: [-3, 3],
    failOffsetY: [-12, 12],
    onBegin: ({ x }) => {
      startX.set(x);
    },
    onUpdate: ({ x }) => {
      scheduleOnRN(reportScrub, { x, startX: startX.get() });
    },
    onDeactivate: ({ x }) => {
      scheduleOnRN(reportEnd, { x, startX: startX.get() });
    },
  });
  const tap = useTapGesture({
    onActivate: ({ x }) => {
      scheduleOnRN(reportEnd, { x, startX: x });
    },
  });

  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}

import type BottomSheet from '@gorhom/bottom-sheet';
import { useMemo, useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../ui/Stack';
import { useIsLandscape } from '../../ui/useIsLandscape';
import { getSheetHeights, OPEN_INDEX, SidePanel, ToolSheet } from './ToolSheet';

const MAX_COMPACT_WINDOW_HEIGHT = 700;

export interface ToolLayoutState {
  isLandscape: boolean;
  /** True on a small phone, where the panels shorten their charts. */
  isCompact: boolean;
  /** For the map's `bottomInset`. */
  bottomInset: number;
  sheet: {
    heights: number[];
    sheetRef: RefObject<BottomSheet | null>;
    index: number;
    onIndexChange: (index: number) => void;
  };
  /** Moves the sheet to the height that shows both the panel and the map. */
  openSheet: () => void;
}

export function useToolLayout(): ToolLayoutState {
  const isLandscape = useIsLandscape();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [index, setIndex] = useState(OPEN_INDEX);
  const heights = useMemo(() => getSheetHeights(height - top, bottom), [height, top, bottom]);
  return {
    isLandscape,
    isCompact: !isLandscape && height <= MAX_COMPACT_WINDOW_HEIGHT,
    bottomInset: isLandscape ? 0 : heights[Math.min(index, OPEN_INDEX)]!,
    sheet: { heights, sheetRef, index, onIndexChange: setIndex },
    openSheet: () => sheetRef.current?.snapToIndex(OPEN_INDEX),
  };
}

interface ToolLayoutProps {
  state: ToolLayoutState;
  toolBar: ReactNode;
  panel: ReactNode;
  /** A new key scrolls the panel to the top. */
  panelKey: string;
  /** The header and the map. */
  children: ReactNode;
}

/** A map with its tools: in a sheet in portrait, and in a side panel in landscape. */
export function ToolLayout({ state, toolBar, panel, panelKey, children }: ToolLayoutProps): ReactElement {
  const panelProps = { toolBar, contentKey: panelKey, children: panel };
  return (
    <View style={styles.layout}>
      <View style={layout.fill}>{children}</View>
      {state.isLandscape ? <SidePanel {...panelProps} /> : <ToolSheet {...panelProps} {...state.sheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
});

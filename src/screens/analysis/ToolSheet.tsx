import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getAdjustableProps } from '../../ui/adjustable';
import { colors, radii, spacing } from '../../ui/tokens';
import { TOOL_BAR_HEIGHT } from './ToolBar';

const HANDLE_HEIGHT = 20;
const PANEL_HEIGHT = 348;
const SIDE_PANEL_WIDTH = 360;
const POSITION_LABELS = ['Collapsed', 'Half open', 'Fully open'];

export const COLLAPSED_INDEX = 0;
export const OPEN_INDEX = 1;

/** Returns the sheet's three heights: the tools alone, the tools with a panel, and room for a list. */
export function getSheetHeights(containerHeight: number, bottomInset: number): number[] {
  return [
    HANDLE_HEIGHT + TOOL_BAR_HEIGHT + Math.max(bottomInset, spacing.sm),
    Math.min(PANEL_HEIGHT + bottomInset, Math.round(containerHeight * 0.49)),
    Math.round(containerHeight * 0.75),
  ];
}

interface PanelProps {
  toolBar: ReactNode;
  /** A new key scrolls to the top. */
  contentKey: string;
  children: ReactNode;
}

interface ToolSheetProps extends PanelProps {
  heights: number[];
  index: number;
  onIndexChange: (index: number) => void;
}

export function ToolSheet({
  toolBar,
  contentKey,
  children,
  heights,
  index,
  onIndexChange,
}: ToolSheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();

  function stepIndex(direction: number): void {
    onIndexChange(Math.min(Math.max(index + direction, 0), heights.length - 1));
  }

  return (
<>
    <BottomSheet
      index={index}
      snapPoints={heights}
      onChange={onIndexChange}
      enableDynamicSizing={false}
      animateOnMount={false}
      // Horizontal drags belong to the sliders and charts.
      activeOffsetY={[-10, 10]}
      failOffsetX={[-10, 10]}
      // An accessible sheet would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
      style={styles.sheet}
    >
      <View
        {...getAdjustableProps('Tool panel', POSITION_LABELS[index] ?? '', stepIndex)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </View>
      {toolBar}
      <BottomSheetScrollView
        key={contentKey}
        style={index === COLLAPSED_INDEX && styles.hidden}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
<View style={[styles.homeIndicatorCover, { height: bottom }]} />
</>
  );
}

/** Replaces the sheet in landscape. */
export function SidePanel({ toolBar, contentKey, children }: PanelProps): ReactElement {
  const { bottom, right } = useSafeAreaInsets();
  return (
    <View style={[styles.sidePanel, { width: SIDE_PANEL_WIDTH + right, marginRight: -right, paddingRight: right }]}>
      {toolBar}
      <ScrollView
        key={contentKey}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.sm }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: colors.surface, borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 36, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  homeIndicatorCover: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.surface, pointerEvents: 'none' },
  hidden: { opacity: 0 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  sidePanel: {
    maxWidth: '60%',
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.xl,
    borderBottomLeftRadius: radii.xl,
  },
});

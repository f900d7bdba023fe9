import BottomSheet, { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { useId, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { getAdjustableProps } from '../../ui/adjustable';
import { colors, radii, spacing } from '../../ui/tokens';
import { TOOL_BAR_HEIGHT } from './ToolBar';

const HANDLE_HEIGHT = 20;
const PANEL_HEIGHT = 348;
const SIDE_PANEL_WIDTH = 360;
const FADE_HEIGHT = 12;
const ACTIVATION_OFFSETS: [number, number] = [-10, 10];
const POSITION_LABELS = ['Collapsed', 'Half open', 'Fully open'];

export const OPEN_INDEX = 1;

/** Returns the sheet's three heights: the tools alone, the tools with a panel, and room for a list. */
export function getSheetHeights(containerHeight: number, bottomInset: number): number[] {
  return [
    HANDLE_HEIGHT + TOOL_BAR_HEIGHT + FADE_HEIGHT + bottomInset,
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
  sheetRef: RefObject<BottomSheet | null>;
  /** The index of the height nearest to the sheet's, as reported by `onIndexChange`. */
  index: number;
  onIndexChange: (index: number) => void;
}

export function ToolSheet({
  toolBar,
  contentKey,
  children,
  heights,
  sheetRef,
  index,
  onIndexChange,
}: ToolSheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();

  // The sheet's own `onChange` is not called when a drag ends exactly at the top.
  const animatedIndex = useSharedValue(OPEN_INDEX);
  useAnimatedReaction(
    () => Math.round(animatedIndex.get()),
    (nearestIndex, previousIndex) => {
      if (nearestIndex !== previousIndex && nearestIndex >= 0) scheduleOnRN(onIndexChange, nearestIndex);
    },
  );

  return (
    <>
      <BottomSheet
        ref={sheetRef}
        index={OPEN_INDEX}
        snapPoints={heights}
        animatedIndex={animatedIndex}
        enableDynamicSizing={false}
        animateOnMount={false}
        // Horizontal drags belong to the sliders and charts.
        activeOffsetY={ACTIVATION_OFFSETS}
        failOffsetX={ACTIVATION_OFFSETS}
        // An accessible sheet would hide its controls from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        style={styles.sheet}
      >
        <SheetHandle index={index} />
        {toolBar}
        <BottomSheetScrollView
          key={contentKey}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        >
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
      <BottomFade coveredHeight={bottom} />
    </>
  );
}

function SheetHandle({ index }: { index: number }): ReactElement {
  const { snapToIndex } = useBottomSheet();

  function stepIndex(direction: number): void {
    snapToIndex(Math.min(Math.max(index + direction, 0), POSITION_LABELS.length - 1));
  }

  return (
    <View
      {...getAdjustableProps('Tool panel', POSITION_LABELS[index] ?? '', stepIndex)}
      style={styles.handle}
    >
      <View style={styles.handleIndicator} />
    </View>
  );
}

/** Fades the sheet's content out above the home indicator, which also shows that there is more. */
function BottomFade({ coveredHeight }: { coveredHeight: number }): ReactElement {
  const gradientId = useId();
  const height = coveredHeight + FADE_HEIGHT;
  return (
    <View style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={FADE_HEIGHT / height} stopColor={colors.surface} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Replaces the sheet in landscape. */
export function SidePanel({ toolBar, contentKey, children }: PanelProps): ReactElement {
  const { bottom, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.sidePanel,
        { width: SIDE_PANEL_WIDTH + right, marginRight: -right, paddingRight: right },
      ]}
    >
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
  handleIndicator: { width: 36, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  sidePanel: {
    maxWidth: '60%',
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.xl,
    borderBottomLeftRadius: radii.xl,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useLocale } from '../../components/RuntimeContext';
import { formatShutter } from '../../domain/formatNumber';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';

const PLACEHOLDER_STEP_COUNT = 7;
const SHORTEST_STEP_OPACITY = 0.35;

/** With more steps than this, the labels need a smaller font. */
const MAX_FULL_SIZE_STEP_COUNT = 7;

interface ExposureStepsProps {
  /** Null shows empty steps above `placeholder`. */
  exposuresSec: number[] | null;
  /** Turns the steps into a progress bar. */
  completedFrameCount?: number;
  placeholder?: string;
}

/** One step per frame, brighter for a longer exposure, labelled with its shutter time. */
export function ExposureSteps({
  exposuresSec,
  completedFrameCount,
  placeholder,
}: ExposureStepsProps): ReactElement {
  const locale = useLocale();
  if (exposuresSec === null) return <EmptySteps message={placeholder} />;

  const labels = exposuresSec.map((exposureSec) => formatShutter(exposureSec, locale));
  const accessibilityProps: ViewProps =
    completedFrameCount === undefined
      ? { 'aria-label': `Shutter times: ${labels.join(', ')}` }
      : {
          role: 'progressbar',
          'aria-label': 'Captured frames',
          'aria-valuemin': 0,
          'aria-valuemax': labels.length,
          'aria-valuenow': completedFrameCount,
        };

  return (
    <View accessible style={styles.steps} {...accessibilityProps}>
      {labels.map((label, index) => {
        const isPending = completedFrameCount !== undefined && index >= completedFrameCount;
        const opacity = SHORTEST_STEP_OPACITY + ((1 - SHORTEST_STEP_OPACITY) * (index + 1)) / labels.length;
        return (
          <View key={label} style={styles.step}>
            <View
              style={[
                styles.bar,
                !isPending && styles.filledBar,
                completedFrameCount === undefined && { opacity },
                index === completedFrameCount && styles.currentBar,
              ]}
            />
            <Text
              variant="caption"
              color={isPending && index !== completedFrameCount ? 'secondaryText' : 'text'}
              isCentered
              maxFontSizeMultiplier={1}
              style={labels.length > MAX_FULL_SIZE_STEP_COUNT ? styles.denseLabel : styles.label}
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function EmptySteps({ message }: { message: string | undefined }): ReactElement {
  return (
    <View style={styles.emptySteps}>
      <View style={styles.steps}>
        {Array.from({ length: PLACEHOLDER_STEP_COUNT }, (_, index) => (
          <View key={index} style={[styles.step, styles.bar]} />
        ))}
      </View>
      <Text
        variant="caption"
        color="secondaryText"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.xs },
  // A step is as wide as its label needs, and the rest of the width is shared equally.
  step: { flexGrow: 1, gap: 6 },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.control },
  filledBar: { backgroundColor: colors.accent },
  currentBar: { backgroundColor: colors.text },
  label: { minWidth: 38, fontSize: 11 },
  denseLabel: { minWidth: 22, fontSize: 10, letterSpacing: -0.3 },
  emptySteps: { gap: 6 },
  message: { minHeight: 16 },
});

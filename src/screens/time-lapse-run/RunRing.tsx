import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { TimeLapse } from '../../domain/records/timeLapse';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import { useRunStatus } from './useRunStatus';

const REGULAR_SIZE = 236;
/** Leaves room for the counts on a small phone in portrait. */
const COMPACT_SIZE = 196;
const MAX_COMPACT_WINDOW_HEIGHT = 700;
const STROKE_WIDTH = 8;

/** A longer value needs the smaller font to fit inside the ring. */
const MAX_DISPLAY_LENGTH = 5;

export function RunRing({ timeLapse }: { timeLapse: TimeLapse }): ReactElement {
  const { label, value, detail, fraction, color } = useRunStatus(timeLapse);
  const { width, height } = useWindowDimensions();
  const size = height > width && height <= MAX_COMPACT_WINDOW_HEIGHT ? COMPACT_SIZE : REGULAR_SIZE;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - STROKE_WIDTH) / 2,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View style={styles.container}>
      <View accessible role="timer" style={[styles.ring, { width: size, height: size }]}>
        <View style={styles.drawing}>
          <Svg width={size} height={size}>
            <Circle {...circle} stroke={colors.control} />
            {fraction > 0 && (
              <Circle
                {...circle}
                stroke={colors[color]}
                strokeLinecap="round"
                strokeDasharray={[circumference * Math.min(fraction, 1), circumference]}
              />
            )}
          </Svg>
        </View>
        <Text variant="footnote" color="secondaryText" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
        <Text
          variant={value.length > MAX_DISPLAY_LENGTH ? 'largeTitle' : 'display'}
          maxFontSizeMultiplier={1}
        >
          {value}
        </Text>
        <Text
          variant="footnote"
          color="secondaryText"
          isCentered
          maxFontSizeMultiplier={1.2}
          style={styles.detail}
        >
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
  detail: { paddingHorizontal: spacing.xxl },
});

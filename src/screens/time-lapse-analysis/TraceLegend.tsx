import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useLocale } from '../../components/RuntimeContext';
import { formatSample } from '../../domain/series/describeSeries';
import type { Trace } from '../../domain/series/traces';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getTraceStyle } from './traceStyles';

const SWATCH_WIDTH = 14;

interface TraceLegendProps {
  traces: Trace[];
  shotIndex: number;
  onSelect: (traceId: string) => void;
}

/** A tile per region with its mean in the shot under the cursor. */
export function TraceLegend({ traces, shotIndex, onSelect }: TraceLegendProps): ReactElement {
  const locale = useLocale();
  return (
    <Row isWrapping style={styles.legend}>
      {traces.map(({ id, name, samples }, index) => {
        const sample = samples[shotIndex];
        const value = formatSample(sample, locale);
        const { color, dashPattern } = getTraceStyle(index);
        return (
          <Touchable
            key={id}
            accessibilityLabel={`${name}: ${sample ? `${value} cd/m²` : 'no value'}`}
            accessibilityHint="Shows its statistics and lets you edit it"
            onPress={() => onSelect(id)}
            style={styles.tile}
          >
            <View style={styles.name}>
              <Svg width={SWATCH_WIDTH} height={4}>
                <Line
                  x1={0}
                  x2={SWATCH_WIDTH}
                  y1={2}
                  y2={2}
                  stroke={color}
                  strokeWidth={3}
                  strokeDasharray={dashPattern}
                />
              </Svg>
              <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.nameText}>
                {name}
              </Text>
            </View>
            <Text variant="headline" color={sample ? 'text' : 'secondaryText'} numberOfLines={1}>
              {value}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 6 },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.control,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  nameText: { flex: 1 },
});

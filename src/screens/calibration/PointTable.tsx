import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../components/RuntimeContext';
import type { DiagnosedPoint } from '../../domain/calibration/diagnostics';
import { formatExact, formatLuminance, formatNumber } from '../../domain/formatNumber';
import type { Locale } from '../../domain/locale';
import { Text } from '../../ui/Text';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getPointColor } from './getPointColor';
import { PointMarker } from './PointMarker';

interface PointTableProps {
  points: DiagnosedPoint[];
  onEditPoint: (point: DiagnosedPoint) => void;
}

export function PointTable({ points, onEditPoint }: PointTableProps): ReactElement {
  const locale = useLocale();
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        {['cd/m²', 'Estimated', 'Meter', 'Error'].map((heading, index) => (
          <Text
            key={heading}
            variant="caption"
            color="secondaryText"
            style={index === 0 ? styles.markerCell : styles.cell}
          >
            {heading}
          </Text>
        ))}
      </View>
      {points.map((point) => {
        const estimatedText = formatLuminance(point.estimatedCdm2, locale);
        const meterText = formatExact(point.meterCdm2, locale);
        const errorText = formatError(point, locale);
        const color = point.isExcluded ? 'secondaryText' : 'text';
        return (
          <Touchable
            key={point.id}
            accessibilityLabel={`Point ${point.number}, estimated ${estimatedText}, meter ${meterText}, error ${errorText}${point.isFlagged ? ', flagged' : ''}`}
            onPress={() => onEditPoint(point)}
            style={[styles.row, styles.pointRow]}
          >
            <View style={styles.markerCell}>
              <PointMarker number={point.number} color={getPointColor(point, points)} />
            </View>
            <Text color={color} style={styles.cell}>
              {estimatedText}
            </Text>
            <Text color={color} style={styles.cell}>
              {meterText}
            </Text>
            <Text
              variant={point.isFlagged ? 'headline' : 'body'}
              color={point.isFlagged ? 'danger' : color}
              style={styles.cell}
            >
              {errorText}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function formatError({ error, isExcluded }: DiagnosedPoint, locale: Locale): string {
  if (error === null) return isExcluded ? 'Left out' : '–';
  const percent = Number((error * 100).toFixed(1));
  return `${percent > 0 ? '+' : ''}${formatNumber(percent, locale, 1)}%`;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  headerRow: { paddingBottom: spacing.xs },
  pointRow: { minHeight: MIN_TOUCH_SIZE },
  markerCell: { minWidth: 48 },
  cell: { flex: 1, textAlign: 'right' },
});

import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CalibrationBadge } from '../../components/CalibrationBadge';
import { isShotLost } from '../../domain/series/shots';
import type { Trace } from '../../domain/series/traces';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/tokens';
import { GAP_COLOR } from './ChartPlot';
import type { Series } from './useSeries';

/** The chart's unit, the key to the marks that it has, and whether its values are calibrated. */
export function ChartCaption({ series, traces }: { series: Series; traces: Trace[] }): ReactElement {
  const { hasClipping, hasGaps, calibratedCount } = useMemo(
    () => ({
      hasClipping: traces.some(({ samples }) => samples.some((sample) => sample?.isClipped)),
      hasGaps: series.shots.some(isShotLost),
      calibratedCount: series.readyShots.filter(({ calibration }) => calibration !== null).length,
    }),
    [series, traces],
  );
  const isMixed = calibratedCount > 0 && calibratedCount < series.readyShots.length;

  return (
    <Row isWrapping style={styles.caption}>
      <Text variant="badge" style={styles.unit}>
        {hasClipping && hasGaps ? 'cd/m²' : 'Mean, cd/m²'}
      </Text>
      {hasClipping && (
        <Row gap="xs">
          <Svg width={8} height={7}>
            <Path d="M4,0L8,7H0z" fill={colors.danger} />
          </Svg>
          <Text variant="caption" color="secondaryText">
            Clipped
          </Text>
        </Row>
      )}
      {hasGaps && (
        <Row gap="xs">
          <View style={styles.gapSwatch} />
          <Text variant="caption" color="secondaryText">
            No shot
          </Text>
        </Row>
      )}
      {isMixed ? (
        <Badge label="Partly calibrated" tone="accent" />
      ) : (
        <CalibrationBadge isCalibrated={calibratedCount > 0} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  unit: { flexGrow: 1 },
  caption: { columnGap: 10 },
  gapSwatch: { width: 7, height: 11, backgroundColor: GAP_COLOR, borderWidth: 1, borderColor: colors.border },
});

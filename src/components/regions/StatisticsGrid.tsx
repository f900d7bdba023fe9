import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatStatistic, type StatisticName } from '../../domain/describeStatistics';
import { formatPercent } from '../../domain/formatNumber';
import type { Statistics } from '../../domain/measurement';
import { Column, Row } from '../../ui/Stack';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useLocale } from '../RuntimeContext';

/** The four main values fit a small phone in the large font up to this many characters in all. */
const MAX_LARGE_TEXT_LENGTH = 22;
/** Longer values take two rows. */
const MAX_SINGLE_ROW_TEXT_LENGTH = 31;

interface StatisticsGridProps {
  /** Uncalibrated. */
  statistics: Statistics;
  factorK: number;
  meanLabel: string;
  /** False for an image without a coverage file, whose clipped fraction is unknown. */
  hasCoverage: boolean;
}

export function StatisticsGrid({
  statistics,
  factorK,
  meanLabel,
  hasCoverage,
}: StatisticsGridProps): ReactElement {
  const locale = useLocale();
  const formatValue = (name: StatisticName): string => formatStatistic(statistics, name, factorK, locale);
  const { clippedFraction, tooDarkFraction } = statistics;
  const mainValues = [
    { label: meanLabel, value: formatValue('mean') },
    { label: 'Median', value: formatValue('median') },
    { label: 'Min', value: formatValue('min') },
    { label: 'Max', value: formatValue('max') },
  ];
  const textLength = mainValues.map(({ value }) => value).join('').length;

  return (
    <Column gap="sm">
      <Row isSpread isWrapping>
        {mainValues.map(({ label, value }) => (
          <View key={label} style={textLength > MAX_SINGLE_ROW_TEXT_LENGTH && styles.halfWidth}>
            <Stat label={label} value={value} isCompact={textLength > MAX_LARGE_TEXT_LENGTH} />
          </View>
        ))}
      </Row>
      <View style={styles.details}>
        <Detail label="Std. dev." value={formatValue('standardDeviation')} />
        <Detail label="5th pct." value={formatValue('percentile5')} />
        <Detail label="95th pct." value={formatValue('percentile95')} />
        {hasCoverage && (
          <Detail
            label="Clipped"
            value={formatPercent(clippedFraction, locale)}
            isWarning={clippedFraction > 0}
          />
        )}
        {tooDarkFraction > 0 && (
          <Detail label="Too dark" value={formatPercent(tooDarkFraction, locale)} isWarning />
        )}
      </View>
    </Column>
  );
}

function Detail({
  label,
  value,
  isWarning,
}: {
  label: string;
  value: string;
  isWarning?: boolean;
}): ReactElement {
  return (
    <Row gap="xs" accessible aria-label={`${label}: ${value}`} style={styles.detail}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="badge" color={isWarning ? 'danger' : 'text'}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  halfWidth: { width: '45%' },
  detail: { minWidth: '33%', paddingRight: spacing.xs },
});

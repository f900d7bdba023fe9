import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatStatistic, type StatisticName } from '../../domain/describeStatistics';
import { formatPercent } from '../../domain/formatNumber';
import type { Statistics } from '../../domain/measurement';
import { Row } from '../../ui/Stack';
import { Stat } from '../../ui/Stat';
import { spacing } from '../../ui/tokens';
import { useLocale } from '../RuntimeContext';

/** The four main values fit a small phone in the large font up to this many characters in all. */
const MAX_LARGE_TEXT_LENGTH = 22;

interface StatisticsGridProps {
  /** Uncalibrated. */
  statistics: Statistics;
  factorK: number;
  meanLabel: string;
}

export function StatisticsGrid({ statistics, factorK, meanLabel }: StatisticsGridProps): ReactElement {
  const locale = useLocale();
  const format = (name: StatisticName): string => formatStatistic(statistics, name, factorK, locale);
  const { clippedFraction } = statistics;
  const columns = [
    {
      label: meanLabel,
      value: format('mean'),
      detail: { label: 'Std. dev.', value: format('standardDeviation') },
    },
    {
      label: 'Median',
      value: format('median'),
      detail: {
        label: 'Clipped',
        value: formatPercent(clippedFraction, locale),
        color: clippedFraction > 0 ? ('danger' as const) : undefined,
      },
    },
    { label: 'Min', value: format('min'), detail: { label: '5th pct.', value: format('percentile5') } },
    { label: 'Max', value: format('max'), detail: { label: '95th pct.', value: format('percentile95') } },
  ];
  const isCompact = columns.map(({ value }) => value).join('').length > MAX_LARGE_TEXT_LENGTH;

  return (
    <Row isSpread isWrapping>
      {columns.map(({ label, value, detail }) => (
        <View key={label} style={styles.column}>
          <Stat label={label} value={value} isCompact={isCompact} />
          <Stat {...detail} isCompact />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
});

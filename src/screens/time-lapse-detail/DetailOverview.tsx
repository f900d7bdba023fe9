import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../components/RuntimeContext';
import { ShotsCard } from '../../components/time-lapse/ShotsCard';
import { TimeLapseBadges } from '../../components/time-lapse/TimeLapseBadges';
import type { TimeLapseSummary } from '../../components/time-lapse/useTimeLapseSummary';
import { formatDay } from '../../domain/dateTime';
import { describeSchedule } from '../../domain/describeTimeLapse';
import { formatBytes, formatCount } from '../../domain/formatNumber';
import { LENS_LABELS } from '../../domain/lens';
import { isTimeLapseActive, type TimeLapse } from '../../domain/records/timeLapse';
import { Banner } from '../../ui/Banner';
import { Column, Row } from '../../ui/Stack';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function DetailOverview({
  timeLapse,
  summary,
}: {
  timeLapse: TimeLapse;
  summary: TimeLapseSummary;
}): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const settings = [
    LENS_LABELS[timeLapse.lens],
    timeLapse.format === 'raw' ? 'RAW' : 'JPEG',
    timeLapse.exposuresSec === null ? 'automatic bracket' : 'edited bracket',
    ...(timeLapse.keepOriginals ? [] : ['originals not kept']),
  ];

  return (
    <Column gap="lg" style={styles.overview}>
      {isTimeLapseActive(timeLapse) && (
        <Banner
          icon={Timer}
          message="Keep the app open until the last shot."
          action={{
            label: 'Show progress',
            onPress: () => navigation.navigate('TimeLapseRun', { timeLapseId: timeLapse.id }),
          }}
        />
      )}
      <Column gap="xs">
        <Text variant="title">{formatDay(timeLapse.startAt ?? timeLapse.createdAt)}</Text>
        <Text>{describeSchedule(timeLapse, locale)}</Text>
        <Text variant="footnote" color="secondaryText">
          {settings.join(' · ')}
        </Text>
        <Row isWrapping style={styles.badges}>
          <TimeLapseBadges timeLapse={timeLapse} summary={summary} />
        </Row>
      </Column>
      <ShotsCard timeLapse={timeLapse}>
        <Stat label="Storage used" value={formatBytes(summary.sizeBytes, locale)} />
      </ShotsCard>
      {summary.sessionCount > 0 && (
        <Text variant="label" color="secondaryText" role="heading">
          {formatCount(summary.sessionCount, 'session')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  badges: { marginTop: spacing.xs },
});

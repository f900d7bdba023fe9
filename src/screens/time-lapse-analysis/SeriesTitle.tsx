import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../components/RuntimeContext';
import type { TimeLapse } from '../../domain/records/timeLapse';
import { describeShotPosition, formatShotTime } from '../../domain/series/describeSeries';
import type { Shot } from '../../domain/series/shots';
import { Text } from '../../ui/Text';

/** The time-lapse's name above the time of the scrubbed shot. */
export function SeriesTitle({ timeLapse, shot }: { timeLapse: TimeLapse; shot: Shot }): ReactElement {
  const locale = useLocale();
  return (
    <View style={styles.title}>
      <Text variant="headline" role="heading" numberOfLines={1}>
        {timeLapse.name}
      </Text>
      <Text variant="caption" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
        <Text variant="badge">{formatShotTime(shot, timeLapse, locale)}</Text>
        {` · ${describeShotPosition(shot, timeLapse)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, alignItems: 'center' },
});

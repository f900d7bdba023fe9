import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenHeader } from '../../components/ScreenHeader';
import { MissingSessionScreen } from '../../components/sessions/MissingSessionScreen';
import { TimeLapseMenu } from '../../components/time-lapse/TimeLapseMenu';
import { useTimeLapseSummary } from '../../components/time-lapse/useTimeLapseSummary';
import { isTimeLapseActive } from '../../domain/records/timeLapse';
import type { ScreenProps } from '../../navigation/routes';
import { useIndexedIds, useRecord } from '../../store/hooks';
import { Screen, ScreenColumn, ScreenFooter } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { DetailActions } from './DetailActions';
import { DetailOverview } from './DetailOverview';
import { ShotRow } from './ShotRow';

export function TimeLapseDetailScreen({ navigation, route }: ScreenProps<'TimeLapseDetail'>): ReactElement {
  const { timeLapseId } = route.params;
  const timeLapse = useRecord('timeLapses', timeLapseId);
  const sessionIds = useIndexedIds('sessionsByList', timeLapseId);
  const summary = useTimeLapseSummary(timeLapseId);
  if (!timeLapse) return <MissingSessionScreen />;

  return (
    <Screen>
      <ScreenHeader title={timeLapse.name}>
        <TimeLapseMenu timeLapse={timeLapse} onDelete={() => navigation.goBack()} />
      </ScreenHeader>
      <ScreenColumn>
        <FlashList
          data={sessionIds}
          keyExtractor={(sessionId) => sessionId}
          renderItem={({ item }) => <ShotRow sessionId={item} timeLapseName={timeLapse.name} />}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<DetailOverview timeLapse={timeLapse} summary={summary} />}
          ListEmptyComponent={
            <Text color="secondaryText" isCentered style={styles.emptyText}>
              {isTimeLapseActive(timeLapse)
                ? 'Each shot appears here as a session.'
                : 'This time-lapse has no sessions.'}
            </Text>
          }
        />
      </ScreenColumn>
      <ScreenFooter>
        <DetailActions timeLapse={timeLapse} hasReadySession={summary.readyCount > 0} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyText: { padding: spacing.xxl },
});

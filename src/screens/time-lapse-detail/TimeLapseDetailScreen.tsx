import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenHeader } from '../../components/ScreenHeader';
import { MissingSessionScreen } from '../../components/sessions/MissingSessionScreen';
import { TimeLapseMenu } from '../../components/time-lapse/TimeLapseMenu';
import { useTimeLapseSummary } from '../../components/time-lapse/useTimeLapseSummary';
import type { Session } from '../../domain/records/session';
import { isTimeLapseActive } from '../../domain/records/timeLapse';
import type { ScreenProps } from '../../navigation/routes';
import { useIndexedIds, useRecord } from '../../store/hooks';
import { Screen, ScreenColumn, ScreenFooter } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { DetailActions } from './DetailActions';
import { DetailOverview } from './DetailOverview';
import { ShotChoiceFooter } from './ShotChoiceFooter';
import { ShotRow } from './ShotRow';

export function TimeLapseDetailScreen({ navigation, route }: ScreenProps<'TimeLapseDetail'>): ReactElement {
  const { timeLapseId } = route.params;
  const timeLapse = useRecord('timeLapses', timeLapseId);
  const sessionIds = useIndexedIds('sessionsByList', timeLapseId);
  const summary = useTimeLapseSummary(timeLapseId);
  const [isChoosingShot, setIsChoosingShot] = useState(false);
  const openShot = useCallback(
    ({ id, state }: Session) => {
      setIsChoosingShot(false);
      navigation.navigate(isChoosingShot && state === 'ready' ? 'Calibration' : 'SessionDetail', {
        sessionId: id,
      });
    },
    [isChoosingShot, navigation],
  );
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
          renderItem={({ item }) => (
            <ShotRow sessionId={item} timeLapseName={timeLapse.name} onPress={openShot} />
          )}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            isChoosingShot ? null : <DetailOverview timeLapse={timeLapse} summary={summary} />
          }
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
        {isChoosingShot ? (
          <ShotChoiceFooter timeLapseId={timeLapseId} onClose={() => setIsChoosingShot(false)} />
        ) : (
          <DetailActions
            timeLapse={timeLapse}
            hasReadySession={summary.readyCount > 0}
            onCalibrate={() => setIsChoosingShot(true)}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyText: { padding: spacing.xxl },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRuntime } from '../../components/RuntimeContext';
import { isSessionReady } from '../../domain/records/session';
import { isTimeLapseActive, type TimeLapse } from '../../domain/records/timeLapse';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { spacing } from '../../ui/tokens';

interface DetailActionsProps {
  timeLapse: TimeLapse;
  hasReadySession: boolean;
}

export function DetailActions({ timeLapse, hasReadySession }: DetailActionsProps): ReactElement {
  const timeLapseId = timeLapse.id;
  const { store } = useRuntime();
  const navigation = useNavigation();

  function exportSessions(): void {
    const sessions = store.listIndexedRecords('sessionsByList', timeLapseId).filter(isSessionReady);
    navigation.navigate('Export', { sessionIds: sessions.map((session) => session.id) });
  }

  const sharedProps = { isDisabled: !hasReadySession, style: styles.button };
  return (
    <Row isWrapping>
      <Button
        label="Calibrate"
        variant="secondary"
        onPress={() => navigation.navigate('CalibrationProfiles', { timeLapseId })}
        {...sharedProps}
      />
      <Button label="Export" variant="secondary" onPress={exportSessions} {...sharedProps} />
      <Button
        label="Analyze"
        onPress={() => navigation.navigate('TimeLapseAnalysis', { timeLapseId })}
        isDisabled={!hasReadySession && !isTimeLapseActive(timeLapse)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useRuntime } from '../../components/RuntimeContext';
import { isSessionReady } from '../../domain/records/session';
import { isTimeLapseActive, type TimeLapse } from '../../domain/records/timeLapse';
import { Button } from '../../ui/Button';
import { CaptionButton } from '../../ui/CaptionButton';
import { layout, Row } from '../../ui/Stack';

interface DetailActionsProps {
  timeLapse: TimeLapse;
  hasReadySession: boolean;
  onCalibrate: () => void;
}

export function DetailActions({ timeLapse, hasReadySession, onCalibrate }: DetailActionsProps): ReactElement {
  const timeLapseId = timeLapse.id;
  const { store } = useRuntime();
  const navigation = useNavigation();

  function exportSessions(): void {
    const sessions = store.listIndexedRecords('sessionsByList', timeLapseId).filter(isSessionReady);
    navigation.navigate('Export', { sessionIds: sessions.map((session) => session.id) });
  }

  return (
    <Row gap="md">
      <CaptionButton label="Calibrate" icon={Crosshair} isDisabled={!hasReadySession} onPress={onCalibrate} />
      <Button
        label="Analyze"
        icon={ChartLine}
        isDisabled={!hasReadySession && !isTimeLapseActive(timeLapse)}
        onPress={() => navigation.navigate('TimeLapseAnalysis', { timeLapseId })}
        style={layout.fill}
      />
      <CaptionButton label="Export" icon={Share} isDisabled={!hasReadySession} onPress={exportSessions} />
    </Row>
  );
}

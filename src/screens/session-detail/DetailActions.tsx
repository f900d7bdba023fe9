import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Crosshair from 'lucide-react-native/icons/crosshair';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useRetry } from '../../components/sessions/useRetry';
import { isProcessable, type Session } from '../../domain/records/session';
import { Button } from '../../ui/Button';
import { CaptionButton } from '../../ui/CaptionButton';
import { layout, Row } from '../../ui/Stack';

export function DetailActions({ session }: { session: Session }): ReactElement {
  const navigation = useNavigation();
  const retry = useRetry(session);
  if (session.state === 'failed') {
    return (
      <Button
        label={isProcessable(session) ? 'Retry' : 'Retry: capture again'}
        icon={RotateCw}
        onPress={retry}
      />
    );
  }

  const sessionId = session.id;
  const isDisabled = session.state !== 'ready';
  return (
    <Row gap="md">
      <CaptionButton
        label="Calibrate"
        icon={Crosshair}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('Calibration', { sessionId })}
      />
      <Button
        label="Analyze"
        icon={ChartColumn}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('Analysis', { sessionId })}
        style={layout.fill}
      />
      <CaptionButton
        label="Export"
        icon={Share}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('Export', { sessionIds: [sessionId] })}
      />
    </Row>
  );
}

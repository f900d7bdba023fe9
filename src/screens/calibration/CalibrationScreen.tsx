import type { ReactElement } from 'react';

import { MissingSessionScreen } from '../../components/sessions/MissingSessionScreen';
import { SessionPicker } from '../../components/sessions/SessionPicker';
import { isSessionReady } from '../../domain/records/session';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/hooks';
import { SessionCalibration } from './SessionCalibration';

export function CalibrationScreen({ navigation, route }: ScreenProps<'Calibration'>): ReactElement {
  const session = useRecord('sessions', route.params.sessionId ?? null);
  if (route.params.sessionId === undefined) {
    return (
      <SessionPicker title="Calibration" onSelect={(sessionId) => navigation.setParams({ sessionId })} />
    );
  }
  if (!isSessionReady(session) || session.deletedAt !== null) return <MissingSessionScreen />;
  return <SessionCalibration key={session.id} session={session} />;
}

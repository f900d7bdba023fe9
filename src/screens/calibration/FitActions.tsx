import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRuntime } from '../../components/RuntimeContext';
import { ApplyToShotsButton } from '../../components/time-lapse/ApplyToShotsButton';
import { describePoints, type CalibrationDiagnostics } from '../../domain/calibration/diagnostics';
import type { Session } from '../../domain/records/session';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Icon } from '../../ui/Icon';
import { ScreenFooter } from '../../ui/Screen';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { applyCalibration, clearCalibration } from '../../workflows/calibration/calibrationActions';

interface FitActionsProps {
  session: Session;
  diagnostics: CalibrationDiagnostics;
}

export function FitActions({
  session,
  diagnostics: { points, fit, isApplied },
}: FitActionsProps): ReactElement {
  const { store, services } = useRuntime();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<'suspects' | 'clear' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const suspects = points.filter((point) => point.isSuspect);

  function applyFit(excludedPointIds: string[]): void {
    applyCalibration(store, session.id, excludedPointIds);
    services.haptics.play('success');
    closeDialog();
  }

  function clearFit(): void {
    clearCalibration(store, session.id);
    closeDialog();
  }

  return (
    <ScreenFooter>
      {isApplied && (
        <Row>
          <Icon icon={BadgeCheck} size={16} color="success" />
          <Text variant="label" color="success" role="status" style={layout.shrink}>
            Applied. This session is now calibrated.
          </Text>
        </Row>
      )}
      {isApplied && <ApplyToShotsButton session={session} />}
      <Row>
        <Button
          label="Clear"
          variant="secondary"
          isDisabled={points.length === 0 && session.calibrationId === null}
          onPress={() => setDialog('clear')}
          style={layout.fill}
        />
        {isApplied ? (
          <Button
            label="Analyze"
            onPress={() => navigation.navigate('Analysis', { sessionId: session.id })}
            style={styles.primaryButton}
          />
        ) : (
          <Button
            label="Apply"
            isDisabled={fit === null}
            onPress={() => (suspects.length > 0 ? setDialog('suspects') : applyFit([]))}
            style={styles.primaryButton}
          />
        )}
      </Row>
      {dialog === 'suspects' && (
        <Dialog
          title={`Leave out ${describePoints(suspects)}?`}
          message="A reading that disagrees with the others can shift every value in the image. A point that is left out stays in the list."
          actions={[
            { label: 'Keep all', variant: 'secondary', onPress: () => applyFit([]) },
            { label: 'Leave out and apply', onPress: () => applyFit(suspects.map((point) => point.id)) },
          ]}
          onDismiss={closeDialog}
        />
      )}
      {dialog === 'clear' && (
        <Dialog
          title="Clear the calibration?"
          message="This session’s values become estimates, and its meter points are removed."
          actions={[{ label: 'Clear', variant: 'danger', onPress: clearFit }]}
          onDismiss={closeDialog}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flex: 2 },
});

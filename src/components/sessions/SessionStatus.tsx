import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Session } from '../../domain/records/session';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CalibrationBadge } from '../CalibrationBadge';
import { SyncBadge } from '../sync/SyncBadge';
import { useProcessingFraction } from './useProcessingFraction';
import { useRetry } from './useRetry';

/** The badges or progress of a session's row. */
export function SessionStatus({ session }: { session: Session }): ReactElement {
  const retry = useRetry(session);
  switch (session.state) {
    case 'capturing':
      return <Badge label="Capturing" tone="accent" />;
    case 'processing':
      return <ProcessingStatus sessionId={session.id} />;
    case 'failed':
      return (
        <>
          <Badge label="Failed" tone="danger" icon={TriangleAlert} />
          <Button label="Retry" variant="link" onPress={retry} style={styles.retryButton} />
        </>
      );
    case 'ready':
      return (
        <>
          <CalibrationBadge isCalibrated={session.calibrationId !== null} />
          <SyncBadge sessionId={session.id} />
        </>
      );
  }
}

function ProcessingStatus({ sessionId }: { sessionId: string }): ReactElement {
  const fraction = useProcessingFraction(sessionId);
  if (fraction === null) return <Badge label="Queued" icon={Clock} />;
  return (
    <Row style={styles.progress}>
      <ProgressBar fraction={fraction} accessibilityLabel="Merging" style={styles.progressBar} />
      <Text variant="caption" color="secondaryText">
        Merging {Math.round(fraction * 100)}%
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the line of badges.
  retryButton: { marginVertical: -11 },
  progress: { flex: 1, minHeight: 22, pointerEvents: 'none' },
  progressBar: { flex: 1 },
});

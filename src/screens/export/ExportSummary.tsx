import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CalibrationBadge } from '../../components/CalibrationBadge';
import { Legend } from '../../components/charts/Legend';
import { useRuntime } from '../../components/RuntimeContext';
import { formatDateTime } from '../../domain/dateTime';
import { resolveColorScale } from '../../domain/records/mapSettings';
import type { ReadySession } from '../../domain/records/session';
import { useCalibration, useMapSettings } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { getExportSubject } from '../../workflows/export/planSessionExport';
import { MapPreview } from './MapPreview';

const MAX_PREVIEW_COUNT = 4;

/** Shows what is exported, in the colors that the PNG will have. */
export function ExportSummary({ sessions }: { sessions: ReadySession[] }): ReactElement {
  return sessions.length === 1 ? (
    <SessionSummary session={sessions[0]!} />
  ) : (
    <GroupSummary sessions={sessions} />
  );
}

function SessionSummary({ session }: { session: ReadySession }): ReactElement {
  const { services } = useRuntime();
  const navigation = useNavigation();
  const calibration = useCalibration(session);
  const colorScale = resolveColorScale(
    useMapSettings(session.id),
    session.summary,
    calibration?.factorK ?? 1,
  );
  return (
    <Card style={styles.sessionCard}>
      <Row gap="lg">
        <MapPreview session={session} style={styles.singlePreview} />
        <Column gap="xs" style={layout.fill}>
          <Text variant="headline" numberOfLines={2}>
            {session.name}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {formatDateTime(session.createdAt, services.locale)}
            {'\n'}
            {session.width} × {session.height} px
          </Text>
          <Row isWrapping style={calibration && styles.calibratedStatus}>
            <CalibrationBadge isCalibrated={calibration !== undefined} />
            {!calibration && (
              <Button
                label="Calibrate"
                variant="link"
                onPress={() => navigation.navigate('Calibration', { sessionId: session.id })}
              />
            )}
          </Row>
        </Column>
      </Row>
      <Column gap="xs">
        <Text variant="caption" color="secondaryText">
          Luminance in cd/m²
        </Text>
        <Legend colorScale={colorScale} />
      </Column>
    </Card>
  );
}

function GroupSummary({ sessions }: { sessions: ReadySession[] }): ReactElement {
  const { store } = useRuntime();
  const calibratedCount = sessions.filter((session) => session.calibrationId !== null).length;
  return (
    <Card>
      <Row>
        {sessions.slice(0, MAX_PREVIEW_COUNT).map((session) => (
          <MapPreview key={session.id} session={session} style={styles.groupPreview} />
        ))}
      </Row>
      <Column gap="xs">
        <Text variant="headline" numberOfLines={2}>
          {getExportSubject(store, sessions).name}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {calibratedCount} of {sessions.length} calibrated · each map with its own scale
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  sessionCard: { paddingBottom: spacing.md },
  singlePreview: { width: 96, height: 124 },
  groupPreview: { flex: 1, height: 104 },
  calibratedStatus: { marginTop: spacing.xs },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLocale } from '../../components/RuntimeContext';
import {
  describeFit,
  type CalibrationDiagnostics,
  type DiagnosedPoint,
} from '../../domain/calibration/diagnostics';
import { describeCalibration } from '../../domain/describeSession';
import type { Calibration } from '../../domain/records/calibration';
import type { Session } from '../../domain/records/session';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { FitActions } from './FitActions';
import { FitChart } from './FitChart';
import { FitSummary } from './FitSummary';
import { PointTable } from './PointTable';
import { ProfileLinks } from './ProfileLinks';

interface FitPanelProps {
  session: Session;
  calibration: Calibration | undefined;
  diagnostics: CalibrationDiagnostics;
  onEditPoint: (point: DiagnosedPoint) => void;
}

export function FitPanel({ session, calibration, diagnostics, onEditPoint }: FitPanelProps): ReactElement {
  const locale = useLocale();
  const { points, fit, isApplied } = diagnostics;
  const notice = describeFit(diagnostics);
  return (
    <>
      {/* By default, the scroll view would take the first tap on Save in the profile dialog to close the keyboard. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {points.length === 0 ? (
          <Column gap="xs" style={styles.introduction}>
            <Text variant="headline">No meter points yet</Text>
            <Text color="secondaryText">
              Tap a spot that you measured and enter the reading. One point calibrates the image; three or
              more also check the result.
            </Text>
          </Column>
        ) : (
          <>
            <FitSummary fit={fit} />
            {notice && <Banner tone={notice.isError ? 'danger' : 'neutral'} message={notice.message} />}
            <PointTable points={points} onEditPoint={onEditPoint} />
          </>
        )}
        {calibration && !isApplied && (
          <Banner tone="success" message={`In use now: ${describeCalibration(calibration, locale)}.`} />
        )}
        {fit && points.length > 1 && <FitChart points={points} factorK={fit.factorK} />}
        <ProfileLinks session={session} calibration={calibration} />
      </ScrollView>
      <FitActions session={session} diagnostics={diagnostics} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.md },
  introduction: { paddingVertical: spacing.sm },
});

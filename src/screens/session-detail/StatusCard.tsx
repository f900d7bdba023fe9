import type { ReactElement } from 'react';

import { CalibrationBadge } from '../../components/CalibrationBadge';
import { useLocale } from '../../components/RuntimeContext';
import { useProcessingFraction } from '../../components/sessions/useProcessingFraction';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { describeFailure } from '../../domain/errors/describeFailure';
import { formatLuminance } from '../../domain/formatNumber';
import { isSessionReady, type ReadySession, type Session } from '../../domain/records/session';
import { useCalibration } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Stack';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';

/** The headline figures of a ready session, or why it is not ready. */
export function StatusCard({ session }: { session: Session }): ReactElement {
  const locale = useLocale();
  if (isSessionReady(session)) return <SummaryCard session={session} />;
  if (session.error) return <Banner tone="danger" message={describeFailure(session.error, locale)} />;
  if (session.state === 'capturing') return <Banner message="Capturing the bracket. Keep the phone still." />;
  return <ProgressCard sessionId={session.id} />;
}

function SummaryCard({ session }: { session: ReadySession }): ReactElement {
  const locale = useLocale();
  const calibration = useCalibration(session);
  const factorK = calibration?.factorK ?? 1;
  const { percentile1, mean, max, clippedFraction } = session.summary;
  return (
    <Card>
      <Row isSpread isWrapping>
        <Text variant="label" color="secondaryText">
          Luminance in cd/m²
        </Text>
        <Row>
          <SyncBadge sessionId={session.id} />
          <CalibrationBadge isCalibrated={calibration !== undefined} />
        </Row>
      </Row>
      <Row isSpread isWrapping>
        <Stat label="1st percentile" value={formatLuminance(percentile1 * factorK, locale)} />
        <Stat label="Mean" value={formatLuminance(mean * factorK, locale, clippedFraction > 0)} />
        <Stat label="Max" value={formatLuminance(max * factorK, locale, clippedFraction > 0)} />
      </Row>
    </Card>
  );
}

function ProgressCard({ sessionId }: { sessionId: string }): ReactElement {
  const fraction = useProcessingFraction(sessionId);
  return (
    <Card>
      <Text variant="headline">
        {fraction === null ? 'Queued' : `Merging ${Math.round(fraction * 100)}%`}
      </Text>
      <ProgressBar fraction={fraction ?? 0} accessibilityLabel="Merging" />
      <Text variant="footnote" color="secondaryText">
        {fraction === null
          ? 'Sessions merge one at a time. This one starts when those ahead of it finish.'
          : 'You can capture or open other sessions meanwhile.'}
      </Text>
    </Card>
  );
}

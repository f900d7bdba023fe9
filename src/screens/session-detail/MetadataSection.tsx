import type { ReactElement } from 'react';

import { useLocale } from '../../components/RuntimeContext';
import { formatDateTime } from '../../domain/dateTime';
import { describeCalibration, describeSource, describeView } from '../../domain/describeSession';
import { formatBytes } from '../../domain/formatNumber';
import type { Session } from '../../domain/records/session';
import { useCalibration } from '../../store/hooks';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function MetadataSection({ session }: { session: Session }): ReactElement {
  const locale = useLocale();
  const calibration = useCalibration(session);
  return (
    <Section title="Details">
      <ListGroup>
        <ListRow label="Date" value={formatDateTime(session.createdAt, locale)} />
        <ListRow label="Source" value={describeSource(session)} />
        {session.deviceModel !== null && <ListRow label="Camera" value={session.deviceModel} />}
        {session.width > 0 && <ListRow label="Size" value={`${session.width} × ${session.height} px`} />}
        {session.view && <ListRow label="Field of view" value={describeView(session.view)} />}
        {calibration && (
          <ListRow label="Calibration" description={describeCalibration(calibration, locale)} />
        )}
        <ListRow label="Storage" value={formatBytes(session.sizeBytes, locale)} />
      </ListGroup>
    </Section>
  );
}

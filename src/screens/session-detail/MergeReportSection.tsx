import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useLocale } from '../../components/RuntimeContext';
import { describeMergeReport } from '../../domain/describeSession';
import type { Session } from '../../domain/records/session';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function MergeReportSection({ session }: { session: Session }): ReactElement | null {
  const locale = useLocale();
  if (!session.mergeReport) return null;
  return (
    <Section title="Merge report">
      <ListGroup>
        {describeMergeReport(session.mergeReport, session.raw, locale).map(
          ({ title, description, isWarning }) => (
            <ListRow
              key={title}
              label={title}
              description={description}
              icon={isWarning ? TriangleAlert : CircleCheck}
              iconColor={isWarning ? 'accent' : 'success'}
            />
          ),
        )}
      </ListGroup>
    </Section>
  );
}

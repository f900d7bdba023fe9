import type { ReactElement } from 'react';

import { useRuntime } from '../../components/RuntimeContext';
import { SessionRowLayout } from '../../components/sessions/SessionRowLayout';
import { SessionThumbnail } from '../../components/sessions/SessionThumbnail';
import { formatDate } from '../../domain/dateTime';
import { formatCount } from '../../domain/formatNumber';
import type { Session } from '../../domain/records/session';
import { Button } from '../../ui/Button';
import { getRetentionDaysLeft } from '../../workflows/sessions/purgeSessions';
import { restoreSessions } from '../../workflows/sessions/sessionActions';

export function DeletedSessionRow({
  session,
  onPurge,
}: {
  session: Session;
  onPurge: () => void;
}): ReactElement {
  const { store } = useRuntime();
  const daysLeft = Math.max(getRetentionDaysLeft(session), 0);
  return (
    <SessionRowLayout
      thumbnail={<SessionThumbnail session={session} />}
      title={session.name}
      subtitle={`${formatDate(session.createdAt)} · ${formatCount(daysLeft, 'day')} left`}
      status={
        <>
          <Button
            label="Restore"
            accessibilityLabel={`Restore ${session.name}`}
            variant="secondary"
            isCompact
            isDisabled={session.isPurging}
            onPress={() => restoreSessions(store, [session.id])}
          />
          <Button
            label="Delete now"
            accessibilityLabel={`Delete ${session.name} now`}
            variant="danger"
            isCompact
            onPress={onPurge}
          />
        </>
      }
    />
  );
}

import type { ReactElement } from 'react';

import { useTableSelector } from '../../store/hooks';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { RETENTION_DAYS } from '../../workflows/sessions/purgeSessions';
import { useRuntime } from '../RuntimeContext';
import { useDriveState } from './hooks';

const LISTED_NAME_COUNT = 3;

/** Asks before sync removes many sessions at once. */
export function MissingSessionsDialog(): ReactElement | null {
  const { sync } = useRuntime();
  const sessionIds = useDriveState((state) => state.missingSessionIds);
  const names = useTableSelector('sessions', (store) =>
    sessionIds.slice(0, LISTED_NAME_COUNT).map((id) => store.getRecord('sessions', id)?.name),
  );
  if (sessionIds.length === 0) return null;

  const subject = sessionIds.length === 1 ? 'A session is' : `${sessionIds.length} sessions are`;
  const unlistedCount = sessionIds.length - names.length;
  return (
    <Dialog
      title={`${subject} gone from your cloud drive`}
      message={`Remove from this phone too? Removed sessions stay in Recently deleted for ${RETENTION_DAYS} days. Sessions you keep upload again.`}
      dismissLabel="Not now"
      onDismiss={() => sync.postponeMissingSessions()}
      actions={[
        { label: 'Remove', variant: 'danger', onPress: () => sync.removeMissingSessions() },
        { label: 'Keep on this phone', onPress: () => sync.keepMissingSessions() },
      ]}
    >
      <Text variant="label" numberOfLines={2}>
        {names.join(' · ')}
        {unlistedCount > 0 && ` and ${unlistedCount} more`}
      </Text>
    </Dialog>
  );
}

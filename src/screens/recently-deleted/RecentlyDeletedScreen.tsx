import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { FailureBanner } from '../../components/FailureBanner';
import { useRuntime } from '../../components/RuntimeContext';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatBytes, formatCount } from '../../domain/formatNumber';
import { getTotalSizeBytes } from '../../domain/records/session';
import { useIndexedRecords } from '../../store/hooks';
import { DELETED_SESSIONS_KEY } from '../../store/schema';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { MessageView } from '../../ui/MessageView';
import { Screen, ScreenColumn, ScreenFooter } from '../../ui/Screen';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { purgeSessions, RETENTION_DAYS } from '../../workflows/sessions/purgeSessions';
import { restoreSessions } from '../../workflows/sessions/sessionActions';
import { DeletedSessionRow } from './DeletedSessionRow';

export function RecentlyDeletedScreen(): ReactElement {
  const runtime = useRuntime();
  const sessions = [...useIndexedRecords('sessionsByList', DELETED_SESSIONS_KEY)].reverse();
  const sessionIds = sessions.map((session) => session.id);
  const [idsToPurge, setIdsToPurge] = useState<string[] | null>(null);
  const purge = useMutation({ mutationFn: (ids: string[]) => purgeSessions(runtime, ids) });

  function confirmPurge(ids: string[]): void {
    purge.mutate(ids);
    setIdsToPurge(null);
  }

  if (sessions.length === 0) {
    return (
      <Screen>
        <ScreenHeader title="Recently deleted" />
        <MessageView
          icon={Trash}
          title="Nothing deleted"
          message={`Deleted sessions stay here for ${RETENTION_DAYS} days, so that you can restore them.`}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Recently deleted" />
      <ScreenColumn>
        <FlashList
          data={sessions}
          keyExtractor={(session) => session.id}
          renderItem={({ item }) => (
            <DeletedSessionRow session={item} onPurge={() => setIdsToPurge([item.id])} />
          )}
        />
      </ScreenColumn>
      <ScreenFooter>
        <FailureBanner error={purge.error} />
        <Text variant="footnote" color="secondaryText" isCentered>
          {formatCount(sessions.length, 'session')} ·{' '}
          {formatBytes(getTotalSizeBytes(sessions), runtime.services.locale)} · removed after {RETENTION_DAYS}{' '}
          days
        </Text>
        <Row>
          <Button
            label="Restore all"
            variant="secondary"
            isDisabled={purge.isPending}
            onPress={() => restoreSessions(runtime.store, sessionIds)}
            style={layout.fill}
          />
          <Button
            label={purge.isPending ? 'Deleting…' : 'Delete all now'}
            variant="danger"
            isDisabled={purge.isPending}
            onPress={() => setIdsToPurge(sessionIds)}
            style={layout.fill}
          />
        </Row>
      </ScreenFooter>
      {idsToPurge && (
        <Dialog
          title={`Delete ${formatCount(idsToPurge.length, 'session')} for good?`}
          message="The frames, HDR and measurements are removed from this phone. This cannot be undone."
          actions={[{ label: 'Delete', variant: 'danger', onPress: () => confirmPurge(idsToPurge) }]}
          onDismiss={() => setIdsToPurge(null)}
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { formatCount } from '../../domain/formatNumber';
import { Dialog } from '../../ui/Dialog';
import { RETENTION_DAYS } from '../../workflows/sessions/purgeSessions';
import { deleteSessions } from '../../workflows/sessions/sessionActions';
import { useRuntime } from '../RuntimeContext';
import { useDeletesCloudCopy } from '../sync/hooks';

interface DeleteSessionsDialogProps {
  sessionIds: string[];
  /** Names what is deleted; defaults to the number of sessions. */
  name?: string;
  /** Called after the deletion, before `onClose`. */
  onDelete?: () => void;
  onClose: () => void;
}

export function DeleteSessionsDialog({
  sessionIds,
  name,
  onDelete,
  onClose,
}: DeleteSessionsDialogProps): ReactElement {
  const { store } = useRuntime();
  const deletesCloudCopy = useDeletesCloudCopy(sessionIds);
  const isSingle = sessionIds.length === 1;

  function confirmDeletion(): void {
    deleteSessions(store, sessionIds);
    onDelete?.();
    onClose();
  }

  const retentionText = `You can restore ${isSingle ? 'it' : 'them'} from Recently deleted for ${RETENTION_DAYS} days.`;
  const cloudText = `The ${isSingle ? 'copy in your cloud drive is' : 'copies in your cloud drive are'} deleted too.`;
  return (
    <Dialog
      title={`Delete ${name === undefined ? formatCount(sessionIds.length, 'session') : `“${name}”`}?`}
      message={deletesCloudCopy ? `${retentionText} ${cloudText}` : retentionText}
      actions={[{ label: 'Delete', variant: 'danger', onPress: confirmDeletion }]}
      onDismiss={onClose}
    />
  );
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { formatCount } from '../../domain/formatNumber';
import { isTimeLapseActive, type TimeLapse } from '../../domain/records/timeLapse';
import { useIndexedIds } from '../../store/hooks';
import { Dialog } from '../../ui/Dialog';
import { Menu, type MenuItem } from '../../ui/Menu';
import type { ColorName } from '../../ui/tokens';
import { RETENTION_DAYS } from '../../workflows/sessions/purgeSessions';
import { deleteTimeLapse, renameTimeLapse } from '../../workflows/time-lapse/timeLapseActions';
import { RenameDialog } from '../RenameDialog';
import { useRuntime } from '../RuntimeContext';
import { useDeletesCloudCopy } from '../sync/hooks';

interface TimeLapseMenuProps {
  timeLapse: TimeLapse;
  color?: ColorName;
  /** Adds the Select item. */
  onSelect?: () => void;
  onDelete?: () => void;
}

export function TimeLapseMenu({ timeLapse, color, onSelect, onDelete }: TimeLapseMenuProps): ReactElement {
  const { store } = useRuntime();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setDialog(null);

  const items: MenuItem[] = [{ label: 'Rename', icon: Pencil, onPress: () => setDialog('rename') }];
  if (onSelect) items.push({ label: 'Select', icon: CircleCheck, onPress: onSelect });
  items.push({ label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setDialog('delete') });

  return (
    <>
      <Menu title={timeLapse.name} items={items} color={color} />
      {dialog === 'rename' && (
        <RenameDialog
          title="Rename time-lapse"
          initialName={timeLapse.name}
          onSave={(name) => renameTimeLapse(store, timeLapse.id, name)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <DeleteDialog timeLapse={timeLapse} onDelete={onDelete} onClose={closeDialog} />
      )}
    </>
  );
}

type DeleteDialogProps = Pick<TimeLapseMenuProps, 'timeLapse' | 'onDelete'> & { onClose: () => void };

function DeleteDialog({ timeLapse, onDelete, onClose }: DeleteDialogProps): ReactElement {
  const runtime = useRuntime();
  const sessionIds = useIndexedIds('sessionsByList', timeLapse.id);
  const deletesCloudCopy = useDeletesCloudCopy(sessionIds);

  function confirmDeletion(): void {
    void deleteTimeLapse(runtime, timeLapse.id);
    onDelete?.();
    onClose();
  }

  const sentences = [
    isTimeLapseActive(timeLapse) && 'No more shots will be taken.',
    sessionIds.length > 0 &&
      `You can restore its ${formatCount(sessionIds.length, 'session')} from Recently deleted for ${RETENTION_DAYS} days.`,
    deletesCloudCopy && 'The copies in your cloud drive are deleted too.',
  ];
  return (
    <Dialog
      title={`Delete “${timeLapse.name}”?`}
      message={sentences.filter(Boolean).join(' ') || undefined}
      actions={[{ label: 'Delete', variant: 'danger', onPress: confirmDeletion }]}
      onDismiss={onClose}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import type { Session } from '../../domain/records/session';
import { Menu, type MenuItem } from '../../ui/Menu';
import type { ColorName } from '../../ui/tokens';
import { RenameDialog } from '../RenameDialog';
import { useRuntime } from '../RuntimeContext';
import { DeleteSessionsDialog } from './DeleteSessionsDialog';

interface SessionMenuProps {
  session: Session;
  color?: ColorName;
  /** Adds the Select item. */
  onSelect?: () => void;
  onDelete?: () => void;
}

export function SessionMenu({ session, color, onSelect, onDelete }: SessionMenuProps): ReactElement {
  const { store } = useRuntime();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setDialog(null);

  const items: MenuItem[] = [{ label: 'Rename', icon: Pencil, onPress: () => setDialog('rename') }];
  if (session.state === 'ready') {
    items.push({
      label: 'Export',
      icon: Share,
      onPress: () => navigation.navigate('Export', { sessionIds: [session.id] }),
    });
  }
  if (onSelect) items.push({ label: 'Select', icon: CircleCheck, onPress: onSelect });
  items.push({ label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setDialog('delete') });

  return (
    <>
      <Menu title={session.name} items={items} color={color} />
      {dialog === 'rename' && (
        <RenameDialog
          title="Rename session"
          initialName={session.name}
          onSave={(name) => store.updateRecord('sessions', session.id, { name })}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <DeleteSessionsDialog
          sessionIds={[session.id]}
          name={session.name}
          onDelete={onDelete}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

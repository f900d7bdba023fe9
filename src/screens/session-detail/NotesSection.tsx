import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';

import { useRuntime } from '../../components/RuntimeContext';
import type { Session } from '../../domain/records/session';
import { Dialog } from '../../ui/Dialog';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';

const MAX_NOTES_LENGTH = 10_000;

export function NotesSection({ session }: { session: Session }): ReactElement {
  const { store } = useRuntime();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title="Notes">
      <ListGroup>
        <ListRow
          icon={NotebookPen}
          label={session.notes.trim() || 'Add a note'}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {isEditing && (
        // Each keystroke is saved, so closing the dialog in any way loses nothing.
        <Dialog title="Notes" dismissLabel="Done" onDismiss={() => setIsEditing(false)}>
          <TextField
            label="Notes"
            isLabelHidden
            placeholder="Room, sky, blinds, lights, eye height…"
            value={session.notes}
            onChangeText={(notes) => store.updateRecord('sessions', session.id, { notes })}
            maxLength={MAX_NOTES_LENGTH}
            multiline
            autoFocus
          />
        </Dialog>
      )}
    </Section>
  );
}

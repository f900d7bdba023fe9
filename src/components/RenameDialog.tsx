import { useState, type ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '../domain/records/session';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

interface RenameDialogProps {
  title: string;
  initialName: string;
  /** Receives the trimmed name, which is not empty. `onClose` follows. */
  onSave: (name: string) => void;
  onClose: () => void;
}

export function RenameDialog({ title, initialName, onSave, onClose }: RenameDialogProps): ReactElement {
  const [text, setText] = useState(initialName);
  const name = text.trim();

  function saveName(): void {
    if (name === '') return;
    onSave(name);
    onClose();
  }

  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={[{ label: 'Save', onPress: saveName, isDisabled: name === '' }]}
    >
      <TextField
        label="Name"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveName}
        error={name === '' ? 'Enter a name.' : null}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}

import type { ReactElement } from 'react';

import type { Region } from '../../domain/records/region';
import { RenameDialog } from '../RenameDialog';
import { useRuntime } from '../RuntimeContext';

export function RenameRegionDialog({
  region,
  onClose,
}: {
  region: Region;
  onClose: () => void;
}): ReactElement {
  const { store } = useRuntime();
  return (
    <RenameDialog
      title="Rename region"
      initialName={region.name}
      onSave={(name) => store.updateRecord('regions', region.id, { name })}
      onClose={onClose}
    />
  );
}

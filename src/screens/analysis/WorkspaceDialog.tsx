import type { ReactElement } from 'react';

import { RenameRegionDialog } from '../../components/regions/RenameRegionDialog';
import { RangeDialog } from '../../components/scale/RangeDialog';
import { IlluminanceDialog } from './glare/IlluminanceDialog';
import { ThresholdDialog } from './glare/ThresholdDialog';
import type { WorkspaceState } from './useWorkspace';

/** All typing happens in dialogs, which stay above the keyboard in both orientations. */
export function WorkspaceDialog({ workspace }: { workspace: WorkspaceState }): ReactElement | null {
  const { view, dialog, setDialog } = workspace;
  const closeDialog = (): void => setDialog(null);

  switch (dialog?.type) {
    case 'range':
      return <RangeDialog view={view} focusedLimit={dialog.limit} onClose={closeDialog} />;
    case 'threshold':
      return <ThresholdDialog view={view} onClose={closeDialog} />;
    case 'illuminance':
      return <IlluminanceDialog view={view} onClose={closeDialog} />;
    case 'rename':
      return <RenameRegionDialog region={dialog.region} onClose={closeDialog} />;
    default:
      return null;
  }
}

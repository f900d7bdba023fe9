import Import from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';

import { IconButton } from '../../ui/IconButton';
import { importFiles } from '../../workflows/import/importFiles';
import { useRuntime } from '../RuntimeContext';
import { useCancellableTask } from '../useCancellableTask';
import { ImportDialog } from './ImportDialog';

/** Opens the document picker, then shows the import's progress and outcome. */
export function ImportButton(): ReactElement {
  const runtime = useRuntime();
  const task = useCancellableTask((_: void, options) => importFiles(runtime, options));
  return (
    <>
      <IconButton
        icon={Import}
        background="surface"
        accessibilityLabel="Import"
        isDisabled={task.isRunning}
        onPress={() => task.start()}
      />
      <ImportDialog task={task} />
    </>
  );
}

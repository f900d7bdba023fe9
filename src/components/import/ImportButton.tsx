import Import from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { colors, MIN_TOUCH_SIZE } from '../../ui/tokens';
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
      {task.isRunning ? (
        // Android copies the picked files before any progress is known, which takes seconds for a large archive.
        <ActivityIndicator color={colors.accent} aria-label="Importing" style={styles.spinner} />
      ) : (
        <IconButton
          icon={Import}
          background="surface"
          accessibilityLabel="Import"
          onPress={() => task.start()}
        />
      )}
      <ImportDialog task={task} />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatCount } from '../../domain/formatNumber';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import type { ImportResult } from '../../workflows/import/importFiles';
import { FailureBanner } from '../FailureBanner';
import { TaskProgress } from '../TaskProgress';
import type { CancellableTask } from '../useCancellableTask';
import { ImportedSessionRow } from './ImportedSessionRow';
import { ImportFailureRow } from './ImportFailureRow';

const MAX_LISTED_SESSION_COUNT = 3;

/** Shows the progress of an import, then its outcome. */
export function ImportDialog({ task }: { task: CancellableTask<void, ImportResult> }): ReactElement | null {
  const navigation = useNavigation();
  const { sessionIds, failures } = task.result ?? { sessionIds: [], failures: [] };

  if (task.fraction !== null) {
    return (
      <Dialog title="Importing" onDismiss={task.cancel}>
        <TaskProgress label="Reading files" fraction={task.fraction} />
      </Dialog>
    );
  }
  if (sessionIds.length === 0 && failures.length === 0 && task.error === null) return null;

  function openSession(): void {
    task.reset();
    navigation.navigate('SessionDetail', { sessionId: sessionIds[0]! });
  }

  const unlistedCount = sessionIds.length - MAX_LISTED_SESSION_COUNT;
  return (
    <Dialog
      title={
        sessionIds.length === 0
          ? 'Nothing was imported'
          : `${formatCount(sessionIds.length, 'session')} imported`
      }
      dismissLabel={sessionIds.length === 0 ? 'Close' : 'Done'}
      actions={sessionIds.length === 1 ? [{ label: 'Open', onPress: openSession }] : []}
      onDismiss={task.reset}
    >
      {sessionIds.slice(0, MAX_LISTED_SESSION_COUNT).map((sessionId) => (
        <ImportedSessionRow key={sessionId} sessionId={sessionId} />
      ))}
      {unlistedCount > 0 && <Text color="secondaryText">and {unlistedCount} more</Text>}
      {failures.map((failure, index) => (
        <ImportFailureRow key={index} {...failure} />
      ))}
      <FailureBanner error={task.error} />
    </Dialog>
  );
}

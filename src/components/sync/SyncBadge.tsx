import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getSyncStatus } from '../../domain/sync/syncStatus';
import { useRecord } from '../../store/hooks';
import { Badge } from '../../ui/Badge';
import { MIN_TOUCH_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { isSyncable } from '../../workflows/sync/localSessions';
import { useRuntime } from '../RuntimeContext';
import { useIsSyncOn } from './hooks';

/** Renders nothing while sync is off or the session is not ready. */
export function SyncBadge({ sessionId }: { sessionId: string }): ReactElement | null {
  const { sync } = useRuntime();
  const session = useRecord('sessions', sessionId);
  const status = getSyncStatus(useRecord('syncStates', sessionId));
  if (!useIsSyncOn() || !isSyncable(session)) return null;

  if (status === 'synced') return <Badge label="Synced" icon={CloudCheck} />;
  if (status === 'pending') return <Badge label="Pending" tone="accent" icon={CloudUpload} />;
  return (
    <Touchable
      accessibilityLabel="Sync failed. Retry"
      style={styles.retry}
      onPress={() => sync.retryUploads([sessionId])}
    >
      <Badge label="Sync failed · Retry" tone="danger" icon={CloudAlert} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends above and below the badge without making its row taller.
  retry: { minHeight: MIN_TOUCH_SIZE, marginVertical: -MIN_TOUCH_SIZE / 4, justifyContent: 'center' },
});

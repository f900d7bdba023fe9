import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type ReactElement } from 'react';

import { describeFailure } from '../../domain/errors/describeFailure';
import type { SyncState } from '../../domain/records/syncState';
import { describeSyncProgress, getSyncStatus } from '../../domain/sync/syncStatus';
import { useTableSelector } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { ToggleRow } from '../../ui/ToggleRow';
import { listSyncableSessions } from '../../workflows/sync/localSessions';
import { useLocale, useRuntime } from '../RuntimeContext';
import { useDriveState, useIsSyncOn } from './hooks';

const AVAILABLE_FOOTNOTE =
  'Each ready session gets a folder in iCloud Drive › HDR Luminance. Deleting that folder, or moving it out, moves the session to Recently deleted on this phone.';
const UNAVAILABLE_FOOTNOTE =
  'Sync needs an iPhone that is signed in to iCloud, with iCloud Drive turned on for this app.';

function useSessionSyncStates(): (SyncState | undefined)[] {
  const sessionIds = useTableSelector('sessions', (store) => listSyncableSessions(store).map(({ id }) => id));
  return useTableSelector('syncStates', (store) => sessionIds.map((id) => store.getRecord('syncStates', id)));
}

export function SyncSettings(): ReactElement {
  const { sync } = useRuntime();
  const locale = useLocale();
  const isSyncOn = useIsSyncOn();
  const { accountId, scanFailure } = useDriveState((state) => state);
  const states = useSessionSyncStates();
  useEffect(() => void sync.scan(), [sync]);

  const isUnavailable = accountId === null;
  const hasAccountChanged =
    Boolean(accountId) && states.some((state) => state && state.accountId !== accountId);
  const failedStates = states.filter((state): state is SyncState => getSyncStatus(state) === 'failed');
  const errorCode = failedStates[0]?.errorCode;
  const failureMessage = errorCode
    ? describeFailure({ code: errorCode, message: '' }, locale)
    : scanFailure && 'The cloud drive could not be checked. Your sessions stay on this phone.';

  return (
    <Section title="Cloud drive" footnote={isUnavailable ? UNAVAILABLE_FOOTNOTE : AVAILABLE_FOOTNOTE}>
      <ListGroup>
        <ToggleRow
          label="Cloud sync"
          description={isUnavailable ? 'Cloud drive unavailable' : 'Copy sessions to your computer'}
          icon={isUnavailable ? CloudOff : Cloud}
          isChecked={isSyncOn}
          onChange={(isChecked) => (isChecked ? sync.enable() : sync.disable())}
        />
        {isSyncOn && <ListRow label="Status" value={describeSyncProgress(states.map(getSyncStatus))} />}
      </ListGroup>
      {isSyncOn && failureMessage && (
        <Banner
          tone="danger"
          message={failureMessage}
          action={{ label: 'Retry', onPress: () => sync.retryUploads(failedStates.map(({ id }) => id)) }}
        />
      )}
      {!isSyncOn && hasAccountChanged && (
        <Banner message="Sync is off because the iCloud account changed. Turn it on to upload your sessions to this account." />
      )}
    </Section>
  );
}

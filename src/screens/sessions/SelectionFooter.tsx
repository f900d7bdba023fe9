import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useRuntime } from '../../components/RuntimeContext';
import { DeleteSessionsDialog } from '../../components/sessions/DeleteSessionsDialog';
import { useTableSelector } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ScreenFooter } from '../../ui/Screen';
import { layout, Row } from '../../ui/Stack';
import { deleteTimeLapse } from '../../workflows/time-lapse/timeLapseActions';

interface SelectionFooterProps {
  /** Ids of sessions and of time-lapses. */
  selectedIds: string[];
  onDone: () => void;
}

export function SelectionFooter({ selectedIds, onDone }: SelectionFooterProps): ReactElement {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const runtime = useRuntime();
  const timeLapseIds = selectedIds.filter((id) => runtime.store.getRecord('timeLapses', id));
  const sessionIds = useTableSelector('sessions', (store) =>
    selectedIds.flatMap((id) =>
      timeLapseIds.includes(id) ? store.listIndexedIds('sessionsByList', id) : id,
    ),
  );
  const readyIds = useTableSelector('sessions', (store) =>
    sessionIds.filter((id) => store.getRecord('sessions', id)?.state === 'ready'),
  );

  function finishDeletion(): void {
    timeLapseIds.forEach((id) => void deleteTimeLapse(runtime, id));
    onDone();
  }

  function exportSessions(): void {
    navigation.navigate('Export', { sessionIds: readyIds });
    onDone();
  }

  return (
    <ScreenFooter>
      <Row>
        <Button
          label="Delete"
          icon={Trash}
          variant="danger"
          isDisabled={selectedIds.length === 0}
          onPress={() => setIsConfirming(true)}
          style={layout.fill}
        />
        <Button
          label={readyIds.length === sessionIds.length ? 'Export' : `Export ${readyIds.length} ready`}
          icon={Share}
          isDisabled={readyIds.length === 0}
          onPress={exportSessions}
          style={layout.fill}
        />
      </Row>
      {isConfirming && (
        <DeleteSessionsDialog
          sessionIds={sessionIds}
          onDelete={finishDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenFooter>
  );
}

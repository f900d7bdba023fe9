import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { DeleteSessionsDialog } from '../../components/sessions/DeleteSessionsDialog';
import { useTableSelector } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ScreenFooter } from '../../ui/Screen';
import { layout, Row } from '../../ui/Stack';

interface SelectionFooterProps {
  sessionIds: string[];
  onDone: () => void;
}

export function SelectionFooter({ sessionIds, onDone }: SelectionFooterProps): ReactElement {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const readyIds = useTableSelector('sessions', (store) =>
    sessionIds.filter((id) => store.getRecord('sessions', id)?.state === 'ready'),
  );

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
          isDisabled={sessionIds.length === 0}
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
          onDelete={onDone}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenFooter>
  );
}

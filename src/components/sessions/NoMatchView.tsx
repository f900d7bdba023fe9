import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { MessageView } from '../../ui/MessageView';

export function NoMatchView({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  return (
    <MessageView icon={SearchX} title="No match" message={`No name or note contains “${query.trim()}”.`}>
      <Button label="Clear search" variant="secondary" onPress={onClear} />
    </MessageView>
  );
}

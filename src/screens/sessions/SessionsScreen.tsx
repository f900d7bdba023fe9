import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';

import { ImportButton } from '../../components/import/ImportButton';
import { NoMatchView } from '../../components/sessions/NoMatchView';
import { SearchField } from '../../components/sessions/SearchField';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen, ScreenColumn } from '../../ui/Screen';
import { EmptySessionsView } from './EmptySessionsView';
import { SelectionFooter } from './SelectionFooter';
import { SessionList } from './SessionList';
import { SessionsFooter } from './SessionsFooter';
import { SessionsHeader } from './SessionsHeader';
import { useSelection } from './useSelection';
import { useSessionListItems } from './useSessionListItems';

export function SessionsScreen({ navigation }: ScreenProps<'Sessions'>): ReactElement {
  const [query, setQuery] = useState('');
  const items = useSessionListItems(query);
  const selection = useSelection();
  const { selectedIds, selectIds, endSelection } = selection;
  const hasItems = items.length > 0;

  function selectAll(): void {
    selectIds(items.filter((item) => item.type !== 'day').map((item) => item.id));
  }

  return (
    <Screen>
      <ScreenColumn>
        {selectedIds ? (
          <SessionsHeader title={`${selectedIds.size} selected`}>
            <Button label="All" accessibilityLabel="Select all" variant="link" onPress={selectAll} />
            <Button label="Done" variant="secondary" isCompact onPress={endSelection} />
          </SessionsHeader>
        ) : (
          <SessionsHeader title="Sessions">
            <ImportButton />
            <IconButton
              icon={Settings}
              background="surface"
              accessibilityLabel="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </SessionsHeader>
        )}
        {(hasItems || query !== '') && <SearchField query={query} onChange={setQuery} />}
        {hasItems && <SessionList items={items} selection={selection} />}
        {!hasItems &&
          (query === '' ? <EmptySessionsView /> : <NoMatchView query={query} onClear={() => setQuery('')} />)}
      </ScreenColumn>
      {selectedIds ? (
        <SelectionFooter selectedIds={[...selectedIds]} onDone={endSelection} />
      ) : (
        <SessionsFooter />
      )}
    </Screen>
  );
}

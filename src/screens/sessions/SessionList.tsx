import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { DayHeading } from '../../components/sessions/DayHeading';
import { SessionRow } from '../../components/sessions/SessionRow';
import { TimeLapseRow } from '../../components/time-lapse/TimeLapseRow';
import type { ListItem } from '../../domain/sessionList';
import { RecentlyDeletedLink } from './RecentlyDeletedLink';
import type { Selection } from './useSelection';

export function SessionList({ items, selection }: { items: ListItem[]; selection: Selection }): ReactElement {
  const { selectedIds, toggleId } = selection;

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'day':
        return <DayHeading timestamp={item.createdAt} />;
      case 'timeLapse':
        return (
          <TimeLapseRow
            timeLapseId={item.id}
            isSelected={selectedIds?.has(item.id)}
            onToggleSelection={toggleId}
          />
        );
      case 'session':
        return (
          <SessionRow
            sessionId={item.id}
            isSelected={selectedIds?.has(item.id)}
            onToggleSelection={toggleId}
          />
        );
    }
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      // A new session must appear at the top instead of above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListFooterComponent={selectedIds ? null : RecentlyDeletedLink}
    />
  );
}

import { useCallback, useState } from 'react';

import { useServices } from '../../components/RuntimeContext';
import { useBackAction } from '../../ui/useBackAction';

export interface Selection {
  /** Null outside multi-select mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Also enters multi-select mode. */
  toggleId: (id: string) => void;
  selectIds: (ids: string[]) => void;
  endSelection: () => void;
}

export function useSelection(): Selection {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const toggleId = useCallback(
    (id: string) => {
      haptics.play('selection');
      setSelectedIds((previousIds) => {
        const ids = new Set(previousIds);
        if (!ids.delete(id)) ids.add(id);
        return ids;
      });
    },
    [haptics],
  );
  const endSelection = (): void => setSelectedIds(null);
  useBackAction(selectedIds !== null, endSelection);

  return {
    selectedIds,
    toggleId,
    selectIds: (ids) => setSelectedIds(new Set(ids)),
    endSelection,
  };
}

import { useCallback, useState } from 'react';

export interface Selection {
  /** Null outside multi-select mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Also enters multi-select mode. */
  toggleId: (id: string) => void;
  selectIds: (ids: string[]) => void;
  endSelection: () => void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const toggleId = useCallback((id: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);
  return {
    selectedIds,
    toggleId,
    selectIds: (ids) => setSelectedIds(new Set(ids)),
    endSelection: () => setSelectedIds(null),
  };
}

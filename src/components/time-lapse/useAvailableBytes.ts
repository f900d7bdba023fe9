import { useQuery } from '@tanstack/react-query';

import { useServices } from '../RuntimeContext';

const REFRESH_INTERVAL_MS = 10_000;

/** Returns null until the free storage is known, or if the system does not report it. */
export function useAvailableBytes(): number | null {
  const { fileSystem } = useServices();
  const { data } = useQuery({
    queryKey: ['availableBytes'],
    queryFn: () => fileSystem.getAvailableBytes(),
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return data ?? null;
}

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { RuntimeContext } from './components/RuntimeContext';
import { RecordStoreContext } from './store/hooks';
import type { Runtime } from './workflows/runtime';

/** Queries read local, immutable files: they need no network and never go stale. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function RuntimeProvider({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <RuntimeContext value={runtime}>
      <RecordStoreContext value={runtime.store}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </RecordStoreContext>
    </RuntimeContext>
  );
}

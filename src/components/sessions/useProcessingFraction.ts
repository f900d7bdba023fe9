import { useStore } from 'zustand';

import { useRuntime } from '../RuntimeContext';

/** Returns the session's progress in [0, 1], or null unless the queue is working on it. */
export function useProcessingFraction(sessionId: string): number | null {
  return useStore(useRuntime().processing.progress, (progress) =>
    progress?.sessionId === sessionId ? progress.fraction : null,
  );
}

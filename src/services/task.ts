/** Options of a long-running service call. Always the last parameter. */
export interface TaskOptions {
  /** Receives the completed fraction in [0, 1]. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the call with `cancelled` and leaves no partial output. */
  signal?: AbortSignal;
}

export type Unsubscribe = () => void;

import type { Unsubscribe } from './task';

export interface KeepAwake {
  /** Prevents auto-lock until every returned function has been called. */
  acquire(): Unsubscribe;
}

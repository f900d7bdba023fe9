import type { Unsubscribe } from './task';

/** The live channel to the paired watch. Messages are the JSON texts defined in `domain/watch/messages`. */
export interface WatchConnection {
  /** Never queues: the message is dropped if no watch app is reachable. */
  sendMessage(message: string): void;
  addListener(listener: (message: string) => void): Unsubscribe;
}

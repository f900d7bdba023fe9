import { requireOptionalNativeModule } from 'expo';

import type { WatchConnection } from '../services/watchConnection';

/** `modules/watch-connection`. */
interface WatchConnectionModule {
  sendMessage(message: string): void;
  addListener(eventName: 'message', listener: (message: string) => void): { remove(): void };
}

/** On Android, which has no module, no message is sent or received. */
export function createWatchConnection(): WatchConnection {
  const nativeModule = requireOptionalNativeModule<WatchConnectionModule>('WatchConnection');
  return {
    sendMessage: (message) => nativeModule?.sendMessage(message),
    addListener(listener) {
      const subscription = nativeModule?.addListener('message', listener);
      return () => subscription?.remove();
    },
  };
}

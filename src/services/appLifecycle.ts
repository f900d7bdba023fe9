import type { Unsubscribe } from './task';

export interface AppLifecycle {
  /** True while the app is in the foreground of an unlocked phone. */
  isActive(): boolean;
  addListener(listener: (isActive: boolean) => void): Unsubscribe;
}

import { AppState } from 'react-native';

import type { AppLifecycle } from '../services/appLifecycle';

/** iOS is `inactive` under a system prompt or Control Center, while the camera keeps running. Locking is `background`. */
function isActive(): boolean {
  return AppState.currentState !== 'background';
}

export const phoneAppLifecycle: AppLifecycle = {
  isActive,
  addListener(listener) {
    let wasActive = isActive();
    const subscription = AppState.addEventListener('change', () => {
      if (isActive() !== wasActive) {
        wasActive = isActive();
        listener(wasActive);
      }
    });
    return () => subscription.remove();
  },
};

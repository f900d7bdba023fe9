import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createId } from '../domain/records/id';
import type { KeepAwake } from '../services/keepAwake';

export const phoneKeepAwake: KeepAwake = {
  acquire() {
    const tag = createId();
    // Both calls reject on Android when the activity is destroyed; no screen is then left to keep awake.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};

import { NO_FAULTS, type Faults } from '../../test/fakes/faults';
import { mergeControls, type ControlChanges, type Controls, type ControlStore } from '../controls';
import type { Channel } from './channel';
import type { BrowserServices } from './createBrowserServices';

const MOTION_INTERVAL_MS = 100;
const SHAKING_RATE_DEG_PER_SEC = 12;

function getStorageKey(storageId: string): string {
  return `controls:${storageId}`;
}

/** Returns the saved controls, overridden once by the JSON in the URL's `controls` parameter. */
export function loadControls(storageId: string): ControlChanges {
  const url = new URL(location.href);
  const savedControls = JSON.parse(localStorage.getItem(getStorageKey(storageId)) ?? '{}');
  const requestedControls = JSON.parse(url.searchParams.get('controls') ?? '{}');
  url.searchParams.delete('controls');
  history.replaceState(null, '', url);
  return mergeControls(savedControls, requestedControls);
}

export async function createControlStore(
  storageId: string,
  services: BrowserServices,
  channel: Channel,
): Promise<ControlStore> {
  const { appLifecycle, camera, cloudDirectory, motionSensor, notifications, sharing } = services;
  const serverFaults = channel.getService<{ setFaults(faults: Faults): Promise<void> }>('faults');
  const listeners = new Set<() => void>();
  let controls: Controls = {
    phone: {
      isLocked: false,
      isShaking: false,
      areNotificationsDenied: false,
      isSharingUnavailable: false,
      languageTag: 'en-US',
    },
    camera: camera.getSettings(),
    faults: NO_FAULTS,
    cloud: await cloudDirectory.getConditions(),
  };

  function saveControls(changes: ControlChanges): void {
    controls = mergeControls(controls, changes);
    localStorage.setItem(getStorageKey(storageId), JSON.stringify(controls));
    listeners.forEach((listener) => listener());
  }

  // The camera changes its own `permission` setting when the app requests it.
  camera.subscribe(() => saveControls({ camera: camera.getSettings() }));
  setInterval(
    () => motionSensor.emitRotationRate(controls.phone.isShaking ? SHAKING_RATE_DEG_PER_SEC : 0),
    MOTION_INTERVAL_MS,
  );

  return {
    getControls: () => controls,
    async setControls(changes) {
      saveControls(changes);
      camera.updateSettings(changes.camera ?? {});
      notifications.isAllowed = !controls.phone.areNotificationsDenied;
      sharing.isAvailable = !controls.phone.isSharingUnavailable;
      await Promise.all([
        serverFaults.setFaults(controls.faults),
        cloudDirectory.setConditions(controls.cloud),
      ]);
      appLifecycle.setActive(!controls.phone.isLocked);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

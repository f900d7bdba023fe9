import type { CameraSettings } from '../test/fakes/cameraSettings';
import type { CloudConditions } from '../test/fakes/cloudDirectory';
import type { LOCALES } from '../test/fakes/deviceServices';
import type { Faults } from '../test/fakes/faults';
import type { FakeWatch } from '../test/fakes/watch';
import type { BrowserServices } from './app/createBrowserServices';

export interface PhoneConditions {
  isLocked: boolean;
  isShaking: boolean;
  areNotificationsDenied: boolean;
  isSharingUnavailable: boolean;
  /** Takes effect at the next launch. */
  languageTag: keyof typeof LOCALES;
}

/** The state of the simulated phone, which the control panel and the acceptance tests change. */
export interface Controls {
  phone: PhoneConditions;
  camera: CameraSettings;
  faults: Faults;
  cloud: CloudConditions;
}

export type ControlChanges = { [Group in keyof Controls]?: Partial<Controls[Group]> };

export interface ControlStore {
  getControls(): Controls;
  /** Resolves when the changes have taken effect, on the server too. */
  setControls(changes: ControlChanges): Promise<void>;
  subscribe(listener: () => void): () => void;
}

export interface Preview extends ControlStore {
  services: BrowserServices;
  watch: FakeWatch;
}

/** The app's page dispatches this on its top window when `window.preview` is set. */
export const PREVIEW_READY_EVENT = 'previewready';

declare global {
  interface Window {
    preview: Preview;
  }
}

export function mergeControls<Base extends ControlChanges>(base: Base, changes: ControlChanges): Base {
  return {
    ...base,
    phone: { ...base.phone, ...changes.phone },
    camera: { ...base.camera, ...changes.camera },
    faults: { ...base.faults, ...changes.faults },
    cloud: { ...base.cloud, ...changes.cloud },
  };
}

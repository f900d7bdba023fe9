import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import { Paths } from 'expo-file-system';

import type { Services } from '../services';
import { phoneAppLifecycle } from './appLifecycle';
import { createPhoneCamera } from './camera';
import { createCloudDirectory } from './cloudDirectory';
import { createPhoneDatabase } from './database';
import { createPhoneDateTimePicker } from './dateTimePicker';
import { createPhoneDocumentPicker } from './documentPicker';
import { createPhoneFileSystem } from './fileSystem';
import { phoneHaptics } from './haptics';
import { createPhoneEngine } from './hdrEngine';
import { phoneKeepAwake } from './keepAwake';
import { getPhoneLocale } from './locale';
import { phoneMotionSensor } from './motionSensor';
import { phoneNotifications } from './notifications';
import { createPhoneSharing } from './sharing';
import { createStorageRoot } from './storageRoot';
import { createWatchConnection } from './watchConnection';
import { createPhoneZipArchiver } from './zipArchiver';

export function createPhoneServices(): Services {
  // The document directory is private to the app, and the system never purges it.
  const root = createStorageRoot(Paths.document.uri);
  const fileSystem = createPhoneFileSystem(root);
  const locale = getPhoneLocale();

  return {
    appLifecycle: phoneAppLifecycle,
    camera: createPhoneCamera(root.resolvePath),
    cloudDirectory: createCloudDirectory(root.resolvePath),
    database: createPhoneDatabase(),
    dateTimePicker: createPhoneDateTimePicker(locale),
    device: { modelName: modelName ?? 'Unknown phone', appVersion: Constants.expoConfig?.version ?? '' },
    documentPicker: createPhoneDocumentPicker(root),
    engine: createPhoneEngine(root.resolvePath),
    fileSystem,
    haptics: phoneHaptics,
    keepAwake: phoneKeepAwake,
    locale,
    motionSensor: phoneMotionSensor,
    notifications: phoneNotifications,
    sharing: createPhoneSharing(root),
    watchConnection: createWatchConnection(),
    zipArchiver: createPhoneZipArchiver(fileSystem, root),
  };
}

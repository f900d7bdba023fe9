import type { Locale } from '../domain/locale';
import type { AppLifecycle } from './appLifecycle';
import type { Camera } from './camera';
import type { CloudDirectory } from './cloudDirectory';
import type { Database } from './database';
import type { DateTimePicker } from './dateTimePicker';
import type { Device } from './device';
import type { DocumentPicker } from './documentPicker';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { HdrEngine } from './hdrEngine';
import type { KeepAwake } from './keepAwake';
import type { MotionSensor } from './motionSensor';
import type { Notifications } from './notifications';
import type { Sharing } from './sharing';
import type { WatchConnection } from './watchConnection';
import type { ZipArchiver } from './zipArchiver';

/** Everything that touches the device. An entry point passes one implementation of each to `App`. */
export interface Services {
  appLifecycle: AppLifecycle;
  camera: Camera;
  cloudDirectory: CloudDirectory;
  database: Database;
  dateTimePicker: DateTimePicker;
  device: Device;
  documentPicker: DocumentPicker;
  engine: HdrEngine;
  fileSystem: FileSystem;
  haptics: Haptics;
  keepAwake: KeepAwake;
  locale: Locale;
  motionSensor: MotionSensor;
  notifications: Notifications;
  sharing: Sharing;
  watchConnection: WatchConnection;
  zipArchiver: ZipArchiver;
}

import type { StoragePath } from './fileSystem';

export interface PickedFile {
  /** The file's name as the user knows it. */
  name: string;
  /** The app's own copy; its name is unrelated to `name`. */
  path: StoragePath;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Lets the user choose files and copies them into `outputDirectory`, which must exist. Empty if dismissed. */
  pickFiles(outputDirectory: StoragePath): Promise<PickedFile[]>;
}

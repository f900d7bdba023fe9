import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { createCameraSensor } from './cameraSensor';
import type { CameraSensor } from './cameraSettings';
import { createFakeCloudDirectory, type FakeCloudDirectory } from './cloudDirectory';
import { injectFaults, NO_FAULTS, type Faults, type StorageServices } from './faults';
import { createNodeDatabase } from './nodeDatabase';
import { createNodeEngine } from './nodeEngine';
import { createNodeFileSystem, createPathResolver, type PathResolver } from './nodeFileSystem';
import { createNodeZipArchiver } from './nodeZipArchiver';

/** The services that need Node: everything that reads or writes files. */
export interface NodeServices extends StorageServices {
  cameraSensor: CameraSensor;
  cloudDirectory: FakeCloudDirectory;
  /** The absolute path of the directory that acts as the cloud drive. */
  cloudRootDirectory: string;
  faults: Faults;
  resolvePath: PathResolver;
  /** Closes the database file. The next query opens it again. */
  closeDatabase(): void;
}

/** Keeps one phone's data in `dataDirectory`: `storage/`, `cloud/` and `records.db`. */
export function createNodeServices(dataDirectory: string): NodeServices {
  const storageDirectory = join(dataDirectory, 'storage');
  const cloudRootDirectory = join(dataDirectory, 'cloud');
  mkdirSync(storageDirectory, { recursive: true });

  const resolvePath = createPathResolver(storageDirectory);
  const database = createNodeDatabase(join(dataDirectory, 'records.db'));
  const faults = { ...NO_FAULTS };
  const storageServices = {
    database,
    engine: createNodeEngine(resolvePath),
    fileSystem: createNodeFileSystem(resolvePath),
    zipArchiver: createNodeZipArchiver(resolvePath),
  };

  return {
    ...injectFaults(storageServices, faults),
    cameraSensor: createCameraSensor(storageDirectory),
    cloudDirectory: createFakeCloudDirectory({ rootDirectory: cloudRootDirectory, resolvePath }),
    cloudRootDirectory,
    faults,
    resolvePath,
    closeDatabase: database.close,
  };
}

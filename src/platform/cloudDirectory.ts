import { requireOptionalNativeModule } from 'expo';

import { AppError, failureSchema } from '../domain/errors/AppError';
import type { CloudListing } from '../domain/sync/cloudListing';
import type { CloudDirectory } from '../services/cloudDirectory';
import type { StoragePath } from '../services/fileSystem';
import { mergeListings, type NativeListedFile } from './cloudListings';

interface NativeListing {
  isComplete: boolean;
  files: NativeListedFile[];
}

/** `modules/cloud-drive`. */
interface CloudDriveModule extends Omit<CloudDirectory, 'listFiles' | 'copyFile'> {
  listMetadata(): Promise<NativeListing>;
  listReplica(): Promise<NativeListing>;
  hasRoot(): Promise<boolean>;
  copyFile(absoluteSourcePath: string, destination: string): Promise<void>;
}

async function listFiles(drive: CloudDriveModule): Promise<CloudListing> {
  const accountId = await drive.getAccountId();
  const metadata = await drive.listMetadata();
  const replica = await drive.listReplica();
  const hasRoot = await drive.hasRoot();
  if (!accountId || accountId !== (await drive.getAccountId())) {
    throw new AppError('cloudUnavailable', 'The account was signed out or changed during the listing');
  }
  return {
    accountId,
    hasRoot,
    isComplete: metadata.isComplete && (replica.isComplete || !hasRoot),
    files: mergeListings(metadata.files, replica.files),
  };
}

/** iCloud Drive. On Android, which has no module, it behaves as if signed out. */
export function createCloudDirectory(resolvePath: (path: StoragePath) => string): CloudDirectory {
  const nativeModule = requireOptionalNativeModule<CloudDriveModule>('CloudDrive');

  async function callDrive<Value>(call: (drive: CloudDriveModule) => Promise<Value>): Promise<Value> {
    if (!nativeModule) {
      throw new AppError('cloudUnavailable', 'This platform has no cloud drive');
    }
    try {
      return await call(nativeModule);
    } catch (error) {
      const code = failureSchema.safeParse(error).data?.code ?? 'cloudFailed';
      throw new AppError(code, String(error), { cause: error });
    }
  }

  return {
    getAccountId: async () => (nativeModule ? callDrive((drive) => drive.getAccountId()) : null),
    listFiles: () => callDrive(listFiles),
    readText: (path) => callDrive((drive) => drive.readText(path)),
    writeText: (path, text) => callDrive((drive) => drive.writeText(path, text)),
    copyFile: (source, destination) => callDrive((drive) => drive.copyFile(resolvePath(source), destination)),
    moveDirectory: (source, destination) => callDrive((drive) => drive.moveDirectory(source, destination)),
    removeFile: (path) => callDrive((drive) => drive.removeFile(path)),
    removeEmptyDirectory: (path) => callDrive((drive) => drive.removeEmptyDirectory(path)),
  };
}

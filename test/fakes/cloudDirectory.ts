import { existsSync, mkdirSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';

import { AppError } from '../../src/domain/errors/AppError';
import type { CloudPath, UploadState } from '../../src/domain/sync/cloudListing';
import type { CloudDirectory } from '../../src/services/cloudDirectory';
import type { StoragePath } from '../../src/services/fileSystem';
import { listFilesRecursively } from './nodeFileSystem';

export interface CloudConditions {
  /** Writes reach the directory but stay unconfirmed, and evicted files cannot be read. */
  isOffline: boolean;
  isSignedOut: boolean;
  /** The drive is `<rootDirectory>-other-account` instead of `rootDirectory`. */
  isOtherAccount: boolean;
  /** Unconfirmed files report `quotaExceeded`. */
  isQuotaExceeded: boolean;
  /** Listings are empty and marked incomplete. */
  isListingPartial: boolean;
  isListingFailing: boolean;
  /** Every file is a placeholder: it is listed, but reading it needs the network. */
  isEvicted: boolean;
}

export interface FakeCloudDirectory extends CloudDirectory {
  getConditions(): Promise<CloudConditions>;
  setConditions(changes: Partial<CloudConditions>): Promise<void>;
  /** Deletes the app's directory with its contents, as a user can on a computer. */
  removeRoot(): Promise<void>;
}

interface FakeCloudDirectoryOptions {
  /** The absolute path of the local directory that acts as the drive. It is created if necessary. */
  rootDirectory: string;
  resolvePath: (path: StoragePath) => string;
}

/** A cloud drive in a local directory. Node only. */
export function createFakeCloudDirectory(options: FakeCloudDirectoryOptions): FakeCloudDirectory {
  const conditions: CloudConditions = {
    isOffline: false,
    isSignedOut: false,
    isOtherAccount: false,
    isQuotaExceeded: false,
    isListingPartial: false,
    isListingFailing: false,
    isEvicted: false,
  };
  /** Keyed by inode, so that a file keeps its state when its directory is renamed. */
  const unconfirmedInodes = new Set<number>();
  mkdirSync(options.rootDirectory, { recursive: true });

  function getAccountId(): string {
    return conditions.isOtherAccount ? 'other-account' : 'first-account';
  }

  function getRoot(): string {
    if (conditions.isSignedOut) {
      throw new AppError('cloudUnavailable', 'No account is signed in');
    }
    return conditions.isOtherAccount ? `${options.rootDirectory}-other-account` : options.rootDirectory;
  }

  function resolveCloudPath(path: CloudPath): string {
    if (path.split('/').some((segment) => segment === '' || segment === '..')) {
      throw new AppError('invalidArgument', `path must be inside the cloud directory, received "${path}"`);
    }
    return join(getRoot(), path);
  }

  async function replaceFile(path: CloudPath, write: (absolutePath: string) => Promise<void>): Promise<void> {
    const absolutePath = resolveCloudPath(path);
    await fs.mkdir(dirname(absolutePath), { recursive: true });
    await write(`${absolutePath}.tmp`);
    await fs.rename(`${absolutePath}.tmp`, absolutePath);
    unconfirmedInodes.add((await fs.stat(absolutePath)).ino);
  }

  async function getUploadState(absolutePath: string): Promise<UploadState> {
    if (!conditions.isOffline && !conditions.isQuotaExceeded) {
      unconfirmedInodes.clear();
    }
    if (unconfirmedInodes.size === 0 || !unconfirmedInodes.has((await fs.stat(absolutePath)).ino)) {
      return 'uploaded';
    }
    return conditions.isOffline ? 'uploading' : 'quotaExceeded';
  }

  return {
    getConditions: async () => ({ ...conditions }),
    async setConditions(changes) {
      Object.assign(conditions, changes);
    },
    removeRoot: async () => fs.rm(getRoot(), { recursive: true, force: true }),
    getAccountId: async () => (conditions.isSignedOut ? null : getAccountId()),
    async listFiles() {
      const root = getRoot();
      if (conditions.isListingFailing) {
        throw new AppError('cloudFailed', 'The metadata query failed');
      }
      const hasRoot = existsSync(root);
      const absolutePaths = hasRoot && !conditions.isListingPartial ? await listFilesRecursively(root) : [];
      const files = await Promise.all(
        absolutePaths.map(async (absolutePath) => ({
          path: relative(root, absolutePath).replaceAll(sep, '/'),
          uploadState: await getUploadState(absolutePath),
        })),
      );
      return { accountId: getAccountId(), hasRoot, isComplete: !conditions.isListingPartial, files };
    },
    async readText(path) {
      if (conditions.isEvicted && conditions.isOffline) {
        throw new AppError('cloudOffline', `"${path}" is evicted and cannot be downloaded`);
      }
      return fs.readFile(resolveCloudPath(path), 'utf8');
    },
    writeText: (path, text) => replaceFile(path, (absolutePath) => fs.writeFile(absolutePath, text)),
    copyFile: (source, destination) =>
      replaceFile(destination, (absolutePath) => fs.copyFile(options.resolvePath(source), absolutePath)),
    async moveDirectory(source, destination) {
      if (existsSync(resolveCloudPath(destination))) {
        throw new AppError('cloudFailed', `destination "${destination}" exists`);
      }
      await fs.rename(resolveCloudPath(source), resolveCloudPath(destination));
    },
    removeFile: async (path) => fs.rm(resolveCloudPath(path), { force: true }),
    async removeEmptyDirectory(path) {
      const absolutePath = resolveCloudPath(path);
      if (existsSync(absolutePath) && (await fs.readdir(absolutePath)).length === 0) {
        await fs.rmdir(absolutePath);
      }
    },
  };
}

import { readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { createSession } from '../../src/domain/records/session';
import { getSyncStatus } from '../../src/domain/sync/syncStatus';
import { PersistedStore } from '../../src/store/PersistedStore';
import { getSessionPath } from '../../src/workflows/storagePaths';
import { CloudSync } from '../../src/workflows/sync/CloudSync';
import { createTestServices } from './createTestServices';

const runningSyncs: CloudSync[] = [];

afterEach(async () => {
  await Promise.all(runningSyncs.splice(0).map((sync) => sync.dispose()));
  jest.restoreAllMocks();
});

/** Returns the cloud directory name of a session that `addSession` created. */
export function getCloudName(id: string, name = 'Studio') {
  return `2027-01-10 14.05 ${name} (${id})`;
}

/** Runs only the store and sync. Sync never opens a session's files, so they hold their own paths as text. */
export async function startCloudPhone(dataDirectory?: string) {
  const services = createTestServices({ dataDirectory });
  const store = await PersistedStore.load(services.database);
  const sync = new CloudSync({ services, store });
  runningSyncs.push(sync);
  await sync.scan();
  const getCloudPath = (...segments: string[]) => join(services.cloudRootDirectory, ...segments);

  return {
    services,
    store,
    sync,
    cloud: services.cloudDirectory,
    getCloudPath,
    listCloud: (...segments: string[]) => readdirSync(getCloudPath(...segments)).sort(),
    removeFromCloud: (path: string) => rmSync(getCloudPath(path), { recursive: true }),
    moveInCloud: (source: string, destination: string) =>
      renameSync(getCloudPath(source), getCloudPath(destination)),
    getStatus: (id: string) => getSyncStatus(store.getRecord('syncStates', id)),
    isOnPhone: (id: string) => store.getRecord('sessions', id)?.deletedAt === null,
    /** One scan writes, and the next one sees the confirmation. */
    async scanTwice() {
      await sync.scan();
      await sync.scan();
    },
    async addSession(id: string) {
      await services.fileSystem.createDirectory(getSessionPath(id, 'frames'));
      for (const path of ['image.hdr', 'frames/frame-01.dng']) {
        await services.fileSystem.writeFile(getSessionPath(id, path), `${id}/${path}`);
      }
      const frame = { id: 'frame', index: 0, exposureSec: 0.01, iso: 50, aperture: 2, saturatedFrac: 0 };
      const statistics = { mean: 1, min: 1, max: 1, percentile1: 1, percentile99: 1, clippedFraction: 0 };
      store.setRecord(
        'sessions',
        createSession({
          id,
          name: 'Studio',
          createdAt: '2027-01-10T14:05:00.000+01:00',
          state: 'ready',
          hdrPath: 'image.hdr',
          frames: [{ ...frame, path: 'frames/frame-01.dng', format: 'raw' }],
          summary: { ...statistics, maxPosition: { x: 0, y: 0 } },
        }),
      );
    },
    async quit() {
      await sync.dispose();
      await store.flushChanges();
    },
  };
}

/** Returns a phone with sync on whose sessions are all confirmed. */
export async function startSyncedPhone(sessionIds = ['a']) {
  const phone = await startCloudPhone();
  for (const id of sessionIds) await phone.addSession(id);
  await phone.sync.enable();
  await phone.sync.scan();
  return phone;
}

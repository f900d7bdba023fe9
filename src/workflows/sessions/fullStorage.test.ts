import { addSession } from '../../../test/support/addSession';
import { createTestServices } from '../../../test/support/createTestServices';
import { seedStorage } from '../../../test/support/seedStorage';
import { AppError } from '../../domain/errors/AppError';
import { PersistedStore } from '../../store/PersistedStore';
import { startRuntime } from '../runtime';
import { purgeSessions } from './purgeSessions';
import { deleteSessions } from './sessionActions';

/** Launches on a volume that takes no new file, directory or transaction while the session `desk` has files. */
async function launchWithFullStorage() {
  const services = createTestServices();
  const { database, fileSystem } = services;
  await fileSystem.createDirectory('temporary');
  await seedStorage(services, async (context) => {
    await addSession(context, { id: 'desk' });
    await addSession(context, { id: 'waiting', state: 'processing', interruptionCount: 1 });
  });

  async function checkSpace() {
    if (await fileSystem.exists('sessions/desk')) throw new AppError('storageFull', 'The volume is full');
  }
  const { runTransaction } = database;
  const { createDirectory } = fileSystem;
  services.faults.isStorageFull = true;
  database.runTransaction = (statements) => checkSpace().then(() => runTransaction(statements));
  fileSystem.createDirectory = async (path) => {
    if (!(await fileSystem.exists(path))) await checkSpace().then(() => createDirectory(path));
  };
  const runtime = await startRuntime(services);
  await runtime.processing.waitUntilIdle();
  return runtime;
}

describe('with completely full storage', () => {
  it('the app launches with its sessions', async () => {
    const runtime = await launchWithFullStorage();

    expect(runtime.store.listRecords('sessions').map(({ id }) => id)).toEqual(['desk', 'waiting']);
    await expect(runtime.dispose()).rejects.toMatchObject({ code: 'storageFull' });
  });

  it('Delete now removes the files and then saves the removal', async () => {
    const runtime = await launchWithFullStorage();
    deleteSessions(runtime.store, ['desk']);

    await purgeSessions(runtime, ['desk']);

    const savedStore = await PersistedStore.load(runtime.services.database);
    expect(savedStore.getRecord('sessions', 'desk')).toBeUndefined();
    await runtime.dispose();
  });
});

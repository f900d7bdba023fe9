import { createTestServices } from '../../test/support/createTestServices';
import { createSession } from '../domain/records/session';
import { PersistedStore } from './PersistedStore';

const session = createSession({ id: 'desk', name: 'Desk', createdAt: '2027-01-10T12:00:00+01:00' });

async function createSavedStore() {
  const services = createTestServices();
  const store = await PersistedStore.load(services.database);
  store.setRecord('sessions', session);
  await store.flushChanges();
  return { ...services, store };
}

async function loadSession(database) {
  return (await PersistedStore.load(database)).getRecord('sessions', session.id);
}

describe('PersistedStore', () => {
  it('loads a saved record with its null, array and object fields', async () => {
    const { database, store } = await createSavedStore();
    const error = { code: 'fileCorrupt', message: 'Bad tile', frameIndex: 2 } as const;

    store.updateRecord('sessions', session.id, { error });
    await store.flushChanges();

    expect(await loadSession(database)).toEqual({ ...session, error });
  });

  it('keeps text that looks like JSON or starts with a replacement character', async () => {
    const { database, store } = await createSavedStore();
    const changes = { name: '\uFFFD[1]', notes: '{"a": null}' };

    store.updateRecord('sessions', session.id, changes);
    await store.flushChanges();

    expect(await loadSession(database)).toMatchObject(changes);
  });

  it('saves a deletion', async () => {
    const { database, store } = await createSavedStore();

    store.deleteRecord('sessions', session.id);
    await store.flushChanges();

    expect(await loadSession(database)).toBeUndefined();
  });

  it('writes only the changed record', async () => {
    const { database, store } = await createSavedStore();
    const runTransaction = jest.spyOn(database, 'runTransaction');

    store.setRecord('sessions', { ...session, id: 'window' });
    await store.flushChanges();

    expect(runTransaction.mock.calls.flat(2).map(({ parameters }) => parameters[1])).toEqual(['window']);
  });

  it('rejects and reports a failed save', async () => {
    const { faults, store } = await createSavedStore();
    faults.isDatabaseFailing = true;

    store.updateRecord('sessions', session.id, { name: 'Window' });

    await expect(store.flushChanges()).rejects.toMatchObject({ code: 'databaseFailed' });
    expect(store.saveFailure.getState()).toMatchObject({ code: 'databaseFailed' });
  });

  it('writes the changes of a failed save with the next one', async () => {
    const { database, faults, store } = await createSavedStore();
    faults.isDatabaseFailing = true;
    store.updateRecord('sessions', session.id, { name: 'Window' });
    await store.flushChanges().catch(() => undefined);

    faults.isDatabaseFailing = false;
    await store.flushChanges();

    expect((await loadSession(database)).name).toBe('Window');
  });

  it('refuses a database from a newer version', async () => {
    const { database } = await createSavedStore();
    await database.runTransaction([{ sql: 'PRAGMA user_version = 2', parameters: [] }]);

    await expect(PersistedStore.load(database)).rejects.toMatchObject({ code: 'formatVersionTooNew' });
  });
});

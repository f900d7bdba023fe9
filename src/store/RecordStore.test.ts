import { createSession } from '../domain/records/session';
import { RecordStore } from './RecordStore';
import { DELETED_SESSIONS_KEY, SINGLE_SESSIONS_KEY } from './schema';

function createStoreWithSessions() {
  const store = new RecordStore();
  store.setRecord('sessions', createSession({ id: 'later', name: 'B', createdAt: '2027-01-10T11:30:00Z' }));
  store.setRecord(
    'sessions',
    createSession({ id: 'earlier', name: 'A', createdAt: '2027-01-10T12:00:00+01:00' }),
  );
  return store;
}

describe('RecordStore', () => {
  it('orders an index by instant, not by local time', () => {
    expect(createStoreWithSessions().listIndexedIds('sessionsByList', SINGLE_SESSIONS_KEY)).toEqual([
      'earlier',
      'later',
    ]);
  });

  it('moves a record to another group when its key changes', () => {
    const store = createStoreWithSessions();

    store.updateRecord('sessions', 'later', { deletedAt: '2027-01-11T00:00:00Z' });

    expect(store.listIndexedIds('sessionsByList', DELETED_SESSIONS_KEY)).toEqual(['later']);
  });

  it('keeps the identity of a record while another one changes', () => {
    const store = createStoreWithSessions();
    const record = store.getRecord('sessions', 'earlier');

    store.updateRecord('sessions', 'later', { name: 'C' });

    expect(store.getRecord('sessions', 'earlier')).toBe(record);
  });

  it('does not bring back a deleted record on update', () => {
    const store = createStoreWithSessions();
    store.deleteRecord('sessions', 'later');

    store.updateRecord('sessions', 'later', { name: 'C' });

    expect(store.getRecord('sessions', 'later')).toBeUndefined();
  });

  it('throws when a listener changes a record', () => {
    const store = createStoreWithSessions();
    store.addRecordListener('sessions', 'later', () => store.deleteRecord('sessions', 'earlier'));

    expect(() => store.updateRecord('sessions', 'later', { name: 'C' })).toThrow('must defer its changes');
  });
});

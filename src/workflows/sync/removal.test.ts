import { mkdirSync, writeFileSync } from 'node:fs';

import { getCloudName, startCloudPhone, startSyncedPhone } from '../../../test/support/cloudPhone';
import { deleteSessionRecords } from '../../store/sessionRecords';
import { deleteSessions, restoreSessions } from '../sessions/sessionActions';

const DIRECTORY = getCloudName('a');

describe('a session whose directory leaves the drive', () => {
  it('moves to Recently deleted with its files', async () => {
    const phone = await startSyncedPhone(['a', 'b']);
    phone.removeFromCloud(DIRECTORY);
    await phone.sync.scan();
    expect(['a', 'b'].map(phone.isOnPhone)).toEqual([false, true]);
    expect(await phone.services.fileSystem.exists('sessions/a/image.hdr')).toBe(true);
  });

  it('is removed at the next launch', async () => {
    const phone = await startSyncedPhone();
    await phone.quit();
    phone.removeFromCloud(DIRECTORY);
    expect((await startCloudPhone(phone.services.dataDirectory)).isOnPhone('a')).toBe(false);
  });

  it('is removed on return to the foreground', async () => {
    const phone = await startSyncedPhone();
    phone.services.appLifecycle.setActive(false);
    phone.removeFromCloud(DIRECTORY);
    phone.services.appLifecycle.setActive(true);
    await new Promise((resolve) => phone.store.addRecordListener('sessions', 'a', resolve));
    expect(phone.isOnPhone('a')).toBe(false);
  });

  it("is removed when the directory is in the drive's trash", async () => {
    const phone = await startSyncedPhone();
    mkdirSync(phone.getCloudPath('.Trash'));
    phone.moveInCloud(DIRECTORY, `.Trash/${DIRECTORY}`);
    await phone.sync.scan();
    expect(phone.isOnPhone('a')).toBe(false);
  });

  it('uploads again when it is restored', async () => {
    const phone = await startSyncedPhone();
    phone.removeFromCloud(DIRECTORY);
    await phone.sync.scan();
    restoreSessions(phone.store, ['a']);
    await phone.scanTwice();
    expect(phone.getStatus('a')).toBe('synced');
  });
});

describe('a session stays on the phone', () => {
  it.each(['isSignedOut', 'isOtherAccount', 'isListingFailing', 'isListingPartial'])(
    'while %s',
    async (condition) => {
      const phone = await startSyncedPhone();
      await phone.cloud.setConditions({ [condition]: true });
      phone.removeFromCloud(DIRECTORY);
      await phone.scanTwice();
      expect(phone.isOnPhone('a')).toBe(true);
    },
  );

  it('if its upload was never confirmed', async () => {
    const phone = await startCloudPhone();
    await phone.addSession('a');
    await phone.sync.enable();
    phone.removeFromCloud(DIRECTORY);
    await phone.scanTwice();
    expect(phone.isOnPhone('a')).toBe(true);
  });

  it('if it has an edit that the removed copy lacks', async () => {
    const phone = await startSyncedPhone();
    phone.removeFromCloud(DIRECTORY);
    phone.store.updateRecord('sessions', 'a', { notes: 'Overcast' });
    await phone.scanTwice();
    expect(phone.isOnPhone('a')).toBe(true);
  });

  it('if the root is missing, also after another upload recreates it', async () => {
    const phone = await startSyncedPhone();
    await phone.cloud.removeRoot();
    await phone.addSession('b');
    await phone.scanTwice();
    expect(phone.isOnPhone('a')).toBe(true);
  });

  it('if its files are evicted', async () => {
    const phone = await startSyncedPhone();
    await phone.cloud.setConditions({ isEvicted: true, isOffline: true });
    await phone.sync.scan();
    expect(phone.getStatus('a')).toBe('synced');
  });

  it.each(['Thesis', 'Projects/Thesis'])('if its directory becomes %s', async (directory) => {
    const phone = await startSyncedPhone();
    mkdirSync(phone.getCloudPath('Projects'));
    phone.moveInCloud(DIRECTORY, directory);
    await phone.sync.scan();
    expect(phone.store.getRecord('syncStates', 'a')).toMatchObject({ directory, isConfirmed: true });
  });

  it('if its renamed directory cannot be downloaded', async () => {
    const phone = await startSyncedPhone();
    phone.moveInCloud(DIRECTORY, 'Thesis');
    await phone.cloud.setConditions({ isEvicted: true, isOffline: true });
    await phone.sync.scan();
    expect(phone.isOnPhone('a')).toBe(true);
  });

  it("if its directory took the name of another session's", async () => {
    const phone = await startSyncedPhone(['a', 'b']);
    phone.removeFromCloud(getCloudName('b'));
    phone.moveInCloud(DIRECTORY, getCloudName('b'));
    await phone.scanTwice();
    expect(['a', 'b'].map(phone.isOnPhone)).toEqual([true, false]);
  });

  it('if only session.json was deleted', async () => {
    const phone = await startSyncedPhone();
    phone.removeFromCloud(`${DIRECTORY}/session.json`);
    await phone.sync.scan();
    expect(phone.listCloud(DIRECTORY)).toContain('session.json');
  });

  it('if its directory was deleted while sync was off', async () => {
    const phone = await startSyncedPhone();
    phone.sync.disable();
    phone.removeFromCloud(DIRECTORY);
    await phone.sync.enable();
    expect(phone.isOnPhone('a')).toBe(true);
  });

  it('if the drive is empty after signing in again', async () => {
    const phone = await startSyncedPhone();
    await phone.cloud.setConditions({ isSignedOut: true });
    await phone.sync.scan();
    phone.removeFromCloud(DIRECTORY);
    await phone.cloud.setConditions({ isSignedOut: false });
    await phone.sync.scan();
    expect(phone.isOnPhone('a')).toBe(true);
  });
});

describe('three missing sessions', () => {
  const ids = ['a', 'b', 'c'];

  async function startWithMissingSessions() {
    const phone = await startSyncedPhone(ids);
    ids.forEach((id) => phone.removeFromCloud(getCloudName(id)));
    await phone.sync.scan();
    return phone;
  }

  it('stay until the user answers', async () => {
    const phone = await startWithMissingSessions();
    expect(phone.sync.state.getState().missingSessionIds).toEqual(ids);
    expect(ids.filter(phone.isOnPhone)).toEqual(ids);
  });

  it('are removed when the user agrees', async () => {
    const phone = await startWithMissingSessions();
    await phone.sync.removeMissingSessions();
    expect(ids.filter(phone.isOnPhone)).toEqual([]);
  });

  it('upload again when the user keeps them', async () => {
    const phone = await startWithMissingSessions();
    await phone.sync.keepMissingSessions();
    expect(phone.listCloud()).toEqual(ids.map((id) => getCloudName(id)));
  });

  it('are not asked about again after "Not now"', async () => {
    const phone = await startWithMissingSessions();
    phone.sync.postponeMissingSessions();
    await phone.sync.scan();
    expect(phone.sync.state.getState().missingSessionIds).toEqual([]);
  });

  it('stay after "Not now" when one of them is deleted on the phone', async () => {
    const phone = await startWithMissingSessions();
    phone.sync.postponeMissingSessions();
    deleteSessions(phone.store, ['a']);
    await phone.sync.scan();
    expect(ids.filter(phone.isOnPhone)).toEqual(['b', 'c']);
  });
});

describe('deleting a session on the phone', () => {
  it('deletes its cloud directory', async () => {
    const phone = await startSyncedPhone();
    deleteSessions(phone.store, ['a']);
    await phone.sync.scan();
    expect(phone.listCloud()).toEqual([]);
  });

  it('deletes the cloud directory even if the session is purged first', async () => {
    const phone = await startSyncedPhone();
    deleteSessions(phone.store, ['a']);
    deleteSessionRecords(phone.store, phone.store.getRecord('sessions', 'a')!);
    await phone.sync.scan();
    expect(phone.listCloud()).toEqual([]);
  });

  it('leaves files that the app did not write', async () => {
    const phone = await startSyncedPhone();
    writeFileSync(phone.getCloudPath(DIRECTORY, 'notes.txt'), '');
    deleteSessions(phone.store, ['a']);
    await phone.sync.scan();
    expect(phone.listCloud(DIRECTORY)).toEqual(['notes.txt']);
  });

  it('leaves the cloud copy if sync was off at the time', async () => {
    const phone = await startSyncedPhone();
    phone.sync.disable();
    deleteSessions(phone.store, ['a']);
    await phone.sync.enable();
    expect(phone.listCloud()).toEqual([DIRECTORY]);
  });

  it('leaves the cloud copy when a session that was deleted with sync off is purged with sync on', async () => {
    const phone = await startSyncedPhone();
    phone.sync.disable();
    deleteSessions(phone.store, ['a']);
    await phone.sync.enable();
    phone.store.updateRecord('sessions', 'a', { isPurging: true });
    await phone.sync.scan();
    expect(phone.listCloud()).toEqual([DIRECTORY]);
  });

  it('leaves the cloud copy of a session that was restored and then deleted with sync off', async () => {
    const phone = await startSyncedPhone();
    deleteSessions(phone.store, ['a']);
    await phone.store.flushChanges();
    phone.sync.disable();
    restoreSessions(phone.store, ['a']);
    deleteSessions(phone.store, ['a']);
    await phone.sync.enable();
    expect(phone.listCloud()).toEqual([DIRECTORY]);
  });

  it('does not make later scans read the other sessions’ files', async () => {
    const phone = await startSyncedPhone(['a', 'b']);
    phone.sync.disable();
    deleteSessions(phone.store, ['a']);
    phone.removeFromCloud(DIRECTORY);
    const readText = jest.spyOn(phone.cloud, 'readText');
    await phone.sync.enable();
    expect(readText).not.toHaveBeenCalled();
  });

  it('leaves the cloud copy of a session whose record was lost', async () => {
    const phone = await startSyncedPhone();
    phone.store.deleteRecord('sessions', 'a');
    await phone.sync.scan();
    expect(phone.listCloud()).toEqual([DIRECTORY]);
  });

  it('uploads again after a restore', async () => {
    const phone = await startSyncedPhone();
    deleteSessions(phone.store, ['a']);
    await phone.sync.scan();
    restoreSessions(phone.store, ['a']);
    await phone.sync.scan();
    expect(phone.listCloud()).toEqual([DIRECTORY]);
  });
});

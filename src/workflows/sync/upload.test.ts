import { mkdirSync, readFileSync } from 'node:fs';

import { getCloudName, startCloudPhone, startSyncedPhone } from '../../../test/support/cloudPhone';
import { AppError } from '../../domain/errors/AppError';
import { parseSessionFile } from '../../domain/sessionFile';
import { getMapSettings, getSettings, updateMapSettings } from '../../store/queries';

type Phone = Awaited<ReturnType<typeof startCloudPhone>>;

function readCloudRecords(phone: Phone, directory = getCloudName('a')) {
  return parseSessionFile(readFileSync(phone.getCloudPath(directory, 'session.json'), 'utf8'));
}

async function uploadUnder(conditions: Parameters<Phone['cloud']['setConditions']>[0]) {
  const phone = await startSyncedPhone([]);
  await phone.cloud.setConditions(conditions);
  await phone.addSession('a');
  await phone.scanTwice();
  return phone;
}

function advanceClock(durationMs: number) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
}

describe('uploading', () => {
  it('writes the HDR, the originals and session.json into one directory', async () => {
    const phone = await startSyncedPhone();
    expect(phone.listCloud(getCloudName('a'))).toEqual(['frames', 'image.hdr', 'session.json']);
    expect(readFileSync(phone.getCloudPath(getCloudName('a'), 'frames/frame-01.dng'), 'utf8')).toBe(
      'a/frames/frame-01.dng',
    );
  });

  it('writes session.json last', async () => {
    const phone = await startSyncedPhone([]);
    const copyFile = jest.spyOn(phone.cloud, 'copyFile');
    const writeText = jest.spyOn(phone.cloud, 'writeText');
    await phone.addSession('a');
    await phone.sync.scan();
    expect(writeText.mock.invocationCallOrder[0]).toBeGreaterThan(copyFile.mock.invocationCallOrder[1]);
  });

  it('uploads nothing while sync is off', async () => {
    const phone = await startCloudPhone();
    await phone.addSession('a');
    await phone.sync.scan();
    expect(phone.listCloud()).toEqual([]);
  });

  it('does not upload a session that is not ready', async () => {
    const phone = await startCloudPhone();
    await phone.addSession('a');
    phone.store.updateRecord('sessions', 'a', { state: 'processing' });
    await phone.sync.enable();
    expect(phone.listCloud()).toEqual([]);
  });

  it('uploads and confirms a new session without being called', async () => {
    const phone = await startSyncedPhone([]);
    await phone.addSession('a');
    await new Promise<void>((resolve) =>
      phone.store.addRecordListener('syncStates', 'a', () => phone.getStatus('a') === 'synced' && resolve()),
    );
    expect(phone.listCloud()).toEqual([getCloudName('a')]);
  });

  it('keeps sync off while the drive is unavailable', async () => {
    const phone = await startCloudPhone();
    await phone.cloud.setConditions({ isSignedOut: true });
    await phone.sync.enable();
    expect(getSettings(phone.store).syncEnabled).toBe(false);
  });

  it('turns sync off instead of uploading to another account', async () => {
    const phone = await startSyncedPhone();
    await phone.cloud.setConditions({ isOtherAccount: true });
    await phone.scanTwice();
    expect(getSettings(phone.store).syncEnabled).toBe(false);
    expect((await phone.cloud.listFiles()).files).toEqual([]);
  });

  it('uploads to another account once the user turns sync on again', async () => {
    const phone = await startSyncedPhone();
    await phone.cloud.setConditions({ isOtherAccount: true });
    await phone.sync.scan();
    await phone.sync.enable();
    expect((await phone.cloud.listFiles()).files).toHaveLength(3);
  });
});

describe('editing a synced session', () => {
  it('renames the directory and rewrites session.json after a rename', async () => {
    const phone = await startSyncedPhone();
    phone.store.updateRecord('sessions', 'a', { name: 'Atrium' });
    await phone.sync.scan();
    expect(phone.listCloud()).toEqual([getCloudName('a', 'Atrium')]);
    expect(readCloudRecords(phone, getCloudName('a', 'Atrium')).session.name).toBe('Atrium');
  });

  it('rewrites session.json in place if the directory cannot be renamed', async () => {
    const phone = await startSyncedPhone();
    mkdirSync(phone.getCloudPath(getCloudName('a', 'Atrium')));
    phone.store.updateRecord('sessions', 'a', { name: 'Atrium' });
    await phone.sync.scan();
    expect(readCloudRecords(phone).session.name).toBe('Atrium');
  });

  it('rewrites session.json after a lux reading is entered', async () => {
    const phone = await startSyncedPhone();
    const { glare } = getMapSettings(phone.store, 'a');
    updateMapSettings(phone.store, 'a', { glare: { ...glare, illuminanceLx: 1100 } });
    await phone.sync.scan();
    expect(readCloudRecords(phone).mapSettings?.glare.illuminanceLx).toBe(1100);
  });

  it('keeps a directory name that the user chose', async () => {
    const phone = await startSyncedPhone();
    phone.moveInCloud(getCloudName('a'), 'Thesis');
    phone.store.updateRecord('sessions', 'a', { name: 'Atrium' });
    await phone.sync.scan();
    expect(readCloudRecords(phone, 'Thesis').session.name).toBe('Atrium');
  });

  it.each([
    ['calibration', 'calibrations'],
    ['region', 'regions'],
  ] as const)('rewrites session.json after a %s edit', async (_, table) => {
    const phone = await startSyncedPhone();
    phone.store.updateRecord('sessions', 'a', { calibrationId: 'edited' });
    await phone.scanTwice();
    phone.store.setRecord(table, {
      id: 'edited',
      sessionId: 'a',
      createdAt: '2027-02-03T04:05:06Z',
    } as never);
    await phone.sync.scan();
    expect(readFileSync(phone.getCloudPath(getCloudName('a'), 'session.json'), 'utf8')).toContain(
      '2027-02-03T04:05:06Z',
    );
  });

  it('does not copy the images again', async () => {
    const phone = await startSyncedPhone();
    const copyFile = jest.spyOn(phone.cloud, 'copyFile');
    phone.store.updateRecord('sessions', 'a', { name: 'Atrium' });
    await phone.scanTwice();
    expect(copyFile).not.toHaveBeenCalled();
  });

  it('stays synced when only the color ramp changes', async () => {
    const phone = await startSyncedPhone();
    updateMapSettings(phone.store, 'a', { ramp: 'viridis' });
    await phone.sync.scan();
    expect(phone.getStatus('a')).toBe('synced');
  });

  it('writes nothing after a relaunch without edits', async () => {
    const phone = await startSyncedPhone();
    await phone.quit();
    expect((await startCloudPhone(phone.services.dataDirectory)).store.listRecords('syncStates')).toEqual(
      phone.store.listRecords('syncStates'),
    );
  });
});

describe('the upload queue', () => {
  it('is pending while offline', async () => {
    expect((await uploadUnder({ isOffline: true })).getStatus('a')).toBe('pending');
  });

  it('is synced once the drive confirms the upload', async () => {
    const phone = await uploadUnder({ isOffline: true });
    await phone.cloud.setConditions({ isOffline: false });
    await phone.sync.scan();
    expect(phone.getStatus('a')).toBe('synced');
  });

  it('fails when the quota is exceeded', async () => {
    expect((await uploadUnder({ isQuotaExceeded: true })).getStatus('a')).toBe('failed');
  });

  it('repeats a failed upload only after its backoff', async () => {
    const phone = await startSyncedPhone([]);
    advanceClock(0);
    const copyFile = jest.spyOn(phone.cloud, 'copyFile').mockRejectedValue(new AppError('cloudFailed', ''));
    await phone.addSession('a');
    await phone.sync.scan();
    advanceClock(4999);
    await phone.sync.scan();
    expect(copyFile).toHaveBeenCalledTimes(1);
    advanceClock(1);
    await phone.sync.scan();
    expect(copyFile).toHaveBeenCalledTimes(2);
  });

  it('repeats a failed upload at once on Retry', async () => {
    const phone = await startSyncedPhone([]);
    jest.spyOn(phone.cloud, 'copyFile').mockRejectedValueOnce(new AppError('cloudFailed', ''));
    await phone.addSession('a');
    await phone.sync.scan();
    await phone.sync.retryUploads(['a']);
    await phone.sync.scan();
    expect(phone.getStatus('a')).toBe('synced');
  });

  it('uploads the other sessions when one fails', async () => {
    const phone = await startSyncedPhone([]);
    await phone.addSession('a');
    await phone.addSession('b');
    await phone.services.fileSystem.remove('sessions/a/image.hdr');
    await phone.scanTwice();
    expect(['a', 'b'].map(phone.getStatus)).toEqual(['failed', 'synced']);
  });

  it('finishes an interrupted upload after a relaunch', async () => {
    const phone = await startSyncedPhone([]);
    jest.spyOn(phone.cloud, 'writeText').mockRejectedValue(new AppError('cloudFailed', ''));
    await phone.addSession('a');
    await phone.sync.scan();
    await phone.quit();
    advanceClock(5000);
    const relaunchedPhone = await startCloudPhone(phone.services.dataDirectory);
    expect(readCloudRecords(relaunchedPhone).session.id).toBe('a');
  });
});

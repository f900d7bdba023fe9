import { readFileSync } from 'node:fs';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { addSession } from '../../../test/support/addSession';
import { interruptEachWrite } from '../../../test/support/interruptWrites';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { addAnalyzedSession, exportFile, importSelectedFiles } from '../../../test/support/transfer';
import { createTimeLapse } from '../../domain/records/timeLapse';
import { getSessionRecords } from '../../store/sessionRecords';
import { listPortableFiles } from '../sessions/sessionFiles';
import { getSessionPath } from '../storagePaths';

/** Returns a phone with one analyzed session, and that session's ZIP. */
async function createSender(options = {}) {
  const runtime = await startTestRuntime();
  const session = await addAnalyzedSession(runtime, { id: 'studio', notes: 'Blinds up', ...options });
  return { runtime, session, archive: await exportFile(runtime, [session], ['sessionZip']) };
}

async function createTimeLapseSender(fields = {}) {
  const runtime = await startTestRuntime();
  const createdAt = '2027-01-10T08:00:00Z';
  const timeLapse = createTimeLapse({ id: 'day', name: 'Day', createdAt, count: 2, intervalSec: 60 });
  runtime.store.setRecord('timeLapses', { ...timeLapse, state: 'done', completed: 2, ...fields });
  const shots = [
    await addSession(runtime, { timeLapseId: 'day', shotIndex: 0 }),
    await addSession(runtime, { timeLapseId: 'day', shotIndex: 1 }),
  ];
  return { runtime, shots, archive: await exportFile(runtime, shots, ['sessionZip']) };
}

/** Imports the sender's archive on another phone, after `change` has replaced its entries. */
async function importRepacked(change) {
  const entries = unzipSync((await createSender()).archive.bytes);
  const runtime = await startTestRuntime();
  const result = await importSelectedFiles(runtime, [
    { name: 'Studio.ZIP', bytes: zipSync(change(entries)) },
  ]);
  return { ...result, runtime };
}

function renameEntries(entries, getName) {
  return Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [getName(name), bytes]));
}

function editSessionFile(entries, edit) {
  const json = JSON.parse(Buffer.from(entries['session.json']).toString());
  edit(json);
  return { ...entries, 'session.json': strToU8(JSON.stringify(json)) };
}

function readPortableFiles({ services }, session) {
  return listPortableFiles(session).map((path) =>
    readFileSync(services.resolvePath(getSessionPath(session.id, path)), 'hex'),
  );
}

describe('importing an exported session', () => {
  it('restores every record', async () => {
    const sender = await createSender();
    const runtime = await startTestRuntime();

    const { sessions } = await importSelectedFiles(runtime, [sender.archive]);

    // The size counts the session.json and the previews, which each phone writes for itself.
    const expectedSession = { ...sender.session, sizeBytes: sessions[0].sizeBytes };
    expect(getSessionRecords(runtime.store, sessions[0])).toEqual(
      getSessionRecords(sender.runtime.store, expectedSession),
    );
  });

  it.each([true, false])('restores every file with keepOriginals %s', async (keepOriginals) => {
    const sender = await createSender({ keepOriginals });
    const runtime = await startTestRuntime();

    const { sessions } = await importSelectedFiles(runtime, [sender.archive]);

    expect(readPortableFiles(runtime, sessions[0])).toEqual(
      readPortableFiles(sender.runtime, sender.session),
    );
  });

  it('finds each session in an archive that also holds other exports', async () => {
    const sender = await createSender();
    const exported = [sender.session, await addSession(sender.runtime)];
    const archive = await exportFile(sender.runtime, exported, ['falseColorPng', 'csv', 'sessionZip']);

    const { sessions } = await importSelectedFiles(await startTestRuntime(), [archive]);

    expect(sessions.map(({ id }) => id).sort()).toEqual(exported.map(({ id }) => id).sort());
  });

  it('leaves the records of the same session on the phone unchanged', async () => {
    const { runtime, archive } = await createSender();
    runtime.store.updateRecord('regions', 'studio-line', { name: 'Renamed' });
    const getRecords = () => getSessionRecords(runtime.store, runtime.store.getRecord('sessions', 'studio'));
    const expectedRecords = getRecords();

    await importSelectedFiles(runtime, [archive]);

    expect(getRecords()).toEqual(expectedRecords);
  });

  it('links the records of a second copy by their new ids', async () => {
    const { runtime, archive } = await createSender();

    const { sessions } = await importSelectedFiles(runtime, [archive]);

    const records = getSessionRecords(runtime.store, sessions[0]);
    expect(JSON.stringify(records)).not.toContain('studio');
    expect(records).toMatchObject({
      calibration: { factorK: 2, sessionId: sessions[0].id },
      calibrationPoints: [{ calibrationId: records.calibration.id }],
      mapSettings: { referenceRegionId: records.regions[0].id },
    });
  });

  it('does not replace another session’s region of the same id', async () => {
    const { runtime, archive } = await createSender();
    const entries = editSessionFile(unzipSync(archive.bytes), (json) => (json.session.id = 'other'));

    await importSelectedFiles(runtime, [{ name: 'a.zip', bytes: zipSync(entries) }]);

    expect(runtime.store.getRecord('regions', 'studio-line').sessionId).toBe('studio');
  });
});

describe('importing exported shots', () => {
  it('restores their time-lapse', async () => {
    const sender = await createTimeLapseSender();
    const runtime = await startTestRuntime();

    await importSelectedFiles(runtime, [sender.archive]);

    expect(runtime.store.listRecords('timeLapses')).toEqual(sender.runtime.store.listRecords('timeLapses'));
    expect(runtime.store.listIndexedIds('sessionsByList', 'day')).toEqual(sender.shots.map(({ id }) => id));
  });

  it('adds no shot to the time-lapse that they came from', async () => {
    const { runtime, archive } = await createTimeLapseSender();

    await importSelectedFiles(runtime, [archive]);

    const timeLapses = runtime.store.listRecords('timeLapses');
    expect(timeLapses.map(({ id }) => runtime.store.listIndexedIds('sessionsByList', id).length)).toEqual([
      2, 2,
    ]);
  });

  it('stops a time-lapse that was exported while it ran', async () => {
    const { archive } = await createTimeLapseSender({ state: 'running', count: 9 });
    const runtime = await startTestRuntime();

    await importSelectedFiles(runtime, [archive]);

    expect(runtime.store.getRecord('timeLapses', 'day').state).toBe('stopped');
  });

  it('makes a single shot a session of its own', async () => {
    const sender = await createTimeLapseSender();
    const archive = await exportFile(sender.runtime, [sender.shots[1]], ['sessionZip']);

    const { sessions } = await importSelectedFiles(await startTestRuntime(), [archive]);

    expect(sessions).toMatchObject([{ timeLapseId: null, shotIndex: null }]);
  });
});

describe('importing a repacked archive', () => {
  const metadata = strToU8('metadata');

  it.each([
    [
      'Finder',
      (entries) => ({
        ...renameEntries(entries, (name) => `Façade 🌞/${name}`),
        ...renameEntries(entries, (name) => `__MACOSX/Façade 🌞/._${name}`),
        'Façade 🌞/.DS_Store': metadata,
      }),
    ],
    ['Explorer', (entries) => renameEntries(entries, (name) => `Studio/${name}`.replaceAll('/', '\\'))],
    [
      'a cloud drive',
      (entries) => renameEntries(entries, (name) => `Drive/2027-01-10 Studio (studio)/${name}`),
    ],
  ])('accepts one from %s', async (_source, change) => {
    expect(await importRepacked(change)).toMatchObject({ sessions: [{ state: 'ready' }], failures: [] });
  });

  it.each([
    ['archiveUnsafeEntry', (entries) => ({ ...entries, '../notes.txt': metadata })],
    ['archiveNotSession', () => ({ 'notes.txt': metadata })],
    ['archiveIncomplete', ({ 'frames/frame-02.dng': _frame, ...entries }) => entries],
    ['formatVersionTooNew', (entries) => editSessionFile(entries, (json) => (json.formatVersion = 2))],
    ['sessionFileInvalid', (entries) => editSessionFile(entries, (json) => (json.session.hdrPath = '../a'))],
    ['sessionFileInvalid', (entries) => editSessionFile(entries, (json) => (json.session.width = 5))],
    ['fileTruncated', (entries) => ({ ...entries, 'image.hdr': entries['image.hdr'].slice(0, 900) })],
  ])('fails with %s and stores nothing', async (code, change) => {
    const { failures, runtime } = await importRepacked(change);

    expect(failures).toEqual([{ fileNames: ['Studio.ZIP'], code }]);
    expect(await runtime.services.fileSystem.listDirectory('sessions')).toEqual([]);
  });
});

describe.each(['failure', 'kill'] as const)('the launch after a %s at each write', (interruption) => {
  it('of an archive import has the whole session or none of it', async () => {
    const { archive } = await createSender();

    const outcomes = await interruptEachWrite(
      { run: (runtime) => importSelectedFiles(runtime, [archive]) },
      interruption,
    );

    expect(new Set(outcomes.map(({ sessions }) => sessions.length))).toEqual(new Set([0, 1]));
    for (const outcome of outcomes) {
      expect(outcome).toMatchObject({ unfinishedSessions: [], temporaryFiles: [] });
      const frameCount = outcome.sessionFiles.filter((path) => path.endsWith('.dng')).length;
      expect(frameCount).toBe(5 * outcome.sessions.length);
      expect(outcome.sessions.filter(({ calibrationId }) => calibrationId !== 'studio-k')).toEqual([]);
    }
  }, 300_000);
});

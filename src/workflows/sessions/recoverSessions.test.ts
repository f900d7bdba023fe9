import { addSession } from '../../../test/support/addSession';
import { createTestServices } from '../../../test/support/createTestServices';
import { seedStorage } from '../../../test/support/seedStorage';
import { getCameraIdentity } from '../../domain/calibration/profiles';
import { AppError } from '../../domain/errors/AppError';
import { saveProfile } from '../calibration/profileActions';
import { recoverSessions } from './recoverSessions';
import { writeRecoveryFile } from './sessionFiles';

/** Runs `prepare`, then the recovery, and returns the session `desk`. */
function recoverAfter(prepare) {
  return seedStorage(createTestServices(), async (context) => {
    await prepare(context);
    await recoverSessions(context);
    return context.store.getRecord('sessions', 'desk');
  });
}

describe('recoverSessions', () => {
  it('fails an interrupted capture, leaving no frames to merge', async () => {
    const session = await recoverAfter((context) =>
      addSession(context, { id: 'desk', state: 'capturing', frames: [] }),
    );

    expect(session).toMatchObject({ state: 'failed', error: { code: 'captureInterrupted' }, frames: [] });
  });

  it('leaves a merge that was interrupted once in the queue', async () => {
    const session = await recoverAfter((context) =>
      addSession(context, { id: 'desk', state: 'processing', interruptionCount: 1 }),
    );

    expect(session.state).toBe('processing');
  });

  it('fails a merge that was interrupted twice', async () => {
    const session = await recoverAfter((context) =>
      addSession(context, { id: 'desk', state: 'processing', interruptionCount: 2 }),
    );

    expect(session).toMatchObject({ state: 'failed', error: { code: 'processingInterrupted' } });
  });

  it('restores a session that has no record from its session.json', async () => {
    const session = await recoverAfter(async (context) => {
      await addSession(context, { id: 'desk', name: 'Desk 4' });
      context.store.deleteRecord('sessions', 'desk');
    });

    expect(session).toMatchObject({ name: 'Desk 4', state: 'processing', hdrPath: 'image.hdr' });
  });

  it('gives a bracket that was stored just before the app ended the profile for new captures', async () => {
    const session = await recoverAfter(async (context) => {
      const { store } = context;
      const capturedSession = await addSession(context, { id: 'desk', state: 'capturing' });
      await writeRecoveryFile(context, capturedSession);
      const id = saveProfile(store, { ...getCameraIdentity(capturedSession), name: 'Class', factorK: 2 });
      store.updateRecord('calibrationProfiles', id, { isUsedForNewCaptures: true });
    });

    expect(session.calibrationId).not.toBeNull();
  });

  it('skips a directory whose session.json is of a newer version', async () => {
    const session = await recoverAfter(async ({ services: { fileSystem } }) => {
      await fileSystem.createDirectory('sessions/desk');
      await fileSystem.writeFile('sessions/desk/session.json', '{ "formatVersion": 2 }');
    });

    expect(session).toBeUndefined();
  });

  it('fails an interrupted capture whose directory cannot be read', async () => {
    const session = await recoverAfter(async (context) => {
      await addSession(context, { id: 'desk', state: 'capturing', frames: [] });
      jest.spyOn(context.services.fileSystem, 'readText').mockRejectedValue(new AppError('readFailed', ''));
    });

    expect(session).toMatchObject({ state: 'failed', error: { code: 'readFailed' } });
  });

  it('lists a directory without a record or session.json as a failed capture', async () => {
    const session = await recoverAfter(async (context) => {
      await addSession(context, { id: 'desk', state: 'capturing' });
      context.store.deleteRecord('sessions', 'desk');
    });

    expect(session).toMatchObject({ name: 'Recovered session', state: 'failed' });
  });
});

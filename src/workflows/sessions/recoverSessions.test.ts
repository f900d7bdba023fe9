import { addSession } from '../../../test/support/addSession';
import { createTestServices } from '../../../test/support/createTestServices';
import { seedStorage } from '../../../test/support/seedStorage';
import { recoverSessions } from './recoverSessions';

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

  it('lists a directory without a record or session.json as a failed capture', async () => {
    const session = await recoverAfter(async (context) => {
      await addSession(context, { id: 'desk', state: 'capturing' });
      context.store.deleteRecord('sessions', 'desk');
    });

    expect(session).toMatchObject({ name: 'Recovered session', state: 'failed' });
  });
});

import { readFileSync } from 'node:fs';

import { addSession } from '../../../test/support/addSession';
import { createTestServices } from '../../../test/support/createTestServices';
import { PersistedStore } from '../../store/PersistedStore';
import { deleteSessions, restoreSessions, retryProcessing } from '../sessions/sessionActions';
import { ProcessingQueue } from './ProcessingQueue';

/** Starts a queue over one waiting session per id. */
async function startQueue(sessionIds, { faults = {}, fields = {} } = {}) {
  const services = createTestServices();
  const store = await PersistedStore.load(services.database);
  for (const id of sessionIds) await addSession({ services, store }, { id, state: 'processing', ...fields });
  Object.assign(services.faults, faults);
  const queue = new ProcessingQueue({ services, store });
  return { services, store, queue, getSession: (id) => store.getRecord('sessions', id) };
}

describe('ProcessingQueue', () => {
  it('processes sessions one at a time, in order', async () => {
    const { queue } = await startQueue(['first', 'second']);
    const activeIds = [];
    queue.progress.subscribe((progress) => activeIds.push(progress?.sessionId ?? null));

    await queue.waitUntilIdle();

    expect(activeIds.filter((id, index) => id !== activeIds[index - 1])).toEqual([
      'first',
      null,
      'second',
      null,
    ]);
  });

  it('gives the same bracket the same HDR at any position in the queue', async () => {
    const { queue, services } = await startQueue(['first', 'second']);

    await queue.waitUntilIdle();

    const readHdr = (id) => readFileSync(services.resolvePath(`sessions/${id}/image.hdr`));
    expect(readHdr('first').equals(readHdr('second'))).toBe(true);
  });

  it('stores the reason of a failure', async () => {
    const { queue, getSession } = await startQueue(['desk'], { faults: { isProcessingFailing: true } });

    await queue.waitUntilIdle();

    expect(getSession('desk')).toMatchObject({ state: 'failed', error: { code: 'outOfMemory' } });
  });

  it('merges the stored frames again on Retry', async () => {
    const { queue, services, store, getSession } = await startQueue(['desk'], {
      faults: { isProcessingFailing: true },
    });
    await queue.waitUntilIdle();
    services.faults.isProcessingFailing = false;

    retryProcessing(store, 'desk');
    await queue.waitUntilIdle();

    expect(getSession('desk')).toMatchObject({ state: 'ready', error: null });
  });

  it('does not merge a failed capture on Retry', async () => {
    const { store, getSession } = await startQueue(['desk'], { fields: { state: 'failed', frames: [] } });

    retryProcessing(store, 'desk');

    expect(getSession('desk').state).toBe('failed');
  });

  it('cancels the merge of a deleted session and resumes it when the session is restored', async () => {
    const { queue, services, store, getSession } = await startQueue(['desk'], {
      faults: { isProcessingPaused: true },
    });
    await new Promise((resolve) =>
      queue.progress.subscribe((progress) => progress?.fraction > 0 && resolve(null)),
    );
    deleteSessions(store, ['desk']);
    await queue.waitUntilIdle();
    services.faults.isProcessingPaused = false;

    restoreSessions(store, ['desk']);
    await queue.waitUntilIdle();

    expect(getSession('desk').state).toBe('ready');
  });

  it('deletes the frames of a merged session that does not keep originals', async () => {
    const { queue, services } = await startQueue(['desk'], { fields: { keepOriginals: false } });

    await queue.waitUntilIdle();

    expect(await services.fileSystem.exists('sessions/desk/frames')).toBe(false);
  });
});

import { addSession } from '../../../test/support/addSession';
import { createTestServices } from '../../../test/support/createTestServices';
import { seedStorage } from '../../../test/support/seedStorage';
import { createSeries, createSeriesRegion, createShotSession } from '../../../test/support/series';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { createTimestamp } from '../../domain/dateTime';
import { startRuntime } from '../runtime';
import { purgeSessions } from './purgeSessions';
import { restoreSessions } from './sessionActions';

const MS_PER_DAY = 86_400_000;

async function launchAfterDeletion(elapsedDays) {
  const services = createTestServices();
  const deletedAt = createTimestamp(Date.now() - elapsedDays * MS_PER_DAY);
  await seedStorage(services, (context) => addSession(context, { id: 'desk', state: 'failed', deletedAt }));
  const runtime = await startRuntime(services);
  await runtime.dispose();
  return {
    hasRecord: runtime.store.getRecord('sessions', 'desk') !== undefined,
    hasFiles: await services.fileSystem.exists('sessions/desk'),
  };
}

describe('Recently deleted', () => {
  it('keeps a session for 30 days', async () => {
    expect(await launchAfterDeletion(29.9)).toEqual({ hasRecord: true, hasFiles: true });
  });

  it('removes a session after 30 days', async () => {
    expect(await launchAfterDeletion(30.1)).toEqual({ hasRecord: false, hasFiles: false });
  });
});

describe('purgeSessions', () => {
  it('lets none of its sessions be restored once it has started', async () => {
    const runtime = await startTestRuntime();
    const { store } = runtime;
    for (const index of [0, 1]) {
      store.setRecord(
        'sessions',
        createShotSession(createSeries(2), index, 100, { deletedAt: createTimestamp() }),
      );
    }

    const purge = purgeSessions(runtime, ['shot-0', 'shot-1']);
    restoreSessions(store, ['shot-1']);

    expect(store.getRecord('sessions', 'shot-1').deletedAt).not.toBeNull();
    await purge;
  });
});

describe('purging the shots of a time-lapse', () => {
  async function purgeShots(sessionIds, timeLapseFields = {}) {
    const runtime = await startTestRuntime();
    const { store } = runtime;
    const timeLapse = createSeries(2, timeLapseFields);
    store.setRecord('timeLapses', timeLapse);
    store.setRecord('regions', createSeriesRegion());
    for (const index of [0, 1]) {
      store.setRecord('sessions', createShotSession(timeLapse, index, 100, { deletedAt: createTimestamp() }));
    }
    await purgeSessions(runtime, sessionIds);
    return {
      timeLapseCount: store.listRecords('timeLapses').length,
      regionCount: store.listRecords('regions').length,
    };
  }

  it('removes it and its regions with the last shot', async () => {
    expect(await purgeShots(['shot-0', 'shot-1'])).toEqual({ timeLapseCount: 0, regionCount: 0 });
  });

  it('keeps it while a shot can be restored', async () => {
    expect(await purgeShots(['shot-0'])).toEqual({ timeLapseCount: 1, regionCount: 1 });
  });

  it('keeps it while it runs', async () => {
    expect(await purgeShots(['shot-0', 'shot-1'], { state: 'running' })).toEqual({
      timeLapseCount: 1,
      regionCount: 1,
    });
  });
});

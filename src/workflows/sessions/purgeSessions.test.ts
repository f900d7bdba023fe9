import { addSession } from '../../../test/support/addSession';
import { createTestServices } from '../../../test/support/createTestServices';
import { seedStorage } from '../../../test/support/seedStorage';
import { createTimestamp } from '../../domain/dateTime';
import { startRuntime } from '../runtime';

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

import { addSession } from '../../test/support/addSession';
import { createTestServices } from '../../test/support/createTestServices';
import { interruptEachWrite } from '../../test/support/interruptWrites';
import { seedStorage } from '../../test/support/seedStorage';
import { startRuntime } from './runtime';
import { purgeSessions } from './sessions/purgeSessions';
import { deleteSessions, retryProcessing } from './sessions/sessionActions';

function countFrameFiles({ sessionFiles }) {
  return sessionFiles.filter((path) => path.endsWith('.dng')).length;
}

function createProcessingScenario(keepOriginals) {
  return {
    prepare: (runtime) => addSession(runtime, { id: 'desk', state: 'failed', keepOriginals }),
    run: async ({ store }) => retryProcessing(store, 'desk'),
  };
}

describe.each(['failure', 'kill'] as const)('the launch after a %s at each write', (interruption) => {
  async function runScenario(scenario) {
    const outcomes = await interruptEachWrite(scenario, interruption);
    expect(outcomes.length).toBeGreaterThan(2);
    for (const outcome of outcomes) {
      expect(outcome).toMatchObject({ unfinishedSessions: [], temporaryFiles: [] });
    }
    return outcomes;
  }

  it('of a capture keeps every frame that a session lists', async () => {
    const outcomes = await runScenario({ run: ({ capture }) => capture.captureBracket() });

    for (const { sessions, sessionFiles } of outcomes) {
      const framePaths = sessions.flatMap(({ id, frames }) =>
        frames.map(({ path }) => `sessions/${id}/${path}`),
      );
      expect(sessionFiles).toEqual(expect.arrayContaining(framePaths));
    }
  });

  it('of processing keeps the originals', async () => {
    const outcomes = await runScenario(createProcessingScenario(true));

    expect(outcomes.filter((outcome) => countFrameFiles(outcome) !== 5)).toEqual([]);
  });

  it('of processing without kept originals has the frames or the HDR', async () => {
    const outcomes = await runScenario(createProcessingScenario(false));

    const hasHdr = ({ sessions, sessionFiles }) =>
      sessionFiles.includes(`sessions/desk/${sessions[0].hdrPath}`);
    expect(outcomes.filter((outcome) => countFrameFiles(outcome) !== 5 && !hasHdr(outcome))).toEqual([]);
  });

  it('of a deletion has the whole session or none of it', async () => {
    const outcomes = await runScenario({
      prepare: (runtime) => addSession(runtime, { id: 'desk' }),
      run: async (runtime) => {
        deleteSessions(runtime.store, ['desk']);
        await runtime.store.flushChanges();
        await purgeSessions(runtime, ['desk']);
      },
    });

    expect(outcomes.filter((outcome) => countFrameFiles(outcome) !== 5 * outcome.sessions.length)).toEqual(
      [],
    );
  });
});

describe('startRuntime', () => {
  it('changes no record and no file when the database fails to load', async () => {
    const services = createTestServices();
    await seedStorage(services, (context) => addSession(context, { state: 'failed' }));
    const writes = [
      jest.spyOn(services.database, 'runTransaction'),
      jest.spyOn(services.fileSystem, 'remove'),
    ];
    services.faults.isDatabaseFailing = true;

    await expect(startRuntime(services)).rejects.toMatchObject({ code: 'databaseFailed' });

    expect(writes.flatMap((write) => write.mock.calls)).toEqual([]);
  });
});

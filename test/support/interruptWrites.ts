import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { AppError } from '../../src/domain/errors/AppError';
import { startRuntime, type Runtime } from '../../src/workflows/runtime';
import { createTestServices, type TestServices } from './createTestServices';

/** `failure`: the write rejects. `kill`: the write leaves a partial file, and neither it nor any later write ends. */
export type Interruption = 'failure' | 'kill';

/** Each method that writes, with the file that it writes under a temporary name. */
const WRITE_METHODS = {
  camera: { captureBracket: (request) => request.outputPaths[0] },
  database: { runTransaction: null },
  engine: {
    importRadiance: (request) => request.hdrPath,
    mergeBracket: (request) => request.hdrPath,
    renderFalseColor: (request) => request.outputPath,
    renderPreviews: (request) => request.overviewPath,
  },
  fileSystem: {
    copyFile: (_source, destination) => destination,
    createDirectory: null,
    move: null,
    remove: null,
    writeFile: (path) => path,
  },
  zipArchiver: { extractArchive: null },
};

/** Interrupts write number `writeIndex`. `killed` resolves once a kill has happened and earlier writes have ended. */
function interruptWrite(services: TestServices, writeIndex: number, interruption: Interruption) {
  const startedWrites: Promise<unknown>[] = [];
  const { promise: killed, resolve: resolveKilled } = Promise.withResolvers();
  const state = { killed, writeCount: 0, writeName: null };

  for (const [serviceName, methods] of Object.entries(WRITE_METHODS)) {
    for (const [methodName, getOutputPath] of Object.entries(methods)) {
      const method = services[serviceName][methodName];
      services[serviceName][methodName] = (...parameters) => {
        const index = state.writeCount++;
        if (index < writeIndex || (index > writeIndex && interruption === 'failure')) {
          const write = method(...parameters);
          startedWrites.push(write);
          return write;
        }
        state.writeName ??= `${serviceName}.${methodName}`;
        if (interruption === 'failure')
          return Promise.reject(new AppError('writeFailed', 'Injected failure'));

        const partialPath = getOutputPath && `${services.resolvePath(getOutputPath(...parameters))}.tmp`;
        if (partialPath && existsSync(dirname(partialPath))) writeFileSync(partialPath, 'partial');
        resolveKilled(Promise.allSettled(startedWrites));
        return new Promise(() => undefined);
      };
    }
  }
  return state;
}

interface Scenario {
  /** Runs without interruption. */
  prepare?: (runtime: Runtime) => Promise<unknown>;
  run: (runtime: Runtime) => Promise<unknown>;
}

/**
 * Runs the scenario once per file or store write, interrupting that write. After each run it launches the app again,
 * lets it finish its work and returns what is stored.
 */
export async function interruptEachWrite({ prepare, run }: Scenario, interruption: Interruption) {
  const outcomes = [];
  for (let writeIndex = 0; ; writeIndex++) {
    const services = createTestServices();
    const runtime = await startRuntime(services);
    await prepare?.(runtime);
    await runtime.store.flushChanges();

    const state = interruptWrite(services, writeIndex, interruption);
    const completion = run(runtime)
      .catch(() => undefined)
      .then(() => runtime.processing.waitUntilIdle())
      .then(() => runtime.dispose().catch(() => undefined));
    await Promise.race([completion, state.killed]);
    if (state.writeName === null) return outcomes;
    outcomes.push({
      write: `${writeIndex}: ${state.writeName}`,
      ...(await relaunchApp(services.dataDirectory)),
    });
  }
}

async function relaunchApp(dataDirectory: string) {
  const services = createTestServices({ dataDirectory });
  const runtime = await startRuntime(services);
  await runtime.processing.waitUntilIdle();
  await runtime.dispose();

  const sessions = runtime.store.listRecords('sessions');
  const listFiles = (directory) =>
    readdirSync(services.resolvePath(directory), { recursive: true }).map((path) => `${directory}/${path}`);
  const sessionFiles = listFiles('sessions');
  return {
    sessions,
    sessionFiles,
    unfinishedSessions: sessions.filter(({ state }) => state === 'capturing' || state === 'processing'),
    temporaryFiles: [...listFiles('temporary'), ...sessionFiles.filter((path) => path.endsWith('.tmp'))],
  };
}

import { AppError, throwIfAborted } from '../../src/domain/errors/AppError';
import type { Services } from '../../src/services';
import type { TaskOptions } from '../../src/services/task';

/** Failures to inject. The object is read on every call, so assigning a field takes effect at once. */
export interface Faults {
  /** No space is available, and file writes, ZIP files, merges and exports reject with `storageFull`. */
  isStorageFull: boolean;
  /** Every query rejects with `databaseFailed`. */
  isDatabaseFailing: boolean;
  /** Merges reject with `outOfMemory`. */
  isProcessingFailing: boolean;
  /** Merges and Radiance imports and exports report 40% and wait. */
  isProcessingPaused: boolean;
}

export const NO_FAULTS: Readonly<Faults> = {
  isStorageFull: false,
  isDatabaseFailing: false,
  isProcessingFailing: false,
  isProcessingPaused: false,
};

export type StorageServices = Pick<Services, 'database' | 'engine' | 'fileSystem' | 'zipArchiver'>;

const PAUSED_FRACTION = 0.4;
const PAUSE_POLL_INTERVAL_MS = 20;

/** Returns `method` preceded by `checks`, each of which may throw or delay the call. */
function addChecks<Arguments extends unknown[], Result>(
  method: (...parameters: Arguments) => Promise<Result>,
  ...checks: ((...parameters: NoInfer<Arguments>) => void | Promise<void>)[]
): typeof method {
  return async (...parameters) => {
    for (const check of checks) {
      await check(...parameters);
    }
    return method(...parameters);
  };
}

export function injectFaults(services: StorageServices, faults: Faults): StorageServices {
  const { database, engine, fileSystem, zipArchiver } = services;

  function checkStorage(): void {
    if (faults.isStorageFull) {
      throw new AppError('storageFull', 'Injected fault isStorageFull');
    }
  }

  function checkDatabase(): void {
    if (faults.isDatabaseFailing) {
      throw new AppError('databaseFailed', 'Injected fault isDatabaseFailing');
    }
  }

  function checkProcessing(): void {
    if (faults.isProcessingFailing) {
      throw new AppError('outOfMemory', 'Injected fault isProcessingFailing');
    }
  }

  async function waitWhilePaused(_request: unknown, options?: TaskOptions): Promise<void> {
    if (faults.isProcessingPaused) {
      options?.onProgress?.(PAUSED_FRACTION);
    }
    while (faults.isProcessingPaused) {
      throwIfAborted(options?.signal);
      await new Promise((resolve) => setTimeout(resolve, PAUSE_POLL_INTERVAL_MS));
    }
  }

  return {
    database: {
      selectRows: addChecks(database.selectRows, checkDatabase),
      runTransaction: addChecks(database.runTransaction, checkDatabase),
    },
    engine: {
      ...engine,
      mergeBracket: addChecks(engine.mergeBracket, waitWhilePaused, checkProcessing, checkStorage),
      importRadiance: addChecks(engine.importRadiance, waitWhilePaused, checkStorage),
      exportRadiance: addChecks(engine.exportRadiance, waitWhilePaused, checkStorage),
      renderFalseColor: addChecks(engine.renderFalseColor, checkStorage),
    },
    fileSystem: {
      ...fileSystem,
      writeFile: addChecks(fileSystem.writeFile, checkStorage),
      copyFile: addChecks(fileSystem.copyFile, checkStorage),
      getAvailableBytes: async () => (faults.isStorageFull ? 0 : fileSystem.getAvailableBytes()),
    },
    zipArchiver: {
      ...zipArchiver,
      createArchive: addChecks(zipArchiver.createArchive, checkStorage),
      extractArchive: addChecks(zipArchiver.extractArchive, checkStorage),
    },
  };
}

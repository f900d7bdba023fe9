import type { Services } from '../services';
import type { FileSystem } from '../services/fileSystem';
import { PersistedStore } from '../store/PersistedStore';
import { CaptureController } from './capture/CaptureController';
import { SharedCamera } from './capture/SharedCamera';
import type { WorkflowContext } from './context';
import { ProcessingQueue } from './processing/ProcessingQueue';
import { SeriesMeasurer } from './series/SeriesMeasurer';
import { purgeExpiredSessions } from './sessions/purgeSessions';
import { recoverSessions } from './sessions/recoverSessions';
import { SESSIONS_DIRECTORY, TEMPORARY_DIRECTORY } from './storagePaths';
import { CloudSync } from './sync/CloudSync';
import { TimeLapseRunner } from './time-lapse/TimeLapseRunner';
import { WatchRemote } from './watch/WatchRemote';

/** The loaded store and the workflows that run for as long as the app does. */
export interface Runtime extends WorkflowContext {
  processing: ProcessingQueue;
  sharedCamera: SharedCamera;
  capture: CaptureController;
  timeLapseRunner: TimeLapseRunner;
  seriesMeasurer: SeriesMeasurer;
  sync: CloudSync;
  dispose(): Promise<void>;
}

/** Loads the store, repairs what the previous run left unfinished and starts the background workflows. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const store = await PersistedStore.load(services.database);
  const context = { services, store };

  await prepareDirectories(services.fileSystem);
  await recoverSessions(context);

  const processing = new ProcessingQueue(context);
  const sharedCamera = new SharedCamera(services);
  const capture = new CaptureController({ ...context, processing, sharedCamera });
  const timeLapseRunner = new TimeLapseRunner({ ...context, processing, sharedCamera });
  const watchRemote = new WatchRemote({ ...context, capture, timeLapseRunner });
  const seriesMeasurer = new SeriesMeasurer(context);
  const sync = new CloudSync(context);
  // A removal that fails stays in Recently deleted and is repeated at the next launch.
  const purge = purgeExpiredSessions({ ...context, processing }).catch(() => undefined);

  async function dispose(): Promise<void> {
    watchRemote.dispose();
    await sync.dispose();
    await timeLapseRunner.dispose();
    await capture.dispose();
    await sharedCamera.dispose();
    await seriesMeasurer.dispose();
    await processing.dispose();
    await purge;
    await store.flushChanges();
  }

  return { ...context, processing, sharedCamera, capture, timeLapseRunner, seriesMeasurer, sync, dispose };
}

/** Empties the temporary directory without replacing it, because a full volume cannot create a directory. */
async function prepareDirectories(fileSystem: FileSystem): Promise<void> {
  await fileSystem.createDirectory(SESSIONS_DIRECTORY);
  await fileSystem.createDirectory(TEMPORARY_DIRECTORY);
  for (const { name } of await fileSystem.listDirectory(TEMPORARY_DIRECTORY)) {
    await fileSystem.remove(`${TEMPORARY_DIRECTORY}/${name}`);
  }
}

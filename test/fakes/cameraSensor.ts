import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MessageChannel, Worker } from 'node:worker_threads';

import type { Lens } from '../../src/domain/lens';
import { runRenderJob, type RenderJob } from './cameraRendering';
import { SENSOR_SIZES, type CameraSensor } from './cameraSettings';
import { createPathResolver, runFileOperation } from './nodeFileSystem';

let worker: Worker | undefined;

function startWorker(): Worker {
  const startedWorker = new Worker(join(__dirname, 'cameraWorker.ts'), {
    execArgv: ['--require', require.resolve('tsx/cjs')],
  });
  // An idle worker must not keep the process alive; the reply port of a pending job does.
  startedWorker.unref();
  return startedWorker;
}

/** Renders off the main thread, so that the dev server keeps answering. */
async function runInWorker(job: RenderJob): Promise<Uint8Array> {
  worker ??= startWorker();
  const { port1: resultPort, port2: replyPort } = new MessageChannel();
  worker.postMessage({ job, replyPort }, [replyPort]);
  const [bytes] = await once(resultPort, 'message');
  resultPort.close();
  return bytes;
}

export function createCameraSensor(rootDirectory: string): CameraSensor {
  const resolvePath = createPathResolver(rootDirectory);
  const previewUris = new Map<Lens, Promise<string>>();

  async function renderPreviewUri(lens: Lens): Promise<string> {
    const jpeg = Buffer.from(await runInWorker({ previewLens: lens }));
    return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  }

  return {
    async writeFrame(frame) {
      // A tiny frame needs no turn of the event loop, so a test with a fake clock need not wait for it.
      const isTiny = frame.capabilities.sensorWidth === SENSOR_SIZES.tiny.sensorWidth;
      const bytes = isTiny ? runRenderJob({ frame }) : await runInWorker({ frame });
      await runFileOperation('writeFailed', async () => writeFileSync(resolvePath(frame.outputPath), bytes));
    },
    async removeFrames(paths) {
      paths.forEach((path) => rmSync(resolvePath(path), { force: true }));
    },
    getPreviewUri(lens) {
      const uri = previewUris.get(lens) ?? renderPreviewUri(lens);
      previewUris.set(lens, uri);
      return uri;
    },
  };
}

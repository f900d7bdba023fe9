/** The worker thread of `cameraSensor.ts`. */
import { parentPort, type MessagePort } from 'node:worker_threads';

import { runRenderJob, type RenderJob } from './cameraRendering';

parentPort?.on('message', ({ job, replyPort }: { job: RenderJob; replyPort: MessagePort }) => {
  replyPort.postMessage(runRenderJob(job));
});

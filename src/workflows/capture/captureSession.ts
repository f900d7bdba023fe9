import { checkExposuresApplied } from '../../domain/bracketMetering';
import { createTimestamp } from '../../domain/dateTime';
import { hasErrorCode, toFailure } from '../../domain/errors/AppError';
import { createId } from '../../domain/records/id';
import { createSession, type Frame, type Session } from '../../domain/records/session';
import type { Services } from '../../services';
import type { TaskOptions } from '../../services/task';
import { purgeSessions } from '../sessions/purgeSessions';
import { submitBracket } from '../sessions/sessionActions';
import { createFrame } from '../sessions/sessionFiles';
import { FRAMES_DIRECTORY, getFrameFile, getSessionDirectory, getSessionPath } from '../storagePaths';
import type { CameraConfiguration, CaptureContext } from './captureContext';

export interface SessionRequest extends CameraConfiguration {
  exposuresSec: number[];
  fields: Pick<Session, 'name'> & Partial<Pick<Session, 'timeLapseId' | 'shotIndex' | 'keepOriginals'>>;
}

/**
 * Captures one bracket with the open lens into a new session, queues it for processing and returns its id.
 * A cancelled capture and a failed time-lapse shot leave no session; any other failure leaves one without frames.
 * An abort after the last frame was stored has no effect.
 */
export async function captureSession(
  context: CaptureContext,
  request: SessionRequest,
  options: TaskOptions,
): Promise<string> {
  const { services, store } = context;
  const session = createSession({
    id: createId(),
    createdAt: createTimestamp(),
    lens: request.lens.lens,
    raw: request.format === 'raw',
    deviceModel: services.device.modelName,
    fieldOfViewDeg: request.lens.fieldOfViewDeg,
    ...request.fields,
  });
  store.setRecord('sessions', session);
  try {
    await store.flushChanges();
    const frames = await captureFrames(services, session.id, request, options);
    await submitBracket(context, session.id, frames);
    return session.id;
  } catch (error) {
    store.updateRecord('sessions', session.id, { state: 'failed', error: toFailure(error) });
    if (hasErrorCode(error, 'cancelled') || session.timeLapseId !== null) {
      await purgeSessions(context, [session.id]);
    } else {
      await services.fileSystem.remove(getSessionDirectory(session.id));
    }
    throw error;
  }
}

async function captureFrames(
  { camera, engine, fileSystem }: Services,
  sessionId: string,
  { format, exposuresSec }: SessionRequest,
  options: TaskOptions,
): Promise<Frame[]> {
  const outputPaths = exposuresSec.map((_, index) => getSessionPath(sessionId, getFrameFile(index, format)));
  await fileSystem.createDirectory(getSessionPath(sessionId, FRAMES_DIRECTORY));
  await camera.captureBracket({ format, exposuresSec, outputPaths }, options);
  const frameInfos = await Promise.all(outputPaths.map((path) => engine.inspectFrame({ path })));
  checkExposuresApplied(frameInfos);
  return frameInfos.map(createFrame);
}

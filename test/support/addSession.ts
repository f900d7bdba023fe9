import { createTimestamp } from '../../src/domain/dateTime';
import { createId } from '../../src/domain/records/id';
import { createSession, type Session } from '../../src/domain/records/session';
import type { WorkflowContext } from '../../src/workflows/context';
import { processSession } from '../../src/workflows/processing/processSession';
import { createFrame } from '../../src/workflows/sessions/sessionFiles';
import { FRAMES_DIRECTORY, getFrameFile, getSessionPath } from '../../src/workflows/storagePaths';
import { listLenses, type CameraSettings } from '../fakes/cameraSettings';
import type { FakeServices } from './createFakeServices';

/** Any field of the session, and the simulated camera's settings for its frames. */
export type SessionOptions = Partial<Session> &
  Partial<Pick<CameraSettings, 'frameSize' | 'lightLevel' | 'lightFactor'>>;

/** Brackets of 2 EV steps for each light level. */
const BRACKETS = {
  ordinary: { shortestExposureSec: 1 / 4000, frameCount: 5 },
  dim: { shortestExposureSec: 1 / 100, frameCount: 5 },
  sunlit: { shortestExposureSec: 1 / 32_000, frameCount: 8 },
};

async function writeBracket(services: FakeServices, session: Session, settings: CameraSettings) {
  const { lightLevel, lightFactor } = settings;
  const { shortestExposureSec, frameCount } = BRACKETS[lightLevel];
  const format = session.raw ? 'raw' : 'processed';
  const capabilities = listLenses(settings).find(({ lens }) => lens === (session.lens ?? 'wide'))!;
  await services.fileSystem.createDirectory(getSessionPath(session.id, FRAMES_DIRECTORY));

  const frames = [];
  for (let index = 0; index < frameCount; index++) {
    const outputPath = getSessionPath(session.id, getFrameFile(index, format));
    await services.cameraSensor.writeFrame({
      capabilities,
      format,
      exposureSec: shortestExposureSec * 4 ** index,
      lightLevel,
      lightFactor,
      seed: index,
      dateTimeOriginal: '2026:03:20 12:00:00',
      outputPath,
    });
    frames.push(createFrame(await services.engine.inspectFrame({ path: outputPath }), index));
  }
  return { frames, fieldOfViewDeg: capabilities.fieldOfViewDeg };
}

/**
 * Stores a bracket of the office scene as a session. By default the real engine takes it to `ready`; with another
 * `state` it is left unmerged. `context.services` must be fake services.
 */
export async function addSession(context: WorkflowContext, options: SessionOptions = {}): Promise<Session> {
  const { store } = context;
  const services = context.services as FakeServices;
  const defaults = services.camera.getSettings();
  const {
    frameSize = defaults.frameSize,
    lightLevel = defaults.lightLevel,
    lightFactor = defaults.lightFactor,
    state = 'ready',
    ...fields
  } = options;

  const emptySession = createSession({
    id: createId(),
    name: 'Office',
    createdAt: createTimestamp(),
    lens: 'wide',
    raw: true,
    deviceModel: services.device.modelName,
    ...fields,
  });
  const settings: CameraSettings = {
    ...defaults,
    lensSet: 'threeLenses',
    frameSize,
    lightLevel,
    lightFactor,
  };
  const session = { ...emptySession, ...(await writeBracket(services, emptySession, settings)), ...fields };

  // The session is `capturing` while it is processed here, so a running queue does not take it.
  store.setRecord('sessions', session);
  if (state === 'ready') {
    await processSession(context, session, {});
  }
  store.updateRecord('sessions', session.id, { ...fields, state });
  await store.flushChanges();
  return store.getRecord('sessions', session.id)!;
}

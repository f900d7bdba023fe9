import { createTimestamp } from '../../src/domain/dateTime';
import type { Point, Size } from '../../src/domain/geometry';
import { createId } from '../../src/domain/records/id';
import { createSession, type Session } from '../../src/domain/records/session';
import type { WorkflowContext } from '../../src/workflows/context';
import { processSession } from '../../src/workflows/processing/processSession';
import {
  COVERAGE_FILE,
  getSessionDirectory,
  getSessionPath,
  HDR_FILE,
} from '../../src/workflows/storagePaths';
import { encodeRadiance, RADIANCE_EFFICACY, renderScene } from '../images';
import { encodeCoverage } from '../images/coverage';

/** Stores a ready session whose valid gray pixels have the luminance that `getCdm2` returns, within RGBE's 0.4%. */
export async function addSceneSession(
  context: WorkflowContext,
  fields: Size & Partial<Session>,
  getCdm2: (pixel: Point) => number,
): Promise<Session> {
  const { store, services } = context;
  const session = createSession({
    id: createId(),
    name: 'Scene',
    createdAt: createTimestamp(),
    hdrPath: HDR_FILE,
    coveragePath: COVERAGE_FILE,
    ...fields,
  });
  const image = renderScene(
    (x, y) => getCdm2({ x: Math.floor(x), y: Math.floor(y) }) / RADIANCE_EFFICACY,
    fields,
  );
  await services.fileSystem.createDirectory(getSessionDirectory(session.id));
  await services.fileSystem.writeFile(getSessionPath(session.id, HDR_FILE), encodeRadiance(image));
  await services.fileSystem.writeFile(
    getSessionPath(session.id, COVERAGE_FILE),
    encodeCoverage(fields, () => 'valid'),
  );
  store.setRecord('sessions', session);
  await processSession(context, session, {});
  return store.getRecord('sessions', session.id)!;
}

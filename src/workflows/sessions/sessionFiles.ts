import type { FrameInfo } from '../../domain/frameInfo';
import { createId } from '../../domain/records/id';
import { hasOriginals, type Frame, type Session } from '../../domain/records/session';
import { serializeSessionFile, SESSION_FILE_NAME } from '../../domain/sessionFile';
import { getSessionRecords } from '../../store/sessionRecords';
import type { WorkflowContext } from '../context';
import { getFrameFile, getSessionPath } from '../storagePaths';

export function createFrame({ exposureSec, iso, aperture, format }: FrameInfo, index: number): Frame {
  return {
    id: createId(),
    index,
    exposureSec,
    iso,
    aperture,
    format,
    path: getFrameFile(index, format),
    saturatedFrac: 0,
  };
}

/** Returns the files that belong beside session.json in a copy of the session, relative to its directory. */
export function listPortableFiles(session: Session): string[] {
  const framePaths = hasOriginals(session) ? session.frames.map((frame) => frame.path) : [];
  return [session.hdrPath, session.coveragePath, ...framePaths].filter((path) => path !== null);
}

/** Writes session.json into the session's directory, from which a launch recovers a session that has no record. */
export async function writeRecoveryFile(
  { services, store }: WorkflowContext,
  session: Session,
): Promise<void> {
  await services.fileSystem.writeFile(
    getSessionPath(session.id, SESSION_FILE_NAME),
    serializeSessionFile(getSessionRecords(store, session)),
  );
}

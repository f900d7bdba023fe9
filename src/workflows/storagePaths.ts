import type { FrameFormat } from '../domain/lens';
import type { Session } from '../domain/records/session';
import type { StoragePath } from '../services/fileSystem';
import type { HdrImage } from '../services/hdrEngine';

export const SESSIONS_DIRECTORY = 'sessions';

/** Holds every intermediate file and cache. Emptied at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Paths inside a session's directory. */
export const FRAMES_DIRECTORY = 'frames';
export const PREVIEWS_DIRECTORY = 'previews';
export const HDR_FILE = 'image.hdr';
export const COVERAGE_FILE = 'coverage.png';

export interface PreviewPaths {
  toneMappedPath: StoragePath;
  overviewPath: StoragePath;
  smallOverviewPath: StoragePath;
  /** The small overview in false color. */
  thumbnailPath: StoragePath;
}

export function getSessionDirectory(sessionId: string): StoragePath {
  return `${SESSIONS_DIRECTORY}/${sessionId}`;
}

/** Resolves a path that a session record stores. */
export function getSessionPath(sessionId: string, relativePath: string): StoragePath {
  return `${getSessionDirectory(sessionId)}/${relativePath}`;
}

/** Returns the `path` of the frame at the zero-based `index`. */
export function getFrameFile(index: number, format: FrameFormat): string {
  return `${FRAMES_DIRECTORY}/frame-${String(index + 1).padStart(2, '0')}.${format === 'raw' ? 'dng' : 'jpg'}`;
}

export function getPreviewPaths(sessionId: string): PreviewPaths {
  const directory = getSessionPath(sessionId, PREVIEWS_DIRECTORY);
  return {
    toneMappedPath: `${directory}/tone-mapped.jpg`,
    overviewPath: `${directory}/overview.png`,
    smallOverviewPath: `${directory}/overview-small.png`,
    thumbnailPath: `${directory}/thumbnail.png`,
  };
}

export function getHdrImage({ id, hdrPath, coveragePath }: Session & { hdrPath: string }): HdrImage {
  return {
    hdrPath: getSessionPath(id, hdrPath),
    coveragePath: coveragePath === null ? null : getSessionPath(id, coveragePath),
  };
}

import type { Size } from '../../domain/geometry';
import type { Chromaticity } from '../../domain/mergeReport';
import type { ReadySession } from '../../domain/records/session';
import type { StoragePath } from '../../services/fileSystem';
import type { HdrImage } from '../../services/hdrEngine';
import { getHdrImage, getPreviewPaths } from '../../workflows/storagePaths';

/** The files that a map shows. `{ size, luminancePath }` alone shows one texture and never calls the engine. */
export interface MapSource {
  /** The full-resolution size, which defines image coordinates. Textures are stretched to it. */
  size: Size;
  /** A luminance texture. When it changes, the previous one stays until the new one has loaded. */
  luminancePath: StoragePath;
  /** Needed for the `original` mode. */
  toneMappedPath?: StoragePath;
  /** Where the sharp crops of a zoomed map come from. */
  fullResolution?: { image: HdrImage; whitePoint: Chromaticity | null };
}

export function getSessionMapSource(session: ReadySession): MapSource {
  const { overviewPath, toneMappedPath } = getPreviewPaths(session.id);
  return {
    size: { width: session.width, height: session.height },
    luminancePath: overviewPath,
    toneMappedPath,
    fullResolution: { image: getHdrImage(session), whitePoint: session.mergeReport?.whitePoint ?? null },
  };
}

import type { Frame } from '../../domain/records/session';
import type { Services } from '../../services';
import { getSessionPath, TEMPORARY_DIRECTORY } from '../storagePaths';

const FRAME_PREVIEW_SIZES_PX = { thumbnail: 320, full: 1600 };
export type FramePreviewSize = keyof typeof FRAME_PREVIEW_SIZES_PX;

/** Returns the URI of a picture of the frame as it was exposed. The file lasts until the next launch. */
export async function renderFramePreview(
  { engine, fileSystem }: Services,
  sessionId: string,
  frame: Frame,
  size: FramePreviewSize,
): Promise<string> {
  const outputPath = `${TEMPORARY_DIRECTORY}/frame-${sessionId}-${frame.index}-${size}.jpg`;
  if (!(await fileSystem.exists(outputPath))) {
    const path = getSessionPath(sessionId, frame.path);
    await engine.renderFrame({ path, outputPath, maxSizePx: FRAME_PREVIEW_SIZES_PX[size] });
  }
  return fileSystem.getUri(outputPath);
}

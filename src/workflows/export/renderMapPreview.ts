import { createColorTable, type ColorScale } from '../../domain/colorScale';
import { createId } from '../../domain/records/id';
import type { Services } from '../../services';
import { getPreviewPaths, TEMPORARY_DIRECTORY } from '../storagePaths';

/** Returns the URI of a small false-color map. `colorScale` is uncalibrated. The file lasts until the next launch. */
export async function renderMapPreview(
  { engine, fileSystem }: Services,
  sessionId: string,
  colorScale: ColorScale,
): Promise<string> {
  const outputPath = `${TEMPORARY_DIRECTORY}/map-${createId()}.png`;
  await engine.renderFalseColor({
    source: getPreviewPaths(sessionId).smallOverviewPath,
    colorTable: createColorTable(colorScale, 1),
    legendPath: null,
    outputPath,
  });
  return fileSystem.getUri(outputPath);
}

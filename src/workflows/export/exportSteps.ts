import { createColorTable } from '../../domain/colorScale';
import { formatCsv, type CsvRow } from '../../domain/export/csv';
import type { LegendContent, LegendRenderer } from '../../domain/export/legend';
import { createId } from '../../domain/records/id';
import type { Services } from '../../services';
import type { FalseColorRequest } from '../../services/hdrEngine';
import type { TaskOptions } from '../../services/task';
import { TEMPORARY_DIRECTORY } from '../storagePaths';
import type { ExportStep } from './createExportFile';

/** A map has 256 colors. At 12 megapixels, it deflates with its legend to about 0.7 bytes per pixel. */
const PNG_BYTES_PER_PIXEL = 1.25;
const CSV_SIZE_BYTES = 1_000_000;

interface FalseColorStepRequest {
  fileName: string;
  /** Must have the size `legend.mapSize`. */
  source: FalseColorRequest['source'];
  factorK: number;
  legend: LegendContent;
  renderLegend: LegendRenderer;
}

/** Writes the map in the colors of `legend.colorScale`, with the legend below it. */
export function createFalseColorStep(
  { engine, fileSystem, locale }: Services,
  { fileName, source, factorK, legend, renderLegend }: FalseColorStepRequest,
): ExportStep {
  return {
    sizeBytes: legend.mapSize.width * legend.mapSize.height * PNG_BYTES_PER_PIXEL,
    async write(outputDirectory, options) {
      const legendPath = `${TEMPORARY_DIRECTORY}/legend-${createId()}.png`;
      const outputPath = `${outputDirectory}/${fileName}`;
      const colorTable = createColorTable(legend.colorScale, factorK);
      try {
        await fileSystem.writeFile(legendPath, await renderLegend(legend, locale));
        await engine.renderFalseColor({ source, colorTable, legendPath, outputPath }, options);
      } finally {
        await fileSystem.remove(legendPath);
      }
    },
  };
}

/** Writes no file for a table without rows. */
export function createCsvStep(
  { fileSystem }: Services,
  fileName: string,
  createRows: (options: TaskOptions) => CsvRow[] | Promise<CsvRow[]>,
): ExportStep {
  return {
    sizeBytes: CSV_SIZE_BYTES,
    async write(outputDirectory, options) {
      const rows = await createRows(options);
      if (rows.length > 0) await fileSystem.writeFile(`${outputDirectory}/${fileName}`, formatCsv(rows));
    },
  };
}

import { imageSummarySchema } from '../domain/measurement';
import type { Chromaticity } from '../domain/mergeReport';
import type { HdrEngine } from '../services/hdrEngine';
import type { CommandArguments, CommandClient } from './commandClient';
import { toImageArguments } from './imageArguments';
import { sizeSchema } from './schemas';

type RenderCommands = Pick<HdrEngine, 'renderPreviews' | 'renderCrop' | 'renderFalseColor'>;

function toWhitePointArguments(whitePoint: Chromaticity | null): CommandArguments {
  return { whiteX: whitePoint?.x, whiteY: whitePoint?.y };
}

export function createRenderCommands({ execute, resolvePath }: CommandClient): RenderCommands {
  return {
    renderPreviews: (request, options) =>
      execute(
        'renderPreviews',
        {
          ...toImageArguments(request.image, resolvePath),
          ...toWhitePointArguments(request.whitePoint),
          toneMappedPath: resolvePath(request.toneMappedPath),
          overviewPath: resolvePath(request.overviewPath),
          smallOverviewPath: resolvePath(request.smallOverviewPath),
        },
        imageSummarySchema,
        options,
      ),
    renderCrop: (request, options) =>
      execute(
        'renderCrop',
        {
          ...toImageArguments(request.image, resolvePath),
          ...toWhitePointArguments(request.whitePoint),
          ...request.rectangle,
          layer: request.layer,
          maxSizePx: request.maxSizePx,
          outputPath: resolvePath(request.outputPath),
        },
        sizeSchema,
        options,
      ),
    renderFalseColor: ({ source, colorTable, legendPath, outputPath }, options) =>
      execute(
        'renderFalseColor',
        {
          ...(typeof source === 'string'
            ? { texturePath: resolvePath(source) }
            : toImageArguments(source, resolvePath)),
          colors: colorTable.colors,
          startCodes: colorTable.startCodes,
          legendPath: legendPath && resolvePath(legendPath),
          outputPath: resolvePath(outputPath),
        },
        sizeSchema,
        options,
      ),
  };
}

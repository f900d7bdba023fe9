import { z } from 'zod';

import type { Shape } from '../domain/geometry';
import { glareSourcesSchema } from '../domain/glareSources';
import { histogramSchema, measurementSchema, statisticsSchema } from '../domain/measurement';
import type { HdrEngine } from '../services/hdrEngine';
import type { CommandArguments, CommandClient } from './commandClient';
import { toImageArguments } from './imageArguments';
import { sizeSchema } from './schemas';

type AnalysisCommands = Pick<
  HdrEngine,
  'openImage' | 'measureRegion' | 'measureRegions' | 'findGlareSources'
>;

const openedImageSchema = sizeSchema.extend({ histogram: histogramSchema });
const statisticsListSchema = z.array(statisticsSchema);

function toShapeArguments(shapes: Shape[]): CommandArguments {
  return {
    shapeTypes: shapes.map(({ type }) => type),
    radiiPx: shapes.map(({ radiusPx }) => radiusPx ?? 0),
    vertexCounts: shapes.map(({ points }) => points.length),
    coordinates: shapes.flatMap(({ points }) => points.flatMap(({ x, y }) => [x, y])),
  };
}

export function createAnalysisCommands({ execute, resolvePath }: CommandClient): AnalysisCommands {
  return {
    openImage: ({ image }) => execute('openImage', toImageArguments(image, resolvePath), openedImageSchema),
    measureRegion: ({ image, shape }) =>
      execute(
        'measureRegion',
        { ...toImageArguments(image, resolvePath), ...toShapeArguments([shape]) },
        measurementSchema,
      ),
    measureRegions: ({ image, shapes }, options) =>
      execute(
        'measureRegions',
        { ...toImageArguments(image, resolvePath), ...toShapeArguments(shapes) },
        statisticsListSchema,
        options,
      ),
    findGlareSources: ({ image, view, thresholdCdm2 }, options) =>
      execute(
        'findGlareSources',
        { ...toImageArguments(image, resolvePath), ...view, thresholdCdm2 },
        glareSourcesSchema,
        options,
      ),
  };
}

import { z } from 'zod';

import { viewSchema } from '../domain/geometry';
import type { HdrEngine } from '../services/hdrEngine';
import type { CommandClient } from './commandClient';
import { formatRadianceTime, parseRadianceTime } from './radianceTime';
import { sizeSchema } from './schemas';

type RadianceCommands = Pick<HdrEngine, 'exportRadiance' | 'importRadiance'>;

const radianceInfoSchema = sizeSchema
  .extend({
    view: viewSchema.nullable(),
    isCalibrated: z.boolean(),
    localTime: z.string().nullable(),
    universalTime: z.string().nullable(),
  })
  .transform(({ localTime, universalTime, ...info }) => ({
    ...info,
    capturedAt: parseRadianceTime({ localTime, universalTime }),
  }));

export function createRadianceCommands({ execute, resolvePath }: CommandClient): RadianceCommands {
  return {
    exportRadiance: async ({ hdrPath, outputPath, factorK, view, capturedAt }, options) =>
      execute(
        'exportRadiance',
        {
          hdrPath: resolvePath(hdrPath),
          outputPath: resolvePath(outputPath),
          factorK,
          ...view,
          ...formatRadianceTime(capturedAt),
        },
        sizeSchema,
        options,
      ),
    importRadiance: ({ inputPath, hdrPath }, options) =>
      execute(
        'importRadiance',
        { inputPath: resolvePath(inputPath), hdrPath: resolvePath(hdrPath) },
        radianceInfoSchema,
        options,
      ),
  };
}

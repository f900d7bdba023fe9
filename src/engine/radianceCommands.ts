import { z } from 'zod';

import { viewSchema } from '../domain/geometry';
import type { HdrEngine } from '../services/hdrEngine';
import type { CommandClient } from './commandClient';
import { sizeSchema } from './schemas';

type RadianceCommands = Pick<HdrEngine, 'exportRadiance' | 'importRadiance'>;

const radianceInfoSchema = sizeSchema.extend({
  view: viewSchema.nullable(),
  isCalibrated: z.boolean(),
  capturedAt: z.string().nullable(),
});

export function createRadianceCommands({ execute, resolvePath }: CommandClient): RadianceCommands {
  return {
    exportRadiance: ({ hdrPath, outputPath, factorK, view, capturedAt }, options) =>
      execute(
        'exportRadiance',
        { hdrPath: resolvePath(hdrPath), outputPath: resolvePath(outputPath), factorK, ...view, capturedAt },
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

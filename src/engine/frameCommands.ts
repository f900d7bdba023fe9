import { frameInfoSchema, frameMeteringSchema } from '../domain/frameInfo';
import type { HdrEngine } from '../services/hdrEngine';
import type { CommandClient } from './commandClient';
import { sizeSchema } from './schemas';

type FrameCommands = Pick<HdrEngine, 'inspectFrame' | 'meterFrame' | 'renderFrame'>;

const meteringResultSchema = frameMeteringSchema
  .pick({ peakSignal: true, shadowSignal: true, medianSignal: true, saturatedFraction: true })
  .extend({ info: frameInfoSchema })
  .transform(({ info, ...signals }) => ({ ...info, ...signals }));

export function createFrameCommands({ execute, resolvePath }: CommandClient): FrameCommands {
  return {
    inspectFrame: ({ path }) => execute('inspectFrame', { path: resolvePath(path) }, frameInfoSchema),
    meterFrame: ({ path }) => execute('meterFrame', { path: resolvePath(path) }, meteringResultSchema),
    renderFrame: ({ path, outputPath, maxSizePx }) =>
      execute(
        'renderFrame',
        { path: resolvePath(path), outputPath: resolvePath(outputPath), maxSizePx },
        sizeSchema,
      ),
  };
}

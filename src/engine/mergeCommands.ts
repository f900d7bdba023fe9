import { mergeResultSchema } from '../domain/mergeReport';
import type { HdrEngine } from '../services/hdrEngine';
import type { CommandClient } from './commandClient';

export function createMergeCommands({
  execute,
  resolvePath,
}: CommandClient): Pick<HdrEngine, 'mergeBracket'> {
  return {
    mergeBracket: ({ framePaths, hdrPath, coveragePath, fieldOfViewDeg }, options) =>
      execute(
        'mergeBracket',
        {
          framePaths: framePaths.map((path) => resolvePath(path)),
          hdrPath: resolvePath(hdrPath),
          coveragePath: resolvePath(coveragePath),
          fieldOfViewDeg,
        },
        mergeResultSchema,
        options,
      ),
  };
}

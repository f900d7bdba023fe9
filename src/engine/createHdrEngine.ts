import type { HdrEngine } from '../services/hdrEngine';
import { createAnalysisCommands } from './analysisCommands';
import type { EngineBinding } from './binding';
import { createCommandClient, type PathResolver } from './commandClient';
import { createFrameCommands } from './frameCommands';
import { createMergeCommands } from './mergeCommands';
import { createRadianceCommands } from './radianceCommands';
import { createRenderCommands } from './renderCommands';

/** Creates the typed client of the C++ engine, on the phone or in Node. */
export function createHdrEngine(binding: EngineBinding, resolvePath: PathResolver): HdrEngine {
  const client = createCommandClient(binding, resolvePath);
  return {
    ...createFrameCommands(client),
    ...createMergeCommands(client),
    ...createAnalysisCommands(client),
    ...createRenderCommands(client),
    ...createRadianceCommands(client),
  };
}

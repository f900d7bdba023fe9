import { createRequire } from 'node:module';

import type { EngineBinding } from '../../src/engine/binding';
import type { PathResolver } from '../../src/engine/commandClient';
import { createHdrEngine } from '../../src/engine/createHdrEngine';
import type { HdrEngine } from '../../src/services/hdrEngine';

export interface NodeEngineOptions {
  /** Defaults to the number of cores. */
  threadCount?: number;
}

/** Loads the addon that scripts/buildEngine.ts builds. */
export function loadNodeBinding(): EngineBinding {
  return createRequire(__filename)('../../modules/hdr-engine/build/hdr_engine.node') as EngineBinding;
}

function withThreadCount(binding: EngineBinding, threadCount: number): EngineBinding {
  return {
    executeCommand: (id, name, numbers, strings, onProgress) =>
      binding.executeCommand(id, name, { ...numbers, threadCount: [threadCount] }, strings, onProgress),
    cancelCommand: (id) => binding.cancelCommand(id),
  };
}

/** Creates the real C++ engine for tests, scripts and the dev server. */
export function createNodeEngine(
  resolvePath: PathResolver,
  { threadCount }: NodeEngineOptions = {},
): HdrEngine {
  const binding = loadNodeBinding();
  return createHdrEngine(
    threadCount === undefined ? binding : withThreadCount(binding, threadCount),
    resolvePath,
  );
}

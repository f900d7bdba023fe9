import { createRequire } from 'node:module';
import path from 'node:path';

import type { EngineBinding } from '../../src/engine/binding';
import type { PathResolver } from '../../src/engine/commandClient';
import { createHdrEngine } from '../../src/engine/createHdrEngine';
import type { HdrEngine } from '../../src/services/hdrEngine';

export interface NodeEngineOptions {
  /** Defaults to the number of cores. */
  threadCount?: number;
}

/** The addon that scripts/buildEngine.ts builds. */
export const ADDON_PATH = path.join(__dirname, '../../modules/hdr-engine/build/hdr_engine.node');

export function loadNodeBinding(): EngineBinding {
  return createRequire(__filename)(ADDON_PATH) as EngineBinding;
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

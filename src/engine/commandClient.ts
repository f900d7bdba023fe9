import { z } from 'zod';

import { AppError, throwIfAborted } from '../domain/errors/AppError';
import { errorCodeSchema } from '../domain/errors/codes';
import type { StoragePath } from '../services/fileSystem';
import type { TaskOptions } from '../services/task';
import type { EngineBinding } from './binding';

/** Null and undefined arguments are omitted. */
export type CommandArguments = Record<string, number | string | number[] | string[] | null | undefined>;

/** Converts a storage path to an absolute path of the file system, not a URI. */
export type PathResolver = (path: StoragePath) => string;

export interface CommandClient {
  resolvePath: PathResolver;
  /** Runs a native command and parses its result. Rejects with an `AppError`. */
  execute<Result>(
    name: string,
    commandArguments: CommandArguments,
    resultSchema: z.ZodType<Result>,
    options?: TaskOptions,
  ): Promise<Result>;
}

const responseSchema = z.object({
  result: z.unknown().optional(),
  error: z.object({ code: errorCodeSchema, message: z.string(), frameIndex: z.int().nullable() }).optional(),
});

let nextCommandId = 0;

function splitArguments(commandArguments: CommandArguments): {
  numbers: Record<string, number[]>;
  strings: Record<string, string[]>;
} {
  const numbers: Record<string, number[]> = {};
  const strings: Record<string, string[]> = {};
  for (const [name, value] of Object.entries(commandArguments)) {
    if (value === null || value === undefined) {
      continue;
    }
    // An empty array has no element type, so it goes into both maps.
    const elements: (number | string)[] = Array.isArray(value) ? value : [value];
    if (elements.every((element) => typeof element === 'number')) {
      numbers[name] = elements;
    }
    if (elements.every((element) => typeof element === 'string')) {
      strings[name] = elements;
    }
  }
  return { numbers, strings };
}

function parseResponse<Result>(responseText: string, resultSchema: z.ZodType<Result>): Result {
  const { result, error } = responseSchema.parse(JSON.parse(responseText));
  if (error) {
    const { code, message, frameIndex } = error;
    throw new AppError(code, message, frameIndex === null ? {} : { frameIndex });
  }
  return resultSchema.parse(result);
}

export function createCommandClient(binding: EngineBinding, resolvePath: PathResolver): CommandClient {
  return {
    resolvePath,
    async execute(name, commandArguments, resultSchema, { onProgress, signal } = {}) {
      throwIfAborted(signal);
      const id = nextCommandId++;
      const { numbers, strings } = splitArguments(commandArguments);
      const cancelCommand = (): void => binding.cancelCommand(id);
      const reportProgress = (fraction: number): void => onProgress?.(fraction);

      signal?.addEventListener('abort', cancelCommand);
      try {
        const responseText = await binding.executeCommand(id, name, numbers, strings, reportProgress);
        return parseResponse(responseText, resultSchema);
      } finally {
        signal?.removeEventListener('abort', cancelCommand);
      }
    },
  };
}

import type { TaskOptions } from '../services/task';

/** Returns options for the part of a task that spans `[startFraction, endFraction]` of its progress. */
export function createSubtask(
  { onProgress, signal }: TaskOptions,
  startFraction: number,
  endFraction: number,
): TaskOptions {
  return {
    signal,
    onProgress: (fraction) => onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}

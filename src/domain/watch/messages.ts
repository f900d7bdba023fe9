import { z } from 'zod';

/** The watch requests the display state at this interval while its app is in the foreground. */
export const REFRESH_INTERVAL_MS = 2000;
/** The watch shows `PHONE_UNAVAILABLE_STATE` when it has received no state for this long. */
export const STATE_TIMEOUT_MS = 5000;

/** Sent by the watch. */
export const watchRequestSchema = z.object({
  command: z.enum(['refresh', 'trigger', 'stop']),
  /** Unique per request. */
  id: z.string().min(1),
  /** Unix time on the watch's clock. */
  sentAtMs: z.number(),
});
export type WatchRequest = z.infer<typeof watchRequestSchema>;

/** Sent by the phone. The watch renders it as it is. */
export const displayStateSchema = z.object({
  status: z.enum(['ready', 'capturing', 'finished', 'failed', 'unavailable']),
  title: z.string(),
  detail: z.string(),
  /** Shown as n/N in a ring. */
  progress: z.object({ completedCount: z.int(), totalCount: z.int() }).nullable(),
  /** The command that the watch's one button sends. */
  action: z.enum(['trigger', 'stop']).nullable(),
  /** Played once on receipt; null when a state is repeated. */
  haptic: z.enum(['start', 'success', 'failure']).nullable(),
});
export type DisplayState = z.infer<typeof displayStateSchema>;

export const PHONE_UNAVAILABLE_STATE: DisplayState = {
  status: 'unavailable',
  title: 'Open the app on your phone',
  detail: 'Keep it unlocked and nearby.',
  progress: null,
  action: null,
  haptic: null,
};

/** Returns null if `message` is not a request of this protocol. */
export function parseWatchRequest(message: string): WatchRequest | null {
  try {
    return watchRequestSchema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}

import type { WatchRequest } from './messages';

/** A trigger that is older than this would start a capture that the user no longer expects. */
const MAX_TRIGGER_AGE_MS = 3000;

const REMEMBERED_ID_COUNT = 64;

/** Returns a predicate that is false for a stale trigger and for a trigger or stop that it has seen before. */
export function createRequestFilter(): (request: WatchRequest, nowMs: number) => boolean {
  let seenIds: string[] = [];
  return (request, nowMs) => {
    if (request.command === 'refresh') {
      return true;
    }
    if (seenIds.includes(request.id)) {
      return false;
    }
    seenIds = [...seenIds, request.id].slice(-REMEMBERED_ID_COUNT);
    return request.command === 'stop' || nowMs - request.sentAtMs <= MAX_TRIGGER_AGE_MS;
  };
}

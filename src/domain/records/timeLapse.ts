import { z } from 'zod';

import { timestampSchema } from '../dateTime';
import { failureSchema } from '../errors/AppError';
import { frameFormatSchema, lensSchema } from '../lens';
import { idSchema } from './id';

export const timeLapseSchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  count: z.int(),
  intervalSec: z.int(),
  /** The scheduled start; null if the run began at `createdAt`. */
  startAt: timestampSchema.nullable(),
  /** True if the system accepted a notification for the scheduled start. */
  isReminderSet: z.boolean(),
  state: z.enum(['scheduled', 'running', 'stopped', 'done']),
  /** `completed + missed` is the index of the next shot. */
  completed: z.int(),
  missed: z.int(),
  /** Zero-based and ascending; it has `missed` entries. */
  missedIndexes: z.array(z.int()),
  /** Why the latest shot failed, or why the run stopped by itself. A completed shot clears it. */
  error: failureSchema.nullable(),
  lens: lensSchema,
  format: frameFormatSchema,
  /** The edited bracket; null if each shot is metered. */
  exposuresSec: z.array(z.number().positive()).nullable(),
  keepOriginals: z.boolean(),
});
export type TimeLapse = z.infer<typeof timeLapseSchema>;

/** True while shots remain to be taken. */
export function isTimeLapseActive({ state }: TimeLapse): boolean {
  return state === 'scheduled' || state === 'running';
}

/** True if shots were due and none succeeded. The user must see this, although there is no session. */
export function hasOnlyFailures({ completed, missed, error }: TimeLapse): boolean {
  return completed === 0 && (missed > 0 || error !== null);
}

/** Returns a running time-lapse that has taken no shot, with the given fields. */
export function createTimeLapse(
  fields: Pick<TimeLapse, 'id' | 'name' | 'createdAt' | 'count' | 'intervalSec'> & Partial<TimeLapse>,
): TimeLapse {
  return {
    startAt: null,
    isReminderSet: false,
    state: 'running',
    completed: 0,
    missed: 0,
    missedIndexes: [],
    error: null,
    lens: 'wide',
    format: 'raw',
    exposuresSec: null,
    keepOriginals: true,
    ...fields,
  };
}

import { z } from 'zod';

import { timestampSchema } from '../dateTime';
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
  state: z.enum(['scheduled', 'running', 'stopped', 'done']),
  completed: z.int(),
  missed: z.int(),
  lens: lensSchema,
  format: frameFormatSchema,
  keepOriginals: z.boolean(),
});
export type TimeLapse = z.infer<typeof timeLapseSchema>;

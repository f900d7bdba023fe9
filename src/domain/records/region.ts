import { z } from 'zod';

import { timestampSchema } from '../dateTime';
import { shapeSchema } from '../geometry';
import { statisticsSchema } from '../measurement';
import { idSchema } from './id';

export const regionSchema = shapeSchema.extend({
  id: idSchema,
  sessionId: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  /** Uncalibrated; apply `scaleStatistics` before showing them. */
  stats: statisticsSchema,
});
export type Region = z.infer<typeof regionSchema>;

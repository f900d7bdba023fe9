import { z } from 'zod';

import { timestampSchema } from '../dateTime';
import { idSchema } from './id';

export const exportJobSchema = z.object({
  id: idSchema,
  sessionIds: z.array(idSchema),
  createdAt: timestampSchema,
  kinds: z.array(z.enum(['uncalibratedHdr', 'calibratedHdr', 'falseColorPng', 'sessionZip', 'csv'])),
  state: z.enum(['running', 'done', 'failed']),
  outputPaths: z.array(z.string()),
});
export type ExportJob = z.infer<typeof exportJobSchema>;

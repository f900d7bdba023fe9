import { z } from 'zod';

import { timestampSchema } from '../dateTime';
import { idSchema } from './id';

export const exportKindSchema = z.enum([
  'falseColorPng',
  'calibratedHdr',
  'uncalibratedHdr',
  'csv',
  'sessionZip',
]);
export type ExportKind = z.infer<typeof exportKindSchema>;

export const exportJobSchema = z.object({
  id: idSchema,
  sessionIds: z.array(idSchema),
  createdAt: timestampSchema,
  kinds: z.array(exportKindSchema),
  state: z.enum(['running', 'done', 'failed']),
  outputPaths: z.array(z.string()),
});
export type ExportJob = z.infer<typeof exportJobSchema>;

/** The store keeps only the latest job, under this id. */
export const LATEST_EXPORT_JOB_ID = 'latest';

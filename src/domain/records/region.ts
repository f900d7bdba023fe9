import { z } from 'zod';

import { timestampSchema } from '../dateTime';
import { shapeSchema, type ShapeType } from '../geometry';
import { statisticsSchema } from '../measurement';
import { idSchema } from './id';

export const regionSchema = shapeSchema.extend({
  id: idSchema,
  sessionId: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  /** Uncalibrated; apply `scaleStatistics` before showing them. */
  stats: statisticsSchema,
  /** Set on a time-lapse's region, whose `sessionId` is the time-lapse's id: it applies only to shots of this size. */
  imageSize: z.object({ width: z.int(), height: z.int() }).optional(),
});
export type Region = z.infer<typeof regionSchema>;

export const SHAPE_LABELS: Record<ShapeType, string> = { point: 'Point', line: 'Line', polygon: 'Polygon' };

/** Returns the first name of the form "Polygon 1" that none of `regions` has. */
export function createRegionName(type: ShapeType, regions: { name: string }[]): string {
  const names = new Set(regions.map(({ name }) => name));
  let number = 1;
  while (names.has(`${SHAPE_LABELS[type]} ${number}`)) number++;
  return `${SHAPE_LABELS[type]} ${number}`;
}

import { z } from 'zod';

/**
 * A position in the upright full-resolution image, origin top left.
 * Integer coordinates address a pixel: (0, 0) is the center of the top-left pixel.
 */
export const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

export interface Size {
  width: number;
  height: number;
}

/** A rectangle of whole pixels; `x` and `y` address its top-left pixel. */
export type Rectangle = Point & Size;

export const shapeTypeSchema = z.enum(['point', 'line', 'polygon']);
export type ShapeType = z.infer<typeof shapeTypeSchema>;

/**
 * A set of pixels to measure.
 * - point: one vertex; the pixel under it and those whose center is within `radiusPx` of it.
 * - line: two vertices; the nearest pixel at each step along the major axis.
 * - polygon: three or more vertices; the pixels whose center is inside by the even-odd rule or on the outline.
 */
export const shapeSchema = z.object({
  type: shapeTypeSchema,
  points: z.array(pointSchema).min(1),
  /** Null unless `type` is `point`. */
  radiusPx: z.number().nonnegative().nullable(),
});
export type Shape = z.infer<typeof shapeSchema>;

/** The projection and full view angles of an upright image. */
export const viewSchema = z.object({
  /** Radiance's -vtv, -vta and -vth. */
  projection: z.enum(['perspective', 'angularFisheye', 'hemisphericalFisheye']),
  horizontalDeg: z.number().positive(),
  verticalDeg: z.number().positive(),
});
export type View = z.infer<typeof viewSchema>;

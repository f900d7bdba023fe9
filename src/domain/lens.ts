import { z } from 'zod';

export const lensSchema = z.enum(['ultraWide', 'wide', 'tele']);
export type Lens = z.infer<typeof lensSchema>;

/** `raw` is Bayer DNG; `processed` is JPEG. */
export const frameFormatSchema = z.enum(['raw', 'processed']);
export type FrameFormat = z.infer<typeof frameFormatSchema>;

/** What one physical rear camera can do under manual exposure. */
export interface LensCapabilities {
  lens: Lens;
  isRawSupported: boolean;
  minExposureSec: number;
  maxExposureSec: number;
  minIso: number;
  maxIso: number;
  /** F-number. */
  aperture: number;
  /** Full view angle along the long side of the frame. */
  fieldOfViewDeg: number;
  /** Frame size in pixels, long side first. */
  sensorWidth: number;
  sensorHeight: number;
}

export const LENS_LABELS: Record<Lens, string> = { ultraWide: 'Ultra wide', wide: 'Wide', tele: 'Tele' };

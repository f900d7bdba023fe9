import type { Statistics } from '../measurement';

/** The cached statistics of a time-lapse's regions in one shot. They can be rebuilt from the HDR. */
export interface ShotMeasurement {
  /** The shot's session id. */
  id: string;
  /** Uncalibrated, by `getShapeKey`. A moved region has another key, so it never reads a stale value. */
  statisticsByShape: Record<string, Statistics>;
}

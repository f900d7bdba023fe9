import type { Unsubscribe } from './task';

export interface MotionSensor {
  /** Reports the magnitude of the angular velocity about ten times a second; never, without a gyroscope. */
  addListener(listener: (rotationRateDegPerSec: number) => void): Unsubscribe;
}

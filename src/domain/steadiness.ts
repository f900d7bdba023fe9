/** Above a gyroscope's noise on a tripod, and below the tremor of a hand. */
const MAX_STEADY_RATE_DEG_PER_SEC = 0.6;

/** Half a second of readings, so that the indicator does not flicker. */
export const STEADINESS_SAMPLE_COUNT = 5;

export function isSteady(rotationRatesDegPerSec: number[]): boolean {
  return rotationRatesDegPerSec.every((rate) => rate <= MAX_STEADY_RATE_DEG_PER_SEC);
}

/** A point is flagged, or named as the likely cause, when it is off by more than this fraction. */
export const MAX_POINT_ERROR = 0.25;
const MIN_DIAGNOSTIC_POINT_COUNT = 3;

export interface Reading {
  meterCdm2: number;
  /** The uncalibrated mean in the spot. */
  estimatedCdm2: number;
}

export interface CalibrationFit {
  factorK: number;
  /** Null with fewer than three points or with equal meter readings. */
  r2: number | null;
  /** Mean absolute percentage error. Null with one point, whose error is zero by construction. */
  maePct: number | null;
}

/** Fits meter = k · estimate by least squares. Returns null without a reading. */
export function fitCalibration(readings: Reading[]): CalibrationFit | null {
  if (readings.length === 0) return null;
  const factorK =
    sumValues(readings, (reading) => reading.meterCdm2 * reading.estimatedCdm2) /
    sumValues(readings, (reading) => reading.estimatedCdm2 ** 2);
  const meanError =
    sumValues(readings, (reading) => Math.abs(getPointError(reading, factorK))) / readings.length;
  return { factorK, r2: getR2(readings, factorK), maePct: readings.length > 1 ? meanError * 100 : null };
}

/** Returns (k · e − m) / m. */
export function getPointError({ meterCdm2, estimatedCdm2 }: Reading, factorK: number): number {
  return (factorK * estimatedCdm2 - meterCdm2) / meterCdm2;
}

export function isPointFlagged(reading: Reading, factorK: number): boolean {
  return Math.abs(getPointError(reading, factorK)) > MAX_POINT_ERROR;
}

/**
 * Returns the readings whose ratio m / e is far from the median ratio. The fit follows the brightest point, so a
 * wrong bright reading has a small error itself and gives the correct readings large ones.
 */
export function findSuspectReadings<Point extends Reading>(readings: Point[]): Point[] {
  if (readings.length < MIN_DIAGNOSTIC_POINT_COUNT) return [];
  const getRatio = (reading: Reading): number => reading.meterCdm2 / reading.estimatedCdm2;
  const medianRatio = getMedian(readings.map(getRatio));
  const suspects = readings.filter(
    (reading) => Math.abs(getRatio(reading) / medianRatio - 1) > MAX_POINT_ERROR,
  );
  // If no reading agrees with the median, none can be singled out.
  return suspects.length < readings.length ? suspects : [];
}

function getR2(readings: Reading[], factorK: number): number | null {
  const distinctReadingCount = new Set(readings.map((reading) => reading.meterCdm2)).size;
  if (readings.length < MIN_DIAGNOSTIC_POINT_COUNT || distinctReadingCount === 1) return null;
  const meanCdm2 = sumValues(readings, (reading) => reading.meterCdm2) / readings.length;
  const residualSum = sumValues(
    readings,
    (reading) => (reading.meterCdm2 - factorK * reading.estimatedCdm2) ** 2,
  );
  return 1 - residualSum / sumValues(readings, (reading) => (reading.meterCdm2 - meanCdm2) ** 2);
}

function sumValues(readings: Reading[], getValue: (reading: Reading) => number): number {
  return readings.reduce((sum, reading) => sum + getValue(reading), 0);
}

function getMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middle = (values.length - 1) / 2;
  return (sortedValues[Math.floor(middle)]! + sortedValues[Math.ceil(middle)]!) / 2;
}

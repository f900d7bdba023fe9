import type { Calibration, CalibrationPoint } from '../records/calibration';
import {
  findSuspectReadings,
  fitCalibration,
  getPointError,
  isPointFlagged,
  MAX_POINT_ERROR,
  type CalibrationFit,
} from './fit';

export interface DiagnosedPoint extends CalibrationPoint {
  /** One-based, as shown on the image. */
  number: number;
  /** (k · e − m) / m. Null for an excluded point and for the only point of a fit. */
  error: number | null;
  isFlagged: boolean;
  isSuspect: boolean;
}

export interface CalibrationDiagnostics {
  points: DiagnosedPoint[];
  fit: CalibrationFit | null;
  /** True if the session's calibration is the fit of exactly these points. */
  isApplied: boolean;
}

export function diagnoseCalibration(
  points: CalibrationPoint[],
  calibration: Calibration | undefined,
): CalibrationDiagnostics {
  const includedPoints = points.filter((point) => !point.isExcluded);
  const fit = fitCalibration(includedPoints);
  const suspects = findSuspectReadings(includedPoints);
  return {
    fit,
    points: points.map((point, index) => {
      const hasError = fit !== null && includedPoints.length > 1 && !point.isExcluded;
      return {
        ...point,
        number: index + 1,
        error: hasError ? getPointError(point, fit.factorK) : null,
        isFlagged: hasError && isPointFlagged(point, fit.factorK),
        isSuspect: suspects.includes(point),
      };
    }),
    isApplied:
      calibration?.source === 'meter' &&
      calibration.factorK === fit?.factorK &&
      points.every((point) => point.calibrationId === calibration.id),
  };
}

/** Returns the points to mark as wrong: the likely causes if there are any, or else the flagged ones. */
export function listOutliers(points: DiagnosedPoint[]): DiagnosedPoint[] {
  const suspects = points.filter((point) => point.isSuspect);
  return suspects.length > 0 ? suspects : points.filter((point) => point.isFlagged);
}

/** Returns "point 4" or "points 1, 2 and 4". */
export function describePoints(points: DiagnosedPoint[]): string {
  const numbers = points.map((point) => point.number);
  return numbers.length === 1
    ? `point ${numbers[0]}`
    : `points ${numbers.slice(0, -1).join(', ')} and ${numbers.at(-1)}`;
}

/** Returns what the user should know about the fit, or null if nothing is wrong. */
export function describeFit({
  points,
  fit,
}: CalibrationDiagnostics): { message: string; isError: boolean } | null {
  const outliers = listOutliers(points);
  const limit = `${MAX_POINT_ERROR * 100}%`;
  if (outliers.length > 0) {
    const verb = outliers.length === 1 ? 'is' : 'are';
    const problem = outliers[0]!.isSuspect
      ? `${verb} more than ${limit} off the others and likely wrong`
      : `${verb} off by more than ${limit}`;
    return { message: `Check ${describePoints(outliers)}, which ${problem}.`, isError: true };
  }
  if (fit === null) return { message: 'Every point is left out. Include one to calibrate.', isError: false };
  if (fit.maePct === null) {
    return {
      message: 'With one point the fit is unchecked. Add a darker and a brighter one.',
      isError: false,
    };
  }
  return null;
}

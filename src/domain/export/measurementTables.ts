import { getPointError } from '../calibration/fit';
import { scaleStatistics, type ProfileSample, type Statistics } from '../measurement';
import type { Calibration, CalibrationPoint } from '../records/calibration';
import type { Region } from '../records/region';
import type { SessionRecords } from '../sessionFile';
import type { CsvRow } from './csv';

type CalibratedSession = Pick<SessionRecords, 'session' | 'calibration'>;

function getFactorK(calibration: Calibration | null): number {
  return calibration?.factorK ?? 1;
}

/** Returns the columns that start each row of every table. */
export function createSessionColumns({ session, calibration }: CalibratedSession): CsvRow {
  return {
    session: session.name,
    captured_at: session.createdAt,
    values: calibration ? 'calibrated' : 'estimated',
    factor_k: calibration?.factorK ?? null,
  };
}

/** `statistics` must already be in displayed units. */
export function createStatisticsColumns(statistics: Statistics): CsvRow {
  return {
    pixel_count: statistics.count,
    mean_cdm2: statistics.mean,
    median_cdm2: statistics.median,
    min_cdm2: statistics.min,
    max_cdm2: statistics.max,
    standard_deviation_cdm2: statistics.standardDeviation,
    percentile_5_cdm2: statistics.percentile5,
    percentile_95_cdm2: statistics.percentile95,
    clipped_fraction: statistics.clippedFraction,
    too_dark_fraction: statistics.tooDarkFraction,
    uncertain_fraction: statistics.uncertainFraction,
  };
}

export function createRegionRow(records: CalibratedSession, region: Region): CsvRow {
  return {
    ...createSessionColumns(records),
    region: region.name,
    type: region.type,
    vertices_px: region.points.map(({ x, y }) => `(${x} ${y})`).join(' '),
    radius_px: region.radiusPx,
    ...createStatisticsColumns(scaleStatistics(region.stats, getFactorK(records.calibration))),
  };
}

export function createProfileRow(records: CalibratedSession, line: Region, sample: ProfileSample): CsvRow {
  return {
    ...createSessionColumns(records),
    region: line.name,
    distance_px: sample.distancePx,
    luminance_cdm2: sample.cdm2 * getFactorK(records.calibration),
    coverage: sample.coverage,
  };
}

export function createCalibrationPointRow(records: CalibratedSession, point: CalibrationPoint): CsvRow {
  const factorK = getFactorK(records.calibration);
  return {
    ...createSessionColumns(records),
    x_px: point.x,
    y_px: point.y,
    radius_px: point.radiusPx,
    meter_cdm2: point.meterCdm2,
    uncalibrated_cdm2: point.estimatedCdm2,
    luminance_cdm2: point.estimatedCdm2 * factorK,
    error_percent: 100 * getPointError(point, factorK),
    used_in_fit: point.calibrationId === records.calibration?.id && !point.isExcluded,
  };
}

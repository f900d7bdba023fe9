import { DateTime } from 'luxon';

import type { CsvRow } from '../export/csv';
import { createStatisticsColumns } from '../export/measurementTables';
import { scaleStatistics } from '../measurement';
import type { Region } from '../records/region';
import type { ShotMeasurement } from '../records/shotMeasurement';
import type { TimeLapse } from '../records/timeLapse';
import { getRegionStatistics, isRegionApplicable, listUnmeasuredRegions } from './shotRegions';
import { isShotReady, type ReadyShot, type Shot } from './shots';

interface SeriesTableInput {
  timeLapse: TimeLapse;
  shots: Shot[];
  regions: Region[];
  measurements: ReadonlyMap<string, ShotMeasurement>;
}

/** Returns a row per scheduled shot, with a group of columns per region. A cell without a value is empty. */
export function createSeriesRows({ timeLapse, shots, regions, measurements }: SeriesTableInput): CsvRow[] {
  // The UTC offset at capture, wherever the phone is now.
  const { zone } = DateTime.fromISO(timeLapse.startAt ?? timeLapse.createdAt, { setZone: true });
  const regionNames = listUniqueNames(regions);

  return shots.map((shot) => {
    const readyShot = isShotReady(shot) ? shot : null;
    const measurement = readyShot ? measurements.get(readyShot.session.id) : undefined;
    const regionCells = regions.flatMap((region, index) =>
      Object.entries(createRegionColumns(region, readyShot, measurement)).map(([column, value]) => [
        `${regionNames[index]} ${column}`,
        value,
      ]),
    );
    return {
      shot: shot.index + 1,
      scheduled_at: DateTime.fromMillis(shot.scheduledAtMs, { zone }).toISO(),
      captured_at: shot.session?.createdAt ?? null,
      status: readyShot ? getMeasurementStatus(readyShot, regions, measurement) : shot.status,
      ...createImageColumns(readyShot),
      ...Object.fromEntries(regionCells),
    };
  });
}

function getMeasurementStatus(
  { session }: ReadyShot,
  regions: Region[],
  measurement: ShotMeasurement | undefined,
): string {
  if (listUnmeasuredRegions(regions, session, measurement).length > 0) return 'unreadable';
  return regions.every((region) => isRegionApplicable(region, session)) ? 'ok' : 'size_mismatch';
}

function createImageColumns(shot: ReadyShot | null): CsvRow {
  return {
    values: shot && (shot.calibration ? 'calibrated' : 'estimated'),
    factor_k: shot?.calibration?.factorK ?? null,
    image_mean_cdm2: shot && shot.session.summary.mean * shot.factorK,
    image_max_cdm2: shot && shot.session.summary.max * shot.factorK,
    image_clipped_fraction: shot && shot.session.summary.clippedFraction,
  };
}

function createRegionColumns(
  region: Region,
  shot: ReadyShot | null,
  measurement: ShotMeasurement | undefined,
): CsvRow {
  const statistics = shot && getRegionStatistics(region, shot.session, measurement);
  if (shot && statistics) return createStatisticsColumns(scaleStatistics(statistics, shot.factorK));
  return Object.fromEntries(
    Object.keys(createStatisticsColumns(region.stats)).map((column) => [column, null]),
  );
}

/** A repeated name gets a number, so that no column replaces another. */
function listUniqueNames(regions: Region[]): string[] {
  const names: string[] = [];
  for (const { name } of regions) {
    let uniqueName = name;
    for (let number = 2; names.includes(uniqueName); number++) uniqueName = `${name} (${number})`;
    names.push(uniqueName);
  }
  return names;
}

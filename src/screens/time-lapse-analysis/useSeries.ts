import { useMemo } from 'react';

import type { Region } from '../../domain/records/region';
import type { ShotMeasurement } from '../../domain/records/shotMeasurement';
import type { TimeLapse } from '../../domain/records/timeLapse';
import { describeCalibrationMix, describeSizeMismatch } from '../../domain/series/describeSeries';
import { listUnmeasuredRegions } from '../../domain/series/shotRegions';
import {
  getSeriesPercentiles,
  isShotElapsed,
  isShotReady,
  listShots,
  type Percentiles,
  type ReadyShot,
  type Shot,
} from '../../domain/series/shots';
import { listTraces, type Trace } from '../../domain/series/traces';
import { useIndexedRecords, useTableSelector } from '../../store/hooks';
import { getShotMeasurements, listCalibrations } from '../../store/seriesQueries';

export interface Series {
  timeLapse: TimeLapse;
  /** The shots that were due so far, by index. */
  shots: Shot[];
  readyShots: ReadyShot[];
  /** The ready shots in which a region has no value yet. */
  unmeasuredShots: ReadyShot[];
  regions: Region[];
  measurements: ReadonlyMap<string, ShotMeasurement>;
  traces: Trace[];
  /** In displayed units. */
  percentiles: Percentiles;
  /** What the user must know to read the chart correctly. */
  warnings: string[];
}

/** Call it above the component that holds the scrubbed position: each render visits every shot. */
export function useSeries(timeLapse: TimeLapse): Series {
  const sessions = useIndexedRecords('sessionsByList', timeLapse.id);
  const regions = useIndexedRecords('regionsBySession', timeLapse.id);
  const calibrations = useTableSelector('calibrations', (store) => listCalibrations(store, sessions));
  const measurements = useTableSelector('shotMeasurements', (store) => getShotMeasurements(store, sessions));

  return useMemo(() => {
    const allShots = listShots(timeLapse, sessions, calibrations);
    const shots = allShots.slice(0, allShots.findLastIndex(isShotElapsed) + 1);
    const readyShots = shots.filter(isShotReady);
    return {
      timeLapse,
      shots,
      readyShots,
      unmeasuredShots: readyShots.filter(
        ({ session }) => listUnmeasuredRegions(regions, session, measurements.get(session.id)).length > 0,
      ),
      regions,
      measurements,
      traces: listTraces(shots, regions, measurements),
      percentiles: getSeriesPercentiles(readyShots),
      warnings: [describeCalibrationMix(readyShots), describeSizeMismatch(readyShots, regions)].filter(
        (warning) => warning !== null,
      ),
    };
  }, [timeLapse, sessions, calibrations, regions, measurements]);
}

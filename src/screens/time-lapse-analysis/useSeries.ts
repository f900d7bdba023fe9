import { useMemo } from 'react';

import type { Region } from '../../domain/records/region';
import type { TimeLapse } from '../../domain/records/timeLapse';
import { describeCalibrationMix, describeSizeMismatch } from '../../domain/series/describeSeries';
import {
  getSeriesPercentiles,
  isShotElapsed,
  isShotReady,
  listShots,
  type Percentiles,
  type ReadyShot,
  type Shot,
} from '../../domain/series/shots';
import { useIndexedRecords, useTableSelector } from '../../store/hooks';
import { listCalibrations } from '../../store/seriesQueries';

export interface Series {
  timeLapse: TimeLapse;
  /** The shots that were due so far, by index. */
  shots: Shot[];
  readyShots: ReadyShot[];
  regions: Region[];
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

  return useMemo(() => {
    const allShots = listShots(timeLapse, sessions, calibrations);
    const shots = allShots.slice(0, allShots.findLastIndex(isShotElapsed) + 1);
    const readyShots = shots.filter(isShotReady);
    return {
      timeLapse,
      shots,
      readyShots,
      regions,
      percentiles: getSeriesPercentiles(readyShots),
      warnings: [describeCalibrationMix(readyShots), describeSizeMismatch(readyShots, regions)].filter(
        (warning) => warning !== null,
      ),
    };
  }, [timeLapse, sessions, calibrations, regions]);
}

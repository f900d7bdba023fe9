import { useMemo } from 'react';

import { listUnmeasuredRegions } from '../../domain/series/shotRegions';
import type { ReadyShot } from '../../domain/series/shots';
import { listTraces, type Trace } from '../../domain/series/traces';
import { useTableSelector } from '../../store/hooks';
import { getShotMeasurements } from '../../store/seriesQueries';
import type { Series } from './useSeries';

interface SeriesTraces {
  traces: Trace[];
  /** The ready shots in which a region has no value yet. */
  unmeasuredShots: ReadyShot[];
}

/** Separate from `useSeries`, so that a new measurement redraws the chart and not the map. */
export function useTraces({ shots, readyShots, regions }: Series): SeriesTraces {
  const sessions = useMemo(() => readyShots.map(({ session }) => session), [readyShots]);
  const measurements = useTableSelector('shotMeasurements', (store) => getShotMeasurements(store, sessions));
  return useMemo(
    () => ({
      traces: listTraces(shots, regions, measurements),
      unmeasuredShots: readyShots.filter(
        ({ session }) => listUnmeasuredRegions(regions, session, measurements.get(session.id)).length > 0,
      ),
    }),
    [shots, readyShots, regions, measurements],
  );
}

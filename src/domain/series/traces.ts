import type { Statistics } from '../measurement';
import type { Region } from '../records/region';
import type { ShotMeasurement } from '../records/shotMeasurement';
import { getRegionStatistics } from './shotRegions';
import { isShotReady, type ReadyShot, type Shot } from './shots';

export interface TraceSample {
  timeMs: number;
  /** The mean in displayed units. */
  cdm2: number;
  /** If true, `cdm2` is a lower bound. */
  isClipped: boolean;
}

/** One line of the chart. */
export interface Trace {
  /** The region's id, or `WHOLE_IMAGE_TRACE_ID`. */
  id: string;
  name: string;
  /** One entry per shot; null is a gap. */
  samples: (TraceSample | null)[];
}

export const WHOLE_IMAGE_TRACE_ID = ':whole-image';

type MeanStatistics = Pick<Statistics, 'mean' | 'clippedFraction'>;

function listSamples(
  shots: Shot[],
  getStatistics: (shot: ReadyShot) => MeanStatistics | undefined,
): Trace['samples'] {
  return shots.map((shot) => {
    if (!isShotReady(shot)) return null;
    const statistics = getStatistics(shot);
    if (!statistics) return null;
    const { mean, clippedFraction } = statistics;
    return { timeMs: shot.timeMs, cdm2: mean * shot.factorK, isClipped: clippedFraction > 0 };
  });
}

/** Returns a trace per region or, without regions, the trace of the whole image. */
export function listTraces(
  shots: Shot[],
  regions: Region[],
  measurements: ReadonlyMap<string, ShotMeasurement>,
): Trace[] {
  if (regions.length === 0) {
    const samples = listSamples(shots, ({ session }) => session.summary);
    return [{ id: WHOLE_IMAGE_TRACE_ID, name: 'Whole image', samples }];
  }
  return regions.map((region) => ({
    id: region.id,
    name: region.name,
    samples: listSamples(shots, ({ session }) =>
      getRegionStatistics(region, session, measurements.get(session.id)),
    ),
  }));
}

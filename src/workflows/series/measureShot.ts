import type { Region } from '../../domain/records/region';
import type { ReadySession } from '../../domain/records/session';
import type { ShotMeasurement } from '../../domain/records/shotMeasurement';
import { getRegionStatistics, getShapeKey, listUnmeasuredRegions } from '../../domain/series/shotRegions';
import { pickShape } from '../../domain/shapes';
import type { WorkflowContext } from '../context';
import { getHdrImage } from '../storagePaths';

/** Measures the regions that are not cached. The result holds the entries of `regions` and no others. */
export async function measureShot(
  { services, store }: WorkflowContext,
  session: ReadySession,
  regions: Region[],
  signal: AbortSignal,
): Promise<ShotMeasurement> {
  const cachedMeasurement = store.getRecord('shotMeasurements', session.id);
  const statisticsByShape: ShotMeasurement['statisticsByShape'] = {};
  for (const region of regions) {
    const statistics = getRegionStatistics(region, session, cachedMeasurement);
    if (statistics) statisticsByShape[getShapeKey(region)] = statistics;
  }

  const shapes = listUnmeasuredRegions(regions, session, cachedMeasurement).map(pickShape);
  const results = await services.engine.measureRegions({ image: getHdrImage(session), shapes }, { signal });
  shapes.forEach((shape, index) => {
    statisticsByShape[getShapeKey(shape)] = results[index]!;
  });
  return { id: session.id, statisticsByShape };
}

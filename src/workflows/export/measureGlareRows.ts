import type { CsvRow } from '../../domain/export/csv';
import { createGlareRow, hasGlareRating } from '../../domain/export/glareTable';
import { assessGlare } from '../../domain/glare';
import { resolveGlareThreshold } from '../../domain/records/mapSettings';
import type { ReadySession } from '../../domain/records/session';
import type { TaskOptions } from '../../services/task';
import { getFactorK, getMapSettings } from '../../store/queries';
import { getSessionRecords } from '../../store/sessionRecords';
import type { WorkflowContext } from '../context';
import { getHdrImage } from '../storagePaths';

/** Returns one row for each session that has a glare rating, with the settings of its Glare tool. */
export async function measureGlareRows(
  { services, store }: WorkflowContext,
  sessions: ReadySession[],
  { onProgress, signal }: TaskOptions,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  for (const [index, session] of sessions.entries()) {
    const records = getSessionRecords(store, session);
    if (!hasGlareRating(records)) continue;

    const { view } = session;
    const { glare, referenceRegionId } = getMapSettings(store, session.id);
    const factorK = getFactorK(store, session);
    const reference = records.regions.find(({ id }) => id === referenceRegionId);
    const thresholdCdm2 = resolveGlareThreshold(glare, reference?.stats, factorK).cdm2;
    const glareSources = await services.engine.findGlareSources(
      { image: getHdrImage(session), view, thresholdCdm2: thresholdCdm2 / factorK },
      { signal },
    );
    const rating = assessGlare({ glareSources, view, factorK, meterIlluminanceLx: glare.illuminanceLx });
    if (rating.status === 'rated')
      rows.push(createGlareRow(records, { rating, glareSources, thresholdCdm2 }));
    onProgress?.((index + 1) / sessions.length);
  }
  return rows;
}

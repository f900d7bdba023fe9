import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { addAnalyzedSession } from '../../../test/support/transfer';
import type { GlareSettings } from '../../domain/records/mapSettings';
import { getMapSettings } from '../../store/queries';
import { measureGlareRows } from './measureGlareRows';

/** Measures a perspective image with k = 2. */
async function measureWithSettings(changes: Partial<GlareSettings>) {
  const runtime = await startTestRuntime();
  const session = await addAnalyzedSession(runtime);
  const settings = getMapSettings(runtime.store, session.id);
  runtime.store.setRecord('mapSettings', { ...settings, glare: { ...settings.glare, ...changes } });
  return measureGlareRows(runtime, [session], {});
}

describe('measureGlareRows', () => {
  it('rates a view without sources from the lux reading alone', async () => {
    const [row] = await measureWithSettings({ illuminanceLx: 2000, thresholdCdm2: 1e9 });

    expect(row).toMatchObject({ source_count: 0, dgp: expect.closeTo(5.87e-5 * 2000 + 0.16, 6) });
  });

  it('compares the threshold with calibrated luminance', async () => {
    const runtime = await startTestRuntime();
    const { summary } = await addAnalyzedSession(runtime);

    const [row] = await measureWithSettings({ illuminanceLx: 2000, thresholdCdm2: 1.2 * summary.max });

    expect(row!.source_count).toBeGreaterThan(0);
  });

  it('omits a perspective image without a lux reading', async () => {
    expect(await measureWithSettings({ illuminanceLx: null })).toEqual([]);
  });
});

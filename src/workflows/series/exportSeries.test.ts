import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { PNG } from 'pngjs';

import { addSceneSession } from '../../../test/support/addSceneSession';
import {
  createSeries,
  createSeriesRegion,
  createShotCalibration,
  getShotFields,
  SHOT_SIZE,
} from '../../../test/support/series';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import {
  BLANK_LEGEND_HEIGHT,
  exportFile,
  importSelectedFiles,
  renderBlankLegend,
} from '../../../test/support/transfer';
import { getRampColors } from '../../domain/colorScale';
import { getMapSettings, updateMapSettings } from '../../store/queries';
import { exportSeries } from './exportSeries';

const timeLapse = createSeries(3, { missedIndexes: [1] });
/** Each of the ramp's 256 colors spans 10 cd/m². */
const colorScale = { ramp: 'viridis', scale: 'linear', min: 0, max: 2560 };

/** Shots 1 and 3 both have 105 cd/m² before calibration. Shot 2 was missed, and shot 3 has k = 3. */
async function startWithSeries() {
  const runtime = await startTestRuntime();
  runtime.store.setRecord('timeLapses', timeLapse);
  runtime.store.setRecord('calibrations', createShotCalibration('shot-2', 3));
  await addSceneSession(runtime, { ...getShotFields(timeLapse, 0), ...SHOT_SIZE }, () => 105);
  await addSceneSession(
    runtime,
    { ...getShotFields(timeLapse, 2), ...SHOT_SIZE, calibrationId: 'shot-2' },
    () => 105,
  );
  return runtime;
}

async function exportBytes(runtime, kind, options) {
  const file = await exportSeries(
    runtime,
    { timeLapse, kind, colorScale, renderLegend: renderBlankLegend },
    options,
  );
  return readFileSync(runtime.services.resolvePath(file.path));
}

async function exportImages(runtime) {
  const entries = Object.entries(unzipSync(await exportBytes(runtime, 'png')));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, PNG.sync.read(Buffer.from(bytes))]));
}

it('waits for a region that is still being measured before it writes the CSV', async () => {
  const runtime = await startWithSeries();
  const { engine } = runtime.services;
  const { measureRegions } = engine;
  const measurementStart = Promise.withResolvers();
  engine.measureRegions = (...values) => measurementStart.promise.then(() => measureRegions(...values));
  runtime.store.setRecord('regions', createSeriesRegion());

  const text = (await exportBytes(runtime, 'csv', { onProgress: measurementStart.resolve })).toString();

  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true, dynamicTyping: true });
  expect(data.map((row) => row['Window mean_cdm2'])).toEqual([
    expect.closeTo(105, -0.5),
    null,
    expect.closeTo(315, -0.5),
  ]);
});

it('numbers the PNGs by their position in the schedule', async () => {
  const images = await exportImages(await startWithSeries());

  expect(Object.keys(images).sort()).toEqual(['shot-001.png', 'shot-003.png']);
});

it('writes each PNG at full resolution with the legend below it', async () => {
  const images = await exportImages(await startWithSeries());

  expect(images['shot-003.png']).toMatchObject({ width: 40, height: 30 + BLANK_LEGEND_HEIGHT });
});

it('colors every PNG on the one scale, with the k of its own shot', async () => {
  const images = await exportImages(await startWithSeries());

  const colors = ['shot-001.png', 'shot-003.png'].map(
    (name) => `#${images[name].data.toString('hex', 0, 3)}`,
  );
  expect(colors).toEqual([getRampColors('viridis')[10], getRampColors('viridis')[31]]);
});

describe('an archive of the shots, imported on another phone', () => {
  async function transferSeries() {
    const source = await startWithSeries();
    source.store.setRecord('regions', createSeriesRegion());
    updateMapSettings(source.store, timeLapse.id, { range: { min: 20, max: 900 } });
    const archive = await exportFile(source, source.store.listRecords('sessions'), ['sessionZip']);
    const target = await startTestRuntime();
    await importSelectedFiles(target, [archive]);
    const [{ id }] = target.store.listRecords('timeLapses');
    await target.seriesMeasurer.waitUntilMeasured(id);
    return { store: target.store, id };
  }

  it('has its regions measured again', async () => {
    const { store } = await transferSeries();

    expect(store.listRecords('shotMeasurements')).toHaveLength(2);
  });

  it('keeps the shared scale', async () => {
    const { store, id } = await transferSeries();

    expect(getMapSettings(store, id).range).toEqual({ min: 20, max: 900 });
  });
});

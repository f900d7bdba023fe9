import { rm } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { PNG } from 'pngjs';

import { getRampColors } from '../../src/domain/colorScale';
import { createMapSettings } from '../../src/domain/records/mapSettings';
import { DEFAULT_SETTINGS } from '../../src/domain/records/settings';
import { addSceneSession } from '../support/addSceneSession';
import {
  createSeries,
  createSeriesRegion,
  createShotCalibration,
  getShotFields,
  SERIES_ID,
} from '../support/series';
import { AnalysisPage } from './support/AnalysisPage';
import type { AppDriver } from './support/AppDriver';
import { expect, getButton, getPointInside, test } from './support/fixtures';
import { getChart, getScrubber, openSeries, tapAnalyze } from './support/series';
import { fillSchedule, openTimeLapseSetup } from './support/timeLapse';
import type { Touchscreen } from './support/Touchscreen';

const SIZE = { width: 400, height: 300 };
const CENTER = { x: 200, y: 150 };
const VIRIDIS_COLORS = getRampColors('viridis');
const timeLapse = createSeries(4, { missedIndexes: [1] });

/**
 * Stores uniform shots of 105, (missed), 505 and 335 cd/m². The last has k = 3, so it shows 1,005 cd/m².
 * Each of the 256 colors of the stored scale spans 10 cd/m².
 */
function seedSeries(app: AppDriver) {
  return app.seed(async (context) => {
    const { store } = context;
    store.setRecord('timeLapses', timeLapse);
    store.setRecord('calibrations', createShotCalibration('shot-3', 3));
    store.setRecord('mapSettings', {
      ...createMapSettings(SERIES_ID, DEFAULT_SETTINGS),
      ramp: 'viridis',
      scale: 'linear',
      range: { min: 0, max: 2560 },
    });
    await addSceneSession(context, { ...getShotFields(timeLapse, 0), ...SIZE }, () => 105);
    await addSceneSession(context, { ...getShotFields(timeLapse, 2), ...SIZE }, () => 505);
    await addSceneSession(
      context,
      { ...getShotFields(timeLapse, 3), ...SIZE, calibrationId: 'shot-3' },
      () => 335,
    );
  });
}

/** Taps the chart at a fraction of the series' duration. */
async function tapChart(page: Page, touch: Touchscreen, fraction: number) {
  await touch.tap(await getPointInside(getChart(page), 0.04 + 0.92 * fraction, 0.4));
}

function exportSeries(app: AppDriver, choice: RegExp) {
  return app.receiveSharedFile(async () => {
    await getButton(app.page, 'Export series').tap();
    await app.page.getByRole('button', { name: choice }).tap();
  });
}

async function readChartValue(page: Page) {
  const text = await getChart(page).getAttribute('aria-valuetext');
  return Number(/([\d,.]+) cd\/m²$/.exec(text!)![1]!.replaceAll(',', ''));
}

test('a time-lapse under changing light gives a chart and a CSV that match the light levels', async ({
  app,
  page,
  touch,
}) => {
  const lightFactors = [1, 0.25, 2];
  await app.open({ camera: { frameSize: 'tiny', lightFactor: lightFactors[0] } });
  await openTimeLapseSetup(page);
  await fillSchedule(page, { count: '3', seconds: '15' });
  await getButton(page, 'Start').tap();
  for (const shotIndex of [1, 2]) {
    await page.getByLabel(`Completed: ${shotIndex} of 3`).waitFor({ timeout: 60_000 });
    await app.setControls({ camera: { lightFactor: lightFactors[shotIndex] } });
  }
  await expect(page.getByRole('timer')).toContainText('Done', { timeout: 60_000 });
  await getButton(page, 'View sessions').tap();
  await tapAnalyze(page);

  const analysis = new AnalysisPage(page, touch, { width: 48, height: 64 });
  await analysis.drawPolygon({ x: 10, y: 24 }, { x: 38, y: 24 }, { x: 38, y: 40 }, { x: 10, y: 40 });
  await getButton(page, 'Show in chart').tap();
  const chartValues = [];
  for (const shotIndex of [0, 1, 2]) {
    await tapChart(page, touch, shotIndex / 2);
    await expect(getScrubber(page)).toHaveAttribute('aria-valuetext', new RegExp(`^Shot ${shotIndex + 1} `));
    await expect(getChart(page)).toHaveAttribute('aria-valuetext', /cd\/m²$/);
    chartValues.push(await readChartValue(page));
  }
  const { bytes } = await exportSeries(app, /^Table/);

  const rows = Papa.parse<Record<string, string>>(bytes.toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
  const csvValues = rows.map((row) => Number(row['Polygon 1 mean_cdm2']));
  expect(rows.map(({ status }) => status)).toEqual(['ok', 'ok', 'ok']);
  expect(csvValues.map((cdm2) => Number(cdm2.toPrecision(3)))).toEqual(chartValues);
  for (const [index, lightFactor] of lightFactors.entries()) {
    expect(Math.abs(csvValues[index]! / csvValues[0]! / lightFactor - 1)).toBeLessThan(0.01);
  }
});

test('scrubbing and playing show every shot on one scale without any HDR file', async ({
  app,
  page,
  touch,
}) => {
  await seedSeries(app);
  await app.open();
  await openSeries(page, timeLapse.name);
  for (const id of ['shot-0', 'shot-2', 'shot-3'])
    await rm(app.storage.resolvePath(`sessions/${id}/image.hdr`));
  const analysis = new AnalysisPage(page, touch, SIZE);
  const center = await analysis.getPosition(CENTER);
  await expect.poll(() => analysis.readColor(center)).toBe(VIRIDIS_COLORS[10]);

  await touch.drag(
    await getPointInside(getScrubber(page), 0.03),
    await getPointInside(getScrubber(page), 0.66),
  );
  await expect.poll(() => analysis.readColor(center)).toBe(VIRIDIS_COLORS[50]);

  await getButton(page, 'Play').tap();
  await expect.poll(() => analysis.readColor(center)).toBe(VIRIDIS_COLORS[100]);
});

test('the scrubber moves the cursor of the chart', async ({ app, page, touch }) => {
  await seedSeries(app);
  await app.open();
  await openSeries(page, timeLapse.name);

  await touch.tap(await getPointInside(getScrubber(page), 0.66));

  await expect(getChart(page)).toHaveAttribute('aria-valuetext', /Whole image 50\d cd\/m²$/);
});

test('a missed shot is named on the map and has no value', async ({ app, page, touch }) => {
  await seedSeries(app);
  await app.seed(({ store }) => store.setRecord('regions', createSeriesRegion({ imageSize: SIZE })));
  await app.open();
  await openSeries(page, timeLapse.name);

  await tapChart(page, touch, 1 / 3);

  await expect(page.getByText('This shot was missed')).toBeVisible();
  await expect(getButton(page, 'Window: no value')).toBeVisible();
});

test('a mix of calibrated and estimated shots is stated', async ({ app, page }) => {
  await seedSeries(app);
  await app.open();

  await openSeries(page, timeLapse.name);

  await expect(page.getByText('1 of 3 shots is calibrated, the rest estimated.')).toBeVisible();
});

test('the limits of the shared scale are kept after a relaunch', async ({ app, page, touch }) => {
  await seedSeries(app);
  await app.open();
  await openSeries(page, timeLapse.name);
  const analysis = new AnalysisPage(page, touch, SIZE);
  await analysis.selectTool('Scale');
  await analysis.enterRange('20', '900');
  await expect(getButton(page, 'Maximum: 900')).toBeVisible();

  await app.relaunch();
  await openSeries(page, timeLapse.name);
  await analysis.selectTool('Scale');

  await expect(getButton(page, 'Minimum: 20')).toBeVisible();
  await expect(getButton(page, 'Maximum: 900')).toBeVisible();
});

test('the PNG export has a numbered image with a legend for each ready shot', async ({ app, page }) => {
  await seedSeries(app);
  await app.open();
  await openSeries(page, timeLapse.name);

  const files = unzipSync((await exportSeries(app, /^False-color images/)).bytes);

  expect(Object.keys(files).sort()).toEqual(['shot-001.png', 'shot-003.png', 'shot-004.png']);
  const { width, height } = PNG.sync.read(Buffer.from(files['shot-004.png']!));
  expect(width).toBe(SIZE.width);
  expect(height).toBeGreaterThan(SIZE.height);
});

import { linkSync, mkdirSync, rmSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { Region } from '../../src/domain/records/region';
import type { TimeLapse } from '../../src/domain/records/timeLapse';
import { createPointShape } from '../../src/domain/shapes';
import { getSessionPath, PREVIEWS_DIRECTORY } from '../../src/workflows/storagePaths';
import { AnalysisPage } from '../acceptance/support/AnalysisPage';
import type { AppDriver } from '../acceptance/support/AppDriver';
import { getChart, openSeries, tapAnalyze } from '../acceptance/support/series';
import { addSession, type SessionOptions } from '../support/addSession';
import {
  createRectangle,
  createSeries,
  createSeriesRegion,
  createShotCalibration,
  getShotFields,
} from '../support/series';
import { expect, getButton, getPointInside, getRow, test } from './support/fixtures';

const SIZE = { width: 1152, height: 1536 };
const SHOT_FILES = ['image.hdr', 'coverage.png', 'previews/overview-small.png', 'previews/thumbnail.png'];
const REGIONS: Region[] = [
  createSeriesRegion({ ...createRectangle(830, 480, 1130, 900), imageSize: SIZE }),
  createSeriesRegion({
    ...createPointShape({ x: 520, y: 860 }, 40),
    id: 'screen',
    name: 'Screen',
    imageSize: SIZE,
  }),
  createSeriesRegion({ ...createRectangle(190, 700, 330, 810), id: 'wall', name: 'Wall', imageSize: SIZE }),
];

/** A day's arc with passing clouds. */
function getDaylightFactor(index: number, count: number) {
  const fraction = (index + 0.5) / count;
  return (0.08 + 1.6 * Math.sin(Math.PI * fraction) ** 2) * (1 - 0.45 * Math.sin(fraction * 23) ** 8);
}

function linkShotFiles(app: AppDriver, sourceId: string, targetId: string) {
  const getPath = (id: string, file: string) => app.storage.resolvePath(getSessionPath(id, file));
  mkdirSync(getPath(targetId, PREVIEWS_DIRECTORY), { recursive: true });
  for (const file of SHOT_FILES) linkSync(getPath(sourceId, file), getPath(targetId, file));
}

/** Merges one shot and links its files to the others, whose k stands in for the changing daylight. */
function seedDay(
  app: AppDriver,
  timeLapse: TimeLapse,
  regions: Region[],
  changes: Record<number, SessionOptions> = {},
) {
  return app.seed(async (context) => {
    const { store } = context;
    const template = await addSession(context, { ...getShotFields(timeLapse, 0), ...changes[0] });
    store.setRecord('timeLapses', timeLapse);
    regions.forEach((region) => store.setRecord('regions', region));
    for (let index = 0; index < timeLapse.count; index++) {
      if (timeLapse.missedIndexes.includes(index)) continue;
      const shot = { ...template, ...getShotFields(timeLapse, index), keepOriginals: false };
      if (index > 0) linkShotFiles(app, template.id, shot.id);
      store.setRecord(
        'calibrations',
        createShotCalibration(shot.id, getDaylightFactor(index, timeLapse.count)),
      );
      store.setRecord('sessions', { ...shot, calibrationId: shot.id, ...changes[index] });
    }
  });
}

async function waitUntilMeasured(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Measuring shots' })).toBeHidden();
}

async function openMeasuredDay(app: AppDriver, timeLapse: TimeLapse) {
  await seedDay(app, timeLapse, REGIONS);
  await app.open();
  await openSeries(app.page, timeLapse.name);
  await waitUntilMeasured(app.page);
}

test('chart', async ({ app, page, touch, saveScreenshot }) => {
  await openMeasuredDay(app, createSeries(49, { missedIndexes: [14, 15, 36] }));
  await touch.tap(await getPointInside(getChart(page), 0.55));
  await saveScreenshot('series-chart', ['small', 'landscape']);
  await touch.tap(await getPointInside(getChart(page), 0.315));
  await saveScreenshot('series-missed-shot');
});

test('region and scale', async ({ app, page, touch, saveScreenshot }) => {
  await openMeasuredDay(app, createSeries(6));
  const analysis = new AnalysisPage(page, touch, SIZE);
  await page.getByRole('button', { name: /^Screen: / }).tap();
  await page.getByText('Median').waitFor();
  await saveScreenshot('series-region', ['small', 'landscape']);
  await analysis.selectTool('Scale');
  await page.getByRole('button', { name: /^Minimum/ }).waitFor();
  await saveScreenshot('series-scale', ['small', 'landscape']);
});

test('export', async ({ app, page, saveScreenshot }) => {
  await openMeasuredDay(app, createSeries(24));
  await getButton(page, 'Export series').tap();
  await saveScreenshot('series-export');
  await page.getByRole('button', { name: /^False-color images/ }).tap();
  await saveScreenshot('series-export-progress');
  await getButton(page, 'Cancel').tap();
  await app.receiveSharedFile(() => page.getByRole('button', { name: /^Table/ }).tap());
  await saveScreenshot('series-export-done');
  await getButton(page, 'Done').tap();
  await app.setControls({ faults: { isStorageFull: true } });
  await getButton(page, 'Export series').tap();
  await page.getByRole('button', { name: /^Table/ }).tap();
  await page.getByRole('alert').first().waitFor();
  await saveScreenshot('series-export-failure', ['small', 'landscape']);
});

test('no regions, then drawing and measuring one', async ({ app, page, touch, saveScreenshot }) => {
  const timeLapse = createSeries(120, { intervalSec: 300, missedIndexes: [30] });
  await seedDay(app, timeLapse, []);
  await app.open();
  await openSeries(page, timeLapse.name);
  await touch.tap(await getPointInside(getChart(page), 0.4));
  await saveScreenshot('series-no-regions');

  const analysis = new AnalysisPage(page, touch, SIZE);
  await getButton(page, 'Add region').tap();
  await analysis.tapPixels({ x: 500, y: 500 }, { x: 1000, y: 500 }, { x: 1000, y: 900 });
  await saveScreenshot('series-drawing');
  await getButton(page, 'Close outline').tap();
  await getButton(page, 'Show in chart').tap();
  await saveScreenshot('series-measuring');
});

test('clipping, mixed calibration, another orientation and an unreadable shot', async ({
  app,
  page,
  touch,
  saveScreenshot,
}) => {
  const timeLapse = createSeries(10, { missedIndexes: [7] });
  await seedDay(app, timeLapse, REGIONS, {
    0: { lightFactor: 8 },
    2: { calibrationId: null },
    5: { width: SIZE.height, height: SIZE.width },
  });
  rmSync(app.storage.resolvePath('sessions/shot-8/image.hdr'));
  await app.open();
  await openSeries(page, timeLapse.name);
  await waitUntilMeasured(page);
  await saveScreenshot('series-warnings');
  await new AnalysisPage(page, touch, SIZE).dragSheet(-300);
  await saveScreenshot('series-warnings-expanded', ['small']);
});

test('no ready shot', async ({ app, page, saveScreenshot }) => {
  const timeLapse = createSeries(3, {
    state: 'scheduled',
    completed: 0,
    startAt: '2099-03-20T08:00:00.000+01:00',
  });
  await app.seed(({ store }) => store.setRecord('timeLapses', timeLapse));
  await app.open();
  await getRow(page, timeLapse.name).tap();
  await tapAnalyze(page);
  await saveScreenshot('series-no-shot', ['landscape']);
});

import type { Page } from '@playwright/test';

import { createTimestamp } from '../../src/domain/dateTime';
import { getHdrImage } from '../../src/workflows/storagePaths';
import { AnalysisPage } from '../acceptance/support/AnalysisPage';
import type { AppDriver } from '../acceptance/support/AppDriver';
import type { Touchscreen } from '../acceptance/support/Touchscreen';
import type { SessionOptions } from '../support/addSession';
import { expect, getPointInside, test } from './support/fixtures';

const NAME = 'Studio, desk 4';
const WINDOW_CORNERS = [
  { x: 810, y: 470 },
  { x: 1110, y: 440 },
  { x: 1110, y: 900 },
  { x: 810, y: 895 },
];
const SCREEN_CENTER = { x: 530, y: 860 };

async function openAnalysis(app: AppDriver, touch: Touchscreen, options: SessionOptions = {}) {
  const session = await app.addSession({ name: NAME, ...options });
  await app.seed(({ store }) =>
    store.setRecord('calibrations', {
      id: 'calibration',
      sessionId: session.id,
      source: 'meter',
      factorK: 1.08,
      r2: null,
      maePct: null,
      createdAt: createTimestamp(),
      profile: null,
    }),
  );
  await app.open();
  const analysis = new AnalysisPage(app.page, touch, session);
  await analysis.open(NAME);
  return { analysis, session };
}

async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).tap();
}

// Each test renders the map in software many times.
test.slow();

test('picker, loading and load failure', async ({ app, page, saveScreenshot }) => {
  const session = await app.addSession({ name: NAME });
  await app.storage.fileSystem.writeFile(getHdrImage({ ...session, hdrPath: session.hdrPath! }).hdrPath, '');
  await app.open();
  await tapButton(page, 'Analyze');
  await saveScreenshot('analysis-picker');
  await tapButton(page, /^Studio/);
  await expect(page.getByText('This session did not open')).toBeVisible();
  await saveScreenshot('analysis-load-failure');

  await tapButton(page, 'Choose another session');
  await page.evaluate(() => {
    window.preview.services.engine.openImage = () => new Promise(() => undefined);
  });
  await tapButton(page, /^Studio/);
  await saveScreenshot('analysis-loading');
});

test('scale and readout', async ({ app, page, touch, saveScreenshot }) => {
  const { analysis } = await openAnalysis(app, touch, { calibrationId: 'calibration' });
  await analysis.tapPixels({ x: 870, y: 590 });
  await expect(analysis.readout).toBeVisible();
  await saveScreenshot('analysis-readout', ['small', 'landscape']);
  await analysis.waitForSheet();

  await analysis.enterRange('0', '5000');
  await saveScreenshot('analysis-invalid-range', ['small']);
  await tapButton(page, 'Cancel');

  await page.getByRole('radio', { name: 'Linear' }).tap();
  await page.getByRole('radio', { name: 'Viridis' }).tap();
  await analysis.enterRange('0', '1200');
  await saveScreenshot('analysis-linear');

  await page.getByRole('radio', { name: 'Original' }).tap();
  await analysis.dragSheet(300);
  await saveScreenshot('analysis-original');
});

test('clipped pixels', async ({ app, page, touch, saveScreenshot }) => {
  const { analysis, session } = await openAnalysis(app, touch, { lightLevel: 'sunlit' });
  await page.getByRole('radio', { name: 'Coverage' }).tap();
  await saveScreenshot('analysis-coverage', ['small']);

  await analysis.dragSheet(-300);
  await tapButton(page, /^Brightest pixel/);
  await page.getByRole('radio', { name: 'False color' }).tap();
  await expect(analysis.readout).toContainText('clipped');
  await saveScreenshot('analysis-readout-clipped');

  await analysis.selectTool('Point');
  await analysis.tapPixels(session.summary!.maxPosition);
  await saveScreenshot('analysis-point-clipped', ['small']);

  await analysis.selectTool('Glare');
  await analysis.enterIlluminance('6500');
  await saveScreenshot('analysis-glare-clipped');
});

test('regions', async ({ app, page, touch, saveScreenshot }) => {
  const { analysis } = await openAnalysis(app, touch, { calibrationId: 'calibration' });
  await analysis.selectTool('Point');
  await saveScreenshot('analysis-point-drawing');
  await tapButton(page, /^Saved regions/);
  await saveScreenshot('analysis-regions-empty');
  await tapButton(page, 'Done');
  await touch.tap(await getPointInside(page.getByRole('slider', { name: 'Radius' }), 0.7));
  await analysis.tapPixels(SCREEN_CENTER);
  await analysis.renameRegion('Screen');
  await saveScreenshot('analysis-point', ['small']);

  await analysis.selectTool('Polygon');
  await analysis.tapPixels(...WINDOW_CORNERS);
  await saveScreenshot('analysis-polygon-drawing');
  await tapButton(page, 'Close outline');
  await analysis.renameRegion('Window');
  await saveScreenshot('analysis-polygon', ['small', 'landscape']);
  await analysis.waitForSheet();

  const corner = await analysis.getPosition(WINDOW_CORNERS[3]!);
  await touch.press(corner);
  await touch.move({ x: corner.x - 10, y: corner.y - 10 });
  await saveScreenshot('analysis-loupe');
  await touch.release();

  await analysis.selectTool('Line');
  await analysis.tapPixels({ x: 90, y: 560 });
  await saveScreenshot('analysis-line-drawing');
  await analysis.tapPixels({ x: 720, y: 640 });
  await touch.tap(await getPointInside(page.getByRole('slider', { name: 'Luminance profile' }), 0.7, 0.3));
  await saveScreenshot('analysis-line', ['small', 'landscape']);
  await analysis.waitForSheet();

  await tapButton(page, /^Saved regions/);
  await tapButton(page, 'Actions for Screen');
  await page.getByRole('menuitem', { name: 'Use as reference' }).tap();
  await saveScreenshot('analysis-regions', ['small']);
});

test('glare', async ({ app, page, touch, saveScreenshot }) => {
  const { analysis } = await openAnalysis(app, touch, { calibrationId: 'calibration' });
  await analysis.selectTool('Glare');
  await expect(page.getByRole('button', { name: 'Enter lux reading' })).toBeVisible();
  await saveScreenshot('analysis-glare-no-reading');
  await analysis.enterIlluminance('2400');
  await saveScreenshot('analysis-glare', ['small', 'landscape']);
  await analysis.waitForSheet();
  await analysis.dragSheet(-300);
  await saveScreenshot('analysis-glare-sources');
  await tapButton(page, /^Threshold/);
  await saveScreenshot('analysis-glare-threshold');
});

test('glare without a field of view', async ({ app, touch, saveScreenshot }) => {
  const { analysis } = await openAnalysis(app, touch, { view: null });
  await analysis.selectTool('Glare');
  await saveScreenshot('analysis-glare-view-unknown');
});

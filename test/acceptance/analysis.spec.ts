import type { Locator, Page } from '@playwright/test';

import colorRamps from '../../src/domain/colorRamps.json';
import type { Point, Size } from '../../src/domain/geometry';
import type { Session } from '../../src/domain/records/session';
import { getPreviewPaths } from '../../src/workflows/storagePaths';
import { addSceneSession } from '../support/addSceneSession';
import { AnalysisPage } from './support/AnalysisPage';
import type { AppDriver } from './support/AppDriver';
import { expect, getPointInside, test } from './support/fixtures';
import type { Touchscreen } from './support/Touchscreen';

const SIZE = { width: 300, height: 300 };

/** RGBE stores these four values to three significant digits. */
const QUADRANTS = {
  topLeft: { cdm2: 22.5, pixel: { x: 75, y: 110 } },
  topRight: { cdm2: 89.8, pixel: { x: 225, y: 110 } },
  bottomLeft: { cdm2: 359, pixel: { x: 75, y: 240 } },
  bottomRight: { cdm2: 1437, pixel: { x: 225, y: 240 } },
};
const { topLeft, topRight, bottomLeft, bottomRight } = QUADRANTS;

function getQuadrantCdm2({ x, y }: Point) {
  if (y < 150) return x < 150 ? topLeft.cdm2 : topRight.cdm2;
  return x < 150 ? bottomLeft.cdm2 : bottomRight.cdm2;
}

async function openScene(
  app: AppDriver,
  touch: Touchscreen,
  fields: Size & Partial<Session> = SIZE,
  getCdm2 = getQuadrantCdm2,
) {
  const session = await app.seed((context) => addSceneSession(context, fields, getCdm2));
  await app.open();
  const analysis = new AnalysisPage(app.page, touch, session);
  await analysis.open(session.name);
  return analysis;
}

/** Returns the color of `cdm2` on a log scale from `min` to `max`. */
function getLogColor(ramp: keyof typeof colorRamps, cdm2: number, min: number, max: number) {
  return colorRamps[ramp][Math.floor((Math.log(cdm2 / min) / Math.log(max / min)) * 256)];
}

function listAttributes(locator: Locator, name: string) {
  return locator.evaluateAll(
    (elements, attribute) => elements.map((element) => element.getAttribute(attribute)),
    name,
  );
}

function getStat(page: Page, label: string, value: string) {
  return page.getByLabel(`${label}: ${value}`, { exact: true });
}

test('acceptance check 6: tapping a pixel of an uncalibrated session shows its value as estimated', async ({
  app,
  touch,
}) => {
  const analysis = await openScene(app, touch);

  await analysis.tapPixels(bottomLeft.pixel);

  await expect(analysis.readout).toHaveAccessibleName('359 cd/m², estimated');
  await expect(analysis.readout.getByText('estimated')).toBeVisible();
});

test('acceptance check 8: Viridis on a log scale recolors the histogram and legend, and the markers match min and max', async ({
  app,
  page,
  touch,
}) => {
  const analysis = await openScene(app, touch);
  await page.getByRole('radio', { name: 'Linear' }).tap();

  await page.getByRole('radio', { name: 'Viridis' }).tap();
  await page.getByRole('radio', { name: 'Log', exact: true }).tap();
  await analysis.enterRange('10', '1000');

  await expect(page.getByRole('textbox')).toHaveCount(0);
  const legend = page.getByTestId('legend');
  for (const [name, label] of [
    ['Lower range marker', '10'],
    ['Upper range marker', '1,000'],
  ] as const) {
    const marker = page.getByRole('slider', { name });
    await expect(marker).toHaveAttribute('aria-valuetext', `${label} cd/m²`);
    const tick = await getPointInside(legend.getByText(label, { exact: true }));
    expect((await getPointInside(marker)).x).toBeCloseTo(tick.x, 0);
  }

  const legendColors = await listAttributes(legend.locator('stop'), 'stop-color');
  expect(colorRamps.viridis).toEqual(expect.arrayContaining(legendColors));
  expect([legendColors[0], legendColors.at(-1)]).toEqual(['#440154', '#fde725']);

  // The brightest quadrant lies above the range, so its bar is gray.
  const barColors = await listAttributes(page.getByTestId('histogram-bars').locator('rect'), 'fill');
  expect(colorRamps.viridis).toEqual(expect.arrayContaining(barColors.slice(0, 3)));
  expect(colorRamps.viridis).not.toContain(barColors.at(-1));

  for (const { cdm2, pixel } of [topLeft, topRight, bottomLeft]) {
    const position = await analysis.getPosition(pixel);
    await expect.poll(() => analysis.readColor(position)).toBe(getLogColor('viridis', cdm2, 10, 1000));
  }
});

test('acceptance check 9: a polygon of four vertices shows statistics and a histogram, and deleting it empties the list', async ({
  app,
  page,
  touch,
}) => {
  const analysis = await openScene(app, touch);

  // 150 of the 200 columns lie in the bottom-left quadrant.
  await analysis.drawPolygon({ x: 0, y: 170 }, { x: 199, y: 170 }, { x: 199, y: 270 }, { x: 0, y: 270 });

  await expect(getStat(page, 'Mean', '629')).toBeVisible();
  await expect(getStat(page, 'Median', '359')).toBeVisible();
  await expect(getStat(page, 'Min', '359')).toBeVisible();
  await expect(getStat(page, 'Max', '1,440')).toBeVisible();
  await expect(getStat(page, 'Std. dev.', '467')).toBeVisible();
  await expect(getStat(page, 'Clipped', '0%')).toBeVisible();
  const barHeights = await listAttributes(page.getByTestId('histogram-bars').locator('rect'), 'height');
  expect(Number(barHeights[0]) / Number(barHeights.at(-1))).toBeCloseTo(3, 1);

  await page.getByRole('button', { name: 'Delete Polygon 1' }).tap();
  await page.getByRole('button', { name: 'Saved regions: 0' }).tap();

  await expect(page.getByText('No saved regions')).toBeVisible();
});

test('the readout and the color belong to the tapped pixel when zoomed and panned', async ({
  app,
  touch,
}) => {
  // The image is wider than its overview, and no pixel equals a neighbor, so only a crop has the right colors.
  const quadrants = Object.values(QUADRANTS);
  const getCdm2 = ({ x, y }: Point) => quadrants[(x % 2) + 2 * (y % 2)]!.cdm2;
  const size = { width: 2600, height: 400 };
  const analysis = await openScene(app, touch, size, getCdm2);
  await analysis.enterRange('10', '2000');
  const center = await analysis.getPosition({ x: 1000, y: 200 });

  await expect(async () => {
    await touch.pinch(center, 40, 280);
    expect((await analysis.getImageBounds()).width / size.width).toBeGreaterThan(8);
  }).toPass();
  await touch.drag(center, { x: center.x + 70, y: center.y - 45 });

  const bounds = await analysis.getImageBounds();
  const scale = bounds.width / size.width;
  const pixel = { x: Math.floor((200 - bounds.x) / scale), y: Math.floor((380 - bounds.y) / scale) };
  const position = await analysis.getPosition(pixel);
  await expect
    .poll(() => analysis.readColor(position))
    .toBe(getLogColor('inferno', getCdm2(pixel), 10, 2000));
  await analysis.tapPixels(pixel);
  await expect(app.page.getByLabel(`Pixel ${pixel.x}, ${pixel.y}`)).toBeVisible();
  const expectedValue = getCdm2(pixel).toLocaleString('en-US', { maximumSignificantDigits: 3 });
  await expect(analysis.readout).toHaveAccessibleName(`${expectedValue} cd/m², estimated`);
});

test('a double tap zooms in on the tapped pixel', async ({ app, touch }) => {
  const analysis = await openScene(app, touch);
  const { width } = await analysis.getImageBounds();
  const position = await analysis.getPosition(bottomRight.pixel);

  await Promise.all([touch.tap(position), touch.tap(position)]);

  await expect.poll(async () => (await analysis.getImageBounds()).width).toBeCloseTo(width * 4, 0);
  expect((await analysis.getPosition(bottomRight.pixel)).x).toBeCloseTo(position.x, -1);
});

test('the map follows a range handle before it is released', async ({ app, page, touch }) => {
  const analysis = await openScene(app, touch);
  const position = await analysis.getPosition(bottomLeft.pixel);
  const handle = await getPointInside(page.getByRole('slider', { name: 'Upper range marker' }));

  await touch.press(handle);
  await touch.move({ x: 195, y: handle.y });

  await expect.poll(() => analysis.readColor(position)).toBe(colorRamps.inferno.at(-1));
  await touch.release();
});

test('an invalid range is refused and leaves the limits unchanged', async ({ app, page, touch }) => {
  const analysis = await openScene(app, touch);

  await analysis.enterRange('500', '100');

  await expect(page.getByText('The minimum must be below the maximum.')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await expect(page.getByRole('button', { name: 'Minimum: 22.5' })).toBeVisible();
});

test('dragging the end of a line updates its average, which survives a relaunch', async ({
  app,
  page,
  touch,
}) => {
  const analysis = await openScene(app, touch);
  await analysis.selectTool('Line');
  await analysis.tapPixels({ x: 20, y: 240 }, bottomRight.pixel);
  await expect(getStat(page, 'Max', '1,440')).toBeVisible();

  await touch.drag(
    await analysis.getPosition(bottomRight.pixel),
    await analysis.getPosition({ x: 120, y: 240 }),
  );

  await expect(getStat(page, 'Average', '359')).toBeVisible();
  await page.getByRole('button', { name: /^Saved regions/ }).tap();
  await expect(page.getByRole('button', { name: 'Line 1, Mean 359 cd/m²' })).toBeVisible();
  await app.relaunch();
  await analysis.open('Scene');
  await page.getByRole('button', { name: 'Select Line 1' }).tap();
  await expect(getStat(page, 'Max', '359')).toBeVisible();
});

test('scrubbing the profile moves a marker along the line', async ({ app, page, touch }) => {
  const analysis = await openScene(app, touch);
  await analysis.selectTool('Line');
  await analysis.tapPixels({ x: 50, y: 240 }, { x: 250, y: 240 });
  const chart = page.getByRole('slider', { name: 'Luminance profile' });

  await touch.drag(await getPointInside(chart, 0.2), await getPointInside(chart, 0.75));

  await expect(chart).toHaveAttribute('aria-valuetext', '1,440 cd/m² at 150 px');
  const expectedPosition = await analysis.getPosition({ x: 200, y: 240 });
  await expect
    .poll(async () => (await getPointInside(page.getByTestId('profile-marker'))).x)
    .toBeCloseTo(expectedPosition.x, -1);
});

test('glare highlights a source on the line of sight and rates it from a lux reading', async ({
  app,
  page,
  touch,
}) => {
  const view = { projection: 'perspective', horizontalDeg: 60, verticalDeg: 60 } as const;
  const isInSource = ({ x, y }: Point) => x >= 120 && x < 180 && y >= 120 && y < 180;
  const analysis = await openScene(app, touch, { ...SIZE, view }, (pixel) =>
    isInSource(pixel) ? 11_500 : 89.8,
  );
  await analysis.selectTool('Glare');

  await analysis.enterIlluminance('1 000');

  // The square's half side is a = 0.2 tan 30°, so ω = 4 asin(a² / (1 + a²)) = 0.0526 sr. With a position index of 1,
  // DGP = 5.87e-5 · 1000 + 0.0918 log10(1 + 11500² ω / 1000^1.87) + 0.16 = 0.334.
  await expect(page.getByLabel('DGP: 0.33, Imperceptible')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Source 1: 11,500 cd/m², 0.0526 sr' })).toBeAttached();
  await expect(page.getByText('Sources outside the frame are not counted.')).toBeVisible();
  const inside = await analysis.getPosition({ x: 128, y: 128 });
  await expect.poll(() => analysis.readColor(inside)).toBe('#ffb547');
  expect(await analysis.readColor(await analysis.getPosition({ x: 100, y: 128 }))).toMatch(/^#(..)\1\1$/);
});

test('Brightest pixel reads the maximum and lowers the sheet to show it', async ({ app, page, touch }) => {
  const analysis = await openScene(app, touch, SIZE, ({ x, y }) => (x === 40 && y === 250 ? 1437 : 89.8));
  await analysis.dragSheet(-300);

  await page.getByRole('button', { name: 'Brightest pixel: 1,440 cd/m²' }).tap();

  await expect(page.getByLabel('Pixel 40, 250')).toBeVisible();
  await expect(analysis.readout).toHaveAccessibleName('1,440 cd/m², estimated');
  await expect(page.getByRole('slider', { name: 'Tool panel' })).toHaveAttribute(
    'aria-valuetext',
    'Half open',
  );
});

test('a session with a missing overview shows its map after a repair', async ({ app, page }) => {
  const session = await app.seed((context) => addSceneSession(context, SIZE, getQuadrantCdm2));
  await app.storage.fileSystem.remove(getPreviewPaths(session.id).overviewPath);
  await app.open();
  await page.getByRole('button', { name: 'Analyze' }).tap();
  await page.getByRole('button', { name: /^Scene/ }).tap();

  await page.getByRole('button', { name: 'Repair session' }).tap();
  await page.getByRole('button', { name: 'Analyze', exact: true }).tap();

  await expect(page.getByRole('img', { name: 'False-color map' })).toBeVisible();
});

test('scrolling a tool into view does not move the sheet', async ({ app, page, touch }) => {
  await openScene(app, touch);
  const tab = page.getByRole('tab', { name: 'Line' });
  const expectedPosition = await getPointInside(tab);

  await tab.evaluate((element) => element.scrollIntoView({ block: 'start' }));

  expect(await getPointInside(tab)).toEqual(expectedPosition);
});

import { AnalysisPage } from './support/AnalysisPage';
import { addPoint, placePoint, SPOTS } from './support/calibration';
import { captureSession } from './support/captureSession';
import { expect, getPointInside, test as baseTest } from './support/fixtures';
import { getButton, getRow } from './support/locators';

/** `map` is the Calibration screen of a session named Office. */
const test = baseTest.extend<{ map: AnalysisPage }>({
  map: async ({ app, page, touch }, provide) => {
    const session = await app.addSession({ name: 'Office' });
    await app.open();
    await getButton(page, 'Calibrate').tap();
    await getRow(page, 'Office').tap();
    await provide(new AnalysisPage(page, touch, session));
  },
});

async function readNumber(locator) {
  const label = await locator.getAttribute('aria-label');
  return Number(/\d[\d,]*(\.\d+)?/.exec(label)[0].replaceAll(',', ''));
}

async function readMeanCdm2(page) {
  return readNumber(page.getByLabel(/^Mean:/));
}

test('acceptance check 7: three meter points show k, R² and errors, and the readout becomes calibrated', async ({
  page,
  map,
}) => {
  await addPoint(page, map, SPOTS.tealWall, 2);
  await addPoint(page, map, SPOTS.desk, 2);
  const pillarEstimateCdm2 = await placePoint(page, map, SPOTS.pillar);
  await page.getByRole('textbox', { name: 'Meter reading' }).fill(` ${2 * pillarEstimateCdm2} `);
  await getButton(page, 'Save point').tap();

  await getButton(page, 'Apply').tap();

  expect(await readNumber(page.getByLabel(/^Factor k:/))).toBeCloseTo(2, 1);
  await expect(page.getByLabel('R²: 1.000')).toBeVisible();
  await expect(page.getByLabel(/^Mean error: 0\.\d%/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Point \d, .* error [+-]?0\.\d%$/ })).toHaveCount(3);
  await getButton(page, 'Analyze').tap();
  await expect(page.getByRole('tab', { name: 'Scale' })).toBeVisible();
  await map.tapPixels(SPOTS.pillar);
  await expect(map.readout).toContainText('calibrated');
  expect((await readNumber(map.readout)) / (2 * pillarEstimateCdm2)).toBeCloseTo(1, 1);
});

test('Apply offers to leave out the point that disagrees with the others', async ({ page, map }) => {
  await addPoint(page, map, SPOTS.tealWall, 1);
  await addPoint(page, map, SPOTS.pillar, 1);
  await addPoint(page, map, SPOTS.desk, 3);

  await getButton(page, 'Apply').tap();
  await expect(page.getByRole('heading', { name: 'Leave out point 3?' })).toBeVisible();
  await getButton(page, 'Leave out and apply').tap();

  await expect(page.getByText(/^Applied/)).toBeVisible();
  expect(await readNumber(page.getByLabel(/^Factor k:/))).toBeCloseTo(1, 1);
});

test('points that were not applied are kept after a relaunch', async ({ app, page, map }) => {
  await addPoint(page, map, SPOTS.pillar, 1.2);

  await app.relaunch();

  await getButton(page, 'Calibrate').tap();
  await getRow(page, 'Office').tap();
  await expect(getRow(page, 'Point 1')).toBeVisible();
});

test('dragging a point measures its new position', async ({ page, touch, map }) => {
  await addPoint(page, map, SPOTS.tealWall, 1);
  const wallFactorK = await readNumber(page.getByLabel(/^Factor k:/));

  await touch.drag(await getPointInside(page.getByLabel('Marker 1')), await map.getPosition(SPOTS.desk));
  await getButton(page, 'Save point').tap();

  expect(await readNumber(page.getByLabel(/^Factor k:/))).toBeLessThan(wallFactorK / 2);
});

test('leaving with a typed reading asks first', async ({ page, map }) => {
  await placePoint(page, map, SPOTS.pillar);
  await page.getByRole('textbox', { name: 'Meter reading' }).fill('120');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Discard').tap();

  await expect(page.getByRole('heading', { name: 'Sessions' })).toBeVisible();
});

test('Clear returns a session to its estimated values', async ({ page, map }) => {
  await getButton(page, 'Back').tap();
  await getRow(page, 'Office').tap();
  const estimatedMeanCdm2 = await readMeanCdm2(page);
  await getButton(page, 'Calibrate').tap();
  await addPoint(page, map, SPOTS.pillar, 2);
  await getButton(page, 'Apply').tap();

  await getButton(page, 'Clear').tap();
  await getButton(page.getByRole('dialog'), 'Clear').tap();

  await getButton(page, 'Back').tap();
  await expect(page.getByText('Estimated').filter({ visible: true })).toBeVisible();
  expect(await readMeanCdm2(page)).toBe(estimatedMeanCdm2);
});

test('a profile calibrates a new capture, which names it', async ({ app, page, map }) => {
  await addPoint(page, map, SPOTS.pillar, 2);
  await getButton(page, 'Apply').tap();
  await getRow(page, 'Save as profile').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Class meter');
  await getButton(page, 'Save').tap();
  await page.getByRole('switch', { name: 'Use for new captures' }).tap();
  await app.relaunch({ camera: { frameSize: 'tiny' } });

  await (await captureSession(page)).tap();

  await expect(page.getByText(/^k = [12]\.\d+, “Class meter”, /)).toBeVisible();
});

import { AnalysisPage } from '../acceptance/support/AnalysisPage';
import { addPoint, placePoint, SPOTS } from '../acceptance/support/calibration';
import { getButton, getRow } from '../acceptance/support/locators';
import { expect, test } from './support/fixtures';

test('without sessions', async ({ app, page, saveScreenshot }) => {
  await app.open();
  await getButton(page, 'Calibrate').tap();
  await saveScreenshot('calibration-picker-empty');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();
  await getRow(page, 'Calibration profiles').tap();
  await saveScreenshot('calibration-profiles-empty');
});

test('rejected point', async ({ app, page, touch, saveScreenshot }) => {
  const session = await app.addSession({ name: 'Studio, desk 4', lightFactor: 100 });
  await app.open();
  await getButton(page, 'Calibrate').tap();
  await getRow(page, session.name).tap();
  await placePoint(page, new AnalysisPage(page, touch, session), { x: 620, y: 570 });
  await expect(page.getByRole('alert')).toContainText('clipped');
  await saveScreenshot('calibration-point-rejected');
});

test('points and profiles', async ({ app, page, touch, saveScreenshot }) => {
  const session = await app.addSession({ name: 'Studio, desk 4' });
  const map = new AnalysisPage(page, touch, session);
  await app.open();
  await getButton(page, 'Calibrate').tap();
  await saveScreenshot('calibration-picker');
  await getRow(page, session.name).tap();
  await expect(map.image).toBeVisible();
  await saveScreenshot('calibration-no-points');

  const estimatedCdm2 = await placePoint(page, map, SPOTS.pillar);
  await page.getByRole('textbox', { name: 'Meter reading' }).fill((estimatedCdm2 * 1.1).toFixed(0));
  await saveScreenshot('calibration-reading', ['small', 'landscape']);
  await getButton(page, 'Save point').tap();
  await saveScreenshot('calibration-one-point');
  await addPoint(page, map, SPOTS.tealWall, 1.18);
  await addPoint(page, map, SPOTS.desk, 1.13);
  await saveScreenshot('calibration-three-points', ['small', 'landscape']);
  await addPoint(page, map, SPOTS.lintel, 1.8);
  await saveScreenshot('calibration-outlier');

  await getButton(page, 'Apply').tap();
  await saveScreenshot('calibration-outlier-question');
  await getButton(page, 'Leave out and apply').tap();
  await saveScreenshot('calibration-applied');
  await page.getByText(/^Points in the band/).scrollIntoViewIfNeeded();
  await saveScreenshot('calibration-plot');

  await getRow(page, 'Save as profile').tap();
  await getButton(page, 'Save').tap();
  await getButton(page, 'Back').tap();
  await getRow(page, 'Use a profile').tap();
  await saveScreenshot('calibration-profiles');
});

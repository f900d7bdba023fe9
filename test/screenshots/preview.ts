import { expect, test, VIEWPORTS } from './support/fixtures';

test.use({ viewport: VIEWPORTS.desktop, deviceScaleFactor: 1 });

test('control panel', async ({ app, page, saveScreenshot }) => {
  await page.goto(app.getUrl());
  await expect(page.getByTestId('watch')).toBeVisible();
  await saveScreenshot('preview-control-panel');
});

import { expect, test, VIEWPORTS } from './support/fixtures';

test.use({ viewport: VIEWPORTS.desktop });

test('the watch triggers a capture from the Sessions screen', async ({ app, page }) => {
  await page.goto(app.getUrl({ camera: { frameSize: 'tiny' } }));
  const watch = page.getByTestId('watch');
  await watch.getByRole('button', { name: 'Trigger' }).click();

  await expect(watch.getByText('Captured')).toBeVisible();
  await expect(page.frameLocator('iframe').getByRole('button', { name: /^Session 1/ })).toBeVisible();
});

test('the watch shows progress and stops the capture', async ({ app, page }) => {
  await page.goto(app.getUrl({ camera: { frameSize: 'tiny', frameDelayMs: 1500 } }));
  const watch = page.getByTestId('watch');
  await watch.getByRole('button', { name: 'Trigger' }).click();
  await expect(watch.getByText(/^[12]\/\d$/)).toBeVisible();
  await watch.getByRole('button', { name: 'Stop' }).click();

  await expect(watch.getByText('Stopped')).toBeVisible();
  await expect(page.frameLocator('iframe').getByText('No sessions yet')).toBeVisible();
});

test('the watch asks to open the app when the phone locks', async ({ app, page }) => {
  await page.goto(app.getUrl());
  const watch = page.getByTestId('watch');
  await expect(watch.getByText('Ready')).toBeVisible();
  await page.getByLabel('Locked').click();

  await expect(watch.getByText('Open the app on your phone')).toBeVisible();
});

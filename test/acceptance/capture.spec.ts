import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).first();
}

test('acceptance check 2: a denied camera permission shows an explanation and a settings button', async ({
  app,
  page,
}) => {
  await app.open({ camera: { permission: 'denied' } });

  await getButton(page, 'Capture').tap();

  await expect(page.getByText('The app needs the camera to capture exposure brackets.')).toBeVisible();
  await getButton(page, 'Open settings').tap();
  expect(await page.evaluate(() => window.preview.services.camera.getOpenSettingsCount())).toBe(1);
});

test('acceptance check 3: the shutter counts frames and the 12 MP session becomes ready with a viewable HDR', async ({
  app,
  page,
}) => {
  await app.open({ camera: { frameSize: 'full', frameDelayMs: 600 } });
  await getButton(page, 'Capture').tap();
  await expect(page.getByRole('radio', { name: 'Wide', exact: true })).toBeChecked();

  await getButton(page, 'Shutter').tap();

  await page.getByText(/^Frame 1 of \d$/).waitFor({ timeout: 120_000 });
  await page.getByText(/^Frame 2 of \d$/).waitFor();
  await expect(page.getByText('Estimated', { exact: true })).toBeVisible({ timeout: 150_000 });
  await page.getByRole('button', { name: /^Session 1,/ }).tap();
  await expect(page.getByText(/3,?024 × 4,?032/)).toBeVisible();
  const image = page.locator('img[src*="tone-mapped"]').last();
  await expect(image).toHaveJSProperty('naturalHeight', 2048);
});

test('shows the viewfinder after the permission is granted in the system settings', async ({ app, page }) => {
  await app.open({ camera: { permission: 'denied' } });
  await getButton(page, 'Capture').tap();
  await getButton(page, 'Open settings').tap();

  await app.setControls({ phone: { isLocked: true }, camera: { permission: 'granted' } });
  await app.setControls({ phone: { isLocked: false } });

  await expect(getButton(page, 'Shutter')).toBeVisible();
});

test('hides the lens picker and the RAW toggle on a phone with one lens and no RAW', async ({
  app,
  page,
}) => {
  await app.open({ camera: { lensSet: 'oneLensWithoutRaw' } });

  await getButton(page, 'Capture').tap();

  await expect(getButton(page, 'Shutter')).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Lens' })).toBeHidden();
  await expect(page.getByRole('switch', { name: 'RAW' })).toBeHidden();
});

test('captures the bracket from the editor', async ({ app, page }) => {
  await app.open({ camera: { frameSize: 'tiny', frameDelayMs: 500 } });
  await getButton(page, 'Capture').tap();
  await getButton(page, 'Edit bracket').tap();
  await getButton(page, 'Decrease frames').tap();
  await getButton(page, 'Decrease frames').tap();
  await getButton(page, 'Use bracket').tap();

  await getButton(page, 'Shutter').tap();

  await expect(page.getByText(/^Frame \d of 5$/)).toBeVisible();
});

test('Stop leaves no session', async ({ app, page }) => {
  await app.open({ camera: { frameSize: 'tiny', frameDelayMs: 1000 } });
  await getButton(page, 'Capture').tap();
  await getButton(page, 'Shutter').tap();
  await page.getByText(/^Frame \d/).waitFor();

  await getButton(page, 'Stop').tap();

  await expect(getButton(page, 'Shutter')).toBeVisible();
  await getButton(page, 'Close').tap();
  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('Retry captures again after a failure in the middle of the bracket', async ({ app, page }) => {
  await app.open({ camera: { frameSize: 'tiny', fault: 'failsMidBracket' } });
  await getButton(page, 'Capture').tap();
  await getButton(page, 'Shutter').tap();
  await expect(page.getByRole('alert')).toContainText('could not finish the bracket');
  await app.setControls({ camera: { fault: 'none' } });

  await page.getByRole('alert').getByRole('button', { name: 'Retry' }).tap();

  await expect(page.getByText('Estimated', { exact: true })).toBeVisible();
});

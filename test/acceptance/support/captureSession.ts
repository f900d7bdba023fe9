import { expect, type Page } from '@playwright/test';

/** From the Sessions screen, captures one bracket and waits until the session is ready. Returns its row. */
export async function captureSession(page: Page) {
  const readyRows = page.getByRole('button').filter({ hasText: /Estimated|Calibrated/ });
  const captureButton = page.getByRole('button', { name: 'Capture', exact: true }).first();
  await captureButton.waitFor();
  const previousCount = await readyRows.count();

  await captureButton.tap();
  await page.getByRole('button', { name: 'Shutter', exact: true }).tap();

  await expect(readyRows).toHaveCount(previousCount + 1, { timeout: 150_000 });
  return readyRows.first();
}

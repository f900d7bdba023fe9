import { expect, type Page } from '@playwright/test';

import { getButton } from './locators';

const CAPTURE_TIMEOUT_MS = 150_000;

/** From the Sessions screen, captures one bracket and waits until the session is ready. Returns its row. */
export async function captureSession(page: Page) {
  const readyBadges = page.getByText(/^(Estimated|Calibrated)$/);
  const captureButton = getButton(page, 'Capture').first();
  await captureButton.waitFor();
  const previousCount = await readyBadges.count();

  await captureButton.tap();
  await getButton(page, 'Shutter').tap();

  await expect(readyBadges).toHaveCount(previousCount + 1, { timeout: CAPTURE_TIMEOUT_MS });
  return page.getByRole('button', { name: /, .* · / }).first();
}

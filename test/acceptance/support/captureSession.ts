import { expect, type Page } from '@playwright/test';

import { getButton } from './locators';

const CAPTURE_TIMEOUT_MS = 150_000;

async function listRowLabels(page: Page) {
  const rows = page.getByRole('button', { name: /, .* · / });
  return rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel ?? ''));
}

/** From the Sessions screen, captures one bracket and waits until the session is ready. Returns its row. */
export async function captureSession(page: Page) {
  const readyBadges = page.getByText(/^(Estimated|Calibrated)$/);
  const captureButton = getButton(page, 'Capture').first();
  await captureButton.waitFor();
  const previousCount = await readyBadges.count();
  const previousLabels = await listRowLabels(page);

  await captureButton.tap();
  await getButton(page, 'Shutter').tap();

  await captureButton.waitFor({ timeout: CAPTURE_TIMEOUT_MS });
  await expect(readyBadges).toHaveCount(previousCount + 1, { timeout: CAPTURE_TIMEOUT_MS });
  // The list recycles rows, so the newest one need not be first in the document.
  const newLabel = (await listRowLabels(page)).find((label) => !previousLabels.includes(label));
  return getButton(page, newLabel!);
}

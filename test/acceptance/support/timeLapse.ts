import type { Page } from '@playwright/test';

/** From the Sessions screen, opens Time-lapse setup and waits until the scene is metered. */
export async function openTimeLapseSetup(page: Page) {
  await page.getByRole('button', { name: 'Capture', exact: true }).first().tap();
  await page.getByRole('button', { name: 'Time-lapse', exact: true }).tap();
  await page.getByText('Shortest usable interval').waitFor();
}

export async function fillSchedule(page: Page, { count = '3', hours = '0', minutes = '0', seconds = '0' }) {
  await page.getByLabel('Number of shots').fill(count);
  await page.getByLabel('Hours').fill(hours);
  await page.getByLabel('Minutes').fill(minutes);
  await page.getByLabel('Seconds').fill(seconds);
}

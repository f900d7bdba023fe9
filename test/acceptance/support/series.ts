import { expect, type Page } from '@playwright/test';

import { getButton, getRow } from './locators';

/** Waits for the time-lapse's detail first, because the Sessions screen also has an Analyze button. */
export async function tapAnalyze(page: Page) {
  await getButton(page, 'Export').waitFor();
  await getButton(page, 'Analyze').last().tap();
}

/** From the Sessions screen, opens the analysis of a time-lapse. */
export async function openSeries(page: Page, name: string) {
  await getRow(page, name).tap();
  await tapAnalyze(page);
  await expect(page.getByTestId('map-image')).toBeVisible();
}

export function getChart(page: Page) {
  return page.getByRole('slider', { name: 'Luminance over time' });
}

export function getScrubber(page: Page) {
  return page.getByRole('slider', { name: 'Shot', exact: true });
}

import { expect, type Page } from '@playwright/test';

import { getButton, getRow } from './locators';

/** From the Sessions screen, opens the analysis of a time-lapse. */
export async function openSeries(page: Page, name: string) {
  await getRow(page, name).tap();
  await getButton(page, 'Analyze').last().tap();
  await expect(page.getByTestId('map-image')).toBeVisible();
}

export function getChart(page: Page) {
  return page.getByRole('slider', { name: 'Luminance over time' });
}

export function getScrubber(page: Page) {
  return page.getByRole('slider', { name: 'Shot', exact: true });
}

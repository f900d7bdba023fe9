import { expect, type Page } from '@playwright/test';

import type { Point } from '../../../src/domain/geometry';
import type { AnalysisPage } from './AnalysisPage';
import { getButton } from './locators';

/** Positions in the office scene at 1152×1536. The pillar is even, so one pixel reads like a spot. */
export const SPOTS = {
  tealWall: { x: 200, y: 420 },
  pillar: { x: 770, y: 560 },
  desk: { x: 560, y: 1040 },
  lintel: { x: 700, y: 345 },
};

/** Taps `pixel` on the Calibration screen and returns the estimate that the editor shows. */
export async function placePoint(page: Page, map: AnalysisPage, pixel: Point) {
  await map.tapPixels(pixel);
  const text = await page.getByText(/cd\/m² estimated$/).innerText();
  return Number(text.replace(/[^\d.]/g, '').replace(/\.$/, ''));
}

/** Adds a point whose meter reading is `ratio` times its estimate. */
export async function addPoint(page: Page, map: AnalysisPage, pixel: Point, ratio: number) {
  const estimatedCdm2 = await placePoint(page, map, pixel);
  await page.getByRole('textbox', { name: 'Meter reading' }).fill((estimatedCdm2 * ratio).toFixed(1));
  await getButton(page, 'Save point').tap();
  await expect(getButton(page, 'Apply')).toBeVisible();
}

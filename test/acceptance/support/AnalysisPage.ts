import { expect, type Locator, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Point, Size } from '../../../src/domain/geometry';
import { getPointInside, type TouchPoint, type Touchscreen } from './Touchscreen';

/** Longer than the map waits for the second tap of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
/** A finger that rests this long starts no fling, whose end Chromium would spend the next tap on. */
const FLING_TIMEOUT_MS = 300;

/** Operates the Analysis screen of a session whose image has `imageSize`. */
export class AnalysisPage {
  readonly image: Locator;
  readonly readout: Locator;

  constructor(
    private readonly page: Page,
    private readonly touch: Touchscreen,
    private readonly imageSize: Size,
  ) {
    this.image = page.getByTestId('map-image').filter({ visible: true });
    this.readout = page.getByTestId('readout');
  }

  /** Opens a session from the Sessions screen, through the picker. */
  async open(sessionName: string) {
    await this.page.getByRole('button', { name: 'Analyze' }).tap();
    await this.page.getByRole('button', { name: new RegExp(`^${sessionName}`) }).tap();
    await expect(this.image).toBeVisible();
    await this.waitForSheet();
  }

  async selectTool(name: string) {
    await this.page.getByRole('tab', { name }).tap();
  }

  /** Returns the image's bounds in the viewport once they have stopped changing. */
  async getImageBounds() {
    let bounds = await this.image.boundingBox();
    await expect(async () => {
      const previousBounds = bounds;
      await this.page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
      );
      bounds = await this.image.boundingBox();
      expect(bounds).toEqual(previousBounds);
    }).toPass();
    return bounds!;
  }

  /** Returns the viewport position of the center of an image pixel. */
  async getPosition(pixel: Point): Promise<TouchPoint> {
    const { x, y, width } = await this.getImageBounds();
    const scale = width / this.imageSize.width;
    return { x: x + (pixel.x + 0.5) * scale, y: y + (pixel.y + 0.5) * scale };
  }

  async tapPixels(...pixels: Point[]) {
    for (const pixel of pixels) {
      await this.touch.tap(await this.getPosition(pixel));
      await this.page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
    }
  }

  async drawPolygon(...vertices: Point[]) {
    await this.selectTool('Polygon');
    await this.tapPixels(...vertices);
    await this.page.getByRole('button', { name: 'Close outline' }).tap();
    await expect(this.page.getByRole('button', { name: /^Rename Polygon/ })).toBeVisible();
  }

  async renameRegion(name: string) {
    await this.page.getByRole('button', { name: /^Rename/ }).tap();
    await this.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await this.page.getByRole('button', { name: 'Save', exact: true }).tap();
  }

  async enterRange(minText: string, maxText: string) {
    await this.page.getByRole('button', { name: /^Minimum/ }).tap();
    await this.page.getByRole('textbox', { name: 'Minimum' }).fill(minText);
    await this.page.getByRole('textbox', { name: 'Maximum' }).fill(maxText);
    await this.page.getByRole('button', { name: 'Apply' }).tap();
  }

  async enterIlluminance(text: string) {
    await this.page.getByRole('button', { name: /^(Enter lux reading|Light at the eye)/ }).tap();
    await this.page.getByRole('textbox', { name: 'Vertical illuminance' }).fill(text);
    await this.page.getByRole('button', { name: 'Save', exact: true }).tap();
  }

  /** Waits until a newly mounted sheet is on screen. Scrolling to it earlier would shift its container. */
  async waitForSheet() {
    await expect(this.page.getByRole('tablist')).toBeInViewport({ ratio: 1 });
  }

  /** Drags the sheet by its handle; a negative distance raises it. */
  async dragSheet(distance: number) {
    const handle = this.page.getByRole('slider', { name: 'Tool panel' });
    const start = await getPointInside(handle);
    await this.touch.press(start);
    await this.touch.move({ x: start.x, y: start.y + distance });
    await this.page.waitForTimeout(FLING_TIMEOUT_MS);
    await this.touch.release();
    await expect(handle).toHaveAttribute('aria-valuetext', distance < 0 ? 'Fully open' : 'Collapsed');
    await getPointInside(handle);
  }

  /** Returns the color on screen at a viewport position, as `#rrggbb`. */
  async readColor({ x, y }: TouchPoint) {
    const clip = { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 };
    const { data } = PNG.sync.read(await this.page.screenshot({ clip }));
    return `#${data.subarray(0, 3).toString('hex')}`;
  }
}

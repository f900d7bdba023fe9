import { join } from 'node:path';

import { test as acceptanceTest, VIEWPORTS } from '../../acceptance/support/fixtures';

export {
  captureSession,
  expect,
  getButton,
  getPointInside,
  getRow,
  VIEWPORTS,
} from '../../acceptance/support/fixtures';

const OUTPUT_DIRECTORY = join(__dirname, '../../../screenshots');
/** Covers transitions and Skia redraws, which report no event when they end. */
const ANIMATION_DURATION_MS = 600;

interface Fixtures {
  /** Writes `screenshots/<name>.png`, then `<name>-<viewport>.png` for each additional viewport. */
  saveScreenshot(name: string, additionalViewports?: ('small' | 'landscape')[]): Promise<void>;
}

export const test = acceptanceTest.extend<Fixtures>({
  saveScreenshot: async ({ page }, provide) => {
    async function writeImage(name: string) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`) });
    }

    await provide(async (name, additionalViewports = []) => {
      const initialViewport = page.viewportSize() ?? VIEWPORTS.standard;
      await writeImage(name);
      for (const viewport of additionalViewports) {
        await page.setViewportSize(VIEWPORTS[viewport]);
        await writeImage(`${name}-${viewport}`);
      }
      await page.setViewportSize(initialViewport);
    });
  },
});

import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';

import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { Touchscreen } from './Touchscreen';

export { expect };
export { captureSession } from './captureSession';
export { getButton, getRow } from './locators';
export { getPointInside } from './Touchscreen';
export { VIEWPORTS } from './viewports';

/** Reports by the browser or a library about the preview itself; the phone never logs them. */
const IGNORED_MESSAGES = [/GL Driver Message/, /software WebGL/];

interface Fixtures {
  /** A phone with empty storage. The app is not yet open. */
  app: AppDriver;
  touch: Touchscreen;
  /** Console warnings, console errors and uncaught errors. The test fails unless the list ends up empty. */
  consoleProblems: string[];
}

export const test = baseTest.extend<Fixtures>({
  app: async ({ page }, provide) => {
    const app = new AppDriver(page, `test-${randomUUID()}`);
    await provide(app);
    app.storage.closeDatabase();
    await rm(app.storage.dataDirectory, { recursive: true, force: true, maxRetries: 5 });
  },

  touch: async ({ page }, provide) => {
    await provide(new Touchscreen(page, await page.context().newCDPSession(page)));
  },

  consoleProblems: [
    // Depending on `app` runs the check before the storage is deleted under the open page.
    async ({ page, app: _app }, provide) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = message.type() === 'warning' || message.type() === 'error';
        if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
          problems.push(`${message.text()} (${message.location().url.split('?')[0]})`);
        }
      });
      await provide(problems);
      expect(problems, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],
});

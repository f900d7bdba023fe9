import { defineConfig } from '@playwright/test';

import { findChromium } from './test/acceptance/support/findChromium';
import { VIEWPORTS } from './test/acceptance/support/viewports';

const baseURL = `http://localhost:${process.env.PREVIEW_PORT ?? 8081}`;

export default defineConfig({
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.ts',
      testIgnore: '**/support/**',
      use: { deviceScaleFactor: 2 },
    },
  ],
  globalSetup: './test/acceptance/support/buildBundle.ts',
  webServer: {
    command: 'npm run preview',
    url: `${baseURL}/status`,
    reuseExistingServer: true,
    // CI turns off Metro's file watcher, so an edit during the run does not reload a test's page.
    env: { BROWSER: 'none', CI: '1' },
    timeout: 120_000,
  },
  use: {
    baseURL,
    viewport: VIEWPORTS.standard,
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  // Each worker runs a browser that renders in software, beside a multithreaded engine.
  workers: process.env.CI ? '50%' : '25%',
  fullyParallel: true,
  retries: 0,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
});

import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Opens Settings from the Sessions screen, turns sync on and waits until every session is confirmed. */
export async function enableSync(page: Page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Cloud sync' }).click();
  await expect(page.getByText('Up to date')).toBeVisible();
}

export async function removeCloudDirectories(app: AppDriver, namePattern: RegExp) {
  const { cloudRootDirectory } = app.storage;
  const names = (await readdir(cloudRootDirectory)).filter((name) => namePattern.test(name));
  expect(names).not.toEqual([]);
  await Promise.all(names.map((name) => rm(join(cloudRootDirectory, name), { recursive: true })));
}

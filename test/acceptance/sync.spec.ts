import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { updateSettings } from '../../src/store/queries';
import { enableSync, removeCloudDirectories } from './support/cloudDrive';
import { expect, test } from './support/fixtures';

test('acceptance check 11: a session whose directory is removed from the cloud drive is removed after reopening the app', async ({
  app,
  page,
}) => {
  await app.addSession({ name: 'Atrium' });
  await app.addSession({ name: 'Library' });
  await app.open();
  await enableSync(page);

  await app.quit();
  await removeCloudDirectories(app, /Atrium/);
  await app.open();

  await expect(page.getByRole('button', { name: /^Library/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Atrium/ })).toBeHidden();
  await page.getByRole('button', { name: /^Recently deleted/ }).click();
  await expect(page.getByText('Atrium')).toBeVisible();
});

test('a synced directory holds session.json, the HDR and the originals', async ({ app, page }) => {
  await app.addSession({ name: 'Atrium' });
  await app.open();
  await enableSync(page);

  const [directoryName] = await readdir(app.storage.cloudRootDirectory);
  const paths = await readdir(join(app.storage.cloudRootDirectory, directoryName), { recursive: true });
  expect(paths).toEqual(expect.arrayContaining(['session.json', 'image.hdr', 'frames/frame-01.dng']));
});

test('the badge is pending while offline and synced after reconnecting', async ({ app, page }) => {
  await app.addSession();
  await app.seed(({ store }) => updateSettings(store, { syncEnabled: true }));
  await app.open({ cloud: { isOffline: true } });
  await expect(page.getByText('Pending')).toBeVisible();

  await app.setControls({ cloud: { isOffline: false } });
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
});

test('a full drive shows "Sync failed", and Retry finishes the upload', async ({ app, page }) => {
  await app.addSession();
  await app.seed(({ store }) => updateSettings(store, { syncEnabled: true }));
  await app.open({ cloud: { isQuotaExceeded: true } });

  await page.getByRole('button', { name: 'Sync failed. Retry' }).click();
  await app.setControls({ cloud: { isQuotaExceeded: false } });
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
});

test('the toggle stays off while the cloud drive is unavailable', async ({ app, page }) => {
  await app.open({ cloud: { isSignedOut: true } });
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Cloud sync' }).click();

  await expect(page.getByText('Cloud drive unavailable')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Cloud sync' })).not.toBeChecked();
});

test('many missing sessions are removed only after the user agrees', async ({ app, page }) => {
  for (const name of ['Room 1', 'Room 2', 'Room 3']) await app.addSession({ name, frameSize: 'tiny' });
  await app.open();
  await enableSync(page);
  await app.quit();
  await removeCloudDirectories(app, /Room/);
  await app.open();

  await expect(page.getByText('3 sessions are gone from your cloud drive')).toBeVisible();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('the delete confirmation says that the cloud copy is deleted too, and it is', async ({ app, page }) => {
  await app.addSession({ name: 'Atrium', frameSize: 'tiny' });
  await app.seed(({ store }) => updateSettings(store, { syncEnabled: true }));
  await app.open();
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: /actions.*Atrium/i }).click();
  await page.getByText('Delete', { exact: true }).click();
  await expect(page.getByText(/The copy in your cloud drive is deleted too/)).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect.poll(() => readdir(app.storage.cloudRootDirectory)).toEqual([]);
});

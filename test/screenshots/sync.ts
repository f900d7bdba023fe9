import { updateSettings } from '../../src/store/queries';
import { enableSync, removeCloudDirectories } from '../acceptance/support/cloudDrive';
import { expect, test } from './support/fixtures';

test('sync settings', async ({ app, page, saveScreenshot }) => {
  await app.addSession();
  await app.open();
  await enableSync(page);
  await saveScreenshot('sync-settings-on', ['small']);

  await app.relaunch({ cloud: { isSignedOut: true } });
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByText('Cloud drive unavailable')).toBeVisible();
  await saveScreenshot('sync-settings-unavailable');

  await app.relaunch({ cloud: { isSignedOut: false, isOtherAccount: true } });
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByText(/iCloud account changed/)).toBeVisible();
  await saveScreenshot('sync-settings-account-changed');
});

test('sync badges', async ({ app, page, saveScreenshot }) => {
  await app.addSession({ name: 'Atrium' });
  await app.seed(({ store }) => updateSettings(store, { syncEnabled: true }));
  await app.open();
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();

  await app.quit();
  await app.addSession({ name: 'Reading room, north façade' });
  await app.open({ cloud: { isOffline: true } });
  await expect(page.getByText('Pending')).toBeVisible();
  await saveScreenshot('sync-badges-pending');

  await app.setControls({ cloud: { isOffline: false, isQuotaExceeded: true } });
  await expect(page.getByText(/Sync failed/)).toBeVisible();
  await saveScreenshot('sync-badges-failed', ['small']);
  await page.getByRole('button', { name: 'Settings' }).click();
  await saveScreenshot('sync-settings-failed');
});

test('missing sessions', async ({ app, page, saveScreenshot }) => {
  for (const name of ['Atrium', 'Library', 'Reading room, north façade', 'Stairwell', 'Studio']) {
    await app.addSession({ name, frameSize: 'tiny' });
  }
  await app.open();
  await enableSync(page);
  await app.quit();
  await removeCloudDirectories(app, /./);
  await app.open();
  await expect(page.getByText(/gone from your cloud drive/)).toBeVisible();
  await saveScreenshot('sync-missing-sessions', ['small', 'landscape']);
});

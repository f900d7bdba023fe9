import { expect, getPointInside, test } from './support/fixtures';
import { getButton, getRow } from './support/locators';

async function chooseAction(page, sessionName, action) {
  await getButton(page, `Actions for ${sessionName}`).tap();
  await page.getByRole('menuitem', { name: action }).tap();
}

test('acceptance check 1: a fresh install shows the empty state with a Capture button', async ({
  app,
  page,
}) => {
  await app.open();

  await expect(page.getByRole('heading', { name: 'No sessions yet' })).toBeVisible();
  await expect(getButton(page, 'Capture')).toBeVisible();
});

test('acceptance check 10: Retry makes a session ready after a processing error', async ({ app, page }) => {
  await app.addSession({ name: 'Atrium', state: 'processing', frameSize: 'tiny' });
  await app.open({ faults: { isProcessingFailing: true } });
  await getRow(page, 'Atrium').tap();
  await expect(page.getByRole('alert')).toContainText('ran out of memory');
  await app.setControls({ faults: { isProcessingFailing: false } });

  await getButton(page, 'Retry').tap();

  await expect(getButton(page, 'HDR preview')).toBeVisible();
  await expect(getButton(page, 'Analyze')).toBeEnabled();
});

test('a ready session opens while another one is processing', async ({ app, page }) => {
  await app.addSession({ name: 'Atrium', frameSize: 'tiny' });
  await app.addSession({ name: 'Lobby', state: 'processing', frameSize: 'tiny' });
  await app.open({ faults: { isProcessingPaused: true } });
  await expect(page.getByRole('progressbar', { name: 'Merging' })).toBeVisible();

  await getRow(page, 'Atrium').tap();

  await expect(getButton(page, 'HDR preview')).toBeVisible();
});

test('a new name is kept after a relaunch', async ({ app, page }) => {
  await app.addSession({ name: 'Atrium', frameSize: 'tiny' });
  await app.open();
  await chooseAction(page, 'Atrium', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('  South façade ');
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await app.relaunch();

  await expect(getRow(page, 'South façade')).toBeVisible();
});

test('search finds a session by its notes', async ({ app, page }) => {
  await app.addSession({ name: 'Atrium', frameSize: 'tiny' });
  await app.addSession({ name: 'Lobby', frameSize: 'tiny' });
  await app.open();
  await getRow(page, 'Lobby').tap();
  await getButton(page, 'Add a note').tap();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Blinds down');
  await getButton(page, 'Done').tap();
  await getButton(page, 'Back').tap();

  await page.getByRole('textbox', { name: 'Search' }).fill('blinds');

  await expect(getRow(page, 'Atrium')).toBeHidden();
  await expect(getRow(page, 'Lobby')).toBeVisible();
});

test('a deleted session can be restored', async ({ app, page }) => {
  await app.addSession({ name: 'Atrium', frameSize: 'tiny' });
  await app.open();
  await chooseAction(page, 'Atrium', 'Delete');
  await getButton(page, 'Delete').tap();
  await getRow(page, 'Recently deleted').tap();

  await getButton(page, 'Restore Atrium').tap();

  await getButton(page, 'Back').tap();
  await expect(getRow(page, 'Atrium')).toBeVisible();
});

test('Delete now removes the files of a session', async ({ app, page }) => {
  const { id } = await app.addSession({
    name: 'Atrium',
    frameSize: 'tiny',
    deletedAt: new Date().toISOString(),
  });
  await app.open();
  await getRow(page, 'Recently deleted').tap();

  await getButton(page, 'Delete Atrium now').tap();
  await getButton(page, 'Delete').tap();

  await expect(page.getByRole('heading', { name: 'Nothing deleted' })).toBeVisible();
  expect(await app.storage.fileSystem.exists(`sessions/${id}`)).toBe(false);
});

test('multi-select deletes only the selected sessions', async ({ app, page, touch }) => {
  for (const name of ['Atrium', 'Lobby', 'Studio']) await app.addSession({ name, frameSize: 'tiny' });
  await app.open();
  await touch.longPress(await getPointInside(getRow(page, 'Atrium')));
  await page.getByRole('checkbox', { name: /^Studio/ }).tap();

  await getButton(page, 'Delete').tap();
  await getButton(page.getByRole('dialog'), 'Delete').tap();

  await expect(getButton(page, 'Recently deleted, 2')).toBeVisible();
  await expect(getRow(page, 'Lobby')).toBeVisible();
});

test('a swipe in the frame viewer shows the next exposure', async ({ app, page, touch }) => {
  await app.addSession({ name: 'Atrium', frameSize: 'tiny' });
  await app.open();
  await getRow(page, 'Atrium').tap();
  await getButton(page, 'Frame 2, 1/1000').tap();
  await expect(page.getByLabel('Shutter: 1/1000')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Frame 2' })).toBeAttached();

  await touch.drag({ x: 360, y: 400 }, { x: 30, y: 400 });

  await expect(page.getByLabel('Shutter: 1/250')).toBeVisible();
});

test('Retry loads the sessions after a database failure', async ({ app, page }) => {
  await app.addSession({ name: 'Atrium', frameSize: 'tiny' });
  await app.open({ faults: { isDatabaseFailing: true } });
  await expect(page.getByRole('heading', { name: 'Sessions did not load' })).toBeVisible();
  await app.setControls({ faults: { isDatabaseFailing: false } });

  await getButton(page, 'Retry').tap();

  await expect(getRow(page, 'Atrium')).toBeVisible();
});

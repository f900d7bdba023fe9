import { expect, getButton, test } from './support/fixtures';
import { fillSchedule, openTimeLapseSetup } from './support/timeLapse';

/** Opens the app, fills in Time-lapse setup and taps Start. */
async function submitSchedule(app, schedule) {
  await app.open({ camera: { frameSize: 'tiny' } });
  await openTimeLapseSetup(app.page);
  await fillSchedule(app.page, schedule);
  await getButton(app.page, 'Start').tap();
}

test('acceptance check 4: a count of 1000 is refused with the range 2–999', async ({ app, page }) => {
  await submitSchedule(app, { count: '1000', minutes: '1' });

  await expect(page.getByRole('alert').filter({ hasText: '2–999' })).toBeVisible();
  await expect(page.getByText('Correct the marked value to start.')).toBeVisible();
});

test('acceptance check 5: three shots at 10 s give three sessions and a time-lapse that is done', async ({
  app,
  page,
}) => {
  await submitSchedule(app, { count: '3', seconds: '10' });

  await expect(page.getByRole('timer')).toContainText('Done', { timeout: 60_000 });
  await expect(page.getByLabel('Completed: 3 of 3')).toBeVisible();
  await page.getByRole('button', { name: 'View sessions' }).tap();
  await expect(page.getByRole('button', { name: /^Shot \d, / })).toHaveCount(3);
});

test('does not start with an interval that is too short for the bracket', async ({ app, page }) => {
  await submitSchedule(app, { seconds: '1' });

  await expect(page.getByRole('alert')).toContainText(/Too short for this bracket. Use at least \d s/);
  await expect(page.getByText('Correct the marked value to start.')).toBeVisible();
});

test('a running time-lapse is one row in Sessions after a relaunch and leads back to its progress', async ({
  app,
  page,
}) => {
  await submitSchedule(app, { hours: '1' });
  await page.getByLabel('Completed: 1 of 3').waitFor();

  await app.relaunch();

  await page.getByRole('button', { name: /^Time-lapse 1,/ }).tap();
  await page.getByRole('button', { name: 'Show progress' }).tap();
  await expect(page.getByRole('timer')).toContainText(/Next shot in5\d:\d\d/);
});

test('deleting a running time-lapse moves its sessions to Recently deleted and removes its row', async ({
  app,
  page,
}) => {
  await submitSchedule(app, { hours: '1' });
  await page.getByLabel('Completed: 1 of 3').waitFor();
  await page.getByRole('button', { name: 'Close' }).tap();

  await page.getByRole('button', { name: 'Actions for Time-lapse 1' }).tap();
  await page.getByRole('menuitem', { name: 'Delete' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();

  await expect(page.getByRole('button', { name: /^Recently deleted/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Time-lapse 1,/ })).toBeHidden();
});

import { createTimestamp } from '../../src/domain/dateTime';
import { expect, test } from './support/fixtures';
import { getButton, getRow } from '../acceptance/support/locators';

const createPastTimestamp = (hourCount) => createTimestamp(Date.now() - hourCount * 3_600_000);

async function addSessions(app) {
  const error = { code: 'fileCorrupt', message: 'Bad tile', frameIndex: 2 };
  await app.addSession({
    name: 'Reading corner',
    state: 'failed',
    error,
    createdAt: createPastTimestamp(25),
  });
  await app.addSession({ name: 'Monitor against window', lens: 'tele', createdAt: createPastTimestamp(0.6) });
  const { id, createdAt } = await app.addSession({
    name: 'Studio, desk 4',
    notes: 'Blinds up, clear sky, lights on',
    calibrationId: 'meter',
    createdAt: createPastTimestamp(0.4),
  });
  await app.seed(({ store }) =>
    store.setRecord('calibrations', {
      id: 'meter',
      sessionId: id,
      source: 'meter',
      factorK: 1.12,
      r2: 0.99,
      maePct: 3,
      createdAt,
      profile: null,
    }),
  );
  await app.addSession({
    name: 'Studio, blinds up',
    state: 'processing',
    createdAt: createPastTimestamp(0.2),
  });
  await app.addSession({
    name: 'Studio, whole room',
    lens: 'ultraWide',
    state: 'processing',
    createdAt: createPastTimestamp(0.1),
  });
}

test('launch', async ({ app, page, saveScreenshot }) => {
  await app.open({ faults: { isDatabaseFailing: true } });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot('sessions-load-failure');

  await app.setControls({ faults: { isDatabaseFailing: false } });
  await getButton(page, 'Retry').tap();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await saveScreenshot('sessions-empty', ['small', 'landscape']);

  await app.setControls({ faults: { isDatabaseFailing: true } });
  await getButton(page, 'Settings').tap();
  await page.getByRole('radio', { name: 'Viridis' }).tap();
  await expect(getButton(page, 'Save again')).toBeVisible();
  await saveScreenshot('save-failure');
});

test('loading', async ({ app, page, saveScreenshot }) => {
  await page.route(
    '**/*',
    (route) => route.request().postData()?.includes('FROM records') || route.continue(),
  );
  await app.open();
  await expect(page.getByText('Loading sessions…')).toBeVisible();
  await saveScreenshot('sessions-loading');
});

test('list, detail and settings', async ({ app, page, saveScreenshot }) => {
  await addSessions(app);
  await app.open({ faults: { isProcessingPaused: true } });
  await expect(page.getByText(/^Merging/)).toBeVisible();
  await saveScreenshot('sessions', ['small', 'landscape']);

  for (const [name, state] of [
    ['Studio, whole room', 'queued'],
    ['Studio, blinds up', 'processing'],
    ['Reading corner', 'failed'],
  ]) {
    await getRow(page, name).tap();
    await expect(page.getByText('Notes')).toBeVisible();
    await saveScreenshot(`session-detail-${state}`);
    await getButton(page, 'Back').tap();
  }

  await getRow(page, 'Studio, desk 4').tap();
  await expect(getButton(page, 'HDR preview')).toBeVisible();
  await saveScreenshot('session-detail-ready', ['small', 'landscape']);
  await page.getByText('Storage').scrollIntoViewIfNeeded();
  await saveScreenshot('session-detail-report');
  await getButton(page, 'Frame 4, 1/60').tap();
  await expect(page.getByRole('img', { name: 'Frame 4' })).toBeAttached();
  await saveScreenshot('session-detail-frame-viewer', ['landscape']);
  await getButton(page, 'Close').tap();
  await getButton(page, 'Back').tap();

  await page.getByRole('textbox', { name: 'Search' }).fill('atrium');
  await saveScreenshot('sessions-no-match');
  await getButton(page, 'Clear search').tap();

  await getButton(page, 'Actions for Studio, desk 4').tap();
  await saveScreenshot('sessions-menu');
  await page.getByRole('menuitem', { name: 'Rename' }).tap();
  await saveScreenshot('sessions-rename');
  await getButton(page, 'Cancel').tap();

  await getButton(page, 'Actions for Monitor against window').tap();
  await page.getByRole('menuitem', { name: 'Select' }).tap();
  await page.getByRole('checkbox', { name: /^Studio, whole room/ }).tap();
  await saveScreenshot('sessions-multi-select');
  await getButton(page, 'Delete').tap();
  await saveScreenshot('sessions-delete-confirmation');
  await getButton(page.getByRole('dialog'), 'Delete').tap();
  await getRow(page, 'Recently deleted').tap();
  await saveScreenshot('sessions-recently-deleted', ['small']);
  await getButton(page, 'Back').tap();

  await getButton(page, 'Settings').tap();
  await saveScreenshot('settings', ['small', 'landscape']);
  await getButton(page, 'About and accuracy').tap();
  await saveScreenshot('settings-about');
});

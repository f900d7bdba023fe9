import type { Page } from '@playwright/test';

import { createTimestamp } from '../../src/domain/dateTime';
import { createShotName } from '../../src/domain/defaultNames';
import { createTimeLapse, type TimeLapse } from '../../src/domain/records/timeLapse';
import { getShotTimeMs } from '../../src/domain/timeLapseSchedule';
import type { AppDriver } from '../acceptance/support/AppDriver';
import { fillSchedule, openTimeLapseSetup } from '../acceptance/support/timeLapse';
import { test } from './support/fixtures';

const INTERVAL_SEC = 600;

async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().tap();
}

/** Stores a run that is halfway between its 34th and 35th shot, with sessions for the last four. */
async function seedRunningTimeLapse(app: AppDriver, fields: Partial<TimeLapse> = {}) {
  const timeLapse = createTimeLapse({
    id: 'south-facade',
    name: 'South façade, full day',
    createdAt: createTimestamp(Date.now() - 33.5 * INTERVAL_SEC * 1000),
    count: 61,
    intervalSec: INTERVAL_SEC,
    completed: 33,
    missed: 1,
    missedIndexes: [12],
    ...fields,
  });
  await app.seed(({ store }) => store.setRecord('timeLapses', timeLapse));
  for (const shotIndex of [30, 31, 32, 33]) {
    await app.addSession({
      name: createShotName(timeLapse.name, shotIndex),
      createdAt: createTimestamp(getShotTimeMs(timeLapse, shotIndex)),
      timeLapseId: timeLapse.id,
      shotIndex,
    });
  }
}

test('setup and its validation errors', async ({ app, page, saveScreenshot }) => {
  await app.open();
  await openTimeLapseSetup(page);
  await saveScreenshot('time-lapse-setup', ['small', 'landscape']);
  await fillSchedule(page, { count: '1000', hours: '25' });
  await tapButton(page, 'Start');
  await saveScreenshot('time-lapse-setup-out-of-range');
  await fillSchedule(page, { count: '60', seconds: '2' });
  await saveScreenshot('time-lapse-setup-interval-too-short');
  await fillSchedule(page, { count: '999', minutes: '1' });
  await page.getByRole('switch', { name: 'Start later' }).tap();
  await page.getByLabel('Start time').fill('2020-01-01T08:00');
  await page.getByRole('switch', { name: 'Keep RAW originals' }).tap();
  await saveScreenshot('time-lapse-setup-start-in-past');
});

for (const areNotificationsDenied of [false, true]) {
  const name = areNotificationsDenied ? 'time-lapse-scheduled-no-reminder' : 'time-lapse-scheduled';
  test(name, async ({ app, page, saveScreenshot }) => {
    await app.open({ camera: { frameSize: 'tiny' }, phone: { areNotificationsDenied } });
    await openTimeLapseSetup(page);
    await page.getByRole('switch', { name: 'Start later' }).tap();
    await tapButton(page, 'Schedule');
    await page.getByText('Starts in').waitFor();
    await saveScreenshot(name);
  });
}

test('row, detail, running after a missed shot, dimmed and stopped', async ({
  app,
  page,
  saveScreenshot,
}) => {
  await seedRunningTimeLapse(app);
  await app.open();
  await page.getByText('Running').waitFor();
  await saveScreenshot('time-lapse-row', ['small']);
  await tapButton(page, 'Capture');
  await saveScreenshot('capture-time-lapse-running');
  await tapButton(page, 'Close');
  await tapButton(page, /^South façade/);
  await saveScreenshot('time-lapse-detail-running', ['small', 'landscape']);
  await tapButton(page, 'Show progress');
  await saveScreenshot('time-lapse-running', ['small', 'landscape']);
  await tapButton(page, 'Dim screen');
  await saveScreenshot('time-lapse-dimmed');
  await tapButton(page, 'Wake screen');
  await tapButton(page, 'Stop');
  await saveScreenshot('time-lapse-stop-confirmation');
  await tapButton(page, 'Stop time-lapse');
  await saveScreenshot('time-lapse-stopped');
});

test('capturing, done and detail', async ({ app, page, saveScreenshot }) => {
  await app.open({ camera: { frameDelayMs: 400 } });
  await openTimeLapseSetup(page);
  await fillSchedule(page, { count: '2', seconds: '15' });
  await tapButton(page, 'Start');
  await page.getByText(/^3\/\d$/).waitFor();
  await saveScreenshot('time-lapse-capturing');
  await page.getByRole('timer').getByText('Done').waitFor({ timeout: 90_000 });
  await saveScreenshot('time-lapse-done');
  await tapButton(page, 'View sessions');
  await saveScreenshot('time-lapse-detail');
});

test('stopped by full storage', async ({ app, page, saveScreenshot }) => {
  await app.open({ camera: { frameSize: 'tiny' } });
  await openTimeLapseSetup(page);
  await fillSchedule(page, { count: '12', seconds: '6' });
  await tapButton(page, 'Start');
  await page.getByLabel('Completed: 1 of 12').waitFor();
  await app.setControls({ faults: { isStorageFull: true } });
  await page.getByRole('alert').waitFor();
  await saveScreenshot('time-lapse-storage-full');
});

test('setup with too little storage', async ({ app, page, saveScreenshot }) => {
  await app.open();
  await page.evaluate(() => {
    window.preview.services.fileSystem.getAvailableBytes = async () => 4_000_000_000;
  });
  await openTimeLapseSetup(page);
  await fillSchedule(page, { count: '999', minutes: '1' });
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await saveScreenshot('time-lapse-setup-storage-short');
});

import { writeFile } from 'node:fs/promises';

import { getButton, getCheckbox, openExport, shareExport } from '../acceptance/support/transfer';
import { addAnalyzedSession } from '../support/transfer';
import { expect, test } from './support/fixtures';

test('export of an uncalibrated session', async ({ app, page, saveScreenshot }) => {
  await app.addSession({ name: 'Studio, blinds up' });
  await app.open();
  await openExport(page, 'Studio');
  await saveScreenshot('export-uncalibrated', ['small', 'landscape']);

  await app.setControls({ faults: { isStorageFull: true } });
  await getButton(page, 'Export').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('export-failure', ['small']);

  await app.setControls({ faults: { isStorageFull: false } });
  const { bytes } = await app.receiveSharedFile(() => getButton(page, 'Try again').tap());
  await saveScreenshot('export-done', ['small']);
  await writeFile('screenshots/export-file-estimated.png', bytes);

  await app.setControls({ phone: { isSharingUnavailable: true } });
  await getButton(page, 'Share again').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('export-sharing-unavailable');
});

test('export of a calibrated session', async ({ app, page, saveScreenshot }) => {
  const name =
    'Reading room, north façade, seen from the third desk with the blinds half closed and the lamps on';
  await app.seed((context) => addAnalyzedSession(context, { name, keepOriginals: false }));
  await app.open({ faults: { isProcessingPaused: true } });
  await openExport(page, 'Reading room');
  await writeFile('screenshots/export-file-calibrated.png', (await shareExport(app)).bytes);
  await getButton(page, 'Export other files').tap();

  await getCheckbox(page, 'Calibrated HDR').tap();
  await saveScreenshot('export-calibrated');
  await getCheckbox(page, 'Session ZIP').tap();
  await page.getByText(/the ZIP cannot include them/).scrollIntoViewIfNeeded();
  await saveScreenshot('export-originals-not-kept');
  await getButton(page, 'Export').tap();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d/);
  await saveScreenshot('export-progress');
});

test('export of several sessions', async ({ app, page, saveScreenshot }) => {
  await app.seed((context) => addAnalyzedSession(context, { name: 'Studio' }));
  await app.addSession({ name: 'Atrium', lens: 'ultraWide' });
  await app.addSession({ name: 'Monitor', lens: 'tele' });
  await app.open();
  await page.getByRole('button', { name: /^Atrium/ }).click({ delay: 1000 });
  await getButton(page, 'Select all').tap();
  await getButton(page, 'Export').tap();
  await getCheckbox(page, 'Session ZIP').tap();
  await saveScreenshot('export-several-sessions');
});

import { readFileSync } from 'node:fs';

import { getButton, startImport } from '../acceptance/support/transfer';
import { expect, test } from './support/fixtures';

function readScene(lens: string, name: string) {
  return { name, bytes: readFileSync(`test/fixtures/scenes/office-${lens}.hdr`) };
}

test('import', async ({ app, page, saveScreenshot }) => {
  await app.open({ faults: { isProcessingPaused: true } });
  await startImport(app, [readScene('wide', 'Studio at noon.hdr')]);
  await expect(page.getByText('40%')).toBeVisible();
  await saveScreenshot('import-progress');

  await app.setControls({ faults: { isProcessingPaused: false } });
  await expect(page.getByText('Estimated')).toBeVisible();
  await saveScreenshot('import-done');
  await getButton(page, 'Done').tap();

  const bytes = Buffer.from('text');
  await startImport(app, [{ name: 'Group 3 library.zip', bytes }]);
  await expect(page.getByText('Nothing was imported')).toBeVisible();
  await saveScreenshot('import-failure');
  await getButton(page, 'Close').tap();

  await startImport(app, [
    readScene('tele', 'Monitor against window.hdr'),
    readScene('ultra-wide', 'Whole room.pic'),
    { name: 'IMG_2041.DNG', bytes: Buffer.alloc(0) },
    { name: 'Meter readings.xlsx', bytes },
  ]);
  await expect(page.getByText('Estimated')).toHaveCount(3);
  await saveScreenshot('import-partial', ['small']);
});

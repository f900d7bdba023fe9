import { getPreviewPaths } from '../../src/workflows/storagePaths';
import { expect, getButton, getRow, test } from './support/fixtures';

test('damaged session', async ({ app, page, saveScreenshot }) => {
  const { id } = await app.addSession({ name: 'Studio' });
  await app.storage.fileSystem.writeFile(getPreviewPaths(id).toneMappedPath, 'not a JPEG');
  await app.open();
  await getRow(page, 'Studio').tap();
  await expect(getButton(page, 'Repair')).toBeVisible();
  await saveScreenshot('session-detail-damaged');
});

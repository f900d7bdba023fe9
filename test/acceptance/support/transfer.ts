import type { Page } from '@playwright/test';

import type { SelectedFile } from '../../fakes/documentPicker';
import type { AppDriver } from './AppDriver';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getCheckbox(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** From the Sessions screen, opens Export through the session's detail. */
export async function openExport(page: Page, sessionName: string) {
  await page.getByRole('button', { name: new RegExp(`^${sessionName}`) }).tap();
  await getButton(page, 'Export').tap();
  await getCheckbox(page, 'False-color PNG').waitFor();
}

/** On the Export screen, exports the checked files and returns what the share sheet receives. */
export function shareExport(app: AppDriver) {
  return app.receiveSharedFile(() => getButton(app.page, 'Export').tap());
}

/** On the Sessions screen, chooses `files` for import. */
export function startImport(app: AppDriver, files: SelectedFile[]) {
  return app.pickFiles(() => getButton(app.page, 'Import').tap(), files);
}

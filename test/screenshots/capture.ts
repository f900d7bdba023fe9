import type { Page } from '@playwright/test';

import type { ControlChanges } from '../../dev/controls';
import type { AppDriver } from '../acceptance/support/AppDriver';
import { test } from './support/fixtures';

async function tapButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).first().tap();
}

async function openCapture(app: AppDriver, controls: ControlChanges = {}) {
  await app.open({ ...controls, camera: { frameSize: 'tiny', ...controls.camera } });
  await tapButton(app.page, 'Capture');
}

async function meterScene(page: Page) {
  await page.getByTestId('camera-picture').waitFor();
  await tapButton(page, 'Meter');
  await page.getByText(/^\d frames$/).waitFor();
}

test('permission prompt and denial', async ({ app, page, saveScreenshot }) => {
  await openCapture(app, { camera: { permission: 'undetermined', promptAnswer: 'denied' } });
  await saveScreenshot('capture-permission-prompt');
  await tapButton(page, 'Continue');
  await saveScreenshot('capture-permission-denied', ['landscape']);
});

test('camera unavailable', async ({ app, saveScreenshot }) => {
  await openCapture(app, { camera: { lensSet: 'none' } });
  await saveScreenshot('capture-camera-unavailable');
});

test('camera in use by another app', async ({ app, saveScreenshot }) => {
  await openCapture(app, { camera: { fault: 'busy' } });
  await saveScreenshot('capture-camera-busy');
});

test('one lens without RAW, held in the hand', async ({ app, page, saveScreenshot }) => {
  await openCapture(app, { camera: { lensSet: 'oneLensWithoutRaw' }, phone: { isShaking: true } });
  await page.getByTestId('camera-picture').waitFor();
  await saveScreenshot('capture-one-lens');
});

test('proposed bracket, editor and countdown', async ({ app, page, saveScreenshot }) => {
  await openCapture(app, { camera: { frameSize: 'standard' } });
  await meterScene(page);
  await saveScreenshot('capture-bracket-proposed', ['small', 'landscape']);
  await tapButton(page, 'Edit bracket');
  await saveScreenshot('capture-bracket-editor', ['small', 'landscape']);
  await tapButton(page, 'Use bracket');
  await tapButton(page, 'Self-timer: off');
  await tapButton(page, 'Self-timer: 2 s');
  await tapButton(page, 'Shutter');
  await saveScreenshot('capture-countdown', ['small']);
});

test('scene exceeds the bracket', async ({ app, page, saveScreenshot }) => {
  await openCapture(app, { camera: { lightLevel: 'sunlit' } });
  await meterScene(page);
  await saveScreenshot('capture-scene-exceeds', ['small', 'landscape']);
});

test('metering and progress', async ({ app, page, saveScreenshot }) => {
  await openCapture(app, { camera: { frameDelayMs: 1500 } });
  await page.getByTestId('camera-picture').waitFor();
  await tapButton(page, 'Shutter');
  await saveScreenshot('capture-metering');
  await page.getByText(/^Frame 3 of/).waitFor();
  await saveScreenshot('capture-progress', ['landscape']);
});

test('failure', async ({ app, page, saveScreenshot }) => {
  await openCapture(app, { camera: { fault: 'failsMidBracket' } });
  await tapButton(page, 'Shutter');
  await page.getByRole('alert').waitFor();
  await saveScreenshot('capture-failure');
});

test('storage full', async ({ app, page, saveScreenshot }) => {
  await openCapture(app, { camera: { frameSize: 'full' }, faults: { isStorageFull: true } });
  await page.getByRole('alert').waitFor();
  await saveScreenshot('capture-storage-full', ['small']);
});

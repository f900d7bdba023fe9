import { createTimestamp } from '../../src/domain/dateTime';
import { createTimeLapse } from '../../src/domain/records/timeLapse';
import { expect, test, VIEWPORTS } from './support/fixtures';

test.use({ viewport: VIEWPORTS.desktop });

test('watch', async ({ app, page }) => {
  const watch = page.getByTestId('watch');
  async function saveWatch(name: string, expectedText: string | RegExp) {
    await expect(watch.getByText(expectedText)).toBeVisible();
    await watch.screenshot({ path: `screenshots/watch-${name}.png` });
  }

  await page.goto(app.getUrl({ camera: { frameSize: 'tiny', frameDelayMs: 1500 } }));
  await saveWatch('ready', 'Ready');
  await watch.getByRole('button', { name: 'Trigger' }).click();
  await saveWatch('metering', 'Metering');
  await saveWatch('capturing', /^[23]\/\d$/);
  await saveWatch('finished', 'Captured');

  await page.goto(app.getUrl({ camera: { permission: 'denied' } }));
  await watch.getByRole('button', { name: 'Trigger' }).click();
  await saveWatch('failed', 'No camera access');
  await page.getByLabel('Locked').click();
  await saveWatch('unavailable', 'Open the app on your phone');

  await app.quit();
  const createdAt = createTimestamp(Date.now() - 119.5 * 600_000);
  const timeLapse = createTimeLapse({
    id: 'day',
    name: 'Day',
    createdAt,
    count: 288,
    intervalSec: 600,
    completed: 118,
  });
  await app.seed(({ store }) => store.setRecord('timeLapses', timeLapse));
  await page.goto(app.getUrl({ phone: { isLocked: false } }));
  await saveWatch('time-lapse', '2 missed');
});

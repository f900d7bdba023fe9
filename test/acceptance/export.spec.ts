import { PNG } from 'pngjs';

import { getRampColors } from '../../src/domain/colorScale';
import { getSessionRecords } from '../../src/store/sessionRecords';
import { decodeRadiance, getRadianceLuminance } from '../images';
import { addAnalyzedSession } from '../support/transfer';
import { expect, test } from './support/fixtures';
import { getButton, getCheckbox, openExport, shareExport, startImport } from './support/transfer';

function getColor({ data, width }: PNG, x: number, y: number) {
  const offset = (y * width + x) * 4;
  return `#${data.toString('hex', offset, offset + 3)}`;
}

/** Returns the distinct colors of a row, from left to right. */
function listRowColors(png: PNG, y: number) {
  return [...new Set(Array.from({ length: png.width }, (_, x) => getColor(png, x, y)))];
}

test('acceptance check 12: an uncalibrated session cannot export a calibrated HDR, and shares a PNG with legend', async ({
  app,
  page,
}) => {
  const { id, width, height, summary } = await app.addSession({ name: 'Studio' });
  await app.open();
  await openExport(page, 'Studio');
  await expect(getCheckbox(page, 'Calibrated HDR')).toBeDisabled();

  const { name, bytes } = await shareExport(app);

  await expect(page.getByText('Export ready')).toBeVisible();
  expect(name).toMatch(/Studio .* false color\.png$/);
  const png = PNG.sync.read(bytes);
  expect(png.width).toBe(width);

  // The default scale is Inferno, logarithmic from the 1st to the 99th percentile.
  const ramp = getRampColors('inferno');
  const { percentile1, percentile99 } = summary!;
  const hdr = decodeRadiance(await app.readFile(`sessions/${id}/image.hdr`));
  for (let y = 50; y < height; y += 100) {
    for (let x = 50; x < width; x += 100) {
      const position =
        Math.log(getRadianceLuminance(hdr, x, y) / percentile1) / Math.log(percentile99 / percentile1);
      const expectedIndex = Math.min(Math.max(Math.floor(position * 256), 0), 255);
      expect(ramp.slice(Math.max(expectedIndex - 1, 0), expectedIndex + 2)).toContain(getColor(png, x, y));
    }
  }

  const legendRows = Array.from({ length: png.height - height }, (_, index) =>
    listRowColors(png, height + index),
  );
  const firstBarRow = legendRows.findIndex((colors) => colors.includes(ramp[128]!));
  const lastBarRow = legendRows.findLastIndex((colors) => colors.includes(ramp[128]!));
  expect(legendRows[firstBarRow], 'the color bar').toEqual(['#ffffff', ...ramp]);
  // Antialiased text has many shades in a row; ticks and rules have one.
  const hasText = (rows: string[][]) => rows.some((colors) => colors.length > 20);
  expect(hasText(legendRows.slice(0, firstBarRow)), 'the name and unit above the bar').toBe(true);
  expect(hasText(legendRows.slice(lastBarRow + 1, lastBarRow + 30)), 'the tick labels below it').toBe(true);
});

test('a shared session ZIP imports with its calibration and regions', async ({ app, page }) => {
  const original = await app.seed((context) =>
    addAnalyzedSession(context, { name: 'Studio', frameSize: 'tiny' }),
  );
  await app.open();
  await openExport(page, 'Studio');
  await getCheckbox(page, 'Session ZIP').tap();
  const archive = await shareExport(app);
  await app.relaunch();

  await startImport(app, [archive]);

  await expect(page.getByText('1 session imported')).toBeVisible();
  await getButton(page, 'Done').tap();
  await expect(page.getByText('Calibrated', { exact: true })).toHaveCount(2);
  await app.quit();
  const [expected, imported] = await app.seed(({ store }) => {
    const copy = store.listRecords('sessions').find(({ id }) => id !== original.id)!;
    return [getSessionRecords(store, original), getSessionRecords(store, copy)];
  });
  expect(imported).toMatchObject({
    session: { summary: original.summary, createdAt: original.createdAt },
    calibration: { factorK: 2 },
    regions: [{ name: 'Desk', stats: expected!.regions[0]!.stats }],
  });
});

test('cancelling an export returns to the choices and shares nothing', async ({ app, page }) => {
  await app.addSession({ name: 'Studio', frameSize: 'tiny' });
  await app.open({ faults: { isProcessingPaused: true } });
  await openExport(page, 'Studio');
  await getCheckbox(page, 'Uncalibrated HDR').tap();
  await getButton(page, 'Export').tap();

  await getButton(page, 'Cancel').tap();

  await expect(getButton(page, 'Export')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await app.storage.fileSystem.listDirectory('temporary/exports')).toEqual([]);
});

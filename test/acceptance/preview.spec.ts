import { expect, test } from './support/fixtures';

test.describe('the preview', () => {
  test('writes bytes from the browser to the storage unchanged', async ({ app, page }) => {
    await app.open();

    await page.evaluate(() =>
      window.preview.services.fileSystem.writeFile('a.bin', Uint8Array.of(0, 255, 13)),
    );

    expect([...(await app.readFile('a.bin'))]).toEqual([0, 255, 13]);
  });

  test('answers a call while twenty others are running, and aborts those', async ({ app, page }) => {
    await app.open({ faults: { isProcessingPaused: true } });

    const errorCodes = await page.evaluate(async () => {
      const { engine, fileSystem } = window.preview.services;
      const controller = new AbortController();
      const imports = Array.from({ length: 20 }, () =>
        engine
          .importRadiance({ inputPath: 'a.hdr', hdrPath: 'b.hdr' }, { signal: controller.signal })
          .catch((error) => error.code),
      );
      await fileSystem.exists('a.hdr');
      controller.abort();
      return Promise.all(imports);
    });

    expect(errorCodes).toEqual(Array(20).fill('cancelled'));
  });

  test('keeps the controls across a relaunch', async ({ app, page }) => {
    await app.open({ camera: { permission: 'denied' } });

    await app.relaunch();

    expect(await page.evaluate(() => window.preview.services.camera.getPermission())).toBe('denied');
  });

  test('refuses to serve a file outside the storage', async ({ app, request }) => {
    const response = await request.get(`/preview/${app.storageId}/files/..%2Frecords.db`);

    expect(response.status()).toBe(400);
  });

  test('refuses a request with a foreign Host header', async ({ request }) => {
    const response = await request.get('/', { headers: { Host: 'example.test' } });

    expect(response.status()).toBe(403);
  });
});

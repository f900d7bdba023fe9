import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFakeCamera } from './camera';
import { createCameraSensor } from './cameraSensor';

let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'camera-'));
});

afterEach(() => {
  rmSync(rootDirectory, { recursive: true });
});

function createCamera(settings = {}) {
  return createFakeCamera(createCameraSensor(rootDirectory), { frameSize: 'tiny', ...settings });
}

async function openCamera(settings = {}) {
  const camera = createCamera(settings);
  await camera.open('wide');
  return camera;
}

function createRequest(frameCount, format = 'raw') {
  const indices = [...Array(frameCount).keys()];
  return {
    format,
    exposuresSec: indices.map((index) => 4 ** index / 4000),
    outputPaths: indices.map((index) => `frame-${index}`),
  };
}

function readSignature(fileName) {
  return readFileSync(join(rootDirectory, fileName)).toString('hex', 0, 4);
}

describe('the simulated camera', () => {
  it("takes the prompt's answer as the permission", async () => {
    const camera = createCamera({ permission: 'undetermined', promptAnswer: 'denied' });
    expect(await camera.requestPermission()).toBe('denied');
  });

  it('refuses to open without permission', async () => {
    await expect(openCamera({ permission: 'denied' })).rejects.toMatchObject({
      code: 'cameraPermissionDenied',
    });
  });

  it('reports progress after each frame', async () => {
    const onProgress = jest.fn();
    await (await openCamera()).captureBracket(createRequest(4), { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('writes a processed frame as JPEG with EXIF', async () => {
    await (await openCamera()).captureBracket(createRequest(1, 'processed'));
    expect(readSignature('frame-0')).toBe('ffd8ffe1');
  });

  it('writes a standard-size RAW frame as TIFF through its worker thread', async () => {
    await (await openCamera({ frameSize: 'standard' })).captureBracket(createRequest(1));
    expect(readSignature('frame-0')).toBe('4d4d002a');
  });

  it.each([
    ['failsMidBracket', 'captureFailed'],
    ['interrupted', 'cameraInterrupted'],
    ['neverAnswers', 'cameraTimeout'],
  ])('rejects under the fault %s with %s', async (fault, code) => {
    const camera = await openCamera({ fault, timeoutMs: 1 });
    await expect(camera.captureBracket(createRequest(5))).rejects.toMatchObject({ code });
  });

  it('leaves no frame after a cancellation', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    const capture = (await openCamera()).captureBracket(createRequest(3), options);
    await expect(capture).rejects.toMatchObject({ code: 'cancelled' });
    expect(readdirSync(rootDirectory)).toEqual([]);
  });

  it('is interrupted by closing', async () => {
    const camera = await openCamera();
    const capture = camera.captureBracket(createRequest(3), { onProgress: () => camera.close() });
    await expect(capture).rejects.toMatchObject({ code: 'cameraInterrupted' });
  });
});

import { act, render, screen } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';

import { createPhoneCamera } from './camera';
import { measureDeviceRotation } from './cameraRotation';

jest.mock('expo', () => ({ requireNativeModule: jest.fn(), requireNativeView: () => 'BracketCameraView' }));
jest.mock('./cameraRotation', () => ({ measureDeviceRotation: jest.fn() }));

const WIDE_LENS = {
  id: 'back-0',
  isManualExposureSupported: true,
  isRawSupported: true,
  minExposureSec: 1 / 10_000,
  maxExposureSec: 4,
  fieldOfViewDeg: 70,
  sensorWidth: 4000,
  sensorHeight: 3000,
};
const REQUEST = { format: 'raw', exposuresSec: [0.01, 0.04], outputPaths: ['a.dng', 'b.dng'] };

const neverAnswer = () => new Promise(() => {});

function createNativeError(code) {
  return Object.assign(new Error('native failure'), { code });
}

function createCamera(overrides = {}) {
  const listeners = new Set();
  const nativeModule = {
    getPermission: async () => ({ status: 'granted' }),
    listLenses: jest.fn(async () => [WIDE_LENS]),
    open: jest.fn(async () => {}),
    close: jest.fn(async () => {}),
    isSettled: async () => true,
    captureBracket: jest.fn(async () => {}),
    cancelCapture: jest.fn(async () => {}),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    ...overrides,
  };
  jest.mocked(requireNativeModule).mockReturnValue(nativeModule);
  const emitFrame = (outputPath) => listeners.forEach((listener) => listener({ outputPath }));
  return { camera: createPhoneCamera((path) => `/data/${path}`), nativeModule, emitFrame };
}

/** Runs every timer, then returns the result or the error. */
async function settlePromise(promise) {
  const outcome = promise.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

async function openCamera(overrides = {}) {
  const context = createCamera(overrides);
  await settlePromise(context.camera.open('wide'));
  return context;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(measureDeviceRotation).mockResolvedValue(0);
});

afterEach(() => {
  jest.useRealTimers();
});

describe('opening the phone camera', () => {
  it('does not probe lenses without permission', async () => {
    const { camera, nativeModule } = createCamera({ getPermission: async () => ({ status: 'denied' }) });
    await expect(camera.getLenses()).rejects.toMatchObject({ code: 'cameraPermissionDenied' });
    expect(nativeModule.listLenses).not.toHaveBeenCalled();
  });

  it('probes the lenses once', async () => {
    const { camera, nativeModule } = await openCamera();
    await camera.getLenses();
    expect(nativeModule.listLenses).toHaveBeenCalledTimes(1);
  });

  it("opens a lens by the system's id", async () => {
    const { nativeModule } = await openCamera();
    expect(nativeModule.open).toHaveBeenCalledWith('back-0');
  });

  it('rejects a lens that is not present', async () => {
    await expect(createCamera().camera.open('tele')).rejects.toMatchObject({ code: 'cameraUnavailable' });
  });

  it('times out if the module never answers', async () => {
    const { camera } = createCamera({ open: neverAnswer });
    expect(await settlePromise(camera.open('wide'))).toMatchObject({ code: 'cameraTimeout' });
  });

  it('ends closed when close follows a pending open', async () => {
    const { camera } = createCamera();
    await settlePromise(Promise.all([camera.open('wide'), camera.close()]));
    await expect(camera.captureBracket(REQUEST)).rejects.toMatchObject({ code: 'cameraUnavailable' });
  });
});

describe('a bracket on the phone camera', () => {
  it('passes clamped exposures, absolute paths and the rotation', async () => {
    const { camera, nativeModule } = await openCamera();
    jest.mocked(measureDeviceRotation).mockResolvedValue(270);
    await camera.captureBracket({ ...REQUEST, exposuresSec: [1e-6, 30] });
    const expectedPaths = ['/data/a.dng', '/data/b.dng'];
    expect(nativeModule.captureBracket).toHaveBeenCalledWith(true, [1 / 10_000, 4], expectedPaths, 270);
  });

  it('keeps the last rotation when gravity is ambiguous', async () => {
    const { camera, nativeModule } = await openCamera();
    jest.mocked(measureDeviceRotation).mockResolvedValueOnce(90).mockResolvedValueOnce(null);
    await camera.captureBracket(REQUEST);
    await camera.captureBracket(REQUEST);
    expect(nativeModule.captureBracket.mock.lastCall[3]).toBe(90);
  });

  it('rejects RAW on a lens without it', async () => {
    const { camera } = await openCamera({
      listLenses: async () => [{ ...WIDE_LENS, isRawSupported: false }],
    });
    await expect(camera.captureBracket(REQUEST)).rejects.toMatchObject({ code: 'invalidArgument' });
  });

  it('rejects a path count that differs from the exposure count', async () => {
    const { camera } = await openCamera();
    const request = { ...REQUEST, outputPaths: ['a.dng'] };
    await expect(camera.captureBracket(request)).rejects.toMatchObject({ code: 'invalidArgument' });
  });

  it('waits while focus is adjusting', async () => {
    const { camera, nativeModule } = await openCamera({ isSettled: async () => false });
    void camera.captureBracket(REQUEST);
    await jest.advanceTimersByTimeAsync(1000);
    expect(nativeModule.captureBracket).not.toHaveBeenCalled();
  });

  it('starts even if focus never settles', async () => {
    const { camera, nativeModule } = await openCamera({ isSettled: async () => false });
    await settlePromise(camera.captureBracket(REQUEST));
    expect(nativeModule.captureBracket).toHaveBeenCalledTimes(1);
  });

  it('reports progress for its own frames only', async () => {
    const { camera, nativeModule, emitFrame } = await openCamera();
    nativeModule.captureBracket.mockImplementation(async () => {
      ['/data/other.dng', '/data/a.dng', '/data/b.dng'].forEach(emitFrame);
    });
    const onProgress = jest.fn();
    await camera.captureBracket(REQUEST, { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([0.5, 1]);
  });

  it.each([
    ['cameraInterrupted', 'cameraInterrupted'],
    ['storageFull', 'storageFull'],
    ['ERR_UNEXPECTED', 'captureFailed'],
  ])('maps the native code %s to %s', async (nativeCode, code) => {
    const { camera } = await openCamera({
      captureBracket: () => Promise.reject(createNativeError(nativeCode)),
    });
    await expect(camera.captureBracket(REQUEST)).rejects.toMatchObject({ name: 'AppError', code });
  });

  it('cancels the native bracket on abort', async () => {
    const { camera, nativeModule } = await openCamera();
    const controller = new AbortController();
    nativeModule.captureBracket.mockImplementation(
      () =>
        new Promise((_resolve, reject) => {
          nativeModule.cancelCapture.mockImplementation(async () => reject(createNativeError('cancelled')));
          controller.abort();
        }),
    );
    const capture = camera.captureBracket(REQUEST, { signal: controller.signal });
    await expect(capture).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('times out and cancels if no frame arrives', async () => {
    const { camera, nativeModule } = await openCamera({ captureBracket: neverAnswer });
    expect(await settlePromise(camera.captureBracket(REQUEST))).toMatchObject({ code: 'cameraTimeout' });
    expect(nativeModule.cancelCapture).toHaveBeenCalled();
  });

  it('allows long exposures more time', async () => {
    const { camera } = await openCamera({
      captureBracket: () => new Promise((resolve) => setTimeout(resolve, 12_000)),
    });
    expect(await settlePromise(camera.captureBracket({ ...REQUEST, exposuresSec: [1, 4] }))).toBeUndefined();
  });

  it('restarts the lens for the bracket after a timeout', async () => {
    const { camera, nativeModule } = await openCamera();
    nativeModule.captureBracket.mockImplementationOnce(neverAnswer);
    await settlePromise(camera.captureBracket(REQUEST));
    await settlePromise(camera.captureBracket(REQUEST));
    expect(nativeModule.open).toHaveBeenCalledTimes(2);
  });

  it('rejects a second bracket while one runs', async () => {
    const { camera } = await openCamera({ captureBracket: neverAnswer });
    void camera.captureBracket(REQUEST);
    await expect(camera.captureBracket(REQUEST)).rejects.toMatchObject({ code: 'cameraBusy' });
  });
});

describe("the phone camera's view", () => {
  it('shows the picture while a lens is open', async () => {
    const { camera } = await openCamera();
    await render(<camera.CameraView />);
    expect(screen.getByTestId('camera-picture')).toBeOnTheScreen();
  });

  it('removes the picture when the camera closes', async () => {
    const { camera } = await openCamera();
    await render(<camera.CameraView />);
    await act(() => camera.close());
    expect(screen.queryByTestId('camera-picture')).toBeNull();
  });
});

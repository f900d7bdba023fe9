import type { CameraSettings } from '../../../test/fakes/cameraSettings';
import {
  installFakeClock,
  launchCapturePhone,
  waitUntil,
  type CapturePhone,
} from '../../../test/support/capturePhone';
import { createTestServices } from '../../../test/support/createTestServices';
import { findShortfall } from '../../domain/bracket';
import type { ReadySession } from '../../domain/records/session';
import { updateSettings } from '../../store/queries';
import { getHdrImage, SESSIONS_DIRECTORY, TEMPORARY_DIRECTORY } from '../storagePaths';

function launchWithCamera(camera: Partial<CameraSettings> = {}) {
  return launchCapturePhone(createTestServices({ camera }));
}

async function captureReadySession({ capture, processing, store }: CapturePhone) {
  const id = await capture.captureBracket();
  await processing.waitUntilIdle();
  return store.getRecord('sessions', id)!;
}

async function launchAfterFailedCapture() {
  const phone = await launchWithCamera({ fault: 'failsMidBracket' });
  await phone.capture.captureBracket().catch(() => undefined);
  phone.services.camera.updateSettings({ fault: 'none' });
  return phone;
}

describe('metering', () => {
  it.each(['dim', 'ordinary'] as const)(
    'covers the %s scene from its peak to its 1st percentile',
    async (lightLevel) => {
      const phone = await launchWithCamera({ lightLevel, frameSize: 'standard' });

      const { mergeReport } = await captureReadySession(phone);

      expect(mergeReport?.clippedFraction).toBe(0);
      expect(mergeReport?.tooDarkFraction).toBeLessThan(0.01);
    },
  );

  it('leaves headroom, so that the brightest spot is not uncertain', async () => {
    const phone = await launchWithCamera({ frameSize: 'standard' });

    const session = (await captureReadySession(phone)) as ReadySession;

    const { statistics } = await phone.services.engine.measureRegion({
      image: getHdrImage(session),
      shape: { type: 'point', points: [session.summary.maxPosition], radiusPx: 3 },
    });
    expect(statistics).toMatchObject({ clippedFraction: 0, uncertainFraction: 0 });
  });

  it('keeps the bright end of the sunlit scene and reports that the shadows exceed nine frames', async () => {
    const phone = await launchWithCamera({ lightLevel: 'sunlit', frameSize: 'standard' });

    const { frames, mergeReport } = await captureReadySession(phone);

    const { exposuresSec, scene } = phone.capture.state.getState().bracket!;
    expect(frames).toHaveLength(9);
    expect(mergeReport?.clippedFraction).toBe(0);
    expect(findShortfall(exposuresSec, scene!)).toEqual({ isPeakClipped: false, isShadowTooDark: true });
  });

  it('starts the bracket shorter the brighter the scene is', async () => {
    const { capture, services } = await launchWithCamera();
    const shortestTimesSec = [];

    for (const lightLevel of ['dim', 'ordinary', 'sunlit'] as const) {
      services.camera.updateSettings({ lightLevel });
      shortestTimesSec.push((await capture.proposeBracket())[0]!);
    }

    const [dimSec, ordinarySec, sunlitSec] = shortestTimesSec;
    expect(dimSec! / ordinarySec!).toBeGreaterThan(16);
    expect(ordinarySec! / sunlitSec!).toBeGreaterThan(4);
  });

  it('covers the ordinary scene from JPEG probes', async () => {
    const phone = await launchWithCamera({ lensSet: 'oneLensWithoutRaw' });

    const { raw, mergeReport } = await captureReadySession(phone);

    expect(raw).toBe(false);
    expect(mergeReport?.clippedFraction).toBe(0);
    expect(mergeReport?.tooDarkFraction).toBeLessThan(0.01);
  });

  it('removes its probe frames', async () => {
    const { capture, services } = await launchWithCamera();

    await capture.proposeBracket();

    expect(await services.fileSystem.listDirectory(TEMPORARY_DIRECTORY)).toEqual([]);
  });

  it('is repeated by the shutter if the light has changed since the proposal', async () => {
    const phone = await launchWithCamera();
    const [proposedSec] = await phone.capture.proposeBracket();
    phone.services.camera.updateSettings({ lightFactor: 8 });

    const { frames } = await captureReadySession(phone);

    expect(proposedSec! / frames[0]!.exposureSec).toBeCloseTo(8, 0);
  });

  it('is skipped for an edited bracket', async () => {
    const phone = await launchWithCamera();
    phone.capture.editBracket([1 / 500, 1 / 125]);

    const { frames } = await captureReadySession(phone);

    expect(frames.map((frame) => Math.round(1 / frame.exposureSec))).toEqual([500, 125]);
  });
});

describe('a capture', () => {
  it('uses the chosen lens and format', async () => {
    const phone = await launchWithCamera();
    phone.capture.selectLens('tele');
    phone.capture.setRawPreferred(false);

    expect(await captureReadySession(phone)).toMatchObject({ lens: 'tele', raw: false, state: 'ready' });
  });

  it('follows a change of the RAW default', async () => {
    const phone = await launchWithCamera();

    updateSettings(phone.store, { rawDefault: false });

    expect((await captureReadySession(phone)).raw).toBe(false);
  });

  it('reports each frame', async () => {
    const { capture } = await launchWithCamera();
    capture.editBracket([1 / 500, 1 / 125, 1 / 30]);
    const counts: string[] = [];
    capture.state.subscribe(({ activity }) => {
      if (activity.phase === 'capturing')
        counts.push(`${activity.completedFrameCount}/${activity.frameCount}`);
    });

    await capture.captureBracket();

    expect(counts).toEqual(['0/3', '1/3', '2/3', '3/3']);
  });

  it('starts after the self-timer', async () => {
    installFakeClock('2027-01-10T12:00:00Z');
    const { capture, store } = await launchWithCamera();

    const result = capture.captureBracket({ delaySec: 2 });
    await waitUntil(() => jest.getTimerCount() > 0);
    await jest.advanceTimersByTimeAsync(2000);

    const { createdAt } = store.getRecord('sessions', await result)!;
    expect(new Date(createdAt).toISOString()).toBe('2027-01-10T12:00:02.000Z');
  });

  it('is discarded with its files on Stop', async () => {
    const { capture, services, store } = await launchWithCamera();
    capture.state.subscribe(({ activity }) => {
      if (activity.phase === 'capturing' && activity.completedFrameCount === 2) capture.stopCapture();
    });

    await expect(capture.captureBracket()).rejects.toMatchObject({ code: 'cancelled' });

    expect(store.listRecords('sessions')).toEqual([]);
    expect(await services.fileSystem.listDirectory(SESSIONS_DIRECTORY)).toEqual([]);
  });

  it('is kept if Stop arrives after its last frame was stored', async () => {
    const { capture, services, store } = await launchWithCamera();
    const { inspectFrame } = services.engine;
    jest.spyOn(services.engine, 'inspectFrame').mockImplementation((request) => {
      capture.stopCapture();
      return inspectFrame(request);
    });

    await capture.captureBracket();

    expect(store.listRecords('sessions')).toHaveLength(1);
  });

  it('is cancelled if the phone is locked during the self-timer', async () => {
    installFakeClock('2027-01-10T12:00:00Z');
    const { capture, services } = await launchWithCamera();
    const result = capture.captureBracket({ delaySec: 10 });
    await waitUntil(() => jest.getTimerCount() > 0);

    services.appLifecycle.setActive(false);
    services.appLifecycle.setActive(true);

    await Promise.all([
      expect(result).rejects.toMatchObject({ code: 'cancelled' }),
      jest.advanceTimersByTimeAsync(10_000),
    ]);
  });

  it('replaces the empty session of the failed attempt before it', async () => {
    const phone = await launchAfterFailedCapture();

    await captureReadySession(phone);

    expect(phone.store.listRecords('sessions')).toMatchObject([{ name: 'Session 1', state: 'ready' }]);
  });

  it('leaves a failed attempt that has notes', async () => {
    const phone = await launchAfterFailedCapture();
    phone.store.updateRecord('sessions', phone.store.listRecords('sessions')[0]!.id, { notes: '1100 lx' });

    await captureReadySession(phone);

    expect(phone.store.listRecords('sessions')).toHaveLength(2);
  });

  it('leaves a failed session without frames if the camera fails in the middle of the bracket', async () => {
    const { capture, store } = await launchWithCamera({ fault: 'failsMidBracket' });

    await expect(capture.captureBracket()).rejects.toMatchObject({ code: 'captureFailed' });

    expect(store.listRecords('sessions')).toMatchObject([{ state: 'failed', frames: [] }]);
  });

  it.each([
    ['metered', null],
    ['edited', [1 / 500, 1 / 125]],
  ])(
    'of the %s bracket fails if the camera returns one exposure for every request',
    async (_, exposuresSec) => {
      const { capture } = await launchWithCamera({ fault: 'ignoresExposure' });
      capture.editBracket(exposuresSec);

      await expect(capture.captureBracket()).rejects.toMatchObject({ code: 'exposureNotApplied' });
    },
  );

  it('is refused with the missing amount if the storage is too small', async () => {
    const { capture, services } = await launchWithCamera({ frameSize: 'full' });
    jest.spyOn(services.fileSystem, 'getAvailableBytes').mockResolvedValue(150_000_000);

    // 12.2 MP at 2 bytes in each of 9 frames and 4.5 bytes in the results, plus 100 MB of reserve.
    await expect(capture.captureBracket()).rejects.toMatchObject({
      code: 'storageFull',
      details: { requiredBytes: 224_337_280 },
    });
  });

  it('is refused without the camera permission', async () => {
    const { capture } = await launchWithCamera({ permission: 'denied' });

    await expect(capture.captureBracket()).rejects.toMatchObject({ code: 'cameraPermissionDenied' });
  });

  it('is refused while another one runs, which it does not disturb', async () => {
    const { capture, store } = await launchWithCamera();
    const firstCapture = capture.captureBracket();

    await expect(capture.captureBracket()).rejects.toMatchObject({ code: 'cameraBusy' });

    expect(store.getRecord('sessions', await firstCapture)?.error).toBeNull();
  });
});

describe('a status refresh', () => {
  it.each<[string, Partial<CameraSettings>]>([
    ['an unavailable camera', { lensSet: 'none' }],
    ['a denied permission', { permission: 'denied' }],
  ])('clears the failure of %s once it is resolved', async (_, settings) => {
    const { capture, services } = await launchWithCamera(settings);
    await capture.captureBracket().catch(() => undefined);
    services.camera.updateSettings({ lensSet: 'threeLenses', permission: 'granted' });

    await capture.refreshStatus();

    expect(capture.state.getState().failure).toBeNull();
  });
});

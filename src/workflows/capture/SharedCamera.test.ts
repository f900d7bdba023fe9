import { launchCapturePhone } from '../../../test/support/capturePhone';

describe('the camera', () => {
  it('is released after a capture without a preview', async () => {
    const phone = await launchCapturePhone();

    await phone.capture.captureBracket();
    await phone.processing.waitUntilIdle();

    expect(phone.services.camera.getOpenLens()).toBeNull();
  });

  it('returns to the lens of the preview after a capture with another lens', async () => {
    const phone = await launchCapturePhone();
    phone.sharedCamera.keepOpen('ultraWide');

    await phone.capture.captureBracket();
    await phone.processing.waitUntilIdle();

    expect(phone.services.camera.getOpenLens()).toBe('ultraWide');
  });

  it('is closed while the app is inactive and opened again on return', async () => {
    const { services, sharedCamera } = await launchCapturePhone();
    const openLenses: unknown[] = [];
    services.camera.subscribe(() => openLenses.push(services.camera.getOpenLens()));

    sharedCamera.keepOpen('wide');
    for (const isActive of [false, true]) {
      await new Promise((resolve) => setImmediate(resolve));
      services.appLifecycle.setActive(isActive);
    }
    await new Promise((resolve) => setImmediate(resolve));

    expect(openLenses).toEqual(['wide', null, 'wide']);
  });
});

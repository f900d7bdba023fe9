import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { measureDeviceRotation } from './cameraRotation';

jest.mock('expo-sensors', () => ({ Accelerometer: { addListener: jest.fn() } }));
jest.mock('react-native', () => ({ Platform: {} }));

function measureWithSample(os, sample, remove = jest.fn()) {
  Platform.OS = os;
  jest.mocked(Accelerometer.addListener).mockImplementation((listener) => {
    if (sample) {
      queueMicrotask(() => listener(sample));
    }
    return { remove };
  });
  return measureDeviceRotation();
}

describe('measureDeviceRotation', () => {
  it.each([
    ['bottom', { x: 0, y: -1 }, 0],
    ['right', { x: 1, y: 0 }, 90],
    ['top', { x: 0, y: 1 }, 180],
    ['left', { x: -1, y: 0 }, 270],
  ])('measures an iPhone with its %s edge down', async (_edge, sample, expectedDeg) => {
    expect(await measureWithSample('ios', sample)).toBe(expectedDeg);
  });

  it("reverses Android's sign", async () => {
    expect(await measureWithSample('android', { x: 0, y: 1 })).toBe(0);
  });

  it('is ambiguous when the phone points at the floor', async () => {
    expect(await measureWithSample('ios', { x: 0.1, y: 0 })).toBeNull();
  });

  it('is ambiguous when the phone is diagonal', async () => {
    expect(await measureWithSample('ios', { x: 0.7, y: -0.7 })).toBeNull();
  });

  it('is ambiguous when the accelerometer does not answer', async () => {
    expect(await measureWithSample('ios', null)).toBeNull();
  });

  it('stops the accelerometer after one sample', async () => {
    const remove = jest.fn();
    await measureWithSample('ios', { x: 0, y: -1 }, remove);
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

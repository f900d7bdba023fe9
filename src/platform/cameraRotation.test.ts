import { measureDeviceRotation } from './cameraRotation';
import { addSensorListener } from './sensors';

jest.mock('./sensors', () => ({ addSensorListener: jest.fn() }));

/** `sample` is in g. */
function measureWithSample(sample, remove = jest.fn()) {
  jest.mocked(addSensorListener).mockImplementation((_name, listener) => {
    if (sample) {
      queueMicrotask(() => listener({ x: sample.x * 9.81, y: sample.y * 9.81, z: 0 }));
    }
    return remove;
  });
  return measureDeviceRotation();
}

describe('measureDeviceRotation', () => {
  it.each([
    ['bottom', { x: 0, y: -1 }, 0],
    ['right', { x: 1, y: 0 }, 90],
    ['top', { x: 0, y: 1 }, 180],
    ['left', { x: -1, y: 0 }, 270],
  ])('measures a phone with its %s edge down', async (_edge, sample, expectedDeg) => {
    expect(await measureWithSample(sample)).toBe(expectedDeg);
  });

  it('is ambiguous when the phone points at the floor', async () => {
    expect(await measureWithSample({ x: 0.1, y: 0 })).toBeNull();
  });

  it('is ambiguous when the phone is diagonal', async () => {
    expect(await measureWithSample({ x: 0.7, y: -0.7 })).toBeNull();
  });

  it('is ambiguous when the sensor does not answer', async () => {
    expect(await measureWithSample(null)).toBeNull();
  });

  it('stops the sensor after one sample', async () => {
    const remove = jest.fn();
    await measureWithSample({ x: 0, y: -1 }, remove);
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

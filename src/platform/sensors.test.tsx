import { act, render } from '@testing-library/react-native';
import { useAnimatedSensor } from 'react-native-reanimated';

import { phoneMotionSensor } from './motionSensor';
import { SensorHost } from './sensors';

jest.mock('react-native-reanimated', () => ({ SensorType: {}, useAnimatedSensor: jest.fn() }));

async function collectRates(sample) {
  jest.mocked(useAnimatedSensor).mockReturnValue({ sensor: { get: () => sample } });
  const rates = [];
  const unsubscribe = phoneMotionSensor.addListener((rate) => rates.push(rate));
  await render(<SensorHost />);
  jest.advanceTimersByTime(100);
  await act(async () => unsubscribe());
  return rates;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('the phone motion sensor', () => {
  it('reports the magnitude of the rotation in degrees per second', async () => {
    expect(await collectRates({ x: 0.6 * Math.PI, y: 0, z: 0.8 * Math.PI })).toEqual([expect.closeTo(180)]);
  });

  it('reports nothing before the first sample', async () => {
    expect(await collectRates({ x: 0, y: 0, z: 0 })).toEqual([]);
  });

  it('leaves the gyroscope off while nobody listens', async () => {
    await render(<SensorHost />);

    expect(useAnimatedSensor).not.toHaveBeenCalled();
  });
});

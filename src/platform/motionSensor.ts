import type { MotionSensor } from '../services/motionSensor';
import { addSensorListener } from './sensors';

const DEGREES_PER_RADIAN = 180 / Math.PI;

export const phoneMotionSensor: MotionSensor = {
  addListener: (listener) =>
    addSensorListener('gyroscope', ({ x, y, z }) => listener(Math.hypot(x, y, z) * DEGREES_PER_RADIAN)),
};

import type { DeviceRotationDeg } from './cameraModule';
import { addSensorListener } from './sensors';

/** The direction of the ground in the screen's plane, in g: x to the right, y to the top. */
interface Gravity {
  x: number;
  y: number;
}

const ROTATIONS_DEG = [0, 90, 180, 270] as const;
/** Below this, the phone points within 20° of the floor or the ceiling and has no clear top. */
const MIN_PLANAR_GRAVITY = 0.35;
/** Less than 45°, so that a phone fixed diagonally keeps one rotation through a time-lapse. */
const MAX_AXIS_DEVIATION_DEG = 35;
const SAMPLE_TIMEOUT_MS = 600;
const STANDARD_GRAVITY_M_PER_SEC2 = 9.81;

function getRotationDeg({ x, y }: Gravity): DeviceRotationDeg | null {
  const magnitude = Math.hypot(x, y);
  if (magnitude < MIN_PLANAR_GRAVITY) {
    return null;
  }
  const angleDeg = (Math.atan2(x, -y) * 180) / Math.PI;
  const getDeviationDeg = (rotationDeg: number): number =>
    Math.abs(((angleDeg - rotationDeg + 540) % 360) - 180);
  return ROTATIONS_DEG.find((rotationDeg) => getDeviationDeg(rotationDeg) <= MAX_AXIS_DEVIATION_DEG) ?? null;
}

/**
 * Measures the rotation from gravity, since rotation lock can hold the interface in portrait.
 * Resolves to null if it is ambiguous or the sensor does not answer.
 */
export function measureDeviceRotation(): Promise<DeviceRotationDeg | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishMeasuring(null), SAMPLE_TIMEOUT_MS);
    const unsubscribe = addSensorListener('gravity', ({ x, y }) =>
      finishMeasuring(
        getRotationDeg({ x: x / STANDARD_GRAVITY_M_PER_SEC2, y: y / STANDARD_GRAVITY_M_PER_SEC2 }),
      ),
    );

    function finishMeasuring(rotationDeg: DeviceRotationDeg | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(rotationDeg);
    }
  });
}

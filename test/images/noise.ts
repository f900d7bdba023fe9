/** The DNG NoiseProfile model: a signal z in [0, 1] has the variance `shot · z + read`. */
export interface NoiseProfile {
  shot: number;
  read: number;
}

/** A phone sensor at its base ISO. */
export const PHONE_NOISE: NoiseProfile = { shot: 6e-5, read: 2e-7 };
export const NO_NOISE: NoiseProfile = { shot: 0, read: 0 };

const { imul } = Math;
const TABLE_SIZE = 1 << 12;

/** The 32-bit finalizer of MurmurHash3. */
function hashInteger(value: number): number {
  let hash = imul(value ^ (value >>> 16), 0x85ebca6b);
  hash = imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return hash ^ (hash >>> 16);
}

/** Box–Muller deviates in opposite pairs over evenly spaced quantiles, so that the mean is exactly zero. */
function createNormalTable(): Float32Array {
  const goldenAngle = Math.PI * (3 - Math.sqrt(5));
  return Float32Array.from({ length: TABLE_SIZE }, (_, index) => {
    const pair = index >> 1;
    const radius = Math.sqrt(-2 * Math.log((pair + 0.5) / (TABLE_SIZE / 2)));
    return radius * Math.cos(pair * goldenAngle) * (index & 1 ? -1 : 1);
  });
}

const NORMAL_TABLE = createNormalTable();

/** Returns a function from a sample's index to a standard normal deviate. */
export function createNormalSource(seed: number): (index: number) => number {
  const key = hashInteger(seed + 1);
  return (index) => NORMAL_TABLE[hashInteger(imul(index, 0x9e3779b1) ^ key) & (TABLE_SIZE - 1)]!;
}

import * as fc from 'fast-check';

import { findShortfall, getMeasurableRange, planBracket } from './bracket';
import { resizeBracket, shiftBracket } from './bracketEditing';
import { estimateSceneRange, getPeakProbeExposure } from './bracketMetering';
import type { LensCapabilities } from './lens';

const LENS: LensCapabilities = {
  lens: 'wide',
  isRawSupported: true,
  minExposureSec: 1 / 71_000,
  maxExposureSec: 1,
  minIso: 100,
  maxIso: 3200,
  aperture: 2,
  fieldOfViewDeg: 70,
  sensorWidth: 4000,
  sensorHeight: 3000,
};

const listDenominators = (exposuresSec: number[] | null) =>
  exposuresSec?.map((exposureSec) => 1 / exposureSec);

describe('planBracket', () => {
  it('measures the peak and the shadows with two frames each', () => {
    // The peak is 0.5 at 1/2000 and clips at 1/1000. The shadows pass 0.02 at 1/30.
    const bracket = planBracket({ peakSignalPerSec: 1000, shadowSignalPerSec: 1 }, LENS);

    expect(listDenominators(bracket)).toEqual([8000, 2000, 500, 125, 30, 8]);
  });

  it('needs two frames for a uniform scene', () => {
    const bracket = planBracket({ peakSignalPerSec: 100, shadowSignalPerSec: 100 }, LENS);

    expect(listDenominators(bracket)).toEqual([500, 125]);
  });

  it('keeps the bright end if nine frames are too few', () => {
    const scene = { peakSignalPerSec: 10_000, shadowSignalPerSec: 0.001 };

    const bracket = planBracket(scene, { ...LENS, maxExposureSec: 30 });

    expect(listDenominators(bracket)).toEqual([64_000, 16_000, 4000, 1000, 250, 60, 15, 4, 1]);
    expect(findShortfall(bracket, scene)).toEqual({ isPeakClipped: false, isShadowTooDark: true });
  });

  it('reports a peak that clips at the shortest time of the lens', () => {
    const scene = { peakSignalPerSec: 64_000, shadowSignalPerSec: 100 };

    expect(findShortfall(planBracket(scene, LENS), scene).isPeakClipped).toBe(true);
  });

  it('starts 1 EV shorter if that reaches the shadows at the longest time of the lens', () => {
    const bracket = planBracket({ peakSignalPerSec: 4, shadowSignalPerSec: 0.03 }, LENS);

    expect(listDenominators(bracket)).toEqual([60, 15, 4, 1]);
  });

  it('returns 2 to 9 frames, 2 EV apart and within the limits, for any scene and lens', async () => {
    const createPowerOfTwoArbitrary = (min: number, max: number) =>
      fc.double({ min, max, noNaN: true }).map((exponent) => 2 ** exponent);
    const property = fc.property(
      createPowerOfTwoArbitrary(-12, 20),
      createPowerOfTwoArbitrary(-30, 0),
      createPowerOfTwoArbitrary(-18, -10),
      createPowerOfTwoArbitrary(-4, 5),
      (peakSignalPerSec, shadowRatio, minExposureSec, maxExposureSec) => {
        const scene = { peakSignalPerSec, shadowSignalPerSec: peakSignalPerSec * shadowRatio };

        const bracket = planBracket(scene, { ...LENS, minExposureSec, maxExposureSec });

        expect(bracket.length).toBeGreaterThanOrEqual(2);
        expect(bracket.length).toBeLessThanOrEqual(9);
        expect(bracket[0]).toBeGreaterThanOrEqual(minExposureSec);
        expect(bracket.at(-1)).toBeLessThanOrEqual(maxExposureSec);
        bracket.slice(1).forEach((exposureSec, index) => {
          expect(Math.abs(Math.log2(exposureSec / bracket[index]!) - 2)).toBeLessThan(0.1);
        });
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('getMeasurableRange', () => {
  it('spans signal 0.02 in the longest frame to 0.95 in the shortest', () => {
    // 120 · 2² / 100 = 4.8 cd/m² per unit of signal at 1 s.
    const { minCdm2, maxCdm2 } = getMeasurableRange([1 / 1000, 1 / 4], LENS);

    expect(minCdm2).toBeCloseTo(0.384);
    expect(maxCdm2).toBeCloseTo(4560);
  });
});

describe('metering', () => {
  it('reads the peak above the noise and the shadows below saturation', () => {
    const scene = estimateSceneRange([
      { exposureSec: 0.0001, peakSignal: 0.009, shadowSignal: 0 },
      { exposureSec: 0.004, peakSignal: 0.2, shadowSignal: 0.04 },
      { exposureSec: 0.125, peakSignal: 1, shadowSignal: 1 },
    ]);

    expect(scene).toEqual({ peakSignalPerSec: 50, shadowSignalPerSec: 10 });
  });

  it('probes again at the shortest time if the peak may be saturated', () => {
    const probe = { exposureSec: 1 / 8000, peakSignal: 0.85, shadowSignal: 0 };

    expect(getPeakProbeExposure(probe, LENS)).toBe(1 / 64_000);
  });
});

describe('editing', () => {
  it('shifts every frame by 1 EV', () => {
    expect(listDenominators(shiftBracket([1 / 500, 1 / 125], 1, LENS))).toEqual([250, 60]);
  });

  it('drops a frame that is shifted past the longest time', () => {
    expect(listDenominators(shiftBracket([1 / 15, 1 / 4, 1], 1, LENS))).toEqual([8, 2]);
  });

  it('does not shift past the shortest time', () => {
    expect(shiftBracket([1 / 64_000, 1 / 16_000], -1, LENS)).toBeNull();
  });

  it('does not add a frame past the longest time', () => {
    expect(resizeBracket([1 / 4, 1], 1, LENS)).toBeNull();
  });

  it('keeps at least two frames', () => {
    expect(resizeBracket([1 / 4, 1], -1, LENS)).toBeNull();
  });
});

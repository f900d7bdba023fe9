import { NO_NOISE } from './noise';
import { exposeMosaic } from './sensor';

// At ISO 100, f/2 and 1/100 s, 240 cd/m² gives a green signal of one half. Sample 1 of BGGR is green.
const IDEAL_SENSOR = { noise: NO_NOISE, shading: 'none', blackLevels: [100], whiteLevel: 4100 };

describe('exposeMosaic', () => {
  it('exposes green by the ISO 12232 camera constant', () => {
    expect(exposeMosaic(() => 240, IDEAL_SENSOR).samples[1]).toBe(2100);
  });

  it('clips at the saturation level', () => {
    expect(exposeMosaic(() => 1e6, { ...IDEAL_SENSOR, saturationLevel: 3900 }).samples[1]).toBe(3900);
  });

  it("adds noise with the profile's variance", () => {
    const options = { ...IDEAL_SENSOR, width: 256, height: 256, noise: { shot: 1e-4, read: 5e-5 } };
    const greens = exposeMosaic(() => 240, options).samples.filter(
      (_, index) => index % 2 !== (index >> 8) % 2,
    );
    const variance = greens.reduce((sum, sample) => sum + (sample - 2100) ** 2, 0) / greens.length;
    expect(Math.sqrt(variance) / 4000).toBeCloseTo(0.01, 3);
  });

  it("stores the upright image's right edge in the first row for orientation 6", () => {
    const scene = (x) => (x > 63 ? 240 : 0);
    const { width, samples } = exposeMosaic(scene, { ...IDEAL_SENSOR, orientation: 6 });
    expect([width, samples[1], samples[width]]).toEqual([48, 2100, 100]);
  });

  it('moves the content right for a positive shiftX', () => {
    const scene = (x) => (x < 2 ? 240 : 0);
    const { samples } = exposeMosaic(scene, { ...IDEAL_SENSOR, shiftX: 2 });
    expect([samples[3], samples[5]]).toEqual([2100, 100]);
  });
});

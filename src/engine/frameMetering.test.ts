import {
  createDng,
  createJpeg,
  encodeDng,
  exposeMosaic,
  NO_NOISE,
  type DngOptions,
  type Rgb,
} from '../../test/images';
import { setUpFrameWorkspace } from '../../test/support/frameWorkspace';

const { meterFile } = setUpFrameWorkspace();

/** At the default ISO 100, f/2 and 1/100 s, ISO 12232 puts saturation at 120 · 2² / (100 · 0.01) cd/m². */
const SATURATION_CDM2 = 480;
const ideal: DngOptions = { width: 64, height: 48, noise: NO_NOISE, shading: 'none' };

describe('meterFrame', () => {
  it.each(['RGGB', 'BGGR', 'GRBG', 'GBRG'] as const)(
    'measures the green signal of a %s mosaic',
    async (cfaPattern) => {
      const metering = await meterFile(createDng(() => 0.25 * SATURATION_CDM2, { ...ideal, cfaPattern }));

      expect(metering.medianSignal).toBeCloseTo(0.25, 3);
    },
  );

  it('linearizes a JPEG as sRGB', async () => {
    const file = createJpeg(() => 0.25 * SATURATION_CDM2, { noise: NO_NOISE, toneCurve: 'srgb' });

    expect((await meterFile(file)).medianSignal).toBeCloseTo(0.25, 2);
  });

  it('finds the peak of a source of 3×3 pixels', async () => {
    const scene = (x: number, y: number) =>
      x > 20 && x < 23 && y > 10 && y < 13 ? 0.8 * SATURATION_CDM2 : 10;

    expect((await meterFile(createDng(scene, ideal))).peakSignal).toBeCloseTo(0.8, 3);
  });

  it('finds a peak in the red channel', async () => {
    const metering = await meterFile(createDng((): Rgb => [2000, 0, 0], ideal));

    expect(metering.peakSignal).toBeGreaterThan(1.5 * metering.medianSignal);
  });

  it('ignores an isolated hot photosite', async () => {
    const mosaic = exposeMosaic(() => 0.1 * SATURATION_CDM2, ideal);
    mosaic.samples[20 * mosaic.width + 21] = 4095;

    expect((await meterFile(encodeDng(mosaic, ideal))).peakSignal).toBeCloseTo(0.1, 3);
  });

  it('finds the shadow signal in a small dark area', async () => {
    const scene = (x: number, y: number) => (x < 16 && y < 16 ? 0.01 : 0.5) * SATURATION_CDM2;

    expect((await meterFile(createDng(scene, ideal))).shadowSignal).toBeCloseTo(0.01, 3);
  });

  it('averages noise out of the shadow signal', async () => {
    const file = createDng(() => 0.01 * SATURATION_CDM2, { ...ideal, noise: { shot: 0, read: 0.005 ** 2 } });

    expect((await meterFile(file)).shadowSignal).toBeGreaterThan(0.007);
  });

  it('reports the saturated fraction', async () => {
    const file = createDng((x) => (x < 16 ? 10 * SATURATION_CDM2 : 10), ideal);

    expect((await meterFile(file)).saturatedFraction).toBe(0.25);
  });

  it('ignores photosites outside the default crop', async () => {
    const file = createDng((x) => (x < 0 ? 10 * SATURATION_CDM2 : 10), { ...ideal, cropMargin: 7 });

    expect((await meterFile(file)).saturatedFraction).toBe(0);
  });

  it('reports no negative signal for a black frame with noise', async () => {
    expect((await meterFile(createDng(() => 0))).shadowSignal).toBe(0);
  });
});

import { createExposureSeries, getLuminance, type BracketOptions, type Rgb } from '../../test/images';
import { addRectangle, createTexturedScene } from '../../test/images/testScenes';
import { computeMean, computeRelativeError, listPixels, mergeScene } from '../../test/support/mergeSupport';

const size = { width: 256, height: 192 };
const options: BracketOptions = { ...size, format: 'jpeg', exposuresSec: createExposureSeries(1 / 6400, 5) };
const scene = createTexturedScene(700, 5);

/** The mean error of the pixels after removing the one factor that calibration would remove. */
function computeCalibratedError(merged: Awaited<ReturnType<typeof mergeScene>>) {
  const ratios = listPixels({ x: 8, y: 8, width: size.width - 16, height: size.height - 16 }).map(
    ({ x, y }) => merged.getLuminance(x, y) / scene(x + 0.5, y + 0.5),
  );
  const factor = computeMean(ratios);
  return computeMean(ratios.map((ratio) => computeRelativeError(ratio, factor)));
}

describe('merging processed frames', () => {
  it('reports the format', async () => {
    expect((await mergeScene(scene, options)).format).toBe('processed');
  });

  it.each<[string, BracketOptions['toneCurve']]>([
    ['sRGB', 'srgb'],
    ["a phone's contrast curve", 'phone'],
    ['a gamma of 1.6', (signal) => signal ** (1 / 1.6)],
  ])('recovers %s from the bracket', async (_, toneCurve) => {
    expect(computeCalibratedError(await mergeScene(scene, { ...options, toneCurve }))).toBeLessThan(0.02);
  });

  it('recovers the response from hand-held frames', async () => {
    const frames = {
      0: { shiftX: 4 },
      1: { shiftY: -3, rotationDeg: 0.5 },
      3: { shiftX: -5 },
      4: { shiftY: 4 },
    };

    expect(computeCalibratedError(await mergeScene(scene, { ...options, frames }))).toBeLessThan(0.025);
  });

  it('assumes sRGB for a single frame', async () => {
    const color: Rgb = [300, 100, 30];

    const merged = await mergeScene(() => color, { format: 'jpeg', toneCurve: 'srgb', exposuresSec: [0.01] });

    expect(computeRelativeError(merged.getMeanLuminance(), getLuminance(color))).toBeLessThan(0.02);
  });

  it('keeps the absolute scale of an sRGB bracket of one flat surface', async () => {
    const merged = await mergeScene(() => 300, { ...options, toneCurve: 'srgb' });

    expect(computeRelativeError(merged.getMeanLuminance(), 300)).toBeLessThan(0.02);
  });

  it('merges frames whose ISO varies', async () => {
    const frames = { 3: { iso: 400, exposureSec: 1 / 400 }, 4: { iso: 1600, exposureSec: 1 / 400 } };

    expect(computeCalibratedError(await mergeScene(scene, { ...options, frames }))).toBeLessThan(0.02);
  });

  it('marks a source that clips in every frame', async () => {
    const merged = await mergeScene(
      addRectangle(scene, { x: 96, y: 64, width: 32, height: 32 }, 1e7),
      options,
    );

    expect(merged.getCoverage(112, 80)).toBe('clipped');
  });
});

import {
  createDng,
  createField,
  createJpeg,
  encodeDng,
  NO_NOISE,
  Tag,
  type DngOptions,
  type Rgb,
} from '../../test/images';
import { setUpFrameWorkspace } from '../../test/support/frameWorkspace';

const { renderFile } = setUpFrameWorkspace();

const ideal: DngOptions = { width: 64, height: 48, noise: NO_NOISE, shading: 'none' };

/** A quarter of the 480 cd/m² that saturate at the default exposure, and its sRGB code. */
const GRAY_CDM2 = 120;
const GRAY_CODE = 137;
const CODE_TOLERANCE = 3;

function getMaxDifference(color: number[], expected: number[]) {
  return Math.max(...color.map((code, channel) => Math.abs(code - expected[channel]!)));
}

describe('renderFrame', () => {
  it('reduces the long side to maxSizePx', async () => {
    const { size } = await renderFile(
      createDng(() => GRAY_CDM2, { ...ideal, orientation: 6 }),
      20,
    );

    expect(size).toEqual({ width: 20, height: 15 });
  });

  it('does not enlarge a small frame', async () => {
    expect(
      (
        await renderFile(
          createDng(() => GRAY_CDM2, ideal),
          2048,
        )
      ).size,
    ).toEqual({ width: 64, height: 48 });
  });

  it.each<[string, DngOptions]>([
    ['AsShotNeutral', {}],
    ['AsShotWhiteXY', { whiteBalanceTag: 'asShotWhiteXy' }],
    ['illuminants in reverse order', { layout: 'android' }],
  ])('reproduces a color from a DNG with %s', async (_name, options) => {
    const { getColor } = await renderFile(createDng((): Rgb => [240, 120, 24], { ...ideal, ...options }));

    expect(getMaxDifference(getColor(32, 24), [188, GRAY_CODE, 63])).toBeLessThanOrEqual(CODE_TOLERANCE);
  });

  it('renders the as-shot neutral without a color cast', async () => {
    const rootTags = { [Tag.AsShotNeutral]: createField('rational', [0.8, 1, 0.4]) };
    const samples = Uint16Array.from({ length: 64 * 48 }, (_, index) =>
      index & 64 ? [1000, 400][index % 2]! : [800, 1000][index % 2]!,
    );
    const options: DngOptions = {
      ...ideal,
      cfaPattern: 'RGGB',
      blackLevels: [0],
      whiteLevel: 4000,
      rootTags,
    };

    const { getColor } = await renderFile(encodeDng({ width: 64, height: 48, samples }, options));

    const [red, green, blue] = getColor(32, 24);
    expect(getMaxDifference([red!, blue!], [green!, green!])).toBeLessThanOrEqual(1);
  });

  it('renders a saturated highlight white', async () => {
    const { getColor } = await renderFile(createDng(() => 1e5, ideal));

    expect(getMaxDifference(getColor(32, 24), [255, 255, 255])).toBeLessThanOrEqual(1);
  });

  it.each(['vignetteRadial', 'gainMaps'] as const)(
    'removes lens shading described by %s',
    async (shading) => {
      const { getColor } = await renderFile(
        createDng(() => GRAY_CDM2, { ...ideal, width: 320, height: 240, shading }),
      );

      const cornerCodes = [getColor(0, 0), getColor(319, 0), getColor(0, 239), getColor(319, 239)].flat();
      expect(getMaxDifference(cornerCodes, new Array(12).fill(GRAY_CODE))).toBeLessThanOrEqual(
        CODE_TOLERANCE,
      );
    },
  );

  describe.each([
    ['DNG', createDng],
    ['JPEG', createJpeg],
  ])('of a %s', (_format, createFrame) => {
    it.each([1, 2, 3, 4, 5, 6, 7, 8] as const)('turns orientation %i upright', async (orientation) => {
      const scene = (x: number, y: number) => (x < 32 && y < 16 ? 400 : 0);

      const { getColor } = await renderFile(createFrame(scene, { orientation }), 32);

      const probes = [
        getColor(3, 3),
        getColor(28, 3),
        getColor(3, 20),
        getColor(28, 20),
        getColor(12, 3),
        getColor(3, 12),
      ];
      expect(probes.map(([, green]) => green! > 128)).toEqual([true, false, false, false, true, false]);
    });
  });

  it('rejects a maxSizePx of 0', async () => {
    await expect(
      renderFile(
        createDng(() => GRAY_CDM2),
        0,
      ),
    ).rejects.toMatchObject({ code: 'invalidArgument' });
  });
});

import {
  createField,
  createIccProfile,
  DISPLAY_P3_COLORANTS,
  Tag,
  type JpegOptions,
  type Rgb,
} from '../../test/images';
import { computeRelativeError, mergeScene } from '../../test/support/mergeSupport';

const displayP3Profile = createIccProfile(DISPLAY_P3_COLORANTS);

/** Merges one flat frame whose linear samples are proportional to `color`, and returns its luminance. */
async function measureColor(color: Rgb, options: JpegOptions) {
  const merged = await mergeScene(() => color, {
    format: 'jpeg',
    toneCurve: 'srgb',
    exposuresSec: [0.01],
    ...options,
  });
  return merged.getMeanLuminance();
}

describe('the primaries of a JPEG', () => {
  // Display P3 has the luminance weights 0.2290, 0.6917 and 0.0793.
  it.each<[Rgb, number]>([
    [[400, 0, 0], 91.6],
    [[0, 400, 0], 276.7],
    // RGBE adds half a mantissa step to an empty channel, which raises a pure blue by up to 5%.
    [[30, 30, 400], 59.3],
    [[300, 300, 300], 300],
  ])('are those of its Display P3 profile, in which %j is %d cd/m²', async (color, expectedCdm2) => {
    const cdm2 = await measureColor(color, { iccChunks: [displayP3Profile] });

    expect(computeRelativeError(cdm2, expectedCdm2)).toBeLessThan(0.02);
  });

  it('are read from a profile that spans two segments', async () => {
    const iccChunks = [displayP3Profile.subarray(0, 150), displayP3Profile.subarray(150)];

    expect(computeRelativeError(await measureColor([400, 0, 0], { iccChunks }), 91.6)).toBeLessThan(0.02);
  });

  it('are those of the EXIF data that a camera writes for Adobe RGB', async () => {
    const chromaticities = createField('rational', [0.64, 0.33, 0.21, 0.71, 0.15, 0.06]);

    const cdm2 = await measureColor([400, 0, 0], {
      rootTags: { [Tag.PrimaryChromaticities]: chromaticities },
    });

    expect(computeRelativeError(cdm2, 400 * 0.2973)).toBeLessThan(0.02);
  });

  it('are sRGB if the profile has no colorants', async () => {
    const cdm2 = await measureColor([400, 0, 0], { iccChunks: [createIccProfile({})] });

    expect(computeRelativeError(cdm2, 400 * 0.2126)).toBeLessThan(0.02);
  });

  it.each([
    ['is truncated', displayP3Profile.subarray(0, -8)],
    [
      'has two equal colorants',
      createIccProfile({ ...DISPLAY_P3_COLORANTS, gXYZ: DISPLAY_P3_COLORANTS.rXYZ }),
    ],
    ['has a black colorant', createIccProfile({ ...DISPLAY_P3_COLORANTS, gXYZ: [0, 0, 0] })],
  ])('are rejected if the profile %s', async (_, profile) => {
    await expect(measureColor([400, 0, 0], { iccChunks: [profile] })).rejects.toMatchObject({
      code: 'fileCorrupt',
    });
  });
});

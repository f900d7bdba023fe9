import { createDng } from '../../test/images';
import { setUpEngineWorkspace } from '../../test/support/engineWorkspace';
import { createSizeLimitedEngine } from '../../test/support/sizeLimitedEngine';
import { createColorTable } from '../domain/colorScale';

const { resolvePath, writeFile, writeImage, readFile, listFiles } = setUpEngineWorkspace();
const engine = createSizeLimitedEngine(resolvePath);

const SIZE = { width: 256, height: 256 };
const FILE_SIZE_ERROR = { code: 'writeFailed', message: expect.stringContaining('File too large') };
const EXPORT_REQUEST = {
  hdrPath: 'image.hdr',
  outputPath: 'export.hdr',
  factorK: 2,
  view: null,
  capturedAt: '2026-06-21T12:00:00Z',
};

/** Noise does not compress, so every full-size output exceeds the limit. */
const getNoiseCdm2 = (x: number, y: number) => 300 + 250 * Math.sin(x * x * 12.9 + y * y * 78.2 + x * y);
const writeNoiseImage = () => writeImage({ ...SIZE, getCdm2: getNoiseCdm2 });

describe('a write that fails midway, as on a full disk,', () => {
  it('leaves no output of a merge', async () => {
    writeFile('frame.dng', createDng(getNoiseCdm2, SIZE));

    const merging = engine.mergeBracket({
      framePaths: ['frame.dng'],
      hdrPath: 'merged.hdr',
      coveragePath: 'coverage.png',
      fieldOfViewDeg: null,
    });

    await expect(merging).rejects.toMatchObject(FILE_SIZE_ERROR);
    expect(listFiles()).toEqual(['frame.dng']);
  });

  it('leaves none of the previews', async () => {
    const rendering = engine.renderPreviews({
      image: writeNoiseImage(),
      whitePoint: null,
      toneMappedPath: 'tone-mapped.jpg',
      overviewPath: 'overview.png',
      smallOverviewPath: 'small-overview.png',
    });

    await expect(rendering).rejects.toMatchObject(FILE_SIZE_ERROR);
    expect(listFiles()).toEqual(['image.hdr']);
  });

  it('leaves no output of a Radiance export', async () => {
    writeNoiseImage();

    await expect(engine.exportRadiance(EXPORT_REQUEST)).rejects.toMatchObject(FILE_SIZE_ERROR);

    expect(listFiles()).toEqual(['image.hdr']);
  });

  it('leaves no output of a false-color export', async () => {
    const rendering = engine.renderFalseColor({
      source: writeNoiseImage(),
      colorTable: createColorTable({ ramp: 'turbo', scale: 'linear', min: 50, max: 550 }, 1),
      legendPath: null,
      outputPath: 'export.png',
    });

    await expect(rendering).rejects.toMatchObject(FILE_SIZE_ERROR);
    expect(listFiles()).toEqual(['image.hdr']);
  });

  it('keeps the file that it would have replaced', async () => {
    writeNoiseImage();
    writeFile('export.hdr', 'earlier export');

    await expect(engine.exportRadiance(EXPORT_REQUEST)).rejects.toMatchObject(FILE_SIZE_ERROR);

    expect(readFile('export.hdr').toString()).toBe('earlier export');
  });
});

import { matchNear, setUpEngineWorkspace } from '../../test/support/engineWorkspace';

const { engine, writeFile, readLuminanceRows, listFiles } = setUpEngineWorkspace();

/** Gray with a mantissa step of 1, so that its luminance is 179 * (mantissa + 0.5). */
const createGray = (mantissa: number) => [mantissa, mantissa, mantissa, 136];
const matchGray = (mantissa: number) => matchNear(179 * (mantissa + 0.5), 1e-6);

function importFile({
  headerLines = [] as string[],
  resolution = '-Y 1 +X 1',
  bytes = createGray(200),
  lineEnding = '\n',
}) {
  const header = ['#?RADIANCE', ...headerLines, '', resolution, ''].join(lineEnding);
  writeFile('input.hdr', Buffer.concat([Buffer.from(header), Buffer.from(bytes)]));
  return engine.importRadiance({ inputPath: 'input.hdr', hdrPath: 'stored.hdr' });
}

const readStoredRows = () => readLuminanceRows('stored.hdr');

describe('importRadiance pixels', () => {
  it.each([
    ['-Y 2 +X 3', [1, 2, 3, 4, 5, 6]],
    ['-Y 2 -X 3', [3, 2, 1, 6, 5, 4]],
    ['+Y 2 +X 3', [4, 5, 6, 1, 2, 3]],
    ['+Y 2 -X 3', [6, 5, 4, 3, 2, 1]],
    ['+X 3 -Y 2', [1, 4, 2, 5, 3, 6]],
    ['+X 3 +Y 2', [4, 1, 5, 2, 6, 3]],
    ['-X 3 -Y 2', [3, 6, 2, 5, 1, 4]],
    ['-X 3 +Y 2', [6, 3, 5, 2, 4, 1]],
  ])('are upright for the resolution %s', async (resolution, storedOrder) => {
    await importFile({ resolution, bytes: storedOrder.flatMap((position) => createGray(200 + position)) });

    expect(readStoredRows()).toEqual([[201, 202, 203].map(matchGray), [204, 205, 206].map(matchGray)]);
  });

  it('expand the old run-length encoding, whose second marker counts in steps of 256', async () => {
    await importFile({
      resolution: '-Y 1 +X 261',
      bytes: [...createGray(130), 1, 1, 1, 3, 1, 1, 1, 1, ...createGray(250)],
    });

    expect(readStoredRows()).toEqual([[...new Array(260).fill(matchGray(130)), matchGray(250)]]);
  });

  it('keep their exact value when the mantissa is not normalized', async () => {
    await importFile({ resolution: '-Y 1 +X 8', bytes: new Array(8).fill(createGray(9)).flat() });

    expect(readStoredRows()[0][0]).toEqual(matchGray(9));
  });

  it.each([
    ['two EXPOSURE lines', ['EXPOSURE=2', 'EXPOSURE= 4.0e+00'], 1 / 8],
    ['an indented EXPOSURE line', ['input.hdr:', '\tEXPOSURE=2'], 1],
    ['a COLORCORR line', ['COLORCORR= 2 1 1'], 0.265 / 2 + 0.67 + 0.065],
  ])('are scaled correctly for %s', async (_, headerLines, factor) => {
    await importFile({ headerLines });

    expect(readStoredRows()).toEqual([[matchNear(179 * 200.5 * factor)]]);
  });

  it('take their luminance from Y in an XYZE file', async () => {
    await importFile({ headerLines: ['FORMAT=32-bit_rle_xyze'], bytes: [180, 200, 90, 136] });

    expect(readStoredRows()).toEqual([[matchNear(200.5)]]);
  });

  it('keep the luminance of a color in other PRIMARIES', async () => {
    await importFile({
      headerLines: ['PRIMARIES= 0.64 0.33 0.30 0.60 0.15 0.06 0.3127 0.3290'],
      bytes: [250, 20, 20, 136],
    });

    expect(readStoredRows()).toEqual([[matchNear(179 * (0.2126 * 250.5 + 0.7874 * 20.5), 0.01)]]);
  });

  it('keep the luminance of a color outside the standard gamut', async () => {
    await importFile({ headerLines: ['FORMAT=32-bit_rle_xyze'], bytes: [20, 200, 30, 136] });

    expect(readStoredRows()).toEqual([[matchNear(200.5, 0.006)]]);
  });

  it('follow a header with Windows line endings', async () => {
    await importFile({ headerLines: ['FORMAT=32-bit_rle_rgbe'], lineEnding: '\r\n' });

    expect(readStoredRows()).toEqual([[matchGray(200)]]);
  });
});

describe('importRadiance metadata', () => {
  it.each([
    [
      ['VIEW= -vta -vp 0 0 0 -vv 170 -vh 180'],
      { projection: 'angularFisheye', horizontalDeg: 180, verticalDeg: 170 },
    ],
    [
      ['VIEW= -vh 50 -vv 40', 'VIEW= -vth -vh 60'],
      { projection: 'hemisphericalFisheye', horizontalDeg: 60, verticalDeg: 40 },
    ],
    [
      ['/usr/bin/rpict -vh 60 -vv 40 scene.oct'],
      { projection: 'perspective', horizontalDeg: 60, verticalDeg: 40 },
    ],
    [['\tVIEW= -vtv -vh 60 -vv 40'], null],
    [['VIEW= -vtl -vh 60 -vv 40'], null],
    [['VIEW= -vtv -vh 60 -vv 40 -vs 0.5'], null],
    [['VIEW= -vtv -vh 180 -vv 180'], null],
  ])('reads the header %j as the view %j', async (headerLines, view) => {
    expect((await importFile({ headerLines })).view).toEqual(view);
  });

  it.each([
    [['CAPDATE= 2020:06:30 18:57:07', 'GMT= 2020:07:01 01:57:07'], '2020-06-30T18:57:07-07:00'],
    [['CAPDATE= 2020:06:30 18:57:07'], '2020-06-30T18:57:07'],
    [['CAPDATE= 0000:00:00 00:00:00'], null],
    [[], null],
  ])('reads the header %j as the capture time %s', async (headerLines, capturedAt) => {
    expect((await importFile({ headerLines })).capturedAt).toBe(capturedAt);
  });

  it('does not take the file of another program as calibrated', async () => {
    expect((await importFile({ headerLines: ['SOFTWARE= calibrated'] })).isCalibrated).toBe(false);
  });
});

describe('importRadiance failures', () => {
  it.each([
    ['more than 64.5 MP', { resolution: '-Y 8063 +X 8000' }, 'imageTooLarge'],
    ['a size of zero', { resolution: '-Y 0 +X 1' }, 'fileCorrupt'],
    ['two X axes', { resolution: '+X 1 +X 1' }, 'fileCorrupt'],
    ['an EXPOSURE of zero', { headerLines: ['EXPOSURE=0'] }, 'fileCorrupt'],
    ['collinear PRIMARIES', { headerLines: ['PRIMARIES= .3 .3 .3 .3 .3 .3 .3 .3'] }, 'fileCorrupt'],
    ['another FORMAT', { headerLines: ['FORMAT=ascii'] }, 'unsupportedFormat'],
    ['a missing scanline', { resolution: '-Y 2 +X 1' }, 'fileTruncated'],
    [
      'a run past the end of its scanline',
      { resolution: '-Y 1 +X 8', bytes: [2, 2, 0, 8, 128 + 9, 7] },
      'fileCorrupt',
    ],
    ['a repeat marker with no pixel before it', { bytes: [1, 1, 1, 1] }, 'fileCorrupt'],
  ])('rejects %s and leaves no output', async (_, file, code) => {
    await expect(importFile(file)).rejects.toMatchObject({ code });

    expect(listFiles()).toEqual(['input.hdr']);
  });

  it.each([
    ['', 'fileEmpty'],
    ['GIF89a', 'unsupportedFormat'],
    ['#?RADIANCE\nFORM', 'fileTruncated'],
  ])('rejects the contents %j as %s', async (contents, code) => {
    writeFile('input.hdr', contents);

    await expect(
      engine.importRadiance({ inputPath: 'input.hdr', hdrPath: 'stored.hdr' }),
    ).rejects.toMatchObject({ code });
  });
});

import * as fc from 'fast-check';

import { readRadiance } from '../../test/images';
import { matchNear, setUpEngineWorkspace } from '../../test/support/engineWorkspace';
import type { RadianceExportRequest } from '../services/hdrEngine';

const { engine, writeImage, resolvePath, readLuminanceRows } = setUpEngineWorkspace();

const SCENE = {
  width: 12,
  height: 40,
  getCdm2: (x: number, y: number) => [3 ** x, 10 * (y + 1), 50] as const,
};
const view = { projection: 'perspective', horizontalDeg: 54, verticalDeg: 68.38 } as const;
const capturedAt = '2026-06-21T01:30:00+05:30';

function exportImage(overrides: Partial<RadianceExportRequest> = {}) {
  return engine.exportRadiance({
    hdrPath: 'image.hdr',
    outputPath: 'export.hdr',
    factorK: null,
    view,
    capturedAt,
    ...overrides,
  });
}

const importExport = () => engine.importRadiance({ inputPath: 'export.hdr', hdrPath: 'imported.hdr' });

describe('exportRadiance', () => {
  it('keeps every pixel of an uncalibrated image, whatever its runs', async () => {
    const runs = fc.array(
      fc.tuple(fc.constantFrom(0, 90, 100, 5000), fc.constantFrom(1, 1, 2, 3, 4, 126, 127, 128, 129, 255)),
      { minLength: 1, maxLength: 20 },
    );
    const property = fc.asyncProperty(runs, async (row) => {
      const values = row.flatMap(([cdm2, length]) => new Array<number>(length).fill(cdm2));
      // The second row has no run at all.
      writeImage({
        width: values.length,
        height: 2,
        getCdm2: (x, y) => (y === 0 ? values[x] : 100 + (x % 2) * 150),
      });

      await exportImage();

      expect(readLuminanceRows('export.hdr')).toEqual(readLuminanceRows('image.hdr'));
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('multiplies k into the pixels', async () => {
    writeImage({ width: 12, height: 1, getCdm2: (x) => 3 ** x });

    await exportImage({ factorK: 1.3 });

    expect(readLuminanceRows('export.hdr')[0]).toEqual(
      readLuminanceRows('image.hdr')[0].map((cdm2) => matchNear(1.3 * cdm2)),
    );
  });

  it('writes the view, the time and the calibration, and no EXPOSURE line', async () => {
    writeImage(SCENE);

    await exportImage({ factorK: 1.3 });

    expect(readRadiance(resolvePath('export.hdr')).headerLines).toEqual([
      '#?RADIANCE',
      'SOFTWARE= HDR Luminance Mapping',
      'HDR_LUMINANCE_MAPPING= calibrated',
      'CAPDATE= 2026:06:21 01:30:00',
      'GMT= 2026:06:20 20:00:00',
      'VIEW= -vtv -vh 54 -vv 68.38',
      'FORMAT=32-bit_rle_rgbe',
    ]);
  });

  it.each([
    ['a factor of zero', { factorK: 0 }],
    ['a capture time with a line break', { capturedAt: `${capturedAt}\nEXPOSURE=2` }],
  ])('rejects %s', async (_, overrides) => {
    writeImage(SCENE);

    await expect(exportImage(overrides)).rejects.toMatchObject({ code: 'invalidArgument' });
  });
});

describe('importing an exported file', () => {
  it('restores every pixel', async () => {
    writeImage(SCENE);
    await exportImage({ factorK: 1.3 });

    await importExport();

    expect(readLuminanceRows('imported.hdr')).toEqual(readLuminanceRows('export.hdr'));
  });

  it.each([
    [1.3, true],
    [null, false],
  ])('restores the metadata when k is %s', async (factorK, isCalibrated) => {
    writeImage(SCENE);
    await exportImage({ factorK });

    expect(await importExport()).toEqual({ width: 12, height: 40, view, capturedAt, isCalibrated });
  });
});

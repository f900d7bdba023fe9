import { PNG, type PackerOptions } from 'pngjs';

import { getPixel, setUpEngineWorkspace } from '../../test/support/engineWorkspace';
import { encodeLuminance } from '../domain/luminanceCode';
import type { FalseColorRequest } from '../services/hdrEngine';

const { engine, writeImage, writeFile, readFile, readPng } = setUpEngineWorkspace();

const colorTable = {
  colors: [0x000080, 0x12ab34, 0xff0000],
  startCodes: [0, encodeLuminance(50), encodeLuminance(500)],
};
const STEPS = { width: 3, height: 2, getCdm2: (x: number) => [49, 51, 1e6][x] };

function renderFalseColor(overrides: Partial<FalseColorRequest> = {}) {
  return engine.renderFalseColor({
    colorTable,
    legendPath: null,
    outputPath: 'map.png',
    source: overrides.source ?? writeImage(STEPS),
    ...overrides,
  });
}

function writeLegend(width: number, getByte: (index: number) => number, options: PackerOptions = {}) {
  const legend = new PNG({ width, height: 4 });
  legend.data = Buffer.from(legend.data.map((_, index) => getByte(index)));
  writeFile('legend.png', PNG.sync.write(legend, options));
  return legend;
}

describe('renderFalseColor', () => {
  it('gives each pixel the exact color of its luminance', async () => {
    await renderFalseColor();

    expect([0, 1, 2].map((x) => getPixel(readPng('map.png'), x, 1))).toEqual([
      [0, 0, 0x80],
      [0x12, 0xab, 0x34],
      [0xff, 0, 0],
    ]);
  });

  it('joins the bands of a large image into one valid PNG', async () => {
    await renderFalseColor({
      source: writeImage({ width: 600, height: 500, getCdm2: (x, y) => (x === y ? 1000 : 1) }),
    });

    const map = readPng('map.png');
    expect([getPixel(map, 499, 499), getPixel(map, 500, 499)]).toEqual([
      [0xff, 0, 0],
      [0, 0, 0x80],
    ]);
  });

  it('renders the same map from a luminance texture', async () => {
    const rectangle = { x: 0, y: 0, width: 3, height: 2 };
    await engine.renderCrop({
      image: writeImage(STEPS),
      rectangle,
      layer: 'luminance',
      whitePoint: null,
      maxSizePx: 3,
      outputPath: 'texture.png',
    });
    await renderFalseColor({ outputPath: 'expected.png' });

    await renderFalseColor({ source: 'texture.png' });

    expect(readFile('map.png')).toEqual(readFile('expected.png'));
  });

  it.each([0, 1, 2, 3, 4])('appends a legend with PNG filter %d below the map', async (filterType) => {
    const legend = writeLegend(3, (index) => (index % 4 === 3 ? 255 : (index * index * 37) % 256), {
      filterType,
    });

    await renderFalseColor({ legendPath: 'legend.png' });

    expect(readPng('map.png').data.subarray(3 * 2 * 4)).toEqual(legend.data);
  });

  it('shows a transparent legend pixel as white', async () => {
    writeLegend(3, () => 0);

    await renderFalseColor({ legendPath: 'legend.png' });

    expect(getPixel(readPng('map.png'), 0, 2)).toEqual([255, 255, 255]);
  });

  it('rejects a legend of another width', async () => {
    writeLegend(4, () => 255);

    await expect(renderFalseColor({ legendPath: 'legend.png' })).rejects.toMatchObject({
      code: 'invalidArgument',
    });
  });

  it('rejects a truncated legend', async () => {
    writeLegend(3, () => 255);
    writeFile('legend.png', readFile('legend.png').subarray(0, 45));

    await expect(renderFalseColor({ legendPath: 'legend.png' })).rejects.toMatchObject({
      code: 'fileTruncated',
    });
  });

  it('rejects a color table whose start codes decrease', async () => {
    await expect(
      renderFalseColor({ colorTable: { colors: [1, 2, 3], startCodes: [0, 9, 8] } }),
    ).rejects.toMatchObject({ code: 'invalidArgument' });
  });
});

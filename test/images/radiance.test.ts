import { join } from 'node:path';

import { getLuminance } from './color';
import {
  convertRadianceToScene,
  decodeRadiance,
  encodeRadiance,
  getRadianceLuminance,
  readRadiance,
} from './radiance';
import { renderScene } from './scene';

describe('Radiance files', () => {
  it("reads the mean luminance that Radiance's pvalue reports for the wide scene", () => {
    const image = readRadiance(join(__dirname, '../fixtures/scenes/office-wide.hdr'));
    let sum = 0;
    for (let row = 0; row < image.height; row++) {
      for (let column = 0; column < image.width; column++) {
        sum += getRadianceLuminance(image, column, row);
      }
    }
    expect(sum / (image.width * image.height) / 449.31).toBeCloseTo(1, 3);
  });

  it('decodes run-length encoded and flat scanlines to the same pixels', () => {
    const image = renderScene((x) => (x < 200 ? 1 : x * 7), { width: 500, height: 2 });
    const flat = decodeRadiance(encodeRadiance(image, { isRunLengthEncoded: false }));
    expect(decodeRadiance(encodeRadiance(image)).pixels).toEqual(flat.pixels);
  });

  it('divides by every EXPOSURE line', () => {
    const image = renderScene(() => 30, { width: 1, height: 1 });
    const file = encodeRadiance(image, { headerLines: ['EXPOSURE=2', 'EXPOSURE=5'] });
    expect(decodeRadiance(file).pixels[0]).toBeCloseTo(3, 1);
  });

  it('keeps the luminance of red when converting to sRGB', () => {
    const { pixels } = convertRadianceToScene(renderScene(() => [1, 0, 0], { width: 1, height: 1 }));
    expect(getLuminance([...pixels])).toBeCloseTo(179 * 0.265, 3);
  });
});

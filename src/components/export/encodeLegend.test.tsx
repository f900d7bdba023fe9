import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';
import { Skia } from 'react-native-skia';

import { ENGLISH_LOCALE } from '../../../test/support/locales';
import { encodeLegend } from './encodeLegend';

function loadFonts() {
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const weight of ['400Regular', '600SemiBold']) {
    const bytes = readFileSync(`node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
    const data = Skia.Data.fromBytes(new Uint8Array(bytes));
    fonts.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(data), `Inter_${weight}`);
  }
  return fonts;
}

function drawLegend(fields = {}) {
  const legend = {
    mapSize: { width: 600, height: 800 },
    colorScale: { ramp: 'viridis', scale: 'log', min: 10, max: 5000 } as const,
    title: 'Studio',
    subtitle: '10 Jan 2027, 14:05',
    isCalibrated: false,
    footnote: 'Not calibrated against a luminance meter.',
    ...fields,
  };
  return PNG.sync.read(Buffer.from(encodeLegend(legend, ENGLISH_LOCALE, loadFonts())));
}

describe('encodeLegend', () => {
  it.each([1, 48, 4032])('is as wide as a map of %d pixels', (width) => {
    expect(drawLegend({ mapSize: { width, height: 3024 } }).width).toBe(width);
  });

  it('gives a long name with emoji and line breaks one more line', () => {
    const addedHeight = drawLegend({ title: 'Façade 🌞\n'.repeat(12) }).height - drawLegend().height;

    expect(addedHeight).toBeGreaterThan(20);
    expect(addedHeight).toBeLessThan(40);
  });

  it('keeps its bottom margin when every text wraps', () => {
    const text = 'word '.repeat(100);
    const colorScale = { ramp: 'turbo', scale: 'linear', min: 0.000123, max: 9_990_000_000 };
    const fields = { title: text, subtitle: text, footnote: text, colorScale };

    const { data, width } = drawLegend({ ...fields, mapSize: { width: 360, height: 360 } });

    expect(data.subarray(-20 * width * 4).every((value) => value === 255)).toBe(true);
  });
});

import { loadData, Skia, type SkTypefaceFontProvider } from 'react-native-skia';

import { AppError } from '../../domain/errors/AppError';
import type { LegendContent } from '../../domain/export/legend';
import type { Locale } from '../../domain/locale';
import { fontAssets } from '../../ui/fonts';
import { fontFamilies } from '../../ui/tokens';
import { encodeLegend } from './encodeLegend';

let loadedFonts: SkTypefaceFontProvider | undefined;

async function loadFonts(): Promise<SkTypefaceFontProvider> {
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const family of [fontFamilies.regular, fontFamilies.semiBold]) {
    const typeface = await loadData(fontAssets[family], (data) =>
      Skia.Typeface.MakeFreeTypeFaceFromData(data),
    );
    if (!typeface) throw new AppError('readFailed', `The font ${family} cannot be decoded`);
    fonts.registerFont(typeface, family);
  }
  return fonts;
}

/** The app's `LegendRenderer`. */
export async function renderLegend(legend: LegendContent, locale: Locale): Promise<Uint8Array> {
  loadedFonts ??= await loadFonts();
  return encodeLegend(legend, locale, loadedFonts);
}

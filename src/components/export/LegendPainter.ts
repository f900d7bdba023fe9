import { Skia, TextAlign, type SkCanvas, type SkRect, type SkTypefaceFontProvider } from 'react-native-skia';

import { fontFamilies } from '../../ui/tokens';

/** An exported legend goes into reports, so it is dark on white, unlike the app. */
export const PAPER_COLORS = {
  background: '#FFFFFF',
  text: '#16161A',
  secondaryText: '#5C5C66',
  calibrated: { background: '#DDF5E7', text: '#14663D' },
  estimated: { background: '#ECECF0', text: '#16161A' },
};

interface TextStyle {
  family: string;
  size: number;
  color: string;
  maxLineCount: number;
}

export const TEXT_STYLES = {
  title: { family: fontFamilies.semiBold, size: 23, color: PAPER_COLORS.text, maxLineCount: 2 },
  subtitle: { family: fontFamilies.regular, size: 14, color: PAPER_COLORS.secondaryText, maxLineCount: 2 },
  label: { family: fontFamilies.semiBold, size: 14, color: PAPER_COLORS.text, maxLineCount: 2 },
  tick: { family: fontFamilies.regular, size: 14, color: PAPER_COLORS.text, maxLineCount: 1 },
  footnote: { family: fontFamilies.regular, size: 12, color: PAPER_COLORS.secondaryText, maxLineCount: 3 },
} satisfies Record<string, TextStyle>;

/** The default is the painter's whole width, aligned left. */
interface TextBox {
  top: number;
  left?: number;
  width?: number;
  align?: TextAlign;
}

/** Draws text and filled shapes in a column of `width` canvas units. */
export class LegendPainter {
  private readonly canvas: SkCanvas;
  private readonly fonts: SkTypefaceFontProvider;
  private readonly paint = Skia.Paint();
  readonly width: number;

  constructor(canvas: SkCanvas, fonts: SkTypefaceFontProvider, width: number) {
    this.canvas = canvas;
    this.fonts = fonts;
    this.width = width;
  }

  /** Not antialiased, so every pixel has exactly `color`. */
  fillRectangle(rectangle: SkRect, color: string): void {
    this.paint.setAntiAlias(false);
    this.paint.setColor(Skia.Color(color));
    this.canvas.drawRect(rectangle, this.paint);
  }

  fillPill(rectangle: SkRect, color: string): void {
    const radius = rectangle.height / 2;
    this.paint.setAntiAlias(true);
    this.paint.setColor(Skia.Color(color));
    this.canvas.drawRRect(Skia.RRectXY(rectangle, radius, radius), this.paint);
  }

  /** Returns the bottom edge. Text that does not fit ends in an ellipsis; system fonts supply missing glyphs. */
  drawText(
    text: string,
    { family, size, color, maxLineCount }: TextStyle,
    { top, left = 0, width = this.width, align = TextAlign.Left }: TextBox,
  ): number {
    const paragraph = Skia.ParagraphBuilder.Make(
      { maxLines: maxLineCount, ellipsis: '…', textAlign: align },
      this.fonts,
    )
      .pushStyle({ fontFamilies: [family], fontSize: size, color: Skia.Color(color) })
      .addText(text.replace(/\s+/g, ' '))
      .build();
    paragraph.layout(width);
    paragraph.paint(this.canvas, left, top);
    const bottom = top + paragraph.getHeight();
    paragraph.dispose();
    return bottom;
  }
}

import { Skia, TextAlign, type SkTypefaceFontProvider } from 'react-native-skia';

import { getRampColors, getScalePosition, type ColorScale } from '../../domain/colorScale';
import { AppError } from '../../domain/errors/AppError';
import type { LegendContent } from '../../domain/export/legend';
import { formatCompact } from '../../domain/formatNumber';
import type { Size } from '../../domain/geometry';
import type { Locale } from '../../domain/locale';
import { getLuminanceTicks } from '../../domain/luminanceAxis';
import { LegendPainter, PAPER_COLORS, TEXT_STYLES } from './LegendPainter';

// Lengths are in layout units. A square map is `MAP_SIZE` units wide, whatever its resolution.
const MAP_SIZE = 880;
const MIN_WIDTH = 360;
const MARGIN = 32;
const BAR_HEIGHT = 24;
const TICK_LENGTH = 6;
const MIN_TICK_SPACING = 72;
/** The width of the widest character of a tick label. */
const DIGIT_WIDTH = 9;
const STATUS_WIDTH = 104;
const STATUS_HEIGHT = 28;
/** Exceeds the height of a legend whose texts all wrap. */
const MAX_HEIGHT = 320;

/** A unit is at least one pixel, unless the map is narrower than `MIN_WIDTH` pixels. */
function getPixelsPerUnit({ width, height }: Size): number {
  return Math.min(Math.max(Math.sqrt(width * height) / MAP_SIZE, 1), width / MIN_WIDTH);
}

/** Draws the legend, as wide as the map and on white for print, and returns it as a PNG file. */
export function encodeLegend(
  legend: LegendContent,
  locale: Locale,
  fonts: SkTypefaceFontProvider,
): Uint8Array {
  const widthPx = legend.mapSize.width;
  const pixelsPerUnit = getPixelsPerUnit(legend.mapSize);
  const surface = Skia.Surface.Make(widthPx, Math.ceil(MAX_HEIGHT * pixelsPerUnit));
  if (!surface) throw new AppError('outOfMemory', `No surface for a legend of widthPx ${widthPx}`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(PAPER_COLORS.background));
    canvas.scale(pixelsPerUnit, pixelsPerUnit);
    canvas.translate(MARGIN, 0);
    const painter = new LegendPainter(canvas, fonts, widthPx / pixelsPerUnit - 2 * MARGIN);
    const heightPx = Math.ceil(drawLegend(painter, legend, locale) * pixelsPerUnit);
    const image = surface.makeImageSnapshot(Skia.XYWHRect(0, 0, widthPx, heightPx));
    const bytes = image.encodeToBytes();
    image.dispose();
    return bytes;
  } finally {
    surface.dispose();
  }
}

/** Each of these functions draws downward from `top` and returns the coordinate of its bottom edge. */
function drawLegend(painter: LegendPainter, legend: LegendContent, locale: Locale): number {
  const headingBottom = drawHeading(painter, legend, 24);
  const captionBottom = drawScaleCaption(painter, legend.colorScale, locale, headingBottom + 18);
  const barBottom = drawBar(painter, legend.colorScale, captionBottom + 6);
  const ticksBottom = drawTicks(painter, legend.colorScale, locale, barBottom);
  return painter.drawText(legend.footnote, TEXT_STYLES.footnote, { top: ticksBottom + 12 }) + 24;
}

function drawHeading(painter: LegendPainter, legend: LegendContent, top: number): number {
  const [label, colors] = legend.isCalibrated
    ? ['Calibrated', PAPER_COLORS.calibrated]
    : ['Estimated', PAPER_COLORS.estimated];
  const left = painter.width - STATUS_WIDTH;
  painter.fillPill(Skia.XYWHRect(left, top, STATUS_WIDTH, STATUS_HEIGHT), colors.background);
  painter.drawText(
    label,
    { ...TEXT_STYLES.label, color: colors.text },
    { left, top: top + 5.5, width: STATUS_WIDTH, align: TextAlign.Center },
  );
  const titleBottom = painter.drawText(legend.title, TEXT_STYLES.title, { top, width: left - 16 });
  return painter.drawText(legend.subtitle, TEXT_STYLES.subtitle, {
    top: Math.max(titleBottom, top + STATUS_HEIGHT) + 4,
  });
}

function drawScaleCaption(
  painter: LegendPainter,
  { scale, min, max }: ColorScale,
  locale: Locale,
  top: number,
): number {
  const range = `${formatCompact(min, locale)} to ${formatCompact(max, locale)}`;
  return painter.drawText(`Luminance in cd/m², ${scale} scale, ${range}`, TEXT_STYLES.label, { top });
}

function drawBar(painter: LegendPainter, { ramp }: ColorScale, top: number): number {
  const colors = getRampColors(ramp);
  const stepWidth = painter.width / colors.length;
  // Each color extends under the next one, so rounding leaves no gap.
  colors.forEach((color, index) => {
    const width = Math.min(2, colors.length - index) * stepWidth;
    painter.fillRectangle(Skia.XYWHRect(index * stepWidth, top, width, BAR_HEIGHT), color);
  });
  painter.fillRectangle(Skia.XYWHRect(0, top + BAR_HEIGHT, painter.width, 1), PAPER_COLORS.text);
  return top + BAR_HEIGHT;
}

function drawTicks(painter: LegendPainter, colorScale: ColorScale, locale: Locale, top: number): number {
  const spacing = Math.max(
    MIN_TICK_SPACING,
    (formatCompact(colorScale.max, locale).length + 2) * DIGIT_WIDTH,
  );
  let bottom = top;
  for (const tick of getLuminanceTicks(colorScale, Math.floor(painter.width / spacing))) {
    const position = getScalePosition(colorScale, tick) * painter.width;
    painter.fillRectangle(Skia.XYWHRect(position - 0.5, top, 1, TICK_LENGTH), PAPER_COLORS.text);

    const label = formatCompact(tick, locale);
    // A label may reach into the margin, but not past the image's edge.
    const inset = (label.length * DIGIT_WIDTH) / 2 - MARGIN;
    const center = Math.min(Math.max(position, inset), painter.width - inset);
    bottom = painter.drawText(label, TEXT_STYLES.tick, {
      left: center - spacing,
      top: top + TICK_LENGTH + 3,
      width: 2 * spacing,
      align: TextAlign.Center,
    });
  }
  return bottom;
}

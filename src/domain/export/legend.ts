import type { ColorScale } from '../colorScale';
import { formatDateTime } from '../dateTime';
import { describeCalibration, describeSource } from '../describeSession';
import { formatPercent } from '../formatNumber';
import type { Size } from '../geometry';
import type { Locale } from '../locale';
import type { Calibration } from '../records/calibration';
import type { ReadySession } from '../records/session';

/** What the legend below an exported map shows. */
export interface LegendContent {
  /** The size of the map in pixels. The legend is as wide. */
  mapSize: Size;
  colorScale: ColorScale;
  title: string;
  subtitle: string;
  isCalibrated: boolean;
  footnote: string;
}

/** Resolves to the legend as a PNG file. */
export type LegendRenderer = (legend: LegendContent, locale: Locale) => Promise<Uint8Array>;

export function createSessionLegend(
  session: ReadySession,
  calibration: Calibration | null,
  colorScale: ColorScale,
  locale: Locale,
): LegendContent {
  const { clippedFraction } = session.summary;
  const clippingNote =
    clippedFraction > 0
      ? ` ${formatPercent(clippedFraction, locale)} of the image is clipped; values there are lower bounds.`
      : '';
  return {
    mapSize: { width: session.width, height: session.height },
    colorScale,
    title: session.name,
    subtitle: [
      formatDateTime(removeOffset(session.createdAt), locale),
      session.deviceModel,
      describeSource(session),
    ]
      .filter((part) => part !== null)
      .join(' · '),
    isCalibrated: calibration !== null,
    footnote: describeAccuracy(calibration, locale) + clippingNote,
  };
}

/** A report states the time of day at the site, wherever the phone is when it exports. */
function removeOffset(timestamp: string): string {
  return timestamp.replace(/(Z|[+-]\d\d:\d\d)$/, '');
}

function describeAccuracy(calibration: Calibration | null, locale: Locale): string {
  if (calibration === null) return 'Not calibrated against a luminance meter.';
  const description = describeCalibration(calibration, locale);
  return calibration.source === 'import' ? `${description}.` : `Calibration: ${description}.`;
}

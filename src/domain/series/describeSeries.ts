import { formatCount, formatLuminance } from '../formatNumber';
import type { Locale } from '../locale';
import type { Region } from '../records/region';
import type { TimeLapse } from '../records/timeLapse';
import { isRegionApplicable } from './shotRegions';
import type { GapStatus, ReadyShot, Shot } from './shots';
import { formatClockTime, formatMonthDay } from './timeAxis';
import type { TraceSample } from './traces';

export const GAP_LABELS: Record<GapStatus, string> = {
  processing: 'Still processing',
  failed: 'This shot failed',
  missed: 'This shot was missed',
  deleted: 'This shot was deleted',
  pending: 'Not taken yet',
  cancelled: 'Not taken',
};

/** Returns "10 Jan, 13:40", with seconds unless the interval is whole minutes. */
export function formatShotTime({ timeMs }: Shot, { intervalSec }: TimeLapse, locale: Locale): string {
  return `${formatMonthDay(timeMs)}, ${formatClockTime(timeMs, intervalSec % 60 !== 0, locale)}`;
}

export function describeShotPosition({ index }: Shot, { count }: TimeLapse): string {
  return `Shot ${index + 1} of ${count}`;
}

/** Formats a mean without its unit; a gap is a dash. */
export function formatSample(sample: TraceSample | null | undefined, locale: Locale): string {
  return sample ? formatLuminance(sample.cdm2, locale, sample.isClipped) : '–';
}

/** Null unless the series has both calibrated and estimated shots. */
export function describeCalibrationMix(shots: ReadyShot[]): string | null {
  const calibratedCount = shots.filter(({ calibration }) => calibration !== null).length;
  if (calibratedCount === 0 || calibratedCount === shots.length) return null;
  const verb = calibratedCount === 1 ? 'is' : 'are';
  return `${calibratedCount} of ${shots.length} shots ${verb} calibrated, the rest estimated. A step between them may not be a change of light.`;
}

/** Null if every region applies to every shot. */
export function describeSizeMismatch(shots: ReadyShot[], regions: Region[]): string | null {
  const count = shots.filter(({ session }) =>
    regions.some((region) => !isRegionApplicable(region, session)),
  ).length;
  if (count === 0) return null;
  return `${formatCount(count, 'shot')} ${count === 1 ? 'has' : 'have'} another size or orientation. A region is measured only in shots like the one it was drawn on.`;
}

import { formatNumber } from './formatNumber';
import { DGP_MODEL_RANGE, type GlareClass, type GlareRating } from './glare';
import type { Locale } from './locale';

const CLASS_LABELS: Record<GlareClass, string> = {
  imperceptible: 'Imperceptible',
  perceptible: 'Perceptible',
  disturbing: 'Disturbing',
  intolerable: 'Intolerable',
};

/** Formats DGP with two decimals. A lower bound is rounded down, so that it remains one. */
export function formatGlareProbability({ probability, isLowerBound }: GlareRating, locale: Locale): string {
  return isLowerBound
    ? `≥ ${formatNumber(Math.floor(probability * 100) / 100, locale, 2)}`
    : formatNumber(probability, locale, 2);
}

export function describeGlareClass({ glareClass }: GlareRating): string {
  return glareClass === null ? 'Lower bound' : CLASS_LABELS[glareClass];
}

/** Returns the sentences that qualify a rating, most serious first. */
export function listGlareCaveats(rating: GlareRating, locale: Locale): string[] {
  const { minProbability, maxProbability, minIlluminanceLx } = DGP_MODEL_RANGE;
  const rangeTexts = {
    illuminanceTooLow: `below ${minIlluminanceLx} lx`,
    probabilityTooLow: `below ${formatNumber(minProbability, locale, 2)}`,
    probabilityTooHigh: `above ${formatNumber(maxProbability, locale, 2)}`,
  };
  return [
    rating.isLowerBound && 'Part of the image is clipped, so the real glare may be much worse.',
    rating.isReadingImplausible &&
      'The image alone gives more light than the lux reading. Check the reading and the calibration.',
    rating.rangeViolation !== null &&
      `This is outside the model’s range: DGP was not validated ${rangeTexts[rating.rangeViolation]}.`,
    rating.isViewPartial && 'Sources outside the frame are not counted.',
  ].filter((caveat) => caveat !== false);
}

import type { View } from './geometry';
import type { GlareSource, GlareSources } from './glareSources';

export const DEFAULT_GLARE_THRESHOLD_CDM2 = 2000;
/** The customary multiple of the task area's mean luminance above which a pixel is a glare source. */
export const DEFAULT_REFERENCE_MULTIPLE = 5;

/** The conditions under which Wienold and Christoffersen (2006) fitted daylight glare probability (DGP). */
export const DGP_MODEL_RANGE = { minProbability: 0.2, maxProbability: 0.8, minIlluminanceLx: 380 } as const;

const PERCEPTIBLE_PROBABILITY = 0.35;
const DISTURBING_PROBABILITY = 0.4;
const INTOLERABLE_PROBABILITY = 0.45;
const MAX_POSITION_INDEX = 16;
/** Below the line of sight, the curves of equal position index are ellipses this much wider than high. */
const LOWER_FIELD_ASPECT_RATIO = 1.15;
const HEMISPHERE_DEG = 180;
/** A reading below this fraction of the illuminance from the frame alone is not explained by camera error. */
const MIN_PLAUSIBLE_READING_RATIO = 0.75;

export type GlareClass = 'imperceptible' | 'perceptible' | 'disturbing' | 'intolerable';

type Direction = NonNullable<GlareSource['direction']>;

export interface GlareInput {
  /** The engine's uncalibrated result. */
  glareSources: GlareSources;
  view: View | null;
  /** 1 for an uncalibrated session. */
  factorK: number;
  /** The user's lux-meter reading at the lens, facing the scene. It takes precedence over the image's illuminance. */
  meterIlluminanceLx: number | null;
}

export interface GlareRating {
  status: 'rated';
  /** DGP in [0, 1]. */
  probability: number;
  /** Clipped pixels are brighter than measured, so the true DGP is at least `probability`. */
  isLowerBound: boolean;
  /** Null for a lower bound. */
  glareClass: GlareClass | null;
  illuminanceLx: number;
  illuminanceSource: 'meter' | 'image';
  /** The image shows less than a hemisphere, so sources outside the frame are not counted. */
  isViewPartial: boolean;
  /** How the result lies outside `DGP_MODEL_RANGE`; null within it. */
  rangeViolation: 'illuminanceTooLow' | 'probabilityTooLow' | 'probabilityTooHigh' | null;
  /** The frame alone delivers clearly more light than the meter read, so the reading or the calibration is wrong. */
  isReadingImplausible: boolean;
}

export type GlareAssessment = GlareRating | { status: 'viewUnknown' } | { status: 'illuminanceRequired' };

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** The IES fit to Guth's data. `tauDeg` is the angle around the line of sight from up, `sigmaDeg` that off it. */
function computeGuthIndex(tauDeg: number, sigmaDeg: number): number {
  const linearFactor = (35.2 - 0.31889 * tauDeg - 1.22 * Math.exp((-2 * tauDeg) / 9)) * 1e-3;
  const quadraticFactor = (21 + 0.26667 * tauDeg - 0.002963 * tauDeg ** 2) * 1e-5;
  return Math.exp(linearFactor * sigmaDeg + quadraticFactor * sigmaDeg ** 2);
}

/**
 * Returns the Guth position index: 1 on the line of sight, and larger where a source disturbs less. Guth measured only
 * above the line of sight; below it, Iwata's extension uses the horizontal direction of equal index.
 */
export function computePositionIndex({ x, y, z }: Direction): number {
  const isBelow = y < 0;
  const tauDeg = isBelow ? 90 : toDegrees(Math.atan2(Math.abs(x), y));
  const sigmaDeg = toDegrees(Math.atan2(Math.hypot(x, isBelow ? y * LOWER_FIELD_ASPECT_RATIO : y), z));
  return Math.min(computeGuthIndex(tauDeg, sigmaDeg), MAX_POSITION_INDEX);
}

/** DGP = 5.87e-5 Ev + 0.0918 log10(1 + sum(L² ω / (Ev^1.87 P²))) + 0.16, limited to 1. */
function computeGlareProbability(sources: GlareSource[], factorK: number, illuminanceLx: number): number {
  let sourceSum = 0;
  for (const { meanCdm2, solidAngleSr, direction } of sources) {
    if (solidAngleSr !== null && direction !== null) {
      sourceSum += ((factorK * meanCdm2) ** 2 * solidAngleSr) / computePositionIndex(direction) ** 2;
    }
  }
  const contrastTerm = sourceSum > 0 ? Math.log10(1 + sourceSum / illuminanceLx ** 1.87) : 0;
  return Math.min(5.87e-5 * illuminanceLx + 0.0918 * contrastTerm + 0.16, 1);
}

export function classifyGlare(probability: number): GlareClass {
  if (probability < PERCEPTIBLE_PROBABILITY) {
    return 'imperceptible';
  }
  if (probability < DISTURBING_PROBABILITY) {
    return 'perceptible';
  }
  return probability < INTOLERABLE_PROBABILITY ? 'disturbing' : 'intolerable';
}

function findRangeViolation(probability: number, illuminanceLx: number): GlareRating['rangeViolation'] {
  if (illuminanceLx < DGP_MODEL_RANGE.minIlluminanceLx) {
    return 'illuminanceTooLow';
  }
  if (probability < DGP_MODEL_RANGE.minProbability) {
    return 'probabilityTooLow';
  }
  return probability > DGP_MODEL_RANGE.maxProbability ? 'probabilityTooHigh' : null;
}

/** Only a fisheye image of the whole hemisphere sees all the light that reaches the lens. */
export function suppliesOwnIlluminance(view: View | null): boolean {
  return (
    view !== null &&
    view.projection !== 'perspective' &&
    Math.min(view.horizontalDeg, view.verticalDeg) >= HEMISPHERE_DEG
  );
}

/** Rates the view by DGP, or names what is missing for it. */
export function assessGlare({
  glareSources,
  view,
  factorK,
  meterIlluminanceLx,
}: GlareInput): GlareAssessment {
  if (view === null || glareSources.illuminanceLx === null) {
    return { status: 'viewUnknown' };
  }
  const isViewPartial = !suppliesOwnIlluminance(view);
  if (isViewPartial && meterIlluminanceLx === null) {
    return { status: 'illuminanceRequired' };
  }

  const imageIlluminanceLx = glareSources.illuminanceLx * factorK;
  const illuminanceLx = meterIlluminanceLx ?? imageIlluminanceLx;
  // The model was fitted to grouped sources, but a group can average a bright source away.
  const probability = Math.max(
    computeGlareProbability(glareSources.sourceGroups, factorK, illuminanceLx),
    computeGlareProbability(glareSources.sources, factorK, illuminanceLx),
  );
  // A clipped pixel below the threshold counts too: its true luminance may be far above it.
  const isLowerBound = glareSources.clippedFraction > 0;
  return {
    status: 'rated',
    probability,
    isLowerBound,
    glareClass: isLowerBound ? null : classifyGlare(probability),
    illuminanceLx,
    illuminanceSource: meterIlluminanceLx === null ? 'image' : 'meter',
    isViewPartial,
    rangeViolation: findRangeViolation(probability, illuminanceLx),
    isReadingImplausible: illuminanceLx < MIN_PLAUSIBLE_READING_RATIO * imageIlluminanceLx,
  };
}

import { formatDate } from './dateTime';
import { formatFactorK, formatNumber, formatPercent } from './formatNumber';
import type { View } from './geometry';
import { LENS_LABELS } from './lens';
import type { Locale } from './locale';
import type { MergeReport } from './mergeReport';
import type { Calibration } from './records/calibration';
import type { Session } from './records/session';

/** Smaller movements and fractions are within the merge's own uncertainty. */
const MIN_REPORTED_SHIFT_PX = 0.5;
const MIN_REPORTED_ROTATION_DEG = 0.02;
const MIN_REPORTED_GHOST_FRACTION = 0.005;
/** Metering covers the scene down to its 1st percentile. */
const MIN_REPORTED_DARK_FRACTION = 0.01;
const MIN_REPORTED_EXPOSURE_ERROR = 0.1;

export interface MergeFinding {
  title: string;
  description: string;
  /** True if it limits the accuracy of some values. */
  isWarning: boolean;
}

/** Returns where the session came from: "Wide · RAW", "Imported · JPEG" or "Imported HDR". */
export function describeSource(session: Session): string {
  if (session.lens === null && session.frames.length === 0) {
    return session.hdrPath === null ? 'No frames' : 'Imported HDR';
  }
  return `${session.lens === null ? 'Imported' : LENS_LABELS[session.lens]} · ${session.raw ? 'RAW' : 'JPEG'}`;
}

export function describeView({ projection, horizontalDeg, verticalDeg }: View): string {
  const angles = `${Math.round(horizontalDeg)}° × ${Math.round(verticalDeg)}°`;
  return projection === 'perspective' ? angles : `${angles} fisheye`;
}

/** Returns the factor and its origin; a profile is named with its date. */
export function describeCalibration(
  { source, factorK, profile, createdAt }: Calibration,
  locale: Locale,
): string {
  if (source === 'import') return 'Calibrated before import';
  const origin = profile
    ? `“${profile.name}”, ${formatDate(profile.createdAt)}`
    : `meter, ${formatDate(createdAt)}`;
  return `k = ${formatFactorK(factorK, locale)}, ${origin}`;
}

/** Puts a merge report into the user's words. */
export function describeMergeReport(report: MergeReport, isRaw: boolean, locale: Locale): MergeFinding[] {
  return [
    describeMovement(report, locale),
    describeGhosts(report, locale),
    describeExposureDrift(report, locale),
    describeClipping(report, locale),
    describeDarkness(report, locale),
    describeFormat(report, isRaw),
  ].filter((finding) => finding !== null);
}

function describeMovement({ frames }: MergeReport, locale: Locale): MergeFinding | null {
  if (frames.length < 2) return null;
  const shiftPx = Math.max(...frames.map((frame) => Math.hypot(frame.shiftXPx, frame.shiftYPx)));
  const rotationDeg = Math.max(...frames.map((frame) => Math.abs(frame.rotationDeg)));
  if (shiftPx < MIN_REPORTED_SHIFT_PX && rotationDeg < MIN_REPORTED_ROTATION_DEG) {
    return { title: 'Camera was steady', description: 'The frames needed no alignment.', isWarning: false };
  }
  return {
    title: 'Camera movement corrected',
    description: `The frames were aligned by up to ${formatNumber(shiftPx, locale, 1)} px and ${formatNumber(rotationDeg, locale, 2)}°.`,
    isWarning: false,
  };
}

function describeGhosts({ ghostFraction }: MergeReport, locale: Locale): MergeFinding | null {
  if (ghostFraction < MIN_REPORTED_GHOST_FRACTION) return null;
  return {
    title: 'Something moved',
    description: `${formatPercent(ghostFraction, locale)} of the image comes from a single frame and is marked uncertain.`,
    isWarning: true,
  };
}

function describeExposureDrift({ frames }: MergeReport, locale: Locale): MergeFinding | null {
  const error = Math.max(...frames.map((frame) => Math.abs(frame.exposureCorrection - 1)));
  if (error < MIN_REPORTED_EXPOSURE_ERROR) return null;
  return {
    title: 'Light changed between frames',
    description: `Frames were adjusted by up to ${formatPercent(error, locale)} to match the middle one.`,
    isWarning: true,
  };
}

function describeClipping({ clippedFraction }: MergeReport, locale: Locale): MergeFinding {
  if (clippedFraction === 0) {
    return {
      title: 'Nothing is clipped',
      description: 'The brightest parts are within range.',
      isWarning: false,
    };
  }
  return {
    title: 'Some parts are clipped',
    description: `${formatPercent(clippedFraction, locale)} of the image is too bright for the shortest frame. Its values are lower bounds.`,
    isWarning: true,
  };
}

function describeDarkness({ tooDarkFraction }: MergeReport, locale: Locale): MergeFinding | null {
  if (tooDarkFraction < MIN_REPORTED_DARK_FRACTION) return null;
  return {
    title: 'Some parts are too dark',
    description: `${formatPercent(tooDarkFraction, locale)} of the image is too dark for the longest frame. Its values are noisy.`,
    isWarning: true,
  };
}

function describeFormat({ isLensShadingCorrected }: MergeReport, isRaw: boolean): MergeFinding {
  if (!isRaw) {
    return {
      title: 'Not RAW',
      description: 'Cameras adjust the tones of JPEG frames, so values are less accurate than from RAW.',
      isWarning: true,
    };
  }
  return isLensShadingCorrected
    ? { title: 'Lens shading corrected', description: 'Corners read like the center.', isWarning: false }
    : {
        title: 'No lens correction',
        description: 'The frames have no lens shading data, so corners may read too low.',
        isWarning: true,
      };
}

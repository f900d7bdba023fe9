import type { Point, Size, View } from '../geometry';
import type { Statistics } from '../measurement';

/** The acceptance angle of most spot luminance meters. */
const METER_DIAMETER_DEG = 1;
const MAX_SPOT_DIAMETER_DEG = 5;
/** Sizes the spot in an image whose view is unknown: a phone's main camera. */
const ASSUMED_FIELD_OF_VIEW_DEG = 70;
const RADIANS_PER_DEGREE = Math.PI / 180;

export type ImageGeometry = Size & { view: View | null };

export function getDefaultSpotRadiusPx(image: ImageGeometry, center: Point): number {
  return Math.max(getRadiusPx(image, center, METER_DIAMETER_DEG), 1);
}

export function getMaxSpotRadiusPx(image: ImageGeometry, center: Point): number {
  return Math.max(getRadiusPx(image, center, MAX_SPOT_DIAMETER_DEG), 1);
}

/** Returns null if the view is unknown. A radius of zero covers one pixel. */
export function getSpotDiameterDeg(image: ImageGeometry, center: Point, radiusPx: number): number | null {
  return image.view && Math.max(2 * radiusPx, 1) * getDegreesPerPixel(image, center);
}

/** Returns why a spot cannot serve as a calibration point, in the user's words, or null if it can. */
export function describeSpotRejection({ clippedFraction, tooDarkFraction, mean }: Statistics): string | null {
  if (clippedFraction > 0) {
    return 'This spot is clipped, so its true value is unknown. Choose a darker spot or a smaller radius.';
  }
  if (tooDarkFraction > 0 || mean <= 0) {
    return 'This spot is too dark to measure reliably. Choose a brighter spot or a smaller radius.';
  }
  return null;
}

function getRadiusPx(image: ImageGeometry, center: Point, diameterDeg: number): number {
  return Math.round(diameterDeg / 2 / getDegreesPerPixel(image, center));
}

/** Returns the square root of a pixel's solid angle, in degrees. It depends on the angle θ from the axis. */
function getDegreesPerPixel({ width, height, view }: ImageGeometry, { x, y }: Point): number {
  if (!view) return ASSUMED_FIELD_OF_VIEW_DEG / Math.max(width, height);
  const halfAngle = (view.horizontalDeg / 2) * RADIANS_PER_DEGREE;
  const offset = Math.hypot(x - (width - 1) / 2, y - (height - 1) / 2) / (width / 2);
  const toDegreesPerPixel = (radiansPerHalfWidth: number): number =>
    radiansPerHalfWidth / (width / 2) / RADIANS_PER_DEGREE;

  switch (view.projection) {
    case 'perspective': {
      const theta = Math.atan(offset * Math.tan(halfAngle));
      return toDegreesPerPixel(Math.tan(halfAngle) * Math.cos(theta) ** 1.5);
    }
    case 'angularFisheye': {
      const theta = Math.min(offset, 1) * halfAngle;
      return toDegreesPerPixel(halfAngle * (theta === 0 ? 1 : Math.sqrt(Math.sin(theta) / theta)));
    }
    case 'hemisphericalFisheye': {
      // The scale diverges at the rim, so θ is limited to about 82°.
      const theta = Math.asin(Math.min(offset * Math.sin(halfAngle), 0.99));
      return toDegreesPerPixel(Math.sin(halfAngle) / Math.sqrt(Math.cos(theta)));
    }
  }
}

import type { Shape, Size } from '../geometry';
import type { Statistics } from '../measurement';
import type { Region } from '../records/region';
import type { ShotMeasurement } from '../records/shotMeasurement';

/** Returns a text that is equal for equal geometry only. */
export function getShapeKey({ type, radiusPx, points }: Shape): string {
  return [type, radiusPx, ...points.map(({ x, y }) => `${x},${y}`)].join(' ');
}

/** A region's pixels show another part of the scene in a shot of another size or orientation. */
export function isRegionApplicable({ imageSize }: Region, shotSize: Size): boolean {
  return imageSize?.width === shotSize.width && imageSize.height === shotSize.height;
}

/** Returns the uncalibrated statistics of a region in a shot; undefined if it is unmeasured or not applicable. */
export function getRegionStatistics(
  region: Region,
  shotSize: Size,
  measurement: ShotMeasurement | undefined,
): Statistics | undefined {
  return isRegionApplicable(region, shotSize)
    ? measurement?.statisticsByShape[getShapeKey(region)]
    : undefined;
}

export function listUnmeasuredRegions(
  regions: Region[],
  shotSize: Size,
  measurement: ShotMeasurement | undefined,
): Region[] {
  return regions.filter(
    (region) => isRegionApplicable(region, shotSize) && !getRegionStatistics(region, shotSize, measurement),
  );
}

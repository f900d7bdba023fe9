import { listOutliers, type DiagnosedPoint } from '../../domain/calibration/diagnostics';
import type { ColorName } from '../../ui/tokens';

export function getPointColor(point: DiagnosedPoint, points: DiagnosedPoint[]): ColorName {
  if (point.isExcluded) return 'secondaryText';
  return listOutliers(points).includes(point) ? 'danger' : 'text';
}

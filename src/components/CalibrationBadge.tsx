import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';

import { Badge } from '../ui/Badge';

export function CalibrationBadge({ isCalibrated }: { isCalibrated: boolean }): ReactElement {
  return isCalibrated ? (
    <Badge label="Calibrated" tone="success" icon={BadgeCheck} />
  ) : (
    <Badge label="Estimated" />
  );
}

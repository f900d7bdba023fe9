import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { hasOnlyFailures, isTimeLapseActive, type TimeLapse } from '../../domain/records/timeLapse';
import { Badge } from '../../ui/Badge';
import { CalibrationBadge } from '../CalibrationBadge';
import { TimeLapseStateBadge } from './TimeLapseStateBadge';
import type { TimeLapseSummary } from './useTimeLapseSummary';

export function TimeLapseBadges({
  timeLapse,
  summary,
}: {
  timeLapse: TimeLapse;
  summary: TimeLapseSummary;
}): ReactElement {
  const { readyCount, processingCount, failedCount, isCalibrated } = summary;
  const hasEnded = !isTimeLapseActive(timeLapse);
  return (
    <>
      <TimeLapseStateBadge timeLapse={timeLapse} />
      {hasEnded && readyCount > 0 && <CalibrationBadge isCalibrated={isCalibrated} />}
      {hasEnded && processingCount > 0 && <Badge label={`${processingCount} to merge`} />}
      {hasOnlyFailures(timeLapse) && timeLapse.missed > 0 && (
        <Badge label={`${timeLapse.missed} missed`} tone="danger" icon={TriangleAlert} />
      )}
      {failedCount > 0 && <Badge label={`${failedCount} failed`} tone="danger" icon={TriangleAlert} />}
    </>
  );
}

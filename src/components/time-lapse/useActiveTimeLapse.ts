import type { TimeLapse } from '../../domain/records/timeLapse';
import { useTableSelector } from '../../store/hooks';
import { findActiveTimeLapse } from '../../workflows/time-lapse/TimeLapseRunner';

export function useActiveTimeLapse(): TimeLapse | undefined {
  return useTableSelector('timeLapses', findActiveTimeLapse);
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useLocale } from '../../components/RuntimeContext';
import { useAvailableBytes } from '../../components/time-lapse/useAvailableBytes';
import { estimateTimeLapseBytes, RESERVED_BYTES } from '../../domain/bracketStorage';
import { createTimestamp, formatDay, formatTime } from '../../domain/dateTime';
import { formatBracketDuration } from '../../domain/describeBracket';
import { formatBytes, formatCount } from '../../domain/formatNumber';
import { LENS_LABELS } from '../../domain/lens';
import type { Locale } from '../../domain/locale';
import type { TimeLapseFormResult } from '../../domain/timeLapseForm';
import { getEndTimeMs } from '../../domain/timeLapseSchedule';
import { Banner } from '../../ui/Banner';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import type { CameraConfiguration } from '../../workflows/capture/captureContext';
import type { Bracket } from '../../workflows/capture/captureState';

const UNKNOWN_VALUE = '–';

interface SetupSummaryProps {
  schedule: TimeLapseFormResult['schedule'];
  startMs: number;
  configuration: CameraConfiguration | null;
  bracket: Bracket | null;
  keepOriginals: boolean;
}

/** What the entered values lead to: the end time, the storage and the bracket. */
export function SetupSummary({
  schedule,
  startMs,
  configuration,
  bracket,
  keepOriginals,
}: SetupSummaryProps): ReactElement {
  const locale = useLocale();
  const availableBytes = useAvailableBytes();
  const neededBytes =
    schedule &&
    configuration &&
    bracket &&
    estimateTimeLapseBytes(configuration.lens, {
      count: schedule.count,
      format: configuration.format,
      frameCount: bracket.exposuresSec.length,
      keepOriginals,
    });
  const isStorageShort =
    neededBytes !== null && availableBytes !== null && neededBytes + RESERVED_BYTES > availableBytes;

  return (
    <>
      <ListGroup>
        <ListRow label="Ends" value={schedule ? formatEnd(schedule, startMs, locale) : UNKNOWN_VALUE} />
        <ListRow
          label="Storage needed"
          description={availableBytes === null ? undefined : `${formatBytes(availableBytes, locale)} free`}
          value={neededBytes === null ? UNKNOWN_VALUE : `About ${formatBytes(neededBytes, locale)}`}
        />
        <ListRow
          label={bracket?.isEdited ? 'Edited bracket' : 'Automatic bracket'}
          description={
            configuration
              ? `${LENS_LABELS[configuration.lens.lens]} · ${configuration.format === 'raw' ? 'RAW' : 'JPEG'}`
              : undefined
          }
          value={
            bracket
              ? `${formatCount(bracket.exposuresSec.length, 'frame')} · ${formatBracketDuration(bracket.exposuresSec, locale)}`
              : UNKNOWN_VALUE
          }
        />
      </ListGroup>
      {isStorageShort && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={`These shots may not fit, and the run stops when storage is full. Take fewer${keepOriginals ? ', or do not keep the originals' : ''}.`}
        />
      )}
    </>
  );
}

function formatEnd(
  schedule: { count: number; intervalSec: number },
  startMs: number,
  locale: Locale,
): string {
  const end = createTimestamp(
    getEndTimeMs({ ...schedule, createdAt: createTimestamp(startMs), startAt: null }),
  );
  return `${formatDay(end)}, ${formatTime(end, locale)}`;
}

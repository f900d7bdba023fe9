import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../components/RuntimeContext';
import { formatCount } from '../../domain/formatNumber';
import type { ReadyShot } from '../../domain/series/shots';
import { Banner } from '../../ui/Banner';
import { ProgressBar } from '../../ui/ProgressBar';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export interface MeasurementCounts {
  waitingCount: number;
  failedCount: number;
}

export function useMeasurementCounts(unmeasuredShots: ReadyShot[]): MeasurementCounts {
  const failures = useStore(useRuntime().seriesMeasurer.failures);
  const failedCount = unmeasuredShots.filter(({ session }) => failures[session.id]).length;
  return { waitingCount: unmeasuredShots.length - failedCount, failedCount };
}

export function MeasurementProgress({
  waitingCount,
  shotCount,
}: {
  waitingCount: number;
  shotCount: number;
}): ReactElement {
  const doneCount = shotCount - waitingCount;
  return (
    <Row gap="md" style={layout.fill}>
      <Text variant="caption" color="secondaryText">
        Measured {doneCount} of {shotCount}
      </Text>
      <ProgressBar
        fraction={doneCount / shotCount}
        accessibilityLabel="Measuring shots"
        style={layout.fill}
      />
    </Row>
  );
}

export function MeasurementFailure({ failedCount }: { failedCount: number }): ReactElement {
  const { seriesMeasurer } = useRuntime();
  return (
    <Banner
      tone="danger"
      message={`${formatCount(failedCount, 'shot')} could not be read, so the chart has no value there.`}
      action={{ label: 'Retry', onPress: () => seriesMeasurer.retryFailedShots() }}
    />
  );
}

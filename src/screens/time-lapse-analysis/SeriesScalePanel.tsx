import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FailureBanner } from '../../components/FailureBanner';
import { useServices } from '../../components/RuntimeContext';
import { ScalePanel } from '../../components/scale/ScalePanel';
import { LoadingView } from '../../ui/LoadingView';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { getHdrImage } from '../../workflows/storagePaths';
import type { SeriesWorkspaceState } from './useSeriesWorkspace';

interface SeriesScalePanelProps {
  workspace: SeriesWorkspaceState;
  isCompact: boolean;
}

/** The shared scale over the histogram of the shot on the map. */
export function SeriesScalePanel({ workspace, isCompact }: SeriesScalePanelProps): ReactElement {
  const { engine } = useServices();
  const { session, calibration, factorK, index } = workspace.playback.readyShot;
  const image = getHdrImage(session);
  const { data, error, refetch } = useQuery({
    queryKey: ['shotHistogram', image],
    queryFn: () => engine.openImage({ image }),
  });

  if (!data) {
    return (
      <View style={styles.status}>
        {error ? (
          <FailureBanner error={error} onRetry={() => void refetch()} />
        ) : (
          <LoadingView message="Loading the histogram…" />
        )}
      </View>
    );
  }
  return (
    <>
      <ScalePanel
        view={{ ...workspace.scale, factorK, isCalibrated: calibration !== null }}
        histogram={data.histogram}
        isCompact={isCompact}
        onEditRange={(limit) => workspace.setDialog({ type: 'range', limit })}
      />
      <Text variant="footnote" color="secondaryText">
        Every shot uses this scale. The histogram is that of shot {index + 1}.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 160, paddingTop: spacing.sm },
});

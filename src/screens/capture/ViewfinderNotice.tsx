import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../components/RuntimeContext';
import { describeShortfall } from '../../domain/describeBracket';
import { describeFailure } from '../../domain/errors/describeFailure';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import type { CaptureState } from '../../workflows/capture/captureState';

interface ViewfinderNoticeProps {
  state: CaptureState;
  onRetry: () => void;
}

/** Shows the most urgent of: a failure, a scene that exceeds the bracket, and the tripod hint. */
export function ViewfinderNotice({
  state: { bracket, failure },
  onRetry,
}: ViewfinderNoticeProps): ReactElement {
  const { capture, services, sharedCamera } = useRuntime();
  const openFailure = useStore(sharedCamera.openFailure);
  const shortfall = bracket && describeShortfall(bracket.exposuresSec, bracket.scene);

  if (failure) {
    const action =
      failure.code === 'storageFull'
        ? { label: 'Retry', onPress: () => void capture.refreshStatus() }
        : { label: 'Retry', onPress: onRetry };
    return <WideBanner tone="danger" message={describeFailure(failure, services.locale)} action={action} />;
  }
  if (openFailure) {
    return (
      <WideBanner
        tone="danger"
        message="The camera could not start. Close other camera apps and try again."
        action={{ label: 'Retry', onPress: () => sharedCamera.updateInBackground() }}
      />
    );
  }
  if (shortfall) return <WideBanner icon={TriangleAlert} message={shortfall} />;
  return (
    <View style={styles.hint}>
      <Text variant="footnote" isCentered maxFontSizeMultiplier={1.3}>
        Use a tripod and keep the phone still
      </Text>
    </View>
  );
}

function WideBanner(props: ComponentProps<typeof Banner>): ReactElement {
  return (
    <View style={styles.banner}>
      <Banner {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignSelf: 'stretch' },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.lg,
    backgroundColor: colors.overlay,
  },
});

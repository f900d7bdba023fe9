import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../components/RuntimeContext';
import { formatBracketDuration, formatMeasurableRange } from '../../domain/describeBracket';
import { formatCount } from '../../domain/formatNumber';
import type { LensCapabilities } from '../../domain/lens';
import type { Locale } from '../../domain/locale';
import { Button } from '../../ui/Button';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { getCurrentFrameNumber, type CaptureState } from '../../workflows/capture/captureState';
import { ExposureSteps } from './ExposureSteps';

interface BracketPanelProps {
  state: CaptureState;
  lens: LensCapabilities;
  onEdit: () => void;
}

/** The bracket that the shutter will capture, and the progress through it. */
export function BracketPanel({ state, lens, onEdit }: BracketPanelProps): ReactElement {
  const locale = useLocale();
  const { activity, bracket } = state;
  const { title, detail } = describeState(state, lens, locale);

  return (
    <View style={styles.panel}>
      <Row gap="xs" style={styles.heading}>
        <Row isWrapping aria-live="polite" style={[layout.fill, styles.labels]}>
          <Text variant="headline" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text variant="footnote" color="secondaryText" maxFontSizeMultiplier={1.4} style={layout.shrink}>
            {detail}
          </Text>
        </Row>
        {activity.phase === 'idle' && (
          <Button
            variant="link"
            label={bracket?.isEdited ? 'Edited' : 'Edit'}
            accessibilityLabel="Edit bracket"
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </Row>
      <ExposureSteps
        exposuresSec={activity.phase === 'metering' ? null : (bracket?.exposuresSec ?? null)}
        completedFrameCount={activity.phase === 'capturing' ? activity.completedFrameCount : undefined}
        placeholder={activity.phase === 'metering' ? '' : 'Tap Meter to see the exposures first'}
      />
    </View>
  );
}

function describeState(
  { activity, bracket }: CaptureState,
  lens: LensCapabilities,
  locale: Locale,
): { title: string; detail: string } {
  if (activity.phase === 'metering') return { title: 'Metering…', detail: 'Finding highlights and shadows' };
  if (activity.phase === 'capturing') {
    return {
      title: `Frame ${getCurrentFrameNumber(activity)} of ${activity.frameCount}`,
      detail: 'Hold still',
    };
  }
  if (!bracket) return { title: 'Automatic', detail: 'Adapts to the scene' };
  const { exposuresSec } = bracket;
  return {
    title: formatCount(exposuresSec.length, 'frame'),
    detail: `${formatMeasurableRange(exposuresSec, lens, locale)} · ${formatBracketDuration(exposuresSec, locale)}`,
  };
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.lg, paddingTop: 2 },
  heading: { minHeight: MIN_TOUCH_SIZE },
  labels: { alignItems: 'baseline', rowGap: 0 },
  // The label lines up with the edge of the ladder, while its touch target extends past it.
  editButton: { marginRight: -spacing.sm },
});

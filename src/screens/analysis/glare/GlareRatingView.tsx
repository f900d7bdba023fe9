import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalibrationBadge } from '../../../components/CalibrationBadge';
import { useLocale } from '../../../components/RuntimeContext';
import { describeGlareClass, formatGlareProbability, listGlareCaveats } from '../../../domain/describeGlare';
import type { GlareAssessment, GlareClass } from '../../../domain/glare';
import { Button } from '../../../ui/Button';
import { Column, layout, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { spacing, type ColorName } from '../../../ui/tokens';

const CLASS_COLORS: Record<GlareClass, ColorName> = {
  imperceptible: 'success',
  perceptible: 'accent',
  disturbing: 'danger',
  intolerable: 'danger',
};

interface GlareRatingViewProps {
  assessment: GlareAssessment;
  isCalibrated: boolean;
  onEditIlluminance: () => void;
}

/** Daylight glare probability with its caveats, or what is missing for it. */
export function GlareRatingView({
  assessment,
  isCalibrated,
  onEditIlluminance,
}: GlareRatingViewProps): ReactElement {
  const locale = useLocale();
  const heading = (
    <Row isSpread>
      <Text variant="headline" role="heading" style={layout.shrink}>
        Daylight glare probability
      </Text>
      <CalibrationBadge isCalibrated={isCalibrated} />
    </Row>
  );

  if (assessment.status !== 'rated') {
    const isViewUnknown = assessment.status === 'viewUnknown';
    return (
      <Column gap="sm" style={styles.rating}>
        {heading}
        <Text variant="footnote" color="secondaryText">
          {isViewUnknown
            ? 'The field of view of this image is unknown, so DGP and solid angles cannot be calculated. Capture the scene with this app, or import a Radiance file that records its view.'
            : 'This lens sees only part of the light at the eye, so DGP needs a lux-meter reading.'}
        </Text>
        {!isViewUnknown && <Button label="Enter lux reading" isCompact onPress={onEditIlluminance} />}
      </Column>
    );
  }

  const probability = formatGlareProbability(assessment, locale);
  const className = describeGlareClass(assessment);
  return (
    <Column gap="xs" style={styles.rating}>
      {heading}
      <View accessible aria-label={`DGP: ${probability}, ${className}`} style={styles.result}>
        <Text variant="largeTitle">{probability}</Text>
        <Text
          variant="headline"
          color={assessment.glareClass ? CLASS_COLORS[assessment.glareClass] : 'accent'}
        >
          {className}
        </Text>
      </View>
      <Text variant="footnote" color="secondaryText">
        {listGlareCaveats(assessment, locale).join(' ')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  rating: { paddingVertical: spacing.md },
  result: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
});

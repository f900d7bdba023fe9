import Gauge from 'lucide-react-native/icons/gauge';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FailureBanner } from '../../../components/FailureBanner';
import { useLocale } from '../../../components/RuntimeContext';
import { PanelLink } from '../../../components/tools/PanelLink';
import {
  formatCompact,
  formatExact,
  formatLuminance,
  formatNumber,
  formatPercent,
} from '../../../domain/formatNumber';
import type { Point } from '../../../domain/geometry';
import { LoadingView } from '../../../ui/LoadingView';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { colors, spacing } from '../../../ui/tokens';
import type { SessionView } from '../useSessionView';
import { GlareRatingView } from './GlareRatingView';
import { GlareSourceList } from './GlareSourceList';
import type { Glare } from './useGlare';

interface GlarePanelProps {
  view: SessionView;
  glare: Glare;
  onEditThreshold: () => void;
  onEditIlluminance: () => void;
  onSelectSource: (index: number, center: Point) => void;
}

export function GlarePanel({
  view,
  glare,
  onEditThreshold,
  onEditIlluminance,
  onSelectSource,
}: GlarePanelProps): ReactElement {
  const locale = useLocale();
  const { threshold, result, error, retry } = glare;
  const thresholdText = threshold.isRelative
    ? `${formatCompact(view.settings.glare.referenceMultiple, locale)} × ${view.reference?.name}`
    : `${formatExact(threshold.cdm2, locale)} cd/m²`;
  const thresholdLink = (
    <PanelLink icon={SlidersHorizontal} label="Threshold" value={thresholdText} onPress={onEditThreshold} />
  );

  if (!result) {
    return (
      <View>
        <View style={styles.status}>
          {error ? (
            <FailureBanner error={error} onRetry={retry} />
          ) : (
            <LoadingView message="Finding glare sources…" />
          )}
        </View>
        {thresholdLink}
      </View>
    );
  }

  const { assessment, glareSources } = result;
  const { sources, fractionAboveThreshold, clippedFraction } = glareSources;
  return (
    <View>
      <GlareRatingView
        assessment={assessment}
        isCalibrated={view.isCalibrated}
        onEditIlluminance={onEditIlluminance}
      />
      {assessment.status === 'rated' && (
        <PanelLink
          icon={Gauge}
          label="Light at the eye"
          value={
            assessment.illuminanceSource === 'meter'
              ? `${formatExact(assessment.illuminanceLx, locale)} lx, meter`
              : `${formatLuminance(assessment.illuminanceLx, locale, assessment.isLowerBound)} lx, image`
          }
          onPress={onEditIlluminance}
        />
      )}
      {thresholdLink}
      <Row isSpread isWrapping style={styles.summary}>
        <Text variant="headline" role="heading">
          {sources.length === 0 ? 'No' : formatNumber(sources.length, locale)}{' '}
          {sources.length === 1 ? 'source' : 'sources'}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {formatPercent(fractionAboveThreshold, locale)} of the view is above the threshold
        </Text>
      </Row>
      {clippedFraction > 0 && assessment.status !== 'rated' && (
        <Text variant="footnote" color="danger">
          Part of the image is clipped and is brighter than measured.
        </Text>
      )}
      {sources.length > 0 && (
        <GlareSourceList sources={sources} factorK={view.factorK} onSelect={onSelectSource} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 132, justifyContent: 'center' },
  summary: { paddingTop: spacing.md, rowGap: 0, borderTopWidth: 1, borderTopColor: colors.divider },
});

import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';

import { FailureBanner } from '../../components/FailureBanner';
import { COVERAGE_COLORS, PATTERN_SIZE } from '../../components/map/coverageStyles';
import { useMeasurement } from '../../components/regions/useMeasurement';
import { useLocale } from '../../components/RuntimeContext';
import { COVERAGE_LABELS } from '../../domain/describeStatistics';
import { formatPercent } from '../../domain/formatNumber';
import { createFrameShape } from '../../domain/shapes';
import { Banner } from '../../ui/Banner';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import type { SessionView } from './useSessionView';

type MarkedClass = keyof typeof COVERAGE_COLORS;

const SWATCH_SIZE = 40;

const CLASS_DESCRIPTIONS: { coverage: MarkedClass; description: string }[] = [
  { coverage: 'clipped', description: 'Too bright for the shortest frame. The real value is higher.' },
  { coverage: 'tooDark', description: 'Too dark for the longest frame. The value is mostly noise.' },
  { coverage: 'uncertain', description: 'Measured by one frame only, as where something moved.' },
];

function CoverageSwatch({ coverage }: { coverage: MarkedClass }): ReactElement {
  const patternId = useId();
  const color = COVERAGE_COLORS[coverage];
  return (
    <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
      <Defs>
        <Pattern id={patternId} width={PATTERN_SIZE} height={PATTERN_SIZE} patternUnits="userSpaceOnUse">
          <Rect width={PATTERN_SIZE} height={PATTERN_SIZE} fill={color} opacity={0.35} />
          {coverage === 'clipped' && (
            <Path d="M-4 4L4 -4M-2 10L10 -2M4 12L12 4" stroke={color} strokeWidth={3.4} />
          )}
          {coverage === 'tooDark' && <Circle cx={4} cy={4} r={2.4} fill={color} />}
          {coverage === 'uncertain' && <Rect y={2.6} width={PATTERN_SIZE} height={2.8} fill={color} />}
        </Pattern>
      </Defs>
      <Rect width={SWATCH_SIZE} height={SWATCH_SIZE} rx={radii.sm} fill={`url(#${patternId})`} />
    </Svg>
  );
}

/** The legend of the coverage mode, with each class's fraction of the image. */
export function CoveragePanel({ view }: { view: SessionView }): ReactElement {
  const locale = useLocale();
  const { data, error, refetch } = useMeasurement(view.image, createFrameShape(view.session));
  const hasCoverage = view.image.coveragePath !== null;
  return (
    <Column style={styles.panel}>
      <FailureBanner error={error} onRetry={() => void refetch()} />
      {!hasCoverage && (
        <Banner message="This imported image does not record how well its pixels were exposed." />
      )}
      {CLASS_DESCRIPTIONS.map(({ coverage, description }) => {
        const label = COVERAGE_LABELS[coverage];
        const percent =
          data && hasCoverage ? formatPercent(data.statistics[`${coverage}Fraction`], locale) : '–';
        return (
          <Row
            key={coverage}
            gap="md"
            accessible
            aria-label={`${label}: ${percent}`}
            accessibilityHint={description}
          >
            <CoverageSwatch coverage={coverage} />
            <View style={layout.fill}>
              <Text variant="headline">{label}</Text>
              <Text variant="caption" color="secondaryText">
                {description}
              </Text>
            </View>
            <Text variant="headline" style={styles.percent}>
              {percent}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.md },
  percent: { minWidth: 56, textAlign: 'right' },
});

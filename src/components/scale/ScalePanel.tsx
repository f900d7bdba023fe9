import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCALE_TYPE_OPTIONS } from '../../domain/colorScale';
import { formatRangeLimit } from '../../domain/displayRange';
import { scaleHistogram, type Histogram } from '../../domain/measurement';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { CalibrationBadge } from '../CalibrationBadge';
import { RangeControl } from '../charts/RangeControl';
import { RampPicker } from '../RampPicker';
import { useLocale } from '../RuntimeContext';
import { ValueButton } from '../tools/ValueButton';
import type { ScaleControls } from './useScaleControls';

interface ScalePanelProps {
  view: ScaleControls & { factorK: number; isCalibrated: boolean };
  /** Of the whole image, uncalibrated. */
  histogram: Histogram;
  isCompact: boolean;
  onEditRange: (limit: 'min' | 'max') => void;
}

export function ScalePanel({ view, histogram, isCompact, onEditRange }: ScalePanelProps): ReactElement {
  const locale = useLocale();
  const { colorScale, settings } = view;
  const isCustom = settings.range !== null;
  return (
    <Column gap="sm" style={styles.panel}>
      <Row isSpread isWrapping gap="xs">
        <SegmentedControl
          accessibilityLabel="Scale type"
          options={SCALE_TYPE_OPTIONS}
          value={colorScale.scale}
          onChange={view.setScale}
        />
        <Row gap="xs">
          <ValueButton
            label="Minimum"
            value={formatRangeLimit(colorScale.min, isCustom, locale)}
            onPress={() => onEditRange('min')}
          />
          <Text variant="caption" color="secondaryText">
            to
          </Text>
          <ValueButton
            label="Maximum"
            value={formatRangeLimit(colorScale.max, isCustom, locale)}
            onPress={() => onEditRange('max')}
          />
          <Text variant="caption" color="secondaryText">
            cd/m²
          </Text>
        </Row>
      </Row>
      <RangeControl
        histogram={scaleHistogram(histogram, view.factorK)}
        colorScale={colorScale}
        barHeight={isCompact ? 48 : 80}
        onChange={view.previewRange}
        onChangeEnd={view.saveRange}
      />
      <View>
        <RampPicker ramp={colorScale.ramp} onChange={(ramp) => view.updateSettings({ ramp })} />
        <Row isSpread isWrapping style={styles.footer}>
          <CalibrationBadge isCalibrated={view.isCalibrated} />
          {isCustom ? (
            <Button
              label="Reset range"
              variant="link"
              onPress={() => view.saveRange(null)}
              style={styles.reset}
            />
          ) : (
            <Text variant="footnote" color="secondaryText">
              Range: 1st–99th percentile
            </Text>
          )}
        </Row>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.xs },
  footer: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center' },
  reset: { marginRight: -spacing.sm },
});

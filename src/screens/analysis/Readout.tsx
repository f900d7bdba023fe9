import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { MapAnchor } from '../../components/map/MapAnchor';
import { useMapContext } from '../../components/map/MapContext';
import { MapHandle } from '../../components/map/MapHandle';
import { SpotMarker } from '../../components/map/SpotMarker';
import { useMeasurement } from '../../components/regions/useMeasurement';
import { useLocale } from '../../components/RuntimeContext';
import { COVERAGE_LABELS, formatStatistic, getPixelCoverage } from '../../domain/describeStatistics';
import type { Point } from '../../domain/geometry';
import { createPointShape } from '../../domain/shapes';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import type { SessionView } from './useSessionView';

const CALLOUT_GAP = 22;
/** During a drag the callout lies beyond the loupe. */
const DRAG_CALLOUT_GAP = 156;

/** The luminance of one pixel, which can be dragged. Give it a new `key` for each tap. */
export function Readout({ view, initialPixel }: { view: SessionView; initialPixel: Point }): ReactElement {
  const locale = useLocale();
  const { isDragging } = useMapContext();
  const [pixel, setPixel] = useState(initialPixel);
  const { data, isError } = useMeasurement(view.image, createPointShape(pixel, 0));

  const value = data && formatStatistic(data.statistics, 'mean', view.factorK, locale);
  const coverage = data ? getPixelCoverage(data.statistics) : 'valid';
  const status = view.isCalibrated ? 'calibrated' : 'estimated';
  const note = coverage === 'valid' ? null : COVERAGE_LABELS[coverage].toLowerCase();
  const description = value && [`${value} cd/m²`, status, note].filter(Boolean).join(', ');

  useEffect(() => {
    if (description && !isDragging) AccessibilityInfo.announceForAccessibility(description);
  }, [description, isDragging]);

  return (
    <>
      <MapHandle point={pixel} accessibilityLabel={`Pixel ${pixel.x}, ${pixel.y}`} onMove={setPixel}>
        <SpotMarker />
      </MapHandle>
      {value !== undefined && (
        <MapAnchor point={pixel} calloutGap={isDragging ? DRAG_CALLOUT_GAP : CALLOUT_GAP} isShownDuringDrag>
          <View testID="readout" accessible aria-label={description} style={styles.callout}>
            <Text variant="title" style={styles.value}>
              {value}
              <Text variant="footnote" color="secondaryText" style={styles.unit}>
                {' cd/m²'}
              </Text>
            </Text>
            <Text variant="badge" color={view.isCalibrated ? 'success' : 'accent'}>
              {status}
              {note !== null && (
                <Text variant="badge" color={coverage === 'uncertain' ? 'text' : 'danger'}>
                  {` · ${note}`}
                </Text>
              )}
            </Text>
          </View>
        </MapAnchor>
      )}
      {isError && (
        <MapAnchor point={pixel} calloutGap={CALLOUT_GAP}>
          <Text variant="footnote" color="danger" role="alert" style={styles.callout}>
            This pixel could not be read. Tap again.
          </Text>
        </MapAnchor>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  callout: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.overlay,
  },
  value: { fontSize: 26, lineHeight: 32 },
  unit: { letterSpacing: 0 },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapAnchor } from '../../../components/map/MapAnchor';
import { useLocale } from '../../../components/RuntimeContext';
import { formatLuminance, formatNumber, formatSignificant } from '../../../domain/formatNumber';
import type { Point } from '../../../domain/geometry';
import type { GlareSource } from '../../../domain/glareSources';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { colors, MIN_TOUCH_SIZE, radii } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

/** More numbers would hide the image. */
const MARKED_SOURCE_COUNT = 5;
const PAGE_SIZE = 20;
const MIN_SHOWN_SOLID_ANGLE_SR = 0.000001;

function SourceNumber({ index }: { index: number }): ReactElement {
  return (
    <View style={styles.number}>
      <Text variant="badge" color="inverseText" maxFontSizeMultiplier={1.2}>
        {index + 1}
      </Text>
    </View>
  );
}

/** Numbers the strongest sources and the selected one on the map. */
export function GlareMarkers({
  sources,
  selectedIndex,
}: {
  sources: GlareSource[];
  selectedIndex: number | null;
}): ReactElement {
  // A later marker covers an earlier one, so the strongest and then the selected source come last.
  const markedIndexes = [...sources.slice(0, MARKED_SOURCE_COUNT).keys()]
    .filter((index) => index !== selectedIndex)
    .reverse();
  if (selectedIndex !== null && selectedIndex < sources.length) markedIndexes.push(selectedIndex);
  return (
    <>
      {markedIndexes.map((index) => (
        <MapAnchor key={index} point={sources[index]!.center}>
          <View aria-hidden style={[styles.ring, index === selectedIndex && styles.selectedRing]}>
            <SourceNumber index={index} />
          </View>
        </MapAnchor>
      ))}
    </>
  );
}

interface GlareSourceListProps {
  sources: GlareSource[];
  factorK: number;
  onSelect: (index: number, center: Point) => void;
}

export function GlareSourceList({ sources, factorK, onSelect }: GlareSourceListProps): ReactElement {
  const locale = useLocale();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  // Without a field of view there are no solid angles.
  const sizeTitle = sources[0]?.solidAngleSr === null ? 'Size' : 'Solid angle';

  function formatSolidAngle(solidAngleSr: number): string {
    return solidAngleSr < MIN_SHOWN_SOLID_ANGLE_SR
      ? `< ${formatSignificant(MIN_SHOWN_SOLID_ANGLE_SR, locale, 1)} sr`
      : `${formatSignificant(solidAngleSr, locale, 3)} sr`;
  }

  return (
    <View>
      <View style={styles.header} aria-hidden>
        {['Source', 'Luminance', sizeTitle].map((title, index) => (
          <Text
            key={title}
            variant="caption"
            color="secondaryText"
            style={index === 0 ? styles.firstCell : styles.cell}
          >
            {title}
          </Text>
        ))}
      </View>
      {sources
        .slice(0, shownCount)
        .map(({ center, meanCdm2, solidAngleSr, pixelCount, clippedFraction }, index) => {
          const luminance = `${formatLuminance(meanCdm2 * factorK, locale, clippedFraction > 0)} cd/m²`;
          const size =
            solidAngleSr === null ? `${formatNumber(pixelCount, locale)} px` : formatSolidAngle(solidAngleSr);
          return (
            <Touchable
              key={index}
              accessibilityLabel={`Source ${index + 1}: ${luminance}, ${size}`}
              onPress={() => onSelect(index, center)}
              style={styles.row}
            >
              <View style={styles.firstCell}>
                <SourceNumber index={index} />
              </View>
              <Text color={clippedFraction > 0 ? 'danger' : 'text'} style={styles.cell}>
                {luminance}
              </Text>
              <Text style={styles.cell}>{size}</Text>
            </Touchable>
          );
        })}
      {shownCount < sources.length && (
        <Button
          label="Show more sources"
          variant="link"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingVertical: 6 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  firstCell: { minWidth: 48, alignItems: 'flex-start' },
  cell: { flex: 1, textAlign: 'right' },
  number: {
    minWidth: 22,
    height: 22,
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  ring: { padding: 1.5, borderRadius: radii.pill, backgroundColor: colors.scrim },
  selectedRing: { padding: 5, borderWidth: 2, borderColor: colors.text },
});

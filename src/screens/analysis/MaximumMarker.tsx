import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapAnchor } from '../../components/map/MapAnchor';
import type { Point } from '../../domain/geometry';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/tokens';

/** Marks the brightest pixel of the image. */
export function MaximumMarker({ point }: { point: Point }): ReactElement {
  return (
    <>
      <MapAnchor point={point}>
        <View accessible aria-label="Brightest pixel" style={styles.marker}>
          <Icon icon={Sparkle} size={12} />
        </View>
      </MapAnchor>
      <MapAnchor point={point} calloutGap={12}>
        <View aria-hidden style={styles.label}>
          <Text variant="badge" maxFontSizeMultiplier={1.3}>
            Max
          </Text>
        </View>
      </MapAnchor>
    </>
  );
}

const styles = StyleSheet.create({
  marker: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.overlay },
  label: { paddingHorizontal: 6, borderRadius: radii.sm, backgroundColor: colors.overlay },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { colors, radii, type ColorName } from '../../ui/tokens';

export function PointMarker({ number, color }: { number: number; color: ColorName }): ReactElement {
  return (
    <View style={[styles.marker, { backgroundColor: colors[color] }]}>
      <Text variant="badge" color="inverseText" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.scrim,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

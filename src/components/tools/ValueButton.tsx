import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { colors, MIN_TOUCH_SIZE, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface ValueButtonProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** A value that opens its dialog. Screen readers read it as "label: value". */
export function ValueButton({ label, value, onPress }: ValueButtonProps): ReactElement {
  return (
    <Touchable accessibilityLabel={`${label}: ${value}`} onPress={onPress} style={styles.button}>
      <View style={styles.box}>
        <Text variant="headline" numberOfLines={1} isCentered style={styles.value}>
          {value}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  box: { paddingHorizontal: 10, paddingVertical: 8, borderRadius: radii.md, backgroundColor: colors.control },
  value: { fontSize: 15 },
});

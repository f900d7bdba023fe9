import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { colors, radii } from './tokens';

/** The indicator of a checkbox; its parent handles the press. */
export function Checkmark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon icon={Check} size={16} color="inverseText" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedBox: { backgroundColor: colors.accent, borderColor: colors.accent },
});

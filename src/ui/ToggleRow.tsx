import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkmark } from './Checkmark';
import { ListRow, type ListRowProps } from './ListRow';
import { colors, radii } from './tokens';
import { Touchable } from './Touchable';

interface ToggleRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  role?: 'switch' | 'checkbox';
  isDisabled?: boolean;
}

/** A list row that is a switch or a checkbox as a whole. */
export function ToggleRow({
  isChecked,
  onChange,
  role = 'switch',
  isDisabled,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const indicator =
    role === 'checkbox' ? (
      <Checkmark isChecked={isChecked} />
    ) : (
      <View style={[styles.track, isChecked && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    );
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      accessibilityLabel={rowProps.label}
      accessibilityHint={rowProps.description}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
    >
      <ListRow {...rowProps} accessory={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderRadius: radii.pill, backgroundColor: colors.border },
  checkedTrack: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.text },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { colors, MIN_TOUCH_SIZE, radii, type ColorName } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  color,
  background = 'transparent',
  size = MIN_TOUCH_SIZE,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      style={[styles.button, { backgroundColor: colors[background], width: size, height: size }]}
      {...props}
    >
      <Icon icon={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});

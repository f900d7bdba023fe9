import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

interface CaptionButtonProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A secondary action beside the primary button: an icon above its label. */
export function CaptionButton({ label, icon, ...props }: CaptionButtonProps): ReactElement {
  return (
    <Touchable accessibilityLabel={label} style={styles.button} {...props}>
      <Icon icon={icon} size={22} />
      <Text variant="caption" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 68, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, MIN_TOUCH_SIZE, radii, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.accent, foreground: 'inverseText' },
  secondary: { background: colors.control, foreground: 'text' },
  danger: { background: colors.control, foreground: 'danger' },
  link: { background: colors.transparent, foreground: 'accent' },
} as const satisfies Record<string, { background: string; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact = variant === 'link',
  style,
  ...props
}: ButtonProps): ReactElement {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'link' && styles.link,
        { backgroundColor: background },
        style,
      ]}
      {...props}
    >
      {icon && <Icon icon={icon} color={foreground} size={isCompact ? 16 : 20} />}
      <Text
        variant="headline"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={1.35}
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  link: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
});

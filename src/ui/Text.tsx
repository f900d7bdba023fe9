import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from './tokens';

/** Text follows the system size until it reaches this size; text that is larger to begin with grows a little. */
const MAX_FONT_SIZE = 28;
const MIN_FONT_SIZE_MULTIPLIER = 1.2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const font = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(MAX_FONT_SIZE / font.fontSize, MIN_FONT_SIZE_MULTIPLIER)}
      style={[styles.text, font, { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

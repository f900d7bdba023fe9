import { Children, type ReactElement } from 'react';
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
  // Inter's tabular figures also widen the hyphen, which would split a word such as "time-lapse".
  const hasHyphenatedWord = Children.toArray(props.children).some(
    (child) => typeof child === 'string' && /[a-z]-[a-z]/i.test(child),
  );
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(MAX_FONT_SIZE / font.fontSize, MIN_FONT_SIZE_MULTIPLIER)}
      style={[
        !hasHyphenatedWord && styles.tabular,
        font,
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

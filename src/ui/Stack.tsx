import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

interface RowProps extends StackProps {
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

export function Column({ gap = 'md', style, ...props }: StackProps): ReactElement {
  return <View style={[{ gap: spacing[gap] }, style]} {...props} />;
}

export function Row({ gap = 'sm', isSpread, isWrapping, style, ...props }: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});

import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';

interface SessionRowLayoutProps {
  thumbnail: ReactNode;
  title: string;
  subtitle: string;
  /** Badges or progress, below the subtitle. May contain buttons. */
  status?: ReactNode;
  /** A menu or checkmark at the trailing edge. */
  accessory?: ReactNode;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/**
 * The layout of a session or time-lapse row. The row's button lies behind the content instead of around it, so that
 * screen readers can reach the buttons inside.
 */
export function SessionRowLayout({
  thumbnail,
  title,
  subtitle,
  status,
  accessory,
  isChecked,
  onPress,
  onLongPress,
}: SessionRowLayoutProps): ReactElement {
  return (
    <View style={styles.row}>
      {onPress && (
        <Pressable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          aria-label={`${title}, ${subtitle}`}
          onPress={onPress}
          onLongPress={onLongPress}
          style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
        />
      )}
      <View style={styles.passive}>{thumbnail}</View>
      <View style={styles.details}>
        <View aria-hidden={onPress !== undefined} style={styles.passive}>
          <Text variant="headline" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="footnote" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        {status && (
          <Row isWrapping style={styles.status}>
            {status}
          </Row>
        )}
      </View>
      {accessory && (
        <View style={[styles.accessory, isChecked !== undefined && styles.passive]}>{accessory}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  pressed: { backgroundColor: colors.surface },
  passive: { pointerEvents: 'none' },
  details: { flex: 1, marginLeft: 14, gap: 6, pointerEvents: 'box-none' },
  status: { gap: 6, pointerEvents: 'box-none' },
  accessory: { minWidth: 44, alignItems: 'center', pointerEvents: 'box-none' },
});

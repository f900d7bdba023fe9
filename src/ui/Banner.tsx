import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { radii, spacing, tones, type Tone } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

/** An inline notice or error. */
export function Banner({ message, tone = 'accent', icon, action }: BannerProps): ReactElement {
  const { foreground, background } = tones[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : null);
  return (
    <View role={isError ? 'alert' : undefined} style={[styles.banner, { backgroundColor: background }]}>
      <Icon icon={icon ?? (isError ? TriangleAlert : Info)} color={foreground} size={18} />
      <Text variant="footnote" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '40%' },
});

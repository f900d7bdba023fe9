import { isValidElement, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { radii, spacing, tones, type Tone } from './tokens';

interface MessageViewProps {
  /** An icon or an illustration. */
  icon: IconComponent | ReactElement;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills its parent with an empty, error or permission state. */
export function MessageView({
  icon,
  title,
  message,
  tone = 'neutral',
  children,
}: MessageViewProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <ScrollView contentContainerStyle={styles.container} alwaysBounceVertical={false}>
      {isValidElement(icon) ? (
        icon
      ) : (
        <View style={[styles.iconCircle, { backgroundColor: background }]}>
          <Icon icon={icon} size={30} color={foreground} />
        </View>
      )}
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconCircle: {
    width: 72,
    height: 72,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 320 },
  actions: { minWidth: 200, marginTop: spacing.lg, gap: spacing.sm },
});

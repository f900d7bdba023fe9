import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, spacing } from './tokens';

export function LoadingView({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator color={colors.accent} aria-label={message} />
      <Text variant="footnote" color="secondaryText">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './tokens';

interface SectionProps {
  title: string;
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="label" color="secondaryText" role="heading">
        {title}
      </Text>
      {children}
      {footnote !== undefined && (
        <Text variant="footnote" color="secondaryText">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});

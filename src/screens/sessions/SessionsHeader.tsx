import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function SessionsHeader({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Row style={styles.header}>
      <Text variant="largeTitle" role="heading" numberOfLines={1} style={layout.fill}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});

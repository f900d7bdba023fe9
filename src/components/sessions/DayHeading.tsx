import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatDay } from '../../domain/dateTime';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function DayHeading({ timestamp }: { timestamp: string }): ReactElement {
  return (
    <Text variant="label" color="secondaryText" role="heading" style={styles.heading}>
      {formatDay(timestamp)}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

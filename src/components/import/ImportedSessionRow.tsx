import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../domain/dateTime';
import { describeSource } from '../../domain/describeSession';
import { useRecord } from '../../store/hooks';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/tokens';
import { SessionThumbnail } from '../sessions/SessionThumbnail';

/** Shows the date, because the list sorts an imported session by its capture time. */
export function ImportedSessionRow({ sessionId }: { sessionId: string }): ReactElement | null {
  const session = useRecord('sessions', sessionId);
  if (!session) return null;
  return (
    <Row gap="md">
      <SessionThumbnail session={session} style={styles.thumbnail} />
      <View style={layout.fill}>
        <Text variant="headline" numberOfLines={2}>
          {session.name}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {formatDate(session.createdAt)} · {describeSource(session)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, backgroundColor: colors.control },
});

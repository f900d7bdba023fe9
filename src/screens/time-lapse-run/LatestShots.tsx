import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../components/RuntimeContext';
import { SessionThumbnail } from '../../components/sessions/SessionThumbnail';
import { ThumbnailLabel } from '../../components/time-lapse/ThumbnailLabel';
import { formatTime } from '../../domain/dateTime';
import { useIndexedIds, useRecord } from '../../store/hooks';
import { Section } from '../../ui/Section';
import { layout, Row } from '../../ui/Stack';
import { colors, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const SLOT_COUNT = 4;

/** The newest sessions, newest first. Empty slots keep the layout from jumping as shots arrive. */
export function LatestShots({ timeLapseId }: { timeLapseId: string }): ReactElement {
  const sessionIds = useIndexedIds('sessionsByList', timeLapseId);
  const slotIds = Array.from({ length: SLOT_COUNT }, (_, index) => sessionIds.at(-1 - index));
  return (
    <Section title="Latest">
      <Row>
        {slotIds.map((sessionId, index) => (
          <View key={sessionId ?? index} style={styles.slot}>
            {sessionId !== undefined && <ShotThumbnail sessionId={sessionId} />}
          </View>
        ))}
      </Row>
    </Section>
  );
}

function ShotThumbnail({ sessionId }: { sessionId: string }): ReactElement | null {
  const session = useRecord('sessions', sessionId);
  const navigation = useNavigation();
  const locale = useLocale();
  if (!session) return null;
  return (
    <Touchable
      accessibilityLabel={session.name}
      onPress={() => navigation.navigate('SessionDetail', { sessionId })}
      style={layout.fill}
    >
      <SessionThumbnail session={session} style={styles.thumbnail}>
        <ThumbnailLabel label={formatTime(session.createdAt, locale)} />
      </SessionThumbnail>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, height: 104, borderRadius: radii.md, backgroundColor: colors.surface },
  thumbnail: { width: '100%', height: '100%' },
});

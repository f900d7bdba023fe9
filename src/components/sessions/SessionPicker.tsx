import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Aperture from 'lucide-react-native/icons/aperture';
import Images from 'lucide-react-native/icons/images';
import { useMemo, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatTime } from '../../domain/dateTime';
import { describeSource } from '../../domain/describeSession';
import { groupByDay, matchesSession } from '../../domain/sessionList';
import { useRecord, useTableSelector } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { MessageView } from '../../ui/MessageView';
import { Screen, ScreenColumn } from '../../ui/Screen';
import { CalibrationBadge } from '../CalibrationBadge';
import { useLocale } from '../RuntimeContext';
import { ScreenHeader } from '../ScreenHeader';
import { DayHeading } from './DayHeading';
import { NoMatchView } from './NoMatchView';
import { SearchField } from './SearchField';
import { SessionRowLayout } from './SessionRowLayout';
import { SessionThumbnail } from './SessionThumbnail';

interface SessionPickerProps {
  title: string;
  onSelect: (sessionId: string) => void;
}

/** A whole screen that lists the ready sessions, including those of time-lapses. */
export function SessionPicker({ title, onSelect }: SessionPickerProps): ReactElement {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const sessions = useTableSelector('sessions', (store) =>
    store
      .listRecords('sessions')
      .filter((session) => session.state === 'ready' && session.deletedAt === null),
  );
  const items = useMemo(
    () =>
      groupByDay(
        sessions
          .filter((session) => matchesSession(session, query))
          .map(({ id, createdAt }) => ({ type: 'session', id, createdAt })),
      ),
    [sessions, query],
  );

  return (
    <Screen>
      <ScreenHeader title={title} />
      {sessions.length === 0 ? (
        <MessageView
          icon={Images}
          title="No session is ready"
          message="Capture a scene first. It appears here once it is merged."
        >
          <Button label="Capture" icon={Aperture} onPress={() => navigation.navigate('Capture')} />
        </MessageView>
      ) : (
        <ScreenColumn>
          <SearchField query={query} onChange={setQuery} />
          {items.length === 0 ? (
            <NoMatchView query={query} onClear={() => setQuery('')} />
          ) : (
            <FlashList
              data={items}
              keyExtractor={(item) => item.id}
              getItemType={(item) => item.type}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={{ paddingBottom: bottom }}
              renderItem={({ item }) =>
                item.type === 'day' ? (
                  <DayHeading timestamp={item.createdAt} />
                ) : (
                  <PickerRow sessionId={item.id} onSelect={onSelect} />
                )
              }
            />
          )}
        </ScreenColumn>
      )}
    </Screen>
  );
}

function PickerRow({
  sessionId,
  onSelect,
}: {
  sessionId: string;
  onSelect: (sessionId: string) => void;
}): ReactElement | null {
  const session = useRecord('sessions', sessionId);
  const locale = useLocale();
  if (!session) return null;
  return (
    <SessionRowLayout
      thumbnail={<SessionThumbnail session={session} />}
      title={session.name}
      subtitle={`${formatTime(session.createdAt, locale)} · ${describeSource(session)}`}
      status={<CalibrationBadge isCalibrated={session.calibrationId !== null} />}
      onPress={() => onSelect(sessionId)}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { formatTime } from '../../domain/dateTime';
import { describeSource } from '../../domain/describeSession';
import { useRecord } from '../../store/hooks';
import { Checkmark } from '../../ui/Checkmark';
import { useLocale } from '../RuntimeContext';
import { SessionMenu } from './SessionMenu';
import { SessionRowLayout } from './SessionRowLayout';
import { SessionStatus } from './SessionStatus';
import { SessionThumbnail } from './SessionThumbnail';

interface SessionRowProps {
  sessionId: string;
  /** Defined while the list is in multi-select mode. */
  isSelected?: boolean;
  /** Enables multi-select, which a long press or the menu starts. */
  onToggleSelection?: (sessionId: string) => void;
}

/** Subscribes to its own session, so that a change re-renders one row. */
export const SessionRow = memo(function SessionRow({
  sessionId,
  isSelected,
  onToggleSelection,
}: SessionRowProps): ReactElement | null {
  const session = useRecord('sessions', sessionId);
  const navigation = useNavigation();
  const locale = useLocale();
  if (!session) return null;

  const toggleSelection = onToggleSelection && ((): void => onToggleSelection(sessionId));
  const openSession = (): void => navigation.navigate('SessionDetail', { sessionId });
  return (
    <SessionRowLayout
      thumbnail={<SessionThumbnail session={session} />}
      title={session.name}
      subtitle={`${formatTime(session.createdAt, locale)} · ${describeSource(session)}`}
      status={<SessionStatus session={session} />}
      accessory={
        isSelected === undefined ? (
          // The key closes an open menu when the list recycles this row for another session.
          <SessionMenu key={sessionId} session={session} color="secondaryText" onSelect={toggleSelection} />
        ) : (
          <Checkmark isChecked={isSelected} />
        )
      }
      isChecked={isSelected}
      onPress={isSelected !== undefined && toggleSelection ? toggleSelection : openSession}
      onLongPress={toggleSelection}
    />
  );
});

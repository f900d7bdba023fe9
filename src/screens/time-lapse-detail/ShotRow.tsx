import { memo, type ReactElement } from 'react';

import { useLocale } from '../../components/RuntimeContext';
import { SessionMenu } from '../../components/sessions/SessionMenu';
import { SessionRowLayout } from '../../components/sessions/SessionRowLayout';
import { SessionStatus } from '../../components/sessions/SessionStatus';
import { SessionThumbnail } from '../../components/sessions/SessionThumbnail';
import { formatDay, formatTime } from '../../domain/dateTime';
import { formatShotTitle } from '../../domain/describeTimeLapse';
import type { Session } from '../../domain/records/session';
import { useRecord } from '../../store/hooks';

interface ShotRowProps {
  sessionId: string;
  timeLapseName: string;
  onPress: (session: Session) => void;
}

/** A session row without the name, lens and format that all shots of the time-lapse share. */
export const ShotRow = memo(function ShotRow({
  sessionId,
  timeLapseName,
  onPress,
}: ShotRowProps): ReactElement | null {
  const session = useRecord('sessions', sessionId);
  const locale = useLocale();
  if (!session) return null;

  return (
    <SessionRowLayout
      thumbnail={<SessionThumbnail session={session} />}
      title={formatShotTitle(session, timeLapseName)}
      subtitle={`${formatDay(session.createdAt)}, ${formatTime(session.createdAt, locale)}`}
      status={<SessionStatus session={session} />}
      // The key closes an open menu when the list recycles this row for another session.
      accessory={<SessionMenu key={sessionId} session={session} color="secondaryText" />}
      onPress={() => onPress(session)}
    />
  );
});

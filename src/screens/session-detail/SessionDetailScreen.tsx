import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { MissingSessionScreen } from '../../components/sessions/MissingSessionScreen';
import { SessionMenu } from '../../components/sessions/SessionMenu';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/hooks';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { DetailActions } from './DetailActions';
import { FrameStrip } from './FrameStrip';
import { MergeReportSection } from './MergeReportSection';
import { MetadataSection } from './MetadataSection';
import { NotesSection } from './NotesSection';
import { SessionPreview } from './SessionPreview';
import { StatusCard } from './StatusCard';

export function SessionDetailScreen({ route, navigation }: ScreenProps<'SessionDetail'>): ReactElement {
  const session = useRecord('sessions', route.params.sessionId);
  if (!session || session.deletedAt !== null) return <MissingSessionScreen />;

  return (
    <Screen>
      <ScreenHeader title={session.name}>
        <SessionMenu session={session} onDelete={() => navigation.goBack()} />
      </ScreenHeader>
      <ScreenScrollView footer={<DetailActions session={session} />}>
        <Column>
          <SessionPreview session={session} />
          <StatusCard session={session} />
        </Column>
        <FrameStrip session={session} />
        <NotesSection session={session} />
        <MergeReportSection session={session} />
        <MetadataSection session={session} />
      </ScreenScrollView>
    </Screen>
  );
}

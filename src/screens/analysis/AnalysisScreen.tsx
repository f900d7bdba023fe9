import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { useServices } from '../../components/RuntimeContext';
import { ScreenHeader } from '../../components/ScreenHeader';
import { MissingSessionScreen } from '../../components/sessions/MissingSessionScreen';
import { SessionPicker } from '../../components/sessions/SessionPicker';
import { isFileDamaged, toFailure } from '../../domain/errors/AppError';
import { describeFailure } from '../../domain/errors/describeFailure';
import { hasOriginals, isSessionReady, type ReadySession } from '../../domain/records/session';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { LoadingView } from '../../ui/LoadingView';
import { MessageView } from '../../ui/MessageView';
import { Screen } from '../../ui/Screen';
import { getHdrImage } from '../../workflows/storagePaths';
import { useRepair } from './useRepair';
import { Workspace } from './Workspace';

export function AnalysisScreen({ navigation, route }: ScreenProps<'Analysis'>): ReactElement {
  const { sessionId } = route.params;
  const session = useRecord('sessions', sessionId ?? null);

  if (sessionId === undefined) {
    return <SessionPicker title="Analysis" onSelect={(id) => navigation.setParams({ sessionId: id })} />;
  }
  if (!session || session.deletedAt !== null) return <MissingSessionScreen />;
  if (!isSessionReady(session)) {
    return (
      <Screen>
        <ScreenHeader title={session.name} />
        <LoadingView message="Repairing the session…" />
      </Screen>
    );
  }
  return (
    <SessionAnalysis
      key={session.id}
      session={session}
      onChooseSession={() => navigation.setParams({ sessionId: undefined })}
    />
  );
}

interface SessionAnalysisProps {
  session: ReadySession;
  onChooseSession: () => void;
}

function SessionAnalysis({ session, onChooseSession }: SessionAnalysisProps): ReactElement {
  const { engine, locale } = useServices();
  const repair = useRepair(session.id);
  const image = getHdrImage(session);
  // Opening also fills the engine's cache, so it is repeated on each visit.
  const { data, error, refetch } = useQuery({
    queryKey: ['openImage', image],
    queryFn: () => engine.openImage({ image }),
    gcTime: 0,
  });

  if (data) return <Workspace session={session} histogram={data.histogram} />;
  const isRepairable = isFileDamaged(error) && hasOriginals(session);
  return (
    <Screen>
      <ScreenHeader title={session.name} />
      {error ? (
        <MessageView
          icon={ImageOff}
          tone="danger"
          title="This session did not open"
          message={
            isRepairable
              ? 'Its HDR file is missing or damaged. The original frames are still here, so it can be rebuilt.'
              : describeFailure(toFailure(error), locale)
          }
        >
          {isRepairable ? (
            <Button label="Repair session" onPress={repair} />
          ) : (
            <Button label="Retry" onPress={() => void refetch()} />
          )}
          <Button label="Choose another session" variant="link" onPress={onChooseSession} />
        </MessageView>
      ) : (
        <LoadingView message="Reading the luminance data…" />
      )}
    </Screen>
  );
}

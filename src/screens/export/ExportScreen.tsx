import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { renderLegend } from '../../components/export/renderLegend';
import { useExport } from '../../components/export/useExport';
import { FailureBanner } from '../../components/FailureBanner';
import { useRuntime } from '../../components/RuntimeContext';
import { ScreenHeader } from '../../components/ScreenHeader';
import { MissingSessionScreen } from '../../components/sessions/MissingSessionScreen';
import { RepairBanner } from '../../components/sessions/RepairBanner';
import { TaskProgress } from '../../components/TaskProgress';
import { isFileDamaged } from '../../domain/errors/AppError';
import type { ExportKind } from '../../domain/records/exportJob';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { exportSessions } from '../../workflows/export/exportSessions';
import { ExportChoices } from './ExportChoices';
import { ExportDoneView } from './ExportDoneView';
import { ExportSummary } from './ExportSummary';
import { useExportChoices, useReadySessions } from './useExportChoices';

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>): ReactElement {
  const runtime = useRuntime();
  const sessions = useReadySessions(route.params.sessionIds);
  const choices = useExportChoices(sessions);
  const [checkedKinds, setCheckedKinds] = useState<ExportKind[]>(['falseColorPng']);
  const task = useExport((kinds: ExportKind[], options) =>
    exportSessions(runtime, { sessions, kinds, renderLegend }, options),
  );
  const kinds = choices
    .filter(({ kind, isAvailable }) => isAvailable && checkedKinds.includes(kind))
    .map(({ kind }) => kind);

  if (sessions.length === 0) return <MissingSessionScreen />;

  const footer = task.isRunning ? (
    <>
      <TaskProgress label="Preparing files" fraction={task.fraction ?? 0} />
      <Button label="Cancel" variant="secondary" onPress={task.cancel} />
    </>
  ) : (
    <>
      {sessions.length === 1 && isFileDamaged(task.error) ? (
        <RepairBanner sessionId={sessions[0]!.id} />
      ) : (
        <FailureBanner error={task.error} />
      )}
      <Button
        label={task.error ? 'Try again' : 'Export'}
        icon={Share}
        isDisabled={kinds.length === 0}
        onPress={() => task.start(kinds)}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="Export" />
      {task.result ? (
        <ExportDoneView
          file={task.result}
          error={task.error}
          onShare={task.share}
          onChangeFiles={task.reset}
          onDone={() => navigation.goBack()}
        />
      ) : (
        <ScreenScrollView footer={footer}>
          <ExportSummary sessions={sessions} />
          <ExportChoices
            sessions={sessions}
            choices={choices}
            kinds={kinds}
            isDisabled={task.isRunning}
            onChange={setCheckedKinds}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

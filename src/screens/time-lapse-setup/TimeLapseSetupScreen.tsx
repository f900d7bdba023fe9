import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { FailureBanner } from '../../components/FailureBanner';
import { useRuntime } from '../../components/RuntimeContext';
import { ScreenHeader } from '../../components/ScreenHeader';
import { KeepOpenBanner } from '../../components/time-lapse/KeepOpenBanner';
import { useCurrentTime } from '../../components/time-lapse/useCurrentTime';
import { useOpenTimeLapseRun } from '../../components/time-lapse/useOpenTimeLapseRun';
import { createTimestamp } from '../../domain/dateTime';
import { toAppError } from '../../domain/errors/AppError';
import { validateTimeLapseForm, type TimeLapseForm } from '../../domain/timeLapseForm';
import { getShortestIntervalSec } from '../../domain/timeLapseSchedule';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ToggleRow } from '../../ui/ToggleRow';
import type { TimeLapseRequest } from '../../workflows/time-lapse/TimeLapseRunner';
import { ScheduleFields } from './ScheduleFields';
import { SetupSummary } from './SetupSummary';
import { StartTimeField } from './StartTimeField';
import { useTimeLapseBracket } from './useTimeLapseBracket';

const INITIAL_FORM: TimeLapseForm = { count: '12', hours: '0', minutes: '5', seconds: '0', startMs: null };

export function TimeLapseSetupScreen(): ReactElement {
  const { services, timeLapseRunner } = useRuntime();
  const { configuration, bracket, failure, meterScene } = useTimeLapseBracket();
  const [form, setForm] = useState(INITIAL_FORM);
  const [keepOriginals, setKeepOriginals] = useState(true);
  const [wasStartRefused, setWasStartRefused] = useState(false);
  const nowMs = useCurrentTime(1000);
  const openTimeLapseRun = useOpenTimeLapseRun();
  const start = useMutation({
    mutationFn: (request: TimeLapseRequest) => timeLapseRunner.startTimeLapse(request),
    onSuccess: openTimeLapseRun,
  });

  const shortestIntervalSec = bracket && getShortestIntervalSec(bracket.exposuresSec);
  const conditions = { shortestIntervalSec, nowMs, locale: services.locale };
  const { schedule, errors, isValid } = validateTimeLapseForm(form, conditions);
  const changeForm = (changes: Partial<TimeLapseForm>): void =>
    setForm((current) => ({ ...current, ...changes }));

  function startTimeLapse(): void {
    Keyboard.dismiss();
    if (!isValid || !schedule || !configuration || !bracket) {
      setWasStartRefused(true);
      services.haptics.play('error');
      return;
    }
    start.mutate({
      ...schedule,
      startAt: form.startMs === null ? null : createTimestamp(form.startMs),
      lens: configuration.lens.lens,
      format: configuration.format,
      exposuresSec: bracket.isEdited ? bracket.exposuresSec : null,
      keepOriginals,
    });
  }

  const footer = (
    <>
      <FailureBanner error={failure && toAppError(failure)} onRetry={meterScene} />
      <FailureBanner error={start.error} />
      {wasStartRefused && !isValid && (
        <Text variant="footnote" color="danger" isCentered>
          Correct the marked value to start.
        </Text>
      )}
      <Button
        label={form.startMs === null ? 'Start' : 'Schedule'}
        isDisabled={bracket === null || start.isPending}
        onPress={startTimeLapse}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="New time-lapse" />
      <ScreenScrollView footer={footer}>
        <Column>
          <KeepOpenBanner />
          <ScheduleFields
            form={form}
            errors={errors}
            shortestIntervalSec={shortestIntervalSec}
            onChange={changeForm}
          />
          <ListGroup>
            <StartTimeField
              startMs={form.startMs}
              nowMs={nowMs}
              error={errors.start}
              onChange={(startMs) => changeForm({ startMs })}
            />
            <ToggleRow
              label={configuration?.format === 'processed' ? 'Keep JPEG originals' : 'Keep RAW originals'}
              description={keepOriginals ? undefined : 'Frames are deleted once their HDR is complete.'}
              isChecked={keepOriginals}
              onChange={setKeepOriginals}
            />
          </ListGroup>
          <SetupSummary
            schedule={schedule}
            startMs={form.startMs ?? nowMs}
            configuration={configuration}
            bracket={bracket}
            keepOriginals={keepOriginals}
          />
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}

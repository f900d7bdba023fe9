import { useNavigation } from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';

import { useRuntime } from '../../components/RuntimeContext';
import { isTimeLapseActive, type TimeLapse } from '../../domain/records/timeLapse';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

/** Stops an active time-lapse after a confirmation, or leads on from one that has ended. */
export function RunButton({ timeLapse }: { timeLapse: TimeLapse }): ReactElement {
  const { timeLapseRunner } = useRuntime();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function stopTimeLapse(): void {
    setIsConfirming(false);
    void timeLapseRunner.stopTimeLapse(timeLapse.id);
  }

  function openDetail(): void {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Sessions' }, { name: 'TimeLapseDetail', params: { timeLapseId: timeLapse.id } }],
    });
  }

  if (!isTimeLapseActive(timeLapse)) {
    return timeLapse.completed > 0 ? (
      <Button label="View sessions" onPress={openDetail} />
    ) : (
      <Button
        label="Back to sessions"
        onPress={() => navigation.navigate('Sessions', undefined, { pop: true })}
      />
    );
  }
  return (
    <>
      <Button label="Stop" variant="danger" icon={Square} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title="Stop this time-lapse?"
          message="Completed shots are kept. A stopped time-lapse cannot be resumed."
          dismissLabel="Keep going"
          actions={[
            {
              label: 'Stop',
              accessibilityLabel: 'Stop time-lapse',
              variant: 'danger',
              onPress: stopTimeLapse,
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../components/RuntimeContext';
import { suggestStartMs } from '../../domain/timeLapseForm';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ToggleRow } from '../../ui/ToggleRow';
import { spacing } from '../../ui/tokens';

interface StartTimeFieldProps {
  /** Null starts at once. */
  startMs: number | null;
  nowMs: number;
  error: string | null;
  onChange: (startMs: number | null) => void;
}

export function StartTimeField({ startMs, nowMs, error, onChange }: StartTimeFieldProps): ReactElement {
  const { DateTimeField } = useServices().dateTimePicker;
  return (
    <>
      <ToggleRow
        label="Start later"
        isChecked={startMs !== null}
        onChange={(isChecked) => onChange(isChecked ? suggestStartMs(nowMs) : null)}
      />
      {startMs !== null && (
        <Column gap="xs" style={styles.field}>
          <DateTimeField
            accessibilityLabel="Start time"
            value={new Date(startMs)}
            minimumDate={new Date(truncateToMinute(nowMs))}
            onChange={(date) => onChange(truncateToMinute(date.getTime()))}
          />
          {error !== null && (
            <Text variant="footnote" color="danger" role="alert">
              {error}
            </Text>
          )}
        </Column>
      )}
    </>
  );
}

/** The picker shows no seconds, so none may be hidden in its value. */
function truncateToMinute(timeMs: number): number {
  return new Date(timeMs).setSeconds(0, 0);
}

const styles = StyleSheet.create({
  field: { paddingBottom: spacing.md },
});

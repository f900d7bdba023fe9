import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { createTimestamp, formatDate, formatTime } from '../domain/dateTime';
import type { Locale } from '../domain/locale';
import type { DateTimeFieldProps, DateTimePicker } from '../services/dateTimePicker';
import { Button } from '../ui/Button';
import { colors, spacing } from '../ui/tokens';

export function createPhoneDateTimePicker(locale: Locale): DateTimePicker {
  function IosDateTimeField({ onChange, ...props }: DateTimeFieldProps): ReactElement {
    return (
      <SystemPicker
        {...props}
        mode="datetime"
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
        onValueChange={(_event, date) => onChange(date)}
      />
    );
  }

  /** Android has separate dialogs for the date and the time. */
  function AndroidDateTimeField({
    value,
    minimumDate,
    onChange,
    accessibilityLabel,
  }: DateTimeFieldProps): ReactElement {
    const timestamp = createTimestamp(value.getTime());
    const labels = { date: formatDate(timestamp), time: formatTime(timestamp, locale) };

    function openDialog(mode: 'date' | 'time'): void {
      DateTimePickerAndroid.open({
        mode,
        value,
        minimumDate,
        is24Hour: locale.uses24HourClock,
        onValueChange: (_event, date) => onChange(date),
      });
    }

    return (
      <View style={styles.row}>
        {(['date', 'time'] as const).map((mode) => (
          <Button
            key={mode}
            variant="secondary"
            isCompact
            label={labels[mode]}
            accessibilityLabel={`${accessibilityLabel}, ${labels[mode]}`}
            onPress={() => openDialog(mode)}
          />
        ))}
      </View>
    );
  }

  return { DateTimeField: Platform.OS === 'ios' ? IosDateTimeField : AndroidDateTimeField };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});

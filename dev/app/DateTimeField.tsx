import { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import type { DateTimeFieldProps } from '../../src/services/dateTimePicker';

function formatInputValue(date: Date): string {
  return DateTime.fromJSDate(date).toFormat("yyyy-MM-dd'T'HH:mm");
}

export function DateTimeField({
  value,
  minimumDate,
  onChange,
  accessibilityLabel,
}: DateTimeFieldProps): ReactElement {
  return (
    <input
      type="datetime-local"
      className="date-time-field"
      aria-label={accessibilityLabel}
      value={formatInputValue(value)}
      min={formatInputValue(minimumDate)}
      onChange={({ target }) => target.value !== '' && onChange(new Date(target.value))}
    />
  );
}

import type { ComponentType } from 'react';

export interface DateTimeFieldProps {
  value: Date;
  minimumDate: Date;
  onChange: (value: Date) => void;
  accessibilityLabel: string;
}

export interface DateTimePicker {
  /** Shows `value` and edits its date and time with the system picker. */
  DateTimeField: ComponentType<DateTimeFieldProps>;
}

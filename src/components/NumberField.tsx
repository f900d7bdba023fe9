import type { ReactElement } from 'react';

import { formatExact } from '../domain/formatNumber';
import { parseNumber } from '../domain/parseNumber';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { useLocale } from './RuntimeContext';

interface NumberFieldProps extends TextFieldProps {
  value: string;
  isInteger?: boolean;
  /** Shows below the field how the text was read, so that "1,234" is never misread unnoticed. */
  showsParsedValue?: boolean;
}

/** A text field with a numeric keypad. Its owner keeps the text and reads it with `parseNumber`. */
export function NumberField({ isInteger, showsParsedValue, ...props }: NumberFieldProps): ReactElement {
  const locale = useLocale();
  const value = showsParsedValue ? parseNumber(props.value, locale) : null;
  const hint =
    value === null
      ? props.hint
      : `Read as ${formatExact(value, { ...locale, groupingSeparator: '' })} ${props.unit ?? ''}`.trim();
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      returnKeyType="done"
      maxLength={16}
      selectTextOnFocus
      {...props}
      hint={hint}
    />
  );
}

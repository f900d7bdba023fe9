import type { ReactElement } from 'react';

import { NumberField } from '../../components/NumberField';
import { formatDuration } from '../../domain/dateTime';
import type { TimeLapseForm, TimeLapseFormResult } from '../../domain/timeLapseForm';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** A longer unit needs a wider field to leave the same room for the number. */
const INTERVAL_FIELDS = [
  { name: 'hours', label: 'Hours', unit: 'h', flex: 1 },
  { name: 'minutes', label: 'Minutes', unit: 'min', flex: 1.2 },
  { name: 'seconds', label: 'Seconds', unit: 's', flex: 1 },
] as const;

interface ScheduleFieldsProps {
  form: TimeLapseForm;
  errors: TimeLapseFormResult['errors'];
  shortestIntervalSec: number | null;
  onChange: (changes: Partial<TimeLapseForm>) => void;
}

export function ScheduleFields({
  form,
  errors,
  shortestIntervalSec,
  onChange,
}: ScheduleFieldsProps): ReactElement {
  const intervalHint =
    shortestIntervalSec === null
      ? 'Metering the scene sets the shortest interval'
      : `Shortest usable interval: ${formatDuration(shortestIntervalSec)}`;
  return (
    <Card>
      <NumberField
        label="Number of shots"
        isInteger
        value={form.count}
        error={errors.count}
        onChangeText={(count) => onChange({ count })}
      />
      <Column gap="xs">
        <Text variant="footnote" color="secondaryText">
          Interval
        </Text>
        <Row>
          {INTERVAL_FIELDS.map(({ name, label, unit, flex }) => (
            <NumberField
              key={name}
              label={label}
              isLabelHidden
              isInteger
              unit={unit}
              placeholder="0"
              value={form[name]}
              onChangeText={(text) => onChange({ [name]: text })}
              style={{ flex }}
            />
          ))}
        </Row>
        <Text
          variant="footnote"
          color={errors.interval ? 'danger' : 'secondaryText'}
          role={errors.interval ? 'alert' : undefined}
        >
          {errors.interval ?? intervalHint}
        </Text>
      </Column>
    </Card>
  );
}

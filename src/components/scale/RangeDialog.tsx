import { useState, type ReactElement } from 'react';

import { describeRangeError, formatRangeLimit, type RangeLimit } from '../../domain/displayRange';
import { parseNumber } from '../../domain/parseNumber';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';
import { layout, Row } from '../../ui/Stack';
import { NumberField } from '../NumberField';
import { useServices } from '../RuntimeContext';
import type { ScaleControls } from './useScaleControls';

const LIMIT_LABELS: Record<RangeLimit, string> = { min: 'Minimum', max: 'Maximum' };

interface RangeDialogProps {
  view: ScaleControls;
  focusedLimit: RangeLimit;
  onClose: () => void;
}

export function RangeDialog({ view, focusedLimit, onClose }: RangeDialogProps): ReactElement {
  const { haptics, locale } = useServices();
  const { colorScale, settings } = view;
  const [texts, setTexts] = useState({
    min: formatRangeLimit(colorScale.min, settings.range !== null, locale),
    max: formatRangeLimit(colorScale.max, settings.range !== null, locale),
  });
  const [isSubmitted, setIsSubmitted] = useState(false);

  const values = { min: parseNumber(texts.min, locale), max: parseNumber(texts.max, locale) };
  const range = values.min === null || values.max === null ? null : { min: values.min, max: values.max };
  const rangeError = range && describeRangeError(range, colorScale.scale);

  function applyRange(): void {
    if (range === null || rangeError !== null) {
      haptics.play('error');
      setIsSubmitted(true);
      return;
    }
    view.saveRange(range);
    onClose();
  }

  return (
    <Dialog title="Display range" onDismiss={onClose} actions={[{ label: 'Apply', onPress: applyRange }]}>
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        {(['min', 'max'] as const).map((limit) => (
          <NumberField
            key={limit}
            label={LIMIT_LABELS[limit]}
            unit="cd/m²"
            value={texts[limit]}
            onChangeText={(text) => setTexts({ ...texts, [limit]: text })}
            onSubmitEditing={applyRange}
            error={isSubmitted && values[limit] === null ? 'Enter a number.' : null}
            autoFocus={limit === focusedLimit}
            showsParsedValue
            style={layout.fill}
          />
        ))}
      </Row>
      {isSubmitted && rangeError !== null && <Banner tone="danger" message={rangeError} />}
    </Dialog>
  );
}

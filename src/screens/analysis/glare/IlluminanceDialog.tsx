import { useState, type ReactElement } from 'react';

import { NumberField } from '../../../components/NumberField';
import { useLocale } from '../../../components/RuntimeContext';
import { formatExact } from '../../../domain/formatNumber';
import { parsePositiveNumber } from '../../../domain/parseNumber';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import type { SessionView } from '../useSessionView';

export function IlluminanceDialog({
  view,
  onClose,
}: {
  view: SessionView;
  onClose: () => void;
}): ReactElement {
  const locale = useLocale();
  const { glare } = view.settings;
  const [text, setText] = useState(
    glare.illuminanceLx === null ? '' : formatExact(glare.illuminanceLx, locale),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { value, error } = parsePositiveNumber(text, locale);

  function saveIlluminance(illuminanceLx: number | null): void {
    view.updateSettings({ glare: { ...glare, illuminanceLx } });
    onClose();
  }

  function submitReading(): void {
    setIsSubmitted(true);
    if (value !== null) saveIlluminance(value);
  }

  return (
    <Dialog
      title="Lux reading"
      message="Hold the meter upright at the lens, facing the way the camera did, in the same light."
      onDismiss={onClose}
      actions={[{ label: 'Save', onPress: submitReading }]}
    >
      <NumberField
        label="Vertical illuminance"
        unit="lx"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitReading}
        error={isSubmitted ? error : null}
        showsParsedValue
        autoFocus
      />
      {glare.illuminanceLx !== null && (
        <Button label="Remove reading" variant="link" onPress={() => saveIlluminance(null)} />
      )}
    </Dialog>
  );
}

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRuntime } from '../../components/RuntimeContext';
import { createDefaultBracket, resizeBracket, shiftBracket } from '../../domain/bracketEditing';
import {
  describeShortfall,
  formatBracketDuration,
  formatMeasurableRange,
} from '../../domain/describeBracket';
import { formatShutter } from '../../domain/formatNumber';
import type { LensCapabilities } from '../../domain/lens';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Overlay } from '../../ui/Overlay';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Bracket } from '../../workflows/capture/captureState';
import { ExposureSteps } from './ExposureSteps';

interface BracketEditorProps {
  bracket: Bracket | null;
  lens: LensCapabilities;
  onClose: () => void;
}

export function BracketEditor({ bracket, lens, onClose }: BracketEditorProps): ReactElement {
  const { capture, services } = useRuntime();
  const { locale } = services;
  const [exposuresSec, setExposuresSec] = useState(bracket?.exposuresSec ?? createDefaultBracket(lens));
  const shortfall = describeShortfall(exposuresSec, bracket?.scene ?? null);

  function applyBracket(editedExposuresSec: number[] | null): void {
    capture.editBracket(editedExposuresSec);
    onClose();
  }

  return (
    <Overlay isVisible placement="bottom" onRequestClose={onClose}>
      <Column gap="xs">
        <Text variant="title" role="heading">
          Edit bracket
        </Text>
        <Text variant="footnote" color="secondaryText">
          {formatMeasurableRange(exposuresSec, lens, locale)} · {formatBracketDuration(exposuresSec, locale)}{' '}
          · ISO {Math.round(lens.minIso)}
        </Text>
      </Column>
      {shortfall !== null && <Banner icon={TriangleAlert} message={shortfall} />}
      <ExposureSteps exposuresSec={exposuresSec} />
      <Stepper
        label="Shortest time"
        value={formatShutter(exposuresSec[0]!, locale)}
        getResult={(step) => shiftBracket(exposuresSec, step, lens)}
        onChange={setExposuresSec}
      />
      <Stepper
        label="Frames"
        value={String(exposuresSec.length)}
        getResult={(step) => resizeBracket(exposuresSec, step, lens)}
        onChange={setExposuresSec}
      />
      <Row isWrapping>
        <Button
          label="Automatic"
          variant="secondary"
          onPress={() => applyBracket(null)}
          style={styles.button}
        />
        <Button label="Use bracket" onPress={() => applyBracket(exposuresSec)} style={styles.button} />
      </Row>
    </Overlay>
  );
}

interface StepperProps {
  label: string;
  value: string;
  /** Returns the bracket after one step, or null if the step is not possible. */
  getResult: (step: -1 | 1) => number[] | null;
  onChange: (exposuresSec: number[]) => void;
}

function Stepper({ label, value, getResult, onChange }: StepperProps): ReactElement {
  function renderButton(step: -1 | 1): ReactElement {
    const result = getResult(step);
    return (
      <IconButton
        icon={step < 0 ? Minus : Plus}
        background="control"
        accessibilityLabel={`${step < 0 ? 'Decrease' : 'Increase'} ${label.toLowerCase()}`}
        isDisabled={result === null}
        onPress={() => result && onChange(result)}
      />
    );
  }

  return (
    <Row gap="xs">
      <Text maxFontSizeMultiplier={1.4} style={layout.fill}>
        {label}
      </Text>
      {renderButton(-1)}
      <Text variant="headline" isCentered aria-live="polite" maxFontSizeMultiplier={1.4} style={styles.value}>
        {value}
      </Text>
      {renderButton(1)}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 120 },
  value: { minWidth: 80 },
});

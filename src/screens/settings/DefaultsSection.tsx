import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RampPicker } from '../../components/RampPicker';
import { useRuntime } from '../../components/RuntimeContext';
import { SCALE_TYPE_OPTIONS } from '../../domain/colorScale';
import { useSettings } from '../../store/hooks';
import { updateSettings } from '../../store/queries';
import { ListGroup } from '../../ui/ListGroup';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ToggleRow } from '../../ui/ToggleRow';
import { spacing } from '../../ui/tokens';

export function DefaultsSection(): ReactElement {
  const { store } = useRuntime();
  const { defaultRamp, defaultScale, rawDefault } = useSettings();
  return (
    <Section title="Defaults">
      <ListGroup>
        <ToggleRow
          label="Capture RAW"
          description="More accurate than JPEG, on lenses that support it"
          isChecked={rawDefault}
          onChange={(isChecked) => updateSettings(store, { rawDefault: isChecked })}
        />
        <Row isSpread style={styles.scaleRow}>
          <Text>Scale</Text>
          <SegmentedControl
            accessibilityLabel="Default scale"
            options={SCALE_TYPE_OPTIONS}
            value={defaultScale}
            onChange={(scale) => updateSettings(store, { defaultScale: scale })}
          />
        </Row>
        <Column gap="sm" style={styles.rampRow}>
          <Text>Color ramp</Text>
          <RampPicker ramp={defaultRamp} onChange={(ramp) => updateSettings(store, { defaultRamp: ramp })} />
        </Column>
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  scaleRow: { paddingVertical: spacing.xs },
  rampRow: { paddingVertical: spacing.md },
});

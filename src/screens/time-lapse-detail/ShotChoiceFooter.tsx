import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface ShotChoiceFooterProps {
  timeLapseId: string;
  onClose: () => void;
}

/** Asks for the shot to calibrate. A meter reading is valid only for the shot taken in the same light. */
export function ShotChoiceFooter({ timeLapseId, onClose }: ShotChoiceFooterProps): ReactElement {
  const navigation = useNavigation();

  function openProfiles(): void {
    onClose();
    navigation.navigate('CalibrationProfiles', { timeLapseId });
  }

  return (
    <>
      <Column gap="xs" role="status">
        <Text variant="headline" color="accent" maxFontSizeMultiplier={1.3}>
          Tap the shot that you metered
        </Text>
        <Text variant="footnote" color="secondaryText" maxFontSizeMultiplier={1.3}>
          Enter your readings there, then apply its factor to all shots.
        </Text>
      </Column>
      <Row>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Use a profile" variant="secondary" onPress={openProfiles} style={layout.fill} />
      </Row>
    </>
  );
}

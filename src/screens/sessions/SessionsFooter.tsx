import { useNavigation } from '@react-navigation/native';
import Aperture from 'lucide-react-native/icons/aperture';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { CaptionButton } from '../../ui/CaptionButton';
import { ScreenFooter } from '../../ui/Screen';
import { layout, Row } from '../../ui/Stack';

export function SessionsFooter(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenFooter>
      <Row gap="md">
        <CaptionButton
          label="Analyze"
          icon={ChartColumn}
          onPress={() => navigation.navigate('Analysis', {})}
        />
        <Button
          label="Capture"
          icon={Aperture}
          onPress={() => navigation.navigate('Capture')}
          style={layout.fill}
        />
        <CaptionButton
          label="Calibrate"
          icon={Crosshair}
          onPress={() => navigation.navigate('Calibration', {})}
        />
      </Row>
    </ScreenFooter>
  );
}

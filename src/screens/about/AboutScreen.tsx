import type { ReactElement } from 'react';

import { useServices } from '../../components/RuntimeContext';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Banner } from '../../ui/Banner';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function AboutScreen(): ReactElement {
  const { device } = useServices();
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenScrollView>
        <Column gap="xs">
          <Text variant="title">HDR Luminance Mapping</Text>
          <Text color="secondaryText">Version {device.appVersion}</Text>
        </Column>
        <Banner message="This app does not replace a calibrated luminance meter. Validate it against one before you rely on its numbers." />
        <Section title="Accuracy">
          <ListGroup>
            <ListRow
              label="Estimated values"
              description="Without calibration, values follow from the exposure settings and can be off by a factor of two."
            />
            <ListRow
              label="Calibrated values"
              description="A calibration scales the image to your meter’s readings. It holds for one phone, lens and format."
            />
            <ListRow
              label="Best results"
              description="Use RAW and a tripod. Lens flare raises dark areas next to bright ones. What you can capture depends on the phone, lens and system version."
            />
          </ListGroup>
        </Section>
        <Section
          title="Privacy"
          footnote="Everything is captured and measured on this phone. The app has no account and records no location. Sessions leave the phone only when you export or sync them."
        />
        <Section
          title="Credits"
          footnote="Turbo color ramp: Anton Mikhailov, Google (Apache 2.0). Inferno, Magma and Viridis: Nathaniel Smith, Stéfan van der Walt and Eric Firing (CC0). Inter typeface: Rasmus Andersson (OFL). Icons: Lucide (ISC)."
        />
      </ScreenScrollView>
    </Screen>
  );
}

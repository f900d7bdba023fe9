import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function CaptureScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Capture" />
    </Screen>
  );
}

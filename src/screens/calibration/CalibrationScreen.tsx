import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function CalibrationScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Calibration" />
    </Screen>
  );
}

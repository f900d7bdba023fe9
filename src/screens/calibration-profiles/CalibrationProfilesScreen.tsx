import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function CalibrationProfilesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="CalibrationProfiles" />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function TimeLapseSetupScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="TimeLapseSetup" />
    </Screen>
  );
}

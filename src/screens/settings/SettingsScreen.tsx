import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
    </Screen>
  );
}

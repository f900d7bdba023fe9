import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function SessionsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Sessions" />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function SessionDetailScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="SessionDetail" />
    </Screen>
  );
}

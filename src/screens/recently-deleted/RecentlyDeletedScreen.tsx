import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function RecentlyDeletedScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="RecentlyDeleted" />
    </Screen>
  );
}

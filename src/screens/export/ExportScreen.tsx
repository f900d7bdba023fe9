import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function ExportScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Export" />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function TimeLapseRunScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="TimeLapseRun" />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About" />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function TimeLapseDetailScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="TimeLapseDetail" />
    </Screen>
  );
}

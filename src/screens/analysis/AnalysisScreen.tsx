import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function AnalysisScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Analysis" />
    </Screen>
  );
}

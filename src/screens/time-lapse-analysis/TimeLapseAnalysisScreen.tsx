import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function TimeLapseAnalysisScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="TimeLapseAnalysis" />
    </Screen>
  );
}

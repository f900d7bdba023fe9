import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function FrameViewerScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="FrameViewer" />
    </Screen>
  );
}

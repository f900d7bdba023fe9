import Aperture from 'lucide-react-native/icons/aperture';
import type { ReactElement } from 'react';

import { MessageView } from '../../ui/MessageView';
import { RecentlyDeletedLink } from './RecentlyDeletedLink';

export function EmptySessionsView(): ReactElement {
  return (
    <>
      <MessageView
        icon={Aperture}
        tone="accent"
        title="No sessions yet"
        message="Put the phone on a tripod and capture a scene to map its luminance in cd/m². You can also import a bracket or a Radiance file."
      />
      <RecentlyDeletedLink />
    </>
  );
}

import type { ReactElement } from 'react';

import { MessageView } from '../../ui/MessageView';
import { RecentlyDeletedLink } from './RecentlyDeletedLink';
import { RoomIllustration } from './RoomIllustration';

export function EmptySessionsView(): ReactElement {
  return (
    <>
      <MessageView
        icon={<RoomIllustration />}
        title="No sessions yet"
        message="Put the phone on a tripod and capture a scene to map its luminance in cd/m². You can also import a bracket or a Radiance file."
      />
      <RecentlyDeletedLink />
    </>
  );
}

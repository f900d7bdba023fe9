import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import type { TimeLapse } from '../../domain/records/timeLapse';
import { Badge } from '../../ui/Badge';

export function TimeLapseStateBadge({ timeLapse }: { timeLapse: TimeLapse }): ReactElement {
  switch (timeLapse.state) {
    case 'scheduled':
      return <Badge label="Scheduled" tone="accent" icon={CalendarClock} />;
    case 'running':
      return (
        <Badge label={`Running · ${timeLapse.completed} of ${timeLapse.count}`} tone="accent" icon={Timer} />
      );
    case 'stopped':
      return <Badge label="Stopped" tone={timeLapse.error ? 'danger' : 'neutral'} />;
    case 'done':
      return <Badge label="Done" />;
  }
}

import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { useLocale } from '../../components/RuntimeContext';
import { formatMoment } from '../../domain/describeTimeLapse';
import type { TimeLapse } from '../../domain/records/timeLapse';
import { getShotTimeMs } from '../../domain/timeLapseSchedule';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';

export function ReminderNotice({ timeLapse }: { timeLapse: TimeLapse }): ReactElement {
  const locale = useLocale();
  const { isReminderSet } = timeLapse;
  return (
    <ListGroup>
      <ListRow
        icon={isReminderSet ? Bell : BellOff}
        label={`First shot ${formatMoment(getShotTimeMs(timeLapse, 0), locale)}`}
        description={
          isReminderSet
            ? 'A notification reminds you to open the app in time.'
            : 'Notifications are off, so there is no reminder. Have the app open by then.'
        }
      />
    </ListGroup>
  );
}

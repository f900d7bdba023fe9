import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { memo, type ReactElement } from 'react';

import { describeSchedule } from '../../domain/describeTimeLapse';
import { useRecord } from '../../store/hooks';
import { Checkmark } from '../../ui/Checkmark';
import { useLocale } from '../RuntimeContext';
import { SessionRowLayout } from '../sessions/SessionRowLayout';
import { SessionThumbnail } from '../sessions/SessionThumbnail';
import { ThumbnailLabel } from './ThumbnailLabel';
import { TimeLapseBadges } from './TimeLapseBadges';
import { TimeLapseMenu } from './TimeLapseMenu';
import { useTimeLapseSummary } from './useTimeLapseSummary';

interface TimeLapseRowProps {
  timeLapseId: string;
  /** Defined while the list is in multi-select mode. */
  isSelected?: boolean;
  /** Enables multi-select, which a long press or the menu starts. */
  onToggleSelection?: (timeLapseId: string) => void;
}

export const TimeLapseRow = memo(function TimeLapseRow({
  timeLapseId,
  isSelected,
  onToggleSelection,
}: TimeLapseRowProps): ReactElement | null {
  const timeLapse = useRecord('timeLapses', timeLapseId);
  const summary = useTimeLapseSummary(timeLapseId);
  const coverSession = useRecord('sessions', summary.coverSessionId);
  const navigation = useNavigation();
  const locale = useLocale();
  if (!timeLapse) return null;

  const toggleSelection = onToggleSelection && ((): void => onToggleSelection(timeLapseId));
  const openDetail = (): void => navigation.navigate('TimeLapseDetail', { timeLapseId });
  return (
    <SessionRowLayout
      thumbnail={
        <SessionThumbnail session={coverSession}>
          <ThumbnailLabel icon={Layers} label={String(summary.sessionCount)} />
        </SessionThumbnail>
      }
      title={timeLapse.name}
      subtitle={describeSchedule(timeLapse, locale)}
      status={<TimeLapseBadges timeLapse={timeLapse} summary={summary} />}
      accessory={
        isSelected === undefined ? (
          // The key closes an open menu when the list recycles this row for another time-lapse.
          <TimeLapseMenu
            key={timeLapseId}
            timeLapse={timeLapse}
            color="secondaryText"
            onSelect={toggleSelection}
          />
        ) : (
          <Checkmark isChecked={isSelected} />
        )
      }
      isChecked={isSelected}
      onPress={isSelected !== undefined && toggleSelection ? toggleSelection : openDetail}
      onLongPress={toggleSelection}
    />
  );
});

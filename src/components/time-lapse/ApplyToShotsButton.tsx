import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';

import type { Session } from '../../domain/records/session';
import { useTableSelector } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { calibrateOtherShots, listShotsWithOtherFactor } from '../../workflows/time-lapse/calibrateShots';
import { useRuntime } from '../RuntimeContext';

/** Shown for a calibrated shot while another shot of its time-lapse lacks its factor. */
export function ApplyToShotsButton({ session }: { session: Session }): ReactElement | null {
  const { store, services } = useRuntime();
  const navigation = useNavigation();
  const otherShotCount = useTableSelector('sessions', () => listShotsWithOtherFactor(store, session).length);
  const { timeLapseId } = session;
  if (timeLapseId === null || otherShotCount === 0) return null;

  const applyToShots = (): void => {
    calibrateOtherShots(store, session);
    services.haptics.play('success');
    navigation.navigate('TimeLapseDetail', { timeLapseId }, { pop: true });
  };
  return (
    <Button label="Apply to all shots" variant="secondary" icon={Layers} isCompact onPress={applyToShots} />
  );
}

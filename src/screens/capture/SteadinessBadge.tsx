import Check from 'lucide-react-native/icons/check';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useEffect, useState, type ReactElement } from 'react';

import { useServices } from '../../components/RuntimeContext';
import { isSteady, STEADINESS_SAMPLE_COUNT } from '../../domain/steadiness';
import { Badge } from '../../ui/Badge';

/** Shows nothing on a phone without a gyroscope. */
export function SteadinessBadge(): ReactElement | null {
  const { motionSensor } = useServices();
  const [isPhoneSteady, setIsPhoneSteady] = useState<boolean | null>(null);

  useEffect(() => {
    let recentRates: number[] = [];
    return motionSensor.addListener((rate) => {
      recentRates = [...recentRates, rate].slice(-STEADINESS_SAMPLE_COUNT);
      setIsPhoneSteady(isSteady(recentRates));
    });
  }, [motionSensor]);

  if (isPhoneSteady === null) return null;
  return isPhoneSteady ? (
    <Badge label="Steady" tone="success" icon={Check} />
  ) : (
    <Badge label="Moving" tone="accent" icon={Vibrate} />
  );
}

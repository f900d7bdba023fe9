import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../ui/Banner';
import { repairSession } from '../../workflows/sessions/sessionActions';
import { useRuntime } from '../RuntimeContext';

/** Offers to rebuild a session's damaged files. Session detail then shows the progress. */
export function RepairBanner({ sessionId }: { sessionId: string }): ReactElement {
  const { store } = useRuntime();
  const navigation = useNavigation();

  function startRepair(): void {
    navigation.navigate('SessionDetail', { sessionId }, { pop: true });
    repairSession(store, sessionId);
  }

  return (
    <Banner
      tone="danger"
      message="Some files of this session are missing or damaged."
      action={{ label: 'Repair', onPress: startRepair }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '../../components/RuntimeContext';
import type { ScreenProps } from '../../navigation/routes';
import { repairSession } from '../../workflows/sessions/sessionActions';

/** Returns a function that rebuilds the session's files and leaves for its detail screen, which shows the progress. */
export function useRepair(sessionId: string): () => void {
  const { store } = useRuntime();
  const navigation = useNavigation<ScreenProps<'Analysis'>['navigation']>();
  return () => {
    repairSession(store, sessionId);
    navigation.popTo('SessionDetail', { sessionId });
  };
}

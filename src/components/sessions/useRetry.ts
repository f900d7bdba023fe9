import { useNavigation } from '@react-navigation/native';

import { isProcessable, type Session } from '../../domain/records/session';
import { retryProcessing } from '../../workflows/sessions/sessionActions';
import { useRuntime } from '../RuntimeContext';

/** Returns the Retry action of a failed session: merge its frames again or, if it has none, capture again. */
export function useRetry(session: Session): () => void {
  const { store } = useRuntime();
  const navigation = useNavigation();
  return () => (isProcessable(session) ? retryProcessing(store, session.id) : navigation.navigate('Capture'));
}

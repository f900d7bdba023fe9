import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useStableCallback } from './useStableCallback';

/** While `isEnabled`, Android's back action calls `onBack` instead of leaving the screen. */
export function useBackAction(isEnabled: boolean, onBack: () => void): void {
  const reportBack = useStableCallback(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      reportBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, reportBack]);
}

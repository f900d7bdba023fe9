import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { describeFailure } from '../domain/errors/describeFailure';
import { Banner } from '../ui/Banner';
import { colors, spacing } from '../ui/tokens';
import { useRuntime } from './RuntimeContext';

const UNSAVED_TEXT = 'Your latest changes are not saved yet.';

/** Shown below every screen while changes cannot be saved. */
export function SaveFailureBanner(): ReactElement | null {
  const { store, services } = useRuntime();
  const failure = useStore(store.saveFailure);
  const { bottom } = useSafeAreaInsets();
  if (!failure) return null;
  return (
    <View style={[styles.container, { paddingBottom: Math.max(bottom, spacing.lg) }]}>
      <Banner
        tone="danger"
        message={
          failure.code === 'storageFull'
            ? `${UNSAVED_TEXT} ${describeFailure(failure, services.locale)}`
            : UNSAVED_TEXT
        }
        action={{ label: 'Save again', onPress: () => store.saveInBackground() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, backgroundColor: colors.background },
});

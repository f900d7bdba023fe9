import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalLayer } from './ModalLayer';
import { colors, radii, spacing } from './tokens';

interface OverlayProps {
  isVisible: boolean;
  placement: 'center' | 'bottom';
  /** Called for the system's back action and, with the `bottom` placement, for a tap outside. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A modal panel over a dimmed screen: the base of `Dialog` and `Menu`. */
export function Overlay({
  isVisible,
  placement,
  onRequestClose,
  children,
}: OverlayProps): ReactElement | null {
  const { top, bottom } = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <ModalLayer onRequestClose={onRequestClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {placement === 'bottom' && (
          <Pressable
            role="button"
            aria-label="Close"
            onPress={onRequestClose}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View
          style={[
            styles.frame,
            styles[placement],
            { paddingTop: top + spacing.sm, paddingBottom: Math.max(bottom, spacing.lg) },
          ]}
        >
          <ScrollView
            style={styles.panel}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  panel: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 420,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  content: { padding: 20, gap: spacing.md },
});

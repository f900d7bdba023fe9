import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from './tokens';

interface OverlayProps {
  isVisible: boolean;
  placement: 'center' | 'bottom';
  /** Called for Android's back action and, with the `bottom` placement, for a tap outside. */
  onRequestClose: () => void;
  /** iOS only: called when the dismissal has ended. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A modal panel over a dimmed screen: the base of `Dialog` and `Menu`. */
export function Overlay({
  isVisible,
  placement,
  onRequestClose,
  onDismiss,
  children,
}: OverlayProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
      onDismiss={onDismiss}
    >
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
    </Modal>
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

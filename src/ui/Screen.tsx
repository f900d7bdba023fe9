import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_CONTENT_WIDTH, spacing } from './tokens';

/** The root of a screen. Its last child handles the bottom inset: `ScreenScrollView`, `ScreenFooter` or a sheet. */
export function Screen({ children }: { children?: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

interface ScreenScrollViewProps {
  children: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
}

/** Scrolling content that stays clear of the keyboard and the home indicator. */
export function ScreenScrollView({ children, footer }: ScreenScrollViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          styles.column,
          styles.content,
          !footer && { paddingBottom: bottom + spacing.lg },
        ]}
      >
        {children}
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

/** Holds the screen's primary action within reach of the thumb. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.column, styles.footer, { paddingBottom: Math.max(bottom, spacing.lg) }]}>
      {children}
    </View>
  );
}

/** Fills the remaining height with a column that keeps a readable width in landscape. */
export function ScreenColumn({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.column, styles.fill]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.xl },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.md },
});

import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';

import type { TimeLapse } from '../../domain/records/timeLapse';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useRunStatus } from './useRunStatus';

/** An almost black screen, which saves battery and adds no light to the scene. A tap ends it. */
export function DimmedScreen({
  timeLapse,
  onClose,
}: {
  timeLapse: TimeLapse;
  onClose: () => void;
}): ReactElement {
  const { label, value } = useRunStatus(timeLapse);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar hidden />
      <Pressable role="button" aria-label="Wake screen" onPress={onClose} style={styles.screen}>
        <Text variant="footnote" color="secondaryText" style={styles.text}>
          {label}
        </Text>
        <Text variant="largeTitle" color="secondaryText" style={styles.text}>
          {value}
        </Text>
        <Text variant="footnote" color="secondaryText" style={styles.text}>
          {timeLapse.completed} of {timeLapse.count} · Tap to wake
        </Text>
      </Pressable>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    backgroundColor: 'black',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  // The lowest opacity that keeps a contrast of 4.5.
  text: { opacity: 0.76 },
});

import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

const FADE_IN = FadeIn.duration(180);

interface ModalLayerProps {
  /** Called for Android's back action and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * iOS presents one view controller at a time. A `Modal` that opens over another one, the share sheet or the document
 * picker never appears, and still blocks touches. A view on the window has no such limit, but it also covers a system
 * sheet that opens later, so it must be unmounted before one is shown.
 */
function WindowLayer({ onRequestClose, children }: ModalLayerProps): ReactElement {
  // A field below the layer would keep the focus, and its keyboard would cover the layer.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <Animated.View
        entering={FADE_IN}
        onAccessibilityEscape={onRequestClose}
        // Keeps touches from bubbling to the components that render the layer.
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}

function DialogLayer(props: ModalLayerProps): ReactElement {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" {...props} />;
}

/** Covers the whole window, for touches and screen readers too, for as long as it is mounted. */
export const ModalLayer = Platform.OS === 'ios' ? WindowLayer : DialogLayer;

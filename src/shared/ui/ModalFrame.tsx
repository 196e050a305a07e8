import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeScope } from './theme/theme';

export interface ModalFrameProps {
  /** Names the modal for screen readers. */
  label: string;
  /** Called by Android's back button, VoiceOver's escape gesture and the Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A transparent layer over the whole window. It is open while it is mounted. */
export function ModalFrame({ label, onRequestClose, children }: ModalFrameProps) {
  // iOS drops a presentation that starts while another modal is being dismissed, as when a menu
  // opens a form or a picker. So modals open a frame late, and close there without a transition.
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    // A KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
    Keyboard.dismiss();
    const frameId = requestAnimationFrame(() => setIsVisible(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {/* A Modal is outside the app's root view, so it needs its own gestures, insets and theme. */}
      <GestureHandlerRootView onAccessibilityEscape={onRequestClose}>
        <SafeAreaProvider>
          <ThemeScope>{children}</ThemeScope>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

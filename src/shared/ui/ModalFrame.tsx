import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeScope } from './theme/theme';

interface ModalFrameProps {
  /** Names the modal for screen readers. */
  label: string;
  /** Called by Android's back button and by Escape. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A transparent layer over the whole window. It is open while it is mounted. */
export function ModalFrame({ label, onRequestClose, children }: ModalFrameProps) {
  // iOS drops a presentation that starts while another modal is being dismissed, as when a menu
  // opens a form or a picker. So there, modals close without a transition and open a frame late.
  const isIos = Platform.OS === 'ios';
  const [isVisible, setIsVisible] = useState(!isIos);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsVisible(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isIos ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {/* A Modal is outside the app's root view, so it needs its own gestures, insets and theme. */}
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeScope>{children}</ThemeScope>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

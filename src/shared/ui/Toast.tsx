import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '@/shared/react/createRequiredContext';

import { Text } from './Text';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const TOAST_DURATION_MS = 5000;
// Clears the tab bar and the verdict buttons.
const BOTTOM_OFFSET = 116;

const [ToastContext, useShowToast] = createRequiredContext<(toast: Toast) => void>('ToastProvider');

export { useShowToast };

/** Toasts confirm a success. A failure belongs in an ErrorBanner, which stays. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 items-center"
          style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
        >
          <View
            role="status"
            pointerEvents="box-none"
            className="min-h-12 max-w-full flex-row items-center rounded-xl bg-foreground"
          >
            <Text className="shrink px-4 py-2 font-medium text-sm text-background">
              {toast.message}
            </Text>
            {toast.action && (
              <Pressable
                role="button"
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
                className="min-h-12 justify-center px-4 active:opacity-70"
              >
                <Text className="font-bold text-sm text-background underline">
                  {toast.action.label}
                </Text>
              </Pressable>
            )}
          </View>
        </View>
      )}
    </ToastContext>
  );
}

import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionManagerContext } from '@/features/auth';
import { BacnetProvider } from '@/features/bacnet';
import { AppearanceContext } from '@/features/settings';
import { ServicesContext } from '@/shared/platform/Services';
import { useObservableValue } from '@/shared/react/useObservableValue';
import { ColorSchemeContext, ThemeScope, ToastProvider } from '@/shared/ui';

import type { AppRuntime } from './AppRuntime';
import { ErrorBoundary } from './ErrorBoundary';
import { SessionGate } from './SessionGate';

export function App({ runtime }: { runtime: AppRuntime }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useObservableValue(runtime.appearance);
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ServicesContext value={runtime.services}>
      <SessionManagerContext value={runtime.sessionManager}>
        <AppearanceContext value={runtime.appearance}>
          <ColorSchemeContext value={colorScheme}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
                <ThemeScope>
                  <BacnetProvider runtime={runtime.bacnet}>
                    <ErrorBoundary crashReporter={runtime.services.crashReporter}>
                      <ToastProvider>
                        <SessionGate runtime={runtime} />
                      </ToastProvider>
                    </ErrorBoundary>
                  </BacnetProvider>
                </ThemeScope>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ColorSchemeContext>
        </AppearanceContext>
      </SessionManagerContext>
    </ServicesContext>
  );
}

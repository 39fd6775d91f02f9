import '../platform/polyfills';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { getSystemLanguage, initializeI18n } from '../i18n/index.ts';
import { ServicesContext, type Services } from '../platform/services.ts';
import { ThemeScope } from '../ui/index.ts';
import { CrashGuard } from './CrashGuard.tsx';
import { RootNavigator } from './RootNavigator.tsx';

export function createApp(services: Services): ComponentType {
  initializeI18n(getSystemLanguage());

  return function App() {
    return (
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeScope>
              <StatusBar />
              <CrashGuard>
                <RootNavigator />
              </CrashGuard>
            </ThemeScope>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    );
  };
}

import '../platform/polyfills';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { setSlowCatalogLoadListener } from '../data/catalog/load-timing.ts';
import { ServicesContext, type Services } from '../data/services.ts';
import { SharingProvider } from '../features/account/SharingProvider.tsx';
import { getSystemLanguage, initializeI18n } from '../i18n/index.ts';
import { SystemAppearanceScope, ThemeScope, WindowScope } from '../ui/index.ts';
import { CrashGuard } from './CrashGuard.tsx';
import { RootNavigator } from './RootNavigator.tsx';
import { beginStartup } from './startup.ts';
import { StartupGate } from './StartupGate.tsx';
import { UpdateBar } from './UpdateBar.tsx';

function DisplayScope({ children }: { children: ReactNode }) {
  return (
    <WindowScope>
      <SystemAppearanceScope>
        <ThemeScope>{children}</ThemeScope>
      </SystemAppearanceScope>
    </WindowScope>
  );
}

export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const startup = beginStartup(services);
  initializeI18n(getSystemLanguage());
  setSlowCatalogLoadListener((slowLoad) =>
    services.monitor.recordEvent({ type: 'slowCatalogLoad', ...slowLoad }),
  );
  const returnedSignIn = services.sharing?.signInProvider.takeReturnedSignIn?.();

  return function App() {
    return (
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <DisplayScope>
              <StatusBar />
              <CrashGuard>
                <StartupGate startup={startup}>
                  <SharingProvider returnedSignIn={returnedSignIn}>
                    <RootNavigator />
                  </SharingProvider>
                </StartupGate>
              </CrashGuard>
              <UpdateBar startup={startup} />
            </DisplayScope>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    );
  };
}

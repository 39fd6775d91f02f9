import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { StoreContext } from '../data/store/hooks/use-query.ts';
import { useTranslation } from '../i18n/index.ts';
import { databaseLock } from '../platform/database-lock';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  ScreenScrollView,
  Text,
} from '../ui/index.ts';
import type { Startup, StartupState } from './startup.ts';

/** An animating spinner would slow down an ordinary start. */
const SPINNER_DELAY_MS = 1500;

function StartupMessage({ state }: { state: StartupState }) {
  const { t } = useTranslation('common');
  switch (state.status) {
    case 'blocked':
      return (
        <EmptyState
          icon={AppWindow}
          headingLevel={1}
          title={t('openElsewhere.title')}
          message={t('openElsewhere.message')}
          action={{ label: t('openElsewhere.takeOver'), onPress: databaseLock.requestTakeover }}
        />
      );
    case 'failed':
      return (
        <ErrorState
          headingLevel={1}
          title={t('databaseFailed.title')}
          message={t('databaseFailed.message')}
          // A restart also discards the half-open connection.
          onRetry={() => void reloadAppAsync()}
        >
          <Text selectable variant="caption" color="muted" align="center">
            {String(state.error)}
          </Text>
        </ErrorState>
      );
    default:
      return <LoadingState delayMs={SPINNER_DELAY_MS} />;
  }
}

/** Provides the store to `children` once it is open, and explains the wait or failure until then. */
export function StartupGate({ startup, children }: { startup: Startup; children: ReactNode }) {
  const state = useSyncExternalStore(startup.subscribe, startup.getState);

  useEffect(() => {
    if (state.status !== 'opening') SplashScreen.hide();
  }, [state.status]);

  if (state.status === 'ready') return <StoreContext value={state.store}>{children}</StoreContext>;
  return (
    <Screen>
      <ScreenScrollView>
        <StartupMessage state={state} />
      </ScreenScrollView>
    </Screen>
  );
}

import { use, useSyncExternalStore } from 'react';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeAccountId } from '../../data/store/queries/settings.ts';
import type { SyncEngine } from '../../data/sync/sync-engine.ts';
import type { SyncState } from '../../data/sync/sync-state.ts';
import { getIsOnline, subscribeToConnectivity } from '../../platform/connectivity';
import { createScreenContext } from '../../ui/index.ts';
import type { SharingController, SharingState } from './sharing-controller.ts';

/** Null in a build that has no server. */
export const SharingContext = createScreenContext<SharingController | null>(null);

interface ExternalStore<State> {
  subscribe: (listener: () => void) => () => void;
  getState: () => State;
}

const EMPTY_STORE: ExternalStore<undefined> = {
  subscribe: () => () => undefined,
  getState: () => undefined,
};

function useOptionalStore<State>(store: ExternalStore<State> | null | undefined) {
  const { subscribe, getState } = store ?? EMPTY_STORE;
  return useSyncExternalStore<State | undefined>(subscribe, getState);
}

export function useIsSharingAvailable(): boolean {
  return use(SharingContext) !== null;
}

export function useSharingState(): SharingState | undefined {
  return useOptionalStore(use(SharingContext));
}

/** Undefined until somebody has signed in and the engine has loaded. */
export function useSyncState(): SyncState | undefined {
  return useOptionalStore(useSharingState()?.engine?.state);
}

/** For components that render only while an account is signed in. */
export function useSyncEngine(): SyncEngine {
  const engine = useSharingState()?.engine;
  if (!engine) throw new Error('useSyncEngine requires a signed-in account.');
  return engine;
}

/** Null when nobody is signed in, and undefined while the stored session loads. */
export function useAccount(): SyncState['account'] | undefined {
  const accountId = useQuery(observeAccountId);
  const account = useSyncState()?.account;
  if (accountId === null) return null;
  return account?.userId === accountId ? account : undefined;
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, getIsOnline);
}

import { createLazyResource } from '../../data/catalog/lazy-resource.ts';
import type { Services } from '../../data/services.ts';
import { fetchSettings } from '../../data/store/queries/settings.ts';
import type { Store } from '../../data/store/store.ts';
import type { SyncEngine } from '../../data/sync/sync-engine.ts';
import type { SignInAttempt } from '../../platform/sign-in/sign-in-provider.ts';

/** On the web, the engine's code is a separate download, which can fail. */
const LOAD_RETRY_DELAY_MS = 5_000;

export interface SharingState {
  /** Undefined until somebody has signed in and the engine has loaded. */
  engine: SyncEngine | undefined;
  signInStatus: 'idle' | 'pending' | 'cancelled' | { error: unknown };
}

export interface SharingController {
  getState: () => SharingState;
  subscribe: (listener: () => void) => () => void;
  /** Resumes the stored session, or finishes `returnedSignIn`. Only the first call has an effect. */
  resumeSharing: (returnedSignIn?: SignInAttempt) => void;
  startSignIn: () => void;
}

/** Loads the sync engine only for a player who signs in, so that a solo player never pays for it. */
export function createSharingController(
  store: Store,
  { sharing, monitor }: Services,
): SharingController | null {
  if (!sharing) return null;
  const { api, signInProvider } = sharing;
  const listeners = new Set<() => void>();
  let state: SharingState = { engine: undefined, signInStatus: 'idle' };
  let hasResumed = false;

  function updateState(changes: Partial<SharingState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  const engineResource = createLazyResource(async () => {
    const { startAppEngine } = await import('./start-app-engine.ts');
    const engine = await startAppEngine(store, sharing, monitor);
    updateState({ engine });
    return engine;
  });

  async function runSignIn(attemptSignIn: SignInAttempt): Promise<void> {
    if (state.signInStatus === 'pending') return;
    updateState({ signInStatus: 'pending' });
    try {
      const session = await attemptSignIn(api);
      if (session) await (await engineResource.load()).accounts.signIn(session);
      updateState({ signInStatus: session ? 'idle' : 'cancelled' });
    } catch (error) {
      updateState({ signInStatus: { error } });
    }
  }

  const resumeSession = async (): Promise<void> => {
    try {
      const { accountId } = await fetchSettings(store);
      if (accountId === null) return;
      const engine = await engineResource.load();
      const { signOutIfRevoked } = await import('./start-app-engine.ts');
      await signOutIfRevoked(engine, sharing);
    } catch {
      setTimeout(() => void resumeSession(), LOAD_RETRY_DELAY_MS);
    }
  };

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    resumeSharing(returnedSignIn) {
      if (hasResumed) return;
      hasResumed = true;
      void resumeSession();
      if (returnedSignIn) void runSignIn(returnedSignIn);
    },
    startSignIn: () => void runSignIn(signInProvider.signIn),
  };
}

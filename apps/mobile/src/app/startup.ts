import { openStore } from '../data/open-store.ts';
import type { Services } from '../data/services.ts';
import { purgeAbandonedWorlds } from '../data/store/local-copy.ts';
import { observeWorldPercent } from '../data/store/queries/lists.ts';
import { fetchQueryValue } from '../data/store/queries/live-query.ts';
import { observeWorlds } from '../data/store/queries/worlds.ts';
import type { Store } from '../data/store/store.ts';
import { EntryJournal } from '../data/upgrade/entry-journal.ts';
import { databaseLock } from '../platform/database-lock';
import { journalStorage } from '../platform/entry-journal';
import { redactError } from '../platform/monitoring/redact-error.ts';
import { followLanguageSetting } from './follow-language-setting.ts';
import { protectStoredWorlds } from './protect-stored-worlds.ts';

export type StartupState =
  | { status: 'opening' }
  | { status: 'blocked' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; store: Store };

export interface Startup {
  getState: () => StartupState;
  subscribe: (listener: () => void) => () => void;
}

/** Loads what World List shows, so that the first frame is complete. */
async function loadOverview(store: Store) {
  const worlds = await fetchQueryValue(observeWorlds(store));
  // Every screen needs the worlds and the settings, so they stay loaded.
  observeWorlds(store).subscribe();
  await Promise.all(worlds.map(({ id }) => fetchQueryValue(observeWorldPercent(store, id))));
}

/** The journal is nearly always empty, so the code that replays it is not part of the first load. */
async function recoverInterruptedEntries(store: Store) {
  const entryJournal = new EntryJournal(journalStorage);
  if (entryJournal.listEntries().length === 0) return;
  const { replayJournal } = await import('../data/upgrade/replay-journal.ts');
  await replayJournal(store, entryJournal);
}

/** Starts to open the database at once, before React renders. */
export function beginStartup(services: Services): Startup {
  let state: StartupState = { status: 'opening' };
  const listeners = new Set<() => void>();

  function setState(nextState: StartupState) {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  async function openDatabase() {
    await databaseLock.acquire(() => setState({ status: 'blocked' }));
    setState({ status: 'opening' });
    const store = await openStore(await services.openSqlConnection());
    await recoverInterruptedEntries(store);
    await loadOverview(store);
    followLanguageSetting(store);
    protectStoredWorlds(store);
    setState({ status: 'ready', store });
    purgeAbandonedWorlds(store).catch((error: unknown) =>
      console.error('Purging abandoned worlds failed.', error),
    );
  }

  openDatabase().catch((error: unknown) => {
    setState({ status: 'failed', error });
    services.monitor.recordEvent({ type: 'crash', phase: 'startup', error: redactError(error) });
  });

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

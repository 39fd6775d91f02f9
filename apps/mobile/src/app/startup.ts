import type { Services } from '../data/services.ts';
import { EntryJournal } from '../data/store/entry-journal.ts';
import { observeSettings } from '../data/store/queries/device.ts';
import { fetchQueryValue, type LiveQuery } from '../data/store/queries/live-query.ts';
import {
  observeAllLists,
  observeAllListTotals,
  observeWorlds,
} from '../data/store/queries/worlds.ts';
import { openStore, type Store } from '../data/store/store.ts';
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

/** Loads what World List shows, so that the first frame is complete, and keeps it loaded. */
async function preloadOverview(store: Store) {
  const queries: LiveQuery<unknown>[] = [
    observeSettings(store),
    observeWorlds(store),
    observeAllLists(store),
    observeAllListTotals(store),
  ];
  for (const query of queries) query.subscribe(() => undefined);
  await Promise.all(queries.map(fetchQueryValue));
}

/** The journal is nearly always empty, so the code that replays it is not part of the first load. */
async function recoverInterruptedEntries(store: Store) {
  const entryJournal = new EntryJournal(journalStorage);
  if (entryJournal.listEntries().length === 0) return;
  const { replayJournal } = await import('../data/commands/replay-journal.ts');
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
    await preloadOverview(store);
    followLanguageSetting(store);
    protectStoredWorlds(store);
    setState({ status: 'ready', store });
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

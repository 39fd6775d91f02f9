import { distinctUntilChanged, map } from 'rxjs';
import type { Setting } from '../database/rows.ts';
import type { Transaction } from '../database/transaction.ts';
import type { Store } from '../store.ts';
import { shareQuery } from './live-query.ts';

export interface DeviceSettings {
  language: 'system' | 'en' | 'es';
  keepAwake: boolean;
  /** The signed-in user. Shared worlds of any other account are hidden. */
  accountId: string | null;
}

export const DEFAULT_SETTINGS: DeviceSettings = {
  language: 'system',
  keepAwake: false,
  accountId: null,
};

function mergeSettings(rows: readonly Setting[]): DeviceSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ name, value }) => [name, value])),
  };
}

export const observeSettings = shareQuery((store) =>
  store.tables.settings.observeRows({ worldId: null }).pipe(map(mergeSettings)),
);

export const observeAccountId = shareQuery((store) =>
  observeSettings(store).pipe(
    map(({ accountId }) => accountId),
    distinctUntilChanged(),
  ),
);

export async function fetchSettings(store: Store): Promise<DeviceSettings> {
  return mergeSettings(await store.tables.settings.fetchRows({ worldId: null }));
}

export function stageSettings(transaction: Transaction, changes: Partial<DeviceSettings>): void {
  for (const [name, value] of Object.entries(changes)) {
    transaction.putRow('settings', { id: name, worldId: null, name, value });
  }
}

export function updateSettings(store: Store, changes: Partial<DeviceSettings>): Promise<void> {
  return store.write((transaction) => stageSettings(transaction, changes));
}

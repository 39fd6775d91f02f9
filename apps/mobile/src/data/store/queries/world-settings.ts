import { distinctUntilChanged, map } from 'rxjs';
import type { Setting } from '../database/rows.ts';
import type { Transaction } from '../database/transaction.ts';
import type { Store } from '../store.ts';
import { shareQuery } from './live-query.ts';

/** A world, or one list of it. */
interface SettingScope {
  worldId: string;
  listId?: string;
}

const observeWorldSettings = shareQuery((store, worldId: string) =>
  store.tables.settings.observeRows({ worldId }),
);

/**
 * Declares a JSON value that this device keeps for each world or list, such as a remembered filter.
 * It is neither synced nor backed up, and it is deleted with its world. `name` must be unique.
 */
export function defineWorldSetting<Value>(name: string, defaultValue: Value) {
  const getSettingId = ({ worldId, listId }: SettingScope) => `${listId ?? worldId}/${name}`;

  const observeValue = (store: Store, scope: SettingScope) =>
    observeWorldSettings(store, scope.worldId).pipe(
      map((settings) => settings.find(({ id }) => id === getSettingId(scope))),
      distinctUntilChanged(),
      map((setting) => (setting ? (setting.value as Value) : defaultValue)),
    );

  const indexByWorldId = (rows: readonly Setting[]) =>
    new Map(rows.map(({ worldId, value }) => [worldId, value as Value]));

  /** The stored values by world id, for a setting that has no list. */
  const observeAllValues = shareQuery((store) =>
    store.tables.settings.observeRows({ name }).pipe(map(indexByWorldId)),
  );

  const fetchAllValues = async (store: Store) =>
    indexByWorldId(await store.tables.settings.fetchRows({ name }));

  const stageValue = (transaction: Transaction, scope: SettingScope, value: Value) =>
    transaction.putRow('settings', {
      id: getSettingId(scope),
      worldId: scope.worldId,
      name,
      value,
    });

  const saveValue = (store: Store, scope: SettingScope, value: Value) =>
    store.write((transaction) => stageValue(transaction, scope, value));

  return { observeValue, observeAllValues, fetchAllValues, stageValue, saveValue };
}

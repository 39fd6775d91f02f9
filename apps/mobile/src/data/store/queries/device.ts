import type { DeviceSettings } from '../database/rows.ts';
import type { Store } from '../store.ts';
import { deriveQuery, memoizeQuery } from './live-query.ts';
import { observeRows } from './table-queries.ts';

const SETTINGS_ID = 'device';

const DEFAULT_SETTINGS: DeviceSettings = {
  language: 'system',
  keepAwake: false,
  compactRows: false,
  accountId: null,
};

export const observeSettings = memoizeQuery((store) =>
  deriveQuery([observeRows(store, 'settings')], (rows): DeviceSettings => ({
    ...DEFAULT_SETTINGS,
    ...rows.get(SETTINGS_ID),
  })),
);

export function updateSettings(store: Store, changes: Partial<DeviceSettings>): Promise<void> {
  return store.write(async (transaction) => {
    const settings = await transaction.loadRow('settings', SETTINGS_ID);
    transaction.putCheckedRow('settings', { ...settings, ...changes, id: SETTINGS_ID });
  });
}

/** Favorites by item id. */
export const observeFavorites = memoizeQuery((store) => observeRows(store, 'favorites'));

export function toggleFavorite(store: Store, itemId: string): Promise<void> {
  return store.write(async (transaction) => {
    if (await transaction.loadRow('favorites', itemId)) transaction.deleteRow('favorites', itemId);
    else transaction.putCheckedRow('favorites', { id: itemId, addedAt: store.getTime() });
  });
}

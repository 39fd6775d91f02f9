import { PACKS } from '@village-planner/catalog/items';
import { combineLatest, distinctUntilChanged, switchMap } from 'rxjs';
import type { Store } from '../store.ts';
import { observeLists } from './lists.ts';
import { shareQuery } from './live-query.ts';
import { observeWorld } from './worlds.ts';

// ";" follows ":", so the range holds the ids of one namespace, and uses the index.
const IS_IN_NAMESPACE = `worldId = ?1 and itemId > value || ':' and itemId < value || ';'`;
const SELECT_USED_NAMESPACES = `select value from json_each(?2)
  where exists (select 1 from materialLines where ${IS_IN_NAMESPACE})
     or exists (select 1 from storageItems where ${IS_IN_NAMESPACE})
     or exists (select 1 from jobs where ${IS_IN_NAMESPACE})`;

async function fetchItemPackIds(store: Store, worldId: string, enabledPacks: readonly string[]) {
  const namespaces = JSON.stringify(PACKS.flatMap((pack) => pack.namespaces));
  const rows = await store.selectRows<{ value: string }>(SELECT_USED_NAMESPACES, [
    worldId,
    namespaces,
  ]);
  return PACKS.filter(
    (pack) =>
      enabledPacks.includes(pack.id) || rows.some(({ value }) => pack.namespaces.includes(value)),
  ).map(({ id }) => id);
}

/** The world's packs, and those that are off but whose items it still names. */
export const observeItemPackIds = shareQuery((store, worldId: string) =>
  // A new line changes its list's row, and a new job or item in Storage changes the world's.
  combineLatest([observeWorld(store, worldId), observeLists(store, worldId)]).pipe(
    switchMap(([world]) => fetchItemPackIds(store, worldId, world?.enabledPacks ?? [])),
    distinctUntilChanged((previous, current) => previous.join() === current.join()),
  ),
);

import { createCustomItemId } from '@village-planner/catalog/items';
import { createRowFilter } from '@village-planner/catalog/search';
import type { World } from '@village-planner/domain';
import { parseText } from '@village-planner/domain/validation';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useItemSearchIndex } from '../../data/catalog/search.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeCustomItemIds } from '../../data/store/queries/custom-items.ts';
import { observeSurplusLines } from '../../data/store/queries/lines.ts';
import { observeStorageItems } from '../../data/store/queries/storage.ts';
import { getNeededAmounts } from '../../features/storage/needed-amounts.ts';
import { observeOpenLines } from '../../features/storage/open-lines.ts';
import { useVillagePlan } from '../../features/plan/use-plan-progress.ts';
import { useLanguage } from '../../i18n/index.ts';
import type { TableSort } from '../../ui/index.ts';
import {
  listHeldItemIds,
  rankMatches,
  sortRows,
  sumSurplusByItem,
  type ColumnKey,
  type StorageRow,
} from './storage-rows.ts';

const MAX_CATALOG_MATCH_COUNT = 30;
const NAME_SORT = { key: 'name', direction: 'ascending' } as const;

export interface StorageView {
  query: string;
  sort: TableSort<ColumnKey> | null;
  /** The rows at the time of an entry. They keep their order, even with an amount of 0. */
  pinnedIds: readonly string[];
}

function useNeededAmounts(world: World): ReadonlyMap<string, number> {
  const lines = useQuery(observeOpenLines, world.id, null);
  const plan = useVillagePlan(world.id);
  return getNeededAmounts(lines ?? [], plan);
}

/** What is held and, for a `query`, also what could be added. Undefined while it loads. */
export function useStorageRows(world: World, { query, sort, pinnedIds }: StorageView) {
  const language = useLanguage();
  const catalog = useItemCatalog();
  const itemSearch = useItemSearchIndex();
  const items = useQuery(observeStorageItems, world.id);
  const surplusLines = useQuery(observeSurplusLines, world.id);
  const customItemIds = useQuery(observeCustomItemIds, world.id);
  const neededAmounts = useNeededAmounts(world);
  if (!catalog || !itemSearch || !items || !surplusLines || !customItemIds) return undefined;

  const collator = new Intl.Collator(language, { sensitivity: 'base', numeric: true });
  const itemsById = new Map(items.map((item) => [item.itemId, item]));
  const surplusAmounts = sumSurplusByItem(surplusLines);
  const createRow = (itemId: string): StorageRow => ({
    itemId,
    name: catalog.getName(itemId, language),
    stackSize: catalog.getStackSize(itemId),
    have: itemsById.get(itemId)?.have ?? 0,
    needed: neededAmounts.get(itemId) ?? 0,
    surplus: surplusAmounts.get(itemId) ?? 0,
    note: itemsById.get(itemId)?.note ?? '',
  });

  let rows = sortRows(listHeldItemIds(items, surplusAmounts).map(createRow), NAME_SORT, collator);
  let newCustomItemId: string | undefined;
  if (query.trim() !== '') {
    const matchesQuery = createRowFilter(query);
    const customRows = customItemIds.map(createRow);
    const matchingRows = [...rows, ...customRows].filter(({ itemId, name, note }) =>
      matchesQuery(catalog.findItem(itemId), `${name} ${note}`),
    );
    const catalogItems = itemSearch.search(query, { language, scope: world });
    const equalIds = new Set(itemSearch.findEqualNames(query).map(({ item }) => item.id));
    const hasEqualName = (itemId: string) =>
      equalIds.has(itemId) ||
      collator.compare(catalog.getName(itemId, language), query.trim()) === 0;
    const itemIds = rankMatches(
      matchingRows.map(({ itemId }) => itemId),
      catalogItems.slice(0, MAX_CATALOG_MATCH_COUNT).map(({ id }) => id),
      hasEqualName,
    );
    rows = itemIds.map(createRow);
    const name = parseText('customItemName', query);
    if (name.ok && !itemIds.some(hasEqualName)) newCustomItemId = createCustomItemId(name.value);
  }

  const pinnedIdSet = new Set(pinnedIds);
  const unpinnedRows = rows.filter(({ itemId }) => !pinnedIdSet.has(itemId));
  return {
    rows: [...pinnedIds.map(createRow), ...sortRows(unpinnedRows, sort, collator)],
    itemCount: items.filter(({ have }) => have > 0).length,
    newCustomItemId,
    createRow,
  };
}

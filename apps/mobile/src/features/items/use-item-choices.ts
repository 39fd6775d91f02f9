import {
  createCustomItemId,
  findEqualCustomItemId,
  getItemPath,
} from '@village-planner/catalog/items';
import { createRowFilter } from '@village-planner/catalog/search';
import type { World } from '@village-planner/domain';
import { parseText } from '@village-planner/domain/validation';
import { useItemSearch } from '../../data/catalog/search.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeCustomItemIds } from '../../data/store/queries/custom-items.ts';

const MAX_CHOICE_COUNT = 200;

/**
 * The world's custom items and then the catalog's items that match `query`. The last id is `query`
 * as a new custom item, unless the world has one of that name. Undefined while loading.
 */
export function useItemChoices(query: string, world: World): string[] | undefined {
  const items = useItemSearch(query, world);
  const customItemIds = useQuery(observeCustomItemIds, world.id);
  if (!items || !customItemIds) return undefined;

  const catalogItemIds = items.slice(0, MAX_CHOICE_COUNT).map(({ id }) => id);
  const customName = parseText('customItemName', query);
  if (!customName.ok) return catalogItemIds;

  const newItemId = createCustomItemId(customName.value);
  const equalItemId = findEqualCustomItemId(newItemId, customItemIds);
  const matchesQuery = createRowFilter(query);
  const matchingIds = customItemIds.filter((id) => matchesQuery(undefined, getItemPath(id)));
  return equalItemId
    ? [...new Set([equalItemId, ...matchingIds, ...catalogItemIds])]
    : [...matchingIds, ...catalogItemIds, newItemId];
}

import { createCustomItemId, type CatalogScope } from '@village-planner/catalog/items';
import { parseText } from '@village-planner/domain/validation';
import { useItemSearch } from '../../data/catalog/search.ts';

const MAX_CHOICE_COUNT = 200;

/** The ids that best match `query` in `scope`, then `query` as a custom item. Undefined while loading. */
export function useItemChoices(query: string, scope: CatalogScope): string[] | undefined {
  const items = useItemSearch(query, scope);
  const customName = parseText('customItemName', query);
  const customItemIds = customName.ok ? [createCustomItemId(customName.value)] : [];
  return items && [...items.slice(0, MAX_CHOICE_COUNT).map(({ id }) => id), ...customItemIds];
}

import type { World } from '@village-planner/domain';
import { defer } from 'rxjs';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeFavorites } from '../../data/store/queries/favorites.ts';
import type { Store } from '../../data/store/store.ts';
import { useTranslation } from '../../i18n/index.ts';

const SCANNED_EVENT_COUNT = 200;
const MAX_RECENT_ITEM_COUNT = 12;

const COMMON_ITEM_IDS = [
  'cobblestone',
  'stone_bricks',
  'oak_log',
  'oak_planks',
  'spruce_planks',
  'glass',
  'sand',
  'torch',
  'lantern',
  'iron_ingot',
  'redstone',
  'chest',
].map((path) => `minecraft:${path}`);

/** Emits once, newest first, so that a friend's entry does not move the rows under a finger. */
function observeRecentItemIds(store: Store, worldId: string) {
  return defer(async () => {
    const events = await store.selectRows<{ itemId: string | null }>(
      'select itemId from activityEvents where worldId = ? order by "order" desc limit ?',
      [worldId, SCANNED_EVENT_COUNT],
    );
    return [...new Set(events.flatMap(({ itemId }) => itemId ?? []))].slice(
      0,
      MAX_RECENT_ITEM_COUNT,
    );
  });
}

/** The items to offer before anything is typed, each once. Undefined while loading. */
export function useSuggestedItems(world: World) {
  const { t } = useTranslation('worlds');
  const catalog = useItemCatalog();
  const favorites = useQuery(observeFavorites);
  const recentItemIds = useQuery(observeRecentItemIds, world.id);
  if (!catalog || !favorites || !recentItemIds) return undefined;

  const sections = [
    [t('suggestions.favorites'), favorites.map(({ id }) => id).reverse()],
    [t('suggestions.recent'), recentItemIds],
    [t('suggestions.common'), COMMON_ITEM_IDS],
  ] as const;
  const isUsable = (itemId: string) =>
    ['available', 'custom'].includes(catalog.getAvailability(itemId, world));

  const itemIds: string[] = [];
  const headingsByItemId = new Map<string, string>();
  for (const [heading, candidateIds] of sections) {
    const sectionIds = candidateIds.filter((id) => isUsable(id) && !itemIds.includes(id));
    if (sectionIds[0]) headingsByItemId.set(sectionIds[0], heading);
    itemIds.push(...sectionIds);
  }
  return { itemIds, headingsByItemId };
}

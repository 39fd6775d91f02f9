import type { MatchContext } from '@village-planner/catalog/material-lists';
import type { World } from '@village-planner/domain';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useItemSearchIndex } from '../../data/catalog/search.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observePlanChoices } from '../../data/store/queries/worlds.ts';

/** What the list reader needs to match names in `world`. Undefined while it loads. */
export function useMatchContext(world: World): MatchContext | undefined {
  const catalog = useItemCatalog();
  const itemSearch = useItemSearchIndex();
  const choiceRows = useQuery(observePlanChoices, world.id);
  if (!catalog || !itemSearch || !choiceRows) return undefined;
  const choices = new Map(
    choiceRows.flatMap(({ subject, choice }) =>
      choice === null ? [] : [[subject, choice] as const],
    ),
  );
  return { catalog, itemSearch, scope: world, choices };
}

import type { MatchContext } from '@village-planner/catalog/material-lists';
import { createPurposes, type Plan, type Purposes } from '@village-planner/catalog/planner';
import type { ItemLine, List, World } from '@village-planner/domain';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeCustomItemIds } from '../../data/store/queries/custom-items.ts';
import { observeLists } from '../../data/store/queries/lists.ts';
import { useMatchContext } from '../import/use-match-context.ts';
import { getNeededAmounts } from '../storage/needed-amounts.ts';
import { observeOpenLines } from '../storage/open-lines.ts';
import { useVillagePlan } from '../plan/use-plan-progress.ts';

export interface HaulContext extends MatchContext {
  lists: readonly List[];
  openLines: readonly ItemLine[];
  /** Raw materials, then the crafted items of open lines, each with the most missing first. */
  missingAmounts: ReadonlyMap<string, number>;
  /** Undefined until the world is planned. */
  purposes: Purposes | undefined;
}

function getMissingAmounts(openLines: readonly ItemLine[], plan: Plan): Map<string, number> {
  const materialAmounts = new Map(
    plan.materials.map(({ resourceId, amount }) => [resourceId, amount]),
  );
  const craftedLines = openLines.filter(({ itemId }) => !materialAmounts.has(itemId));
  return new Map(
    [materialAmounts, getNeededAmounts(craftedLines)].flatMap((amounts) =>
      [...amounts].filter(([, amount]) => amount > 0).sort(([, left], [, right]) => right - left),
    ),
  );
}

/** What reading and splitting a haul needs of `world`. Undefined while it loads. */
export function useHaulContext(world: World): HaulContext | undefined {
  const matchContext = useMatchContext(world);
  const lists = useQuery(observeLists, world.id);
  const openLines = useQuery(observeOpenLines, world.id, null);
  const customItemIds = useQuery(observeCustomItemIds, world.id);
  const plan = useVillagePlan(world.id);
  if (!matchContext || !lists || !openLines || !customItemIds) return undefined;
  // Empty until the plan arrives, which would otherwise reorder the suggestions on screen.
  const missingAmounts = plan ? getMissingAmounts(openLines, plan) : new Map<string, number>();
  const lineItemIds = openLines.map(({ itemId }) => itemId);
  return {
    ...matchContext,
    preferredItemIds: new Set([...missingAmounts.keys(), ...lineItemIds, ...customItemIds]),
    lists,
    openLines,
    missingAmounts,
    purposes: plan && createPurposes(plan),
  };
}

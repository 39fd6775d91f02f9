import type { MatchContext } from '@village-planner/catalog/material-lists';
import { createPurposes, type Plan, type Purposes } from '@village-planner/catalog/planner';
import { getRemaining, type ItemLine, type List, type World } from '@village-planner/domain';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeCustomItemIds } from '../../data/store/queries/custom-items.ts';
import { observeLists } from '../../data/store/queries/lists.ts';
import { useMatchContext } from '../import/use-match-context.ts';
import { observeOpenLines } from '../storage/open-lines.ts';
import { useVillagePlan } from '../plan/use-plan-progress.ts';

export interface HaulContext extends MatchContext {
  lists: readonly List[];
  openLines: readonly ItemLine[];
  /** Raw materials, then the items of open lines, each with the most missing first. */
  neededIds: readonly string[];
  /** Undefined until the world is planned. */
  purposes: Purposes | undefined;
}

function listNeededIds(openLines: readonly ItemLine[], plan: Plan): string[] {
  const materialIds = plan.materials
    .filter(({ amount }) => amount > 0)
    .sort((left, right) => right.amount - left.amount)
    .map(({ resourceId }) => resourceId);
  const lineItemIds = [...openLines]
    .sort((left, right) => getRemaining(right) - getRemaining(left))
    .map(({ itemId }) => itemId);
  return [...new Set([...materialIds, ...lineItemIds])];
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
  const neededIds = plan ? listNeededIds(openLines, plan) : [];
  return {
    ...matchContext,
    preferredItemIds: new Set([...neededIds, ...customItemIds]),
    lists,
    openLines,
    neededIds,
    purposes: plan && createPurposes(plan),
  };
}

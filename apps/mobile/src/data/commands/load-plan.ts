import { createPlan, getGoalStockChanges, type Plan } from '@village-planner/catalog/planner';
import { loadRecipeBook, type RecipeBook } from '@village-planner/catalog/recipes';
import {
  OpRefusedError,
  type Craft,
  type MaterialLine,
  type PlanChoice,
  type StorageItem,
} from '@village-planner/domain';
import { observeMaterialLines } from '../store/queries/lines.ts';
import { fetchQueryValue } from '../store/queries/live-query.ts';
import { observeStorageItems } from '../store/queries/storage.ts';
import { observePlanChoices, observeWorlds } from '../store/queries/worlds.ts';
import type { Store } from '../store/store.ts';

type PlanInputs = [
  book: RecipeBook,
  lines: MaterialLine[],
  stocks: StorageItem[],
  choices: PlanChoice[],
  preferStonecutter: boolean,
];

let cached: { inputs: PlanInputs; plan: Plan } | undefined;

/** Remembers the last plan, so that an entry reuses the plan that is on screen. */
export function getPlan(...inputs: PlanInputs): Plan {
  if (!cached?.inputs.every((input, index) => input === inputs[index])) {
    const [book, goals, stocks, choices, preferStonecutter] = inputs;
    cached = {
      inputs,
      plan: createPlan(book, { goals, stocks, choices, preferStonecutter }, cached?.plan),
    };
  }
  return cached.plan;
}

/** Inside a write, the plan reflects every earlier write. */
export async function loadPlan(store: Store, worldId: string, listId: string): Promise<Plan> {
  const world = (await fetchQueryValue(observeWorlds(store))).find(({ id }) => id === worldId);
  if (!world) throw new OpRefusedError('GONE');
  return getPlan(
    await loadRecipeBook(world),
    await fetchQueryValue(observeMaterialLines(store, listId)),
    await fetchQueryValue(observeStorageItems(store, worldId)),
    await fetchQueryValue(observePlanChoices(store, worldId)),
    world.preferStonecutter,
  );
}

/**
 * The stock that a change of `haveDelta` in a goal line uses up. Call it inside the write that logs
 * the entry. It loads no recipes while Storage is empty.
 */
export async function loadStockChanges(
  store: Store,
  worldId: string,
  listId: string,
  itemId: string,
  haveDelta: number,
): Promise<Craft['changes']> {
  if (haveDelta <= 0) return [];
  const stocks = await fetchQueryValue(observeStorageItems(store, worldId));
  if (!stocks.some((stock) => stock.have > 0)) return [];
  return getGoalStockChanges(await loadPlan(store, worldId, listId), itemId, haveDelta);
}

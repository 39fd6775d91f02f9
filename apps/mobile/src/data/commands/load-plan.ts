import { createPlan, getGoalStockChanges, type Plan } from '@village-planner/catalog/planner';
import { loadRecipeBook, type RecipeBook } from '@village-planner/catalog/recipes';
import {
  OpRefusedError,
  type MaterialLine,
  type PlanChoice,
  type Stock,
  type StockChange,
} from '@village-planner/domain';
import { listLiveLines, observeMaterialLines, observeStocks } from '../store/queries/lines.ts';
import { fetchQueryValue } from '../store/queries/live-query.ts';
import type { RowsById } from '../store/queries/rows-by-id.ts';
import { observePlanChoices, observeWorlds } from '../store/queries/worlds.ts';
import type { Store } from '../store/store.ts';

type PlanInputs = [
  book: RecipeBook,
  lines: RowsById<MaterialLine>,
  stocks: RowsById<Stock>,
  choices: RowsById<PlanChoice>,
  preferStonecutter: boolean,
];

let cached: { inputs: PlanInputs; goals: MaterialLine[]; plan: Plan } | undefined;

/** Remembers the last plan, so that an entry reuses the plan that is on screen. */
export function getPlan(...inputs: PlanInputs): Plan {
  if (!cached?.inputs.every((input, index) => input === inputs[index])) {
    const [book, lines, stocks, choices, preferStonecutter] = inputs;
    const request = {
      // Sorted, so that every device of a shared world derives the same plan.
      goals: lines === cached?.inputs[1] ? cached.goals : listLiveLines(lines),
      stocks: [...stocks.values()],
      choices: [...choices.values()],
      preferStonecutter,
    };
    cached = { inputs, goals: request.goals, plan: createPlan(book, request, cached?.plan) };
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
    await fetchQueryValue(observeStocks(store, listId)),
    await fetchQueryValue(observePlanChoices(store, worldId)),
    world.preferStonecutter,
  );
}

/**
 * The stock that a change of `haveDelta` in a goal line uses up. Call it inside the write that logs
 * the entry. It loads no recipes while the list has no stock.
 */
export async function loadStockChanges(
  store: Store,
  worldId: string,
  listId: string,
  itemId: string,
  haveDelta: number,
): Promise<StockChange[]> {
  if (haveDelta <= 0) return [];
  const stocks = await fetchQueryValue(observeStocks(store, listId));
  if (![...stocks.values()].some((stock) => stock.have > 0)) return [];
  return getGoalStockChanges(await loadPlan(store, worldId, listId), itemId, haveDelta);
}

import {
  createLogOp,
  getHaveAfterEntry,
  type LogEntry,
  type OpInput,
} from '@village-planner/domain';
import { createTestWorld } from '../../../../domain/src/test-support/test-world.ts';
import type { RecipeBook } from '../../recipes/index.ts';
import {
  createPlan,
  createPlanLogOps,
  getGoalStockChanges,
  type PlanChoiceEntry,
  type PlanLogTarget,
} from '../index.ts';
import { expandId, indexAmounts, type Amounts } from './plans.ts';

/** A number is a Collected entry. */
function toEntry(entry: LogEntry | number): LogEntry {
  return typeof entry === 'number' ? { mode: 'collected', amount: entry } : entry;
}

/** A list whose entries go through the real reducer. */
export async function createTestList(
  book: RecipeBook,
  goals: Amounts,
  stock: Amounts = {},
  choices: readonly PlanChoiceEntry[] = [],
) {
  const world = await createTestWorld();
  for (const [id, amount] of Object.entries(goals)) {
    await world.apply('line.add', { itemId: expandId(id), amount });
  }
  for (const [id, amount] of Object.entries(stock)) {
    await world.apply('stock.collect', { itemId: expandId(id), amount });
  }

  const getPlan = () =>
    createPlan(book, {
      goals: world.listRows('materialLines'),
      stocks: world.listRows('stocks'),
      choices,
    });

  /** Resolves with the ids of the ops. */
  async function applyOps(ops: OpInput[]): Promise<string[]> {
    const opIds = [];
    for (const { kind, args } of ops) {
      const { opId, outcome } = await world.apply(kind, args);
      if (outcome.status === 'refused') throw new Error(`${kind} was refused: ${outcome.reason}`);
      opIds.push(opId);
    }
    return opIds;
  }

  return {
    getPlan,
    getGather: () => indexAmounts(getPlan().materials),
    getLineHave: (id: string) => world.getLine(expandId(id)).have,
    getStock: () =>
      indexAmounts(
        world.listRows('stocks').map(({ itemId, have }) => ({ resourceId: itemId, amount: have })),
      ),
    logRow: (kind: PlanLogTarget['kind'], id: string, entry: LogEntry | number) =>
      applyOps(
        createPlanLogOps(getPlan(), world.listId, { kind, itemId: expandId(id) }, toEntry(entry)),
      ),
    logGoal(id: string, entry: LogEntry | number) {
      const line = world.getLine(expandId(id));
      const rise = getHaveAfterEntry(line, toEntry(entry)) - line.have;
      const stockChanges = getGoalStockChanges(getPlan(), line.itemId, rise);
      return applyOps([createLogOp('line', line, toEntry(entry), stockChanges)]);
    },
    undoOps: (opIds: string[]) => applyOps(opIds.map((opId) => ({ kind: 'undo', args: { opId } }))),
  };
}

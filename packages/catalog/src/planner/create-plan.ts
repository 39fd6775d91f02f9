import { isItemId, type RecipeBook } from '../recipes/index.ts';
import { FUEL_ITEM_ID, getBurnedStockAmount } from './fuel.ts';
import type { PlanGraph, ResourceNode } from './graph/nodes.ts';
import { getStockedItemIds, Solver } from './solver.ts';
import { allocateStock, getLeftoverAmount, getRequiredAmount } from './stock-allocation.ts';
import type { FuelRequirement, Plan, PlanRequest, Requirement, ResourceAmount } from './types.ts';

function getMaterialRequirement(resource: ResourceNode): Requirement {
  const requiredAmount = getRequiredAmount(resource);
  const amount = Math.max(requiredAmount - resource.stockAmount, 0);
  return { resourceId: resource.id, amount, requiredAmount };
}

function getToolRequirement(resource: ResourceNode): Requirement {
  const amount = resource.toolAmount - allocateStock(resource).toolAmount;
  return { resourceId: resource.id, amount, requiredAmount: resource.toolAmount };
}

function getFuelRequirement(graph: PlanGraph, runCount: number): FuelRequirement | null {
  const fuel = graph.resources.get(FUEL_ITEM_ID);
  if (!fuel) return null;
  const requiredAmount = fuel.fuelAmount + getBurnedStockAmount(fuel);
  if (requiredAmount === 0) return null;
  return {
    resourceId: fuel.id,
    amount: fuel.fuelAmount - allocateStock(fuel).fuelAmount,
    requiredAmount,
    runCount,
  };
}

function listLeftovers(resources: readonly ResourceNode[]): ResourceAmount[] {
  const leftovers: ResourceAmount[] = [];
  for (const resource of resources) {
    const amount = getLeftoverAmount(resource);
    if (amount > 0) leftovers.push({ resourceId: resource.id, amount });
  }
  return leftovers;
}

const solverByPlan = new WeakMap<Plan, Solver>();

/**
 * Works out what to gather and what to craft for what the goals still lack. `previousPlan` does not
 * affect the result; it saves selecting recipes again when only amounts have changed, and
 * keeps its `steps` array when only the amounts of gathered resources have.
 */
export function createPlan(book: RecipeBook, request: PlanRequest, previousPlan?: Plan): Plan {
  const previousSolver = previousPlan && solverByPlan.get(previousPlan);
  const solver = previousSolver?.canSolve(book, request)
    ? previousSolver
    : new Solver(book, request);
  const graph = solver.solveGraph(request);
  const { schedule } = solver;
  const requirements = schedule.gatheredResources
    .map(getMaterialRequirement)
    .filter(({ requiredAmount }) => requiredAmount > 0);
  const plan = {
    materials: requirements.filter(({ resourceId }) => isItemId(resourceId)),
    substances: requirements.filter(({ resourceId }) => !isItemId(resourceId)),
    fuel: getFuelRequirement(graph, schedule.fuelRunCount),
    tools: schedule.toolResources.map(getToolRequirement),
    stationItemIds: schedule.stationItemIds,
    stockedItemIds: [...getStockedItemIds(request)],
    steps: schedule.steps,
    leftovers: listLeftovers(schedule.surplusResources),
    get graph() {
      return solver.solveGraph(request);
    },
  };
  solverByPlan.set(plan, solver);
  return plan;
}

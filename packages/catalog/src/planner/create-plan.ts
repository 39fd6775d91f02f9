import { isItemId, type RecipeBook } from '../recipes/index.ts';
import { createPlanStep } from './describe-step.ts';
import { FUEL_ITEM_ID } from './fuel.ts';
import { getDemand, type PlanGraph, type ResourceNode } from './graph/nodes.ts';
import { getTotalProduced } from './run-counts.ts';
import { Solver } from './solver.ts';
import { allocateStock, getRequiredAmount } from './stock-allocation.ts';
import type {
  FuelRequirement,
  Plan,
  PlanRequest,
  PlanStep,
  Requirement,
  ResourceAmount,
} from './types.ts';

function getMaterialRequirement(resource: ResourceNode): Requirement {
  const requiredAmount = getRequiredAmount(resource);
  const amount = Math.max(requiredAmount - resource.stockAmount, 0);
  return { resourceId: resource.id, amount, requiredAmount };
}

function getToolRequirement(resource: ResourceNode): Requirement {
  const amount = resource.toolAmount - allocateStock(resource).toolAmount;
  return { resourceId: resource.id, amount, requiredAmount: resource.toolAmount };
}

function getFuelRequirement(graph: PlanGraph): FuelRequirement | null {
  const fuel = graph.resources.get(FUEL_ITEM_ID);
  if (!fuel || fuel.fuelAmount === 0) return null;
  return {
    resourceId: fuel.id,
    amount: fuel.fuelAmount - allocateStock(fuel).fuelAmount,
    requiredAmount: fuel.fuelAmount,
    runCount: graph.steps
      .filter((step) => step.recipe.process.usesFuel)
      .reduce((sum, step) => sum + step.runCount, 0),
  };
}

function getLeftoverAmount(resource: ResourceNode): number {
  const demand = getDemand(resource);
  const initialAmount = resource.producer
    ? Math.min(resource.stockAmount, demand)
    : getRequiredAmount(resource);
  return initialAmount + getTotalProduced(resource) - demand;
}

function listLeftovers(resources: readonly ResourceNode[]): ResourceAmount[] {
  const leftovers: ResourceAmount[] = [];
  for (const resource of resources) {
    const amount = getLeftoverAmount(resource);
    if (amount > 0) leftovers.push({ resourceId: resource.id, amount });
  }
  return leftovers;
}

function listStationItemIds(steps: readonly PlanStep[]): string[] {
  const processes = new Set(steps.map((step) => step.recipe.process));
  return [...new Set([...processes].flatMap((process) => process.stationItemIds))];
}

const solverByPlan = new WeakMap<Plan, Solver>();

/**
 * Works out what to gather and what to craft for what the goals still lack. `previousPlan` does not
 * affect the result; it saves selecting recipes again when only amounts have changed.
 */
export function createPlan(book: RecipeBook, request: PlanRequest, previousPlan?: Plan): Plan {
  const previousSolver = previousPlan && solverByPlan.get(previousPlan);
  const solver = previousSolver?.canSolve(book, request)
    ? previousSolver
    : new Solver(book, request);
  const graph = solver.solveGraph(request);
  const resources = [...graph.resources.values()];
  const requirements = resources
    .filter((resource) => resource.isUsed && !resource.producer)
    .map(getMaterialRequirement)
    .filter(({ requiredAmount }) => requiredAmount > 0);
  const steps = graph.steps.filter((step) => step.runCount > 0).map(createPlanStep);
  const plan = {
    materials: requirements.filter(({ resourceId }) => isItemId(resourceId)),
    substances: requirements.filter(({ resourceId }) => !isItemId(resourceId)),
    fuel: getFuelRequirement(graph),
    tools: resources.filter((resource) => resource.toolAmount > 0).map(getToolRequirement),
    stationItemIds: listStationItemIds(steps),
    steps,
    leftovers: listLeftovers(resources),
    get graph() {
      return solver.solveGraph(request);
    },
  };
  solverByPlan.set(plan, solver);
  return plan;
}

import type { Craft } from '@village-planner/domain';
import { getRunCount, hasChanceYield, isItemId } from '../recipes/index.ts';
import { burnsGatheredFuel, FUEL_ITEM_ID, getFuelAmount } from './fuel.ts';
import {
  getDemand,
  getProducedAmount,
  type OutputEdge,
  type PlanGraph,
  type ResourceNode,
  type StepNode,
} from './graph/nodes.ts';
import { getRequiredOutputAmount } from './run-counts.ts';
import { getConsumableStock, getRequiredAmount } from './stock-allocation.ts';
import type { Plan } from './types.ts';

export type StockChange = Craft['changes'][number];

/** What one log entry does to one resource. */
interface ResourceUsage {
  /** The demand that stock covers. */
  usedAmount: number;
  /** The demand that stock does not cover, which the resource's producer is assumed to have made. */
  missingAmount: number;
  /** Leftovers, by-products and containers that the entry leaves behind. */
  addedAmount: number;
}

class UsageTable {
  readonly usageByResource = new Map<ResourceNode, ResourceUsage>();
  /** Last step first. */
  readonly runCountByStep = new Map<StepNode, number>();

  getUsage(resource: ResourceNode): ResourceUsage {
    let usage = this.usageByResource.get(resource);
    if (!usage) {
      usage = { usedAmount: 0, missingAmount: 0, addedAmount: 0 };
      this.usageByResource.set(resource, usage);
    }
    return usage;
  }

  getMissingAmount(resource: ResourceNode): number {
    return this.usageByResource.get(resource)?.missingAmount ?? 0;
  }

  getRunCount(step: StepNode): number {
    return this.runCountByStep.get(step) ?? 0;
  }

  /** Takes up to `amount`, including the stock that covers tools and fuel. */
  takeStock(resource: ResourceNode, amount: number): void {
    const usage = this.getUsage(resource);
    usage.usedAmount += Math.min(amount, resource.stockAmount - usage.usedAmount);
  }

  addDemand(resource: ResourceNode, amount: number): void {
    const usage = this.getUsage(resource);
    const availableAmount = Math.max(getConsumableStock(resource) - usage.usedAmount, 0);
    const takenAmount = Math.min(amount, availableAmount);
    usage.usedAmount += takenAmount;
    usage.missingAmount += amount - takenAmount;
  }

  listStockChanges(): StockChange[] {
    return [...this.usageByResource]
      .map(([{ id }, usage]) => ({ itemId: id, delta: usage.addedAmount - usage.usedAmount }))
      .filter(({ delta }) => delta !== 0);
  }
}

/** False for a substance and for a chance output, whose real amount the entry does not tell. */
function isStockable({ step, resource }: OutputEdge): boolean {
  return isItemId(resource.id) && !hasChanceYield(step.recipe, resource.id);
}

function listProducts(step: StepNode): OutputEdge[] {
  return step.outputs.filter(({ resource }) => resource.producer === step);
}

/** The whole runs that make what is missing. Their surplus goes to stock. */
function getWholeRunCount(table: UsageTable, step: StepNode): number {
  return Math.max(
    ...listProducts(step).map(({ resource, yieldPerRun }) =>
      getRunCount(table.getMissingAmount(resource), yieldPerRun),
    ),
  );
}

/**
 * The runs that leave the plan once what is missing has been made. Without a surplus in stock,
 * rounding every entry up would use more inputs for four entries of 1 than for one entry of 4.
 */
function getCompletedRunCount(table: UsageTable, step: StepNode): number {
  let runCountBefore = 0;
  let runCountAfter = 0;
  for (const output of listProducts(step)) {
    const { resource, yieldPerRun } = output;
    const madeAmount = table.getMissingAmount(resource);
    const amountBefore = Math.max(getRequiredOutputAmount(output), madeAmount);
    runCountBefore = Math.max(runCountBefore, getRunCount(amountBefore, yieldPerRun));
    runCountAfter = Math.max(runCountAfter, getRunCount(amountBefore - madeAmount, yieldPerRun));
  }
  return runCountBefore - runCountAfter;
}

function consumeContainers(table: UsageTable, step: StepNode): void {
  if (!step.containerLoop) return;
  const { containerInput, emptyingInputs } = step.containerLoop;
  const emptiedAmount = emptyingInputs.reduce(
    (sum, input) => sum + input.amountPerRun * table.getRunCount(input.step),
    0,
  );
  const netFilledAmount = table.getRunCount(step) - emptiedAmount;
  if (netFilledAmount <= 0) {
    // 30 logged fillings may be 3 buckets used 10 times, so no more return than the plan can use.
    const { resource: container } = containerInput;
    const usableAmount =
      getDemand(container) + Math.max(...emptyingInputs.map((input) => input.amountPerRun));
    table.getUsage(container).addedAmount += Math.min(-netFilledAmount, usableAmount);
    return;
  }
  // Containers that the plan lists as tools were not crafted from stock.
  const craftedAmount = Math.min(netFilledAmount, containerInput.consumedAmount);
  table.addDemand(containerInput.resource, craftedAmount);
  table.takeStock(containerInput.resource, netFilledAmount - craftedAmount);
}

function keepsSurplus(step: StepNode, loggedStep: StepNode | null): boolean {
  return step !== loggedStep && listProducts(step).every(isStockable);
}

/** The fuel that `steps` no longer need after the entry's runs. */
function getBurnedAmount(table: UsageTable, steps: readonly StepNode[]): number {
  return (
    getFuelAmount(steps, (step) => step.runCount) -
    getFuelAmount(steps, (step) => Math.max(step.runCount - table.getRunCount(step), 0))
  );
}

function consumeInputs(table: UsageTable, graph: PlanGraph, loggedStep: StepNode | null): void {
  const fuel = graph.resources.get(FUEL_ITEM_ID);
  for (const step of [...graph.steps].reverse()) {
    if (step === fuel?.producer) {
      const furnaceSteps = graph.steps.filter(({ fuelInput }) => fuelInput);
      table.addDemand(fuel, getBurnedAmount(table, furnaceSteps));
    }
    const isRun = step.outputs.some(
      ({ resource }) => resource.producer === step && table.getMissingAmount(resource) > 0,
    );
    if (isRun) {
      const runCount = keepsSurplus(step, loggedStep)
        ? getWholeRunCount(table, step)
        : getCompletedRunCount(table, step);
      table.runCountByStep.set(step, runCount);
      for (const input of step.inputs) {
        if (input === step.containerLoop?.containerInput) continue;
        table.addDemand(input.resource, runCount * input.amountPerRun);
      }
    }
    consumeContainers(table, step);
  }
}

/** A step that used no stock adds none, because the player may have found or traded its product. */
function addSurplus(table: UsageTable, loggedStep: StepNode | null): void {
  const stockedSteps = new Set<StepNode | null>();
  for (const [step, runCount] of [...table.runCountByStep].reverse()) {
    const hasUsedStock = step.inputs.some(
      ({ resource }) =>
        table.getUsage(resource).usedAmount > 0 || stockedSteps.has(resource.producer),
    );
    if (!hasUsedStock && step !== loggedStep) continue;
    stockedSteps.add(step);
    for (const { resource, yieldPerRun } of step.outputs.filter(isStockable)) {
      if (resource.producer === step && !keepsSurplus(step, loggedStep)) continue;
      const usage = table.getUsage(resource);
      const producedAmount = getProducedAmount(runCount, yieldPerRun);
      const consumedAmount = Math.min(producedAmount, usage.missingAmount);
      usage.missingAmount -= consumedAmount;
      usage.addedAmount += producedAmount - consumedAmount;
    }
  }
}

/** Burns stock and the entry's own surplus, except what goals, ingredients and tools need. */
function consumeGatheredFuel(table: UsageTable, graph: PlanGraph): void {
  const fuel = graph.resources.get(FUEL_ITEM_ID);
  if (!fuel) return;
  const burnedAmount = getBurnedAmount(table, graph.steps.filter(burnsGatheredFuel));
  const usage = table.getUsage(fuel);
  const spareAmount =
    Math.max(fuel.stockAmount - getRequiredAmount(fuel) - fuel.toolAmount, 0) +
    Math.min(usage.addedAmount, fuel.surplusFuelAmount);
  const remainingAmount = fuel.stockAmount + usage.addedAmount - usage.usedAmount;
  usage.usedAmount += Math.min(burnedAmount, spareAmount, remainingAmount);
}

function completeUsage(table: UsageTable, graph: PlanGraph, loggedStep: StepNode | null) {
  consumeInputs(table, graph, loggedStep);
  addSurplus(table, loggedStep);
  consumeGatheredFuel(table, graph);
  return table.listStockChanges();
}

/** The stock changes that go with a rise of `amount` in the goal line of `itemId`. */
export function getGoalStockChanges(plan: Plan, itemId: string, amount: number): StockChange[] {
  const resource = plan.graph.resources.get(itemId);
  if (!resource || amount <= 0) return [];
  // The item's own stock moves to the line, except what steps, tools and fuel need of it.
  const reservedAmount = resource.consumedAmount + resource.toolAmount + resource.fuelAmount;
  const movedAmount = Math.min(Math.max(resource.stockAmount - reservedAmount, 0), amount);
  const table = new UsageTable();
  table.takeStock(resource, movedAmount);
  table.getUsage(resource).missingAmount = amount - movedAmount;
  return completeUsage(table, plan.graph, null);
}

/** The changes to other items' stock that go with having crafted `amount` of `itemId`. */
export function getStepStockChanges(plan: Plan, itemId: string, amount: number): StockChange[] {
  const resource = plan.graph.resources.get(itemId);
  if (!resource || amount <= 0) return [];
  const table = new UsageTable();
  table.getUsage(resource).missingAmount = amount;
  return completeUsage(table, plan.graph, resource.producer).filter(
    (change) => change.itemId !== itemId,
  );
}

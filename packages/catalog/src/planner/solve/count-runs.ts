import { getRunCount, type Fraction, type Ingredient } from '../../recipes/index.ts';
import { isStorable } from '../graph/order-nodes.ts';
import { findProducer } from '../graph/resources.ts';
import { FUEL_ITEM_ID } from '../graph/selection.ts';
import type { RecipeGraph, RecipeNode } from '../graph/types.ts';
import { addAmount, getInputAmount, getProducedAmount, sumBy, sumHeld } from './amounts.ts';
import { Balances, getShortfall, type Balance } from './balances.ts';
import { FUEL_INGREDIENT, getFuelTicks, sumFuelAmounts } from './fuel.ts';
import type { Amounts, Plan, PlanStep, ResourceAmount } from './types.ts';

export interface Problem {
  readonly graph: RecipeGraph;
  readonly demand: readonly ResourceAmount[];
  readonly spare: Amounts;
  /** What lines hold also serves as tools. */
  readonly linesByItemId: Plan['linesByItemId'];
  readonly forStationId: string | undefined;
}

/** Lowers a balance by using other spare items, just before its runs are counted. */
type Substitute = (balance: Balance, yieldPerRun: Fraction) => void;

export interface Tally extends Problem {
  readonly balances: Balances;
  readonly steps: PlanStep[];
  readonly fuelTicksByProcessId: Map<string, number>;
}

function addDemand(balance: Balance, amount: number): void {
  balance.demandAmount += amount;
  balance.requiredAmount += amount;
}

function allowSubstitutes(balance: Balance, ingredient: Ingredient, amount: number): void {
  balance.amountByIngredient ??= new Map();
  addAmount(balance.amountByIngredient, ingredient, amount);
}

function allowRefills(
  balance: Balance,
  { inputs }: RecipeNode,
  containerId: string,
  amount: number,
): void {
  const fullCount = sumBy(inputs, (input) =>
    input.containerId === containerId ? input.amount : 0,
  );
  balance.containerId = containerId;
  balance.containerCount = Math.max(balance.containerCount, fullCount);
  balance.refilledAmount += amount;
}

function addInputs({ balances }: Tally, node: RecipeNode, runCount: number): void {
  for (const input of node.inputs) {
    const { ingredient, containerId } = input;
    const amount = getInputAmount(input, runCount);
    const balance = balances.getOrCreate(input.resource);
    addDemand(balance, amount);
    if (ingredient.members.length > 1 && !input.returnedPerRun)
      allowSubstitutes(balance, ingredient, amount);
    if (containerId !== undefined) allowRefills(balance, node, containerId, amount);
  }
}

/** Any member that the group holds will do, and so will one that a line gets before `node` runs. */
function addTools(
  { graph, balances, spare, linesByItemId }: Tally,
  node: RecipeNode,
): ResourceAmount[] {
  function getLineAmount(itemId: string): number {
    const lines = linesByItemId.get(itemId);
    if (!lines) return 0;
    const producer = findProducer(graph, itemId);
    const isInTime = !producer || graph.nodes.indexOf(producer) < graph.nodes.indexOf(node);
    return sumHeld(lines) + (isInTime ? (balances.get(itemId)?.goalAmount ?? 0) : 0);
  }
  return node.tools.map(({ resourceId, ingredient, amount }) => {
    const isHeld = (itemId: string) => (spare.get(itemId) ?? 0) + getLineAmount(itemId) >= amount;
    const heldIds = [resourceId, ...ingredient.members].filter(isHeld);
    const unconsumedId = heldIds.find((itemId) => findProducer(graph, itemId) === undefined);
    const toolId = unconsumedId ?? heldIds[0] ?? resourceId;
    const balance = balances.getOrCreateById(toolId);
    balance.toolAmount = Math.max(balance.toolAmount, amount - getLineAmount(toolId));
    return { resourceId: toolId, amount };
  });
}

/**
 * A filling whose container comes back uses none up: the containers in circulation are tools.
 * Returns how many of the `runCount` fillings of `filledItem` are of that kind.
 */
function addRefills({ balances }: Tally, filledItem: Balance, runCount: number): number {
  const { containerId, refilledAmount } = filledItem;
  if (containerId === undefined || refilledAmount === 0) return 0;
  const refillCount = Math.min(runCount, refilledAmount);
  const spareFilledAmount = refilledAmount - refillCount;
  const container = balances.getOrCreateById(containerId);
  addDemand(container, -refillCount);
  container.toolAmount = Math.max(
    container.toolAmount,
    filledItem.containerCount - spareFilledAmount,
  );
  return refillCount;
}

function addOutputs({ balances }: Tally, node: RecipeNode, step: PlanStep): void {
  for (const output of node.outputs) {
    const balance = balances.getOrCreate(output.resource);
    if (output.resource.producer === node) balance.step = step;
    else if (isStorable(output) && !step.isImplied) balance.hasByProduct = true;
    else continue;
    const producedAmount = getProducedAmount(step.runCount, output.yieldPerRun);
    balance.requiredAmount = Math.max(balance.requiredAmount - producedAmount, 0);
  }
}

function addStep(tally: Tally, node: RecipeNode, substitute: Substitute | undefined): void {
  const { recipe, inputs, tools, outputs } = node;
  let runCount = 0;
  let product: Balance | undefined;
  let productAmount = 0;
  let makesSubstance = false;
  for (const { resource, yieldPerRun } of outputs) {
    if (resource.producer !== node) continue;
    const balance = tally.balances.getOrCreate(resource);
    substitute?.(balance, yieldPerRun);
    balance.craftedAmount = getShortfall(balance);
    const outputRunCount = getRunCount(balance.craftedAmount, yieldPerRun);
    if (outputRunCount > 0 && !resource.isItem) makesSubstance = true;
    if (outputRunCount <= runCount) continue;
    runCount = outputRunCount;
    product = balance;
    productAmount = getProducedAmount(runCount, yieldPerRun);
  }
  if (!product) return;

  addInputs(tally, node, runCount);
  const refillCount = addRefills(tally, product, runCount);
  const step: PlanStep = {
    recipe,
    runCount,
    productId: product.resource.id,
    productAmount,
    refillCount,
    isImplied: makesSubstance || refillCount === runCount,
    forStationId: tally.forStationId,
    inputs,
    outputs,
    tools: tools.length > 0 ? addTools(tally, node) : tools,
  };
  tally.steps.push(step);
  addOutputs(tally, node, step);
  if (recipe.process.usesFuel) {
    addAmount(tally.fuelTicksByProcessId, recipe.process.id, getFuelTicks(recipe, runCount));
  }
}

/** Visits the recipes last to first, so that all demand for a resource is summed before it is rounded. */
export function countRuns(problem: Problem, substitute?: Substitute): Tally {
  const { graph, demand, spare } = problem;
  const balances = new Balances(graph);
  const tally: Tally = { ...problem, balances, steps: [], fuelTicksByProcessId: new Map() };
  for (const [itemId, amount] of spare) {
    if (graph.resources.has(itemId)) balances.getOrCreateById(itemId).spareAmount = amount;
  }
  for (const { resourceId, amount } of demand) {
    const balance = balances.getOrCreateById(resourceId);
    balance.goalAmount += amount;
    addDemand(balance, amount);
  }
  for (const node of [...graph.nodes].reverse()) addStep(tally, node, substitute);
  tally.steps.reverse();

  const fuel = balances.getOrCreateById(FUEL_ITEM_ID);
  const fuelAmount = sumFuelAmounts(tally.fuelTicksByProcessId);
  addDemand(fuel, fuelAmount);
  if (fuelAmount > 0) allowSubstitutes(fuel, FUEL_INGREDIENT, fuelAmount);
  return tally;
}

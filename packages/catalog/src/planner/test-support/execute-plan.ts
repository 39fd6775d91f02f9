import type { Recipe, RecipeBook } from '../../recipes/index.ts';
import { describeStep, type Plan, type PlanRequest, type PlanStep } from '../index.ts';

/** A plan as plain instructions. The executor below shares no arithmetic with the planner. */
export interface Instructions {
  readonly supplies: ReadonlyMap<string, number>;
  readonly goalAmounts: ReadonlyMap<string, number>;
  /** Part of the supplies. Only a step that refills containers may take them. */
  readonly toolAmounts: ReadonlyMap<string, number>;
  /** The supplied coal that may only be burned. Coal that steps yield may be burned too. */
  readonly fuelAmount: number;
  readonly steps: readonly Instruction[];
}

interface Instruction {
  readonly recipe: Recipe;
  readonly runCount: number;
  readonly consumedPerRun: ReadonlyMap<string, number>;
  readonly keptAmounts: ReadonlyMap<string, number>;
  /** Set for a step that runs only when another step lacks its product. */
  readonly onDemandProductId: string | null;
}

const COAL_ID = 'minecraft:coal';
const TICKS_PER_COAL: Record<string, number> = {
  'minecraft:blasting': 800,
  'minecraft:smoking': 800,
};

function addAmount(amounts: Map<string, number>, id: string, amount: number): void {
  amounts.set(id, (amounts.get(id) ?? 0) + amount);
}

function sumAmounts(entries: readonly (readonly [string, number])[]): Map<string, number> {
  const amounts = new Map<string, number>();
  for (const [id, amount] of entries) addAmount(amounts, id, amount);
  return amounts;
}

function sumInputs(plan: Plan, { index, recipe }: PlanStep, isKept: boolean): Map<string, number> {
  const { inputs = [], tools = [] } = plan.graph.steps[index] ?? {};
  return sumAmounts(
    recipe.inputs
      .filter((input) => input.isKept === isKept)
      .map((input) => {
        const edge = [...inputs, ...tools].find(({ recipeInputs }) => recipeInputs.includes(input));
        if (!edge || !input.ingredient.members.includes(edge.resource.id)) {
          throw new Error(`${recipe.id} has no valid member for ${input.ingredient.key}.`);
        }
        return [edge.resource.id, input.amount];
      }),
  );
}

export function createInstructions(plan: Plan, request: PlanRequest): Instructions {
  const gathered = [...plan.materials, ...plan.substances, ...plan.tools];
  if (plan.fuel) gathered.push(plan.fuel);
  return {
    supplies: sumAmounts([
      ...gathered.map(({ resourceId, amount }) => [resourceId, amount] as const),
      ...(request.stocks ?? []).map(({ itemId, have }) => [itemId, have] as const),
    ]),
    goalAmounts: sumAmounts(
      request.goals.map((goal) => [goal.itemId, Math.max(goal.target - goal.have, 0)]),
    ),
    toolAmounts: sumAmounts(plan.tools.map((tool) => [tool.resourceId, tool.requiredAmount])),
    fuelAmount: plan.fuel?.requiredAmount ?? 0,
    steps: plan.steps.map((step) => ({
      recipe: step.recipe,
      runCount: step.runCount,
      consumedPerRun: sumInputs(plan, step, false),
      keptAmounts: sumInputs(plan, step, true),
      onDemandProductId: describeStep(plan, step).refillsContainers ? step.productId : null,
    })),
  };
}

/** The expected amount of `resourceId` after `runCount` runs, rounded down. */
function getTotalYield(recipe: Recipe, resourceId: string, runCount: number): number {
  let numerator = 0n;
  let denominator = 1n;
  for (const { amount, chance } of recipe.outputs.filter((o) => o.resourceId === resourceId)) {
    const outputNumerator = BigInt(amount) * BigInt(chance.numerator);
    numerator = numerator * BigInt(chance.denominator) + outputNumerator * denominator;
    denominator *= BigInt(chance.denominator);
  }
  return Number((numerator * BigInt(runCount)) / denominator);
}

/** True when a run gives back all that it takes of `resourceId`, as in template copying. */
function isSelfSustaining({ recipe, consumedPerRun }: Instruction, resourceId: string): boolean {
  return getTotalYield(recipe, resourceId, 1) >= (consumedPerRun.get(resourceId) ?? 0);
}

/** The coal that the furnaces burn, rounded up for each process. */
function getBurnedAmount(ticksByProcessId: ReadonlyMap<string, number>): number {
  let amount = 0;
  for (const [processId, ticks] of ticksByProcessId) {
    amount += Math.ceil(ticks / (TICKS_PER_COAL[processId] ?? 1600));
  }
  return amount;
}

/** Follows the instructions with an inventory. Returns the first shortage, or null on success. */
export function findShortage(book: RecipeBook, instructions: Instructions): string | null {
  const inventory = new Map(instructions.supplies);
  const completedRunCounts = new Map<Instruction, number>();
  let burnedAmount = 0;
  const getAmount = (id: string) => inventory.get(id) ?? 0;
  const getUnburnedAmount = (id: string) =>
    id === COAL_ID ? Math.max(instructions.fuelAmount - burnedAmount, 0) : 0;
  const getFreeAmount = (id: string) =>
    getAmount(id) - (instructions.toolAmounts.get(id) ?? 0) - getUnburnedAmount(id);
  const getRemainingRunCount = (step: Instruction) =>
    step.runCount - (completedRunCounts.get(step) ?? 0);

  function applyRuns(step: Instruction, runCount: number): void {
    for (const [id, amount] of step.consumedPerRun) {
      addAmount(inventory, id, -amount * runCount);
      const containerId = book.getReturnedContainer(step.recipe, id);
      if (containerId) addAmount(inventory, containerId, amount * runCount);
    }
    const countBefore = completedRunCounts.get(step) ?? 0;
    for (const id of new Set(step.recipe.outputs.map((output) => output.resourceId))) {
      addAmount(inventory, id, getTotalYield(step.recipe, id, countBefore + runCount));
      addAmount(inventory, id, -getTotalYield(step.recipe, id, countBefore));
    }
    completedRunCounts.set(step, countBefore + runCount);
  }

  function runStep(step: Instruction, runCount: number): string | null {
    const getUsableAmount = step.onDemandProductId ? getAmount : getFreeAmount;
    for (let pendingCount = runCount; pendingCount > 0;) {
      let batchSize = pendingCount;
      for (const [id, amount] of step.consumedPerRun) {
        const filling = instructions.steps.find((other) => other.onDemandProductId === id);
        if (filling) {
          const missingAmount = amount - getUsableAmount(id);
          runStep(filling, Math.min(missingAmount, getRemainingRunCount(filling)));
        }
      }
      for (const [id, amount] of step.consumedPerRun) {
        const usableAmount = getUsableAmount(id);
        if (usableAmount < amount && !isSelfSustaining(step, id))
          return `${step.recipe.id} lacks ${id}`;
        if (getAmount(id) < amount) return `${step.recipe.id} lacks its first ${id}`;
        batchSize = Math.min(batchSize, Math.max(Math.floor(usableAmount / amount), 1));
      }
      for (const [id, amount] of step.keptAmounts) {
        if (getAmount(id) < amount) return `${step.recipe.id} lacks the tool ${id}`;
      }
      applyRuns(step, batchSize);
      pendingCount -= batchSize;
    }
    return null;
  }

  function getBurnableAmount(): number {
    let amount = instructions.fuelAmount;
    for (const [{ recipe }, runCount] of completedRunCounts) {
      amount += getTotalYield(recipe, COAL_ID, runCount);
    }
    return amount;
  }

  const ticksByProcessId = new Map<string, number>();
  const orderedSteps = [
    ...instructions.steps.filter((step) => step.onDemandProductId === null),
    ...instructions.steps.filter((step) => step.onDemandProductId !== null),
  ];
  for (const step of orderedSteps) {
    const { process, durationTicks } = step.recipe;
    if (process.usesFuel) {
      addAmount(ticksByProcessId, process.id, step.runCount * (durationTicks ?? NaN));
      const totalAmount = getBurnedAmount(ticksByProcessId);
      addAmount(inventory, COAL_ID, burnedAmount - totalAmount);
      burnedAmount = totalAmount;
      const hasFuel = burnedAmount <= getBurnableAmount() && getFreeAmount(COAL_ID) >= 0;
      if (!hasFuel) return `${step.recipe.id} lacks fuel`;
    }
    const shortage = runStep(step, getRemainingRunCount(step));
    if (shortage) return shortage;
  }
  for (const id of new Set([...inventory.keys(), ...instructions.goalAmounts.keys()])) {
    const isEnough = getFreeAmount(id) >= (instructions.goalAmounts.get(id) ?? 0);
    if (!isEnough) return `The result lacks ${id}`;
  }
  return null;
}

import { listStepTotals } from '../index.ts';

const FUEL_IDS = ['minecraft:coal', 'minecraft:charcoal'];
const BURN_RATES = { 'minecraft:blasting': 2, 'minecraft:smoking': 2 };

function addAmount(amounts, id, amount) {
  amounts.set(id, (amounts.get(id) ?? 0) + amount);
}

function sumAmounts(entries) {
  const amounts = new Map();
  for (const [id, amount] of entries) addAmount(amounts, id, amount);
  return amounts;
}

/** A plan as plain instructions. The executor below shares no arithmetic with the planner. */
export function createInstructions(plan, { lines, spare = [] }) {
  const toEntry = ({ resourceId, amount }) => [resourceId, amount];
  return {
    supplies: sumAmounts([...[...plan.materials, ...plan.substances].map(toEntry), ...spare]),
    lineAmounts: sumAmounts(
      lines.map(({ itemId, have, target }) => [itemId, Math.min(have, target)]),
    ),
    toolAmounts: sumAmounts(
      plan.materials.map(({ resourceId, toolAmount }) => [resourceId, toolAmount]),
    ),
    goalAmounts: sumAmounts(
      lines.map(({ itemId, have, target }) => [itemId, Math.max(target - have, 0)]),
    ),
    steps: listStepTotals(plan).map(
      ({ step: { recipe, runCount, refillCount, productId, forStationId }, inputs }) => ({
        forStationId,
        recipe,
        runCount,
        refillCount,
        productId,
        inputAmounts: sumAmounts(inputs.map(toEntry)),
      }),
    ),
  };
}

/** The expected amount of `resourceId` after `runCount` runs, rounded down. */
function getTotalYield(recipe, resourceId, runCount) {
  let numerator = 0n;
  let denominator = 1n;
  for (const { amount, chance } of recipe.outputs.filter((o) => o.resourceId === resourceId)) {
    const outputNumerator = BigInt(amount) * BigInt(chance.numerator);
    numerator = numerator * BigInt(chance.denominator) + outputNumerator * denominator;
    denominator *= BigInt(chance.denominator);
  }
  return Number((numerator * BigInt(runCount)) / denominator);
}

/** Follows the instructions with an inventory. Returns the first shortage, or null on success. */
export function findShortage(book, { supplies, lineAmounts, toolAmounts, goalAmounts, steps }) {
  const inventory = new Map(supplies);
  const allowances = new Map(steps.map((step) => [step, new Map(step.inputAmounts)]));
  const completedCounts = new Map();
  const ticksByFurnace = new Map();
  const refills = steps.filter((step) => step.refillCount > 0);
  const shortages = [];
  const getAmount = (id) => inventory.get(id) ?? 0;
  const getFreeAmount = (id) => getAmount(id) - (toolAmounts.get(id) ?? 0);
  const getRemainingCount = (step) => step.runCount - (completedCounts.get(step) ?? 0);

  function checkFuel(getUsableAmount) {
    let amount = FUEL_IDS.reduce((sum, id) => sum + getUsableAmount(id), 0);
    for (const ticks of ticksByFurnace.values()) amount -= Math.ceil(ticks / 1600);
    if (amount < 0) shortages.push('The furnaces lack fuel');
  }

  function refillContainers(id, amount) {
    const refill = refills.find((step) => step.productId === id && getRemainingCount(step) > 0);
    if (refill) runStep(refill, Math.min(amount, getRemainingCount(refill)));
  }

  /** Takes only members of the ingredient, and of each no more than the plan says. */
  function takeInput(step, { ingredient }, totalAmount) {
    const allowance = allowances.get(step);
    let remainingAmount = totalAmount;
    for (const id of ingredient.members.filter((member) => allowance.get(member) > 0)) {
      const amount = Math.min(remainingAmount, allowance.get(id));
      refillContainers(id, amount - getFreeAmount(id));
      if (getAmount(id) < amount) shortages.push(`${step.recipe.id} lacks ${id}`);
      addAmount(inventory, id, -amount);
      addAmount(allowance, id, -amount);
      remainingAmount -= amount;
    }
    if (remainingAmount > 0)
      shortages.push(`${step.recipe.id} has no member for ${ingredient.key}`);
  }

  function runBatch(step, runCount) {
    const { recipe } = step;
    const allowanceBefore = new Map(allowances.get(step));
    const countBefore = completedCounts.get(step) ?? 0;
    const copies = [];
    // An exact ingredient has the first claim on an item that a tag also accepts.
    for (const input of recipe.inputs.toSorted(
      (left, right) => left.ingredient.members.length - right.ingredient.members.length,
    )) {
      const { members } = input.ingredient;
      const copiedId = members.find(
        (id) =>
          !step.inputAmounts.has(id) &&
          members.length === 1 &&
          getTotalYield(recipe, id, 1) >= input.amount,
      );
      if (input.isKept) members.forEach((id) => refillContainers(id, input.amount - getAmount(id)));
      if (!input.isKept && !copiedId) takeInput(step, input, input.amount * runCount);
      else if (!members.some((id) => getAmount(id) + (lineAmounts.get(id) ?? 0) >= input.amount)) {
        shortages.push(`${recipe.id} lacks the tool ${input.ingredient.key}`);
      }
      if (copiedId && !input.isKept) copies.push([copiedId, input.amount * runCount]);
    }
    for (const [id, amount] of copies) addAmount(inventory, id, -amount);
    for (const [id, amount] of allowanceBefore) {
      const containerId = book.getReturnedContainer(recipe, id);
      if (containerId) addAmount(inventory, containerId, amount - allowances.get(step).get(id));
    }
    for (const id of new Set(recipe.outputs.map((output) => output.resourceId))) {
      addAmount(
        inventory,
        id,
        getTotalYield(recipe, id, countBefore + runCount) - getTotalYield(recipe, id, countBefore),
      );
    }
    completedCounts.set(step, countBefore + runCount);
  }

  function runStep(step, runCount) {
    if (runCount <= 0) return;
    const { process, durationTicks, outputs } = step.recipe;
    if (process.usesFuel) {
      // The furnace goes out while a station that comes first is made.
      addAmount(
        ticksByFurnace,
        `${process.id} ${step.forStationId}`,
        runCount * durationTicks * (BURN_RATES[process.id] ?? 1),
      );
      checkFuel(getAmount);
    }
    const circulatingIds = [
      ...refills.map(({ productId }) => productId),
      ...outputs.map(({ resourceId }) => resourceId),
    ];
    const batchSize = circulatingIds.some((id) => step.inputAmounts.has(id)) ? 1 : runCount;
    for (let count = 0; count < runCount && shortages.length === 0; count += batchSize)
      runBatch(step, batchSize);
  }

  for (const step of steps) runStep(step, step.runCount - step.refillCount);
  for (const step of refills) runStep(step, getRemainingCount(step));
  const getSurplus = (id) => getFreeAmount(id) - (goalAmounts.get(id) ?? 0);
  for (const id of [...goalAmounts.keys(), ...toolAmounts.keys()]) {
    if (getSurplus(id) < 0) shortages.push(`The result lacks ${id}`);
  }
  checkFuel(getSurplus);
  return shortages[0] ?? null;
}

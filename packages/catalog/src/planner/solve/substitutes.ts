import { getRunCount, type Fraction, type Ingredient } from '../../recipes/index.ts';
import type { PlanSettings, Resource } from '../graph/types.ts';
import { getProducedAmount, mergeAmounts, sumBy } from './amounts.ts';
import { getShortfall, type Balance } from './balances.ts';
import type { Tally } from './count-runs.ts';
import type { ResourceAmount, Substitution } from './types.ts';
import { UnusedItems } from './unused-items.ts';

function getUnusedAmounts({ spare, balances }: Tally): Map<string, number> {
  const amounts = new Map<string, number>();
  for (const [itemId, spareAmount] of spare) {
    const { demandAmount = 0, toolAmount = 0 } = balances.get(itemId) ?? {};
    const amount = spareAmount - demandAmount - toolAmount;
    if (amount > 0) amounts.set(itemId, amount);
  }
  return amounts;
}

/** Stripped logs and wood blocks are kept for their own wood's logs, where those are too few. */
function reserveLogs({ book }: PlanSettings, { balances }: Tally, unusedItems: UnusedItems) {
  const reservesByLog = new Map<Resource, ResourceAmount[]>();
  for (const itemId of unusedItems.formIds) {
    const logs = balances.get(book.defaults.findWood(itemId) ?? '');
    const ingredients = [...(logs?.amountByIngredient?.keys() ?? [])];
    if (!logs || !ingredients.some(({ members }) => members.includes(itemId))) continue;
    const reserves = reservesByLog.get(logs.resource) ?? [];
    const maxAmount = getShortfall(logs) - sumBy(reserves, ({ amount }) => amount);
    const amount = unusedItems.takeItem(itemId, maxAmount);
    reservesByLog.set(logs.resource, [...reserves, { resourceId: itemId, amount }]);
  }
  return reservesByLog;
}

/**
 * `plainTally` used spare items only as they are. What it left unused covers shortfalls in a second
 * count: as another member of a tag, or in another form.
 */
export function createSubstitutes(settings: PlanSettings, plainTally: Tally) {
  const unusedAmounts = getUnusedAmounts(plainTally);
  const unusedItems = new UnusedItems(settings, unusedAmounts);
  const neededSpare = new Map(
    [...plainTally.spare].map(([itemId, amount]) => [
      itemId,
      amount - (unusedAmounts.get(itemId) ?? 0),
    ]),
  );
  const convertibleResources = new Set(
    [...unusedItems.formIds].map((itemId) => plainTally.graph.resources.get(itemId)),
  );
  const reservesByLog = reserveLogs(settings, plainTally, unusedItems);
  const substitutions: Substitution[] = [];

  /** Other woods are cut only when the spare items of the selected wood are too few. */
  function hasEnoughWood(itemId: string): boolean {
    const balance = plainTally.balances.get(itemId);
    if (!balance || settings.book.defaults.findWood(itemId) === undefined) return false;
    const step = plainTally.balances.get(itemId)?.step;
    return step
      ? step.inputs.every((input) => hasEnoughWood(input.resourceId))
      : getShortfall(balance) === 0;
  }

  function takeOtherMembers(resourceId: string, ingredient: Ingredient, maxAmount: number) {
    const memberIds = ingredient.members.filter(
      (memberId) => unusedItems.mayProvide(memberId) && memberId !== resourceId,
    );
    if (memberIds.length === 0) return [];
    const sources: ResourceAmount[] = [];
    let remainingAmount = maxAmount;
    function takeEach(takeMember: (memberId: string, maxAmount: number) => number): void {
      for (const memberId of memberIds) {
        if (remainingAmount === 0) return;
        const amount = takeMember(memberId, remainingAmount);
        if (amount > 0) sources.push({ resourceId: memberId, amount });
        remainingAmount -= amount;
      }
    }
    takeEach((memberId, amount) => unusedItems.takeItem(memberId, amount));
    if (!hasEnoughWood(resourceId))
      takeEach((memberId, amount) => unusedItems.takeAnyForm(memberId, amount));
    return mergeAmounts(sources);
  }

  function substituteMembers(balance: Balance, yieldPerRun: Fraction): void {
    const { amountByIngredient } = balance;
    // A by-product may already cover the steps that would accept another member.
    if (!amountByIngredient || balance.hasByProduct) return;
    const resourceId = balance.resource.id;
    const tagAmount = sumBy(amountByIngredient.values(), (amount) => amount);
    const exactAmount = Math.max(getShortfall(balance) - tagAmount, 0);
    const unavoidableAmount = getProducedAmount(getRunCount(exactAmount, yieldPerRun), yieldPerRun);
    // The narrowest tag has the first claim. Of equal ones that is the fuel, which was added last.
    const tagAmounts = [...amountByIngredient]
      .reverse()
      .sort(([left], [right]) => left.members.length - right.members.length);
    for (const [ingredient, amount] of tagAmounts) {
      const maxAmount = Math.min(amount, getShortfall(balance) - unavoidableAmount);
      if (maxAmount <= 0) return;
      const sources = takeOtherMembers(resourceId, ingredient, maxAmount);
      if (sources.length === 0) continue;
      const takenAmount = sumBy(sources, (source) => source.amount);
      balance.demandAmount -= takenAmount;
      balance.requiredAmount -= takenAmount;
      balance.refilledAmount = Math.max(balance.refilledAmount - takenAmount, 0);
      sources.push({ resourceId, amount: amount - takenAmount });
      substitutions.push({ resourceId, ingredient, sources });
    }
  }

  function substitute(balance: Balance, yieldPerRun: Fraction): void {
    const { resource, spareAmount } = balance;
    if (spareAmount > 0 && resource.producer) {
      // A step that is counted later may keep the item, which then cannot replace a run.
      const { toolAmount } = plainTally.balances.getOrCreate(resource);
      balance.toolAmount = Math.max(balance.toolAmount, Math.min(toolAmount, spareAmount));
    }
    reservesByLog
      .get(resource)
      ?.forEach(({ resourceId, amount }) => unusedItems.returnItem(resourceId, amount));
    substituteMembers(balance, yieldPerRun);
    if (!convertibleResources.has(resource)) return;
    // The inputs of the resource's own recipe are used through that recipe's step.
    const inputIds = resource.producer?.inputs[0]?.ingredient.members;
    balance.requiredAmount -= unusedItems.takeAnyForm(resource.id, getShortfall(balance), inputIds);
  }

  return { neededSpare, substitute, substitutions, conversions: unusedItems.conversions };
}

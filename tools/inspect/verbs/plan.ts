import {
  createPlan,
  getReadyRunCount,
  listLeftovers,
  listStations,
  listStepTotals,
  type Material,
  type ResourceAmount,
} from '@village-planner/catalog/planner';
import { loadRecipeBook } from '@village-planner/catalog/recipes';
import { LIMITS } from '@village-planner/domain';
import { chooseGameVersion, requireItem, type Verb } from '../verb.ts';

/** Parses `ITEM=COUNT` arguments. The counts of a repeated item are summed. */
function parseCounts(pairs: readonly string[], maxCount: number): Map<string, number> {
  const countByItemId = new Map<string, number>();
  for (const pair of pairs) {
    const [, name, digits] = /^(.+)=(\d+)$/.exec(pair) ?? [];
    if (name === undefined)
      throw new Error(`Expected ITEM=COUNT with a whole COUNT, got "${pair}".`);
    const { id } = requireItem(name);
    const count = (countByItemId.get(id) ?? 0) + Number(digits);
    if (count > maxCount) throw new Error(`The count of ${id} must be at most ${maxCount}.`);
    countByItemId.set(id, count);
  }
  return countByItemId;
}

function indexAmounts(entries: readonly ResourceAmount[]): Record<string, number> {
  return Object.fromEntries(
    entries
      .filter(({ amount }) => amount > 0)
      .map(({ resourceId, amount }) => [resourceId, amount]),
  );
}

/** What is missing of an item for each use. Stock covers recipes first, then tools, then fuel. */
function splitMaterial({ resourceId, amount, toolAmount, fuelAmount }: Material) {
  const burnedAmount = Math.min(amount, fuelAmount);
  const keptAmount = Math.min(amount - burnedAmount, toolAmount);
  return {
    consumed: { resourceId, amount: amount - burnedAmount - keptAmount },
    kept: { resourceId, amount: keptAmount },
    burned: { resourceId, amount: burnedAmount },
  };
}

export const verb: Verb = {
  usage: 'plan ITEM=COUNT… [--stock ITEM=COUNT]… [--stonecutter]',
  options: { stock: { type: 'string', multiple: true }, stonecutter: { type: 'boolean' } },
  async run({ positionals, options, scope }) {
    if (positionals.length === 0) throw new Error('Expected at least one ITEM=COUNT.');
    const targets = parseCounts(positionals, LIMITS.amount);
    const stock = parseCounts([options.stock ?? []].flat().map(String), LIMITS.total);
    const gameVersion = chooseGameVersion(scope, [...targets.keys(), ...stock.keys()]);
    const plan = createPlan(await loadRecipeBook({ ...scope, gameVersion }), {
      lines: [...targets].map(([itemId, target]) => ({ listId: '', itemId, target, have: 0 })),
      spare: stock,
      preferStonecutter: options.stonecutter === true,
    });
    const materials = plan.materials.map(splitMaterial);
    return {
      gather: indexAmounts(materials.map(({ consumed }) => consumed)),
      steps: listStepTotals(plan).map(({ step, inputs, outputs }) => ({
        recipe: step.recipe.id,
        process: step.recipe.process.id,
        runs: step.runCount,
        readyRuns: getReadyRunCount(plan, step),
        inputs: indexAmounts(inputs),
        tools: indexAmounts(step.tools),
        outputs: { [step.productId]: step.productAmount, ...indexAmounts(outputs) },
      })),
      tools: indexAmounts(materials.map(({ kept }) => kept)),
      fuel: indexAmounts(materials.map(({ burned }) => burned)),
      leftovers: indexAmounts(listLeftovers(plan)),
      substances: indexAmounts(plan.substances),
      stations: listStations(plan).map(({ itemId }) => itemId),
    };
  },
};

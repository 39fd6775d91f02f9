import { createPlan, describeStep, type ResourceAmount } from '@village-planner/catalog/planner';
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

export const verb: Verb = {
  usage: 'plan ITEM=COUNT… [--stock ITEM=COUNT]… [--stonecutter]',
  options: { stock: { type: 'string', multiple: true }, stonecutter: { type: 'boolean' } },
  async run({ positionals, options, scope }) {
    if (positionals.length === 0) throw new Error('Expected at least one ITEM=COUNT.');
    const targets = parseCounts(positionals, LIMITS.amount);
    const stock = parseCounts([options.stock ?? []].flat().map(String), LIMITS.total);
    const gameVersion = chooseGameVersion(scope, [...targets.keys(), ...stock.keys()]);
    const plan = createPlan(await loadRecipeBook({ ...scope, gameVersion }), {
      goals: [...targets].map(([itemId, target]) => ({ itemId, target, have: 0 })),
      stocks: [...stock].map(([itemId, have]) => ({ itemId, have })),
      preferStonecutter: options.stonecutter === true,
    });
    return {
      gather: indexAmounts(plan.materials),
      steps: plan.steps.map((step) => {
        const details = describeStep(plan, step);
        return {
          recipe: step.recipe.id,
          process: step.recipe.process.id,
          runs: step.runCount,
          readyRuns: details.readyRunCount,
          inputs: indexAmounts(details.inputs),
          tools: indexAmounts(details.tools),
          outputs: { [step.productId]: step.productAmount, ...indexAmounts(details.byProducts) },
        };
      }),
      tools: indexAmounts(plan.tools),
      fuel: indexAmounts(plan.fuel ? [plan.fuel] : []),
      leftovers: indexAmounts(plan.leftovers),
      substances: indexAmounts(plan.substances),
      stations: plan.stationItemIds,
    };
  },
};

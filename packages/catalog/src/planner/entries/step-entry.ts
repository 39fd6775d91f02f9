import { createCraftOps, distributeAmount, type OpInput } from '@village-planner/domain';
import { getRunCount, isItemId } from '../../recipes/index.ts';
import { getInputAmount, getProducedAmount } from '../solve/amounts.ts';
import { getStage } from '../solve/inventory.ts';
import type { Plan, PlanStep, ResourceAmount } from '../solve/types.ts';
import { CraftTrace, getUsedAmount } from './craft-trace.ts';

/** An amount that only the player knows. `amount` is the likely one. */
export interface ChanceOutput extends ResourceAmount {
  /** `remainder`: what is left of an input that runs may give back. */
  readonly role: 'product' | 'byProduct' | 'remainder';
}

/** The runs that make `amount` of the step's product. */
export function getStepRunCount({ outputs, productId }: PlanStep, amount: number): number {
  const product = outputs.find(({ resourceId }) => resourceId === productId);
  return product ? getRunCount(amount, product.yieldPerRun) : 0;
}

/** What `runCount` runs make of the step's product. With a chance, the likely amount. */
export function getStepYield({ outputs, productId }: PlanStep, runCount: number): number {
  const { numerator = 0, denominator = 1 } =
    outputs.find(({ resourceId }) => resourceId === productId)?.yieldPerRun ?? {};
  return Math.ceil((runCount * numerator) / denominator);
}

/** What to ask before `runCount` runs are logged. Empty for a step without a chance. */
export function listChanceOutputs(step: PlanStep, runCount: number): ChanceOutput[] {
  const outputs = step.outputs
    .filter(({ resourceId, hasChance }) => hasChance && isItemId(resourceId))
    .map(({ resourceId, yieldPerRun }): ChanceOutput =>
      resourceId === step.productId
        ? { resourceId, role: 'product', amount: getStepYield(step, runCount) }
        : { resourceId, role: 'byProduct', amount: getProducedAmount(runCount, yieldPerRun) },
    );
  const remainders = step.inputs
    .filter((input) => input.returnedPerRun && isItemId(input.resourceId))
    .map((input): ChanceOutput => ({
      resourceId: input.resourceId,
      role: 'remainder',
      amount: getInputAmount(input, runCount) - getUsedAmount(step, input, runCount),
    }));
  return [...outputs, ...remainders];
}

/** The parts of a station that is made first go to Storage, even when a line lacks the same item. */
function listFilledLines({ graph, linesByItemId }: Plan, { forStationId, productId }: PlanStep) {
  const stationGraph = graph.stationGraphs.find(({ stationId }) => stationId === forStationId);
  const isStationPart = stationGraph && !stationGraph.goalIds.includes(productId);
  return isStationPart ? [] : (linesByItemId.get(productId) ?? []);
}

/**
 * The ops for `runCount` runs of a step. `outputAmounts` holds the player's answers to
 * `listChanceOutputs` by item id; an omitted one is the likely amount.
 */
export function createStepOps(
  plan: Plan,
  step: PlanStep,
  runCount: number,
  outputAmounts: Readonly<Record<string, number>> = {},
): OpInput[] {
  if (runCount <= 0) return [];
  const trace = new CraftTrace(plan.graph.settings.book, getStage(plan, step));
  const { inventory } = trace;
  trace.useInputs(step, runCount);
  trace.burnFuel(step, runCount);

  const amountById = new Map(
    step.outputs.map(({ resourceId, yieldPerRun }) => [
      resourceId,
      getProducedAmount(runCount, yieldPerRun),
    ]),
  );
  for (const { resourceId, role, amount: likelyAmount } of listChanceOutputs(step, runCount)) {
    const amount = outputAmounts[resourceId] ?? likelyAmount;
    // The likely remainder of an input was never taken.
    amountById.set(resourceId, role === 'remainder' ? amount - likelyAmount : amount);
  }
  for (const [resourceId, amount] of amountById) {
    if (resourceId !== step.productId) inventory.addResource(resourceId, amount);
  }
  const shares = distributeAmount(amountById.get(step.productId) ?? 0, listFilledLines(plan, step));
  return createCraftOps(step.productId, shares, trace.listChanges());
}

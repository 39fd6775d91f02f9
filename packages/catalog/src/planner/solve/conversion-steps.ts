import { listOutputs } from '../graph/create-node.ts';
import type { Tally } from './count-runs.ts';
import type { PlanStep, Schedule } from './types.ts';
import type { ConversionRuns } from './unused-items.ts';

function createStep({ forStationId }: Tally, conversion: ConversionRuns): PlanStep {
  const { recipe, runCount, productId, inputId, inputAmount, outputAmount } = conversion;
  const ingredient = { key: inputId, members: [inputId] as const };
  return {
    recipe,
    runCount,
    productId,
    productAmount: runCount * outputAmount,
    refillCount: 0,
    isImplied: false,
    forStationId,
    inputs: [
      {
        resourceId: inputId,
        ingredient,
        amount: inputAmount,
        containerId: undefined,
        returnedPerRun: undefined,
      },
    ],
    outputs: listOutputs(recipe),
    tools: [],
  };
}

/** Puts the conversions first. One that repeats a step of `tally` is merged with that step. */
export function addConversionSteps(
  tally: Tally,
  conversionRuns: readonly ConversionRuns[],
): Pick<Schedule, 'steps' | 'conversions'> {
  const { balances } = tally;
  if (conversionRuns.length === 0) return { steps: tally.steps, conversions: [] };

  const laterSteps = new Set(tally.steps);
  const conversions: PlanStep[] = [];
  const firstSteps = conversionRuns.map((runs) => {
    const conversion = createStep(tally, runs);
    const step = balances.get(runs.productId)?.step;
    if (step?.recipe !== runs.recipe || step.inputs[0]?.resourceId !== runs.inputId) {
      conversions.push(conversion);
      return conversion;
    }
    const mergedStep = {
      ...step,
      runCount: step.runCount + conversion.runCount,
      productAmount: step.productAmount + conversion.productAmount,
    };
    laterSteps.delete(step);
    balances.getOrCreateById(step.productId).step = mergedStep;
    return mergedStep;
  });

  const steps: PlanStep[] = [];
  const visitedSteps = new Set<PlanStep>();
  function addAfterSuppliers(step: PlanStep | undefined): void {
    if (!step || visitedSteps.has(step)) return;
    visitedSteps.add(step);
    laterSteps.delete(step);
    for (const { resourceId } of step.inputs) {
      conversions.filter(({ productId }) => productId === resourceId).forEach(addAfterSuppliers);
      addAfterSuppliers(balances.get(resourceId)?.step);
    }
    steps.push(step);
  }
  firstSteps.forEach(addAfterSuppliers);
  return { steps: [...steps, ...laterSteps], conversions };
}

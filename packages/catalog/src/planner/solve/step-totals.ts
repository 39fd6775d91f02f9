import type { RecipeBook } from '../../recipes/index.ts';
import { listOutputs } from '../graph/create-node.ts';
import { addAmount, getProducedAmount, mergeAmounts } from './amounts.ts';
import { Inventory } from './inventory.ts';
import type { PlanStep, ResourceAmount, Stage } from './types.ts';

/** Everything that goes into and comes out of all runs of a step, containers included. */
export interface StepTotals {
  readonly step: PlanStep;
  readonly inputs: readonly ResourceAmount[];
  readonly outputs: readonly ResourceAmount[];
}

export function listStageTotals(book: RecipeBook, stage: Stage): StepTotals[] {
  const inventory = new Inventory(stage);
  return stage.steps.map((step) => {
    const { recipe, runCount } = step;
    const inputs = mergeAmounts(
      step.inputs.flatMap((input) => inventory.takeInput(input, runCount * input.amount)),
    );
    const products = listOutputs(recipe).map(({ resourceId, yieldPerRun }) => ({
      resourceId,
      amount: getProducedAmount(
        runCount,
        step.outputs.find((output) => output.resourceId === resourceId)?.yieldPerRun ?? yieldPerRun,
      ),
    }));
    const containers = inputs.flatMap(({ resourceId, amount }) => {
      const containerId = book.getReturnedContainer(recipe, resourceId);
      return containerId === undefined ? [] : { resourceId: containerId, amount };
    });
    return { step, inputs, outputs: mergeAmounts([...products, ...containers]) };
  });
}

/** What `stages` use up, fuel included, and what they make. */
export function sumStageTotals(book: RecipeBook, stages: readonly Stage[]) {
  const consumedAmounts = new Map<string, number>();
  const producedAmounts = new Map<string, number>();
  for (const stage of stages) {
    const totals = listStageTotals(book, stage);
    for (const { resourceId, amount } of [
      ...totals.flatMap(({ inputs }) => inputs),
      ...stage.fuels,
    ]) {
      addAmount(consumedAmounts, resourceId, amount);
    }
    for (const { resourceId, amount } of totals.flatMap(({ outputs }) => outputs)) {
      addAmount(producedAmounts, resourceId, amount);
    }
  }
  return { consumedAmounts, producedAmounts };
}

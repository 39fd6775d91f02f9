import { isItemId, type LocalizedName } from '../../recipes/index.ts';
import { FUEL_ITEM_ID } from '../graph/selection.ts';
import { getInputAmount, getProducedAmount, sumBy } from '../solve/amounts.ts';
import { getFuelAmount, getFuelTicks } from '../solve/fuel.ts';
import { getStage, Inventory, listBurnableFuels, type InputPart } from '../solve/inventory.ts';
import type { Plan, PlanStep, ResourceAmount, Stage } from '../solve/types.ts';
import { getHeldAmount, getReadyRunCount } from './readiness.ts';
import { findAwaitedStation } from './stations.ts';

export interface StepInput extends InputPart {
  /** True for a fluid or a refilled container, which need not be in Storage. */
  readonly isImplied: boolean;
  readonly variant: LocalizedName | null;
}

/** Amounts are totals over all runs, if this step goes first. */
export interface StepDetails {
  readonly readyRunCount: number;
  readonly inputs: readonly StepInput[];
  readonly tools: readonly InputPart[];
  /** `availableAmount` counts coal and charcoal together. Null: the step burns nothing. */
  readonly fuel: InputPart | null;
  /** Only those of which at least one is expected. */
  readonly byProducts: readonly ResourceAmount[];
  /** True when the amount of the product varies between runs. */
  readonly hasChanceYield: boolean;
  /** A station that an earlier step has yet to make. */
  readonly awaitedStationId: string | undefined;
}

/** Identifies the step from one plan to the next. */
export function getStepKey({ recipe, inputs, forStationId }: PlanStep): string {
  return [recipe.id, inputs[0]?.resourceId, forStationId].join(' ');
}

/** Undefined once the step needs no more runs. */
export function findStep(plan: Plan, key: string): PlanStep | undefined {
  const [recipeId] = key.split(' ');
  return plan.steps.find((step) => step.recipe.id === recipeId && getStepKey(step) === key);
}

function listInputs(stage: Stage, step: PlanStep): StepInput[] {
  const inventory = new Inventory(stage);
  const containerId = stage.balances.get(step.productId)?.containerId;
  const inputById = new Map<string, StepInput>();
  for (const input of step.inputs) {
    const runCount = step.runCount - (input.resourceId === containerId ? step.refillCount : 0);
    const variant =
      step.recipe.inputs.find(({ ingredient }) => ingredient === input.ingredient)?.variant ?? null;
    for (const { resourceId, amount, availableAmount } of inventory.takeInput(
      input,
      getInputAmount(input, runCount),
    )) {
      const earlier = inputById.get(resourceId);
      const supplier = stage.balances.get(resourceId)?.step;
      inputById.set(resourceId, {
        resourceId,
        amount: amount + (earlier?.amount ?? 0),
        availableAmount: availableAmount + (earlier?.availableAmount ?? 0),
        isImplied:
          !isItemId(resourceId) ||
          (supplier !== undefined && (supplier.isImplied || input.containerId !== undefined)),
        variant,
      });
    }
  }
  return [...inputById.values()];
}

function describeFuel(stage: Stage, { recipe, runCount }: PlanStep): InputPart | null {
  const amount = getFuelAmount(getFuelTicks(recipe, runCount));
  if (amount === 0) return null;
  const fuels = listBurnableFuels(stage).filter((fuel) => fuel.amount > 0);
  const availableAmount = Math.min(
    sumBy(fuels, (fuel) => fuel.amount),
    amount,
  );
  return { resourceId: fuels[0]?.resourceId ?? FUEL_ITEM_ID, amount, availableAmount };
}

export function describeStep(plan: Plan, step: PlanStep): StepDetails {
  const stage = getStage(plan, step);
  const { outputs, productId, runCount } = step;
  return {
    readyRunCount: getReadyRunCount(plan, step),
    inputs: listInputs(stage, step),
    tools: step.tools.map((tool) => ({
      ...tool,
      availableAmount: Math.min(getHeldAmount(plan, tool.resourceId), tool.amount),
    })),
    fuel: describeFuel(stage, step),
    byProducts: outputs
      .map(({ resourceId, yieldPerRun }) => ({
        resourceId,
        amount: getProducedAmount(runCount, yieldPerRun),
      }))
      .filter(({ resourceId, amount }) => resourceId !== productId && amount > 0),
    hasChanceYield: outputs.some(
      ({ resourceId, hasChance }) => hasChance && resourceId === productId,
    ),
    awaitedStationId: findAwaitedStation(plan, step),
  };
}

import { sumBy, sumRemaining } from '../solve/amounts.ts';
import { solvePlan } from '../solve/solve-plan.ts';
import { listStageTotals, sumStageTotals, type StepTotals } from '../solve/step-totals.ts';
import type { Plan, ResourceAmount } from '../solve/types.ts';

export interface Load {
  readonly missingAmount: number;
  /** `missingAmount` in full stacks, rounded up once. */
  readonly missingStackCount: number;
  /** The inventory slots that the missing items fill. */
  readonly missingSlotCount: number;
}

export interface PlanProgress extends Load {
  /** The share of the raw materials that is no longer missing, from 0 to 1. */
  readonly gatheredFraction: number;
  /** The steps that are left to log. */
  readonly stepCount: number;
}

/** Each step with the members that it takes when the steps are followed in order. */
export function listStepTotals({ graph, stationStages, mainStage }: Plan): StepTotals[] {
  return [...stationStages, mainStage].flatMap((stage) =>
    listStageTotals(graph.settings.book, stage),
  );
}

/** What the steps make beyond the demand. */
export function listLeftovers(plan: Plan): ResourceAmount[] {
  const { graph, stationStages, mainStage, spare, linesByItemId } = plan;
  const { consumedAmounts, producedAmounts } = sumStageTotals(graph.settings.book, [
    ...stationStages,
    mainStage,
  ]);
  const materialById = new Map(plan.materials.map((material) => [material.resourceId, material]));
  return [...producedAmounts].flatMap(([resourceId, producedAmount]) => {
    const { amount: gatheredAmount = 0, toolAmount = 0 } = materialById.get(resourceId) ?? {};
    const initialAmount = (spare.get(resourceId) ?? 0) + gatheredAmount - toolAmount;
    const demandAmount =
      (consumedAmounts.get(resourceId) ?? 0) + sumRemaining(linesByItemId.get(resourceId));
    const amount = producedAmount - Math.max(demandAmount - initialAmount, 0);
    return amount > 0 ? { resourceId, amount } : [];
  });
}

export function sumLoad(
  materials: readonly ResourceAmount[],
  getStackSize: (itemId: string) => number,
): Load {
  return {
    missingAmount: sumBy(materials, ({ amount }) => amount),
    missingStackCount: Math.ceil(
      sumBy(materials, ({ resourceId, amount }) => amount / getStackSize(resourceId)),
    ),
    missingSlotCount: sumBy(materials, ({ resourceId, amount }) =>
      Math.ceil(amount / getStackSize(resourceId)),
    ),
  };
}

/** Compares what is missing with what the same lines need from nothing. */
export function getPlanProgress(
  plan: Plan,
  getStackSize: (itemId: string) => number,
): PlanProgress {
  const emptyLines = [...plan.linesByItemId.values()]
    .flat()
    .map(({ listId, itemId, target }) => ({ listId, itemId, target, have: 0 }));
  const sumMissing = ({ materials }: Plan) => sumBy(materials, (material) => material.amount);
  const missingAmount = sumMissing(plan);
  const totalAmount = Math.max(
    sumMissing(solvePlan(plan.graph, emptyLines, new Map())),
    missingAmount,
  );
  return {
    gatheredFraction: missingAmount === 0 ? 1 : 1 - missingAmount / totalAmount,
    ...sumLoad(plan.materials, getStackSize),
    stepCount: plan.steps.filter((step) => !step.isImplied).length,
  };
}

import type { RunInput } from '../graph/types.ts';
import { addAmount } from './amounts.ts';
import type { Plan, PlanStep, ResourceAmount, Stage } from './types.ts';

export interface InputPart extends ResourceAmount {
  /** The part of `amount` that is spare. */
  readonly availableAmount: number;
}

export function getStage(plan: Plan, { forStationId }: PlanStep): Stage {
  return plan.stationStages.find((stage) => stage.forStationId === forStationId) ?? plan.mainStage;
}

/** A working copy of the spare items, from which steps take what the plan allots to them. */
export class Inventory {
  /** The net change of each resource. */
  readonly deltas = new Map<string, number>();
  private readonly usedAmounts = new Map<ResourceAmount, number>();
  private readonly stage: Stage;

  constructor(stage: Stage) {
    this.stage = stage;
  }

  /** Tools are never used up, so they do not count. */
  getAmount(resourceId: string): number {
    const { spare, balances } = this.stage;
    const toolAmount = balances.get(resourceId)?.toolAmount ?? 0;
    return (
      Math.max((spare.get(resourceId) ?? 0) - toolAmount, 0) + (this.deltas.get(resourceId) ?? 0)
    );
  }

  /** What may stand in for another item, because the plan does not need it as it is. */
  private getUnusedAmount(resourceId: string): number {
    const demandAmount = this.stage.balances.get(resourceId)?.demandAmount ?? 0;
    return Math.max(this.getAmount(resourceId) - demandAmount, 0);
  }

  addResource(resourceId: string, amount: number): void {
    addAmount(this.deltas, resourceId, amount);
  }

  takeResource(
    resourceId: string,
    amount: number,
    maxAvailableAmount = this.getAmount(resourceId),
  ): InputPart {
    const availableAmount = Math.min(maxAvailableAmount, amount);
    this.addResource(resourceId, -availableAmount);
    return { resourceId, amount, availableAmount };
  }

  /** Divides `amount` among the members that cover the input, those that are at hand first. */
  takeInput({ resourceId, ingredient }: RunInput, amount: number): InputPart[] {
    const sources =
      this.stage.substitutions.find(
        (substitution) =>
          substitution.resourceId === resourceId && substitution.ingredient === ingredient,
      )?.sources ?? [];
    const parts: InputPart[] = [];
    let remainingAmount = amount;
    for (const mustBeAtHand of [true, false]) {
      for (const source of sources) {
        const heldAmount =
          source.resourceId === resourceId
            ? this.getAmount(resourceId)
            : this.getUnusedAmount(source.resourceId);
        const sourceAmount = Math.min(
          remainingAmount,
          source.amount - (this.usedAmounts.get(source) ?? 0),
          mustBeAtHand ? heldAmount : Infinity,
        );
        parts.push(this.takeResource(source.resourceId, sourceAmount, heldAmount));
        addAmount(this.usedAmounts, source, sourceAmount);
        remainingAmount -= sourceAmount;
      }
    }
    parts.push(this.takeResource(resourceId, remainingAmount));
    return parts.filter((part) => part.amount > 0);
  }
}

/** The spare fuel that no line and no recipe needs. */
export function listBurnableFuels({ fuels, spare, balances }: Stage): ResourceAmount[] {
  return fuels.map(({ resourceId, amount }, index) => {
    // Only the last fuel's balance includes what is burned: the others stand in for that one.
    const burnedDemand = index === fuels.length - 1 ? amount : 0;
    const neededAmount = (balances.get(resourceId)?.demandAmount ?? 0) - burnedDemand;
    const burnableAmount = Math.max((spare.get(resourceId) ?? 0) - neededAmount, 0);
    return { resourceId, amount: Math.min(amount, burnableAmount) };
  });
}

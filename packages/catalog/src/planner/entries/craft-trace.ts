import type { Craft } from '@village-planner/domain';
import { getRunCount, isItemId, type RecipeBook } from '../../recipes/index.ts';
import { isStorable } from '../graph/order-nodes.ts';
import type { RunInput, RunOutput } from '../graph/types.ts';
import { addAmount, getInputAmount, getProducedAmount } from '../solve/amounts.ts';
import { getFuelTicks, sumFuelAmounts } from '../solve/fuel.ts';
import { Inventory, listBurnableFuels } from '../solve/inventory.ts';
import type { PlanStep, Stage } from '../solve/types.ts';

/** What `runCount` of the step's runs use up of `input`: what the remaining runs no longer need. */
export function getUsedAmount(step: PlanStep, input: RunInput, runCount: number): number {
  const totalCount = Math.max(step.runCount, runCount);
  return getInputAmount(input, totalCount) - getInputAmount(input, totalCount - runCount);
}

/**
 * Follows one entry down the plan: an input that is not spare is taken to have been made by its own
 * step. A method's result, its coverage, is the fraction that was made from spare items.
 */
export class CraftTrace {
  readonly inventory: Inventory;
  private readonly book: RecipeBook;
  private readonly stage: Stage;
  private readonly madeAmounts = new Map<string, number>();
  private readonly convertedAmounts = new Map<PlanStep, number>();
  private readonly remainingFuelTicks: Map<string, number>;

  constructor(book: RecipeBook, stage: Stage) {
    this.book = book;
    this.stage = stage;
    this.inventory = new Inventory(stage);
    this.remainingFuelTicks = new Map(stage.fuelTicksByProcessId);
  }

  /** Uses up the inputs of the runs, except the container `refilledId`. Returns their coverage. */
  useInputs(step: PlanStep, runCount: number, refilledId?: string): number {
    let coverage = 0;
    for (const input of step.inputs) {
      const amount = input.resourceId === refilledId ? 0 : getUsedAmount(step, input, runCount);
      let coveredAmount = 0;
      for (const { resourceId, availableAmount, ...part } of this.inventory.takeInput(
        input,
        amount,
      )) {
        const lackingAmount = part.amount - availableAmount;
        coveredAmount +=
          availableAmount +
          lackingAmount * this.makeResource(resourceId, lackingAmount, input.containerId);
        const containerId =
          this.book.getReturnedContainer(step.recipe, resourceId) ??
          (resourceId === input.resourceId ? input.containerId : undefined);
        if (containerId) this.inventory.addResource(containerId, availableAmount);
      }
      if (amount > 0) coverage = Math.max(coverage, coveredAmount / amount);
    }
    return coverage;
  }

  burnFuel({ recipe }: PlanStep, runCount: number): void {
    addAmount(this.remainingFuelTicks, recipe.process.id, -getFuelTicks(recipe, runCount));
  }

  /** Makes an intermediate in whole runs, whose surplus becomes spare. Returns its coverage. */
  makeResource(resourceId: string, amount: number, refilledId?: string): number {
    return this.makeByEachStep(resourceId, amount, (step, product, stepAmount) =>
      isStorable(product) && (!step.isImplied || step.refillCount > 0)
        ? this.makeWholeRuns(step, product, stepAmount, refilledId)
        : this.makePartialRuns(step, product, stepAmount),
    );
  }

  /** Makes some of a line's items. The rest of their run may still be in the player's hands. */
  makeLineItems(itemId: string, amount: number): number {
    return this.makeByEachStep(itemId, amount, (step, product, stepAmount) =>
      this.makePartialRuns(step, product, stepAmount),
    );
  }

  listChanges(): Craft['changes'] {
    const deltas = new Map(this.inventory.deltas);
    // A coal that later runs still burn stays spare until they are logged.
    let burnedAmount =
      sumFuelAmounts(this.stage.fuelTicksByProcessId) - sumFuelAmounts(this.remainingFuelTicks);
    for (const fuel of listBurnableFuels(this.stage)) {
      const amount = Math.min(burnedAmount, fuel.amount);
      addAmount(deltas, fuel.resourceId, -amount);
      burnedAmount -= amount;
    }
    return [...deltas]
      .filter(([resourceId, delta]) => delta !== 0 && isItemId(resourceId))
      .map(([itemId, delta]) => ({ itemId, delta }));
  }

  /** Conversions of spare items go first, and `makeRest` runs the resource's own recipe. */
  private makeByEachStep(
    resourceId: string,
    amount: number,
    makeRest: (step: PlanStep, product: RunOutput, amount: number) => number,
  ): number {
    const ownStep = this.stage.balances.get(resourceId)?.step;
    const conversions = this.stage.conversions.filter(({ productId }) => productId === resourceId);
    let remainingAmount = amount;
    let coverage = 0;
    for (const step of ownStep ? [...conversions, ownStep] : conversions) {
      const product = step.outputs.find((output) => output.resourceId === resourceId);
      if (!product || remainingAmount === 0) break;
      if (step === ownStep)
        return coverage + (makeRest(step, product, remainingAmount) * remainingAmount) / amount;
      const stepAmount = Math.min(
        remainingAmount,
        step.productAmount - (this.convertedAmounts.get(step) ?? 0),
      );
      if (stepAmount <= 0) continue;
      addAmount(
        this.convertedAmounts,
        step,
        getProducedAmount(getRunCount(stepAmount, product.yieldPerRun), product.yieldPerRun),
      );
      coverage += (this.makeWholeRuns(step, product, stepAmount) * stepAmount) / amount;
      remainingAmount -= stepAmount;
    }
    return coverage;
  }

  private makeWholeRuns(
    step: PlanStep,
    product: RunOutput,
    amount: number,
    refilledId?: string,
  ): number {
    const runCount = getRunCount(amount, product.yieldPerRun);
    const coverage = this.runStep(step, product, runCount, refilledId);
    if (coverage === 1) {
      this.inventory.addResource(
        product.resourceId,
        getProducedAmount(runCount, product.yieldPerRun) - amount,
      );
    }
    return coverage;
  }

  /**
   * Counts only the runs that leave the plan once `amount` exists. Without a stored surplus, rounding
   * each entry up would use more for four entries of 1 than for one entry of 4.
   */
  private makePartialRuns(step: PlanStep, product: RunOutput, amount: number): number {
    const countRemainingRuns = () =>
      Math.max(
        ...step.outputs
          .filter(({ resourceId }) => this.stage.balances.get(resourceId)?.step === step)
          .map(({ resourceId, yieldPerRun }) => {
            const craftedAmount = this.stage.balances.get(resourceId)?.craftedAmount ?? 0;
            return getRunCount(
              craftedAmount - (this.madeAmounts.get(resourceId) ?? 0),
              yieldPerRun,
            );
          }),
      );
    const runCountBefore = countRemainingRuns();
    addAmount(this.madeAmounts, product.resourceId, amount);
    const runCount = runCountBefore - countRemainingRuns();
    return runCount > 0
      ? this.runStep(step, product, runCount)
      : new CraftTrace(this.book, this.stage).useInputs(step, 1);
  }

  /** Runs without spare inputs burn and leave nothing: the player may have found the product. */
  private runStep(
    step: PlanStep,
    product: RunOutput,
    runCount: number,
    refilledId?: string,
  ): number {
    const coverage = this.useInputs(step, runCount, refilledId);
    this.burnFuel(step, Math.round(runCount * coverage));
    for (const output of step.outputs) {
      if (output === product || !isStorable(output)) continue;
      this.inventory.addResource(
        output.resourceId,
        getProducedAmount(Math.floor(runCount * coverage), output.yieldPerRun),
      );
    }
    return coverage;
  }
}

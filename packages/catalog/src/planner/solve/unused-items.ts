import type { Recipe } from '../../recipes/index.ts';
import { hasPlainOutput } from '../graph/create-node.ts';
import { selectRecipe } from '../graph/selection.ts';
import type { PlanSettings } from '../graph/types.ts';
import { addAmount, sumBy } from './amounts.ts';
import type { Amounts } from './types.ts';

/** A recipe that turns one item, `inputId`, into another. */
interface Conversion {
  readonly recipe: Recipe;
  readonly inputId: string;
  readonly inputAmount: number;
  readonly outputAmount: number;
}

export interface ConversionRuns extends Conversion {
  readonly productId: string;
  runCount: number;
}

/** The spare items that a plan does not need as they are, and so may use in place of others. */
export class UnusedItems {
  readonly conversions: ConversionRuns[] = [];
  /** The items themselves, and every form into which they pack or unpack. */
  readonly formIds: Set<string>;
  private readonly settings: PlanSettings;
  private readonly amounts: Map<string, number>;
  private readonly woodIds: ReadonlySet<string | undefined>;

  constructor(settings: PlanSettings, amounts: Amounts) {
    this.settings = settings;
    this.amounts = new Map(amounts);
    this.formIds = new Set(amounts.keys());
    for (const itemId of this.formIds) {
      for (const { inputs } of settings.book.defaults.listLosslessRecipes(itemId)) {
        inputs[0]?.ingredient.members.forEach((formId) => this.formIds.add(formId));
      }
    }
    this.woodIds = new Set(
      [...amounts.keys()].flatMap((id) => settings.book.defaults.findWood(id) ?? []),
    );
  }

  /** False when `takeAnyForm` would certainly take nothing. */
  mayProvide(itemId: string): boolean {
    return (
      this.formIds.has(itemId) || this.woodIds.has(this.settings.book.defaults.findWood(itemId))
    );
  }

  /** Takes up to `maxAmount` of the item as it is. Returns the amount taken. */
  takeItem(itemId: string, maxAmount: number): number {
    const amount = Math.min(this.amounts.get(itemId) ?? 0, maxAmount);
    if (amount > 0) addAmount(this.amounts, itemId, -amount);
    return amount;
  }

  returnItem(itemId: string, amount: number): void {
    addAmount(this.amounts, itemId, amount);
  }

  /** As `takeItem`, but also converts other items, except `excludedIds`. */
  takeAnyForm(itemId: string, maxAmount: number, excludedIds: readonly string[] = []): number {
    for (const conversion of this.listConversions(itemId, excludedIds)) {
      const nextExcludedIds = [...excludedIds, itemId];
      const { inputId, inputAmount, outputAmount } = conversion;
      const runCount = Math.min(
        Math.ceil((maxAmount - (this.amounts.get(itemId) ?? 0)) / outputAmount),
        Math.floor(this.countAnyForm(inputId, nextExcludedIds) / inputAmount),
      );
      if (runCount <= 0) continue;
      // Two conversions may count the same source, so less than was counted can be left.
      const takenAmount = this.takeAnyForm(inputId, runCount * inputAmount, nextExcludedIds);
      this.addRuns(conversion, itemId, Math.floor(takenAmount / inputAmount));
    }
    return this.takeItem(itemId, maxAmount);
  }

  private countAnyForm(itemId: string, excludedIds: readonly string[]): number {
    const convertedAmount = sumBy(
      this.listConversions(itemId, excludedIds),
      ({ inputId, inputAmount, outputAmount }) =>
        Math.floor(this.countAnyForm(inputId, [...excludedIds, itemId]) / inputAmount) *
        outputAmount,
    );
    return (this.amounts.get(itemId) ?? 0) + convertedAmount;
  }

  /** Packing and unpacking, and the recipe of a wooden item, so that any log counts as planks. */
  private listConversions(itemId: string, excludedIds: readonly string[]): Conversion[] {
    const { defaults } = this.settings.book;
    const woodRecipe = this.woodIds.has(defaults.findWood(itemId))
      ? selectRecipe(this.settings, itemId)
      : undefined;
    return (woodRecipe ? [woodRecipe] : defaults.listLosslessRecipes(itemId)).flatMap((recipe) => {
      const {
        inputs,
        outputs: [output],
        process,
      } = recipe;
      if (!inputs[0] || !output || !hasPlainOutput(recipe) || process.usesFuel) return [];
      const inputAmount = sumBy(inputs, (input) => input.amount);
      return inputs[0].ingredient.members
        .filter((inputId) => inputId !== itemId && !excludedIds.includes(inputId))
        .filter((inputId) => inputs.every(({ ingredient }) => ingredient.members.includes(inputId)))
        .map((inputId) => ({ recipe, inputId, inputAmount, outputAmount: output.amount }));
    });
  }

  private addRuns(conversion: Conversion, productId: string, runCount: number): void {
    if (runCount === 0) return;
    addAmount(this.amounts, productId, runCount * conversion.outputAmount);
    const earlierRuns = this.conversions.find(
      ({ recipe, inputId }) => recipe === conversion.recipe && inputId === conversion.inputId,
    );
    if (earlierRuns) earlierRuns.runCount += runCount;
    else this.conversions.push({ ...conversion, productId, runCount });
  }
}

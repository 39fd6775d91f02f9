import { isItemId } from './resource-id.ts';
import type { Recipe, RecipeInput } from './types.ts';
import { getExpectedYield, getRunCount, hasChanceYield } from './yields.ts';

/** The member that the player picked, by `Ingredient.key`. */
export type MemberChoices = Readonly<Record<string, string>>;

export interface InputTotal {
  readonly input: RecipeInput;
  readonly resourceId: string;
  readonly amount: number;
}

export interface IngredientTotals {
  readonly runCount: number;
  /** What the runs give, rounded down; at least the requested count. */
  readonly outputCount: number;
  /** True when `outputCount` is an expected value. */
  readonly isApproximate: boolean;
  /** One entry for each of `Recipe.inputs`. */
  readonly inputTotals: readonly InputTotal[];
  /** What becomes list lines: items only, merged by id. */
  readonly countByItemId: ReadonlyMap<string, number>;
}

function chooseMember({ ingredient }: RecipeInput, choices: MemberChoices): string {
  const { key, members } = ingredient;
  return members.find((member) => member === choices[key]) ?? members[0];
}

/** What `recipe` needs to make `count` of `itemId`. Kept tools are counted once. */
export function calculateIngredients(
  recipe: Recipe,
  itemId: string,
  count: number,
  choices: MemberChoices = {},
): IngredientTotals {
  if (!Number.isSafeInteger(count) || count < 1) {
    throw new RangeError(`count must be a positive integer; received ${count}.`);
  }
  const yieldPerRun = getExpectedYield(recipe, itemId);
  if (yieldPerRun.numerator === 0) throw new Error(`${recipe.id} has no output ${itemId}.`);

  const runCount = getRunCount(count, yieldPerRun);
  const inputTotals = recipe.inputs.map((input) => ({
    input,
    resourceId: chooseMember(input, choices),
    amount: input.isKept ? input.amount : input.amount * runCount,
  }));
  const countByItemId = new Map<string, number>();
  for (const { resourceId, amount } of inputTotals) {
    if (!isItemId(resourceId)) continue;
    countByItemId.set(resourceId, (countByItemId.get(resourceId) ?? 0) + amount);
  }
  return {
    runCount,
    outputCount: Math.floor((runCount * yieldPerRun.numerator) / yieldPerRun.denominator),
    isApproximate: hasChanceYield(recipe, itemId),
    inputTotals,
    countByItemId,
  };
}

/** Limits each ingredient to the members that `isAllowed` accepts, unless it accepts none. */
export function restrictMembers(
  recipe: Recipe,
  isAllowed: (resourceId: string) => boolean,
): Recipe {
  const inputs = recipe.inputs.map((input): RecipeInput => {
    const [first, ...others] = input.ingredient.members.filter(isAllowed);
    if (first === undefined) return input;
    return { ...input, ingredient: { key: input.ingredient.key, members: [first, ...others] } };
  });
  return { ...recipe, inputs };
}

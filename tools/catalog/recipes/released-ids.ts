import type { CompiledRecipe } from './compile-draft.ts';
import type { PackFormats } from './draft.ts';

/** Keeps the plan choices that worlds have stored valid across a mod's updates. */
export function applyReleasedIds(
  recipe: CompiledRecipe,
  { formerRecipeIds, releasedIngredientKeys = [] }: PackFormats,
): CompiledRecipe {
  const replacements = releasedIngredientKeys.filter(([prefix]) => recipe.id.startsWith(prefix));
  const inputs = recipe.inputs.map((input) => {
    const key = replacements.reduce(
      (result, [, text, releasedText]) => result.replace(text, releasedText),
      input.ingredient.key,
    );
    return { ...input, ingredient: { ...input.ingredient, key } };
  });
  return { ...recipe, inputs, formerIds: formerRecipeIds?.[recipe.id] };
}

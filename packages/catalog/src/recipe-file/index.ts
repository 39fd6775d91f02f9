/* What the catalog builder needs. Unlike `recipes`, this entry imports none of the builder's output. */

export {
  ID_SEPARATOR,
  type DefaultsFile,
  type DefaultsTableName,
} from '../recipes/defaults-file.ts';
export { createFraction, type Fraction } from '../recipes/fraction.ts';
export { memoize } from '../recipes/memoize.ts';
export {
  ingredientRowSchema,
  recipeRowSchema,
  resourceRowSchema,
  ROW_SEPARATOR,
} from '../recipes/pack-file.ts';
export type { IngredientRow, PackFile, RecipeRow, ResourceRow } from '../recipes/pack-file.ts';
export { isItemId } from '../recipes/resource-id.ts';
export type { LocalizedName, RecipeGrid, SubstanceKind } from '../recipes/types.ts';

import type { ItemCatalog } from '@village-planner/catalog/items';
import type { Ingredient, Recipe, RecipeBook } from '@village-planner/catalog/recipes';
import type { ResourceLabels } from '../../data/catalog/use-resource-labels.ts';

/** What every part of a recipe card needs from its screen. */
export interface RecipeView {
  book: RecipeBook;
  items: ItemCatalog;
  labels: ResourceLabels;
  /** The resource whose page this is. */
  pageResourceId: string;
  /** With `recipeId`, the page shows that recipe first. */
  openResource: (resourceId: string, recipeId?: string) => void;
  showAlternatives: (ingredient: Ingredient) => void;
  /** Undefined on the page of a substance, which cannot be requested. */
  addIngredients: ((recipe: Recipe) => void) | undefined;
}

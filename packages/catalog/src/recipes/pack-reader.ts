import { memoize } from './memoize.ts';
import {
  ROW_SEPARATOR,
  type IngredientRow,
  type PackFile,
  type RecipeRow,
  type ResourceRow,
} from './pack-file.ts';
import type { DynamicRecipe, Ingredient, Process, Recipe, Substance } from './types.ts';

function splitTable(table: string): string[] {
  return table === '' ? [] : table.split(ROW_SEPARATOR);
}

/**
 * Decodes the rows of one pack file on demand, as seen by a world with `enabledPackIds`.
 * `ingredientByKey` is shared by the readers of one book.
 */
export function createPackReader(
  file: PackFile,
  enabledPackIds: readonly string[],
  ingredientByKey: Map<string, Ingredient>,
) {
  function getRow<Row>(table: readonly Row[], index: number): Row {
    const row = table[index];
    if (row === undefined) throw new Error(`Recipes of ${file.packId}: invalid index ${index}.`);
    return row;
  }

  const resourceIds = splitTable(file.resourceIds);
  const resourceRows = splitTable(file.resourceRows);
  const ingredientRows = splitTable(file.ingredientRows);
  const recipeIds = splitTable(file.recipeIds);
  const recipeRows = splitTable(file.recipeRows);
  const conditionResults = file.conditions.map((clauses) =>
    clauses.some((clause) =>
      Object.keys(clause).every((packId) => enabledPackIds.includes(packId) === clause[packId]),
    ),
  );
  const resourceIndexById = new Map<string, number>();
  resourceIds.forEach((resourceId, index) => resourceIndexById.set(resourceId, index));
  const recipeIndexById = new Map<string, number | undefined>();
  recipeIds.forEach((recipeId, index) => recipeIndexById.set(recipeId, index));
  for (const [formerId, recipeId] of Object.entries(file.recipeIdByFormerId)) {
    recipeIndexById.set(formerId, recipeIndexById.get(formerId) ?? recipeIndexById.get(recipeId));
  }

  function readResourceRow(resourceId: string): ResourceRow {
    const index = resourceIndexById.get(resourceId);
    if (index === undefined) return [[], []];
    return JSON.parse(getRow(resourceRows, index)) as ResourceRow;
  }

  const readIngredientRow = memoize(
    (index: number) => JSON.parse(getRow(ingredientRows, index)) as IngredientRow,
  );

  const readIngredient = memoize((index: number): Ingredient => {
    const [resources, conditions, , explicitKey] = readIngredientRow(index);
    const memberIds = resources.map((resource) => getRow(resourceIds, resource));
    const key = explicitKey ?? getRow(memberIds, 0);
    const members = memberIds.filter((_, member) => conditionResults[getRow(conditions, member)]);
    const ingredient = ingredientByKey.get(key) ?? {
      key,
      members: [getRow(members, 0), ...members.slice(1)],
    };
    ingredientByKey.set(key, ingredient);
    return ingredient;
  });

  const readProcess = memoize((index: number): Process => {
    const { name, ...process } = getRow(file.processes, index);
    return { ...process, ...getRow(file.names, name) };
  });

  function readVariant(index: number | undefined) {
    return index === undefined ? null : getRow(file.names, index);
  }

  const readRecipe = memoize((index: number): Recipe => {
    const [process, inputs, outputs, returnsContainers, details] = JSON.parse(
      getRow(recipeRows, index),
    ) as RecipeRow;
    const { grid = null, sequence = null, requirements = [], durationTicks = null } = details;
    return {
      id: getRow(recipeIds, index),
      packId: file.packId,
      process: readProcess(process),
      inputs: inputs.map(([ingredient, amount, isKept, variant]) => ({
        ingredient: readIngredient(ingredient),
        amount,
        isKept: isKept === 1,
        variant: readVariant(variant),
      })),
      outputs: outputs.map(([resource, amount, numerator, denominator, variant]) => ({
        resourceId: getRow(resourceIds, resource),
        amount,
        chance: { numerator, denominator },
        variant: readVariant(variant),
      })),
      grid,
      sequence: sequence && {
        loopCount: sequence.loopCount,
        steps: sequence.steps.map((step) => ({
          process: readProcess(step.process),
          input: step.input ?? null,
        })),
      },
      requirements: requirements.map((name) => getRow(file.names, name)),
      durationTicks,
      returnsContainers: returnsContainers === 1,
    };
  });

  function isRecipeInScope(index: number): boolean {
    return getRow(conditionResults, getRow(file.recipeConditions, index));
  }

  function readRecipesInScope(indexes: readonly number[]): Recipe[] {
    return indexes.filter(isRecipeInScope).map(readRecipe);
  }

  function readDynamicRecipesInScope(rows: PackFile['dynamicRecipes']): DynamicRecipe[] {
    return rows
      .filter((row) => conditionResults[row.condition])
      .map(({ id, process, note }) => ({
        id,
        packId: file.packId,
        process: readProcess(process),
        note: getRow(file.names, note),
      }));
  }

  return {
    getRecipe(recipeId: string): Recipe | undefined {
      const index = recipeIndexById.get(recipeId);
      return index !== undefined && isRecipeInScope(index) ? readRecipe(index) : undefined;
    },
    getRecipesByOutput(resourceId: string): Recipe[] {
      const [recipes] = readResourceRow(resourceId);
      return readRecipesInScope(recipes);
    },
    getRecipesByInput(resourceId: string): Recipe[] {
      const [, ingredients] = readResourceRow(resourceId);
      const recipes = new Set(ingredients.flatMap((index) => readIngredientRow(index)[2]));
      // A disabled pack may be the one that adds the resource to a tag.
      return readRecipesInScope([...recipes].sort((left, right) => left - right)).filter((recipe) =>
        recipe.inputs.some((input) => input.ingredient.members.includes(resourceId)),
      );
    },
    getDynamicRecipes(itemId: string): DynamicRecipe[] {
      const [, ingredients] = readResourceRow(itemId);
      return readDynamicRecipesInScope(
        file.dynamicRecipes.filter((row) => ingredients.includes(row.subject)),
      );
    },
    listRecipes: () => readRecipesInScope(recipeIds.map((_, index) => index)),
    listStationIds: () => file.processes.flatMap((process) => process.stationItemIds),
    listDynamicRecipes: () => readDynamicRecipesInScope(file.dynamicRecipes),
    listSubstances: (): Substance[] =>
      file.substances.map(({ name, ...fields }) => ({ ...fields, ...getRow(file.names, name) })),
  };
}

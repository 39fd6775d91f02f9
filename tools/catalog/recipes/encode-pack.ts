import {
  createFraction,
  isItemId,
  ROW_SEPARATOR,
  ingredientRowSchema,
  recipeRowSchema,
  resourceRowSchema,
  type IngredientRow,
  type LocalizedName,
  type PackFile,
  type RecipeRow,
  type ResourceRow,
} from '@village-planner/catalog/recipe-file';
import { createIndexTable } from '../index-table.ts';
import type { CompiledIngredient, CompiledRecipe } from './compile-draft.ts';
import type { CompiledPack } from './compile-pack.ts';
import type { Condition } from './condition.ts';
import type { ProcessDraft } from './draft.ts';
import type { Descriptions } from './names/descriptions.ts';

/** For each of `targetCount` indexes, the indexes of the lists that contain it. */
function invertIndex(lists: readonly (readonly number[])[], targetCount: number): number[][] {
  const inverted = Array.from({ length: targetCount }, (): number[] => []);
  lists.forEach((targets, index) => {
    for (const target of new Set(targets)) inverted[target]?.push(index);
  });
  return inverted;
}

function joinRows(rows: readonly string[]): string {
  const invalidRow = rows.find((row) => row.includes(ROW_SEPARATOR));
  if (invalidRow !== undefined) throw new Error(`Row "${invalidRow}" contains the row separator.`);
  return rows.join(ROW_SEPARATOR);
}

export function encodePack(
  packId: string,
  pack: Pick<CompiledPack, 'recipes' | 'dynamicRecipes'>,
  containerByItemId: Record<string, string>,
  descriptions: Descriptions,
): PackFile {
  const conditions = createIndexTable<Condition>();
  const names = createIndexTable<LocalizedName>();
  const processes = createIndexTable<ProcessDraft>();
  const resources = createIndexTable<string>();
  const ingredients = createIndexTable<CompiledIngredient>((ingredient) => ingredient.key);

  function encodeVariant(variant: LocalizedName | undefined): [number?] {
    return variant ? [names.getIndex(variant)] : [];
  }

  function encodeRecipe(recipe: CompiledRecipe): RecipeRow {
    const { grid, sequence, requirements = [], durationTicks } = recipe;
    return [
      processes.getIndex(recipe.process),
      recipe.inputs.map(({ ingredient, amount, isKept, variant }) => [
        ingredients.getIndex(ingredient),
        amount,
        isKept ? 1 : 0,
        ...encodeVariant(variant),
      ]),
      recipe.outputs.map(({ resourceId, amount, chance = createFraction(1), variant }) => [
        resources.getIndex(resourceId),
        amount,
        chance.numerator,
        chance.denominator,
        ...encodeVariant(variant),
      ]),
      recipe.process.hasRemainders ? 1 : 0,
      {
        ...(grid && { grid: { width: grid.width, cells: [...grid.cells] } }),
        ...(sequence && {
          sequence: {
            loopCount: sequence.loopCount,
            steps: sequence.steps.map(({ process, input }) => ({
              process: processes.getIndex(process),
              ...(input && { input }),
            })),
          },
        }),
        ...(requirements.length > 0 && { requirements: requirements.map(names.getIndex) }),
        ...(durationTicks !== undefined && { durationTicks }),
      },
    ];
  }

  const recipeRows = pack.recipes.map(encodeRecipe);
  const recipeConditions = pack.recipes.map((recipe) => conditions.getIndex(recipe.condition));
  const dynamicRecipes = pack.dynamicRecipes.map((recipe) => ({
    id: recipe.id,
    condition: conditions.getIndex(recipe.condition),
    process: processes.getIndex(recipe.process),
    subject: ingredients.getIndex(recipe.subject),
    note: names.getIndex(recipe.note),
  }));

  const recipesByIngredient = invertIndex(
    recipeRows.map(([, inputs]) => inputs.map(([ingredient]) => ingredient)),
    ingredients.values.length,
  );
  const ingredientRows = ingredients.values.map(({ key, members }, index): IngredientRow => {
    const row: [number[], number[], number[]] = [
      members.map((member) => resources.getIndex(member.resourceId)),
      members.map((member) => conditions.getIndex(member.condition)),
      recipesByIngredient[index] ?? [],
    ];
    return key === members[0]?.resourceId ? row : [...row, key];
  });

  const ingredientsByResource = invertIndex(
    ingredientRows.map(([members]) => members),
    resources.values.length,
  );
  const resourceRows = invertIndex(
    recipeRows.map(([, , outputs]) => outputs.map(([resource]) => resource)),
    resources.values.length,
  ).map((recipes, index): ResourceRow => [recipes, ingredientsByResource[index] ?? []]);

  function encodeName<Named extends { name: LocalizedName }>({ name, ...fields }: Named) {
    return { ...fields, name: names.getIndex(name) };
  }

  const substanceIds = resources.values.filter((resourceId) => !isItemId(resourceId));
  return {
    formatVersion: 1,
    packId,
    conditions: conditions.values,
    processes: processes.values.map(descriptions.describeProcess).map(encodeName),
    substances: substanceIds.map(descriptions.describeSubstance).map(encodeName),
    names: names.values,
    containerByItemId,
    recipeIdByFormerId: Object.fromEntries(
      pack.recipes.flatMap(({ id, formerIds = [] }) => formerIds.map((formerId) => [formerId, id])),
    ),
    dynamicRecipes,
    resourceIds: joinRows(resources.values),
    resourceRows: joinRows(
      resourceRows.map((row) => JSON.stringify(resourceRowSchema.assert(row))),
    ),
    ingredientRows: joinRows(
      ingredientRows.map((row) => JSON.stringify(ingredientRowSchema.assert(row))),
    ),
    recipeIds: joinRows(pack.recipes.map((recipe) => recipe.id)),
    recipeConditions,
    recipeRows: joinRows(recipeRows.map((row) => JSON.stringify(recipeRowSchema.assert(row)))),
  };
}

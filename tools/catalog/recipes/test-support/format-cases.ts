import { loadRecipeBook } from '@village-planner/catalog/recipes';
import { expect, it } from 'vitest';

function formatVariant(variant) {
  return variant ? ` [${variant.nameEn}]` : '';
}

/** The key of a long list is truncated and ends in a hash. */
function formatIngredient({ key, members }) {
  return key.includes('~') ? `${members[0]} or ${members.length - 1} others` : key;
}

/** For example `2 #planks + 1 shears kept -> 4 stick @1/2`, without the base game's namespace. */
function formatRecipe({ inputs, outputs }) {
  const inputTexts = inputs.map(
    ({ ingredient, amount, isKept, variant }) =>
      `${amount} ${formatIngredient(ingredient)}${formatVariant(variant)}${isKept ? ' kept' : ''}`,
  );
  const outputTexts = outputs.map(({ resourceId, amount, chance, variant }) => {
    const chanceText = chance.denominator > 1 ? ` @${chance.numerator}/${chance.denominator}` : '';
    return `${amount} ${resourceId}${formatVariant(variant)}${chanceText}`;
  });
  return `${inputTexts.join(' + ')} -> ${outputTexts.join(' + ')}`.replaceAll('minecraft:', '');
}

/**
 * Checks the compiled catalog against values that were read from the upstream recipe files.
 * Each case starts with [recipe type, game version, recipe id]. A `supported` case adds the
 * expected recipe, and a `dynamic` case an item that the recipe concerns.
 */
export function testFormats(formats, { supported, dynamic = [], omitted = [] }) {
  it.each(supported)('reads %s (%s %s)', async (_type, gameVersion, recipeId, expected) => {
    const book = await loadRecipeBook({ gameVersion });
    expect(formatRecipe(book.getRecipe(recipeId))).toBe(expected);
  });

  it.each(dynamic)('treats %s as dynamic', async (_type, gameVersion, recipeId, itemId) => {
    const book = await loadRecipeBook({ gameVersion });
    expect(book.getDynamicRecipes(itemId).map((recipe) => recipe.id)).toContain(recipeId);
  });

  it.each(omitted)('leaves out %s (%s %s)', async (_type, gameVersion, recipeId) => {
    const book = await loadRecipeBook({ gameVersion });
    expect(book.getRecipe(recipeId)).toBeUndefined();
  });

  it('has a case for every format', () => {
    const testedTypes = new Set([...supported, ...dynamic, ...omitted].map(([type]) => type));
    expect(testedTypes).toEqual(new Set(Object.keys(formats.readers)));
  });
}

import { describe, expect, it } from 'vitest';
import { loadItemCatalog } from '../items-node/index.ts';
import { GAME_VERSIONS, PACKS } from '../items/index.ts';
import { isItemId, loadRecipeBook } from './index.ts';

const items = loadItemCatalog();
const baseItemIds = new Set(items.items.flatMap((item) => item.variant?.baseItemId ?? []));
const packVersions = PACKS.flatMap(({ id, versions }) =>
  versions.map(({ gameVersion }) => ({ packId: id, gameVersion })),
);
const multiModVersions = GAME_VERSIONS.filter(
  (gameVersion) => packVersions.filter((version) => version.gameVersion === gameVersion).length > 2,
);
const scopes = [
  ...multiModVersions.map((gameVersion) => ({ gameVersion })),
  ...packVersions.map(({ packId, gameVersion }) => ({
    gameVersion,
    enabledPacks: ['minecraft', packId],
  })),
];

const FORMAT_CODE_OR_RAW_KEY = /%(\d+\$)?[sd]|§|[a-z]\.[a-z]|[a-z]_[a-z]|undefined/;

function listResourceIds({ inputs = [], outputs = [], process }) {
  return [
    ...inputs.flatMap((input) => input.ingredient.members),
    ...outputs.map((output) => output.resourceId),
    ...process.stationItemIds,
    process.iconItemId,
  ];
}

function listNames({ inputs = [], outputs = [], requirements = [], process, sequence, note }) {
  const variants = [...inputs, ...outputs].map((stack) => stack.variant);
  const stepProcesses = sequence?.steps.map((step) => step.process) ?? [];
  return [process, note, ...requirements, ...variants, ...stepProcesses].filter(Boolean);
}

function getSupportedShare(books, isCounted) {
  const supportedCount = books.flatMap((book) => book.listRecipes()).filter(isCounted).length;
  const dynamicCount = books.flatMap((book) => book.listDynamicRecipes()).filter(isCounted).length;
  return supportedCount / (supportedCount + dynamicCount);
}

describe.each(scopes)('recipes of $gameVersion with packs $enabledPacks', async (scope) => {
  const book = await loadRecipeBook(scope);
  const recipes = book.listRecipes();
  const allRecipes = [...recipes, ...book.listDynamicRecipes()];
  const resourceIds = [...new Set(allRecipes.flatMap(listResourceIds))];
  const findViolations = (isValid) =>
    recipes.filter((recipe) => !isValid(recipe)).map(({ id }) => id);

  it('has unique recipe ids', () => {
    expect(new Set(allRecipes.map(({ id }) => id)).size).toBe(allRecipes.length);
  });

  it('resolves every id within the scope', () => {
    const isResolved = (id) =>
      isItemId(id) ? items.getAvailability(id, scope) === 'available' : book.getSubstance(id);
    expect(resourceIds.filter((id) => !isResolved(id))).toEqual([]);
  });

  it('gives every ingredient distinct members', () => {
    const hasDistinctMembers = ({ ingredient: { members } }) =>
      members.length > 0 && new Set(members).size === members.length;
    expect(findViolations(({ inputs }) => inputs.every(hasDistinctMembers))).toEqual([]);
  });

  it('has only positive integer amounts', () => {
    const isPositive = ({ amount }) => Number.isInteger(amount) && amount > 0;
    expect(
      findViolations(({ inputs, outputs }) => [...inputs, ...outputs].every(isPositive)),
    ).toEqual([]);
  });

  it('has only chances above zero and at most one', () => {
    const isProbability = ({ chance }) =>
      chance.numerator > 0 && chance.numerator <= chance.denominator;
    expect(findViolations(({ outputs }) => outputs.every(isProbability))).toEqual([]);
  });

  it('names a variant by its own id, not by a label on its base item', () => {
    const hasLabeledBaseItem = ({ inputs, outputs }) =>
      [...inputs, ...outputs].some(
        (stack) => stack.variant && baseItemIds.has(stack.resourceId ?? stack.ingredient.key),
      );
    expect(findViolations((recipe) => !hasLabeledBaseItem(recipe))).toEqual([]);
  });

  it('has only rectangular grids', () => {
    expect(findViolations(({ grid }) => !grid || grid.cells.length % grid.width === 0)).toEqual([]);
  });

  it('has no raw key or format code in a name', () => {
    const substances = resourceIds.flatMap((id) => book.getSubstance(id) ?? []);
    const names = [...allRecipes.flatMap(listNames), ...substances];
    const texts = new Set(names.flatMap(({ nameEn, nameEs }) => [nameEn, nameEs]));
    expect([...texts].filter((text) => FORMAT_CODE_OR_RAW_KEY.test(text))).toEqual([]);
  });

  it('indexes every recipe by its outputs', () => {
    const isIndexed = (recipe) =>
      recipe.outputs.every(({ resourceId }) =>
        book.getRecipesByOutput(resourceId).includes(recipe),
      );
    expect(findViolations(isIndexed)).toEqual([]);
  });

  it('indexes every recipe by the members of its inputs', () => {
    const isIndexed = (recipe) =>
      recipe.inputs
        .flatMap((input) => input.ingredient.members)
        .every((id) => book.getRecipesByInput(id).includes(recipe));
    expect(findViolations(isIndexed)).toEqual([]);
  });
});

describe('supported share', () => {
  it('is at least 95% overall', async () => {
    const books = await Promise.all(
      GAME_VERSIONS.map((gameVersion) => loadRecipeBook({ gameVersion })),
    );
    expect(getSupportedShare(books, () => true)).toBeGreaterThanOrEqual(0.95);
  });

  it.each(packVersions)(
    'is at least 85% for $packId in $gameVersion',
    async ({ packId, gameVersion }) => {
      const book = await loadRecipeBook({ gameVersion });
      expect(
        getSupportedShare([book], (recipe) => recipe.packId === packId),
      ).toBeGreaterThanOrEqual(0.85);
    },
  );
});

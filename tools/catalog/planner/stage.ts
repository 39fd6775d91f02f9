import { BASE_PACK_ID, findPackOfItem } from '@village-planner/catalog/items';
import {
  ID_SEPARATOR,
  type DefaultsFile,
  type DefaultsTableName,
} from '@village-planner/catalog/recipe-file';
import { loadRecipeBook, type Recipe, type RecipeBook } from '@village-planner/catalog/recipes';
import { type } from 'arktype';
import { createImportableFiles } from '../importable-files.ts';
import { importPackModules } from '../pack-registry.ts';
import type { CatalogSources } from '../sources/index.ts';
import type { StageOutput } from '../stage-output.ts';
import { listLosslessRecipes } from './lossless-recipes.ts';
import { createRanking, type Ranking } from './rank-recipes.ts';
import { mergeRules, type PlannerRules } from './rules.ts';
import { listPartRecipes } from './station-parts.ts';
import { indexWoods } from './woods.ts';

/** One row of one table of a pack's file. */
interface Entry {
  readonly packId: string;
  readonly table: DefaultsTableName;
  readonly key: string;
  readonly ids: readonly string[];
}

/** Where a mod tells the EMI recipe viewer which of its recipes are the usual ones. */
const STATED_DEFAULTS_DIRECTORY = 'assets/emi/recipe/defaults/';
const statedDefaultsSchema = type({ added: 'string[]' });

function readStatedRecipeIds({ packArchives }: CatalogSources): Set<string> {
  return new Set(
    packArchives.flatMap((archive) =>
      archive
        .listPaths(STATED_DEFAULTS_DIRECTORY)
        .flatMap((path) => statedDefaultsSchema.assert(archive.readJson(path)).added),
    ),
  );
}

function createEntry(table: DefaultsTableName, resourceId: string, ids: readonly string[]): Entry {
  const packId = findPackOfItem(resourceId.replace(/^\w+\//, ''))?.id ?? BASE_PACK_ID;
  return { packId, table, key: resourceId, ids };
}

function listMemberEntries(ranking: Ranking, recipe: Recipe): Entry[] {
  return recipe.inputs.flatMap((input) => {
    const { key, members } = input.ingredient;
    const memberId = ranking.getInputId(recipe, input);
    return memberId === members[0]
      ? []
      : { packId: recipe.packId, table: 'members', key, ids: [memberId] };
  });
}

function listEntries(book: RecipeBook, ranking: Ranking): Entry[] {
  const recipes = book.listRecipes();
  const listIds = (listedRecipes: readonly Recipe[]) => listedRecipes.map(({ id }) => id);
  const resourceIds = new Set(
    recipes.flatMap(({ outputs }) => outputs.map(({ resourceId }) => resourceId)),
  );
  const stationIds = new Set(recipes.flatMap(({ process }) => process.stationItemIds));
  return [
    ...[...resourceIds].flatMap((resourceId) => {
      const defaultRecipes = ranking.listRecipes(resourceId).slice(0, 1);
      const cut = ranking.findStonecutterRecipe(resourceId);
      return [
        createEntry('recipes', resourceId, listIds(defaultRecipes)),
        createEntry('cuts', resourceId, cut && !defaultRecipes.includes(cut) ? [cut.id] : []),
        createEntry('lossless', resourceId, listIds(listLosslessRecipes(book, resourceId))),
      ];
    }),
    ...[...stationIds].map((itemId) =>
      createEntry('parts', itemId, listIds(listPartRecipes(ranking, itemId))),
    ),
    ...[...indexWoods(book, ranking)].map(([itemId, logId]) =>
      createEntry('woods', itemId, [logId]),
    ),
    ...recipes.flatMap((recipe) => listMemberEntries(ranking, recipe)),
  ];
}

function getEntryKey({ packId, table, key }: Entry): string {
  return [packId, table, key].join(' ');
}

/**
 * Joins the ids that `books` give for each key: the app takes the first that its own book has.
 * Leaves out what the app assumes, that a resource's default is the recipe with the same id, if any.
 */
function mergeEntries(books: readonly RecipeBook[], entries: readonly Entry[]): Entry[] {
  const recipeIds = new Set(books.flatMap((book) => book.listRecipes().map(({ id }) => id)));
  return [...Map.groupBy(entries, getEntryKey).values()]
    .map((group) =>
      group.reduce((merged, { ids }) => ({
        ...merged,
        ids: [...new Set([...merged.ids, ...ids])],
      })),
    )
    .filter(
      ({ table, key, ids }) =>
        ids.join() !== (table === 'recipes' && recipeIds.has(key) ? key : ''),
    );
}

/** One layer for each set of game versions that share some entries. */
function createLayers(
  entries: readonly (Entry & { gameVersion: string })[],
): DefaultsFile['layers'] {
  const layerByVersions = new Map<string, DefaultsFile['layers'][number]>();
  for (const group of Map.groupBy(
    entries,
    (entry) => `${getEntryKey(entry)} ${entry.ids.join()}`,
  ).values()) {
    const gameVersions = group.map(({ gameVersion }) => gameVersion);
    const layer = layerByVersions.get(gameVersions.join()) ?? { gameVersions, tables: {} };
    layerByVersions.set(gameVersions.join(), layer);
    for (const { table, key, ids } of group)
      (layer.tables[table] ??= {})[key] = ids.join(ID_SEPARATOR);
  }
  return [...layerByVersions.values()];
}

export async function buildStage(sources: CatalogSources): Promise<StageOutput> {
  const modules = await importPackModules<{ plannerRules: PlannerRules }>('planner.ts');
  const rules = mergeRules([...modules.values()].map(({ plannerRules }) => plannerRules));
  const statedIds = readStatedRecipeIds(sources);

  const entries = [];
  for (const [gameVersion, archives] of Map.groupBy(
    sources.packArchives,
    (archive) => archive.gameVersion,
  )) {
    const packIds = archives.map(({ packId }) => packId);
    // Some recipes exist only with, or only without, another mod.
    const scopes = [...packIds.map((packId) => [packId]), packIds].map((enabledPacks) => ({
      gameVersion,
      enabledPacks,
    }));
    const books = [...new Set(await Promise.all(scopes.map(loadRecipeBook)))];
    const bookEntries = books.flatMap((book) =>
      listEntries(book, createRanking(book, rules, statedIds)),
    );
    entries.push(...mergeEntries(books, bookEntries).map((entry) => ({ ...entry, gameVersion })));
  }

  const entriesByPackId = Map.groupBy(entries, (entry) => entry.packId);
  const files = [...entriesByPackId].map(([packId, packEntries]) => {
    const {
      silkTouchItemIds = [],
      farmItemIds = [],
      stationCounts = {},
    } = modules.get(packId)?.plannerRules ?? {};
    const content = {
      packId,
      silkTouchItemIds,
      farmItemIds,
      stationCounts,
      layers: createLayers(packEntries),
    };
    return { name: packId, selector: { packId }, content };
  });
  return {
    files: createImportableFiles('defaults', files),
    reportLines: [`${statedIds.size} default recipes stated by mods`],
  };
}

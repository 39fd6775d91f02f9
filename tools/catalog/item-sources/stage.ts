import { BASE_PACK_ID, getItemPath, type ItemCatalog } from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { loadRecipeBook } from '@village-planner/catalog/recipes';
import { createSourceBook, type SourceFile } from '@village-planner/catalog/source-file';
import { createImportableFiles } from '../importable-files.ts';
import { importPackModules } from '../pack-registry.ts';
import { createNameIndex, type NameLookup } from '../recipes/names/name-lookup.ts';
import type { CatalogSources, PackArchive } from '../sources/index.ts';
import type { StageOutput } from '../stage-output.ts';
import { compilePack } from './compile-pack.ts';
import type { PackContext } from './context.ts';
import { measureCoverage } from './coverage.ts';
import { createDataPack } from './data-pack.ts';
import { encodePack } from './encode-pack.ts';
import { listUnnamedChestIds } from './loot-sources.ts';
import type { SourceRules } from './rules.ts';
import { collectNames } from './source-names.ts';

type RuleModules = ReadonlyMap<string, { sourceRules: SourceRules }>;

async function createContext(
  sources: CatalogSources,
  archive: PackArchive,
  items: ItemCatalog,
  modules: RuleModules,
  names: NameLookup,
): Promise<PackContext> {
  const { packId, gameVersion } = archive;
  const dependencies = [
    ...sources.packArchives.filter((other) => other.packId === BASE_PACK_ID),
    ...sources.loaderTagArchives,
  ].filter((other) => other.gameVersion === gameVersion && packId !== BASE_PACK_ID);
  const baseRules = modules.get(BASE_PACK_ID)?.sourceRules ?? {};
  const rules = modules.get(packId)?.sourceRules ?? {};
  const versionItems = items.listItems({ gameVersion });
  const recipeBook = await loadRecipeBook({ gameVersion, enabledPacks: [packId] });
  return {
    data: createDataPack(archive, dependencies),
    rules,
    baseRules,
    dimensions: [...new Set([baseRules, rules])].flatMap(({ dimensions = [] }) => dimensions),
    itemIds: new Set(versionItems.map(({ id }) => id)),
    ownItemIds: new Set(versionItems.filter((item) => item.packId === packId).map(({ id }) => id)),
    hasRecipe: (itemId) => recipeBook.getRecipesByOutput(itemId).length > 0,
    hasMob: (mobId) => names.hasName(`entity.${mobId}`),
  };
}

async function reportCoverage(items: ItemCatalog, file: SourceFile): Promise<string[]> {
  const lines: string[] = [];
  for (const gameVersion of file.gameVersions) {
    const book = createSourceBook(gameVersion, [file]);
    const { rawMaterialCount, missingItemIds } = await measureCoverage(
      items,
      book,
      file.packId,
      gameVersion,
    );
    lines.push(
      `${file.packId} ${gameVersion}: ${rawMaterialCount - missingItemIds.length} of ${rawMaterialCount} raw materials have a source or are unobtainable`,
    );
    if (missingItemIds.length > 0)
      lines.push(`  No source: ${missingItemIds.map(getItemPath).join(' ')}`);
  }
  return lines;
}

export async function buildStage(sources: CatalogSources): Promise<StageOutput> {
  const items = loadItemCatalog();
  const modules = await importPackModules<{ sourceRules: SourceRules }>('sources.ts');
  const nameIndex = createNameIndex(sources.packArchives, items);

  const packVersions = await Promise.all(
    sources.packArchives.map(async (archive) => {
      const names = nameIndex.getLookup(archive);
      const context = await createContext(sources, archive, items, modules, names);
      const sourcesByItemId = compilePack(context);
      const nameById = collectNames(context, names, [...sourcesByItemId.values()].flat());
      return {
        packId: archive.packId,
        gameVersion: archive.gameVersion,
        sourcesByItemId,
        nameById,
        unnamedChestIds: listUnnamedChestIds(context),
      };
    }),
  );
  const missingTranslations = nameIndex.listMissingTranslations();
  if (missingTranslations.length > 0) throw new Error(missingTranslations.join('\n'));

  const files = [...Map.groupBy(packVersions, ({ packId }) => packId)].map(([packId, versions]) =>
    encodePack(packId, versions),
  );
  const unnamedChestIds = new Set(packVersions.flatMap((version) => version.unnamedChestIds));
  const coverageLines = await Promise.all(files.map((file) => reportCoverage(items, file)));
  return {
    files: createImportableFiles(
      'sources',
      files.map((file) => ({
        name: file.packId,
        selector: { packId: file.packId, gameVersions: file.gameVersions },
        content: file,
      })),
    ),
    reportLines: [
      ...coverageLines.flat(),
      ...[...unnamedChestIds].map((id) => `No lootTables rule names the structure of ${id}.`),
    ],
  };
}

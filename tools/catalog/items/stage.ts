import { createItemCatalog, type CatalogItem, type Pack } from '@village-planner/catalog/items';
import { createImportableFiles } from '../importable-files.ts';
import { importPackModules, PACK_DEFINITIONS } from '../pack-registry.ts';
import { createNameIndex } from '../recipes/names/name-lookup.ts';
import type { VariantRules } from '../recipes/variant-rules.ts';
import type { CatalogSources } from '../sources/index.ts';
import { formatJsonRows, throwErrors, type StageOutput } from '../stage-output.ts';
import { assertUniqueNames, compileItems } from './compile-items.ts';
import { addVariants, readVariants, removeCopies } from './compile-variants.ts';
import { encodeItems } from './encode-items.ts';
import type { ItemRules } from './item-rules.ts';
import { createTranslator, readDictionary } from './model-translations.ts';
import { readItems, type SourceItem } from './read-items.ts';

function formatReportLine(pack: Pack, items: readonly CatalogItem[]): string {
  const variantCount = items.filter((item) => item.variant).length;
  const translatedCount = items.filter((item) => item.isModelTranslated).length;
  return `${pack.id}: ${items.length} items in ${pack.versions.length} versions, ${variantCount} variants, ${translatedCount} model-translated`;
}

function listAliases(
  sourceItems: readonly Pick<SourceItem, 'id' | 'gameId' | 'gameVersion'>[],
): Pack['aliases'] {
  const aliasByGameId = new Map<string, Pack['aliases'][number]>();
  for (const { id: itemId, gameId, gameVersion } of sourceItems) {
    if (itemId === gameId) continue;
    const gameVersions = new Set(aliasByGameId.get(gameId)?.gameVersions).add(gameVersion);
    aliasByGameId.set(gameId, { itemId, gameId, gameVersions: [...gameVersions] });
  }
  return [...aliasByGameId.values()];
}

export async function buildStage(sources: CatalogSources): Promise<StageOutput> {
  const itemModules = await importPackModules<{ itemRules: ItemRules }>('items.ts');
  const variantModules = await importPackModules<{ variantRules: VariantRules }>('variants.ts');

  const drafts = PACK_DEFINITIONS.map(({ releases, ...definition }) => {
    const archives = sources.packArchives.filter((archive) => archive.packId === definition.id);
    if (archives.length === 0) throw new Error(`The sources have no archive of ${definition.id}.`);
    const versions = archives.map(({ gameVersion, modVersion }) => ({
      gameVersion,
      modVersion,
      releases: releases[gameVersion] ?? [gameVersion],
    }));
    const rules = itemModules.get(definition.id)?.itemRules ?? {};
    const sourceItems = archives.flatMap((archive) => readItems(archive, rules));
    const translator = createTranslator(definition.id, readDictionary(definition.id));
    const items = compileItems(definition.id, sourceItems, translator, rules);
    return { definition, archives, versions, rules, sourceItems, items, translator };
  });

  // Variants come second, because their names contain those of other packs' items.
  const baseItems = createItemCatalog(drafts.flatMap((draft) => draft.items));
  const nameIndex = createNameIndex(sources.packArchives, baseItems);
  const allVariants = removeCopies(
    drafts.flatMap(({ definition, archives, rules }) => {
      const variantRules = variantModules.get(definition.id)?.variantRules ?? {};
      return archives.flatMap((archive) =>
        readVariants(archive, nameIndex.getLookup(archive), variantRules, rules),
      );
    }),
  );
  const packs = drafts.map(({ definition, versions, sourceItems, items }) => {
    const variants = allVariants.filter((variant) => variant.packId === definition.id);
    return {
      pack: { ...definition, versions, aliases: listAliases([...sourceItems, ...variants]) },
      items: addVariants(items, variants, baseItems),
    };
  });
  throwErrors([
    ...drafts.flatMap(({ translator }) => translator.listErrors()),
    ...nameIndex.listMissingTranslations(),
  ]);
  for (const { pack, items } of packs) assertUniqueNames(pack.id, items);

  const itemFiles = packs.map(({ pack, items }) => ({
    name: pack.id,
    selector: { packId: pack.id },
    content: encodeItems(pack.id, items),
  }));
  return {
    files: {
      ...createImportableFiles('items', itemFiles),
      'packs.json': formatJsonRows(packs.map(({ pack }) => pack)),
    },
    reportLines: packs.map(({ pack, items }) => formatReportLine(pack, items)),
  };
}

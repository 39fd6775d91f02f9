import { BASE_PACK_ID, type ItemCatalog } from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { createImportableFiles, type ImportableFile } from '../importable-files.ts';
import type { CatalogSources } from '../sources/index.ts';
import { throwErrors, type StageOutput } from '../stage-output.ts';
import { compilePack } from './compile-pack.ts';
import { encodePack } from './encode-pack.ts';
import { loadFormatRegistry, type FormatRegistry } from './format-registry.ts';
import { BUCKET, listFluidBuckets } from './in-world.ts';
import { createDescriptions } from './names/descriptions.ts';
import { createNameIndex } from './names/name-lookup.ts';
import { isBeforeVersion } from './recipe-files.ts';
import { formatReport } from './report.ts';
import { createResourceRegistry } from './resource-registry.ts';
import { splitIntoLayers } from './share-recipes.ts';

type PackVersion = ReturnType<typeof compileGameVersion>[number];

function compileGameVersion(
  sources: CatalogSources,
  items: ItemCatalog,
  formats: FormatRegistry,
  nameIndex: ReturnType<typeof createNameIndex>,
  gameVersion: string,
) {
  const archives = sources.packArchives.filter((archive) => archive.gameVersion === gameVersion);
  const versionItems = items.listItems({ gameVersion });
  const resources = createResourceRegistry(sources, items, gameVersion, formats.tagSubstitutes);
  const itemIds = new Set(versionItems.map((item) => item.id));

  return archives.map((archive, index) => {
    const { packId } = archive;
    const names = nameIndex.getLookup(archive);
    const packItems = versionItems.filter((item) => item.packId === packId);
    const packItemIds = new Set(packItems.map((item) => item.id).sort());
    const pack = compilePack(archive, {
      formats,
      resources,
      names,
      packItemIds,
      laterArchives: archives.slice(index + 1),
      newerArchives: sources.packArchives.filter(
        (other) => other.packId === packId && isBeforeVersion(gameVersion, other.gameVersion),
      ),
    });
    const containerByItemId = { ...formats.getPackFormats(packId).containerByItemId };
    for (const { itemId } of listFluidBuckets(packItemIds, names))
      containerByItemId[itemId] = BUCKET;
    const descriptions = createDescriptions(names, itemIds, formats.substanceNames);
    return { archive, pack, containerByItemId, descriptions };
  });
}

function encodeMod({
  archive,
  pack,
  containerByItemId,
  descriptions,
}: PackVersion): ImportableFile {
  const { packId, gameVersion } = archive;
  return {
    name: `${packId}-${gameVersion}`,
    selector: { packId, gameVersions: [gameVersion] },
    content: encodePack(packId, pack, containerByItemId, descriptions),
  };
}

/** Only the base game is stored in layers. A mod's versions share little, as their tags differ. */
function encodeBaseGame(versions: readonly PackVersion[]): ImportableFile[] {
  const layers = splitIntoLayers(
    versions.map(({ archive, pack }) => ({
      gameVersion: archive.gameVersion,
      recipeByKey: new Map(
        [...pack.recipes, ...pack.dynamicRecipes].map((recipe) => [JSON.stringify(recipe), recipe]),
      ),
    })),
  );
  return versions.flatMap(({ archive, containerByItemId, descriptions }) =>
    layers
      .filter(({ gameVersions }) => gameVersions.at(-1) === archive.gameVersion)
      .map(({ gameVersions, recipes }) => ({
        name: [BASE_PACK_ID, ...new Set([gameVersions[0], archive.gameVersion])].join('-'),
        selector: { packId: BASE_PACK_ID, gameVersions },
        content: encodePack(
          BASE_PACK_ID,
          {
            recipes: recipes.filter((recipe) => 'outputs' in recipe),
            dynamicRecipes: recipes.filter((recipe) => 'note' in recipe),
          },
          containerByItemId,
          descriptions,
        ),
      })),
  );
}

export async function buildStage(sources: CatalogSources): Promise<StageOutput> {
  const items = loadItemCatalog();
  const formats = await loadFormatRegistry();
  const nameIndex = createNameIndex(sources.packArchives, items);
  const packs = sources.gameVersions.flatMap((gameVersion) =>
    compileGameVersion(sources, items, formats, nameIndex, gameVersion),
  );
  throwErrors([
    ...packs.flatMap(({ pack }) => pack.errors),
    ...nameIndex.listMissingTranslations(),
  ]);

  const files = [
    ...encodeBaseGame(packs.filter(({ archive }) => archive.packId === BASE_PACK_ID)),
    ...packs.filter(({ archive }) => archive.packId !== BASE_PACK_ID).map(encodeMod),
  ];
  // Encoding looks up the names of processes and substances.
  throwErrors(nameIndex.listMissingTranslations());
  return { files: createImportableFiles('recipes', files), reportLines: formatReport(packs) };
}

import type { ItemCatalog } from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import type { CatalogSources } from '../sources/index.ts';
import type { StageOutput } from '../stage-output.ts';
import { compilePack } from './compile-pack.ts';
import { encodePack, formatPackFile } from './encode-pack.ts';
import { loadFormatRegistry, type FormatRegistry } from './format-registry.ts';
import { BUCKET, listFluidBuckets } from './in-world.ts';
import { createDescriptions } from './names/descriptions.ts';
import { createNameLookup } from './names/name-lookup.ts';
import { createImporterFiles } from './pack-importers.ts';
import { formatReport } from './report.ts';
import { createResourceRegistry } from './resource-registry.ts';

function buildGameVersion(
  sources: CatalogSources,
  items: ItemCatalog,
  formats: FormatRegistry,
  gameVersion: string,
) {
  const archives = sources.packArchives.filter((archive) => archive.gameVersion === gameVersion);
  const versionItems = items.listItems({ gameVersion });
  const resources = createResourceRegistry(sources, items, gameVersion);
  const names = createNameLookup(sources.packArchives, items, gameVersion);
  const itemIds = new Set(versionItems.map((item) => item.id));
  const descriptions = createDescriptions(names, itemIds, formats.substanceNames);

  const packs = archives.map((archive, index) => {
    const { packId } = archive;
    const packItems = versionItems.filter((item) => item.packId === packId);
    const packItemIds = new Set(packItems.map((item) => item.id).sort());
    const laterArchives = archives.slice(index + 1);
    const pack = compilePack(archive, { formats, resources, names, packItemIds, laterArchives });
    const containerByItemId = { ...formats.getPackFormats(packId).containerByItemId };
    for (const { itemId } of listFluidBuckets(packItemIds, names))
      containerByItemId[itemId] = BUCKET;
    return { archive, pack, file: encodePack(packId, pack, containerByItemId, descriptions) };
  });

  const errors = [
    ...packs.flatMap(({ pack }) => pack.errors),
    ...[...names.untranslatedNames].map(
      (name) => `names/model-translations.json has no entry for "${name}".`,
    ),
  ];
  return { packs, errors };
}

export async function buildStage(sources: CatalogSources): Promise<StageOutput> {
  const items = loadItemCatalog();
  const formats = await loadFormatRegistry();
  const versions = sources.gameVersions.map((gameVersion) =>
    buildGameVersion(sources, items, formats, gameVersion),
  );
  const errors = new Set(versions.flatMap((version) => version.errors));
  if (errors.size > 0) throw new Error([...errors].join('\n'));

  const packs = versions.flatMap((version) => version.packs);
  const files = createImporterFiles(sources.packArchives);
  for (const { archive, file } of packs) {
    files[`${archive.gameVersion}/${archive.packId}.json`] = formatPackFile(file);
  }
  return { files, reportLines: formatReport(packs) };
}

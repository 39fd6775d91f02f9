import { parseItemFile } from '@village-planner/catalog/item-file';
import type { CatalogItem, Pack } from '@village-planner/catalog/items';
import { importPackModules, PACK_DEFINITIONS } from '../pack-registry.ts';
import type { CatalogSources } from '../sources/index.ts';
import { formatJsonRows, type StageOutput } from '../stage-output.ts';
import { compileItems } from './compile-items.ts';
import type { ItemRules } from './item-rules.ts';
import { createTranslator, readDictionary } from './model-translations.ts';
import { readItems } from './read-items.ts';

function formatReportLine(pack: Pack, items: readonly CatalogItem[]): string {
  const versionCounts = pack.versions.map(({ gameVersion }) => {
    const count = items.filter((item) => item.gameVersions.includes(gameVersion)).length;
    return `${count} in ${gameVersion}`;
  });
  const translatedCount = items.filter((item) => item.isModelTranslated).length;
  return `${pack.id}: ${items.length} items (${versionCounts.join(', ')}), ${translatedCount} model-translated`;
}

export async function buildStage(sources: CatalogSources): Promise<StageOutput> {
  const modules = await importPackModules<{ itemRules: ItemRules }>('items.ts');
  const files: Record<string, string> = {};
  const reportLines: string[] = [];
  const packs: Pack[] = [];
  for (const definition of PACK_DEFINITIONS) {
    const archives = sources.packArchives.filter((archive) => archive.packId === definition.id);
    if (archives.length === 0) throw new Error(`The sources have no archive of ${definition.id}.`);
    const versions = archives.map(({ gameVersion, modVersion }) => ({ gameVersion, modVersion }));
    const pack = { ...definition, versions };

    const translator = createTranslator(pack.id, readDictionary(pack.id));
    const rules = modules.get(pack.id)?.itemRules ?? {};
    const sourceItems = archives.flatMap((archive) => readItems(archive, rules));
    const items = parseItemFile(compileItems(pack.id, sourceItems, translator, rules));
    translator.assertComplete();

    packs.push(pack);
    files[`${pack.id}.json`] = formatJsonRows(items);
    reportLines.push(formatReportLine(pack, items));
  }
  return { files: { ...files, 'packs.json': formatJsonRows(packs) }, reportLines };
}

import { BASE_PACK_ID } from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { importPackModules } from '../pack-registry.ts';
import type { CatalogSources } from '../sources/index.ts';
import { formatJsonRows, type StageOutput } from '../stage-output.ts';
import { readEmiAliases } from './emi-aliases.ts';
import {
  listAliases,
  listKeywords,
  splitTexts,
  type ResourceText,
  type SearchRules,
} from './search-rules.ts';
import { compileSubstances } from './substances.ts';

function readModKeywords({ packArchives }: CatalogSources): ResourceText[] {
  return packArchives
    .filter(({ packId }) => packId === BASE_PACK_ID)
    .flatMap((baseArchive) =>
      packArchives
        .filter(({ gameVersion }) => gameVersion === baseArchive.gameVersion)
        .flatMap((archive) => readEmiAliases(archive, baseArchive)),
    );
}

/** A JSON object of distinct texts by id, with one id per line. */
function formatTextsById(entries: readonly ResourceText[]): string {
  const lines = [...Map.groupBy(entries, ({ resourceId }) => resourceId)].map(([id, group]) => {
    const texts = new Set(group.map(({ text }) => text));
    return `${JSON.stringify(id)}:${JSON.stringify([...texts])}`;
  });
  return `{\n${lines.sort().join(',\n')}\n}\n`;
}

export async function buildStage(sources: CatalogSources): Promise<StageOutput> {
  const catalog = loadItemCatalog();
  const substances = await compileSubstances();
  const resourceIds = new Set([...catalog.items, ...substances].map(({ id }) => id));
  const packNames: ResourceText[] = [];
  const aliases: ResourceText[] = [];
  const keywords = readModKeywords(sources).filter(({ resourceId }) => resourceIds.has(resourceId));

  const modules = await importPackModules<{ searchRules: SearchRules }>('search-words.ts');
  for (const [packId, { searchRules }] of modules) {
    const items = catalog.listItems({ enabledPacks: [packId] });
    const names = searchRules.packNames ? splitTexts(searchRules.packNames) : [];
    packNames.push(...names.map((text) => ({ resourceId: packId, text })));
    aliases.push(...listAliases(items, searchRules));
    keywords.push(...listKeywords(items, searchRules));
  }
  return {
    files: {
      'pack-names.json': formatTextsById(packNames),
      'aliases.json': formatTextsById(aliases),
      'keywords.json': formatTextsById(keywords),
      'substances.json': formatJsonRows(substances),
    },
    reportLines: [
      `${aliases.length} aliases, ${keywords.length} keywords, ${substances.length} substances`,
    ],
  };
}

import { BASE_PACK_ID, getItemPath } from '@village-planner/catalog/items';
import { type } from 'arktype';
import { listRecipePaths } from '../recipes/recipe-files.ts';
import type { PackArchive } from '../sources/index.ts';
import { isObtainable, listNameKeys, type ItemRules } from './item-rules.ts';
import { readLanguageFiles, type LocalizedText } from './language-files.ts';
import { inferStackSize } from './stack-sizes.ts';

/** An item as one version of its pack describes it. */
export interface SourceItem {
  readonly id: string;
  /** The id in this version, which differs from `id` after a rename. */
  readonly gameId: string;
  readonly gameVersion: string;
  readonly names: LocalizedText & { readonly en_us: string };
  /** The tooltip line under the name, such as a music disc's track. */
  readonly descriptions: LocalizedText;
  /** Undefined for a base game version whose reports do not state it. */
  readonly stackSize: number | undefined;
  readonly mentionCount: number;
}

const COMPONENT_REPORT_PATH = 'reports/item_components.json';
const registrySchema = type('string[]');
const componentReportSchema = type({ '[string]': { 'minecraft:max_stack_size?': 'number' } });

/** A mod ships no registry, so every item model is a candidate. Those without a name are not items. */
function listCandidateIds(archive: PackArchive): string[] {
  if (archive.packId === BASE_PACK_ID) {
    const paths = registrySchema.assert(archive.readJson('reports/items.json'));
    return paths.map((path) => `${BASE_PACK_ID}:${path}`);
  }
  return archive.namespaces.flatMap((namespace) => {
    // From 1.21.4, each item has a file under `items/` that points to its model.
    const definitionPaths = archive.listPaths(`assets/${namespace}/items/`);
    const filePaths =
      definitionPaths.length > 0
        ? definitionPaths
        : archive.listPaths(`assets/${namespace}/models/item/`);
    return filePaths.flatMap((filePath) => {
      const path = /\/items?\/(\w+)\.json$/.exec(filePath)?.[1];
      return path === undefined ? [] : [`${namespace}:${path}`];
    });
  });
}

function createStackSizeLookup(
  archive: PackArchive,
  rules: ItemRules,
): (itemId: string) => number | undefined {
  if (archive.packId !== BASE_PACK_ID) {
    return (itemId) => {
      const isBlock = archive.hasFile(`assets/${itemId.replace(':', '/blockstates/')}.json`);
      return inferStackSize(itemId, isBlock, rules);
    };
  }
  const report = archive.hasFile(COMPONENT_REPORT_PATH)
    ? componentReportSchema.assert(archive.readJson(COMPONENT_REPORT_PATH))
    : {};
  return (itemId) => report[getItemPath(itemId)]?.['minecraft:max_stack_size'];
}

function countRecipeMentions(archive: PackArchive): Map<string, number> {
  const counts = new Map<string, number>();
  for (const path of listRecipePaths(archive)) {
    const text = new TextDecoder().decode(archive.readBytes(path));
    for (const id of new Set(text.match(/\w+:\w+/g))) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return counts;
}

export function readItems(archive: PackArchive, rules: ItemRules): SourceItem[] {
  const findTexts = readLanguageFiles(archive);
  const findStackSize = createStackSizeLookup(archive, rules);
  const mentionCounts = countRecipeMentions(archive);

  return listCandidateIds(archive)
    .filter((id) => isObtainable(id, archive.gameVersion, rules))
    .flatMap((id) => {
      const nameKeys = listNameKeys(id, rules);
      const names = findTexts(nameKeys);
      const nameEn = names.en_us ?? rules.genericNames?.[id];
      if (nameEn === undefined) {
        if (archive.packId !== BASE_PACK_ID) return [];
        throw new Error(`${id} in ${archive.label} has no English name.`);
      }
      return {
        id: rules.aliases?.[id] ?? id,
        gameId: id,
        gameVersion: archive.gameVersion,
        names: { ...names, en_us: nameEn },
        descriptions: findTexts([
          ...nameKeys.map((key) => `${key}.desc`),
          `jukebox_song.${id.replace(':music_disc_', '.')}`,
        ]),
        stackSize: findStackSize(id),
        mentionCount: mentionCounts.get(id) ?? 0,
      };
    });
}

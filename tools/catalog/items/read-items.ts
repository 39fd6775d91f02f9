import { BASE_PACK_ID, getItemPath, resolveItemId } from '@village-planner/catalog/items';
import { type } from 'arktype';
import type { PackArchive } from '../sources/index.ts';
import { listNameKeys, type ItemRules } from './item-rules.ts';
import { readLanguageFiles, type LocalizedText } from './language-files.ts';
import { inferStackSize } from './stack-sizes.ts';

/** An item as one version of its pack describes it. */
export interface SourceItem {
  readonly id: string;
  readonly gameVersion: string;
  readonly names: LocalizedText & { readonly en_us: string };
  /** The tooltip line under the name, such as a music disc's track. */
  readonly descriptions: LocalizedText;
  /** Undefined for a base game version that has no component report. */
  readonly stackSize: number | undefined;
  readonly mentionCount: number;
}

const COMPONENT_REPORT_PATH = 'reports/item_components.json';
const registrySchema = type('string[]');
const componentReportSchema = type({ '[string]': { 'minecraft:max_stack_size': 'number' } });
const RECIPE_PATH_PATTERN = /^data\/[^/]+\/recipes?\/.+\.json$/;

/** A mod ships no registry, so every item model is a candidate. Those without a name are not items. */
function listCandidateIds(archive: PackArchive): string[] {
  if (archive.packId === BASE_PACK_ID) {
    const paths = registrySchema.assert(archive.readJson('reports/items.json'));
    return paths.map((path) => `${BASE_PACK_ID}:${path}`);
  }
  return archive.namespaces.flatMap((namespace) =>
    archive.listPaths(`assets/${namespace}/models/item/`).flatMap((modelPath) => {
      const path = /\/models\/item\/(\w+)\.json$/.exec(modelPath)?.[1];
      return path === undefined ? [] : [`${namespace}:${path}`];
    }),
  );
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
  for (const path of archive.listPaths('data/').filter((name) => RECIPE_PATH_PATTERN.test(name))) {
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
    .filter((id) => !rules.technicalItemPattern?.test(id))
    .flatMap((id) => {
      const nameKeys = listNameKeys(id, rules);
      const names = findTexts(nameKeys);
      const nameEn = names.en_us ?? rules.genericNames?.[id];
      if (nameEn === undefined) {
        if (archive.packId !== BASE_PACK_ID) return [];
        throw new Error(`${id} in ${archive.label} has no English name.`);
      }
      return {
        id: resolveItemId(id),
        gameVersion: archive.gameVersion,
        names: { ...names, en_us: nameEn },
        descriptions: findTexts(nameKeys.map((key) => `${key}.desc`)),
        stackSize: findStackSize(id),
        mentionCount: mentionCounts.get(id) ?? 0,
      };
    });
}

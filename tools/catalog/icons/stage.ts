import type { CatalogItem } from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { hasBaseGameIcon } from '../../icons/base-game-icons.ts';
import type { DrawnIconEntry } from '../../icons/icon-file.ts';
import { isGenericShape } from '../../icons/shapes/index.ts';
import { importPackModules, PACK_DEFINITIONS } from '../pack-registry.ts';
import type { CatalogSources, PackArchive } from '../sources/index.ts';
import { formatJsonRows, type StageOutput } from '../stage-output.ts';
import { chooseColors, NEUTRAL_COLORS } from './choose-colors.ts';
import { chooseShape } from './choose-shape.ts';
import type { IconRules } from './icon-rules.ts';
import { getAssetPath, readItemModel } from './item-model.ts';
import { readTagCategories } from './item-tags.ts';
import { markDuplicates } from './mark-duplicates.ts';
import { applyMaterialColors } from './material-colors.ts';
import { createTextureSampler, type TextureSampler } from './texture-sampler.ts';
import { compileVariantIcons } from './variant-icons.ts';

async function compileDrawnIcons(
  items: readonly CatalogItem[],
  archives: readonly PackArchive[],
  sampler: TextureSampler,
  rules: IconRules,
): Promise<DrawnIconEntry[]> {
  const categoriesByItemId = readTagCategories(archives);
  const entries: DrawnIconEntry[] = [];
  for (const { id: itemId, variant } of items) {
    if (variant || hasBaseGameIcon(itemId)) continue;
    const { archive, gameId, model } = readItemModel(archives, itemId);
    const shape = chooseShape({
      itemId,
      packRules: rules.shapes,
      isBlock: !model.isFlat && archive.hasFile(getAssetPath(gameId, 'blockstates', 'json')),
      template: model.template,
      tagCategories: categoriesByItemId.get(gameId) ?? [],
    });
    const colors = await chooseColors({ itemId, shape, model, archive }, sampler, rules);
    entries.push({ id: itemId, shape, colors });
  }
  return markDuplicates(applyMaterialColors(entries));
}

function formatReportLine(packId: string, entries: readonly DrawnIconEntry[]): string {
  const shapeCount = new Set(entries.map(({ shape }) => shape)).size;
  const genericCount = entries.filter(({ shape }) => isGenericShape(shape)).length;
  const neutralCount = entries.filter(
    ({ colors }) => colors.join() === NEUTRAL_COLORS.join(),
  ).length;
  return `${packId}: ${entries.length} icons of ${shapeCount} shapes, ${genericCount} generic, ${neutralCount} without colours`;
}

export async function buildStage(sources: CatalogSources): Promise<StageOutput> {
  const modules = await importPackModules<{ iconRules: IconRules }>('icons.ts');
  const sampler = await createTextureSampler();
  const files: Record<string, string> = {};
  const reportLines: string[] = [];
  for (const { id: packId } of PACK_DEFINITIONS) {
    const items = loadItemCatalog().listItems({ enabledPacks: [packId] });
    const archives = sources.packArchives.filter((archive) => archive.packId === packId);
    const rules = modules.get(packId)?.iconRules ?? {};
    const entries = await compileDrawnIcons(items, archives, sampler, rules);
    files[`${packId}.json`] = formatJsonRows([...entries, ...compileVariantIcons(items, entries)]);
    reportLines.push(formatReportLine(packId, entries));
  }
  return { files, reportLines };
}

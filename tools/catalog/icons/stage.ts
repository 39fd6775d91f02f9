import { BASE_PACK_ID } from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import type { IconEntry } from '../../icons/icon-file.ts';
import { isGenericShape } from '../../icons/shapes/index.ts';
import { PACK_DEFINITIONS, type CatalogSources } from '../sources/index.ts';
import { formatJsonRows, type StageOutput } from '../stage-output.ts';
import { chooseColors, NEUTRAL_COLORS } from './choose-colors.ts';
import { chooseShape } from './choose-shape.ts';
import { getAssetPath, readItemModel } from './item-model.ts';
import { readTagCategories } from './item-tags.ts';
import { applyMaterialColors } from './material-colors.ts';
import { createTextureSampler, type TextureSampler } from './texture-sampler.ts';

async function compilePackIcons(
  packId: string,
  sources: CatalogSources,
  sampler: TextureSampler,
): Promise<IconEntry[]> {
  const archives = sources.packArchives.filter((archive) => archive.packId === packId);
  const categoriesByItemId = readTagCategories(archives);
  const itemIds = loadItemCatalog()
    .listItems({ enabledPacks: [packId] })
    .map((item) => item.id);

  const entries: IconEntry[] = [];
  for (const itemId of itemIds.sort()) {
    const { archive, model } = readItemModel(archives, itemId);
    const shape = chooseShape({
      itemId,
      packId,
      isBlock: !model.isFlat && archive.hasFile(getAssetPath(itemId, 'blockstates', 'json')),
      template: model.template,
      tagCategories: categoriesByItemId.get(itemId) ?? [],
    });
    const colors = await chooseColors({ itemId, shape, model, archive }, sampler);
    entries.push({ id: itemId, shape, colors });
  }
  return applyMaterialColors(entries);
}

function formatReportLine(packId: string, entries: readonly IconEntry[]): string {
  const shapeCount = new Set(entries.map(({ shape }) => shape)).size;
  const genericCount = entries.filter(({ shape }) => isGenericShape(shape)).length;
  const neutralCount = entries.filter(
    ({ colors }) => colors.join() === NEUTRAL_COLORS.join(),
  ).length;
  return `${packId}: ${entries.length} icons of ${shapeCount} shapes, ${genericCount} generic, ${neutralCount} without colours`;
}

export async function buildStage(sources: CatalogSources): Promise<StageOutput> {
  const sampler = await createTextureSampler();
  const files: Record<string, string> = {};
  const reportLines: string[] = [];
  for (const { id: packId } of PACK_DEFINITIONS.filter(({ id }) => id !== BASE_PACK_ID)) {
    const entries = await compilePackIcons(packId, sources, sampler);
    files[`${packId}.json`] = formatJsonRows(entries);
    reportLines.push(formatReportLine(packId, entries));
  }
  return { files, reportLines };
}

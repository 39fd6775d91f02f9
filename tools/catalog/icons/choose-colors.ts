import type { IconColors } from '../../icons/rendering/palette.ts';
import type { ShapeName } from '../../icons/shapes/index.ts';
import type { Archive } from '../sources/index.ts';
import type { IconRules } from './icon-rules.ts';
import { createFullSurface, type ItemModel, type Surface } from './item-model.ts';
import { emphasizeMidtones, measureColors } from './measure-colors.ts';
import { findPrimaryRelevance } from './primary-relevance.ts';
import type { TextureSampler } from './texture-sampler.ts';
import { applyTint } from './tints.ts';
import { containsWords } from './words.ts';

export const NEUTRAL_COLORS: IconColors = ['#8d9096', '#565a61', '#62b6d9'];

const MOB_SHAPES: readonly ShapeName[] = ['mob_head', 'skull', 'idol', 'spawn_egg'];

interface ColorSource {
  readonly itemId: string;
  readonly shape: ShapeName;
  readonly model: ItemModel;
  readonly archive: Archive;
}

/** Returns the base-game spawn egg of the mob with the longest name that `itemId` contains. */
function findSpawnEggPath(itemId: string, baseItemPaths: readonly string[]): string | undefined {
  return baseItemPaths
    .filter(
      (path) =>
        path.endsWith('_spawn_egg') && containsWords(itemId, path.replace('_spawn_egg', '')),
    )
    .sort((left, right) => right.length - left.length)[0];
}

function listSurfaces(
  { itemId, shape, model }: ColorSource,
  sampler: TextureSampler,
): readonly Surface[] {
  // The sources hold no entity textures, but a mob's spawn egg has its colours.
  const spawnEggPath =
    MOB_SHAPES.includes(shape) && findSpawnEggPath(itemId, sampler.baseItemPaths);
  if (spawnEggPath) return [createFullSurface(`item/${spawnEggPath}`)];
  // A model without textures may extend a base-game item, such as `item/diamond`.
  return model.surfaces.length > 0 ? model.surfaces : [createFullSurface(model.template)];
}

async function measureItemColors(source: ColorSource, sampler: TextureSampler) {
  const samples = await sampler.sampleSurfaces(source.archive, listSurfaces(source, sampler));
  const hasOutline = source.model.isFlat || MOB_SHAPES.includes(source.shape);
  return measureColors(
    hasOutline ? samples.map(emphasizeMidtones) : samples,
    findPrimaryRelevance(source.shape),
  );
}

export async function chooseColors(
  source: ColorSource,
  sampler: TextureSampler,
  rules: IconRules,
): Promise<IconColors> {
  const assignedColors = rules.colors?.find(([pattern]) => pattern.test(source.itemId))?.[1];
  const colors = assignedColors ?? (await measureItemColors(source, sampler));
  return applyTint(source.itemId, colors ?? NEUTRAL_COLORS, rules.tints);
}

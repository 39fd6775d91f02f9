import { PART_MODELS } from './parts/part-models.ts';
import { resolveScenes } from './scene/resolve-scenes.ts';
import type { Annotation, Scene } from './scene/types.ts';
import type { Guide } from './types.ts';

export interface GuidePart {
  readonly itemId: string;
  readonly amount: number;
}

function getToolItemIds(annotation: Annotation): string[] {
  if (annotation.type === 'region' && annotation.kind === 'glue') return ['create:super_glue'];
  return annotation.type === 'label' && annotation.itemId ? [annotation.itemId] : [];
}

/** Lists an item once for each unit that the scene uses. */
function listSceneItemIds({ parts, annotations }: Scene): string[] {
  return [
    ...parts.flatMap((part) => PART_MODELS[part.kind].itemIds),
    ...new Set(annotations.flatMap(getToolItemIds)),
  ];
}

/** Returns enough of each item to build any one of the guide's pictures, its subjects first. */
export function getGuideParts(guide: Pick<Guide, 'itemIds' | 'steps'>): GuidePart[] {
  const sceneItemIds = resolveScenes(guide.steps).map(listSceneItemIds);
  return [...new Set([...guide.itemIds, ...sceneItemIds.flat()])]
    .map((itemId) => ({
      itemId,
      amount: Math.max(
        ...sceneItemIds.map((itemIds) => itemIds.filter((id) => id === itemId).length),
      ),
    }))
    .filter((part) => part.amount > 0);
}

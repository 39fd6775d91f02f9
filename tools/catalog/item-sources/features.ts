import type { JsonNode } from '../recipes/parsing/json-node.ts';
import { getTypeName, listFields, listNodes, type DataPack } from './data-pack.ts';
import { getMeanValue } from './number-provider.ts';

/** Fields that name the blocks that a feature tests, replaces or stands on, and not its product. */
const IGNORED_KEY =
  /^(type|tag|target|placement|if_true|barrier|dirt_provider|below_trunk_provider|muddy_roots_in|accepted_neighbors|continue_through|blocks_to_find|floor_feature|secondary_feature|[Pp]roperties)$|predicate|replace|valid_|^can_|^allowed_|_test$|^__/;

/** The registry that a string under `key` can refer to. */
function findRegistry(key: string): string | undefined {
  if (/feature|^default$/.test(key)) return 'worldgen/placed_feature';
  return /provider$|^to_place$/.test(key) ? 'worldgen/block_state_provider' : undefined;
}

/** Attempts per chunk. */
export function getPlacementCount(placedFeature: JsonNode): number {
  return listNodes(placedFeature.find('placement')).reduce(
    (count, modifier) =>
      getTypeName(modifier) === 'rarity_filter'
        ? count / modifier.get('chance').asNumber()
        : count * getMeanValue(modifier.find('count', 'noise_to_count_ratio', 'above_noise')),
    1,
  );
}

/**
 * The ids that a placed feature can place, each with an estimate of how often. Some of the ids are
 * not blocks; those have no loot table, and so never become sources.
 */
export function weighPlacedBlocks(data: DataPack, placedFeature: JsonNode): Map<string, number> {
  const weightByBlockId = new Map<string, number>();

  function visitId(id: string, registry: string | undefined, weight: number): void {
    const entry = registry === undefined ? undefined : data.findEntry(registry, id);
    if (entry) visitNode(entry, undefined, weight);
    else weightByBlockId.set(id, (weightByBlockId.get(id) ?? 0) + weight);
  }

  /** A random selector tries its options in order, and falls back to its default. */
  function visitSelector(selector: JsonNode, weight: number): void {
    let remainingWeight = weight;
    for (const option of selector.get('features').asArray()) {
      const optionWeight = remainingWeight * option.get('chance').asNumber();
      visitNode(option.get('feature'), 'worldgen/placed_feature', optionWeight);
      remainingWeight -= optionWeight;
    }
    visitNode(selector.get('default'), 'worldgen/placed_feature', remainingWeight);
  }

  function visitNode(node: JsonNode, registry: string | undefined, weight: number): void {
    if (typeof node.value === 'string') {
      visitId(node.asId(), registry, weight);
    } else if (Array.isArray(node.value)) {
      for (const element of node.asArray())
        visitNode(element, registry, weight / node.value.length);
    } else if (node.find('placement') && node.find('feature')) {
      visitNode(node.get('feature'), 'worldgen/feature', weight * getPlacementCount(node));
    } else if (node.find('default') && node.find('features')) {
      visitSelector(node, weight);
    } else {
      const fieldWeight = weight * getMeanValue(node.find('tries'));
      for (const [key, field] of listFields(node).filter(([name]) => !IGNORED_KEY.test(name))) {
        // `data` is the value of a weighted list's entry.
        visitNode(field, key === 'data' ? registry : findRegistry(key), fieldWeight);
      }
    }
  }

  visitNode(placedFeature, undefined, 1);
  return weightByBlockId;
}

import type { JsonNode } from '../recipes/parsing/json-node.ts';
import type { PackContext } from './context.ts';
import { getTypeName, listNodes } from './data-pack.ts';
import { getPlacementCount } from './features.ts';
import type { Dimension, VeinShape } from './rules.ts';

/** The share of a vein's blocks that are assumed to touch air. */
const EXPOSED_SHARE = 0.25;
const HOST_TAG_PATTERN = /\w+:\w+_ore_replaceables/g;

export interface Vein extends VeinShape {
  /** By ore block, the tag of its rock, when the ore has a block for each kind of rock. */
  readonly hostTagByBlockId: ReadonlyMap<string, string | undefined>;
}

function resolveAnchor(anchor: JsonNode, dimension: Dimension): number {
  const offset = anchor.get('absolute', 'above_bottom', 'below_top').asNumber();
  if (anchor.find('above_bottom')) return dimension.minY + offset;
  return anchor.find('below_top') ? dimension.maxY - offset : offset;
}

function readShape(
  placedFeature: JsonNode,
  config: JsonNode,
  dimension: Dimension,
): VeinShape | undefined {
  const height = listNodes(placedFeature.find('placement'))
    .find((modifier) => getTypeName(modifier) === 'height_range')
    ?.get('height');
  if (!height?.find('min_inclusive')) return undefined;
  const discardChance = config.find('discard_chance_on_air_exposure')?.asNumber() ?? 0;
  return {
    minY: resolveAnchor(height.get('min_inclusive'), dimension),
    maxY: resolveAnchor(height.get('max_inclusive'), dimension),
    plateau:
      getTypeName(height) === 'trapezoid' ? (height.find('plateau')?.asNumber() ?? 0) : Infinity,
    blockCount:
      getPlacementCount(placedFeature) *
      config.get('size').asNumber() *
      (1 - discardChance * EXPOSED_SHARE),
  };
}

function readHostTags(config: JsonNode): Vein['hostTagByBlockId'] {
  const hostTagByBlockId = new Map<string, string | undefined>();
  for (const target of listNodes(config.find('targets'))) {
    const state = target.get('state');
    const blockId = (state.find('Name', 'id') ?? state).asId();
    // A compound rule tests the rocks that depend on height first, and the block's own rock last.
    const hostTag = JSON.stringify(target.get('target').value).match(HOST_TAG_PATTERN)?.at(-1);
    if (!hostTagByBlockId.has(blockId)) hostTagByBlockId.set(blockId, hostTag);
  }
  return hostTagByBlockId;
}

/** Undefined unless the placed feature is an ore with a known height distribution. */
export function readVein(
  { data, rules }: PackContext,
  featureId: string,
  dimension: Dimension,
): Vein | undefined {
  const placedFeature = data.findEntry('worldgen/placed_feature', featureId);
  const reference = placedFeature?.get('feature');
  const feature =
    typeof reference?.value === 'string'
      ? data.findEntry('worldgen/feature', reference.asId())
      : reference;
  if (!placedFeature || !feature || !/(^|_)ore$/.test(getTypeName(feature))) return undefined;

  const config = feature.find('config') ?? feature;
  const shape = rules.veinByFeatureId?.[featureId] ?? readShape(placedFeature, config, dimension);
  return shape && { ...shape, hostTagByBlockId: readHostTags(config) };
}

import { JsonNode } from '../recipes/parsing/json-node.ts';
import type { PackContext } from './context.ts';
import { getTypeName, listFields, listNodes, type DataPack } from './data-pack.ts';
import type { Dimension } from './rules.ts';

/** A source that is in more than this share of a dimension's biomes is in "any" biome. */
const MAX_LISTED_BIOME_SHARE = 0.7;

/** What one pack adds to a biome. */
export interface Biome {
  readonly id: string;
  readonly dimension: Dimension;
  readonly featureIds: Set<string>;
  readonly weightByMobId: Map<string, number>;
}

function listSpawns(biome: JsonNode): JsonNode[] {
  const categories =
    biome.find('spawners') ??
    biome
      .find('attributes')
      ?.find('minecraft:gameplay/natural_mob_spawns')
      ?.find('argument')
      ?.find('spawns_by_category');
  return listFields(categories).flatMap(([, spawns]) => spawns.asArray());
}

function addSpawns(biome: Biome, spawns: readonly JsonNode[]): void {
  for (const spawn of spawns)
    biome.weightByMobId.set(spawn.get('type').asId(), spawn.get('weight').asNumber());
}

function listModifiedBiomeIds(data: DataPack, modifier: JsonNode): string[] {
  const deniedIds = data.resolveIds('worldgen/biome', modifier.find('denied_biomes'));
  const minTemperature = modifier.find('min_temperature')?.asNumber() ?? -Infinity;
  const maxTemperature = modifier.find('max_temperature')?.asNumber() ?? Infinity;
  return data
    .resolveIds('worldgen/biome', modifier.find('biomes', 'allowed_biomes'))
    .filter((id) => {
      const temperature =
        data.findEntry('worldgen/biome', id)?.get('temperature').asNumber() ?? NaN;
      return (
        !deniedIds.includes(id) && temperature >= minTemperature && temperature <= maxTemperature
      );
    });
}

function needsOtherMod(modifier: JsonNode): boolean {
  return listNodes(modifier.find('neoforge:conditions')).some(
    (condition) => getTypeName(condition) === 'mod_loaded',
  );
}

function applyBiomeModifiers(data: DataPack, biomeById: ReadonlyMap<string, Biome>): void {
  const isRemoval = (modifier: JsonNode) => getTypeName(modifier) === 'remove_features';
  const modifiers = data
    .listOwnEntries('neoforge/biome_modifier')
    .map(([, modifier]) => modifier)
    .filter((modifier) => !needsOtherMod(modifier))
    .sort((left, right) => Number(isRemoval(left)) - Number(isRemoval(right)));

  for (const modifier of modifiers) {
    const featureIds = data.resolveIds('worldgen/placed_feature', modifier.find('features'));
    for (const biome of listModifiedBiomeIds(data, modifier).flatMap(
      (id) => biomeById.get(id) ?? [],
    )) {
      addSpawns(biome, listNodes(modifier.find('spawners')));
      for (const featureId of featureIds) {
        if (isRemoval(modifier)) biome.featureIds.delete(featureId);
        else biome.featureIds.add(featureId);
      }
    }
  }
}

/** Every biome of every dimension, with the features and mobs that the pack adds to it. */
export function readBiomes({ data, dimensions, rules }: PackContext): Biome[] {
  const biomeById = new Map<string, Biome>();
  for (const dimension of dimensions) {
    for (const id of data.resolveIds('worldgen/biome', new JsonNode(dimension.biomes))) {
      biomeById.set(id, { id, dimension, featureIds: new Set(), weightByMobId: new Map() });
    }
  }
  for (const [id, definition] of data.listOwnEntries('worldgen/biome')) {
    const biome = biomeById.get(id);
    if (!biome) continue;
    addSpawns(biome, listSpawns(definition));
    for (const feature of definition.get('features').asArray().flatMap(listNodes))
      biome.featureIds.add(feature.asId());
  }
  for (const [featureId, tagId] of Object.entries(rules.biomeTagByFeatureId ?? {})) {
    for (const id of data.listTagMembers('worldgen/biome', tagId))
      biomeById.get(id)?.featureIds.add(featureId);
  }
  applyBiomeModifiers(data, biomeById);
  return [...biomeById.values()];
}

export interface Habitat {
  readonly dimension: Dimension;
  /** The richest first. */
  readonly biomes: readonly Biome[];
  /** The ids of `biomes`, unless they are most of the dimension. */
  readonly listedBiomeIds: string[] | undefined;
}

/** By dimension, the biomes for which `getWeight` gives a value. */
export function listHabitats(
  allBiomes: readonly Biome[],
  getWeight: (biome: Biome) => number | undefined,
): Habitat[] {
  return [...Map.groupBy(allBiomes, (biome) => biome.dimension)].flatMap(
    ([dimension, candidates]) => {
      const biomes = candidates
        .filter((biome) => getWeight(biome) !== undefined)
        // Among equals, a short id is the common form of a biome: `taiga` before `snowy_taiga`.
        .sort(
          (left, right) =>
            (getWeight(right) ?? 0) - (getWeight(left) ?? 0) || left.id.length - right.id.length,
        );
      if (biomes.length === 0) return [];
      const isListed = biomes.length <= candidates.length * MAX_LISTED_BIOME_SHARE;
      return {
        dimension,
        biomes,
        listedBiomeIds: isListed ? biomes.map(({ id }) => id) : undefined,
      };
    },
  );
}

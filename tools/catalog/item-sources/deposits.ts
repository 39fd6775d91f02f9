import { memoize } from '@village-planner/catalog/recipe-file';
import { listHabitats, type Biome, type Habitat } from './biomes.ts';
import type { PackContext, SourceDraft } from './context.ts';
import { weighPlacedBlocks } from './features.ts';
import { listLabelFields, matchesId, OVERWORLD, type Dimension } from './rules.ts';
import { readVein, type Vein } from './veins.ts';

/** A block that the world has, in one dimension, without a player having crafted it. */
export interface Deposit {
  readonly blockId: string;
  readonly source: SourceDraft;
  /** `key` is equal for the blocks of the same veins. */
  readonly ore?: {
    readonly key: string;
    readonly veins: readonly Vein[];
    readonly dimension: Dimension;
  };
}

/** The features of the typical biome, without extras such as the gold of the badlands. */
function listTypicalFeatureIds(
  habitat: Habitat,
  placesBlock: (featureId: string) => boolean,
): string[] {
  const featureLists = habitat.biomes.map((biome) => [...biome.featureIds].filter(placesBlock));
  const groups = [...Map.groupBy(featureLists, (featureIds) => featureIds.join()).values()];
  return groups.sort((left, right) => right.length - left.length)[0]?.[0] ?? [];
}

function listGeneratedDeposits(context: PackContext, biomes: readonly Biome[]): Deposit[] {
  const weighFeature = memoize((featureId: string) => {
    const placedFeature = context.data.findEntry('worldgen/placed_feature', featureId);
    return placedFeature
      ? weighPlacedBlocks(context.data, placedFeature)
      : new Map<string, number>();
  });
  const weighBiome = memoize((biome: Biome) => {
    const weightByBlockId = new Map<string, number>();
    for (const [blockId, weight] of [...biome.featureIds].flatMap((id) => [...weighFeature(id)])) {
      weightByBlockId.set(blockId, (weightByBlockId.get(blockId) ?? 0) + weight);
    }
    return weightByBlockId;
  });

  function createDeposit(blockId: string, habitat: Habitat): Deposit {
    const { dimension, listedBiomeIds } = habitat;
    const featureIds = listTypicalFeatureIds(habitat, (id) => weighFeature(id).has(blockId));
    const veins = featureIds.flatMap((id) => readVein(context, id, dimension) ?? []);
    const ore = veins.length > 0 ? { key: featureIds.join(), veins, dimension } : undefined;
    const [details] = listLabelFields(context.rules.blockDetails, blockId);
    return {
      blockId,
      ore,
      source: {
        kind: ore ? 'ore' : 'block',
        from: blockId,
        dimension: dimension.id,
        biomes: listedBiomeIds,
        ...details,
      },
    };
  }

  const blockIds = new Set(biomes.flatMap((biome) => [...weighBiome(biome).keys()]));
  return [...blockIds]
    .filter((blockId) => !matchesId(context.rules.ignoredBlocks, blockId))
    .flatMap((blockId) =>
      listHabitats(biomes, (biome) => weighBiome(biome).get(blockId)).map((habitat) =>
        createDeposit(blockId, habitat),
      ),
    );
}

function listLabelledDeposits({ data, rules }: PackContext): Deposit[] {
  return data
    .listOwnEntries('loot_table')
    .filter(([tableId]) => tableId.includes(':blocks/'))
    .map(([tableId]) => tableId.replace(':blocks/', ':'))
    .flatMap((blockId) =>
      listLabelFields(rules.naturalBlocks, blockId).map((fields): Deposit => ({
        blockId,
        source: { kind: 'block', from: blockId, dimension: OVERWORLD, ...fields },
      })),
    );
}

export function listDeposits(context: PackContext, biomes: readonly Biome[]): Deposit[] {
  const getKey = ({ blockId, source }: Deposit) => [blockId, source.dimension].join();
  const labelledDeposits = listLabelledDeposits(context);
  const labelledKeys = new Set(labelledDeposits.map(getKey));
  return [
    ...labelledDeposits,
    ...listGeneratedDeposits(context, biomes).filter(
      (deposit) => !labelledKeys.has(getKey(deposit)),
    ),
  ];
}

import { getItemPath } from '@village-planner/catalog/items';
import { memoize } from '@village-planner/catalog/recipe-file';
import type { ItemSource, LocalizedText, PlaceId } from '@village-planner/catalog/source-file';

export const OVERWORLD = 'minecraft:overworld';
export const NETHER = 'minecraft:the_nether';
export const END = 'minecraft:the_end';

/** Id paths with spaces between them. `*` matches any text, and a leading `!` excludes a path. */
type IdPatterns = string;

/** Fields for the sources of the pack's blocks, mobs or items that match `ids`. */
export interface Label extends Partial<ItemSource> {
  readonly ids: IdPatterns;
}

export interface Dimension {
  readonly id: string;
  readonly name: LocalizedText;
  /** Ids and `#tags`. */
  readonly biomes: readonly string[];
  /** The heights that terrain generation fills. */
  readonly minY: number;
  readonly maxY: number;
  /** By the tag of each rock that ores replace, the lowest and highest Y of that rock. */
  readonly rockRanges?: Readonly<Record<string, readonly [number, number]>>;
  /** Omitted where the place depends on the source. */
  readonly place?: PlaceId;
}

export interface LootTableRule {
  readonly ids: IdPatterns;
  readonly kind: ItemSource['kind'];
  /** The structure or the activity. Omitted when `from` has a name in the game. */
  readonly name?: LocalizedText;
  /** The mob or block. Default: the loot table. */
  readonly from?: string;
  /** Default: the Overworld. */
  readonly dimension?: string;
}

/** What `packs/<id>/sources.ts` exports as `sourceRules`. All of it is model-labelled. */
export interface SourceRules {
  readonly dimensions?: readonly Dimension[];
  /** The first match applies. */
  readonly biomePlaces?: readonly { readonly ids: IdPatterns; readonly place: PlaceId }[];
  /** Loot tables other than those of blocks and mobs. The first match applies. */
  readonly lootTables?: readonly LootTableRule[];
  /** Prefixes of the tables that code adds to base-game tables, and the prefix of those tables. */
  readonly injectedTablePrefixes?: Readonly<Record<string, string>>;
  /** Placed features that code adds to biomes, and the biome tag of each. */
  readonly biomeTagByFeatureId?: Readonly<Record<string, string>>;
  /** Vein settings that the pack keeps in its configuration, by placed feature id. */
  readonly veinByFeatureId?: Readonly<Record<string, VeinShape>>;
  /** Blocks of terrain, structures and farms. Replaces what features say in that dimension. */
  readonly naturalBlocks?: readonly Label[];
  /** Additions to what features say about a block. */
  readonly blockDetails?: readonly Label[];
  /** Generated blocks that no player mines for their drops. */
  readonly ignoredBlocks?: IdPatterns;
  readonly mobDetails?: readonly Label[];
  /** Mobs that never spawn in survival. */
  readonly ignoredMobs?: IdPatterns;
  /** Chest tables that belong to no structure. */
  readonly ignoredChests?: IdPatterns;
  /** An item's usual source. It completes a compiled source with the same `kind` and `from`. */
  readonly items?: readonly Label[];
  /** For items without a source; the first match applies. An item with a recipe is never unobtainable. */
  readonly fallbackItems?: readonly Label[];
  /** By block, mob or loot table id, the items that players usually get from it. */
  readonly usualItemsByOrigin?: Readonly<Record<string, IdPatterns>>;
}

export interface VeinShape {
  readonly minY: number;
  readonly maxY: number;
  /** The width of the trapezoid's flat top. `Infinity` for a uniform distribution. */
  readonly plateau: number;
  /** Veins per chunk times the size of a vein. */
  readonly blockCount: number;
}

const compilePatterns = memoize((patterns: IdPatterns) => {
  const parts = patterns.replaceAll('*', '.*').trim().split(/\s+/);
  const included = parts.filter((part) => !part.startsWith('!'));
  const excluded = parts.filter((part) => part.startsWith('!')).map((part) => part.slice(1));
  return new RegExp(`^(?!(${excluded.join('|')})$)(${included.join('|')})$`);
});

export function matchesId(patterns: IdPatterns | undefined, id: string): boolean {
  return patterns !== undefined && compilePatterns(patterns).test(getItemPath(id));
}

/** The fields of the labels that match `id`, in their order. */
export function listLabelFields(
  labels: readonly Label[] | undefined,
  id: string,
): Partial<ItemSource>[] {
  return (labels ?? []).flatMap(({ ids, ...fields }) =>
    matchesId(ids, id) ? [{ ...fields, isModelLabelled: true as const }] : [],
  );
}

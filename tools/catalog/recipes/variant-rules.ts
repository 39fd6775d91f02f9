import type { LocalizedName } from '@village-planner/catalog/recipe-file';
import type { PackArchive } from '../sources/index.ts';
import type { NameLookup } from './names/name-lookup.ts';
import type { JsonNode } from './parsing/json-node.ts';

/** An item that the game stores as `baseItemId` with item data. */
export interface VariantDraft {
  /** `PACK:BASE_PATH/NAME`, in the namespace of the pack that adds the variant. */
  readonly id: string;
  /** The id under which another pack may have this variant, in which case it is not added again. */
  readonly originalId?: string;
  readonly baseItemId: string;
  readonly name: LocalizedName;
  /** `#rrggbb`, for the icon. */
  readonly color?: string;
}

export interface VariantContext {
  readonly archive: PackArchive;
  readonly names: NameLookup;
  readonly listRecipeFiles: (type: string) => JsonNode[];
}

/** A pattern over item data, and the label for its captured groups. */
export type DataLabel = readonly [
  pattern: RegExp,
  describe: (captures: string[], names: NameLookup) => LocalizedName | undefined,
];

/** What a pack's `variants.ts` exports as `variantRules`. They apply to the recipes of every pack. */
export interface VariantRules {
  readonly listVariants?: (context: VariantContext) => VariantDraft[];
  /**
   * The variants that `itemId` with `data` may be in a recipe of `packId`. The first that exists
   * applies. See `readItemData` for the form of `data`.
   */
  readonly listVariantIds?: (itemId: string, data: string, packId: string) => string[];
  /** Labels for item data that matters to a player but makes no item of its own. */
  readonly dataLabels?: readonly DataLabel[];
}

/** The keys under which a stack has its item data, in any version or mod. */
export const ITEM_DATA_KEYS = [
  'nbt',
  'components',
  'potion_contents',
  'recipeViewNbt',
  'preview_components',
];

/** The item data of `stack` without quotes or spaces, so that NBT text and JSON read alike. */
export function readItemData(stack: JsonNode): string {
  const data = stack.peek(...ITEM_DATA_KEYS);
  return data === undefined ? '' : JSON.stringify(data).replace(/["\\\s]/g, '');
}

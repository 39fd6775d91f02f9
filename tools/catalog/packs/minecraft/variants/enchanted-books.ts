import type { LocalizedName } from '@village-planner/catalog/recipe-file';
import {
  createLabel,
  getNamespace,
  getPath,
  joinNames,
  qualifyName,
} from '../../../recipes/draft-builders.ts';
import type { NameLookup } from '../../../recipes/names/name-lookup.ts';
import { JsonNode } from '../../../recipes/parsing/json-node.ts';
import type { VariantContext, VariantDraft } from '../../../recipes/variant-rules.ts';

export const ENCHANTED_BOOK = 'minecraft:enchanted_book';

const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'];

/** Captures the id and the level of the first enchantment in item data, as NBT or as a component. */
export const ENCHANTMENT_PATTERN =
  /enchantments:(?:\[\{id:|\{levels:\{|\{)([\w:]+?)(?:,lvl)?:(\d+)/i;

/** `namespace` is that of the pack that adds this level of the enchantment. */
export function getBookId(
  enchantmentId: string,
  level: number,
  namespace = getNamespace(enchantmentId),
): string {
  // 1.20.5 renamed this enchantment.
  const path = enchantmentId === 'minecraft:sweeping' ? 'sweeping_edge' : getPath(enchantmentId);
  return `${namespace}:enchanted_book/${path}_${level}`;
}

/** A stack for `readInput` or `readOutput`, for formats that state only the enchantment. */
export function createBookStack(enchantmentId: string, level: number): JsonNode {
  return new JsonNode({
    id: ENCHANTED_BOOK,
    components: { stored_enchantments: { [enchantmentId]: level } },
  });
}

export function describeEnchantment(
  enchantmentId: string,
  level: number,
  names: NameLookup,
): LocalizedName {
  const numeral = NUMERALS[level - 1] ?? `${level}`;
  return joinNames(
    [names.getName(`enchantment.${enchantmentId}`), createLabel(numeral, numeral)],
    ' ',
  );
}

/** One book for each level. As in the game, an enchantment with a single level shows no numeral. */
export function listBookLevels(
  enchantmentId: string,
  maxLevel: number,
  { archive, names }: VariantContext,
): VariantDraft[] {
  const plainName = names.findName(`enchantment.${enchantmentId}`);
  if (!plainName) return [];
  return Array.from({ length: maxLevel }, (_, index) => index + 1).map((level) => ({
    id: getBookId(enchantmentId, level, archive.packId),
    originalId: getBookId(enchantmentId, level),
    baseItemId: ENCHANTED_BOOK,
    name: qualifyName(
      names.getItemName(ENCHANTED_BOOK),
      maxLevel === 1 ? plainName : describeEnchantment(enchantmentId, level, names),
    ),
  }));
}

/**
 * The books of a pack's own enchantments, as far as its version names them. `pathsByMaxLevel` has
 * the paths of the enchantments, separated by white space.
 */
export function listEnchantedBooks(
  pathsByMaxLevel: Readonly<Record<number, string>>,
  context: VariantContext,
): VariantDraft[] {
  return Object.entries(pathsByMaxLevel).flatMap(([maxLevel, paths]) =>
    paths
      .split(/\s+/)
      .flatMap((path) =>
        listBookLevels(`${context.archive.packId}:${path}`, Number(maxLevel), context),
      ),
  );
}

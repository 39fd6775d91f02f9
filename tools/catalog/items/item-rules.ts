import type { Language } from '@village-planner/catalog/items';

/** Id paths by stack size. Paths are separated by white space, and `*` matches any text. */
export type StackSizeRules = Readonly<Record<number, string>>;

/** What a pack's `items.ts` exports as `itemRules`. */
export interface ItemRules {
  /** Ids with a model and a name that no player can hold: debug tools and parts of other blocks. */
  readonly technicalItemPattern?: RegExp;
  /** By game version, the ids that its registry lists although they are still experimental. */
  readonly experimentalItemPatterns?: Readonly<Record<string, RegExp>>;
  /**
   * The catalog's id by the id that another version uses. Worlds store the catalog's id, so an id
   * that has been released stays, and a later rename becomes its alias.
   */
  readonly aliases?: Readonly<Record<string, string>>;
  /** Language keys that do not follow from the id. `$1` and `$2` are the pattern's groups. */
  readonly nameKeys?: readonly (readonly [itemIdPattern: RegExp, key: string])[];
  /** Model-translated names by id, for items that the mod's own Spanish names wrongly. */
  readonly spanishCorrections?: Readonly<Record<string, string>>;
  /** English names of items that the game names at run time, from their contents. */
  readonly genericNames?: Readonly<Record<string, string>>;
  /** What tells an item from its namesakes, where the game gives it no description line. */
  readonly qualifiers?: Readonly<Record<string, Readonly<Record<Language, string>>>>;
  /** Series in which a number or proper name in the id, the first group, is the qualifier. */
  readonly seriesPatterns?: readonly RegExp[];
  readonly blockStackSizes?: StackSizeRules;
  readonly itemStackSizes?: StackSizeRules;
}

/** The language keys that may hold the item's name, in order of preference. */
export function listNameKeys(itemId: string, rules: ItemRules): string[] {
  const irregular = rules.nameKeys?.find(([pattern]) => pattern.test(itemId));
  if (irregular) return [itemId.replace(...irregular)];
  const suffix = itemId.replace(':', '.');
  // The base game keeps an outdated name under the plain key, and the current one under `.new`.
  const keys = [`item.${suffix}.new`, `item.${suffix}`, `block.${suffix}`];
  return itemId.endsWith('_smithing_template')
    ? [...keys, 'item.minecraft.smithing_template']
    : keys;
}

export function isObtainable(itemId: string, gameVersion: string, rules: ItemRules): boolean {
  return (
    !rules.technicalItemPattern?.test(itemId) &&
    !rules.experimentalItemPatterns?.[gameVersion]?.test(itemId)
  );
}

export function findQualifier(
  itemId: string,
  language: Language,
  rules: ItemRules,
): string | undefined {
  const label = rules.seriesPatterns?.map((pattern) => pattern.exec(itemId)?.[1]).find(Boolean);
  if (label === undefined) return rules.qualifiers?.[itemId]?.[language];
  return label.charAt(0).toUpperCase() + label.slice(1);
}

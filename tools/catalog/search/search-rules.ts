import { getItemPath, type CatalogItem } from '@village-planner/catalog/items';

/** What `packs/<pack>/search-words.ts` exports as `searchRules`. Commas separate several texts. */
export interface SearchRules {
  /** What players type for the pack, beside its name and namespaces. */
  readonly packNames?: string;
  /** Other names by item path. The list reader accepts an alias, so it must identify one item. */
  readonly aliases?: Readonly<Record<string, string>>;
  /** Aliases of a whole family: replacements within the English or Spanish name. */
  readonly aliasPatterns?: readonly (readonly [namePattern: RegExp, replacements: string])[];
  /** What items are or do, with a pattern over their paths. These only help to find an item. */
  readonly keywords?: Readonly<Record<string, RegExp>>;
}

export interface ResourceText {
  readonly resourceId: string;
  readonly text: string;
}

export function splitTexts(texts: string): string[] {
  return texts.split(',').map((text) => text.trim());
}

function selectItems(
  items: readonly CatalogItem[],
  ruleLabel: string,
  isMatch: (item: CatalogItem) => boolean,
): CatalogItem[] {
  const matchedItems = items.filter(isMatch);
  if (matchedItems.length === 0) throw new Error(`The search rule ${ruleLabel} matches no item.`);
  return matchedItems;
}

export function listAliases(items: readonly CatalogItem[], rules: SearchRules): ResourceText[] {
  const listedAliases = Object.entries(rules.aliases ?? {}).flatMap(([path, texts]) =>
    selectItems(items, path, ({ id }) => getItemPath(id) === path).flatMap(({ id }) =>
      splitTexts(texts).map((text) => ({ resourceId: id, text })),
    ),
  );
  const derivedAliases = (rules.aliasPatterns ?? []).flatMap(([pattern, replacements]) => {
    const findName = (item: CatalogItem) =>
      [item.nameEn, item.nameEs].find((name) => pattern.test(name)) ?? '';
    return selectItems(items, String(pattern), (item) => findName(item) !== '').flatMap((item) =>
      splitTexts(replacements).map((replacement) => ({
        resourceId: item.id,
        text: findName(item).replace(pattern, replacement),
      })),
    );
  });
  return [...listedAliases, ...derivedAliases];
}

export function listKeywords(items: readonly CatalogItem[], rules: SearchRules): ResourceText[] {
  return Object.entries(rules.keywords ?? {}).flatMap(([texts, pattern]) =>
    selectItems(items, String(pattern), ({ id }) => pattern.test(getItemPath(id))).flatMap(
      ({ id }) => splitTexts(texts).map((text) => ({ resourceId: id, text })),
    ),
  );
}

import { BASE_PACK_ID, getItemPath, isCustomItemId, type Language } from '../../items/index.ts';
import { createRowFilter, splitContentWords, type ItemSearch } from '../../search/index.ts';
import type { ForeignNames, MatchContext, ParsedRow } from '../rows/types.ts';
import { createWordSet, isCatalogWord } from '../rows/words.ts';

/** Words that say only that any member of a kind will do. */
const INDEFINITE_WORDS = createWordSet(`
  any some random assorted other your choice kind kinds type types color colors colour colours
  cualquier cualquiera algun alguna tipo eleccion a`);

/** Kinds that search does not answer, or whose usual member it does not put first. */
const KINDS: readonly (readonly [RegExp, string])[] = [
  [
    /^((building|solid|full|opaque|temporary|temp|filler|scaffold) )*blocks?$|^bloques?( (construccion|solidos?|temporal(es)?|relleno))*$/,
    'cobblestone stone dirt cobbled_deepslate stone_bricks oak_planks netherrack',
  ],
  [/^(wood|maderas?)$/, 'oak_log oak_planks'],
  [/^(wood(en)? planks?|tablon(es)? madera)$/, 'oak_planks spruce_planks birch_planks'],
  [/^(seeds?|semillas?|crops?|cultivos?)$/, 'wheat_seeds carrot potato beetroot_seeds'],
  [/^(flowers?|flor(es)?)$/, 'poppy dandelion'],
  [/^(food|comida)$/, 'bread cooked_beef baked_potato golden_carrot'],
  [/^(fuel|combustible)$/, 'coal charcoal lava_bucket dried_kelp_block'],
  [/^(lights|lighting|light sources?|luces|iluminacion)$/, 'torch lantern glowstone'],
  [/^(water|agua)( sources?| source blocks?)?$|^fuentes? agua$/, 'water_bucket'],
  [/^lava( sources?| source blocks?)?$|^fuentes? lava$/, 'lava_bucket'],
];
const ANY_WOOD_WORDS = createWordSet('wood wooden madera');
const MAX_QUERY_WORDS = 6;
const MIN_FOREIGN_SIMILARITY = 0.35;
const MAX_FOREIGN_SUGGESTIONS = 20;

function listNameWords(name: string): string[] {
  // A file saved in a legacy encoding has U+FFFD for each accented letter, which makes it a typo.
  const words = splitContentWords(name.replaceAll('\ufffd', ''));
  return words.length > 1 ? words.filter((word) => !INDEFINITE_WORDS.has(word)) : words;
}

function listKindMembers(words: readonly string[]): string[] {
  const paths = KINDS.find(([pattern]) => pattern.test(words.join(' ')))?.[1].split(' ') ?? [];
  return paths.map((path) => `${BASE_PACK_ID}:${path}`);
}

export function isKindName(name: string): boolean {
  return listKindMembers(listNameWords(name)).length > 0;
}

/** The whole name, then "wooden slabs" as "slabs", then its first words if they name an item. */
function listQueries(words: readonly string[], { findEqualNames }: ItemSearch): string[] {
  const prefixes = words.map((_, index) => words.slice(0, words.length - index).join(' '));
  const queries = [
    words.join(' '),
    words.filter((word) => !ANY_WOOD_WORDS.has(word)).join(' '),
    words.join(' ').replace(/ (with|con) .*/, ''),
    ...prefixes.filter((prefix) => findEqualNames(prefix).length > 0),
  ];
  return [...new Set(queries)].filter((query) => query !== '');
}

function searchItemIds(
  words: readonly string[],
  language: Language,
  { itemSearch, scope }: MatchContext,
): string[] {
  const { enabledPacks } = scope;
  const queries = listQueries(words.slice(0, MAX_QUERY_WORDS), itemSearch);
  const scopes = [scope, { ...(enabledPacks && { enabledPacks }) }];
  // Among thousands of other packs' items, every word is a typo of something.
  if (words.every((word) => isCatalogWord(word, itemSearch))) scopes.push({});
  for (const searchScope of scopes) {
    for (const query of queries) {
      const items = itemSearch.search(query, { language, scope: searchScope });
      if (items.length > 0) return items.map(({ id }) => id);
    }
  }
  return [];
}

function listLetterPairs(text: string): string[] {
  return Array.from(text.slice(1), (_, index) => text.slice(index, index + 2));
}

/** Translators reword names between versions, so an older export needs the nearest ones. */
function listSimilarForeignIds(name: string, foreignNames: ForeignNames = new Map()): string[] {
  const letterPairs = new Set(listLetterPairs(name));
  return Array.from(foreignNames, ([foreignName, itemIds]) => {
    const sharedCount = new Set(
      listLetterPairs(foreignName).filter((pair) => letterPairs.has(pair)),
    ).size;
    return { itemIds, similarity: (2 * sharedCount) / (letterPairs.size + foreignName.length - 1) };
  })
    .filter(({ similarity }) => similarity >= MIN_FOREIGN_SIMILARITY)
    .sort((left, right) => right.similarity - left.similarity)
    .slice(0, MAX_FOREIGN_SUGGESTIONS)
    .flatMap(({ itemIds }) => itemIds);
}

/**
 * The items that an unmatched row may mean, for the player to choose from, most likely first. For a
 * kind such as "slabs", they are its family.
 */
export function suggestItems(
  { name, candidateIds }: Pick<ParsedRow, 'name' | 'candidateIds'>,
  language: Language,
  context: MatchContext,
): string[] {
  const { preferredItemIds = new Set() } = context;
  const words = listNameWords(name);
  const matchesName = createRowFilter(name);
  const customIds = [...preferredItemIds].filter(
    (itemId) =>
      isCustomItemId(itemId) && name !== '' && matchesName(undefined, getItemPath(itemId)),
  );
  const itemIds =
    candidateIds.length > 0
      ? candidateIds
      : [
          ...listKindMembers(words),
          ...listSimilarForeignIds(words.join(' '), context.foreignNames),
          ...searchItemIds(words, language, context),
          ...customIds,
        ];
  return [...new Set([...itemIds.filter((itemId) => preferredItemIds.has(itemId)), ...itemIds])];
}

import { itemIdSchema, parseAmount } from '@village-planner/domain/validation';
import {
  BASE_PACK_ID,
  DEFAULT_STACK_SIZE,
  getItemPath,
  isCustomItemId,
  isItemInScope,
} from '../../items/index.ts';
import {
  listJoinedTerms,
  listSplitTerms,
  splitContentWords,
  type EqualName,
} from '../../search/index.ts';
import { IMPORT_LIMITS } from '../rows/limits.ts';
import type { ItemMatch, MatchContext } from '../rows/types.ts';
import { createWordSet, isCatalogWord, normalizeName } from '../rows/words.ts';
import { countItemsPerBlock, matchPlacedBlock } from './placed-blocks.ts';

export const NO_MATCH: ItemMatch = { itemId: null, candidateIds: [] };
export const BLOCK_WORDS = createWordSet('block blocks bloque bloques');

/** An id with an optional block state: "minecraft:oak_slab[type=double]". */
const ID_PATTERN = /^([\w.-]+:\w[\w./-]*)(?:\[([\w=, ]*)\])?$/;
/** "Cobblestone (walls)" is not "Cobblestone Wall", although both have the same words. */
const CLAUSE_PUNCTUATION_PATTERN = /[,;:([{–—+<>✓✔✅]|\s-\s|\.\s/;
/** Items that are blocks although their names do not say so. "Blocks of wheat" are not wheat. */
const BLOCK_ID_PATTERN =
  /(dirt|leaves|planks|log|wood|[^d]stone|sandstone|sand|soil|gravel|glass|wool|concrete|concrete_powder|terracotta|bricks|tiles|[:_]ice|obsidian|netherrack|deepslate|andesite|diorite|granite|calcite|tuff|basalt|mud|podzol|mycelium|nylium|prismarine|sponge|_ore|pumpkin|cactus|tnt|scaffolding|sculk|shroomlight|froglight|observer|barrier)$/;

/** The item that a player usually means, then the one with that name: "panes" is Spanish bread. */
const AMBIGUOUS_NAMES: readonly (readonly [RegExp, readonly string[]])[] = [
  [/^(grass|hierba|pasto)$/, ['minecraft:grass_block', 'minecraft:short_grass']],
  [/^cuerdas?$/, ['minecraft:string', 'minecraft:lead']],
  [/^panes$/i, ['minecraft:glass_pane', 'minecraft:bread']],
];

export function isMatched({ itemId, itemsPerBlock }: ItemMatch): boolean {
  return itemId !== null || itemsPerBlock === 0;
}

/** Whether the name is an item's, even if several items have it. */
export function isRecognized(match: ItemMatch): boolean {
  return isMatched(match) || match.candidateIds.length > 0;
}

export function listMatchedIds({ itemId, candidateIds }: ItemMatch): readonly string[] {
  return itemId === null ? candidateIds : [itemId];
}

export function createMatch(itemIds: readonly string[]): ItemMatch | undefined {
  const [itemId, ...otherIds] = new Set(itemIds);
  if (itemId === undefined) return undefined;
  return otherIds.length === 0
    ? { itemId, candidateIds: [] }
    : { itemId: null, candidateIds: [itemId, ...otherIds] };
}

/** Narrows `values` by each preference that some of them meet. */
export function applyPreferences<Value>(
  values: readonly Value[],
  preferences: readonly ((value: Value) => boolean)[],
): readonly Value[] {
  let preferredValues = values;
  for (const isPreferred of preferences) {
    if (preferredValues.length > 1 && preferredValues.some(isPreferred)) {
      preferredValues = preferredValues.filter(isPreferred);
    }
  }
  return preferredValues;
}

/** "stone:64" has the form of an id, but is a name and an amount. */
export function isWrittenId(text: string): boolean {
  return (
    ID_PATTERN.test(text) &&
    /[a-z]{2}/i.test(getItemPath(text)) &&
    !/^\d+:/.test(text) &&
    !parseAmount(getItemPath(text), DEFAULT_STACK_SIZE).ok
  );
}

/** An id of no known item is kept, since a newer game or another mod may have it. */
function matchId(text: string, { catalog }: MatchContext): ItemMatch | undefined {
  const [, writtenId = '', blockState] = ID_PATTERN.exec(text) ?? [];
  const id = writtenId.toLowerCase();
  const item = catalog.findItem(id);
  const placedBlock = item ? undefined : matchPlacedBlock(id, catalog);
  const match =
    placedBlock ??
    createMatch([item?.id ?? writtenId].filter((itemId) => itemIdSchema.allows(itemId)));
  return match && blockState ? { itemsPerBlock: countItemsPerBlock(blockState), ...match } : match;
}

/** Returns a look-up in which only an equal name or id matches; `suggestItems` covers the rest. */
export function createNameMatcher(context: MatchContext): (name: string) => ItemMatch {
  const { catalog, itemSearch, scope, preferredItemIds = new Set(), foreignNames } = context;
  const customIdsByName = new Map(
    [...preferredItemIds]
      .filter(isCustomItemId)
      .map((itemId) => [normalizeName(getItemPath(itemId)), [itemId]]),
  );
  const preferences: ((name: EqualName) => boolean)[] = [
    ({ item }) => catalog.getAvailability(item.id, scope) !== 'packDisabled',
    ({ item }) => isItemInScope(item, scope),
    ({ isAlias }) => !isAlias,
    ({ isExact }) => isExact,
    ({ item }) => preferredItemIds.has(item.id),
    ({ item }) => item.packId === BASE_PACK_ID,
  ];

  function findEqualNames(name: string): readonly EqualName[] {
    const hasClauses = CLAUSE_PUNCTUATION_PATTERN.test(name);
    const equalNames = itemSearch
      .findEqualNames(name)
      .filter(({ text }) => !hasClauses || CLAUSE_PUNCTUATION_PATTERN.test(text));
    return applyPreferences(equalNames, preferences);
  }

  function matchEqualName(name: string): ItemMatch | undefined {
    return createMatch(findEqualNames(name).map(({ item }) => item.id));
  }

  /** "Blocks of snow" are snow blocks, and "sand blocks" are sand. */
  function matchBlocksOf(words: readonly string[]): ItemMatch | undefined {
    if (!words.some((word) => BLOCK_WORDS.has(word))) return undefined;
    const material = words.filter((word) => !BLOCK_WORDS.has(word)).join(' ');
    const block = matchEqualName(`${material} block`) ?? matchEqualName(`bloque ${material}`);
    const match = block ?? matchEqualName(material);
    if (block || !match || BLOCK_ID_PATTERN.test(match.itemId ?? '')) return match;
    return { itemId: null, candidateIds: listMatchedIds(match) };
  }

  /** "Trap door" is a trapdoor, and "glowberries" are glow berries. "Sand & stone" is two items. */
  function matchRespacedName(name: string, words: readonly string[]): ItemMatch | undefined {
    if (/[^\p{L} -]/u.test(name)) return undefined;
    const isKnownWord = (word: string) => isCatalogWord(word, itemSearch);
    return [
      ...listJoinedTerms(words, isKnownWord),
      ...listSplitTerms(words, itemSearch.isKnownWord),
    ]
      .filter((respacedWords) => respacedWords.every(isKnownWord))
      .map((respacedWords) => matchEqualName(respacedWords.join(' ')))
      .find(Boolean);
  }

  function matchName(name: string): ItemMatch | undefined {
    if (isCustomItemId(name))
      return createMatch([name].filter((itemId) => itemIdSchema.allows(itemId)));
    // U+FFFD stands for a letter that was not UTF-8, and no word may match without that letter.
    if (name.length > IMPORT_LIMITS.rowLength || name.includes('\ufffd')) return undefined;
    if (isWrittenId(name)) return matchId(name, context);
    const ambiguousIds = AMBIGUOUS_NAMES.find(([pattern]) => pattern.test(name))?.[1];
    if (ambiguousIds) return createMatch(ambiguousIds);
    const foreignItem = createMatch(foreignNames?.get(normalizeName(name)) ?? []);
    if (foreignItem) return foreignItem;
    const equalNames = findEqualNames(name);
    const equalIds = equalNames.map(({ item }) => item.id);
    if (equalNames.some(({ isExact, isAlias }) => isExact && !isAlias))
      return createMatch(equalIds);

    const words = splitContentWords(name);
    const customItem = createMatch(customIdsByName.get(words.join(' ')) ?? []);
    if (words.length === 0) return undefined;
    if (customItem || CLAUSE_PUNCTUATION_PATTERN.test(name))
      return customItem ?? createMatch(equalIds);
    const placedBlock = matchPlacedBlock(words.join('_'), catalog);
    if (!placedBlock)
      return createMatch(equalIds) ?? matchBlocksOf(words) ?? matchRespacedName(name, words);
    // "Beetroots" is both a plural and the crop's block, whose item is its seeds.
    return equalNames.some(({ isAlias }) => !isAlias)
      ? createMatch([...equalIds, ...listMatchedIds(placedBlock)])
      : placedBlock;
  }

  return (name) => matchName(name) ?? NO_MATCH;
}

/** Settles a row that gives both a name and an id. */
export function combineNameAndId(
  name: string,
  nameMatch: ItemMatch,
  idMatch: ItemMatch,
  { catalog, itemSearch }: MatchContext,
): ItemMatch {
  const { itemId } = idMatch;
  const nameIds = listMatchedIds(nameMatch);
  if (itemId === null) return isMatched(idMatch) || nameIds.length === 0 ? idMatch : nameMatch;
  if (nameIds.length === 0 || nameIds.includes(itemId)) return idMatch;
  if (itemSearch.findEqualNames(name).some(({ item }) => item.id === itemId)) return idMatch;
  if (catalog.findItem(itemId)) return { itemId: null, candidateIds: [...nameIds, itemId] };
  // An unknown base game id is from an old game. An unknown mod's item only shares the name.
  return itemId.startsWith(`${BASE_PACK_ID}:`) ? nameMatch : idMatch;
}

import {
  BASE_PACK_ID,
  GAME_LOCALES,
  getDisplayName,
  getLocaleLanguage,
  type CatalogItem,
} from '@village-planner/catalog/items';
import { throwErrors } from '../stage-output.ts';
import { findQualifier, type ItemRules } from './item-rules.ts';
import type { LocalizedText } from './language-files.ts';
import type { Translator } from './model-translations.ts';
import type { SourceItem } from './read-items.ts';

/** One item in every version that has it, newest first. */
type ItemHistory = readonly [SourceItem, ...SourceItem[]];
type DisplayNames = Pick<CatalogItem, 'nameEn' | 'nameEs' | 'isModelTranslated'>;

function groupHistories(sourceItems: readonly SourceItem[]): ItemHistory[] {
  const histories = new Map<string, ItemHistory>();
  for (const item of sourceItems) histories.set(item.id, [item, ...(histories.get(item.id) ?? [])]);
  return [...histories.values()].sort(([left], [right]) => (left.id < right.id ? -1 : 1));
}

function findDuplicates(values: readonly string[]): Set<string> {
  return new Set(values.filter((value, index) => values.indexOf(value) !== index));
}

export function assertUniqueNames(
  packId: string,
  items: readonly Pick<CatalogItem, 'id' | 'nameEn'>[],
): void {
  const sharedNames = findDuplicates(items.map((item) => item.nameEn));
  const messages = [...sharedNames].map((name) => {
    const ids = items.filter((item) => item.nameEn === name).map((item) => item.id);
    return `Several ${packId} items are named "${name}": ${ids.join(', ')}. Add qualifiers to its items.ts.`;
  });
  throwErrors(messages);
}

/** A mod's Spanish file repeats the English where nobody translated it. The base game's is complete. */
function findUpstreamSpanish(packId: string, texts: readonly LocalizedText[]): string | undefined {
  const englishTexts = texts.map((text) => text.en_us?.toLowerCase());
  return [...texts.map((text) => text.es_es), ...texts.map((text) => text.es_mx)]
    .filter((text) => text !== undefined)
    .find((text) => packId === BASE_PACK_ID || !englishTexts.includes(text.toLowerCase()));
}

function appendQualifier(name: string, qualifier: string | undefined): string {
  return qualifier === undefined ? name : `${name} (${qualifier})`;
}

function chooseDisplayNames(
  packId: string,
  history: ItemHistory,
  sharedNames: ReadonlySet<string>,
  { translate }: Translator,
  rules: ItemRules,
): DisplayNames {
  const [{ id, names, descriptions }] = history;
  const upstreamName = findUpstreamSpanish(
    packId,
    history.map((version) => version.names),
  );
  const spanishName = rules.spanishCorrections?.[id] ?? upstreamName ?? translate(names.en_us);
  const descriptionEn = sharedNames.has(names.en_us) ? descriptions.en_us : undefined;
  const descriptionEs =
    descriptionEn && (findUpstreamSpanish(packId, [descriptions]) ?? translate(descriptionEn));
  return {
    nameEn: appendQualifier(names.en_us, findQualifier(id, 'en', rules) ?? descriptionEn),
    nameEs: appendQualifier(spanishName, findQualifier(id, 'es', rules) ?? descriptionEs),
    isModelTranslated: upstreamName === undefined && spanishName !== names.en_us,
  };
}

function collectGameNames(
  history: ItemHistory,
  displayNames: DisplayNames,
): CatalogItem['gameNames'] {
  const entries = GAME_LOCALES.flatMap((locale) => {
    const language = getLocaleLanguage(locale);
    const localeNames = history
      .filter(({ names }) => language === 'en' || names[locale] !== names.en_us)
      .flatMap(({ names }) => names[locale] ?? []);
    const isRedundant = localeNames.every(
      (name) => name === getDisplayName(displayNames, language),
    );
    return isRedundant ? [] : [[locale, [...new Set(localeNames)]] as const];
  });
  return entries.length === 0 ? undefined : Object.fromEntries(entries);
}

function createItem(packId: string, history: ItemHistory, names: DisplayNames): CatalogItem {
  const [{ id, mentionCount }] = history;
  const stackSize = history.find((version) => version.stackSize !== undefined)?.stackSize;
  if (stackSize === undefined) throw new Error(`No game version reports the stack size of ${id}.`);
  const gameVersions = history.map((version) => version.gameVersion).reverse();
  const gameNames = collectGameNames(history, names);
  return {
    id,
    packId,
    ...names,
    stackSize,
    gameVersions,
    mentionCount,
    ...(gameNames && { gameNames }),
  };
}

/** Merges `sourceItems`, given oldest version first, into items with names unique in their pack. */
export function compileItems(
  packId: string,
  sourceItems: readonly SourceItem[],
  translator: Translator,
  rules: ItemRules,
): CatalogItem[] {
  const histories = groupHistories(sourceItems);
  const sharedNames = findDuplicates(histories.map(([newest]) => newest.names.en_us));
  const drafts = histories.map((history) => ({
    history,
    names: chooseDisplayNames(packId, history, sharedNames, translator, rules),
  }));

  assertUniqueNames(
    packId,
    drafts.map(({ history, names }) => ({ id: history[0].id, ...names })),
  );
  // Where a translation merges two English names, the English name tells the items apart.
  const sharedSpanishNames = findDuplicates(drafts.map(({ names }) => names.nameEs.toLowerCase()));
  return drafts.map(({ history, names }) => {
    const qualifier = sharedSpanishNames.has(names.nameEs.toLowerCase()) ? names.nameEn : undefined;
    return createItem(packId, history, {
      ...names,
      nameEs: appendQualifier(names.nameEs, qualifier),
    });
  });
}

import type { ItemCatalog, Language } from '../items/index.ts';
import { isStopWord, listSingularForms, splitWords } from '../search/words.ts';
import { GUIDE_TOPICS } from './topics.ts';
import type { Guide } from './types.ts';

interface IndexedGuide {
  readonly guide: Guide;
  /** Most relevant first. Every word follows a space. */
  readonly fields: readonly string[];
}

function createField(texts: readonly string[]): string {
  return ` ${splitWords(texts.join(' ')).join(' ')}`;
}

function indexGuides(items: ItemCatalog, language: Language): IndexedGuide[] {
  return GUIDE_TOPICS.flatMap((topic) =>
    topic.guides.map((guide) => {
      // Item names match in both languages, because many play the game in English.
      const itemNames = guide.itemIds.flatMap((id) => [
        items.getName(id, 'en'),
        items.getName(id, 'es'),
      ]);
      const stepTexts = guide.steps.map((step) => step[language]);
      const fieldTexts = [
        [guide.title[language], ...itemNames],
        [topic.title[language]],
        stepTexts,
      ];
      return { guide, fields: fieldTexts.map(createField) };
    }),
  );
}

/** The index of the first field with a word that starts with `word`, or Infinity. */
function getMatchCost(fields: readonly string[], word: string): number {
  const prefixes = [word, ...listSingularForms(word)];
  const index = fields.findIndex((field) =>
    prefixes.some((prefix) => field.includes(` ${prefix}`)),
  );
  return index === -1 ? Infinity : index;
}

/** Returns a function that lists the guides matching every word of a query, best first. */
export function createGuideSearch(
  items: ItemCatalog,
  language: Language,
): (query: string) => Guide[] {
  let indexedGuides: IndexedGuide[] | undefined;
  return function searchGuides(query) {
    indexedGuides ??= indexGuides(items, language);
    const words = splitWords(query).filter((word) => !isStopWord(word));
    return indexedGuides
      .map(({ guide, fields }, index) => ({
        guide,
        index,
        cost: words.reduce((total, word) => total + getMatchCost(fields, word), 0),
      }))
      .filter((match) => match.cost < Infinity)
      .sort((left, right) => left.cost - right.cost || left.index - right.index)
      .map((match) => match.guide);
  };
}

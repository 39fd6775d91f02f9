import { SYNONYMS } from './synonyms.ts';

const STOP_WORDS = new Set(['of', 'the', 'de', 'del', 'la', 'el', 'los', 'las']);
const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f]|['’]/g;
// Letters of other scripts count as word characters, so that they match nothing instead of vanishing.
const WORD_PATTERN = /[a-z0-9\u00df-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+/g;

const PLURAL_ENDINGS = [
  { plural: 's', singular: '' },
  { plural: 'es', singular: '' },
  { plural: 'ies', singular: 'y' },
  { plural: 'ves', singular: 'f' },
  { plural: 'ces', singular: 'z' },
];
const MIN_SINGULAR_LENGTH = 3;

/** Lowercase words without accents or punctuation. */
export function splitWords(text: string): string[] {
  const foldedText = text.normalize('NFKD').toLowerCase().replace(ACCENT_OR_APOSTROPHE_PATTERN, '');
  return foldedText.match(WORD_PATTERN) ?? [];
}

export function splitContentWords(text: string): string[] {
  return splitWords(text).filter((word) => !isStopWord(word));
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** What `word` could be the English or Spanish plural of. Not every result is a real word. */
export function listSingularForms(word: string): string[] {
  if (!word.endsWith('s') || word.endsWith('ss')) return [];
  return PLURAL_ENDINGS.filter(({ plural }) => word.endsWith(plural))
    .map(({ plural, singular }) => word.slice(0, -plural.length) + singular)
    .filter((form) => form.length >= MIN_SINGULAR_LENGTH);
}

/** The other words that a typed `word` stands for: its singular, and the synonyms of both. */
export function listEquivalentWords(word: string): string[] {
  const singularForms = listSingularForms(word);
  const synonyms = [word, ...singularForms].flatMap((form) => SYNONYMS.get(form) ?? []);
  return [...singularForms, ...synonyms];
}

/** The inverse of `listSingularForms`. */
export function listPluralForms(word: string): string[] {
  return PLURAL_ENDINGS.filter(({ singular }) => word.endsWith(singular))
    .map(({ plural, singular }) => word.slice(0, word.length - singular.length) + plural)
    .filter((form) => word.length >= MIN_SINGULAR_LENGTH && !form.endsWith('ss'));
}

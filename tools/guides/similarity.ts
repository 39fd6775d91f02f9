import { splitWords } from '../../packages/catalog/src/search/words.ts';

export interface Phrase {
  readonly text: string;
  /** Stems of the words that carry meaning. */
  readonly stems: ReadonlySet<string>;
  /** Every run of `COPIED_RUN_LENGTH` consecutive words. */
  readonly runs: ReadonlySet<string>;
}

const COPIED_RUN_LENGTH = 7;
const MIN_CONTENT_WORD_LENGTH = 4;
/** Nearly every instruction names the mouse button, in the only words there are for it. */
const IGNORED_WORD_PATTERN = /^(right|derecho|clic.*)$/;
const STEM_LENGTH = 5;
/** Two shared stems are usually just a machine's name. */
const MIN_SHARED_STEM_COUNT = 3;
/** Dice coefficient of two phrases' stems from which one counts as a rewording of the other. */
const REWORDING_THRESHOLD = 0.6;

export function createPhrase(text: string): Phrase {
  const words = splitWords(text);
  const contentWords = words.filter(
    (word) => word.length >= MIN_CONTENT_WORD_LENGTH && !IGNORED_WORD_PATTERN.test(word),
  );
  const runs = words
    .slice(COPIED_RUN_LENGTH - 1)
    .map((_, index) => words.slice(index, index + COPIED_RUN_LENGTH).join(' '));
  return {
    text,
    stems: new Set(contentWords.map((word) => word.slice(0, STEM_LENGTH))),
    runs: new Set(runs),
  };
}

function countSharedMembers(left: ReadonlySet<string>, right: ReadonlySet<string>): number {
  return [...left].filter((member) => right.has(member)).length;
}

export function arePhrasesClose(left: Phrase, right: Phrase): boolean {
  const sharedStemCount = countSharedMembers(left.stems, right.stems);
  const similarity = (2 * sharedStemCount) / (left.stems.size + right.stems.size);
  const isRewording = sharedStemCount >= MIN_SHARED_STEM_COUNT && similarity >= REWORDING_THRESHOLD;
  const isIdentical = left.text.toLowerCase() === right.text.toLowerCase();
  return isIdentical || isRewording || countSharedMembers(left.runs, right.runs) > 0;
}

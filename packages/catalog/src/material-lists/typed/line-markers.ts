import {
  createPhraseReader,
  getTokenText,
  isAttached,
  tokenize,
  type Token,
} from '@village-planner/domain/quantities';
import { isCustomItemId } from '../../items/index.ts';
import { createWordSet } from '../rows/words.ts';

export interface MarkedLine {
  /** The line without its markers and Markdown. */
  readonly content: string;
  readonly isTicked: boolean;
  /** It starts with "#", or is bold or bracketed as a whole. */
  readonly hasHeadingMarker: boolean;
  /** A Markdown heading, which as the first line names the list. */
  readonly isTitle: boolean;
}

/** Markers, a chat log's prefix included, end within this many characters. */
const MAX_MARKERS_LENGTH = 80;
const MARKDOWN_PATTERN = /\*\*|__|~~|`/g;
const CHAT_LOG_MARKER = '[CHAT] ';
/** Symbols that belong to an amount or a name. Any other one at a line's start is a bullet. */
const CONTENT_SYMBOLS = createWordSet('~ ≈ × ( [ < . $ € £ \ufffd 1⁄2 1⁄4 3⁄4');
const MINUS_SIGNS = createWordSet('- −');

const readCheckbox = createPhraseReader([
  ['[ x ], [ ✓ ], [ ✔ ], ☑, ☒, ✅, ✓, ✔', true],
  ['[ ]', false],
]);

/** The tokens of `tokens` from `start`, with `0` for a number: "[0:0]" for a time. */
function describeTokens(tokens: readonly Token[], start: number, count: number): string {
  return tokens
    .slice(start, start + count)
    .map(({ kind, text }) => (kind === 'number' ? '0' : text))
    .join('');
}

/** `bullet | ordinal | percentage | "[" time "]" | "<" player ">"`; returns the index after it. */
function skipMarker(tokens: readonly Token[], index: number, hasHyphenBullets: boolean): number {
  const token = tokens[index];
  if (token?.kind === 'number') {
    const next = getTokenText(tokens, index + 1);
    const isOrdinal = next === ')' || (next === '.' && index + 2 < tokens.length);
    return isOrdinal || next === '%' ? index + 2 : index;
  }
  if (token?.kind !== 'symbol') return index;
  if (token.text === '<' && tokens[index + 1]?.kind === 'word') {
    return Math.max(tokens.findIndex(({ text }) => text === '>') + 1, index);
  }
  if (token.text === '[') {
    const time = ['[0:0]', '[0:0:0]'].find(
      (shape) => describeTokens(tokens, index, shape.length) === shape,
    );
    return index + (time?.length ?? 0);
  }
  const precedesNumber = isAttached(tokens, index + 1) && tokens[index + 1]?.kind === 'number';
  if (token.text === '#' && precedesNumber) return index + 2;
  const isSign =
    MINUS_SIGNS.has(token.text) && precedesNumber && !(hasHyphenBullets && index === 0);
  return isSign || CONTENT_SYMBOLS.has(token.text) ? index : index + 1;
}

/** With `hasHyphenBullets`, the hyphen of "-64 stone" is a bullet and not a minus sign. */
export function removeMarkers(line: string, hasHyphenBullets = false): MarkedLine {
  const text = line.trim();
  const tokens = tokenize(text.slice(0, MAX_MARKERS_LENGTH));
  let index = tokens.findLastIndex(({ start }) => text.endsWith(CHAT_LOG_MARKER, start));
  index = Math.max(index, 0);
  let isTicked = false;
  for (let previousIndex = -1; index > previousIndex;) {
    previousIndex = index;
    const checkbox = readCheckbox(tokens, index);
    isTicked ||= checkbox?.value === true;
    index = checkbox?.end ?? skipMarker(tokens, index, hasHyphenBullets);
  }

  const rest = text.slice(tokens[index - 1]?.end ?? 0).trim();
  const isWrappedIn = (start: string, end: string) => text.startsWith(start) && text.endsWith(end);
  return {
    content: isCustomItemId(rest) ? rest : rest.replace(MARKDOWN_PATTERN, '').trim(),
    isTicked: isTicked || (rest.startsWith('~~') && rest.endsWith('~~')),
    isTitle: /^#{1,6}\s/.test(text),
    hasHeadingMarker:
      text.startsWith('#') ||
      isWrappedIn('[', ']') ||
      ['**', '__', '==', '--'].some((marker) => isWrappedIn(marker, marker)),
  };
}

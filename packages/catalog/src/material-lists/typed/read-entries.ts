import {
  getTokenText,
  isAttached,
  readUnit,
  tokenize,
  type Token,
} from '@village-planner/domain/quantities';
import { isRecognized } from '../names/match-name.ts';
import { IMPORT_LIMITS } from '../rows/limits.ts';
import { isQuantity } from '../rows/quantities.ts';
import type { ParsedRow } from '../rows/types.ts';
import { createWordSet } from '../rows/words.ts';
import { listAmounts } from './amounts.ts';
import { MULTIPLICATION_SIGNS } from './counts.ts';
import type { ReadContext } from './create-row.ts';
import { hasAmount, isComplete, readEntry, skipFillerWords } from './read-entry.ts';
import { CLOSING_BRACKETS, isRemarkStart, OPENING_BRACKETS, sliceText } from './remarks.ts';

export interface Entry {
  readonly row: ParsedRow;
  /** Offsets in the line. */
  readonly start: number;
  readonly end: number;
}

/** A range of a line's tokens. Its row is read when first needed. */
interface Fragment {
  readonly start: number;
  readonly end: number;
  readonly tokens: readonly Token[];
  readonly getRow: () => ParsedRow;
}

/** "1 sb + 2 stacks + 3 flint and steel, for Ana and Leo" has five. */
const MAX_SEPARATORS_PER_ENTRY = 6;

const PUNCTUATION_SEPARATORS = createWordSet(', ; | 、 • ·');
/** These also occur inside amounts and names: "3 stacks + 12", "flint and steel". */
const CONJUNCTIONS = createWordSet('+ & and plus y e');
/** The point of "2 st. + 4" ends no sentence. */
const ABBREVIATION_PATTERN = /(\d ?(?:st|stks?|sb|pcs|uds))\./gi;
/** Units that are also things to gather. */
const CONTAINER_WORDS = createWordSet(
  'box boxes shulker shulkers chest chests caja cajas doble dobles',
);

function isSeparator(tokens: readonly Token[], index: number): boolean {
  const text = getTokenText(tokens, index);
  const endsSentence = (text === '.' || text === '!') && !isAttached(tokens, index + 1);
  return endsSentence || PUNCTUATION_SEPARATORS.has(text) || CONJUNCTIONS.has(text);
}

/** The token ranges between the separators outside brackets. */
function* splitAtSeparators(tokens: readonly Token[]): Generator<[start: number, end: number]> {
  let start = 0;
  let depth = 0;
  for (let index = 0; index <= tokens.length; index++) {
    const text = getTokenText(tokens, index);
    if (OPENING_BRACKETS.has(text)) depth++;
    if (CLOSING_BRACKETS.has(text)) depth = Math.max(depth - 1, 0);
    if (index < tokens.length && (depth > 0 || !isSeparator(tokens, index))) continue;
    if (start < index) yield [start, index];
    start = index + 1;
  }
}

function findLeadingAmount({ tokens }: Fragment) {
  return listAmounts(tokens, skipFillerWords(tokens)).at(-1);
}

function isAmountOnly(fragment: Fragment): boolean {
  return findLeadingAmount(fragment)?.end === fragment.tokens.length;
}

function endsWithContainer({ tokens }: Fragment): boolean {
  return CONTAINER_WORDS.has(getTokenText(tokens, tokens.length - 1));
}

function isAmountToken(tokens: readonly Token[], index: number): boolean {
  return (
    tokens[index]?.kind === 'number' ||
    MULTIPLICATION_SIGNS.has(getTokenText(tokens, index)) ||
    readUnit(tokens, index)?.value.items === 0
  );
}

/** Whether the `separator` between two fragments lies inside one entry. */
function isOneEntry(left: Fragment, separator: string, right: Fragment, joined: Fragment): boolean {
  const isPunctuation = PUNCTUATION_SEPARATORS.has(separator);
  // "3 stacks, 12 stone" is one entry, and "3 shulker boxes, 12 stone" is two.
  if (isAmountOnly(left)) {
    if (separator === '+' || !endsWithContainer(left)) return true;
    const quantity = findLeadingAmount(right)?.value.quantity ?? 'empty';
    return isQuantity(quantity) && quantity.stacks > 0 && (!isPunctuation || isAmountOnly(right));
  }

  // "Stone: 3 stacks + 12 (for the walls)" and "stone, 64"
  const amountEnd = findLeadingAmount(right)?.end ?? -1;
  if (
    amountEnd === right.tokens.length ||
    ['(', 'for', 'para'].includes(getTokenText(right.tokens, amountEnd))
  ) {
    if (!hasAmount(left.getRow())) return true;
    const continuesAmount = isAmountToken(left.tokens, left.tokens.length - 1);
    if (continuesAmount) return separator === '+' || !endsWithContainer(right);
  }

  if (hasAmount(right.getRow())) {
    if (hasAmount(left.getRow()) && isRecognized(left.getRow())) return false;
  } else if (
    right.tokens.length > 1 &&
    isRemarkStart(right.tokens, 0) &&
    !/^(any|cualquier)$/.test(getTokenText(right.tokens, 0))
  ) {
    return true;
  }
  const row = joined.getRow();
  return (
    isRecognized(row) &&
    !row.isAmbiguous &&
    (!isPunctuation || (isComplete(row) && row.itemId !== left.getRow().itemId && row.note === ''))
  );
}

/** The ranges of "64 stone 32 dirt" or "stone 64 dirt 32", which have no separators. */
function splitAtAmounts({ tokens, start, end }: Fragment): [start: number, end: number][] {
  const isAmountFirst = isAmountToken(tokens, 0);
  const starts = [...tokens.keys()]
    .filter(
      (index) =>
        index === 0 ||
        (isAmountToken(tokens, index) === isAmountFirst &&
          isAmountToken(tokens, index - 1) !== isAmountFirst),
    )
    .map((index) => start + index);
  return starts.map((rangeStart, index) => [rangeStart, starts[index + 1] ?? end]);
}

/**
 * Reads the entries of one line. Stops once it is over the row limit.
 *
 *     line = entry { ("," | "and" | "+" | ".") entry }
 */
export function readEntries(sourceLine: string, context: ReadContext): Entry[] {
  const line = sourceLine.replace(ABBREVIATION_PATTERN, '$1 ');
  const tokens = tokenize(line);
  const getOffsets = ({ start, end }: Pick<Fragment, 'start' | 'end'>) => ({
    start: tokens[start]?.start ?? 0,
    end: tokens[end - 1]?.end ?? 0,
  });

  function createFragment(start: number, end: number): Fragment {
    let row: ParsedRow | undefined;
    const getRow = () => (row ??= readEntry(sliceText(line, tokens, start, end), context));
    return { start, end, tokens: tokens.slice(start, end), getRow };
  }

  function joinFragments(left: Fragment, right: Fragment): Fragment | undefined {
    const offsets = getOffsets({ start: left.start, end: right.end });
    if (offsets.end - offsets.start > IMPORT_LIMITS.rowLength) return undefined;
    const joined = createFragment(left.start, right.end);
    return isOneEntry(left, getTokenText(tokens, left.end), right, joined) ? joined : undefined;
  }

  function splitFragment(fragment: Fragment): Fragment[] {
    const row = fragment.getRow();
    if (isRecognized(row) || row.name === '') return [fragment];
    if (skipFillerWords(fragment.tokens) === fragment.tokens.length) return [];
    const parts = splitAtAmounts(fragment).map((range) => createFragment(...range));
    if (parts.length < 2) return [fragment];
    const isPartComplete = (part: Fragment) => isComplete(part.getRow());
    const isSeries = context.isLiveInput ? parts.some(isPartComplete) : parts.every(isPartComplete);
    return isSeries ? parts : [fragment];
  }

  const fragments: Fragment[] = [];
  let joinCount = 0;
  for (const range of splitAtSeparators(tokens)) {
    const fragment = createFragment(...range);
    const previous = fragments.at(-1);
    const joined: Fragment | undefined =
      previous && joinCount < MAX_SEPARATORS_PER_ENTRY
        ? joinFragments(previous, fragment)
        : undefined;
    joinCount = joined ? joinCount + 1 : 0;
    if (joined) fragments.pop();
    if (fragments.push(joined ?? fragment) > IMPORT_LIMITS.rows) break;
  }
  const isOverLimit = fragments.length > IMPORT_LIMITS.rows;
  return (isOverLimit ? fragments : fragments.flatMap(splitFragment)).map((fragment) => ({
    row: fragment.getRow(),
    ...getOffsets(fragment),
  }));
}

import {
  createPhraseReader,
  getTokenText,
  isAttached,
  readUnit,
  tokenize,
  type SeparatorMeaning,
  type Token,
} from '@village-planner/domain/quantities';
import { isWrittenId } from '../names/match-name.ts';
import { createWordSet } from '../rows/words.ts';
import { listAmounts, mayBeTwoNumbers, type Amount } from './amounts.ts';
import { readCount } from './counts.ts';

/** What a remark beside a name or an amount says. */
type Remark =
  | { readonly kind: 'irrelevant' | 'id' | 'done' }
  | { readonly kind: 'amounts' | 'held'; readonly amounts: readonly Amount[] }
  /** `mayChangeAmount`: it has a number or a word that the grammar cannot account for. */
  | { readonly kind: 'note'; readonly mayChangeAmount: boolean };

export const OPENING_BRACKETS = createWordSet('( [ {');
export const CLOSING_BRACKETS = createWordSet(') ] }');
const DIVIDERS = createWordSet(': = # | – — → ←');
const REMARK_WORDS = createWordSet(`
  for to or in at on by from if any preferably ideally optional each per total needed required
  please pls approx minimum done left remaining missing restantes
  para o en por si cualquier preferiblemente opcional cada necesarios necesarias porfa aprox minimo
  mas hecho listo ✓ ✔ ✅`);
const IRRELEVANT_WORDS = createWordSet(`
  in total needed required please pls approx approximately or so more minimum at least items
  en necesarios necesarias por favor porfa aprox mas o menos minimo`);
const DONE_WORDS = createWordSet(`
  done complete completed collected gathered finished ✓ ✔ ✅ ☑
  hecho hecha listo lista completo completado conseguido terminado`);
/** Words that put in doubt whether the row's amount is what is needed. */
const AMOUNT_CHANGING_WORDS = createWordSet(`
  have got already each per twice double times collected gathered done dont cancelled
  tengo tenemos ya cada doble veces conseguido hecho`);
/** The number after one of these identifies or counts something else: "floor 2", "for 4 towers". */
const NUMBERED_WORDS = createWordSet(`
  for the at in floor layer level row room chest step phase part stage tier section version v y z
  para los las en piso planta capa nivel fila sala cofre paso fase parte etapa`);
/** The number before one of these is a setting or a size: "4 ticks". */
const MEASURE_WORDS = createWordSet('tick ticks tall high wide long deep');
const ARTICLES = createWordSet('a an one un una uno once');

/** An id of the game before 1.13, which needs its data value: "minecraft:wool:14" or "35:14". */
const LEGACY_ID_PATTERN = /^(minecraft:\w+|#?\d{1,3}):(\d|1[0-5])$/;

const readIndefinitePhrase = createPhraseReader([
  ['of any, of your, de cualquier, a eleccion', true],
]);
const readHeldWord = createPhraseReader([
  [
    `have, i have, we have, already have, got, collected, gathered, done, in stock,
    tengo, tenemos, ya tengo, ya tenemos, hay, llevo, llevamos, conseguidos, recogidos`,
    true,
  ],
]);
const readNegation = createPhraseReader([
  [
    `not needed, not need, no need, no longer, do not, don ', don ’,
    no hace, no hacen, no necesito, no necesitamos, no traer`,
    true,
  ],
]);

/** Whether the token at `index` stands between a name, an amount and a remark. */
function isDivider(tokens: readonly Token[], index: number): boolean {
  const text = getTokenText(tokens, index);
  const isInsideWord = isAttached(tokens, index) && isAttached(tokens, index + 1);
  // The colon of "minecraft:stone" and the hyphen of "jack-o-lantern" divide nothing.
  if (text === ':') return !isInsideWord || tokens[index + 1]?.kind !== 'word';
  if (text === '<') return getTokenText(tokens, index + 1) === '-';
  if (text === '>') return ['-', '='].includes(getTokenText(tokens, index - 1));
  if (text === '/')
    return [index - 1, index + 1].some((near) => getTokenText(tokens, near) === '/');
  return text === '-' ? !isInsideWord : DIVIDERS.has(text);
}

function isIdStart(tokens: readonly Token[], index: number): boolean {
  return (
    tokens[index]?.kind === 'word' &&
    !isAttached(tokens, index) &&
    getTokenText(tokens, index + 1) === ':' &&
    !isDivider(tokens, index + 1)
  );
}

/** Whether a remark may start at `index`. */
export function isRemarkStart(tokens: readonly Token[], index: number): boolean {
  const text = getTokenText(tokens, index);
  return (
    REMARK_WORDS.has(text) ||
    readIndefinitePhrase(tokens, index) !== undefined ||
    isIdStart(tokens, index) ||
    OPENING_BRACKETS.has(text) ||
    text === ',' ||
    text === ';' ||
    isDivider(tokens, index)
  );
}

/** The source text of the tokens from `start` up to `end`. */
export function sliceText(
  text: string,
  tokens: readonly Token[],
  start: number,
  end = tokens.length,
): string {
  return start < end ? text.slice(tokens[start]?.start, tokens[end - 1]?.end) : '';
}

/** Splits the tokens from `start` up to `end` at their outer brackets and dividers. */
export function splitRemarks(
  text: string,
  tokens: readonly Token[],
  start: number,
  end = tokens.length,
): string[] {
  const remarks: string[] = [];
  let remarkStart = start;
  let depth = 0;
  for (let index = start; index <= end; index++) {
    const tokenText = getTokenText(tokens, index);
    const isOpening = OPENING_BRACKETS.has(tokenText);
    const isClosing = CLOSING_BRACKETS.has(tokenText);
    if (isClosing) depth = Math.max(depth - 1, 0);
    const isLeadingComma = index === remarkStart && (tokenText === ',' || tokenText === ';');
    const isBoundary = isOpening || isClosing || isLeadingComma || isDivider(tokens, index);
    if (index === end || (depth === 0 && isBoundary)) {
      if (remarkStart < index) remarks.push(sliceText(text, tokens, remarkStart, index));
      remarkStart = index + 1;
    }
    if (isOpening) depth++;
  }
  return remarks;
}

/** Reads "54x64, 2.00 SB". Undefined unless `tokens` hold amounts and nothing else. */
function readAmountSeries(tokens: readonly Token[], separatorMeaning?: SeparatorMeaning) {
  const amounts: Amount[] = [];
  for (let index = 0; ;) {
    const match = listAmounts(tokens, index, separatorMeaning).at(-1);
    if (!match) return undefined;
    amounts.push(
      mayBeTwoNumbers(tokens, index) ? { ...match.value, isAmbiguous: true } : match.value,
    );
    if (match.end === tokens.length) return amounts;
    if (!',;='.includes(getTokenText(tokens, match.end))) return undefined;
    index = match.end + 1;
  }
}

export function hasAmountChangingWord(tokens: readonly Token[]): boolean {
  return tokens.some(
    ({ text }, index) => AMOUNT_CHANGING_WORDS.has(text) || readNegation(tokens, index),
  );
}

function hasUnexplainedNumber(tokens: readonly Token[]): boolean {
  for (let index = 0; index < tokens.length; index++) {
    const count = readCount(tokens, index);
    if (!count && tokens[index]?.kind !== 'number') continue;
    const end = Math.max(count?.end ?? 0, index + 1);
    const isOrdinal =
      isAttached(tokens, end) && /^(st|nd|rd|th|o|a)$/.test(getTokenText(tokens, end));
    const isArticle = ARTICLES.has(getTokenText(tokens, index)) && !readUnit(tokens, end);
    const isExplained =
      NUMBERED_WORDS.has(getTokenText(tokens, index - 1)) ||
      MEASURE_WORDS.has(getTokenText(tokens, end));
    if (!isOrdinal && !isArticle && !isExplained) return true;
    index = end - 1;
  }
  return false;
}

export function classifyRemark(text: string, separatorMeaning?: SeparatorMeaning): Remark {
  if (isWrittenId(text)) return { kind: 'id' };
  const tokens = tokenize(text);
  const isPercentage = tokens.length === 2 && getTokenText(tokens, 1) === '%';
  if (
    isPercentage ||
    LEGACY_ID_PATTERN.test(text) ||
    tokens.every((token) => IRRELEVANT_WORDS.has(token.text))
  ) {
    return { kind: 'irrelevant' };
  }
  if (tokens.every((token) => DONE_WORDS.has(token.text))) return { kind: 'done' };

  const amounts = readAmountSeries(tokens, separatorMeaning);
  if (amounts) return { kind: 'amounts', amounts };
  const heldStart = readHeldWord(tokens, 0)?.end ?? 0;
  const heldEnd = tokens.length - Number(readHeldWord(tokens, tokens.length - 1) !== undefined);
  const heldAmounts = readAmountSeries(tokens.slice(heldStart, heldEnd), separatorMeaning);
  if (heldAmounts?.length === 1) return { kind: 'held', amounts: heldAmounts };

  const namesUnit =
    readUnit(tokens, 0)?.value.items === 0 ||
    tokens.some((token, index) => token.text !== 's' && readUnit(tokens, index)?.value.stacks);
  return {
    kind: 'note',
    mayChangeAmount: namesUnit || hasAmountChangingWord(tokens) || hasUnexplainedNumber(tokens),
  };
}

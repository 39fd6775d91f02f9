import { isQuantity, parseQuantity, resemblesQuantity } from './quantity.ts';
import type { Reading } from './types.ts';

/** What may stand between an amount and a name. The last two split "64stone" and "stone×64". */
const SEPARATOR_PATTERN = /\s*(?:[:=→]|->|,\s)\s*|\s+[-–—]\s+|\s+|(?<=\d)(?=[a-z]{3})|(?=×)/gi;
const LEADING_PREPOSITION_PATTERN = /^(of|de)\s+/i;
const HALF_UNIT_PATTERN = /^(half a|half|medio|media)(?= (stack|shulker|pila|caja)\b)/i;
const ONE_UNIT_PATTERN = /^(a|one|una?)(?= (stack|shulker|pila|caja)\b)/i;
const TRAILING_BRACKETS_PATTERN = /^(.*\S)\s*[([]([^()[\]]+)[)\]]$/;
// "2 shulker boxes + 3 stacks + 12" has eight words.
const MAX_QUANTITY_WORDS = 12;

/** Empty unless `amount` is a quantity, or a negative number that the player must see refused. */
function createReadings(name: string, amount: string): Reading[] {
  if (name === '' || !resemblesQuantity(amount)) return [];
  const quantity = parseQuantity(amount);
  return isQuantity(quantity) || quantity === 'negative' ? [{ name, quantity }] : [];
}

function endsWithBlocks(amount: string): boolean {
  return /(blocks?|bloques?)$/i.test(amount);
}

/** Every split with the amount before or after the name, the longest amount first. */
function listSplits(text: string): Reading[] {
  const splits = [...text.matchAll(SEPARATOR_PATTERN)].map((match) => ({
    before: text.slice(0, match.index),
    after: text.slice(match.index + match[0].length),
  }));
  const amountFirst = splits
    .slice(0, MAX_QUANTITY_WORDS)
    .reverse()
    // "4 blocks of coal" are coal blocks, but "4 blocks of dirt" are dirt.
    .sort(
      (left, right) => Number(endsWithBlocks(left.before)) - Number(endsWithBlocks(right.before)),
    )
    .flatMap(({ before, after }) =>
      createReadings(after.replace(LEADING_PREPOSITION_PATTERN, ''), before),
    );
  const amountLast = splits
    .slice(-MAX_QUANTITY_WORDS)
    .flatMap(({ before, after }) => createReadings(before, after));
  // In "16k Widget: 2" and "16k Widget x2" the marked number is the amount.
  const hasMarkedAmount = /\D(:|\s[x×])\s*\d/i.test(text);
  return hasMarkedAmount ? [...amountLast, ...amountFirst] : [...amountFirst, ...amountLast];
}

/** Reads "64 stone", "stone x64", "Roca: 1.200", "stone (64)" and "stone: 76 (1 stack + 12)". */
export function listTypedReadings(input: string): Reading[] {
  const text = input.replace(HALF_UNIT_PATTERN, '0.5').replace(ONE_UNIT_PATTERN, '1');
  const [, outside = '', inside = ''] = TRAILING_BRACKETS_PATTERN.exec(text) ?? [];
  const bracketedReadings = createReadings(outside, inside.trim());
  return bracketedReadings.length > 0
    ? [...listSplits(outside), ...bracketedReadings]
    : listSplits(text);
}

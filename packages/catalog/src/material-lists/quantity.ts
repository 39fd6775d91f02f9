import { LIMITS, STACKS_PER_SHULKER_BOX } from '@village-planner/domain';
import { parseAmount } from '@village-planner/domain/validation';
import type { Quantity, QuantityError } from './types.ts';

const UNITS = [
  { names: '|x|×|items?|blocks?|pcs|uds?|unidad(es)?|objetos?|bloques?', stacks: 0, items: 1 },
  { names: 's|st|stks?|stacks?|pilas?', stacks: 1, items: 0 },
  {
    names: 'sbs?|shulkers?|(shulker ?)?box(es)?|cajas?( (de )?shulkers?)?',
    stacks: STACKS_PER_SHULKER_BOX,
    items: 0,
  },
  { names: 'dcs?|double chests?|cofres? dobles?', stacks: 54, items: 0 },
  { names: 'k', stacks: 0, items: 1000 },
].map((unit) => ({ ...unit, pattern: new RegExp(`^(${unit.names})$`) }));

const QUANTITY_START_PATTERN = /^.?\s*\d/;
const QUANTITY_END_PATTERN = new RegExp(
  `\\d\\s*(${UNITS.map(({ names }) => names).join('|')})$`,
  'i',
);
const MAX_QUANTITY_LENGTH = 80;
/** A number, then an optional "x 64", then whatever precedes the next number. */
const TERM_PATTERN =
  /(\d{1,3}(?: \d{3})+(?!\d)|\d+(?:[.,'’]\d+)*(?:e[+-]?\d+)?)(?: ?[x×*] ?(\d+))?(\D*)/g;
const DIGITS_PATTERN = /^\d{1,9}$/;
/** What a spreadsheet's number format appends: "1,200.00" and "1.200,00". */
const ZERO_DECIMALS_PATTERN = /(?<=[, ]\d{3})\.00?$|(?<=[. ]\d{3}),00?$/;
const CONJUNCTION_PATTERN = /([+,&]| and| y) ?$/;

/** "1.200" is 1200, as in the amount sheet, and "1,5" is 1.5. NaN for anything else. */
function parseNumber(input: string): number {
  if (DIGITS_PATTERN.test(input)) return Number(input);
  const text = input.replace(ZERO_DECIMALS_PATTERN, '');
  const amount = parseAmount(text);
  if (amount.ok) return amount.value;
  return amount.reason === 'tooLarge'
    ? Number(text.replace(/\D/g, ''))
    : Number(text.replace(',', '.'));
}

/** A quick test that spares `parseQuantity` most of the text that it would refuse. */
export function resemblesQuantity(text: string): boolean {
  return QUANTITY_START_PATTERN.test(text) && QUANTITY_END_PATTERN.test(text);
}

/** Parses "64", "x64", "1.200", "1.5k", "3 x 64 + 12", "2 sb" or "3 stacks and 12". */
export function parseQuantity(input: string): Quantity | QuantityError {
  if (DIGITS_PATTERN.test(input)) return { stacks: 0, items: Number(input) };
  if (input.length > MAX_QUANTITY_LENGTH) return 'notNumeric';
  const text = input
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^[x×*+~] ?(?=\d)/, '');
  if (text === '') return 'empty';
  if (/^[-−]\d[\d.,]*$/.test(text)) return 'negative';
  if (!/^\d/.test(text)) return 'notNumeric';

  const quantity = { stacks: 0, items: 0 };
  const terms = [...text.matchAll(TERM_PATTERN)];
  for (const [index, [, number = '', factor = '1', suffix = '']] of terms.entries()) {
    const isLast = index === terms.length - 1;
    const unitName = (isLast ? suffix : suffix.replace(CONJUNCTION_PATTERN, '')).trim();
    const unit = UNITS.find(({ pattern }) => pattern.test(unitName));
    const count = parseNumber(number) * Number(factor);
    // "3 stacks 12" and "64 + 12" are sums. "64 12" and "64, 12" are two numbers.
    const isComplete = isLast || unit?.stacks !== 0 || suffix.includes('+');
    if (!unit || !isComplete || !Number.isFinite(count)) return 'notNumeric';
    quantity.stacks += count * unit.stacks;
    quantity.items += count * unit.items;
  }
  return quantity;
}

export function isQuantity(quantity: Quantity | QuantityError): quantity is Quantity {
  return typeof quantity !== 'string';
}

/** The number of items, or why it cannot be a line's target. */
export function countItems(
  quantity: Quantity | QuantityError,
  stackSize: number,
): number | QuantityError {
  if (!isQuantity(quantity)) return quantity;
  // Rounded, because 1.1 * 1000 is not 1100 in floating point.
  const count = Math.round((quantity.stacks * stackSize + quantity.items) * 1e6) / 1e6;
  if (count > LIMITS.amount) return 'tooLarge';
  if (!Number.isInteger(count)) return 'fractional';
  return count === 0 ? 'zero' : count;
}

/** Text that `parseQuantity` reads back. Empty for an error. */
export function formatQuantity(quantity: Quantity | QuantityError): string {
  if (!isQuantity(quantity)) return '';
  const { stacks, items } = quantity;
  if (stacks === 0) return String(items);
  const stacksText = `${stacks} ${stacks === 1 ? 'stack' : 'stacks'}`;
  return items === 0 ? stacksText : `${stacksText} + ${items}`;
}

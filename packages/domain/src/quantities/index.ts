export { readNumber, type NumberMatch } from './numbers.ts';
export { createPhraseReader, type Match } from './phrases.ts';
export {
  addQuantity,
  countItems,
  ONE_ITEM,
  readUnit,
  ZERO_QUANTITY,
  type Quantity,
} from './quantity.ts';
export { listQuantityMatches, type SeparatorMeaning } from './read-quantity.ts';
export { getTokenText, isAttached, tokenize, type Token } from './tokenize.ts';

export type { EqualName } from './equal-names.ts';
export { createItemSearch, type ItemSearch } from './item-search.ts';
export { splitContentWords } from './words.ts';

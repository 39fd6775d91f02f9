export type { EqualName } from './equal-names.ts';
export { createItemSearch, type ItemSearch } from './item-search.ts';
export { listJoinedTerms, listSplitTerms } from './query.ts';
export { createRowFilter, type RowFilter } from './row-filter.ts';
export { findSubstanceEntry } from './search-words.ts';
export { splitContentWords } from './words.ts';

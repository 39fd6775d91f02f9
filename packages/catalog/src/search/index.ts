export { createItemSearch, type ItemSearch } from './item-search.ts';
export { isStopWord, listSingularForms, splitWords } from './words.ts';

export { findLoadedSourceBook, loadSourceBook } from './load-source-book.ts';
export { PLACE_IDS, type ItemSource, type PlaceId, type SourceBook } from './types.ts';

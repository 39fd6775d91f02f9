/* What the catalog builder needs. Unlike `sources`, this entry imports none of that stage's output. */

export { createSourceBook } from '../sources/source-book.ts';
export type {
  ItemSource,
  LocalizedText,
  PlaceId,
  SourceBook,
  SourceFile,
} from '../sources/types.ts';

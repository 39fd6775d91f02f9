export { IMPORT_LIMITS } from './limits.ts';
export { compareLines, createImportOps, type LineChange } from './list-changes.ts';
export { findFileRefusal } from './parse-list.ts';
export { countItems, parseQuantity } from './quantity.ts';
export { readMaterialList, suggestItem } from './read-list.ts';
export {
  findCustomItemId,
  reviewImport,
  type ProgressOptions,
  type ReviewedRow,
} from './review-import.ts';
export type {
  ImportedList,
  ImportRow,
  ListLine,
  ListRefusal,
  MatchContext,
  QuantityError,
} from './types.ts';
export { writeListCsv, writeListText, writeLitematicaJson } from './write-list.ts';

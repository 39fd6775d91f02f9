export { IMPORT_LIMITS } from './limits.ts';
export { compareLines, createImportOps, type LineChange } from './list-changes.ts';
export { findFileRefusal } from './parse-list.ts';
export { countItems, formatQuantity, parseQuantity } from './quantity.ts';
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
export {
  createFileName,
  writeListCsv,
  writeListText,
  writeLitematicaJson,
  type ListExport,
} from './write-list.ts';

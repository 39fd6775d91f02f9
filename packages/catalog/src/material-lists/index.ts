export {
  assessRemainder,
  compareLines,
  createImportOps,
  isSameBuild,
  type LineChange,
  type UpdateOptions,
} from './list-changes.ts';
export type { PlacedBlockRule } from './names/placed-blocks.ts';
export { createRememberOps } from './names/remembered-names.ts';
export { suggestItems } from './names/suggest-items.ts';
export { findFileRefusal } from './parse-list.ts';
export { readHaul, type HaulEntry } from './read-haul.ts';
export { readMaterialList } from './read-list.ts';
export {
  countProgress,
  findCustomItemId,
  reviewImport,
  type ProgressOptions,
  type ReviewedRow,
} from './review-import.ts';
export { IMPORT_LIMITS } from './rows/limits.ts';
export { countTarget, formatQuantity } from './rows/quantities.ts';
export { isAnswered } from './rows/questions.ts';
export type {
  ColumnLabel,
  FileAnswers,
  FileQuestion,
  ImportedList,
  ImportRow,
  ListLine,
  ListRefusal,
  MatchContext,
  QuantityError,
} from './rows/types.ts';
export { writeChatParts, type ChatRow, type ChatView } from './write-chat.ts';
export {
  createFileName,
  formatItemLabel,
  writeListCsv,
  writeListText,
  writeLitematicaJson,
  type ListExport,
} from './write-list.ts';

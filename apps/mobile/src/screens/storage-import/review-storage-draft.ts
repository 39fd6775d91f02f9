import type { ItemCatalog } from '@village-planner/catalog/items';
import { countProgress, type ReviewedRow } from '@village-planner/catalog/material-lists';
import { ZERO_QUANTITY } from '@village-planner/domain/quantities';
import type { ImportDraft } from '../../features/import/import-draft.ts';
import { planImport } from '../../features/import/plan-import.ts';

/** Unlike a line's target, an amount held may be 0. */
function acceptZero(reviewedRow: ReviewedRow): ReviewedRow {
  const { row, status, target } = reviewedRow;
  if (status !== 'unresolved' || target !== 'zero' || row.itemId === null) return reviewedRow;
  return { row, status: 'ready', itemId: row.itemId, target: 0, have: 0 };
}

/** Reads `source` as amounts held. Of a list with both Need and Have, it takes Have. */
export function reviewStorageDraft(source: ImportDraft, catalog: ItemCatalog) {
  const usesHeldColumn = source.list.rows.some((row) => countProgress(row, catalog).inventory > 0);
  const heldRows = source.list.rows.map((row) => ({
    ...row,
    quantity: usesHeldColumn ? row.inventory : row.quantity,
    inventory: ZERO_QUANTITY,
    placed: ZERO_QUANTITY,
  }));
  const draft = { ...source, list: { ...source.list, rows: heldRows } };
  const { rows, review, hasOpenQuestion } = planImport(draft, [], {}, catalog);

  // In a held column, 0 also stands for a blank cell, so the player must settle such a row.
  const reviewedRows = usesHeldColumn ? review.rows : review.rows.map(acceptZero);
  const zeroLines = reviewedRows.flatMap((row) =>
    row.status === 'ready' && row.target === 0 ? row : [],
  );
  const linesByItemId = new Map([...zeroLines, ...review.lines].map((line) => [line.itemId, line]));
  const lines = [...linesByItemId.values()];
  return { draft, rows, reviewedRows, lines, usesHeldColumn, hasOpenQuestion };
}

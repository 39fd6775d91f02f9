export interface RowCursor {
  rowId: string;
  /** Whether the row shows its amount field. */
  isEditing: boolean;
}

/** The row `offset` rows from `rowId`, clamped. The first row if `rowIds` lacks `rowId`. */
export function findAdjacentRowId(
  rowIds: readonly string[],
  rowId: string | undefined,
  offset: number,
): string | undefined {
  const index = rowId === undefined ? -1 : rowIds.indexOf(rowId);
  if (index === -1) return rowIds[0];
  return rowIds[index + offset] ?? rowId;
}

import type { RowChanges } from '../database/row-table.ts';

export type RowsById<Row> = ReadonlyMap<string, Row>;

const lastPatches = new WeakMap<
  RowsById<unknown>,
  { baseRows: RowsById<unknown>; ids: string[] }
>();

/** Returns a copy of `rows` with `changes` applied, or `rows` itself when there are none. */
export function patchRows<Row>(rows: RowsById<Row>, changes: RowChanges<Row>): RowsById<Row> {
  if (changes.size === 0) return rows;
  const patchedRows = new Map(rows);
  for (const [id, row] of changes) {
    if (row === null) patchedRows.delete(id);
    else patchedRows.set(id, row);
  }
  // Otherwise each version would keep all earlier ones in memory.
  lastPatches.delete(rows);
  lastPatches.set(patchedRows, { baseRows: rows, ids: [...changes.keys()] });
  return patchedRows;
}

/** The ids of the rows that were added, changed or deleted. After one patch, no other row is read. */
export function listChangedIds<Row>(previousRows: RowsById<Row>, rows: RowsById<Row>): string[] {
  const patch = lastPatches.get(rows);
  if (patch?.baseRows === previousRows) return patch.ids;
  return [
    ...[...rows.keys()].filter((id) => rows.get(id) !== previousRows.get(id)),
    ...[...previousRows.keys()].filter((id) => !rows.has(id)),
  ];
}

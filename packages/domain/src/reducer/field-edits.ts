import { comparePositions } from '../counters/item-history.ts';
import type { FieldEdit, FieldValues } from '../rows/history-schemas.ts';
import type { RowByTable } from '../rows/tables.ts';
import { createHistoryFields, requireRow, type OpContext } from './context.ts';
import { saveRow } from './row-counts.ts';
import type { WorkingSet } from './working-set.ts';

type EditableTable = FieldEdit['rowTable'];

function setField<Row extends RowByTable[EditableTable]>(
  row: Row,
  field: string,
  value: unknown,
  at: number,
): Row {
  return { ...row, [field]: value, fieldTimes: { ...row.fieldTimes, [field]: at } };
}

/**
 * Writes each of `changes` unless an op with a greater `at` has written that field, and records the
 * edit for `undo`. Ops arrive in `seq` order, so an equal `at` wins. Undefined is not a change.
 */
export function editFields<Table extends EditableTable>(
  context: OpContext,
  table: Table,
  rowId: string,
  changes: Partial<RowByTable[Table]>,
): RowByTable[Table] {
  const { rows, at } = context;
  let row = requireRow(rows, table, rowId);
  const edit: FieldEdit = {
    ...createHistoryFields(context, 'fieldEdits'),
    rowTable: table,
    rowId,
    newValues: {},
    previousValues: {},
    previousTimes: {},
  };
  for (const [field, value] of Object.entries(changes as Partial<FieldValues>)) {
    if (value === undefined) continue;
    const previousTime = row.fieldTimes[field] ?? 0;
    edit.newValues[field] = value;
    edit.previousValues[field] = row[field as keyof typeof row] as FieldValues[string];
    edit.previousTimes[field] = previousTime;
    if (at >= previousTime) row = setField(row, field, value, at);
  }
  rows.putRow('fieldEdits', edit);
  if (row !== rows.getRow(table, rowId)) saveRow(rows, table, row);
  return row;
}

function listEditsOfField(rows: WorkingSet, rowId: string, field: string): FieldEdit[] {
  return rows.findRows('fieldEdits', 'rowId', rowId).filter((edit) => field in edit.newValues);
}

/** The latest edit of the field that is not undone. It needs all of the row's edits loaded. */
export function findLatestEdit(
  rows: WorkingSet,
  rowId: string,
  field: string,
): FieldEdit | undefined {
  return listEditsOfField(rows, rowId, field)
    .filter((edit) => !edit.undone)
    .sort(comparePositions)
    .at(-1);
}

/** Gives each field of `edit` the value that it would have without the edit. */
export function undoFieldEdit(rows: WorkingSet, edit: FieldEdit): void {
  rows.putRow('fieldEdits', { ...edit, undone: true });
  const storedRow = requireRow(rows, edit.rowTable, edit.rowId);
  let row = storedRow;
  for (const field of Object.keys(edit.newValues)) {
    if (row.fieldTimes[field] !== edit.at) continue;
    // The first edit to arrive holds the value from before the recorded history.
    const firstEdit = listEditsOfField(rows, row.id, field).reduce((first, other) =>
      other.seq < first.seq ? other : first,
    );
    const initialTime = firstEdit.previousTimes[field] ?? 0;
    const latestEdit = findLatestEdit(rows, row.id, field);
    row =
      latestEdit && latestEdit.at >= initialTime
        ? setField(row, field, latestEdit.newValues[field], latestEdit.at)
        : setField(row, field, firstEdit.previousValues[field], initialTime);
  }
  if (row !== storedRow) saveRow(rows, edit.rowTable, row);
}

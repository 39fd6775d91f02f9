import { compareHistoryRows } from '../counters/item-history.ts';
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

/**
 * The field's value from before the recorded history, and the edits in effect since, oldest first.
 * It needs all of the row's edits loaded. `initialValue` is undefined if the field has no edit.
 */
export function getFieldHistory(rows: WorkingSet, rowId: string, field: string) {
  const allEdits = rows
    .findRows('fieldEdits', 'rowId', rowId)
    .filter((edit) => field in edit.newValues)
    .sort(compareHistoryRows);
  const [firstArrival] = [...allEdits].sort((left, right) => left.seq - right.seq);
  const initialTime = firstArrival?.previousTimes[field] ?? 0;
  return {
    initialValue: firstArrival?.previousValues[field],
    initialTime,
    edits: allEdits.filter((edit) => !edit.undone && edit.at >= initialTime),
  };
}

/** Gives each field of `edit` the value that it would have without the edit. */
export function undoFieldEdit(rows: WorkingSet, edit: FieldEdit): void {
  rows.putRow('fieldEdits', { ...edit, undone: true });
  const storedRow = requireRow(rows, edit.rowTable, edit.rowId);
  let row = storedRow;
  for (const field of Object.keys(edit.newValues)) {
    if (row.fieldTimes[field] !== edit.at) continue;
    const { initialValue, initialTime, edits } = getFieldHistory(rows, row.id, field);
    const latestEdit = edits.at(-1);
    row = latestEdit
      ? setField(row, field, latestEdit.newValues[field], latestEdit.at)
      : setField(row, field, initialValue, initialTime);
  }
  if (row !== storedRow) saveRow(rows, edit.rowTable, row);
}

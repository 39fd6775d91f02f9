import type { Op } from '../ops/schemas.ts';
import { getStorageId } from '../rows/ids.ts';
import { mapTables, TABLE_NAMES, type RowByTable } from '../rows/tables.ts';
import { getReadSet, type ReadSet } from './read-set.ts';
import type { LookupFieldByTable, RowIds, RowSource } from './row-source.ts';
import { getInitialDoneEventId } from './tasks.ts';
import { WorkingSet } from './working-set.ts';

/** The items' entries with an `at` greater than `since` are read. */
type TimedReadSet = ReadSet & { since: number };

export async function loadMissingRows(
  source: RowSource,
  rows: WorkingSet,
  ids: Partial<RowIds>,
): Promise<void> {
  const missingIds = mapTables((table) =>
    [...new Set(ids[table])].filter((id) => !rows.getRow(table, id)),
  );
  if (TABLE_NAMES.every((table) => missingIds[table].length === 0)) return;
  const fetchedRows = await source.fetchRows(missingIds);
  for (const table of TABLE_NAMES) rows.loadRows(table, fetchedRows[table] ?? []);
}

async function loadRowsByField<Table extends keyof LookupFieldByTable>(
  source: RowSource,
  rows: WorkingSet,
  [table, field]: [Table, LookupFieldByTable[Table]],
  values: readonly string[],
): Promise<RowByTable[Table][]> {
  if (values.length === 0) return [];
  const fetchedRows = await source.fetchRowsByField(table, field, [...new Set(values)]);
  rows.loadRows(table, fetchedRows);
  return fetchedRows;
}

/** Loads the history of the stored ops `opIds`, and returns what that history names. */
async function loadOpHistory(
  source: RowSource,
  rows: WorkingSet,
  opIds: readonly string[],
): Promise<TimedReadSet[]> {
  const entries = await loadRowsByField(source, rows, ['counterEntries', 'opId'], opIds);
  const edits = await loadRowsByField(source, rows, ['fieldEdits', 'opId'], opIds);
  return [
    // One millisecond early, so that entries with an equal `at` and a greater `seq` load too.
    ...entries.map((entry) => ({ itemIds: [entry.itemId], since: entry.at - 1 })),
    ...edits.map((edit) => ({ rowIds: { [edit.rowTable]: [edit.rowId] }, since: edit.at })),
  ];
}

/** Loads the events that `ops` undo or restore, and returns what those events name. */
async function loadReferencedEvents(
  source: RowSource,
  rows: WorkingSet,
  ops: readonly Op[],
): Promise<TimedReadSet[]> {
  const references = ops.flatMap(({ kind, args, at }) => {
    if (kind === 'undo') return { eventId: args.opId, since: at };
    return kind === 'restore' ? { eventId: args.eventId, since: at } : [];
  });
  await loadMissingRows(source, rows, { activityEvents: references.map(({ eventId }) => eventId) });
  return references.map(({ eventId, since }) => {
    const event = rows.getRow('activityEvents', eventId);
    const wrapId = (id: string | null | undefined) => (id ? [id] : []);
    const rowIds = {
      lists: wrapId(event?.listId),
      taskLines: wrapId(event?.taskId),
      activityEvents: wrapId(event?.details.restoredEventId),
    };
    return { rowIds, itemIds: wrapId(event?.itemId), since };
  });
}

/** Loads all that `ops` read but for items' histories, and returns the time to read each from. */
async function loadNamedRows(
  source: RowSource,
  rows: WorkingSet,
  ops: readonly Op[],
  storedOpIds: readonly string[],
): Promise<Map<string, number>> {
  const { worldId } = rows;
  const readSets: TimedReadSet[] = [
    ...ops.map((op) => ({ ...getReadSet(worldId, op), since: op.at })),
    ...(await loadOpHistory(source, rows, storedOpIds)),
    ...(await loadReferencedEvents(source, rows, ops)),
  ];
  const readTimes = new Map<string, number>();
  for (const { itemIds = [], since } of readSets) {
    for (const id of itemIds) readTimes.set(id, Math.min(since, readTimes.get(id) ?? since));
  }

  const itemIds = [...readTimes.keys()];
  const subjectIds = readSets.flatMap((readSet) => readSet.subjectIds ?? []);
  const lines = await loadRowsByField(source, rows, ['materialLines', 'itemId'], itemIds);
  await loadRowsByField(source, rows, ['jobs', 'subjectId'], subjectIds);
  const rowIds = mapTables((table) => readSets.flatMap((readSet) => readSet.rowIds?.[table] ?? []));
  await loadMissingRows(source, rows, {
    ...rowIds,
    worlds: [worldId],
    lists: [...rowIds.lists, ...lines.map((line) => line.listId)],
    storageItems: [...rowIds.storageItems, ...itemIds.map((id) => getStorageId(worldId, id))],
  });

  const tasks = rowIds.taskLines.flatMap((id) => rows.getRow('taskLines', id) ?? []);
  const taskIds = tasks.map((task) => task.id);
  await loadRowsByField(source, rows, ['fieldEdits', 'rowId'], taskIds);
  await loadMissingRows(source, rows, {
    lists: tasks.map((task) => task.listId),
    activityEvents: [
      ...tasks.flatMap((task) => task.doneEventId ?? []),
      ...taskIds.flatMap((taskId) => getInitialDoneEventId(rows, taskId) ?? []),
    ],
  });
  return readTimes;
}

function getLastEntryTime(rows: WorkingSet, itemId: string): number {
  const storageItem = rows.getRow('storageItems', getStorageId(rows.worldId, itemId));
  return rows
    .findRows('materialLines', 'itemId', itemId)
    .reduce((time, line) => Math.max(time, line.updatedAt), storageItem?.updatedAt ?? 0);
}

export function listUndoneOpIds(ops: readonly Op[]): string[] {
  return ops.flatMap((op) => (op.kind === 'undo' ? op.args.opId : []));
}

/** Loads what the reducer reads for `ops`. Only a late op, an undo or a restore reads history. */
export async function loadWorkingSet(
  source: RowSource,
  worldId: string,
  ops: readonly Op[],
): Promise<WorkingSet> {
  const rows = new WorkingSet(worldId);
  const restoredOpIds = ops.flatMap((op) => (op.kind === 'restore' ? op.args.eventId : []));
  const storedOpIds = [...listUndoneOpIds(ops), ...restoredOpIds];
  const ranges = [...(await loadNamedRows(source, rows, ops, storedOpIds))]
    .filter(([itemId, readTime]) => readTime < getLastEntryTime(rows, itemId))
    .map(([itemId, readTime]) => ({ itemId, since: readTime + 1 }));
  if (ranges.length > 0) rows.loadRows('counterEntries', await source.fetchEntriesInRanges(ranges));
  return rows;
}

/** Loads every stored edit of the rows that `opIds` edited, which undoing them compares. */
export async function loadCompetingEdits(
  source: RowSource,
  rows: WorkingSet,
  opIds: readonly string[],
): Promise<void> {
  const rowIds = opIds
    .flatMap((opId) => rows.findRows('fieldEdits', 'opId', opId))
    .map((edit) => edit.rowId);
  await loadRowsByField(source, rows, ['fieldEdits', 'rowId'], rowIds);
}

/** Returns those of `opIds` whose effects the stored rows already include. */
export async function fetchAppliedOpIds(source: RowSource, opIds: string[]): Promise<Set<string>> {
  if (opIds.length === 0) return new Set();
  const entries = await source.fetchRowsByField('counterEntries', 'opId', opIds);
  const edits = await source.fetchRowsByField('fieldEdits', 'opId', opIds);
  return new Set([...entries, ...edits].map((row) => row.opId));
}

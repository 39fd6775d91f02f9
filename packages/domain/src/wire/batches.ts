import type { Craft, OpEnvelope } from '../ops/schemas.ts';
import { compareActivityEvents } from '../rules/activity.ts';
import { SNAPSHOT_TABLES, type WorldSnapshot } from '../snapshot/rows.ts';
import { WIRE_LIMITS } from './limits.ts';
import type { SnapshotRows } from './sync-schemas.ts';

/** Returns the longest prefix of `items` that fits in one request, and at least one item. */
function takeBatch<Item>(items: readonly Item[]): Item[] {
  const batch: Item[] = [];
  let jsonLength = 0;
  for (const item of items) {
    jsonLength += JSON.stringify(item).length;
    if (jsonLength > WIRE_LIMITS.batchJsonLength && batch.length > 0) break;
    batch.push(item);
  }
  return batch;
}

/** One for the op, and one for each item that it uses up or leaves over. */
export function countOpEntries({ args }: OpEnvelope): number {
  const changes = (args as { craft?: Craft }).craft?.changes;
  return 1 + (Array.isArray(changes) ? changes.length : 0);
}

/** Returns the ops at the head of `outbox` that fit in one exchange. */
export function takeOpBatch<QueuedOp extends OpEnvelope>(outbox: readonly QueuedOp[]): QueuedOp[] {
  const ops: QueuedOp[] = [];
  let entryCount = 0;
  for (const op of outbox.slice(0, WIRE_LIMITS.opsPerExchange)) {
    entryCount += countOpEntries(op);
    if (entryCount > WIRE_LIMITS.entriesPerExchange) break;
    ops.push(op);
  }
  return takeBatch(ops);
}

/** Splits a snapshot in the order that the server requires: parents first, oldest event first. */
export function splitSnapshot(snapshot: WorldSnapshot): SnapshotRows[] {
  const activityEvents = [...snapshot.activityEvents].sort(compareActivityEvents).reverse();
  const rowSet = { ...snapshot, activityEvents };
  const tableRows = SNAPSHOT_TABLES.flatMap((table) =>
    rowSet[table].map((row) => ({ table, row })),
  );

  const chunks: SnapshotRows[] = [];
  let startIndex = 0;
  while (startIndex < tableRows.length) {
    const endIndex = startIndex + WIRE_LIMITS.rowsPerSnapshotChunk;
    const batch = takeBatch(tableRows.slice(startIndex, endIndex));
    const chunk: Record<string, object[]> = {};
    for (const { table, row } of batch) (chunk[table] ??= []).push(row);
    chunks.push(chunk);
    startIndex += batch.length;
  }
  return chunks;
}

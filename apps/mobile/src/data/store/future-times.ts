import { SNAPSHOT_TABLES } from '@village-planner/domain';
import { encodeTextLiteral } from './database/statements.ts';
import { getTable } from './database/tables.ts';
import type { Transaction } from './database/transaction.ts';

/** A smaller step back, as from a time server, only delays the next entries' times by as much. */
const MIN_CORRECTION_MS = 60_000;
/** A clock that shows a time this long before a world was made has been reset, not corrected. */
const MAX_CREATION_ERROR_MS = 31 * 24 * 60 * 60 * 1000;

const TIME_FIELDS = new Set(['at', 'createdAt', 'updatedAt', 'doneAt', 'assignedAt']);
const TIME_MAP_FIELDS = new Set(['fieldTimes', 'previousTimes']);

function clampTimes<Value>(value: Value, now: number, isTime = false): Value {
  if (typeof value === 'number' && isTime) return Math.min(value, now) as Value;
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  const entries = Object.entries(value).map(([field, fieldValue]: [string, unknown]) => [
    field,
    clampTimes(fieldValue, now, isTime || TIME_FIELDS.has(field) || TIME_MAP_FIELDS.has(field)),
  ]);
  return Object.fromEntries(entries) as Value;
}

/**
 * Whether a local world's last ops were made with a clock that was ahead, and `now` is right. If
 * instead the clock is behind, the world's events run on from soon after `now` until `lastOpTime`.
 */
async function wasClockAhead(
  { tables }: Transaction,
  worldId: string,
  { now, lastOpTime }: { now: number; lastOpTime: number },
): Promise<boolean> {
  if (lastOpTime - now < MIN_CORRECTION_MS) return false;
  const world = await tables.worlds.fetchRow(worldId);
  if (!world || world.createdAt - now > MAX_CREATION_ERROR_MS) return false;
  const clauses = 'and createdAt > ? order by createdAt limit 1';
  const [event] = await tables.activityEvents.fetchRows({ worldId }, clauses, [
    now + MIN_CORRECTION_MS,
  ]);
  const firstFutureTime = event?.createdAt ?? lastOpTime;
  return firstFutureTime - now > lastOpTime - firstFutureTime;
}

/**
 * If the device's clock has been corrected since a local world's last op, moves every time that is
 * after `now` back to it, and commits that. `seq` keeps the ops in order.
 */
export async function correctFutureTimes(
  transaction: Transaction,
  worldId: string,
  now: number,
): Promise<void> {
  const { tables } = transaction;
  const clock = await tables.opClocks.fetchRow(worldId);
  if (!clock || !(await wasClockAhead(transaction, worldId, { now, lastOpTime: clock.at }))) return;

  const inWorld = `worldId = ${encodeTextLiteral(worldId)}`;
  transaction.addStatement(
    `update counterEntries set at = ${now} where ${inWorld} and at > ${now}`,
  );
  for (const edit of await tables.fieldEdits.fetchRows({ worldId }, 'and at > ?', [now])) {
    transaction.putRow('fieldEdits', clampTimes(edit, now));
  }
  for (const table of SNAPSHOT_TABLES) {
    const filter: object = table === 'worlds' ? { id: worldId } : { worldId };
    const rows = await (table === 'activityEvents'
      ? tables.activityEvents.fetchRows(filter, 'and createdAt > ?', [now])
      : getTable(tables, table).fetchRows(filter));
    for (const row of rows) transaction.putRow(table, clampTimes(row, now));
  }
  transaction.putRow('opClocks', { ...clock, at: now });
  await transaction.commit();
}

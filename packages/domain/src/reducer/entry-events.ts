import { findOwnEffect } from '../counters/entry-results.ts';
import { getEntryIndex } from '../counters/item-history.ts';
import type { ActivityEvent } from '../rows/event-schema.ts';
import { createEvent } from '../rows/events.ts';
import type { CounterEntry } from '../rows/history-schemas.ts';
import { getCompletionEventId } from '../rows/ids.ts';
import type { WorkingSet } from './working-set.ts';

/** In Storage, only a collection is credited, and the part of it that was crafted is not. */
function getCredit({ listId, rise, craftedAmount }: CounterEntry, { type }: ActivityEvent) {
  const crafted = Math.min(rise, craftedAmount);
  if (listId !== null) return { gathered: rise - crafted, crafted };
  return { gathered: type === 'collected' ? rise - crafted : 0, crafted: 0 };
}

/** Copies the results of an op's first entry to the op's event. */
export function updateEventAmounts(rows: WorkingSet, entry: CounterEntry): void {
  const event = rows.getRow('activityEvents', entry.opId);
  if (!event || getEntryIndex(entry) > 0) return;
  const delta = findOwnEffect(entry)?.have ?? 0;
  rows.putRow('activityEvents', { ...event, ...getCredit(entry, event), delta });
}

/** Shows a `completed` event after an entry that crosses its line's target, and only then. */
export function updateCompletionEvent(rows: WorkingSet, entry: CounterEntry): void {
  const { listId, itemId, completedTarget } = entry;
  const storedTarget = rows.getLoadedRow('counterEntries', entry.id)?.completedTarget ?? null;
  if (completedTarget === storedTarget) return;
  const { changeId = null, changeKind = null } = rows.getRow('activityEvents', entry.opId) ?? {};
  const origin = { ...entry, id: getCompletionEventId(entry.opId) };
  rows.putRow(
    'activityEvents',
    createEvent(origin, {
      type: 'completed',
      listId,
      itemId,
      amount: completedTarget ?? 0,
      changeId,
      changeKind,
      undone: completedTarget === null,
    }),
  );
}

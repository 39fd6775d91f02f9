import { hasSameResults } from '../counters/entry-results.ts';
import { END_POSITION } from '../counters/item-history.ts';
import { createEvent, getEventOrigin } from '../rows/events.ts';
import { getListFinishedEventId, getStorageId } from '../rows/ids.ts';
import type { List } from '../rows/schemas.ts';
import { compareActivityEvents } from '../rules/activity.ts';
import { isListFinished } from '../rules/progress.ts';
import { requireRow } from './context.ts';
import { getCounterAt, saveLineAmounts } from './entries.ts';
import { updateCompletionEvent, updateEventAmounts } from './entry-events.ts';
import { setEventFlag } from './events.ts';
import { loadMissingRows } from './load-working-set.ts';
import type { RowSource } from './row-source.ts';
import type { WorkingSet } from './working-set.ts';

/** Replays each item's history to its end, and stores the entries whose results have changed. */
export function settleHistories(rows: WorkingSet): void {
  for (const [itemId, history] of rows.histories) {
    for (const entry of history.listEntries()) {
      const storedEntry = requireRow(rows, 'counterEntries', entry.id);
      if (!hasSameResults(entry, storedEntry)) rows.putRow('counterEntries', entry);
    }
    for (const line of rows.findRows('materialLines', 'itemId', itemId)) {
      saveLineAmounts(rows, line, END_POSITION);
    }
    const storageItem = rows.getRow('storageItems', getStorageId(rows.worldId, itemId));
    const { have } = getCounterAt(rows, { listId: null, itemId }, END_POSITION);
    if (storageItem && storageItem.have !== have)
      rows.putRow('storageItems', { ...storageItem, have });
  }
}

/** A list has one `listFinished` event, which is shown while the list is finished. */
function updateFinishedEvents(rows: WorkingSet, lists: readonly List[]): void {
  const shownEvents = rows
    .getChangedRows()
    .activityEvents.filter((event) => !event.undone)
    .sort(compareActivityEvents);
  for (const list of lists) {
    const id = getListFinishedEventId(list.id);
    const cause = shownEvents.find((event) => event.listId === list.id);
    if (cause && isListFinished(list)) {
      const { listId, changeId, changeKind } = cause;
      const content = { type: 'listFinished', listId, changeId, changeKind } as const;
      rows.putRow('activityEvents', createEvent(getEventOrigin(cause, id), content));
    } else {
      setEventFlag(rows, id, 'undone', !isListFinished(list));
    }
  }
}

/** Brings the counters and the events up to date with the entries of a batch. */
export async function settleBatch(source: RowSource, rows: WorkingSet): Promise<void> {
  settleHistories(rows);
  const { counterEntries, lists } = rows.getChangedRows();
  const toggledLists = lists.filter((list) => {
    const storedList = rows.getLoadedRow('lists', list.id);
    return isListFinished(list) !== (storedList !== undefined && isListFinished(storedList));
  });
  const rewrittenEntries = counterEntries.filter(({ id }) =>
    rows.getLoadedRow('counterEntries', id),
  );
  await loadMissingRows(source, rows, {
    activityEvents: [
      ...rewrittenEntries.map((entry) => entry.opId),
      ...toggledLists.map((list) => getListFinishedEventId(list.id)),
    ],
  });
  for (const entry of counterEntries) {
    updateEventAmounts(rows, entry);
    updateCompletionEvent(rows, entry);
  }
  if (toggledLists.length > 0) updateFinishedEvents(rows, toggledLists);
}

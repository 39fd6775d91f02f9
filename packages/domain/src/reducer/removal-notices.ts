import { getCounter } from '../counters/counters.ts';
import { findOwnEffect, isLoggedAmount } from '../counters/entry-results.ts';
import { END_POSITION, type ItemHistory } from '../counters/item-history.ts';
import type { OpNotice } from '../ops/outcome.ts';
import type { CounterEntry } from '../rows/history-schemas.ts';

type NoticeOfOp = [opId: string, notice: OpNotice];

/** Whether the entry gave its line items or a target, which a removal hides. */
function isHiddenByRemoval(entry: CounterEntry): boolean {
  const { have = 0, target = 0 } = findOwnEffect(entry) ?? {};
  return isLoggedAmount(entry.change) || have > 0 || target !== 0;
}

/** The notices for an entry and a removal that met on a line, whichever arrived later. */
export function listRemovalNotices(history: ItemHistory): NoticeOfOp[] {
  const counters = history.seekTo(END_POSITION);
  const removals = new Map<string | null, CounterEntry>();
  for (const entry of history.listEntries()) {
    for (const effect of entry.effects)
      if (effect.togglesRemoved) removals.set(effect.listId, entry);
  }
  const notices: NoticeOfOp[] = [];
  for (const entry of history.listEntries()) {
    const { removed, have } = getCounter(counters, entry.listId);
    if (!removed || entry.undone) continue;
    const removal = removals.get(entry.listId);
    const hasMovedWithLine = removal?.change.action === 'move' && entry.at < removal.at;
    if (hasMovedWithLine) continue;
    if (entry.change.action === 'remove' && have > 0) {
      notices.push([entry.opId, 'UNSEEN_AMOUNTS']);
    } else if (isHiddenByRemoval(entry) && entry.seq > (removal?.seq ?? 0)) {
      notices.push([entry.opId, 'LINE_REMOVED']);
    }
  }
  return notices;
}

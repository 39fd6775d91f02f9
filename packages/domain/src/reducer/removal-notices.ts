import { getCounter } from '../counters/counters.ts';
import { isLoggedAmount } from '../counters/entry-results.ts';
import { END_POSITION, type ItemHistory } from '../counters/item-history.ts';
import type { OpNotice } from '../ops/outcome.ts';

type NoticeOfOp = [opId: string, notice: OpNotice];

/** The notices for an amount and a removal that met on a line, whichever arrived later. */
export function listRemovalNotices(history: ItemHistory): NoticeOfOp[] {
  const counters = history.seekTo(END_POSITION);
  const removalSeqs = new Map<string | null, number>();
  for (const { seq, effects } of history.listEntries()) {
    for (const effect of effects) if (effect.togglesRemoved) removalSeqs.set(effect.listId, seq);
  }
  const notices: NoticeOfOp[] = [];
  for (const { opId, listId, seq, change, undone } of history.listEntries()) {
    const { removed, have } = getCounter(counters, listId);
    if (!removed || undone) continue;
    const followsRemoval = seq > (removalSeqs.get(listId) ?? 0);
    if (change.action === 'remove' && have > 0) notices.push([opId, 'UNSEEN_AMOUNTS']);
    else if (isLoggedAmount(change) && followsRemoval) notices.push([opId, 'LINE_REMOVED']);
  }
  return notices;
}

import { OpRefusedError } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import { getCompletionEventId } from '../rows/ids.ts';
import type { CounterEntry } from '../rows/schemas.ts';
import { isComplete } from '../rules/amounts.ts';
import { requireList, type OpContext } from './context.ts';
import { stampCounter, undoEntry } from './counter-history.ts';
import { markEventUndone } from './events.ts';
import { saveLineState } from './lines.ts';

function undoCounterChange(context: OpContext, entry: CounterEntry): void {
  const { rows } = context;
  const counter = rows.getRow(entry.counterTable, entry.counterId);
  if (!counter) throw new OpRefusedError('GONE');
  requireList(context, counter.listId);
  const state = undoEntry(rows, entry);
  if ('target' in counter) {
    const line = saveLineState(context, counter, state);
    // The completion stays true when other members' amounts keep the line complete.
    if (!isComplete(line)) markEventUndone(context, getCompletionEventId(entry.opId));
  } else {
    rows.putRow('stocks', stampCounter(context, { ...counter, have: state.have }));
  }
}

export function undoOp(context: OpContext, { opId }: OpArgs<'undo'>): void {
  const entries = context.rows.getEntriesOfOp(opId);
  if (entries.length === 0) throw new OpRefusedError('GONE');
  if (entries.some((entry) => entry.memberId !== context.actorId)) {
    throw new OpRefusedError('FORBIDDEN');
  }
  // A removal is undone last, so that undoing a replacement fits in a full list.
  entries.sort(
    (left, right) => Number(left.action === 'remove') - Number(right.action === 'remove'),
  );
  for (const entry of entries) {
    if (!entry.undone) undoCounterChange(context, entry);
  }
  markEventUndone(context, opId);
}

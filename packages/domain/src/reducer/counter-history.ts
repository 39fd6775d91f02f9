import { LIMITS } from '../limits.ts';
import { OpRefusedError } from '../ops/outcome.ts';
import type { CounterEntry } from '../rows/schemas.ts';
import type { OpContext } from './context.ts';
import type { WorkingSet } from './working-set.ts';

export interface CounterState {
  target: number;
  have: number;
  removed: boolean;
}

export type CounterChange = Pick<CounterEntry, 'action' | 'amount'> & { initialHave?: number };

function getStateBefore(entry: CounterEntry): CounterState {
  return { target: entry.targetBefore, have: entry.haveBefore, removed: entry.removedBefore };
}

function getStateAfter(entry: CounterEntry): CounterState {
  const state = getStateBefore(entry);
  if (entry.undone) return state;
  const createdState = { target: entry.amount, have: entry.initialHave, removed: false };
  switch (entry.action) {
    case 'add':
      return state.removed ? createdState : { ...state, target: state.target + entry.amount };
    case 'put':
      return state.removed ? createdState : { ...state, target: entry.amount };
    case 'setTarget':
      return { ...state, target: entry.amount };
    case 'remove':
      return { ...state, removed: true };
    case 'adjust':
      return { ...state, have: Math.max(state.have + entry.amount, 0) };
    case 'setHave':
      return { ...state, have: entry.amount };
  }
}

type EntryPosition = Pick<CounterEntry, 'at' | 'seq'>;

function comparePositions(left: EntryPosition, right: EntryPosition): number {
  return left.at - right.at || left.seq - right.seq;
}

function getEntriesAfter(
  rows: WorkingSet,
  counterId: string,
  position: EntryPosition,
): CounterEntry[] {
  return rows
    .getEntriesOfCounter(counterId)
    .filter((entry) => comparePositions(entry, position) > 0)
    .sort(comparePositions);
}

function requireWithinLimits(state: CounterState): CounterState {
  if (state.target > LIMITS.amount || state.have > LIMITS.total) {
    throw new OpRefusedError('AMOUNT_LIMIT');
  }
  return state;
}

/** Stores `entry`, replays `laterEntries` on top of it and returns the counter's final state. */
function replayFrom(
  rows: WorkingSet,
  entry: CounterEntry,
  laterEntries: CounterEntry[],
): CounterState {
  rows.putRow('counterEntries', entry);
  let state = requireWithinLimits(getStateAfter(entry));
  for (let laterEntry of laterEntries) {
    const { target, have, removed } = state;
    const { targetBefore, haveBefore, removedBefore } = laterEntry;
    if (targetBefore !== target || haveBefore !== have || removedBefore !== removed) {
      laterEntry = {
        ...laterEntry,
        targetBefore: target,
        haveBefore: have,
        removedBefore: removed,
      };
      rows.putRow('counterEntries', laterEntry);
    }
    state = requireWithinLimits(getStateAfter(laterEntry));
  }
  return state;
}

/**
 * Inserts the op's change into a counter's history, in `(at, seq)` order. An op inserts at most one
 * entry per counter. `delta` is the change in `have` at the entry's position in the history.
 */
export function insertEntry(
  context: OpContext,
  counterTable: CounterEntry['counterTable'],
  counter: CounterState & { id: string; listId: string; updatedAt: number },
  { action, amount, initialHave = 0 }: CounterChange,
): { state: CounterState; delta: number } {
  const { rows, opId, at, seq, actorId } = context;
  const laterEntries = at < counter.updatedAt ? getEntriesAfter(rows, counter.id, context) : [];
  const before = laterEntries[0] ? getStateBefore(laterEntries[0]) : counter;
  const entry: CounterEntry = {
    id: `${opId}:${rows.getEntriesOfOp(opId).length}`,
    worldId: rows.worldId,
    opId,
    listId: counter.listId,
    counterId: counter.id,
    counterTable,
    memberId: actorId,
    at,
    seq,
    action,
    amount,
    initialHave,
    targetBefore: before.target,
    haveBefore: before.have,
    removedBefore: before.removed,
    undone: false,
  };
  return {
    state: replayFrom(rows, entry, laterEntries),
    delta: getStateAfter(entry).have - before.have,
  };
}

/** Replays a counter's history without `entry`, and returns the counter's final state. */
export function undoEntry(rows: WorkingSet, entry: CounterEntry): CounterState {
  return replayFrom(
    rows,
    { ...entry, undone: true },
    getEntriesAfter(rows, entry.counterId, entry),
  );
}

/** Returns `counter` stamped with the op's time and actor, unless it has a newer entry. */
export function stampCounter<Counter extends { updatedAt: number; updatedBy: string }>(
  { at, actorId }: OpContext,
  counter: Counter,
): Counter {
  return at < counter.updatedAt ? counter : { ...counter, updatedAt: at, updatedBy: actorId };
}

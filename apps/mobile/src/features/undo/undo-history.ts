import {
  createUndoOps,
  fetchAppliedOpIds,
  OpRefusedError,
  type Op,
  type OpInput,
  type OpNotice,
} from '@village-planner/domain';
import { BehaviorSubject, combineLatest, from, startWith, switchMap } from 'rxjs';
import { dispatchOps, type DispatchOptions } from '../../data/store/dispatch.ts';
import { fetchQueryValue } from '../../data/store/queries/live-query.ts';
import { observeSelfMemberId } from '../../data/store/queries/worlds.ts';
import { createRowSource } from '../../data/store/row-source.ts';
import type { Store } from '../../data/store/store.ts';

const MAX_HISTORY_LENGTH = 100;

export interface Change {
  ops: readonly OpInput[];
  /** What happened, in the player's words: "+64 Sand". */
  description: string;
}

export interface SavedChange extends Change {
  ops: readonly Op[];
  worldId: string;
  memberId: string;
}

/** Null when nothing could be undone. `hasConflict`: later edits kept part of the change in effect. */
export type UndoResult = { description: string; hasConflict: boolean } | null;

interface UndoHistory {
  /** The changes saved since the app started, oldest first. */
  changes: BehaviorSubject<readonly SavedChange[]>;
  /** Settles once `changes` reflects every save and undo that has begun. */
  pendingWrites: Promise<unknown>;
}

const historiesByStore = new WeakMap<Store, UndoHistory>();

function getHistory(store: Store): UndoHistory {
  const history = historiesByStore.get(store) ?? {
    changes: new BehaviorSubject<readonly SavedChange[]>([]),
    pendingWrites: Promise.resolve(),
  };
  historiesByStore.set(store, history);
  return history;
}

function trackWrite<Result>(store: Store, write: Promise<Result>): Promise<Result> {
  const history = getHistory(store);
  history.pendingWrites = Promise.allSettled([history.pendingWrites, write]).then(() => null);
  return write;
}

function rememberChange(store: Store, change: SavedChange): void {
  const { changes } = getHistory(store);
  const undoneOpIds = new Set(change.ops.map((op) => op.kind === 'undo' && op.args.opId));
  const otherChanges = changes.value.filter(({ ops }) => !undoneOpIds.has(ops[0]?.id ?? ''));
  changes.next([...otherChanges, change].slice(-MAX_HISTORY_LENGTH));
}

function forgetChange(store: Store, change: SavedChange): void {
  const { changes } = getHistory(store);
  changes.next(changes.value.filter((other) => other !== change));
}

/** Only its author can undo an op, and a first share or the server's refusal erases its history. */
async function fetchUndoOps(store: Store, { worldId, memberId, ops }: SavedChange) {
  if (memberId !== (await fetchQueryValue(observeSelfMemberId(store, worldId)))) return [];
  const opIds = ops.map(({ id }) => id);
  const appliedOpIds = await fetchAppliedOpIds(createRowSource(store.tables, worldId), opIds);
  return createUndoOps(ops.filter(({ id }) => appliedOpIds.has(id)));
}

async function fetchLastChange(store: Store, worldId: string): Promise<SavedChange | null> {
  const changes = getHistory(store).changes.value.filter((change) => change.worldId === worldId);
  for (const change of changes.reverse()) {
    if ((await fetchUndoOps(store, change)).length > 0) return change;
  }
  return null;
}

/** The world's latest change that can be undone, or null. */
export function observeLastChange(store: Store, worldId: string) {
  return combineLatest([getHistory(store).changes, observeSelfMemberId(store, worldId)]).pipe(
    switchMap(([changes, memberId]) => {
      // Emitted before the check, so that a menu has all its rows in its first render.
      const candidate = changes.findLast(
        (change) => change.worldId === worldId && change.memberId === memberId,
      );
      return from(fetchLastChange(store, worldId)).pipe(startWith(candidate ?? null));
    }),
  );
}

/**
 * Dispatches the change that `createChange` builds inside the write, and adds it to the undo
 * history. Resolves with null for a change without ops.
 */
export function dispatchChange<Input extends Change>(
  store: Store,
  worldId: string,
  createChange: () => Input | Promise<Input>,
  options?: DispatchOptions,
): Promise<(SavedChange & Omit<Input, 'ops'>) | null> {
  let draft: (Input & { memberId: string }) | undefined;
  const createOps = async () => {
    const memberId = await fetchQueryValue(observeSelfMemberId(store, worldId));
    draft = { ...(await createChange()), memberId };
    return draft.ops;
  };
  const write = dispatchOps(store, worldId, createOps, options).then((ops) => {
    if (!draft || ops.length === 0) return null;
    const change = { ...draft, worldId, ops };
    rememberChange(store, change);
    return change;
  });
  return trackWrite(store, write);
}

async function dispatchUndo(store: Store, change: SavedChange): Promise<UndoResult> {
  const notices: OpNotice[] = [];
  try {
    const ops = await dispatchOps(store, change.worldId, () => fetchUndoOps(store, change), {
      onNotice: (notice) => notices.push(notice),
    });
    forgetChange(store, change);
    if (ops.length === 0) return null;
    return { description: change.description, hasConflict: notices.includes('UNDO_CONFLICT') };
  } catch (error) {
    // A refused undo would block every older change. A failed write can be tried again.
    if (error instanceof OpRefusedError) forgetChange(store, change);
    throw error;
  }
}

export function undoChange(store: Store, change: SavedChange): Promise<UndoResult> {
  return trackWrite(store, dispatchUndo(store, change));
}

/** Waits for queued saves first. */
export function undoLastChange(store: Store, worldId: string): Promise<UndoResult> {
  const write = getHistory(store).pendingWrites.then(async () => {
    const change = await fetchLastChange(store, worldId);
    return change && dispatchUndo(store, change);
  });
  return trackWrite(store, write);
}

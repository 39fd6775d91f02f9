import { LIMITS } from '../limits.ts';
import { OpRefusedError, type OpNotice } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import { getLineId } from '../rows/ids.ts';
import type { MaterialLine } from '../rows/schemas.ts';
import { requireList, type OpContext } from './context.ts';
import { getCounterAt, insertEntry, requireLine, type LineKey } from './entries.ts';
import { recordEvent } from './events.ts';
import { editFields } from './field-edits.ts';
import { copyJobs, releaseJobsOfSubject } from './jobs.ts';
import { isLineEndedAfter, isLineMovedAfter } from './later-entries.ts';
import { allocateLineOrder } from './lists.ts';

/** Returns the line of a list that is not deleted, with its amounts at the op's position. */
export function requireLineAt(context: OpContext, key: LineKey): MaterialLine {
  requireList(context, key.listId);
  const line = requireLine(context.rows, key);
  const { target, have, discardedHave, removed } = getCounterAt(context.rows, key, context);
  return { ...line, target, have, discardedHave, removed };
}

/**
 * Returns the line that a request reaches. Unless that is live, it starts afresh, with no note or
 * jobs, at `newOrder` or else at the end of the list.
 */
function prepareLine(
  context: OpContext,
  { listId, itemId }: LineKey,
  newOrder?: number,
): MaterialLine {
  const { rows, at, actorId } = context;
  if (requireList(context, listId).kind === 'tasks') throw new OpRefusedError('INVALID');
  const id = getLineId(listId, itemId);
  if (getCounterAt(rows, { listId, itemId }, context).removed) {
    const order = newOrder ?? allocateLineOrder(context, listId);
    if (rows.getRow('materialLines', id)) {
      editFields(context, 'materialLines', id, { note: '', order });
      releaseJobsOfSubject(context, id);
    } else {
      rows.putRow('materialLines', {
        id,
        worldId: rows.worldId,
        listId,
        itemId,
        target: 0,
        have: 0,
        discardedHave: 0,
        removed: true,
        order,
        note: '',
        updatedAt: at,
        updatedBy: actorId,
        fieldTimes: {},
      });
    }
  }
  return requireLineAt(context, { listId, itemId });
}

export function addLine(context: OpContext, args: OpArgs<'line.add'>): void {
  const { listId, itemId, amount } = args;
  insertEntry(context, prepareLine(context, args), { action: 'add', amount });
  recordEvent(context, { type: 'requested', listId, itemId, amount });
}

function recordTargetChange(context: OpContext, line: MaterialLine, amount: number): void {
  const { listId, itemId, target: previousTarget } = line;
  if (amount === previousTarget) return;
  const details = { previousTarget };
  recordEvent(context, { type: 'targetChanged', listId, itemId, amount, details });
}

export function putLine(context: OpContext, args: OpArgs<'line.put'>): void {
  const { listId, itemId, target, initialHave = 0, have = null } = args;
  const line = prepareLine(context, args);
  insertEntry(context, line, { action: 'put', target, initialHave, have });
  if (line.removed) {
    recordEvent(context, { type: 'requested', listId, itemId, amount: target });
  } else if (target !== line.target) {
    recordTargetChange(context, line, target);
  } else if (have !== null && have !== line.have) {
    recordEvent(context, { type: 'setTotal', listId, itemId, amount: have });
  }
}

export function setLineTarget(context: OpContext, args: OpArgs<'line.setTarget'>): void {
  const line = requireLineAt(context, args);
  insertEntry(context, line, { action: 'setTarget', target: args.target });
  recordTargetChange(context, line, args.target);
}

export function removeLine(context: OpContext, args: OpArgs<'line.remove'>): void {
  // The removal would cancel the move, and hide what was logged to the new line.
  if (isLineMovedAfter(context.rows, args, context)) throw new OpRefusedError('GONE');
  const { listId, itemId, target, have, note, removed } = requireLineAt(context, args);
  const { seenHave = have } = args;
  insertEntry(context, args, { action: 'remove', seenHave });
  if (removed) return;
  const details = { note, seenHave };
  recordEvent(context, { type: 'lineRemoved', listId, itemId, amount: target, details });
}

/** Two members who replace or move the same line offline must not add its target twice. */
function requireLiveLine(context: OpContext, key: LineKey): MaterialLine {
  const line = requireLineAt(context, key);
  if (line.removed || isLineEndedAfter(context.rows, key, context))
    throw new OpRefusedError('GONE');
  return line;
}

/** Puts `note` after the line's own note. If both do not fit, the line keeps its own. */
export function addNote(context: OpContext, line: MaterialLine, note: string): void {
  if (line.note.includes(note)) return;
  const joinedNote = line.note === '' ? note : `${line.note} · ${note}`;
  if (line.note !== '' && joinedNote.length > LIMITS.joinedNoteLength) return;
  // The value already includes every later edit.
  const at = Math.max(context.at, line.fieldTimes.note ?? 0);
  editFields({ ...context, at }, 'materialLines', line.id, { note: joinedNote });
}

/** Returns the line `key`, which has taken over the note and the jobs of `oldLine`. */
function prepareSuccessor(context: OpContext, oldLine: MaterialLine, key: LineKey): MaterialLine {
  const order = key.listId === oldLine.listId ? oldLine.order : undefined;
  const newLine = prepareLine(context, key, order);
  if (newLine.id === oldLine.id) throw new OpRefusedError('INVALID');
  addNote(context, newLine, oldLine.note);
  copyJobs(context, oldLine, newLine);
  return newLine;
}

export function replaceLine(context: OpContext, args: OpArgs<'line.replace'>): void {
  const { listId, itemId, newItemId } = args;
  const oldLine = requireLiveLine(context, args);
  const { target: amount, have, note } = oldLine;
  const newLine = prepareSuccessor(context, oldLine, { listId, itemId: newItemId });
  const { seenHave = have } = args;
  insertEntry(context, oldLine, { action: 'remove', seenHave });
  insertEntry(context, newLine, { action: 'add', amount });
  const details = { newItemId, note, seenHave };
  recordEvent(context, { type: 'lineReplaced', listId, itemId, amount, details });
}

export function moveLine(context: OpContext, args: OpArgs<'line.move'>): void {
  const { listId: sourceListId, newListId: listId, itemId } = args;
  const oldLine = requireLiveLine(context, args);
  const newLine = prepareSuccessor(context, oldLine, { listId, itemId });
  insertEntry(context, newLine, { action: 'move', sourceListId });
  const details = { sourceListId };
  recordEvent(context, { type: 'lineMoved', listId, itemId, amount: oldLine.target, details });
}

export function updateLine(context: OpContext, args: OpArgs<'line.update'>): OpNotice | undefined {
  const { listId, itemId, note } = args;
  requireList(context, listId);
  const line = editFields(context, 'materialLines', getLineId(listId, itemId), { note });
  return line.removed ? 'LINE_REMOVED' : undefined;
}

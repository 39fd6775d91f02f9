import { OpRefusedError } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import { getLineId } from '../rows/ids.ts';
import type { MaterialLine } from '../rows/schemas.ts';
import { isComplete } from '../rules/amounts.ts';
import { requireList, type OpContext } from './context.ts';
import {
  insertEntry,
  stampCounter,
  type CounterChange,
  type CounterState,
} from './counter-history.ts';
import { recordEvent } from './events.ts';
import { adjustLineCount, allocateLineOrder } from './lists.ts';
import { getClaimant, mergeFields } from './merge-fields.ts';

interface LineKey {
  listId: string;
  itemId: string;
}

export function requireLine({ rows }: OpContext, { listId, itemId }: LineKey): MaterialLine {
  const line = rows.getRow('materialLines', getLineId(listId, itemId));
  if (!line) throw new OpRefusedError('GONE');
  return line;
}

export function saveLineState(
  context: OpContext,
  before: MaterialLine,
  state: CounterState,
): MaterialLine {
  if (state.removed !== before.removed) {
    adjustLineCount(context, before.listId, state.removed ? -1 : 1);
  }
  const line = stampCounter(context, { ...before, ...state });
  context.rows.putRow('materialLines', line);
  return line;
}

/** Returns the change in `have`. */
export function changeLine(
  context: OpContext,
  before: MaterialLine,
  change: CounterChange,
): number {
  const { state, delta } = insertEntry(context, 'materialLines', before, change);
  const line = saveLineState(context, before, state);
  if (!before.removed && !isComplete(before) && !line.removed && isComplete(line)) {
    const { listId, itemId, target } = line;
    recordEvent(context, { type: 'completed', listId, itemId, amount: target });
  }
  return delta;
}

/** Returns the live line, or else a removed one at the end of the list, with no claim or note. */
function prepareLine(context: OpContext, { listId, itemId }: LineKey): MaterialLine {
  const { rows, at, actorId } = context;
  if (requireList(context, listId).kind === 'tasks') throw new OpRefusedError('INVALID');
  const id = getLineId(listId, itemId);
  const line = rows.getRow('materialLines', id);
  if (line && !line.removed) return line;
  const order = allocateLineOrder(context, listId);
  if (line) return { ...mergeFields(line, { claimedBy: null, note: '' }, at), order };
  return {
    id,
    worldId: rows.worldId,
    listId,
    itemId,
    target: 0,
    have: 0,
    removed: true,
    order,
    claimedBy: null,
    note: '',
    updatedAt: at,
    updatedBy: actorId,
    fieldTimes: {},
  };
}

export function addLine(context: OpContext, args: OpArgs<'line.add'>): void {
  changeLine(context, prepareLine(context, args), { action: 'add', amount: args.amount });
}

export function putLine(context: OpContext, args: OpArgs<'line.put'>): void {
  const { target: amount, initialHave } = args;
  changeLine(context, prepareLine(context, args), { action: 'put', amount, initialHave });
}

export function setLineTarget(context: OpContext, args: OpArgs<'line.setTarget'>): void {
  changeLine(context, requireLine(context, args), { action: 'setTarget', amount: args.target });
}

export function removeLine(context: OpContext, args: OpArgs<'line.remove'>): void {
  changeLine(context, requireLine(context, args), { action: 'remove', amount: 0 });
}

export function replaceLine(context: OpContext, args: OpArgs<'line.replace'>): void {
  if (args.itemId === args.newItemId) throw new OpRefusedError('INVALID');
  const oldLine = requireLine(context, args);
  // Two members who make the same replacement offline must not add its target twice.
  if (oldLine.removed) throw new OpRefusedError('GONE');
  removeLine(context, args);
  const newLine = prepareLine(context, { listId: args.listId, itemId: args.newItemId });
  const order = newLine.removed ? oldLine.order : newLine.order;
  changeLine(context, { ...newLine, order }, { action: 'add', amount: oldLine.target });
}

export function updateLine(context: OpContext, args: OpArgs<'line.update'>): void {
  const changes = { note: args.note, claimedBy: getClaimant(args.claimed, context.actorId) };
  context.rows.putRow(
    'materialLines',
    mergeFields(requireLine(context, args), changes, context.at),
  );
}

import { LIMITS } from '../limits.ts';
import { OpRefusedError } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import type { List } from '../rows/schemas.ts';
import { requireList, requireWorld, type OpContext } from './context.ts';
import { recordEvent } from './events.ts';
import { editFields } from './field-edits.ts';

function getNextOrder(order: number): number {
  return Math.min(order + 1, LIMITS.total);
}

export function editList(context: OpContext, listId: string, changes: Partial<List>): List {
  const list = editFields(context, 'lists', listId, changes);
  context.rows.putRow('lists', { ...list, updatedAt: Math.max(list.updatedAt, context.at) });
  return list;
}

export function createList(
  context: OpContext,
  { listId, kind, name }: OpArgs<'list.create'>,
): void {
  const { rows, at } = context;
  const world = requireWorld(context);
  if (rows.getRow('lists', listId) || listId === world.id) throw new OpRefusedError('INVALID');
  rows.putRow('worlds', { ...world, nextOrder: getNextOrder(world.nextOrder) });
  // The row starts as deleted, so that its creation is an edit that `undo` can take back.
  rows.putRow('lists', {
    id: listId,
    worldId: world.id,
    kind,
    name,
    note: '',
    coordinates: '',
    order: world.nextOrder,
    lineCount: 0,
    openLineCount: 0,
    nextOrder: 0,
    updatedAt: at,
    archived: false,
    deleted: true,
    fieldTimes: {},
  });
  editList(context, listId, { deleted: false });
  recordEvent(context, { type: 'listCreated', listId });
}

export function updateList(context: OpContext, args: OpArgs<'list.update'>): void {
  const { listId, name, note, coordinates, order, kind, archived } = args;
  const before = requireList(context, listId);
  const list = editList(context, listId, { name, note, coordinates, order, kind, archived });
  if (list.archived !== before.archived) {
    recordEvent(context, { type: list.archived ? 'listArchived' : 'listUnarchived', listId });
  }
}

export function deleteList(context: OpContext, { listId }: OpArgs<'list.delete'>): void {
  requireList(context, listId);
  const list = editList(context, listId, { deleted: true });
  if (list.deleted) recordEvent(context, { type: 'listDeleted', listId, amount: list.lineCount });
}

/** Returns the `order` that places a new line at the end of the list. */
export function allocateLineOrder(context: OpContext, listId: string): number {
  const list = requireList(context, listId);
  context.rows.putRow('lists', { ...list, nextOrder: getNextOrder(list.nextOrder) });
  return list.nextOrder;
}

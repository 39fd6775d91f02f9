import { LIMITS } from '../limits.ts';
import { OpRefusedError } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import { requireList, requireWorld, type OpContext } from './context.ts';
import { mergeFields } from './merge-fields.ts';

export function createList(
  context: OpContext,
  { listId, kind, name }: OpArgs<'list.create'>,
): void {
  const { rows, at } = context;
  const world = requireWorld(context);
  if (rows.getRow('lists', listId)) throw new OpRefusedError('INVALID');
  if (world.listCount >= LIMITS.listsPerWorld) throw new OpRefusedError('LIST_LIMIT');
  rows.putRow('worlds', {
    ...world,
    listCount: world.listCount + 1,
    nextOrder: getNextOrder(world.nextOrder),
  });
  rows.putRow('lists', {
    id: listId,
    worldId: world.id,
    kind,
    name,
    order: world.nextOrder,
    lineCount: 0,
    nextOrder: 0,
    updatedAt: at,
    deleted: false,
    fieldTimes: {},
  });
}

export function updateList(
  context: OpContext,
  { listId, name, order }: OpArgs<'list.update'>,
): void {
  const list = requireList(context, listId);
  context.rows.putRow('lists', {
    ...mergeFields(list, { name, order }, context.at),
    updatedAt: Math.max(list.updatedAt, context.at),
  });
}

export function deleteList(context: OpContext, { listId }: OpArgs<'list.delete'>): void {
  const world = requireWorld(context);
  const list = requireList(context, listId);
  context.rows.putRow('worlds', { ...world, listCount: world.listCount - 1 });
  context.rows.putRow('lists', {
    ...list,
    deleted: true,
    updatedAt: Math.max(list.updatedAt, context.at),
  });
}

function getNextOrder(order: number): number {
  return Math.min(order + 1, LIMITS.total);
}

/** Returns the `order` that places a new line at the end of the list. */
export function allocateLineOrder(context: OpContext, listId: string): number {
  const list = requireList(context, listId);
  context.rows.putRow('lists', { ...list, nextOrder: getNextOrder(list.nextOrder) });
  return list.nextOrder;
}

export function adjustLineCount(context: OpContext, listId: string, delta: 1 | -1): void {
  const list = requireList(context, listId);
  const lineCount = list.lineCount + delta;
  if (lineCount > LIMITS.linesPerList) throw new OpRefusedError('LINE_LIMIT');
  context.rows.putRow('lists', { ...list, lineCount });
}

import type { OpInput } from '../ops/schemas.ts';
import { getCompletionEventId, getLineId, getPlanChoiceId, getStockId } from '../rows/ids.ts';
import type { TableName } from '../rows/tables.ts';

export interface RowKey {
  table: TableName;
  id: string;
}

export function getOpListId(op: OpInput): string | undefined {
  switch (op.kind) {
    case 'world.create':
    case 'world.update':
    case 'world.delete':
    case 'plan.choose':
    case 'undo':
      return undefined;
    default:
      return op.args.listId;
  }
}

function getLineKey(listId: string, itemId: string): RowKey {
  return { table: 'materialLines', id: getLineId(listId, itemId) };
}

function getStockKeys(listId: string, items: readonly { itemId: string }[] = []): RowKey[] {
  return items.map(({ itemId }) => ({ table: 'stocks', id: getStockId(listId, itemId) }));
}

/** The rows that `op` names, besides its world and its list. */
export function getOpRowKeys(worldId: string, { kind, args }: OpInput): RowKey[] {
  switch (kind) {
    case 'world.create':
    case 'world.update':
    case 'world.delete':
    case 'list.create':
    case 'list.update':
    case 'list.delete':
      return [];
    case 'line.add':
    case 'line.put':
    case 'line.setTarget':
    case 'line.remove':
    case 'line.update':
      return [getLineKey(args.listId, args.itemId)];
    case 'line.replace':
      return [getLineKey(args.listId, args.itemId), getLineKey(args.listId, args.newItemId)];
    case 'line.collect':
    case 'line.setHave':
      return [
        getLineKey(args.listId, args.itemId),
        ...getStockKeys(args.listId, args.stockChanges),
      ];
    case 'stock.collect':
    case 'stock.setHave':
      return getStockKeys(args.listId, [args, ...(args.stockChanges ?? [])]);
    case 'task.create':
    case 'task.update':
      return [{ table: 'taskLines', id: args.taskId }];
    case 'plan.choose':
      return [{ table: 'planChoices', id: getPlanChoiceId(worldId, args.subject) }];
    case 'undo':
      return [
        { table: 'activityEvents', id: args.opId },
        { table: 'activityEvents', id: getCompletionEventId(args.opId) },
      ];
  }
}

import type { List, OpInput, TaskLine } from '@village-planner/domain';

/**
 * The sorted `rows` whose order changes when one of them moves. They exchange the order values that
 * they already have, and equal values, which concurrent moves can leave, are spread apart.
 */
function listReorderedRows<Row extends { order: number }>(
  rows: readonly Row[],
  fromIndex: number,
  toIndex: number,
): Row[] {
  const movedRows = [...rows];
  movedRows.splice(toIndex, 0, ...movedRows.splice(fromIndex, 1));

  const changedRows: Row[] = [];
  let order = -1;
  for (const [index, row] of movedRows.entries()) {
    order = Math.max(rows[index]?.order ?? 0, order + 1);
    if (order !== row.order) changedRows.push({ ...row, order });
  }
  return changedRows;
}

export function createMoveOps(
  lists: readonly Pick<List, 'id' | 'order'>[],
  fromIndex: number,
  toIndex: number,
): OpInput<'list.update'>[] {
  return listReorderedRows(lists, fromIndex, toIndex).map(({ id, order }) => ({
    kind: 'list.update',
    args: { listId: id, order },
  }));
}

export function createTaskMoveOps(
  tasks: readonly TaskLine[],
  fromIndex: number,
  toIndex: number,
): OpInput<'task.update'>[] {
  return listReorderedRows(tasks, fromIndex, toIndex).map(({ id, listId, order }) => ({
    kind: 'task.update',
    args: { listId, taskId: id, order },
  }));
}

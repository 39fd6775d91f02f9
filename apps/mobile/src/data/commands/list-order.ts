import type { List, OpInput } from '@village-planner/domain';

/**
 * Ops that move one of the sorted `lists`. The lists exchange the order values that they already
 * have, and equal values, which concurrent moves can leave, are spread apart.
 */
export function createMoveOps(
  lists: readonly Pick<List, 'id' | 'order'>[],
  fromIndex: number,
  toIndex: number,
): OpInput<'list.update'>[] {
  const reorderedLists = [...lists];
  reorderedLists.splice(toIndex, 0, ...reorderedLists.splice(fromIndex, 1));

  const ops: OpInput<'list.update'>[] = [];
  let order = -1;
  for (const [index, list] of reorderedLists.entries()) {
    order = Math.max(lists[index]?.order ?? 0, order + 1);
    if (order !== list.order) ops.push({ kind: 'list.update', args: { listId: list.id, order } });
  }
  return ops;
}

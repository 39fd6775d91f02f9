import { LIMITS } from '../limits.ts';
import type { RefusalReason } from '../ops/outcome.ts';
import { getLineId, getMemberRowId, getPlanChoiceId, getStockId } from '../rows/ids.ts';
import type { WorldSnapshot } from './schema.ts';

/** Counts live material lines and tasks by list id. */
export function countLiveLines({ materialLines, taskLines }: WorldSnapshot): Map<string, number> {
  const lineCounts = new Map<string, number>();
  for (const { listId, removed } of [...materialLines, ...taskLines]) {
    if (!removed) lineCounts.set(listId, (lineCounts.get(listId) ?? 0) + 1);
  }
  return lineCounts;
}

function hasConsistentIds(snapshot: WorldSnapshot): boolean {
  const { world, members, lists, materialLines, taskLines, stocks, planChoices, activityEvents } =
    snapshot;
  const listIds = new Set(lists.map((list) => list.id));
  const listTables = [materialLines, taskLines, stocks, activityEvents];
  return (
    [members, lists, planChoices, ...listTables].every(
      (rows) =>
        new Set(rows.map((row) => row.id)).size === rows.length &&
        rows.every((row) => row.worldId === world.id),
    ) &&
    listTables.every((rows) => rows.every((row) => listIds.has(row.listId))) &&
    materialLines.every((line) => line.id === getLineId(line.listId, line.itemId)) &&
    stocks.every((stock) => stock.id === getStockId(stock.listId, stock.itemId)) &&
    planChoices.every((choice) => choice.id === getPlanChoiceId(world.id, choice.subject)) &&
    members.every((member) => member.id === getMemberRowId(world.id, member.userId))
  );
}

/** Returns why a snapshot of valid shape cannot be stored, or null if it can. */
export function findSnapshotProblem(snapshot: WorldSnapshot): RefusalReason | null {
  if (snapshot.lists.filter((list) => !list.deleted).length > LIMITS.listsPerWorld)
    return 'LIST_LIMIT';
  if ([...countLiveLines(snapshot).values()].some((count) => count > LIMITS.linesPerList))
    return 'LINE_LIMIT';
  const hasValidTargets = snapshot.materialLines.every((line) => line.removed || line.target > 0);
  return !snapshot.world.deleted && hasValidTargets && hasConsistentIds(snapshot)
    ? null
    : 'INVALID';
}

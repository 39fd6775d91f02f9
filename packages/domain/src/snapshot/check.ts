import { getLineId, getMemberRowId, getPlanChoiceId, getStorageId } from '../rows/ids.ts';
import type { WorldSnapshot } from './rows.ts';

/** Whether a chunk's rows are distinct, belong to the world and name only lists of `listIds`. */
export function hasConsistentIds(
  { worlds, ...tables }: WorldSnapshot,
  worldId: string,
  listIds: ReadonlySet<string>,
): boolean {
  const { members, materialLines, taskLines, storageItems, jobs, planChoices } = tables;
  return (
    worlds.every((world) => world.id === worldId && !world.deleted) &&
    Object.values(tables).every(
      (rows) =>
        new Set(rows.map((row) => row.id)).size === rows.length &&
        rows.every((row) => row.worldId === worldId),
    ) &&
    [materialLines, taskLines, jobs, tables.activityEvents].every((rows) =>
      rows.every(({ listId }) => listId === null || listIds.has(listId)),
    ) &&
    materialLines.every((line) => line.id === getLineId(line.listId, line.itemId)) &&
    storageItems.every((item) => item.id === getStorageId(worldId, item.itemId)) &&
    jobs.every((job) => (job.itemId === null) !== (job.taskId === null)) &&
    planChoices.every((choice) => choice.id === getPlanChoiceId(worldId, choice.subject)) &&
    members.every((member) => member.id === getMemberRowId(worldId, member.userId))
  );
}

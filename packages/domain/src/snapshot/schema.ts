import { rowSchemas } from '../rows/schemas.ts';

/** Checks shape only. `SnapshotConverter` checks references and limits. */
export function createSnapshotTableSchemas(maxRowCount: number) {
  return {
    worlds: rowSchemas.worlds.array().atMostLength(maxRowCount),
    members: rowSchemas.members.array().atMostLength(maxRowCount),
    lists: rowSchemas.lists.array().atMostLength(maxRowCount),
    materialLines: rowSchemas.materialLines.array().atMostLength(maxRowCount),
    taskLines: rowSchemas.taskLines.array().atMostLength(maxRowCount),
    storageItems: rowSchemas.storageItems.array().atMostLength(maxRowCount),
    jobs: rowSchemas.jobs.array().atMostLength(maxRowCount),
    planChoices: rowSchemas.planChoices.array().atMostLength(maxRowCount),
    activityEvents: rowSchemas.activityEvents.array().atMostLength(maxRowCount),
  };
}

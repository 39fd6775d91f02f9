import { type } from 'arktype';
import { rowSchemas } from '../rows/schemas.ts';

/** Checks shape only. `findSnapshotProblem` checks references and limits. */
export const worldSnapshotSchema = type({
  world: rowSchemas.worlds,
  members: rowSchemas.members.array(),
  lists: rowSchemas.lists.array(),
  materialLines: rowSchemas.materialLines.array(),
  taskLines: rowSchemas.taskLines.array(),
  stocks: rowSchemas.stocks.array(),
  planChoices: rowSchemas.planChoices.array(),
  activityEvents: rowSchemas.activityEvents.array(),
});

/** A whole world without its counter history: what a first share uploads and a backup holds. */
export type WorldSnapshot = typeof worldSnapshotSchema.infer;

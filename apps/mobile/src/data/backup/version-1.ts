import { compareActivityEvents } from '@village-planner/domain';
import {
  upgradeWorld,
  type ActivityEventV1,
  type WorldStateV1,
} from '@village-planner/domain/upgrade';
import { rowSchemas } from '@village-planner/domain/validation';
import { type } from 'arktype';
import { BackupRefusedError } from './backup-format.ts';

const EVENTS_PER_CHUNK = 1_000;

type SnapshotV1 = Omit<WorldStateV1, 'taskEvents'> & { activityEvents: ActivityEventV1[] };

const { worlds, materialLines, taskLines, activityEvents } = rowSchemas;
const claimFields = { claimedBy: 'string | null' } as const;

/** Only what the upgrade computes with. Its results are checked like any other chunk. */
const worldsSchema = type({
  selfMemberId: 'unknown',
  snapshot: {
    world: worlds.pick('id', 'createdAt'),
    members: 'object[]',
    lists: 'object[]',
    materialLines: materialLines.pick('id', 'fieldTimes').merge(claimFields).array(),
    taskLines: taskLines.pick('id', 'fieldTimes').merge(claimFields).array(),
    stocks: materialLines.pick('listId', 'itemId', 'have').array(),
    planChoices: 'object[]',
    activityEvents: activityEvents.pick('undone').array(),
  },
}).array();

/** Converts the `worlds` of a version 1 file to the chunks of the present version. */
export function* convertVersion1Worlds(content: unknown): Generator<object> {
  if (!worldsSchema.allows(content)) throw new BackupRefusedError('damaged');
  for (const { selfMemberId, snapshot } of content) {
    const { activityEvents: events, ...state } = snapshot as SnapshotV1;
    const taskEvents = events.filter((event) => event.type === 'taskDone');
    const { rows, upgradeEvent } = upgradeWorld({ ...state, taskEvents });
    yield { selfMemberId, ...rows };
    events.sort(compareActivityEvents).reverse();
    for (let start = 0; start < events.length; start += EVENTS_PER_CHUNK) {
      yield { activityEvents: events.slice(start, start + EVENTS_PER_CHUNK).map(upgradeEvent) };
    }
  }
}

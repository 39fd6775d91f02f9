import {
  convertToSharedSnapshot,
  findSnapshotProblem,
  LIMITS,
  type List,
  type RowSet,
  type World,
  type WorldSnapshot,
} from '@village-planner/domain';
import type { SnapshotRows } from '@village-planner/domain/wire';
import { ApiError } from './api-error.ts';
import type { UploadKey } from './store.ts';

/** Includes deleted lists, which `LIMITS.listsPerWorld` does not count. */
const MAX_LIST_ROW_COUNT = 50_000;

export function createSnapshotRefusedError(problem: string): ApiError {
  return new ApiError('SNAPSHOT_REFUSED', `The snapshot cannot be stored: ${problem}.`);
}

/** Checks and converts a snapshot chunk by chunk, so that only its lists stay in memory. */
export class SnapshotConverter {
  eventCount = 0;
  private readonly key: UploadKey;
  private readonly now: number;
  private world: World | undefined;
  private readonly lists: List[] = [];
  private readonly lineCountsByListId = new Map<string, number>();

  constructor(key: UploadKey, now: number) {
    this.key = key;
    this.now = now;
  }

  /** Returns the chunk's rows as they are stored, with the world and lists whose counts changed. */
  convertChunk(chunk: SnapshotRows): Partial<RowSet> {
    const snapshot = this.addParentRows(chunk);
    const problem = findSnapshotProblem(snapshot);
    if (problem !== null) throw createSnapshotRefusedError(problem);

    const { world, lists, activityEvents, ...otherTables } = convertToSharedSnapshot(
      snapshot,
      this.key.userId,
      this.now,
    );
    const firstOrder = this.eventCount;
    this.eventCount += activityEvents.length;
    return {
      ...otherTables,
      worlds: [world],
      lists: this.accumulateLineCounts(lists),
      activityEvents: activityEvents.map((event) => ({
        ...event,
        order: firstOrder + event.order,
      })),
    };
  }

  private addParentRows(chunk: SnapshotRows): WorldSnapshot {
    this.world ??= chunk.worlds?.[0];
    if (this.world?.id !== this.key.worldId) {
      throw createSnapshotRefusedError('the first chunk must hold the world row');
    }
    this.lists.push(...(chunk.lists ?? []));
    if (this.lists.length > MAX_LIST_ROW_COUNT) throw createSnapshotRefusedError('LIST_LIMIT');
    return {
      world: this.world,
      lists: this.lists,
      members: chunk.members ?? [],
      materialLines: chunk.materialLines ?? [],
      taskLines: chunk.taskLines ?? [],
      stocks: chunk.stocks ?? [],
      planChoices: chunk.planChoices ?? [],
      activityEvents: chunk.activityEvents ?? [],
    };
  }

  /** The `lineCount` of each of `lists` covers the current chunk only. */
  private accumulateLineCounts(lists: List[]): List[] {
    const changedLists: List[] = [];
    for (const list of lists) {
      const previousCount = this.lineCountsByListId.get(list.id);
      const lineCount = (previousCount ?? 0) + list.lineCount;
      if (lineCount > LIMITS.linesPerList) throw createSnapshotRefusedError('LINE_LIMIT');
      if (lineCount !== previousCount) changedLists.push({ ...list, lineCount });
      this.lineCountsByListId.set(list.id, lineCount);
    }
    return changedLists;
  }
}

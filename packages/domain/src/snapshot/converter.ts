import { v5 as uuidv5 } from 'uuid';
import { LIMITS } from '../limits.ts';
import type { RefusalReason } from '../ops/outcome.ts';
import { BOUNDED_TABLES } from '../reducer/row-counts.ts';
import { LOCAL_MEMBER_ID } from '../rows/ids.ts';
import type { List, World } from '../rows/schemas.ts';
import { createRowSet } from '../rows/tables.ts';
import { compareActivityEvents } from '../rules/activity.ts';
import { isOpenLine } from '../rules/progress.ts';
import { hasConsistentIds } from './check.ts';
import { mapSnapshotIds, type IdMapping } from './map-ids.ts';
import type { WorldSnapshot } from './rows.ts';

/** Includes deleted lists, which `LIMITS.listsPerWorld` does not count. */
const MAX_LIST_ROW_COUNT = 50_000;
const ID_SUFFIX_LENGTH = 12;

export class SnapshotError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`The snapshot cannot be stored: ${reason}.`);
    this.name = 'SnapshotError';
    this.reason = reason;
  }
}

interface Conversion extends IdMapping {
  /** The world's only member afterwards. Null makes a local world. */
  ownerId: string | null;
  now: number;
}

/**
 * Checks a snapshot and turns it into a new world, chunk by chunk, so that only its lists stay in
 * memory. Counts are recomputed, and every time moves before `now`, so that each later op wins over
 * the snapshot whatever the clock of the device that made it.
 */
export class SnapshotConverter {
  /** The world's next op must have a greater `seq`. */
  eventCount = 0;
  private readonly conversion: Conversion;
  private sourceWorldId: string | undefined;
  private readonly sourceListIds = new Set<string>();
  private world: World | undefined;
  private readonly listsById = new Map<string, List>();

  constructor(conversion: Conversion) {
    this.conversion = conversion;
  }

  /**
   * Returns the rows to store: the chunk's own, the world, and the lists whose counts changed.
   * Chunks follow `SNAPSHOT_TABLES`. Throws `SnapshotError`.
   */
  convertChunk(chunk: Partial<WorldSnapshot>): WorldSnapshot {
    const sourceRows = { ...createRowSet(), ...chunk };
    this.checkChunk(sourceRows);
    const rows = this.resetHistory(mapSnapshotIds(sourceRows, this.conversion));
    return { ...rows, worlds: [this.countWorldRows(rows)], lists: this.countLines(rows) };
  }

  private checkChunk(rows: WorldSnapshot): void {
    this.sourceWorldId ??= rows.worlds[0]?.id;
    const repeatsList = rows.lists.some(({ id }) => this.sourceListIds.has(id));
    for (const { id } of rows.lists) this.sourceListIds.add(id);
    if (this.sourceListIds.size > MAX_LIST_ROW_COUNT) throw new SnapshotError('LIST_LIMIT');
    const isValid =
      this.sourceWorldId !== undefined &&
      !repeatsList &&
      hasConsistentIds(rows, this.sourceWorldId, this.sourceListIds) &&
      rows.materialLines.every((line) => line.removed || line.target > 0);
    if (!isValid) throw new SnapshotError('INVALID');
  }

  private resetHistory(rows: WorldSnapshot): WorldSnapshot {
    const { ownerId, now } = this.conversion;
    const selfId = ownerId ?? LOCAL_MEMBER_ID;
    const clampTime = (time: number) => Math.min(time, now - 1);
    const resetTimes = <Row extends { updatedAt: number }>(row: Row) => ({
      ...row,
      updatedAt: clampTime(row.updatedAt),
      fieldTimes: {},
    });
    const firstOrder = this.eventCount;
    this.eventCount += rows.activityEvents.length;
    return {
      worlds: rows.worlds.map((world) => ({
        ...resetTimes(world),
        ownerId,
        shared: ownerId !== null,
        createdAt: clampTime(world.createdAt),
        listCount: 0,
        storageItemCount: 0,
        choiceCount: 0,
        jobCount: 0,
      })),
      members: rows.members
        .filter((member) => member.userId !== selfId)
        .map((member) => ({
          ...member,
          role: 'collaborator',
          leftAt: clampTime(member.leftAt ?? now),
        })),
      lists: rows.lists.map((list) => ({ ...resetTimes(list), lineCount: 0, openLineCount: 0 })),
      materialLines: rows.materialLines.map(resetTimes),
      taskLines: rows.taskLines.map((task) => ({ ...task, fieldTimes: {} })),
      storageItems: rows.storageItems.map(resetTimes),
      jobs: rows.jobs.map((job) => ({
        ...job,
        assignedAt: clampTime(job.assignedAt),
        released: job.released || job.memberId !== selfId,
        fieldTimes: {},
      })),
      planChoices: rows.planChoices.map((choice) => ({ ...choice, fieldTimes: {} })),
      activityEvents: rows.activityEvents
        .sort(compareActivityEvents)
        .reverse()
        .map((event, index) => ({
          ...event,
          createdAt: clampTime(event.createdAt),
          order: firstOrder + index,
        })),
    };
  }

  private countWorldRows(rows: WorldSnapshot): World {
    const previousWorld = this.world ?? rows.worlds[0];
    if (!previousWorld) throw new SnapshotError('INVALID');
    const world = { ...previousWorld };
    world.listCount += rows.lists.filter((list) => !list.deleted).length;
    if (world.listCount > LIMITS.listsPerWorld) throw new SnapshotError('LIST_LIMIT');
    for (const table of ['storageItems', 'planChoices', 'jobs'] as const) {
      const { field, limit, reason } = BOUNDED_TABLES[table];
      world[field] += rows[table].length;
      // Version 1 had none of these limits, and its worlds must still be copied and restored.
      if (world.shared && world[field] > limit) throw new SnapshotError(reason);
    }
    this.world = world;
    return world;
  }

  private countLines({ lists, materialLines, taskLines }: WorldSnapshot): List[] {
    const changedLists = new Map(lists.map((list) => [list.id, list]));
    for (const line of [...materialLines, ...taskLines]) {
      const list = changedLists.get(line.listId) ?? this.listsById.get(line.listId);
      if (!list || line.removed) continue;
      if (list.lineCount === LIMITS.linesPerList) throw new SnapshotError('LINE_LIMIT');
      changedLists.set(list.id, {
        ...list,
        lineCount: list.lineCount + 1,
        openLineCount: list.openLineCount + Number(isOpenLine(line)),
      });
    }
    for (const [id, list] of changedLists) this.listsById.set(id, list);
    return [...changedLists.values()];
  }
}

/**
 * For a first share: ids stay, the local player becomes `ownerId`, and every member row is a former
 * member. The caller checks the world's id, and adds the owner's member row.
 */
export function createShareConverter(options: {
  worldId: string;
  ownerId: string;
  now: number;
}): SnapshotConverter {
  return new SnapshotConverter({
    ...options,
    mapRowId: (id) => id,
    mapMemberId: (id) => (id === LOCAL_MEMBER_ID ? options.ownerId : id),
  });
}

/** Accepts the snapshots that `createCopyConverter` accepts, without deriving new ids. */
export function createCopyChecker(worldId: string): SnapshotConverter {
  const keepId = (id: string) => id;
  return new SnapshotConverter({
    worldId,
    ownerId: null,
    now: 1,
    mapRowId: keepId,
    mapMemberId: keepId,
  });
}

function parseIdSuffix(id: string): number {
  return parseInt(id.slice(-ID_SUFFIX_LENGTH), 16);
}

/** Adds `offset` to the last group of the UUID `id`. */
function shiftIdSuffix(id: string, offset: number): string {
  const suffix = (parseIdSuffix(id) + offset) % 16 ** ID_SUFFIX_LENGTH;
  return id.slice(0, -ID_SUFFIX_LENGTH) + suffix.toString(16).padStart(ID_SUFFIX_LENGTH, '0');
}

/**
 * For a local copy under the new id `worldId`. `selfMemberId` becomes the local player, and the other
 * members become former members whose ids match no account.
 */
export function createCopyConverter(options: {
  worldId: string;
  selfMemberId: string;
  now: number;
}): SnapshotConverter {
  const { worldId, selfMemberId, now } = options;
  const offset = parseIdSuffix(uuidv5('offset', worldId));
  // Computed, so that no table of ids grows with the history. A hash for each event is too slow.
  const mapRowId = (id: string) => shiftIdSuffix(id, offset);
  const memberIds = new Map([selfMemberId, LOCAL_MEMBER_ID].map((id) => [id, LOCAL_MEMBER_ID]));
  const mapMemberId = (id: string) => {
    const newId = memberIds.get(id) ?? uuidv5(id, worldId);
    memberIds.set(id, newId);
    return newId;
  };
  return new SnapshotConverter({ worldId, ownerId: null, now, mapRowId, mapMemberId });
}

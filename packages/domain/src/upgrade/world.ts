import { LIMITS } from '../limits.ts';
import type { ActivityEvent } from '../rows/event-schema.ts';
import type { CounterEntry } from '../rows/history-schemas.ts';
import { createJobId, getStorageId, LOCAL_MEMBER_ID } from '../rows/ids.ts';
import type { Job, StorageItem } from '../rows/schemas.ts';
import { compareActivityEvents } from '../rules/activity.ts';
import { isOpenLine } from '../rules/progress.ts';
import type { WorldSnapshot } from '../snapshot/rows.ts';
import { upgradeCounter, upgradeEntry } from './entries.ts';
import type { ActivityEventV1, CounterEntryV1, TaskLineV1, WorldStateV1 } from './version-1.ts';

export interface WorldUpgrade {
  rows: Omit<WorldSnapshot, 'activityEvents'>;
  // The history is converted row by row, so that a caller can stream it.
  upgradeEvent: (event: ActivityEventV1) => ActivityEvent;
  /** Undefined for an entry on a deleted list's stock, which is not part of Storage. */
  upgradeEntry: (entry: CounterEntryV1) => CounterEntry | undefined;
}

// A device upgrades what it last pulled, which may be older than what the server upgrades. So an
// emptied stock and a released claim also get a row, which replaces the one that the device derived.

function sumStocks({ world, stocks }: WorldStateV1, deletedListIds: Set<string>): StorageItem[] {
  const itemsById = new Map<string, StorageItem>();
  const sortedStocks = [...stocks].sort((left, right) => left.updatedAt - right.updatedAt);
  for (const { listId, itemId, have, updatedAt, updatedBy } of sortedStocks) {
    const id = getStorageId(world.id, itemId);
    const sum = (itemsById.get(id)?.have ?? 0) + (deletedListIds.has(listId) ? 0 : have);
    itemsById.set(id, {
      id,
      worldId: world.id,
      itemId,
      have: Math.min(sum, LIMITS.total),
      note: '',
      updatedAt,
      updatedBy,
      fieldTimes: {},
    });
  }
  return [...itemsById.values()];
}

function convertClaims({ world, members, materialLines, taskLines }: WorldStateV1): Job[] {
  const formerIds = members.filter(({ leftAt }) => leftAt !== null).map(({ userId }) => userId);
  return [...materialLines, ...taskLines]
    .filter(({ claimedBy, fieldTimes }) => claimedBy !== null || 'claimedBy' in fieldTimes)
    .map((line) => {
      const memberId = line.claimedBy ?? world.ownerId ?? LOCAL_MEMBER_ID;
      const assignedAt = line.fieldTimes.claimedBy ?? world.createdAt;
      return {
        id: createJobId(line.id, 'claim'),
        worldId: world.id,
        listId: line.listId,
        itemId: 'itemId' in line ? line.itemId : null,
        taskId: 'itemId' in line ? null : line.id,
        subjectId: line.id,
        memberId,
        amount: null,
        assignedBy: memberId,
        assignedAt,
        released: line.claimedBy === null || formerIds.includes(memberId),
        fieldTimes: { released: assignedAt },
      };
    });
}

/** Version 1 events name no task, so a done task gets its event by time, or else by title. */
function matchTaskEvents({ taskLines, taskEvents }: WorldStateV1): Map<string, string> {
  const eventIdsByTaskId = new Map<string, string>();
  const unmatchedEvents = new Set([...taskEvents].sort(compareActivityEvents).reverse());
  const matchTasks = (getKey: (time: number | null, title: string | null) => string) => {
    const eventsByKey = new Map<string, ActivityEventV1[]>();
    for (const event of unmatchedEvents) {
      const key = `${event.listId} ${event.memberId} ${getKey(event.createdAt, event.taskTitle)}`;
      eventsByKey.set(key, [...(eventsByKey.get(key) ?? []), event]);
    }
    const isUnmatched = (task: TaskLineV1) => task.done && !eventIdsByTaskId.has(task.id);
    for (const task of taskLines.filter(isUnmatched)) {
      const key = `${task.listId} ${task.doneBy} ${getKey(task.doneAt, task.title)}`;
      const event = eventsByKey.get(key)?.pop();
      if (!event) continue;
      eventIdsByTaskId.set(task.id, event.id);
      unmatchedEvents.delete(event);
    }
  };
  matchTasks((time, title) => `${time} ${title}`);
  matchTasks((time) => `${time}`);
  matchTasks((_time, title) => `${title}`);
  return eventIdsByTaskId;
}

function upgradeEvent(event: ActivityEventV1, taskId: string | null): ActivityEvent {
  const isStockCount = event.isStock && event.mode === 'total';
  return {
    ...event,
    taskId,
    gathered: isStockCount ? 0 : Math.max(event.delta, 0),
    crafted: 0,
    details: {},
    changeId: null,
    changeKind: null,
    restored: false,
    // A task counts once, while it is done.
    undone: event.undone || (event.type === 'taskDone' && taskId === null),
  };
}

/** Converts a version 1 world: its lists' stocks become Storage, and its claims become jobs. */
export function upgradeWorld(state: WorldStateV1): WorldUpgrade {
  const { world, members, lists, stocks, planChoices } = state;
  const deletedListIds = new Set(lists.filter((list) => list.deleted).map((list) => list.id));
  const eventIdsByTaskId = matchTaskEvents(state);
  const taskIdsByEventId = new Map(Array.from(eventIdsByTaskId, ([task, event]) => [event, task]));
  const storageItems = sumStocks(state, deletedListIds);
  const jobs = convertClaims(state);
  const materialLines = state.materialLines.map(({ claimedBy, ...line }) => ({
    ...line,
    ...upgradeCounter(line),
  }));
  const taskLines = state.taskLines.map(({ claimedBy, ...task }) => ({
    ...task,
    doneEventId: eventIdsByTaskId.get(task.id) ?? null,
  }));
  const openLineCounts = new Map<string, number>();
  for (const { listId } of [...materialLines, ...taskLines].filter(isOpenLine)) {
    openLineCounts.set(listId, (openLineCounts.get(listId) ?? 0) + 1);
  }
  const keptStocks = stocks.filter((stock) => !deletedListIds.has(stock.listId));
  const itemIdsByCounterId = new Map(
    [...materialLines, ...keptStocks].map((counter) => [counter.id, counter.itemId]),
  );
  const rowCounts = {
    storageItemCount: storageItems.length,
    choiceCount: planChoices.length,
    jobCount: jobs.length,
  };

  return {
    rows: {
      worlds: [{ ...world, ...rowCounts }],
      members,
      lists: lists.map((list) => ({
        ...list,
        note: '',
        coordinates: '',
        openLineCount: openLineCounts.get(list.id) ?? 0,
        archived: false,
      })),
      materialLines,
      taskLines,
      storageItems,
      jobs,
      planChoices,
    },
    upgradeEvent: (event) => upgradeEvent(event, taskIdsByEventId.get(event.id) ?? null),
    upgradeEntry(entry) {
      const itemId = itemIdsByCounterId.get(entry.counterId);
      return itemId === undefined ? undefined : upgradeEntry(entry, itemId);
    },
  };
}

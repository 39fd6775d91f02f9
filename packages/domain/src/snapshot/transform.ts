import {
  getLineId,
  getMemberRowId,
  getPlanChoiceId,
  getStockId,
  LOCAL_MEMBER_ID,
} from '../rows/ids.ts';
import type { RowSet } from '../rows/tables.ts';
import { compareActivityEvents } from '../rules/activity.ts';
import { countLiveLines } from './check.ts';
import type { WorldSnapshot } from './schema.ts';

type IdMapper = (id: string) => string;

export function convertSnapshotToRowSet({ world, ...tables }: WorldSnapshot): RowSet {
  return { ...tables, worlds: [world], counterEntries: [] };
}

/**
 * Recomputes the derived counts and moves every time before `now`, so that each later op wins over
 * the snapshot whatever the clock of the device that made it.
 */
function resetHistory(snapshot: WorldSnapshot, now: number): WorldSnapshot {
  const clampTime = (time: number) => Math.min(time, now - 1);
  const lineCounts = countLiveLines(snapshot);
  const { world } = snapshot;
  return {
    world: {
      ...world,
      listCount: snapshot.lists.filter((list) => !list.deleted).length,
      createdAt: clampTime(world.createdAt),
      updatedAt: clampTime(world.updatedAt),
      fieldTimes: {},
    },
    members: snapshot.members.map((member) => ({
      ...member,
      role: 'collaborator',
      leftAt: clampTime(member.leftAt ?? now),
    })),
    lists: snapshot.lists.map((list) => ({
      ...list,
      lineCount: lineCounts.get(list.id) ?? 0,
      updatedAt: clampTime(list.updatedAt),
      fieldTimes: {},
    })),
    materialLines: snapshot.materialLines.map((line) => ({
      ...line,
      updatedAt: clampTime(line.updatedAt),
      fieldTimes: {},
    })),
    taskLines: snapshot.taskLines.map((task) => ({ ...task, fieldTimes: {} })),
    stocks: snapshot.stocks.map((stock) => ({ ...stock, updatedAt: clampTime(stock.updatedAt) })),
    planChoices: snapshot.planChoices.map((choice) => ({ ...choice, fieldTimes: {} })),
    activityEvents: [...snapshot.activityEvents]
      .sort(compareActivityEvents)
      .reverse()
      .map((event, order) => ({ ...event, createdAt: clampTime(event.createdAt), order })),
  };
}

function mapMemberIds(snapshot: WorldSnapshot, mapId: IdMapper): WorldSnapshot {
  const mapOptionalId = (id: string | null) => (id === null ? null : mapId(id));
  return {
    ...snapshot,
    members: snapshot.members.map((member) => ({ ...member, userId: mapId(member.userId) })),
    materialLines: snapshot.materialLines.map((line) => ({
      ...line,
      claimedBy: mapOptionalId(line.claimedBy),
      updatedBy: mapId(line.updatedBy),
    })),
    taskLines: snapshot.taskLines.map((task) => ({
      ...task,
      claimedBy: mapOptionalId(task.claimedBy),
      doneBy: mapOptionalId(task.doneBy),
    })),
    stocks: snapshot.stocks.map((stock) => ({ ...stock, updatedBy: mapId(stock.updatedBy) })),
    activityEvents: snapshot.activityEvents.map((event) => ({
      ...event,
      memberId: mapId(event.memberId),
    })),
  };
}

function mapRowIds(snapshot: WorldSnapshot, mapId: IdMapper): WorldSnapshot {
  const worldId = mapId(snapshot.world.id);
  const moveRow = <Row extends { listId: string }>(
    row: Row,
    getId: (listId: string) => string,
  ): Row => {
    const listId = mapId(row.listId);
    return { ...row, id: getId(listId), worldId, listId };
  };
  return {
    world: { ...snapshot.world, id: worldId },
    members: snapshot.members.map((member) => ({
      ...member,
      id: getMemberRowId(worldId, member.userId),
      worldId,
    })),
    lists: snapshot.lists.map((list) => ({ ...list, id: mapId(list.id), worldId })),
    materialLines: snapshot.materialLines.map((line) =>
      moveRow(line, (listId) => getLineId(listId, line.itemId)),
    ),
    taskLines: snapshot.taskLines.map((task) => moveRow(task, () => mapId(task.id))),
    stocks: snapshot.stocks.map((stock) =>
      moveRow(stock, (listId) => getStockId(listId, stock.itemId)),
    ),
    planChoices: snapshot.planChoices.map((choice) => ({
      ...choice,
      id: getPlanChoiceId(worldId, choice.subject),
      worldId,
    })),
    activityEvents: snapshot.activityEvents.map((event) => moveRow(event, () => mapId(event.id))),
  };
}

/**
 * Returns the snapshot as the server stores it on a first share: the local player becomes `ownerId`,
 * and every member row is a former member. The caller adds the owner's member row.
 */
export function convertToSharedSnapshot(
  snapshot: WorldSnapshot,
  ownerId: string,
  now: number,
): WorldSnapshot {
  const world = { ...snapshot.world, ownerId, shared: true };
  const members = snapshot.members.filter((member) => member.userId !== ownerId);
  const mapMemberId = (id: string) => (id === LOCAL_MEMBER_ID ? ownerId : id);
  return resetHistory(mapMemberIds({ ...snapshot, world, members }, mapMemberId), now);
}

/**
 * Returns a local world with fresh ids and the same content. `selfMemberId` becomes the local
 * player, and the other members become former members whose ids match no account.
 */
export function convertToLocalSnapshot(
  snapshot: WorldSnapshot,
  { selfMemberId, createId, now }: { selfMemberId: string; createId: () => string; now: number },
): WorldSnapshot {
  const newIds = new Map([
    [selfMemberId, LOCAL_MEMBER_ID],
    [LOCAL_MEMBER_ID, LOCAL_MEMBER_ID],
  ]);
  const mapId = (id: string) => {
    const newId = newIds.get(id) ?? createId();
    newIds.set(id, newId);
    return newId;
  };
  const world = { ...snapshot.world, ownerId: null, shared: false };
  const members = snapshot.members.filter((member) => member.userId !== selfMemberId);
  return resetHistory(mapRowIds(mapMemberIds({ ...snapshot, world, members }, mapId), mapId), now);
}

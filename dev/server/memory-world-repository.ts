import {
  compareActivityEvents,
  mapTables,
  TABLE_NAMES,
  type HistoryRange,
  type RowByTable,
  type RowSet,
  type TableName,
} from '@village-planner/domain';
import type { RowChange, WorldRepository } from '@village-planner/server/service/store.ts';
import type { MemoryState, MemoryWorld, UndoLog } from './memory-state.ts';

function createMemoryWorld(): MemoryWorld {
  return {
    changesByTable: mapTables(() => new Map<string, RowChange>()),
    opRecords: new Map(),
    tokensByVersion: new Map(),
  };
}

export function listTableRows<Table extends TableName>(
  world: MemoryWorld | undefined,
  table: Table,
): RowByTable[Table][] {
  const changes = world?.changesByTable[table].values() ?? [];
  return Array.from(changes, ({ row }) => row as RowByTable[Table]);
}

function compareOrders(left: { order: number }, right: { order: number }): number {
  return left.order - right.order;
}

export function createMemoryWorldRepository(
  state: MemoryState,
  undoLog: UndoLog,
  worldId: string,
): WorldRepository {
  const getWorld = () => state.worlds.get(worldId) ?? createMemoryWorld();
  const listRows = <Table extends TableName>(table: Table) => listTableRows(getWorld(), table);

  function listEntriesInRanges(ranges: HistoryRange[]) {
    const startTimes = new Map(ranges.map(({ itemId, since }) => [itemId, since]));
    return listRows('counterEntries').filter(
      ({ itemId, at }) => at >= (startTimes.get(itemId) ?? Infinity),
    );
  }

  return {
    worldId,

    readState({ opIds, versions }) {
      const head = state.heads.get(worldId);
      if (!head) return Promise.resolve(undefined);
      const { opRecords, tokensByVersion } = getWorld();
      return Promise.resolve({
        head,
        memberIds: listRows('members')
          .filter((member) => member.leftAt === null)
          .map((member) => member.userId),
        opResults: opIds
          .flatMap((opId) => opRecords.get(opId) ?? [])
          .map(({ actorId, ...result }) => result),
        commits: versions.flatMap((version) => {
          const token = tokensByVersion.get(version);
          return token === undefined ? [] : { version, token };
        }),
      });
    },

    insertHead(head) {
      if (state.heads.has(worldId)) return Promise.resolve(false);
      undoLog.setEntry(state.heads, worldId, head);
      undoLog.setEntry(state.worlds, worldId, createMemoryWorld());
      return Promise.resolve(true);
    },

    saveCommit({ head, changes, opRecords }) {
      const world = getWorld();
      undoLog.setEntry(state.heads, worldId, head);
      undoLog.setEntry(world.tokensByVersion, head.version, head.token);
      for (const record of opRecords) undoLog.setEntry(world.opRecords, record.opId, record);
      for (const change of changes) {
        undoLog.setEntry(world.changesByTable[change.table], change.row.id, change);
      }
      return Promise.resolve();
    },

    fetchRows(ids) {
      const { changesByTable } = getWorld();
      const rows = mapTables((table) =>
        ids[table].flatMap((id) => changesByTable[table].get(id)?.row ?? []),
      );
      return Promise.resolve(rows as RowSet);
    },

    fetchRowsByField(table, field, values, limit) {
      const valueSet = new Set<unknown>(values);
      const rows = listRows(table).filter((row) => valueSet.has(Reflect.get(row, field)));
      return Promise.resolve(rows.slice(0, limit));
    },

    fetchEntriesInRanges: (ranges) => Promise.resolve(listEntriesInRanges(ranges)),

    countEntriesInRanges: (ranges, limit) =>
      Promise.resolve(Math.min(listEntriesInRanges(ranges).length, limit)),

    listChanges(after, limit) {
      const { changesByTable } = getWorld();
      const changes = TABLE_NAMES.flatMap((table) =>
        [...changesByTable[table].values()]
          .filter(({ version }) => version > after[table])
          .sort((left, right) => left.version - right.version),
      );
      return Promise.resolve(changes.slice(0, limit));
    },

    listLists() {
      const lists = listRows('lists').filter((list) => !list.deleted);
      return Promise.resolve(lists.sort(compareOrders));
    },

    listLines(listId) {
      const isListed = (line: { listId: string; removed: boolean }) =>
        line.listId === listId && !line.removed;
      return Promise.resolve({
        materialLines: listRows('materialLines').filter(isListed).sort(compareOrders),
        taskLines: listRows('taskLines').filter(isListed).sort(compareOrders),
      });
    },

    listMemberJobs: (memberId) =>
      Promise.resolve(listRows('jobs').filter((job) => job.memberId === memberId && !job.released)),

    listActivity(before, limit, types) {
      const events = listRows('activityEvents').filter(
        ({ type, undone, createdAt, order }) =>
          !undone &&
          (!types || types.includes(type)) &&
          (createdAt - before.createdAt || order - before.order) < 0,
      );
      return Promise.resolve(events.sort(compareActivityEvents).slice(0, limit));
    },

    listLiveInvites(now) {
      const invites = [...state.invites.values()].filter(
        (invite) => invite.worldId === worldId && !invite.revoked && now < invite.expiresAt,
      );
      return Promise.resolve(invites.sort((left, right) => right.expiresAt - left.expiresAt));
    },

    revokeInvites(codes) {
      for (const code of codes) {
        const invite = state.invites.get(code);
        if (invite?.worldId !== worldId) continue;
        undoLog.setEntry(state.invites, code, { ...invite, revoked: true });
      }
      return Promise.resolve();
    },

    deleteAllRows() {
      undoLog.deleteEntry(state.heads, worldId);
      undoLog.deleteEntry(state.worlds, worldId);
      undoLog.deleteEntries(state.invites, (invite) => invite.worldId === worldId);
      return Promise.resolve();
    },
  };
}

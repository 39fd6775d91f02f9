import { mapTables, TABLE_NAMES } from '@village-planner/domain';
import type { CounterEntry, HistoryRange, RowByTable, RowSet } from '@village-planner/domain';
import { sql } from 'kysely';
import type {
  RowChange,
  StateRequest,
  TransactionMode,
  WorldHead,
  WorldRepository,
  WorldState,
} from '../service/store.ts';
import {
  getWorldIdColumn,
  insertCommit,
  ROW_COLUMNS,
  selectChanges,
  selectChangesAfter,
  selectChangesByField,
  selectChangesByIds,
} from './row-sql.ts';
import type { Database } from './schema.ts';

function selectState(worldId: string, { opIds, versions }: StateRequest) {
  return sql<WorldHead & Omit<WorldState, 'head'>>`
    select seq, clock, version, token, "uploadId",
      to_json(array(
        select "userId" from members where "worldId" = ${worldId} and "leftAt" is null
      )) as "memberIds",
      to_json(array(
        select found from unnest(${opIds}::uuid[]) "requestedId", lateral (
          select "opId", at, seq, outcome from ops
          where "worldId" = ${worldId} and "opId" = "requestedId" limit 1
        ) found
      )) as "opResults",
      to_json(array(
        select found from unnest(${versions}::bigint[]) "requestedVersion", lateral (
          select version, token from commits
          where "worldId" = ${worldId} and version = "requestedVersion" limit 1
        ) found
      )) as commits
    from "worldHeads" where "worldId" = ${worldId}`;
}

function selectEntriesInRanges(worldId: string, ranges: HistoryRange[]) {
  const clauses = sql`"itemId" = ranges."itemId" and at >= ranges.since order by at`;
  return sql<{ row: CounterEntry }>`
    select "row"
    from json_to_recordset(${JSON.stringify(ranges)}) ranges ("itemId" text, since bigint),
      lateral ${selectChanges(worldId, 'counterEntries', clauses)} entries`;
}

export function createWorldRepository(
  database: Database,
  mode: TransactionMode,
  worldId: string,
): WorldRepository {
  return {
    worldId,

    async readState(request) {
      // The lock is a separate statement, so that the read sees the previous holder's commit.
      if (mode === 'write') {
        await sql`select from "worldHeads" where "worldId" = ${worldId} for update`.execute(
          database,
        );
      }
      const [row] = (await selectState(worldId, request).execute(database)).rows;
      if (!row) return undefined;
      const { memberIds, opResults, commits, ...head } = row;
      return { head, memberIds, opResults, commits };
    },

    async insertHead(head) {
      const { numInsertedOrUpdatedRows } = await database
        .insertInto('worldHeads')
        .values({ ...head, worldId })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
      return numInsertedOrUpdatedRows === 1n;
    },

    async saveCommit(commit) {
      await insertCommit(worldId, commit).execute(database);
    },

    async fetchRows(ids) {
      if (TABLE_NAMES.every((table) => ids[table].length === 0)) return {};
      const { rows: changes } = await selectChangesByIds(worldId, ids).execute(database);
      const rows = mapTables<RowChange['row'][]>(() => []);
      for (const { table, row } of changes) rows[table].push(row);
      return rows as RowSet;
    },

    async fetchRowsByField(table, field, values, limit) {
      const query = selectChangesByField(worldId, table, field, values, limit);
      const { rows: changes } = await query.execute(database);
      return changes.map(({ row }) => row as RowByTable[typeof table]);
    },

    async fetchEntriesInRanges(ranges) {
      const { rows } = await selectEntriesInRanges(worldId, ranges).execute(database);
      return rows.map(({ row }) => row);
    },

    async countEntriesInRanges(ranges, limit) {
      const { count } = await database
        .selectFrom(sql`(${selectEntriesInRanges(worldId, ranges)} limit ${limit})`.as('entries'))
        .select(database.fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow();
      return count;
    },

    async listChanges(after, limit) {
      return (await selectChangesAfter(worldId, after, limit).execute(database)).rows;
    },

    listLists: () =>
      database
        .selectFrom('lists')
        .select(ROW_COLUMNS.lists)
        .where((expression) => expression.and({ worldId, deleted: false }))
        .orderBy('order')
        .execute(),

    listLines: async (listId) => ({
      materialLines: await database
        .selectFrom('materialLines')
        .select(ROW_COLUMNS.materialLines)
        .where((expression) => expression.and({ worldId, listId, removed: false }))
        .orderBy('order')
        .execute(),
      taskLines: await database
        .selectFrom('taskLines')
        .select(ROW_COLUMNS.taskLines)
        .where((expression) => expression.and({ worldId, listId, removed: false }))
        .orderBy('order')
        .execute(),
    }),

    listMemberJobs: (memberId) =>
      database
        .selectFrom('jobs')
        .select(ROW_COLUMNS.jobs)
        .where((expression) => expression.and({ worldId, memberId, released: false }))
        .execute(),

    listActivity({ createdAt, order }, limit, types) {
      const query = database
        .selectFrom('activityEvents')
        .select(ROW_COLUMNS.activityEvents)
        .where('worldId', '=', worldId)
        // A parameter would not match the predicate of the partial index.
        .where('undone', '=', sql.lit(false))
        .where(sql<boolean>`("createdAt", "order") < (${createdAt}, ${order})`)
        .orderBy('createdAt', 'desc')
        .orderBy('order', 'desc')
        .limit(limit);
      return (types ? query.where('type', 'in', types) : query).execute();
    },

    listLiveInvites: (now) =>
      database
        .selectFrom('invites')
        .selectAll()
        .where((expression) => expression.and({ worldId, revoked: false }))
        .where('expiresAt', '>', now)
        .orderBy('expiresAt', 'desc')
        .execute(),

    async revokeInvites(codes) {
      await database
        .updateTable('invites')
        .set({ revoked: true })
        .where('worldId', '=', worldId)
        .where('code', '=', sql<string>`any(${codes})`)
        .execute();
    },

    async deleteAllRows() {
      for (const table of [...TABLE_NAMES, 'invites', 'ops', 'commits', 'worldHeads'] as const) {
        await database.deleteFrom(table).where(getWorldIdColumn(table), '=', worldId).execute();
      }
    },
  };
}

import { mapTables, TABLE_NAMES } from '@village-planner/domain';
import type { RowByTable, RowSet, TableName } from '@village-planner/domain';
import type { Invite } from '@village-planner/domain/wire';
import type { RowChange, WorldHead, WorldRepository, WorldState } from '../service/store.ts';
import type { TransactionConnection } from './connection.ts';
import {
  getFetchRowsSql,
  getSaveCommitSql,
  getWorldIdColumn,
  LIST_CHANGES,
  SELECT_ROWS,
} from './row-sql.ts';

const LOCK_WORLD = 'select from "worldHeads" where "worldId" = $1 for update';

const READ_STATE = `
  select seq, clock, version, token, "uploadId",
    to_json(array(
      select "userId" from members where "worldId" = $1 and "leftAt" is null
    )) as "memberIds",
    to_json(array(
      select op from unnest($2::uuid[]) "requestedId", lateral (
        select "opId", at, seq, outcome from ops
        where "worldId" = $1 and "opId" = "requestedId" limit 1
      ) op
    )) as "opResults",
    to_json(array(
      select found from unnest($3::bigint[]) "requestedVersion", lateral (
        select version, token from commits
        where "worldId" = $1 and version = "requestedVersion" limit 1
      ) found
    )) as commits
  from "worldHeads" where "worldId" = $1`;

export function createWorldRepository(
  { mode, runQuery, enqueueWrite }: TransactionConnection,
  worldId: string,
): WorldRepository {
  async function selectRows<Table extends TableName>(
    table: Table,
    clauses: string,
    values: unknown[] = [],
  ): Promise<RowByTable[Table][]> {
    const text = `${SELECT_ROWS[table]} and ${clauses}`;
    const changes = await runQuery<{ row: RowByTable[Table] }>(text, [worldId, ...values]);
    return changes.map(({ row }) => row);
  }

  return {
    worldId,

    async readState({ opIds, versions }) {
      // The lock is a separate statement, so that the read sees the previous holder's commit.
      const [, [row]] = await Promise.all([
        mode === 'write' ? runQuery(LOCK_WORLD, [worldId]) : Promise.resolve(),
        runQuery<WorldHead & Omit<WorldState, 'head'>>(READ_STATE, [worldId, opIds, versions]),
      ]);
      if (!row) return undefined;
      const { memberIds, opResults, commits, ...head } = row;
      return { head, memberIds, opResults, commits };
    },

    async insertHead({ seq, clock, version, token, uploadId }) {
      const insertedRows = await runQuery(
        `insert into "worldHeads" ("worldId", seq, clock, version, token, "uploadId")
         values ($1, $2, $3, $4, $5, $6) on conflict do nothing returning "worldId"`,
        [worldId, seq, clock, version, token, uploadId],
      );
      return insertedRows.length > 0;
    },

    saveCommit({ head: { seq, clock, version, token }, changes, opRecords }) {
      const changesByTable = Map.groupBy(changes, (change) => change.table);
      const tableValues = Array.from(changesByTable.values(), (tableChanges) =>
        JSON.stringify(tableChanges.map((change) => ({ ...change.row, version: change.version }))),
      );
      const commitValues = [worldId, seq, clock, version, token, JSON.stringify(opRecords)];
      enqueueWrite(getSaveCommitSql([...changesByTable.keys()]), [...commitValues, ...tableValues]);
      return Promise.resolve();
    },

    async fetchRows(ids) {
      const tables = TABLE_NAMES.filter((table) => ids[table].length > 0);
      if (tables.length === 0) return {};
      const values = [worldId, ...tables.map((table) => ids[table])];
      const changes = await runQuery<RowChange>(getFetchRowsSql(tables), values);
      const rows = mapTables<RowChange['row'][]>(() => []);
      for (const { table, row } of changes) rows[table].push(row);
      return rows as RowSet;
    },

    async fetchEntriesOfOps(opIds) {
      const changes = await runQuery<{ row: RowByTable['counterEntries'] }>(
        // An entry's id is `${opId}:${index}`, and ";" follows ":", so this scans the primary key.
        `select found."row" from unnest($2::text[]) "requestedId", lateral (
           ${SELECT_ROWS.counterEntries}
           and id > "requestedId" || ':' and id < "requestedId" || ';' order by id
         ) found`,
        [worldId, opIds],
      );
      return changes.map(({ row }) => row);
    },

    async fetchEntriesInRanges(ranges) {
      const changes = await runQuery<{ row: RowByTable['counterEntries'] }>(
        `select found."row" from unnest($2::uuid[], $3::bigint[]) ranges ("requestedId", since),
           lateral (
             ${SELECT_ROWS.counterEntries} and "counterId" = "requestedId" and at >= since order by at
           ) found`,
        [worldId, ranges.map((range) => range.counterId), ranges.map((range) => range.since)],
      );
      return changes.map(({ row }) => row);
    },

    listChanges: (after, limit) =>
      runQuery<RowChange>(LIST_CHANGES, [
        worldId,
        limit,
        ...TABLE_NAMES.map((table) => after[table]),
      ]),

    listLists: () => selectRows('lists', 'not deleted order by "order"'),

    async listLines(listId) {
      const clauses = '"listId" = $2 and not removed order by "order"';
      const [materialLines, taskLines] = await Promise.all([
        selectRows('materialLines', clauses, [listId]),
        selectRows('taskLines', clauses, [listId]),
      ]);
      return { materialLines, taskLines };
    },

    listActivity: (before, limit) =>
      selectRows(
        'activityEvents',
        `not undone and ("createdAt", "order") < ($2, $3)
         order by "createdAt" desc, "order" desc limit $4`,
        [before.createdAt, before.order, limit],
      ),

    listLiveInvites: (now) =>
      runQuery<Invite>(
        `select code, "worldId", "createdBy", "expiresAt", revoked from invites
         where "worldId" = $1 and not revoked and "expiresAt" > $2 order by "expiresAt" desc`,
        [worldId, now],
      ),

    async revokeInvites(codes) {
      const text = 'update invites set revoked = true where "worldId" = $1 and code = any($2)';
      await runQuery(text, [worldId, codes]);
    },

    async deleteAllRows() {
      for (const table of [...TABLE_NAMES, 'invites', 'ops', 'commits', 'worldHeads']) {
        await runQuery(`delete from "${table}" where ${getWorldIdColumn(table)} = $1`, [worldId]);
      }
    },
  };
}

import type { AppSchema, RawRecord } from '@nozbe/watermelondb';
import encodeQueryExport from '@nozbe/watermelondb/adapters/sqlite/encodeQuery/index.js';
import type { BatchOperation, DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { Subject, type Observable } from 'rxjs';
import { executeTransaction, type SqlConnection, type SqlRow } from './sql-connection.ts';
import { encodeChanges } from './statements.ts';

const encodeQuery = 'default' in encodeQueryExport ? encodeQueryExport.default : encodeQueryExport;

function rejectUnsupported(methodName: string, callback: ResultCallback<never>): void {
  callback({ error: new Error(`The SQLite adapter does not support ${methodName}.`) });
}

/**
 * Encodes a table's operations together. WatermelonDB's `encodeBatch` needs one call into SQLite per
 * record, and rebuilds every index for a batch of 1,000 records. The app marks no record as deleted.
 */
function encodeOperations(operations: BatchOperation[]): string[] {
  const changesByTable = new Map<string, { rows: SqlRow[]; deletedIds: string[] }>();
  for (const [, table, rawOrId] of operations) {
    const changes = changesByTable.get(table) ?? { rows: [], deletedIds: [] };
    changesByTable.set(table, changes);
    if (typeof rawOrId === 'string') changes.deletedIds.push(rawOrId);
    else changes.rows.push(rawOrId);
  }
  return [...changesByTable].flatMap(([table, { rows, deletedIds }]) =>
    encodeChanges(table, rows, deletedIds),
  );
}

interface QueryFailure {
  /** The `description` of the query. */
  description: object;
  error: unknown;
}

export interface SqliteAdapter extends DatabaseAdapter, Pick<SqlConnection, 'selectRows'> {
  /** WatermelonDB only logs the failure of an observed query, and never emits. */
  queryFailures: Observable<QueryFailure>;
  /** Whether WatermelonDB holds the record in memory. */
  isCached(table: string, id: string): boolean;
  /** Runs `statements` in the transaction of the next batch, before that batch's operations. */
  addToNextBatch(statements: string[]): void;
}

/** WatermelonDB's `DatabaseAdapter` over a migrated SQLite connection. */
export function createSqliteAdapter(connection: SqlConnection, schema: AppSchema): SqliteAdapter {
  // WatermelonDB expects only the id of a record that it has already received.
  const cachedRecordKeys = new Set<string>();
  const queryFailures = new Subject<QueryFailure>();
  let addedStatements: string[] = [];
  let queueTail: Promise<unknown> = Promise.resolve();

  /** Serializes calls, so that none runs inside another's transaction. */
  function enqueueAction<Value>(action: () => Promise<Value>): Promise<Value> {
    const result = queueTail.then(action);
    queueTail = result.catch(() => undefined);
    return result;
  }

  function enqueueCall<Value>(callback: ResultCallback<Value>, action: () => Promise<Value>): void {
    enqueueAction(action).then(
      (value) => callback({ value }),
      (error: Error) => callback({ error }),
    );
  }

  function toCachedResult(table: string, row: SqlRow): string | RawRecord {
    const raw = row as RawRecord;
    const key = `${table}/${raw.id}`;
    if (cachedRecordKeys.has(key)) return raw.id;
    cachedRecordKeys.add(key);
    return raw;
  }

  return {
    schema,
    dbName: 'village-planner',
    queryFailures,
    isCached: (table, id) => cachedRecordKeys.has(`${table}/${id}`),
    selectRows: (sql, parameters) => enqueueAction(() => connection.selectRows(sql, parameters)),
    find: (table, id, callback) =>
      enqueueCall(callback, async () => {
        const [row] = await connection.selectRows(`select * from "${table}" where id = ?`, [id]);
        return row && toCachedResult(table, row);
      }),
    query: (query, callback) =>
      enqueueCall(callback, async () => {
        try {
          const rows = await connection.selectRows(...encodeQuery(query));
          return rows.map((row) => toCachedResult(query.table, row));
        } catch (error) {
          queryFailures.next({ description: query.description, error });
          throw error;
        }
      }),
    queryIds: (query, callback) =>
      enqueueCall(callback, async () => {
        const rows = await connection.selectRows(...encodeQuery(query));
        return rows.map((row) => row.id as string);
      }),
    unsafeQueryRaw: (query, callback) =>
      enqueueCall(callback, () => connection.selectRows(...encodeQuery(query))),
    count: (query, callback) =>
      enqueueCall(callback, async () => {
        const [row] = await connection.selectRows(...encodeQuery(query, true));
        return Number(row?.count);
      }),
    addToNextBatch(statements) {
      addedStatements = statements;
    },
    batch(operations, callback) {
      const script = [...addedStatements, ...encodeOperations(operations)].join(';');
      addedStatements = [];
      enqueueCall(callback, async () => {
        await executeTransaction(connection, script);
        for (const [, table, rawOrId] of operations) {
          if (typeof rawOrId === 'string') cachedRecordKeys.delete(`${table}/${rawOrId}`);
          else cachedRecordKeys.add(`${table}/${rawOrId.id}`);
        }
      });
    },

    // The app never resets the database, keeps its settings in a table and has its own sync protocol.
    unsafeResetDatabase: (callback) => rejectUnsupported('unsafeResetDatabase', callback),
    unsafeExecute: (_work, callback) => rejectUnsupported('unsafeExecute', callback),
    getLocal: (_key, callback) => rejectUnsupported('getLocal', callback),
    setLocal: (_key, _value, callback) => rejectUnsupported('setLocal', callback),
    removeLocal: (_key, callback) => rejectUnsupported('removeLocal', callback),
    getDeletedRecords: (_table, callback) => rejectUnsupported('getDeletedRecords', callback),
    destroyDeletedRecords: (_table, _ids, callback) =>
      rejectUnsupported('destroyDeletedRecords', callback),
    provideSyncJson: (_id, _json, callback) => rejectUnsupported('provideSyncJson', callback),
    unsafeLoadFromSync: (_id, callback) => rejectUnsupported('unsafeLoadFromSync', callback),
  };
}

import type { AppSchema, RawRecord } from '@nozbe/watermelondb';
import encodeQueryExport from '@nozbe/watermelondb/adapters/sqlite/encodeQuery/index.js';
import type { BatchOperation, DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { encodeBatchScript } from './batch-script.ts';
import { executeTransaction, type SqlConnection, type SqlRow } from './sql-connection.ts';

const encodeQuery = 'default' in encodeQueryExport ? encodeQueryExport.default : encodeQueryExport;

function rejectUnsupported(methodName: string, callback: ResultCallback<never>): void {
  callback({ error: new Error(`The SQLite adapter does not support ${methodName}.`) });
}

export interface SqliteAdapter extends DatabaseAdapter {
  /** Stores `operations` atomically with the next batch. WatermelonDB does not learn of them. */
  addToNextBatch(operations: BatchOperation[]): void;
}

/** WatermelonDB's `DatabaseAdapter` over a migrated SQLite connection. */
export function createSqliteAdapter(connection: SqlConnection, schema: AppSchema): SqliteAdapter {
  // WatermelonDB expects only the id of a record that it has already received.
  const cachedRecordKeys = new Set<string>();
  let addedOperations: BatchOperation[] = [];
  let queueTail: Promise<unknown> = Promise.resolve();

  /** Serializes calls, so that none runs inside another's transaction. */
  function enqueueCall<Value>(callback: ResultCallback<Value>, action: () => Promise<Value>): void {
    const result = queueTail.then(action).then(
      (value) => ({ value }),
      (error: Error) => ({ error }),
    );
    queueTail = result;
    void result.then(callback);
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
    find: (table, id, callback) =>
      enqueueCall(callback, async () => {
        const [row] = await connection.selectRows(`select * from "${table}" where id = ?`, [id]);
        return row && toCachedResult(table, row);
      }),
    query: (query, callback) =>
      enqueueCall(callback, async () => {
        const rows = await connection.selectRows(...encodeQuery(query));
        return rows.map((row) => toCachedResult(query.table, row));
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
    addToNextBatch(operations) {
      addedOperations = operations;
    },
    batch(operations, callback) {
      const allOperations = [...operations, ...addedOperations];
      addedOperations = [];
      enqueueCall(callback, async () => {
        await executeTransaction(connection, encodeBatchScript(schema, allOperations));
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

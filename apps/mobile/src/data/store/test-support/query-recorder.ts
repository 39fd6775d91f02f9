import { createNodeSqlConnection } from './node-sql-connection.ts';

/** A connection that records the plan and the row count of each read of `activityEvents`. */
export function createQueryRecorder() {
  const connection = createNodeSqlConnection();
  const reads = [];
  async function selectRows(sql, parameters) {
    const rows = await connection.selectRows(sql, parameters);
    if (sql.includes('activityEvents')) {
      const steps = await connection.selectRows(`explain query plan ${sql}`, parameters);
      reads.push({ rowCount: rows.length, plan: steps.map(({ detail }) => detail).join('; ') });
    }
    return rows;
  }
  /** Returns the reads since the last call. */
  const takeReads = () => reads.splice(0);
  return { connection: { ...connection, selectRows }, takeReads };
}

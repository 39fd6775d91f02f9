import { Subject } from 'rxjs';
import { encodeRow } from './columns.ts';
import type { SqlRow, SqlValue } from './sql-connection.ts';
import {
  listConditions,
  SqlTable,
  type PreparedChanges,
  type RowChanges,
  type RowFilter,
} from './sql-table.ts';
import { encodeChanges } from './statements.ts';

function encodeFilter(filter: object): [whereClause: string, parameters: SqlValue[]] {
  const conditions = listConditions(filter);
  const terms = conditions.map(([column, value]) =>
    Array.isArray(value) ? `"${column}" in (select value from json_each(?))` : `"${column}" is ?`,
  );
  return [
    `where ${terms.join(' and ') || 'true'}`,
    conditions.map(([, value]) => (Array.isArray(value) ? JSON.stringify(value) : value)),
  ];
}

/** A plain SQL table, written in the transaction of WatermelonDB's batch. It keeps no row in memory. */
export class HistoryTable<Row extends { id: string }> extends SqlTable<Row> {
  readonly changes = new Subject<RowChanges<Row>>();

  /** `clauses` is SQL that follows the filter's conditions, such as `order by at limit 10`. */
  fetchRows(
    filter: RowFilter<Row> = {},
    clauses = '',
    parameters: SqlValue[] = [],
  ): Promise<Row[]> {
    const [whereClause, filterParameters] = encodeFilter(filter);
    return this.selectRows(`${whereClause} ${clauses}`, [...filterParameters, ...parameters]);
  }

  async fetchRowsById(ids: readonly string[]): Promise<Row[]> {
    return ids.length === 0 ? [] : this.selectRows(...encodeFilter({ id: ids }));
  }

  async fetchCount(filter: RowFilter<Row>): Promise<number> {
    const [whereClause, parameters] = encodeFilter(filter);
    const sql = `select count(*) as count from "${this.layout.table}" ${whereClause}`;
    const [result] = await this.adapter.selectRows(sql, parameters);
    return Number(result?.count);
  }

  loadChanges(changes: RowChanges<Row>): Promise<() => PreparedChanges> {
    const rows: SqlRow[] = [];
    const deletedIds: string[] = [];
    for (const [id, row] of changes) {
      if (row) rows.push(encodeRow(this.layout, row));
      else deletedIds.push(id);
    }
    return Promise.resolve(() => ({
      statements: encodeChanges(this.layout.table, rows, deletedIds),
      onCommitted: () => this.changes.next(changes),
    }));
  }
}

import type {
  ActivityEvent,
  CounterEntry,
  List,
  MaterialLine,
  Member,
  PlanChoice,
  Stock,
  TaskLine,
  World,
} from './schemas.ts';

export interface RowByTable {
  worlds: World;
  members: Member;
  lists: List;
  materialLines: MaterialLine;
  taskLines: TaskLine;
  stocks: Stock;
  planChoices: PlanChoice;
  counterEntries: CounterEntry;
  activityEvents: ActivityEvent;
}

export type TableName = keyof RowByTable;
export type RowSet = { [Table in TableName]: RowByTable[Table][] };

/** Returns an object with the result of `createValue` for each table. */
export function mapTables<Value>(
  createValue: (table: TableName) => Value,
): Record<TableName, Value> {
  return {
    worlds: createValue('worlds'),
    members: createValue('members'),
    lists: createValue('lists'),
    materialLines: createValue('materialLines'),
    taskLines: createValue('taskLines'),
    stocks: createValue('stocks'),
    planChoices: createValue('planChoices'),
    counterEntries: createValue('counterEntries'),
    activityEvents: createValue('activityEvents'),
  };
}

/** Parents before children, current state before history. */
export const TABLE_NAMES: readonly TableName[] = Object.values(mapTables((table) => table));

export function createRowSet(): RowSet {
  return mapTables<never[]>(() => []);
}

import type { ActivityEvent } from './event-schema.ts';
import type { CounterEntry, FieldEdit } from './history-schemas.ts';
import type {
  Job,
  List,
  MaterialLine,
  Member,
  PlanChoice,
  StorageItem,
  TaskLine,
  World,
} from './schemas.ts';

export interface RowByTable {
  worlds: World;
  members: Member;
  lists: List;
  materialLines: MaterialLine;
  taskLines: TaskLine;
  storageItems: StorageItem;
  jobs: Job;
  planChoices: PlanChoice;
  counterEntries: CounterEntry;
  fieldEdits: FieldEdit;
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
    storageItems: createValue('storageItems'),
    jobs: createValue('jobs'),
    planChoices: createValue('planChoices'),
    counterEntries: createValue('counterEntries'),
    fieldEdits: createValue('fieldEdits'),
    activityEvents: createValue('activityEvents'),
  };
}

/** Parents before children, current state before history. */
export const TABLE_NAMES: readonly TableName[] = Object.values(mapTables((table) => table));

export function createRowSet(): RowSet {
  return mapTables<never[]>(() => []);
}

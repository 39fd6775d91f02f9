import type { ActivityEvent } from '../rows/event-schema.ts';
import type { CounterEntry } from '../rows/history-schemas.ts';
import type {
  List,
  MaterialLine,
  Member,
  PlanChoice,
  StorageItem,
  TaskLine,
  World,
} from '../rows/schemas.ts';

// Rows as version 1 of the device database, the server database and the backup file holds them.

interface Claim {
  claimedBy: string | null;
}

export type MaterialLineV1 = Omit<MaterialLine, 'discardedHave'> & Claim;
export type TaskLineV1 = Omit<TaskLine, 'doneEventId'> & Claim;
/** One list's stock of an item. */
export type StockV1 = Omit<StorageItem, 'note' | 'fieldTimes'> & { listId: string };

export type ActivityEventV1 = Omit<
  ActivityEvent,
  'taskId' | 'gathered' | 'crafted' | 'details' | 'changeId' | 'changeKind' | 'restored'
>;

export interface CounterEntryV1 extends Pick<
  CounterEntry,
  'id' | 'worldId' | 'opId' | 'memberId' | 'at' | 'seq' | 'undone'
> {
  listId: string;
  counterId: string;
  counterTable: 'materialLines' | 'stocks';
  action: 'add' | 'put' | 'setTarget' | 'remove' | 'adjust' | 'setHave';
  amount: number;
  initialHave: number;
  targetBefore: number;
  haveBefore: number;
  removedBefore: boolean;
}

/** A world without its long history. */
export interface WorldStateV1 {
  world: Omit<World, 'storageItemCount' | 'choiceCount' | 'jobCount'>;
  members: Member[];
  lists: Omit<List, 'note' | 'coordinates' | 'openLineCount' | 'archived'>[];
  materialLines: MaterialLineV1[];
  taskLines: TaskLineV1[];
  stocks: StockV1[];
  planChoices: PlanChoice[];
  /** The events of type `taskDone`. */
  taskEvents: ActivityEventV1[];
}

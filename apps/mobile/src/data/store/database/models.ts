import { Model } from '@nozbe/watermelondb';
import type {
  Job,
  List,
  MaterialLine,
  Member,
  PlanChoice,
  StorageItem,
  TaskLine,
  World,
} from '@village-planner/domain';
import { decodeRow, type Columns, type TableLayout } from './columns.ts';
import type { DetachNotice, Favorite, ListTotalsRow, OpClock, Replica, Setting } from './rows.ts';

export class RowModel<Row> extends Model {
  static columns: TableLayout['columns'] = {};
  static indexes: TableLayout['indexes'] = [];

  /** The committed values as an immutable object, which the reducer and React both need. */
  row = decodeRow<Row>(this.constructor as typeof RowModel, this._raw);
}

class WorldModel extends RowModel<World> {
  static override table = 'worlds';
  static override columns: Columns<World> = {
    name: 'string',
    icon: 'string',
    theme: 'string',
    enabledPacks: 'json',
    gameVersion: 'string',
    preferStonecutter: 'boolean',
    ownerId: 'string?',
    shared: 'boolean',
    listCount: 'number',
    storageItemCount: 'number',
    choiceCount: 'number',
    jobCount: 'number',
    nextOrder: 'number',
    createdAt: 'number',
    updatedAt: 'number',
    deleted: 'boolean',
    fieldTimes: 'json',
  };
}

class MemberModel extends RowModel<Member> {
  static override table = 'members';
  static override indexes = ['(worldId)'];
  static override columns: Columns<Member> = {
    worldId: 'string',
    userId: 'string',
    displayName: 'string',
    role: 'string',
    joinedAt: 'number',
    leftAt: 'number?',
  };
}

class ListModel extends RowModel<List> {
  static override table = 'lists';
  static override indexes = ['(worldId)'];
  static override columns: Columns<List> = {
    worldId: 'string',
    kind: 'string',
    name: 'string',
    note: 'string',
    coordinates: 'string',
    order: 'number',
    lineCount: 'number',
    openLineCount: 'number',
    nextOrder: 'number',
    updatedAt: 'number',
    archived: 'boolean',
    deleted: 'boolean',
    fieldTimes: 'json',
  };
}

class MaterialLineModel extends RowModel<MaterialLine> {
  static override table = 'materialLines';
  static override indexes = ['(worldId, itemId, removed)', '(listId, "order")'];
  static override columns: Columns<MaterialLine> = {
    worldId: 'string',
    listId: 'string',
    itemId: 'string',
    target: 'number',
    have: 'number',
    discardedHave: 'number',
    removed: 'boolean',
    order: 'number',
    note: 'string',
    updatedAt: 'number',
    updatedBy: 'string',
    fieldTimes: 'json',
  };
}

class TaskLineModel extends RowModel<TaskLine> {
  static override table = 'taskLines';
  static override indexes = ['(worldId)', '(listId)'];
  static override columns: Columns<TaskLine> = {
    worldId: 'string',
    listId: 'string',
    title: 'string',
    done: 'boolean',
    doneBy: 'string?',
    doneAt: 'number?',
    doneEventId: 'string?',
    removed: 'boolean',
    order: 'number',
    note: 'string',
    fieldTimes: 'json',
  };
}

class StorageItemModel extends RowModel<StorageItem> {
  static override table = 'storageItems';
  static override indexes = ['(worldId)'];
  static override columns: Columns<StorageItem> = {
    worldId: 'string',
    itemId: 'string',
    have: 'number',
    note: 'string',
    updatedAt: 'number',
    updatedBy: 'string',
    fieldTimes: 'json',
  };
}

class JobModel extends RowModel<Job> {
  static override table = 'jobs';
  static override indexes = ['(worldId, subjectId)'];
  static override columns: Columns<Job> = {
    worldId: 'string',
    listId: 'string?',
    itemId: 'string?',
    taskId: 'string?',
    subjectId: 'string',
    memberId: 'string',
    amount: 'number?',
    assignedBy: 'string',
    assignedAt: 'number',
    released: 'boolean',
    fieldTimes: 'json',
  };
}

class PlanChoiceModel extends RowModel<PlanChoice> {
  static override table = 'planChoices';
  static override indexes = ['(worldId)'];
  static override columns: Columns<PlanChoice> = {
    worldId: 'string',
    subject: 'string',
    choice: 'string?',
    fieldTimes: 'json',
  };
}

class ListTotalsModel extends RowModel<ListTotalsRow> {
  static override table = 'listTotals';
  static override indexes = ['(worldId)'];
  static override columns: Columns<ListTotalsRow> = {
    worldId: 'string',
    target: 'number',
    have: 'number',
    materialCount: 'number',
    completeMaterialCount: 'number',
    taskCount: 'number',
    doneTaskCount: 'number',
  };
}

class OpClockModel extends RowModel<OpClock> {
  static override table = 'opClocks';
  static override columns: Columns<OpClock> = { seq: 'number', at: 'number' };
}

class ReplicaModel extends RowModel<Replica> {
  static override table = 'replicas';
  static override columns: Columns<Replica> = {
    accountId: 'string',
    uploadId: 'string?',
    isDownloading: 'boolean',
    cursor: 'string?',
    serverOffset: 'number',
    worldClock: 'number',
  };
}

class DetachNoticeModel extends RowModel<DetachNotice> {
  static override table = 'detachNotices';
  static override columns: Columns<DetachNotice> = { worldId: 'string', reason: 'string' };
}

class FavoriteModel extends RowModel<Favorite> {
  static override table = 'favorites';
  static override columns: Columns<Favorite> = { addedAt: 'number' };
}

class SettingModel extends RowModel<Setting> {
  static override table = 'settings';
  static override indexes = ['(worldId)'];
  static override columns: Columns<Setting> = { worldId: 'string?', name: 'string', value: 'json' };
}

export const MODEL_CLASSES = {
  worlds: WorldModel,
  members: MemberModel,
  lists: ListModel,
  materialLines: MaterialLineModel,
  taskLines: TaskLineModel,
  storageItems: StorageItemModel,
  jobs: JobModel,
  planChoices: PlanChoiceModel,
  listTotals: ListTotalsModel,
  opClocks: OpClockModel,
  replicas: ReplicaModel,
  detachNotices: DetachNoticeModel,
  favorites: FavoriteModel,
  settings: SettingModel,
};

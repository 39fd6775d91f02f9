import type { Craft, OpInput } from '../ops/schemas.ts';
import {
  getJobSubjectId,
  getLineId,
  getMemberRowId,
  getPlanChoiceId,
  getStorageId,
} from '../rows/ids.ts';
import type { RowIds } from './row-source.ts';

/** What an op's arguments name. */
export interface ReadSet {
  rowIds?: Partial<RowIds>;
  /** Items whose lines, Storage and history the op reads. */
  itemIds?: string[];
  /** Subjects whose jobs the op reads. */
  subjectIds?: string[];
}

export function getOpListId({ args }: OpInput): string | undefined {
  return 'listId' in args && typeof args.listId === 'string' ? args.listId : undefined;
}

function listItemIds({ itemId, craft }: { itemId: string; craft?: Craft }): string[] {
  return [itemId, ...(craft?.changes.map((change) => change.itemId) ?? [])];
}

/** For an op that may start the lines afresh, or hand their jobs on. */
function getLinesReadSet(lines: { listId: string; itemId: string }[]): ReadSet {
  return {
    rowIds: { lists: lines.map(({ listId }) => listId) },
    itemIds: lines.map(({ itemId }) => itemId),
    subjectIds: lines.map(({ listId, itemId }) => getLineId(listId, itemId)),
  };
}

export function getReadSet(worldId: string, { kind, args }: OpInput): ReadSet {
  switch (kind) {
    case 'world.create':
    case 'world.update':
    case 'world.delete':
      return {};
    case 'list.create':
    case 'list.update':
    case 'list.delete':
      return { rowIds: { lists: [args.listId] } };
    case 'line.add':
    case 'line.put':
      return getLinesReadSet([args]);
    case 'line.replace':
      return getLinesReadSet([args, { listId: args.listId, itemId: args.newItemId }]);
    case 'line.move':
      return getLinesReadSet([args, { listId: args.newListId, itemId: args.itemId }]);
    case 'line.collect':
    case 'line.setHave':
    case 'storage.collect':
    case 'storage.adjust':
      return { itemIds: listItemIds(args) };
    case 'line.setTarget':
    case 'line.take':
    case 'line.storeSurplus':
    case 'line.remove':
    case 'storage.setHave':
      return { itemIds: [args.itemId] };
    case 'line.update':
      return {
        rowIds: { lists: [args.listId], materialLines: [getLineId(args.listId, args.itemId)] },
      };
    case 'storage.update':
      return { rowIds: { storageItems: [getStorageId(worldId, args.itemId)] } };
    case 'task.create':
    case 'task.update':
      return { rowIds: { lists: [args.listId], taskLines: [args.taskId] } };
    case 'job.assign': {
      const subjectIds = [getJobSubjectId(worldId, args)];
      const rowIds = {
        members: [getMemberRowId(worldId, args.memberId)],
        lists: args.listId === null ? [] : [args.listId],
        [args.taskId === null ? 'materialLines' : 'taskLines']: subjectIds,
      };
      return { rowIds, subjectIds };
    }
    case 'job.release':
      return { subjectIds: [getJobSubjectId(worldId, args)] };
    case 'plan.choose':
      return { rowIds: { planChoices: [getPlanChoiceId(worldId, args.subject)] } };
    // `loadWorkingSet` follows these to the rows of the earlier op.
    case 'restore':
    case 'undo':
      return {};
  }
}

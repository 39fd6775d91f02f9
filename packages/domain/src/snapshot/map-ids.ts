import type { ActivityEvent } from '../rows/event-schema.ts';
import {
  getJobSubjectId,
  getLineId,
  getListFinishedEventId,
  getMemberRowId,
  getPlanChoiceId,
  getStorageId,
} from '../rows/ids.ts';
import type { WorldSnapshot } from './rows.ts';

export interface IdMapping {
  worldId: string;
  mapRowId: (id: string) => string;
  mapMemberId: (id: string) => string;
}

function mapEventIds(event: ActivityEvent, mapping: IdMapping): ActivityEvent {
  const { worldId, mapRowId, mapMemberId } = mapping;
  const { sourceListId, restoredEventId, assigneeId } = event.details;
  const listId = event.listId && mapRowId(event.listId);
  return {
    ...event,
    id:
      event.type === 'listFinished' && listId ? getListFinishedEventId(listId) : mapRowId(event.id),
    worldId,
    listId,
    taskId: event.taskId && mapRowId(event.taskId),
    memberId: mapMemberId(event.memberId),
    details: {
      ...event.details,
      ...(sourceListId && { sourceListId: mapRowId(sourceListId) }),
      ...(restoredEventId && { restoredEventId: mapRowId(restoredEventId) }),
      ...(assigneeId && { assigneeId: mapMemberId(assigneeId) }),
    },
  };
}

/** Returns `rows` under new ids. An id that derives from other fields is derived again. */
export function mapSnapshotIds(rows: WorldSnapshot, mapping: IdMapping): WorldSnapshot {
  const { worldId, mapRowId, mapMemberId } = mapping;
  return {
    worlds: rows.worlds.map((world) => ({ ...world, id: worldId })),
    members: rows.members.map((member) => {
      const userId = mapMemberId(member.userId);
      return { ...member, id: getMemberRowId(worldId, userId), worldId, userId };
    }),
    lists: rows.lists.map((list) => ({ ...list, id: mapRowId(list.id), worldId })),
    materialLines: rows.materialLines.map((line) => {
      const listId = mapRowId(line.listId);
      const updatedBy = mapMemberId(line.updatedBy);
      return { ...line, id: getLineId(listId, line.itemId), worldId, listId, updatedBy };
    }),
    taskLines: rows.taskLines.map((task) => ({
      ...task,
      id: mapRowId(task.id),
      worldId,
      listId: mapRowId(task.listId),
      doneBy: task.doneBy && mapMemberId(task.doneBy),
      doneEventId: task.doneEventId && mapRowId(task.doneEventId),
    })),
    storageItems: rows.storageItems.map((storageItem) => ({
      ...storageItem,
      id: getStorageId(worldId, storageItem.itemId),
      worldId,
      updatedBy: mapMemberId(storageItem.updatedBy),
    })),
    jobs: rows.jobs.map((job) => {
      const subject = {
        listId: job.listId && mapRowId(job.listId),
        itemId: job.itemId,
        taskId: job.taskId && mapRowId(job.taskId),
      };
      return {
        ...job,
        ...subject,
        id: mapRowId(job.id),
        worldId,
        subjectId: getJobSubjectId(worldId, subject),
        memberId: mapMemberId(job.memberId),
        assignedBy: mapMemberId(job.assignedBy),
      };
    }),
    planChoices: rows.planChoices.map((choice) => ({
      ...choice,
      id: getPlanChoiceId(worldId, choice.subject),
      worldId,
    })),
    activityEvents: rows.activityEvents.map((event) => mapEventIds(event, mapping)),
  };
}

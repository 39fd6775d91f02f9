import { v5 as uuidv5 } from 'uuid';

export const BASE_PACK_ID = 'minecraft';

/** The member id of the device's player in a world that is not shared. */
export const LOCAL_MEMBER_ID = 'local';

/** Rows keep `LOCAL_MEMBER_ID` between a first share and the pull that follows it. */
export function isSelf(memberId: string | null, selfMemberId: string): boolean {
  return memberId === selfMemberId || memberId === LOCAL_MEMBER_ID;
}

/** A custom item's id is this prefix followed by the item's name. */
export const CUSTOM_ITEM_PREFIX = 'custom:';

const MAX_CACHED_ID_COUNT = 20_000;
const counterIdsByKey = new Map<string, string>();

/** Cached, because SHA-1 in JavaScript takes longer than the rest of an op. */
function deriveCounterId(parentId: string, name: string): string {
  const key = parentId + name;
  const id = counterIdsByKey.get(key) ?? uuidv5(name, parentId);
  if (counterIdsByKey.size === MAX_CACHED_ID_COUNT) counterIdsByKey.clear();
  counterIdsByKey.set(key, id);
  return id;
}

// Derived ids make two devices that create the same thing offline create the same row.

export function getLineId(listId: string, itemId: string): string {
  return deriveCounterId(listId, itemId);
}

export function getStorageId(worldId: string, itemId: string): string {
  return deriveCounterId(worldId, `storage ${itemId}`);
}

export function getPlanChoiceId(worldId: string, subject: string): string {
  return uuidv5(`choice ${subject}`, worldId);
}

export function getMemberRowId(worldId: string, userId: string): string {
  return uuidv5(`member ${userId}`, worldId);
}

/** A line (`listId`, `itemId`), a task (`listId`, `taskId`) or a raw material (`itemId` alone). */
export interface JobSubject {
  listId: string | null;
  itemId: string | null;
  taskId: string | null;
}

export function getJobSubjectId(worldId: string, { listId, itemId, taskId }: JobSubject): string {
  if (taskId !== null) return taskId;
  if (itemId === null) throw new Error('A job subject needs an itemId or a taskId.');
  return listId === null ? getStorageId(worldId, itemId) : getLineId(listId, itemId);
}

/** The id of a new job. Look a job up by its fields: a first share changes its `memberId`. */
export function createJobId(subjectId: string, memberId: string): string {
  return uuidv5(`job ${memberId}`, subjectId);
}

/** The id of the `completed` or `taskDone` event that an op causes. */
export function getCompletionEventId(opId: string): string {
  return uuidv5('completed', opId);
}

export function getListFinishedEventId(listId: string): string {
  return uuidv5('list finished', listId);
}

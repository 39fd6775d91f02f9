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
function deriveCounterId(listId: string, name: string): string {
  const key = listId + name;
  const id = counterIdsByKey.get(key) ?? uuidv5(name, listId);
  if (counterIdsByKey.size === MAX_CACHED_ID_COUNT) counterIdsByKey.clear();
  counterIdsByKey.set(key, id);
  return id;
}

// Derived ids make two devices that create the same thing offline create the same row.

export function getLineId(listId: string, itemId: string): string {
  return deriveCounterId(listId, itemId);
}

/** A namespace holds no space, so the hashed name cannot equal a line's item id. */
export function getStockId(listId: string, itemId: string): string {
  return deriveCounterId(listId, `stock ${itemId}`);
}

export function getPlanChoiceId(worldId: string, subject: string): string {
  return uuidv5(`choice ${subject}`, worldId);
}

export function getMemberRowId(worldId: string, userId: string): string {
  return uuidv5(`member ${userId}`, worldId);
}

export function getCompletionEventId(opId: string): string {
  return uuidv5('completed', opId);
}

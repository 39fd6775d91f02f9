import type { ActivityEvent } from './event-schema.ts';

export type EventContent = Pick<ActivityEvent, 'type'> & Partial<ActivityEvent>;

export interface EventOrigin {
  id: string;
  worldId: string;
  memberId: string;
  at: number;
  seq: number;
}

/** An op's own event comes first, then the completions that it causes. */
const ORDER_OFFSETS: Partial<Record<ActivityEvent['type'], number>> = {
  completed: 1,
  taskDone: 1,
  listFinished: 2,
};
const ORDERS_PER_OP = 3;

export function createEvent(
  { id, worldId, memberId, at, seq }: EventOrigin,
  content: EventContent,
): ActivityEvent {
  return {
    id,
    worldId,
    listId: null,
    memberId,
    mode: null,
    itemId: null,
    taskId: null,
    taskTitle: null,
    delta: 0,
    amount: 0,
    gathered: 0,
    crafted: 0,
    isStock: false,
    details: {},
    changeId: null,
    changeKind: null,
    createdAt: at,
    order: seq * ORDERS_PER_OP + (ORDER_OFFSETS[content.type] ?? 0),
    restored: false,
    undone: false,
    ...content,
  };
}

/** The origin for another event of the op that recorded `event`. */
export function getEventOrigin(event: ActivityEvent, id: string): EventOrigin {
  const { worldId, memberId, createdAt, order } = event;
  return { id, worldId, memberId, at: createdAt, seq: Math.floor(order / ORDERS_PER_OP) };
}

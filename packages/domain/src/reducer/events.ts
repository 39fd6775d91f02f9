import { getCompletionEventId } from '../rows/ids.ts';
import type { ActivityEvent } from '../rows/schemas.ts';
import type { OpContext } from './context.ts';

type EventDetails = Pick<ActivityEvent, 'type' | 'listId'> &
  Partial<Pick<ActivityEvent, 'mode' | 'itemId' | 'taskTitle' | 'delta' | 'amount' | 'isStock'>>;

/** An op records at most two events: its own, and the completion that it causes, in that order. */
export function recordEvent(
  { rows, opId, at, seq, actorId }: OpContext,
  details: EventDetails,
): void {
  const isCompletion = details.type === 'completed';
  rows.putRow('activityEvents', {
    id: isCompletion ? getCompletionEventId(opId) : opId,
    worldId: rows.worldId,
    memberId: actorId,
    mode: null,
    itemId: null,
    taskTitle: null,
    delta: 0,
    amount: 0,
    isStock: false,
    createdAt: at,
    order: seq * 2 + Number(isCompletion),
    undone: false,
    ...details,
  });
}

export function markEventUndone({ rows }: OpContext, eventId: string): void {
  const event = rows.getRow('activityEvents', eventId);
  if (event) rows.putRow('activityEvents', { ...event, undone: true });
}

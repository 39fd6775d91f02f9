import type { ActivityEvent } from '../rows/event-schema.ts';
import { createEvent, type EventContent } from '../rows/events.ts';
import type { OpContext } from './context.ts';
import type { WorkingSet } from './working-set.ts';

/** Records the op's event. `settleHistories` adds the amounts that depend on other entries. */
export function recordEvent(context: OpContext, content: EventContent): void {
  const { rows, opId, at, seq, actorId, change } = context;
  const origin = { id: opId, worldId: rows.worldId, memberId: actorId, at, seq };
  const changeFields = { changeId: change?.id ?? null, changeKind: change?.kind ?? null };
  rows.putRow('activityEvents', createEvent(origin, { ...changeFields, ...content }));
}

export function setEventFlag(
  rows: WorkingSet,
  eventId: string | null | undefined,
  flag: 'undone' | 'restored',
  value: boolean,
): ActivityEvent | undefined {
  const event = eventId ? rows.getRow('activityEvents', eventId) : undefined;
  if (event && event[flag] !== value) rows.putRow('activityEvents', { ...event, [flag]: value });
  return event;
}

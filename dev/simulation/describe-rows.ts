import {
  canRestoreEvent,
  getCompletionEventId,
  getCredits,
  type RowSet,
} from '@village-planner/domain';
import type { WorldDescription } from './model/describe-model.ts';
import { getSubjectKey } from './model/job-rules.ts';

function describeEvents({ activityEvents }: RowSet, opIds: readonly string[]): WorldDescription {
  const description: WorldDescription = {};
  const opIdsByCompletionId = new Map(opIds.map((opId) => [getCompletionEventId(opId), opId]));
  for (const event of activityEvents.filter(({ undone }) => !undone)) {
    const { id, type, listId, itemId, memberId, amount } = event;
    if (canRestoreEvent(event)) description[`restorable ${id}`] = true;
    if (type === 'completed') {
      description[`completion ${opIdsByCompletionId.get(id)}`] = [listId, itemId, memberId, amount];
    }
  }
  for (const credit of getCredits(activityEvents)) {
    for (const kind of ['gathered', 'crafted'] as const) {
      const key = `${kind} ${credit.memberId} ${credit.itemId}`;
      if (credit[kind] !== 0) description[key] = Number(description[key] ?? 0) + credit[kind];
    }
  }
  return description;
}

/** Returns `rows`, which the ops `opIds` have made, in the model's terms. */
export function describeRows(rows: RowSet, opIds: readonly string[]): WorldDescription {
  const description = describeEvents(rows, opIds);
  for (const world of rows.worlds) {
    const { name, icon, theme, enabledPacks, gameVersion, preferStonecutter, deleted } = world;
    description.world = {
      name,
      icon,
      theme,
      enabledPacks,
      gameVersion,
      preferStonecutter,
      deleted,
    };
  }
  for (const list of rows.lists) {
    const { kind, name, note, coordinates, archived, deleted, lineCount, openLineCount } = list;
    const fields = { kind, name, note, coordinates, archived, deleted };
    description[`list ${list.id}`] = { ...fields, lineCount, openLineCount };
  }
  for (const { listId, itemId, target, have, discardedHave, removed, note } of rows.materialLines) {
    description[`line ${listId} ${itemId}`] = { target, have, discardedHave, removed, note };
  }
  for (const { id, listId, title, note, done, doneBy, removed } of rows.taskLines) {
    const creditedIds = rows.activityEvents
      .filter(({ type, taskId, undone }) => type === 'taskDone' && taskId === id && !undone)
      .map((event) => event.memberId);
    description[`task ${listId} ${id}`] = { title, note, done, doneBy, creditedIds, removed };
  }
  for (const { itemId, have, note } of rows.storageItems) {
    if (have !== 0) description[`storage ${itemId}`] = have;
    if (note !== '') description[`storageNote ${itemId}`] = { note };
  }
  for (const job of rows.jobs.filter(({ released }) => !released)) {
    const { memberId, amount, assignedBy, released } = job;
    description[`job ${getSubjectKey(job)} ${memberId}`] = { amount, assignedBy, released };
  }
  for (const { subject, choice } of rows.planChoices) description[`choice ${subject}`] = { choice };
  return description;
}

import { listCreditTokens } from './credit.ts';
import { STORAGE } from './item-counters.ts';
import type { Fields, Journal, StepResult } from './journal.ts';

/** What players can see of a world, by keys such as `line <listId> <itemId>`. */
export type WorldDescription = Record<string, unknown>;

function describeLine(journal: Journal, key: string) {
  const line = journal.getFields(key) as { listId: string; itemId: string; note: string };
  return { note: line.note, ...journal.getCounter(line) };
}

function describeTask(journal: Journal, key: string): Fields {
  let doneBy = null;
  for (const { fields, actorId } of journal.listWrites(key, 'done')) {
    if (fields.done) doneBy ??= actorId;
    else doneBy = null;
  }
  return { ...journal.getFields(key), doneBy, creditedIds: doneBy ? [doneBy] : [] };
}

export function listLiveLines(journal: Journal, listId: string): { isOpen: boolean }[] {
  const lines = journal.listKeys(`line ${listId}`).map((key) => describeLine(journal, key));
  const tasks = journal.listKeys(`task ${listId}`).map((key) => journal.getFields(key));
  return [
    ...lines.filter((line) => !line.removed).map((line) => ({ isOpen: line.have < line.target })),
    ...tasks.filter((task) => !task.removed).map((task) => ({ isOpen: !task.done })),
  ];
}

/** Undefined for an entity that players do not see. */
function describeEntity(journal: Journal, key: string): Fields | undefined {
  const [type, listId = ''] = key.split(' ');
  const fields = journal.getFields(key);
  if (type === 'line') return describeLine(journal, key);
  if (type === 'task') return describeTask(journal, key);
  if (type === 'job') return fields.released === false ? fields : undefined;
  if (type === 'storageNote') return fields.note ? fields : undefined;
  if (type !== 'list') return fields;
  const lines = listLiveLines(journal, listId);
  const openLineCount = lines.filter(({ isOpen }) => isOpen).length;
  return { ...fields, lineCount: lines.length, openLineCount };
}

function isCompletion({ before, after }: StepResult): boolean {
  const isLive = !before.removed && !after.removed;
  return isLive && before.have < before.target && after.have >= after.target;
}

/** Credit follows `eventTimes`, the times in Activity by op id, which a first share can reorder. */
export function describeJournal(
  journal: Journal,
  eventTimes: ReadonlyMap<string, number>,
): WorldDescription {
  const description: WorldDescription = {};
  for (const key of journal.listKeys('')) {
    const fields = describeEntity(journal, key);
    if (fields) description[key] = fields;
  }

  const getEventTime = ({ step }: StepResult) => eventTimes.get(step.opId) ?? 0;
  for (const itemId of journal.listItemIds()) {
    const { item, results } = journal.replayItem(itemId);
    const { have } = item.getCounter(STORAGE);
    if (have > 0) description[`storage ${itemId}`] = have;
    for (const { step, after } of results.filter(isCompletion)) {
      description[`completion ${step.opId}`] = [step.listId, itemId, step.actorId, after.target];
    }
    const activity = results
      .filter(({ step }) => step.credit ?? eventTimes.has(step.opId))
      .sort((left, right) => getEventTime(left) - getEventTime(right));
    for (const token of listCreditTokens(activity)) {
      description[`${token} ${itemId}`] = Number(description[`${token} ${itemId}`] ?? 0) + 1;
    }
  }
  return description;
}

import type { ActivityEvent } from '@village-planner/domain';
import type { TFunction } from 'i18next';
import type { EventCounts } from '../../data/store/queries/activity-events.ts';
import type { FeedGroup } from '../../data/store/queries/activity.ts';

/** In the order in which a summary names them. */
const COUNTED_TYPES = [
  'listCreated',
  'listDeleted',
  'listArchived',
  'listUnarchived',
  'listFinished',
  'requested',
  'targetChanged',
  'lineRemoved',
  'lineReplaced',
  'lineMoved',
  'collected',
  'setTotal',
  'setMissing',
  'taken',
  'stored',
  'completed',
  'taskAdded',
  'taskRemoved',
  'taskDone',
  'restored',
  'jobAsked',
  'gameChanged',
] as const;

/** The names of what an event refers to by id. */
export interface EventNames {
  itemName: string;
  newItemName: string;
  listName: string;
  sourceListName: string;
  assigneeName: string;
  getPackName: (packId: string) => string;
}

/** Such as "2 lines requested, 1 target changed". */
export function describeCounts(counts: EventCounts, t: TFunction<'activity'>): string {
  return COUNTED_TYPES.flatMap((type) => {
    const count = counts[type];
    return count ? t(`counts.${type}`, { count }) : [];
  }).join(', ');
}

/** Such as "Imported 5 lines". The row names the list, so its creation is left out. */
function describeNewLines(
  changeKind: 'import' | 'duplicate',
  counts: EventCounts,
  t: TFunction<'activity'>,
): string {
  if (!counts.requested) return describeCounts(counts, t);
  const linesText = t(`changes.${changeKind}`, { count: counts.requested });
  const otherText = describeCounts({ ...counts, listCreated: 0, requested: 0 }, t);
  return otherText === '' ? linesText : `${linesText}, ${otherText}`;
}

function describeChange(
  changeKind: string | null,
  counts: EventCounts,
  t: TFunction<'activity'>,
): string {
  switch (changeKind) {
    case 'haul':
      return t('changes.haul', { count: counts.collected ?? 0 });
    case 'done':
      return t('changes.done', { count: (counts.setTotal ?? 0) + (counts.taskDone ?? 0) });
    case 'import':
    case 'duplicate':
      return describeNewLines(changeKind, counts, t);
    case 'storage':
    case 'update':
    case 'ingredients':
      return t(`changes.${changeKind}`, { counts: describeCounts(counts, t) });
    default:
      return describeCounts(counts, t);
  }
}

function describeGameChange(
  { details }: ActivityEvent,
  { getPackName }: EventNames,
  t: TFunction<'activity'>,
): string {
  const { gameVersion, addedPacks = [], removedPacks = [] } = details;
  const changes = [
    ...(gameVersion === undefined ? [] : [`Java ${gameVersion}`]),
    ...addedPacks.map((packId) => t('packAdded', { packName: getPackName(packId) })),
    ...removedPacks.map((packId) => t('packRemoved', { packName: getPackName(packId) })),
  ];
  return t('gameChanged', { changes: changes.join(', ') });
}

/** The task, the item or the list that the event is about. */
export function getSubjectName({ taskTitle, itemId }: ActivityEvent, names: EventNames): string {
  return taskTitle ?? (itemId === null ? names.listName : names.itemName);
}

/** What happened, such as "+192 Nether Quartz (3 entries)". */
export function describeActivity(
  { event, bulkCounts, entryCount, totalDelta }: FeedGroup,
  names: EventNames,
  t: TFunction<'activity'>,
): string {
  if (bulkCounts) return describeChange(event.changeKind, bulkCounts, t);
  const { type, amount, delta, details } = event;
  const { itemName, newItemName, listName, sourceListName, assigneeName } = names;
  const subject = getSubjectName(event, names);
  switch (type) {
    case 'collected':
      return t(type, { amount: totalDelta, itemName, count: entryCount });
    case 'setTotal':
      return event.mode === 'done'
        ? t('markedDone', { itemName, amount: delta })
        : t(type, { itemName, amount });
    case 'setMissing':
      return t(type, { itemName, count: amount });
    case 'completed':
      return t(type, { itemName });
    case 'taskDone':
      return subject;
    case 'taken':
    case 'stored':
      return t(type, { itemName, amount: Math.abs(delta) });
    case 'requested':
    case 'lineRemoved':
      return t(type, { itemName, amount });
    case 'targetChanged':
      return t(type, { itemName, amount, previousTarget: details.previousTarget ?? 0 });
    case 'lineReplaced':
      return t(type, { itemName, amount, newItemName });
    case 'lineMoved':
      return t(type, { itemName, sourceListName });
    case 'taskAdded':
    case 'taskRemoved':
      return t(type, { taskTitle: subject });
    case 'listCreated':
    case 'listFinished':
    case 'listArchived':
    case 'listUnarchived':
    case 'listDeleted':
      return t(type, { listName });
    case 'restored':
      return details.restoredType === 'targetChanged'
        ? t('restoredTarget', { itemName, amount })
        : t(type, { subject });
    case 'jobAsked':
      return amount > 0
        ? t('jobAskedPart', { assigneeName, subject, amount })
        : t(type, { assigneeName, subject });
    case 'gameChanged':
      return describeGameChange(event, names, t);
    case 'memberJoined':
    case 'memberLeft':
      return t(type);
  }
}

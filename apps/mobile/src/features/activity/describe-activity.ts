import type { ActivityGroup } from '@village-planner/domain';
import type { TFunction } from 'i18next';

export const COMPLETION_TYPES = ['completed', 'taskDone'] as const;
/** The event types that `describeActivity` has a text for. */
export const DESCRIBED_TYPES = [
  'collected',
  'setTotal',
  'setMissing',
  ...COMPLETION_TYPES,
] as const;

/** What happened, such as "+192 Nether Quartz (3 entries)". */
export function describeActivity(
  { event, entryCount, totalDelta }: ActivityGroup,
  itemName: string,
  t: TFunction<'activity'>,
): string {
  switch (event.type) {
    case 'collected':
      return t('collected', { amount: totalDelta, itemName, count: entryCount });
    case 'setTotal':
      return event.mode === 'done'
        ? t('markedDone', { itemName })
        : t('setTotal', { itemName, amount: event.amount });
    case 'setMissing':
      return t('setMissing', { itemName, count: event.amount });
    case 'completed':
      return t('completed', { itemName });
    case 'taskDone':
      return event.taskTitle ?? '';
    default:
      throw new Error(`Event type ${event.type} is not one of DESCRIBED_TYPES.`);
  }
}

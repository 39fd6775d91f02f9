import type { ActivityEvent } from '../rows/event-schema.ts';
import type { Job } from '../rows/schemas.ts';
import { compareActivityEvents } from './activity.ts';

export type CreditEvent = Pick<
  ActivityEvent,
  | 'type'
  | 'details'
  | 'listId'
  | 'itemId'
  | 'isStock'
  | 'memberId'
  | 'mode'
  | 'delta'
  | 'gathered'
  | 'crafted'
  | 'createdAt'
  | 'order'
  | 'undone'
>;

/** Takes up to `amount` off a line's rises, the latest first. `rises` are oldest first. */
function subtractFromRises(rises: CreditEvent[], amount: number): void {
  let remainingAmount = amount;
  for (let rise = rises.at(-1); rise && remainingAmount > 0; rise = rises.at(-1)) {
    const share = Math.min(remainingAmount, rise.delta);
    const gatheredShare = Math.min(share, rise.gathered);
    rise.gathered -= gatheredShare;
    rise.crafted -= Math.min(share - gatheredShare, rise.crafted);
    rise.delta -= share;
    remainingAmount -= share;
    if (rise.delta === 0) rises.pop();
  }
}

/**
 * Returns the events that count, with the credit that is left of each: a Total held or Missing that
 * lowers a line comes off that line's latest entries, whoever made them. For each of its events,
 * `events` must hold the later ones of the same item.
 */
export function getCredits(events: readonly CreditEvent[]): CreditEvent[] {
  const credits = events
    .filter((event) => !event.undone)
    .map((event) => ({ ...event }))
    .sort(compareActivityEvents)
    .reverse();
  const risesByLine = new Map<string, CreditEvent[]>();
  const getRises = (listId: string | null, itemId: string | null) => {
    const lineKey = `${listId} ${itemId}`;
    const rises = risesByLine.get(lineKey) ?? [];
    risesByLine.set(lineKey, rises);
    return rises;
  };
  for (const credit of credits) {
    // The items of a restored or moved line still belong to the entries that brought them.
    if (credit.isStock || credit.type === 'restored') continue;
    const rises = getRises(credit.listId, credit.itemId);
    const { sourceListId } = credit.details;
    if (sourceListId && credit.delta > 0) {
      for (const rise of getRises(sourceListId, credit.itemId).splice(0)) rises.push(rise);
      continue;
    }
    const isRecount = credit.mode === 'total' || credit.mode === 'missing';
    if (credit.delta > 0) rises.push(credit);
    else if (isRecount) subtractFromRises(rises, -credit.delta);
  }
  return credits;
}

/** What the job's member has brought for it. `events` are those of the items that fill it. */
export function getJobProgress(job: Job, events: readonly CreditEvent[]): number {
  return getCredits(events)
    .filter(
      (credit) =>
        credit.memberId === job.memberId &&
        credit.createdAt >= job.assignedAt &&
        (job.listId === null || credit.listId === job.listId),
    )
    .reduce((sum, { gathered, crafted }) => sum + gathered + crafted, 0);
}

import type { ActivityEvent } from '../rows/event-schema.ts';
import type { Job } from '../rows/schemas.ts';
import { compareActivityEvents } from './activity.ts';

export type CreditEvent = Pick<
  ActivityEvent,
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
 * `events` must hold the later ones of the same line.
 */
export function getCredits(events: readonly CreditEvent[]): CreditEvent[] {
  const credits = events
    .filter((event) => !event.undone)
    .map((event) => ({ ...event }))
    .sort(compareActivityEvents)
    .reverse();
  const risesByLine = new Map<string, CreditEvent[]>();
  for (const credit of credits) {
    if (credit.isStock) continue;
    const lineKey = `${credit.listId} ${credit.itemId}`;
    const rises = risesByLine.get(lineKey) ?? [];
    risesByLine.set(lineKey, rises);
    const isRecount = credit.mode === 'total' || credit.mode === 'missing';
    if (credit.delta > 0) rises.push(credit);
    else if (isRecount) subtractFromRises(rises, -credit.delta);
  }
  return credits;
}

/** What the job's member has brought for it. `events` are the item's, from `assignedAt` on. */
export function getJobProgress(job: Job, events: readonly CreditEvent[]): number {
  return getCredits(events)
    .filter(
      (credit) =>
        credit.memberId === job.memberId &&
        credit.itemId === job.itemId &&
        credit.createdAt >= job.assignedAt &&
        (job.listId === null || credit.listId === job.listId),
    )
    .reduce((sum, { gathered, crafted }) => sum + gathered + crafted, 0);
}

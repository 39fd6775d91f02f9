import { mayHaveAnyKind } from '@village-planner/catalog/planner';
import { getJobProgress, type Job } from '@village-planner/domain';
import { combineLatest, distinctUntilChanged, filter, map, of, startWith, switchMap } from 'rxjs';
import { observeUnarchivedPlan } from '../../data/commands/deferred-plan.ts';
import { listSubstituteIds } from '../../data/commands/substitute-ids.ts';
import { hasSameItems } from '../../data/store/database/model-table.ts';
import { observeJobs } from '../../data/store/queries/jobs.ts';
import { observeFetchedValue, shareQuery } from '../../data/store/queries/live-query.ts';
import type { Store } from '../../data/store/store.ts';
import { observeIsGroup } from '../members/is-group.ts';
import type { OpenJob } from './job-shares.ts';

const FIRST_PAGE_SIZE = 32;
const NO_JOBS: OpenJob[] = [];

/** Reads the items' events from `assignedAt` on, and stops soon after they have filled the job. */
async function fetchUnfilledAmount(
  store: Store,
  job: Job,
  amount: number,
  itemIds: readonly string[],
): Promise<number> {
  const { worldId, listId, assignedAt } = job;
  for (let limit = FIRST_PAGE_SIZE; ; limit *= 4) {
    const events = await store.tables.activityEvents.selectRows(
      `where worldId = ? and itemId in (${itemIds.map(() => '?').join()}) and createdAt >= ?
       and (? is null or listId = ?) and not undone order by createdAt limit ?`,
      [worldId, ...itemIds, assignedAt, listId, listId, limit],
    );
    const remainingAmount = amount - getJobProgress(job, events);
    if (events.length < limit) return remainingAmount;
    // The second half of the page is read for corrections of the entries that filled the job.
    if (remainingAmount <= 0 && getJobProgress(job, events.slice(0, limit / 2)) >= amount) return 0;
  }
}

function observeUnfilledAmount(store: Store, job: Job, amount: number, itemIds: readonly string[]) {
  const changes = store.tables.activityEvents.changes.pipe(
    filter((events) =>
      [...events.values()].some((event) => !event || itemIds.includes(event.itemId ?? '')),
    ),
  );
  return observeFetchedValue({ changes }, () => fetchUnfilledAmount(store, job, amount, itemIds));
}

/** A job on "Any log" is filled by every kind that the village's plan accepts. */
function observeRemainingAmount(store: Store, job: Job, amount: number) {
  const { worldId, listId, itemId } = job;
  if (itemId === null) return of(amount);
  if (listId !== null || !mayHaveAnyKind(itemId))
    return observeUnfilledAmount(store, job, amount, [itemId]);
  return observeUnarchivedPlan(store, worldId, null).pipe(
    map((plan) => listSubstituteIds(plan, itemId)),
    distinctUntilChanged(hasSameItems),
    switchMap((itemIds) => observeUnfilledAmount(store, job, amount, itemIds)),
    // Hides the job until the plan is ready, without delaying the other jobs.
    startWith(0),
  );
}

const observePartialJob = shareQuery((store, job: Job, amount: number) =>
  observeRemainingAmount(store, job, amount).pipe(
    distinctUntilChanged(),
    map((remainingAmount): OpenJob => ({ ...job, remainingAmount })),
  ),
);

function observeProgress(store: Store, jobs: readonly Job[]) {
  if (jobs.length === 0) return of(NO_JOBS);
  return combineLatest(
    jobs.map((job) =>
      job.amount === null ? of<OpenJob>(job) : observePartialJob(store, job, job.amount),
    ),
  );
}

/** A shared world's jobs, oldest first, without the partial ones that their member has filled. */
export const observeOpenJobs = shareQuery((store, worldId: string) =>
  observeIsGroup(store, worldId).pipe(
    distinctUntilChanged(),
    switchMap((isGroup) => (isGroup ? observeJobs(store, worldId) : of(NO_JOBS))),
    switchMap((jobs) => observeProgress(store, jobs)),
    map((jobs) => jobs.filter(({ remainingAmount = Infinity }) => remainingAmount > 0)),
    distinctUntilChanged(hasSameItems),
  ),
);

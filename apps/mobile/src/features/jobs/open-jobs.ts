import { getJobProgress, type Job } from '@village-planner/domain';
import {
  combineLatest,
  distinctUntilChanged,
  filter,
  map,
  of,
  startWith,
  switchMap,
  type Observable,
} from 'rxjs';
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

/** A job on "Any log" is filled by every kind that the village's plan accepts. */
function observeFillingItemIds(
  store: Store,
  { worldId, listId, itemId }: Job,
): Observable<readonly string[]> {
  if (itemId === null) return of([]);
  if (listId !== null) return of([itemId]);
  return observeUnarchivedPlan(store, worldId, null).pipe(
    map((plan) => listSubstituteIds(plan, itemId)),
    startWith([itemId]),
    distinctUntilChanged(hasSameItems),
  );
}

/** Reads the items' events from `assignedAt` on, and stops soon after they have filled the job. */
async function fetchRemainingAmount(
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

function observeRemainingAmount(
  store: Store,
  job: Job,
  amount: number,
  itemIds: readonly string[],
) {
  const changes = store.tables.activityEvents.changes.pipe(
    filter((events) =>
      [...events.values()].some((event) => !event || itemIds.includes(event.itemId ?? '')),
    ),
  );
  return observeFetchedValue({ changes }, () => fetchRemainingAmount(store, job, amount, itemIds));
}

const observePartialJob = shareQuery((store, job: Job, amount: number) =>
  observeFillingItemIds(store, job).pipe(
    switchMap((itemIds) => observeRemainingAmount(store, job, amount, itemIds)),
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

import { getJobProgress, type Job } from '@village-planner/domain';
import { combineLatest, distinctUntilChanged, filter, map, of, switchMap } from 'rxjs';
import { hasSameItems } from '../../data/store/database/model-table.ts';
import { observeJobs } from '../../data/store/queries/jobs.ts';
import { observeFetchedValue, shareQuery } from '../../data/store/queries/live-query.ts';
import type { Store } from '../../data/store/store.ts';
import { observeIsGroup } from '../members/is-group.ts';
import type { OpenJob } from './job-shares.ts';

const FIRST_PAGE_SIZE = 32;
const NO_JOBS: OpenJob[] = [];

/** Reads the item's events from `assignedAt` on, and stops soon after they have filled the job. */
async function fetchRemainingAmount(store: Store, job: Job, amount: number): Promise<number> {
  const { worldId, itemId, listId, assignedAt } = job;
  for (let limit = FIRST_PAGE_SIZE; ; limit *= 4) {
    const events = await store.tables.activityEvents.selectRows(
      `where worldId = ? and itemId = ? and createdAt >= ? and (? is null or listId = ?)
       and not undone order by createdAt limit ?`,
      [worldId, itemId, assignedAt, listId, listId, limit],
    );
    const remainingAmount = amount - getJobProgress(job, events);
    if (events.length < limit) return remainingAmount;
    // The second half of the page is read for corrections of the entries that filled the job.
    if (remainingAmount <= 0 && getJobProgress(job, events.slice(0, limit / 2)) >= amount) return 0;
  }
}

const observePartialJob = shareQuery((store, job: Job, amount: number) => {
  const changes = store.tables.activityEvents.changes.pipe(
    filter((events) => [...events.values()].some((event) => !event || event.itemId === job.itemId)),
  );
  return observeFetchedValue({ changes }, () => fetchRemainingAmount(store, job, amount)).pipe(
    distinctUntilChanged(),
    map((remainingAmount): OpenJob => ({ ...job, remainingAmount })),
  );
});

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

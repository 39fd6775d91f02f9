import { getRemaining } from '@village-planner/domain';
import { combineLatest, distinctUntilChanged, map, of, switchMap } from 'rxjs';
import { hasSameItems } from '../../data/store/database/model-table.ts';
import { indexById } from '../../data/store/prediction.ts';
import { shareQuery } from '../../data/store/queries/live-query.ts';
import { getJobShare, groupJobsBySubject, type OpenJob } from './job-shares.ts';
import { getSubjectKey } from './job-subjects.ts';
import { observeOpenJobs } from './open-jobs.ts';

/** The lines and tasks that have a job, by id. */
export const observeJobLines = shareQuery((store, worldId: string) => {
  const { materialLines, taskLines } = store.tables;
  return observeOpenJobs(store, worldId).pipe(
    map((jobs) => jobs.flatMap(({ listId, subjectId }) => (listId === null ? [] : subjectId))),
    distinctUntilChanged(hasSameItems),
    switchMap((id) =>
      id.length === 0
        ? of([[], []] as const)
        : combineLatest([materialLines.observeRows({ id }), taskLines.observeRows({ id })]),
    ),
    map(([lines, tasks]) => ({ lines: indexById(lines), tasks: indexById(tasks) })),
  );
});

/**
 * The jobs on the raw materials of a plan of `listIds`. A job on one of those lists' lines counts
 * as a part of that item's material, so that Gather does not offer it as unclaimed.
 */
export const observeMaterialJobs = shareQuery(
  (store, worldId: string, listIds: readonly string[]) =>
    combineLatest([observeOpenJobs(store, worldId), observeJobLines(store, worldId)]).pipe(
      map(([jobs, { lines }]) => {
        const jobsBySubject = groupJobsBySubject(jobs);
        return jobs.flatMap((job): OpenJob[] => {
          if (job.listId === null) return [job];
          const line = lines.get(job.subjectId);
          if (!line || !listIds.includes(line.listId)) return [];
          const lineJobs = jobsBySubject.get(getSubjectKey(job)) ?? [];
          const amount = getJobShare(job, lineJobs, getRemaining(line));
          if (amount === 0) return [];
          return [
            { ...job, listId: null, sourceListId: line.listId, amount, remainingAmount: amount },
          ];
        });
      }),
    ),
);

import { combineLatest, distinctUntilChanged, map } from 'rxjs';
import { hasSameItems } from '../database/model-table.ts';
import { observeLists } from './lists.ts';
import { shareQuery } from './live-query.ts';
import { observeMembers } from './worlds.ts';

/** The jobs that are not released, of present members, on live lines and lists. Oldest first. */
export const observeJobs = shareQuery((store, worldId: string) => {
  const { tables } = store;
  return combineLatest([
    tables.jobs.observeRows({ worldId, released: false }, { sortBy: 'assignedAt' }),
    observeLists(store, worldId),
    observeMembers(store, worldId),
    tables.materialLines.observeRows({ worldId, removed: true }),
    tables.taskLines.observeRows({ worldId, removed: true }),
  ]).pipe(
    map(([jobs, lists, members, removedLines, removedTasks]) => {
      const listIds = new Set(lists.map(({ id }) => id));
      const removedIds = new Set([...removedLines, ...removedTasks].map(({ id }) => id));
      const formerIds = new Set(
        members.flatMap(({ userId, leftAt }) => (leftAt === null ? [] : userId)),
      );
      return jobs.filter(
        ({ listId, subjectId, memberId }) =>
          (listId === null || listIds.has(listId)) &&
          !removedIds.has(subjectId) &&
          !formerIds.has(memberId),
      );
    }),
    distinctUntilChanged(hasSameItems),
  );
});

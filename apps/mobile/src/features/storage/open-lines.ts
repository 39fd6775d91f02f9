import { isComplete } from '@village-planner/domain';
import { combineLatest, map } from 'rxjs';
import { observeMaterialLines, observeWorldLines } from '../../data/store/queries/lines.ts';
import { observeLists } from '../../data/store/queries/lists.ts';
import { shareQuery } from '../../data/store/queries/live-query.ts';

/** The incomplete lines of unarchived lists, in list order. A null `listId` selects every list. */
export const observeOpenLines = shareQuery((store, worldId: string, listId: string | null) =>
  combineLatest([
    listId === null ? observeWorldLines(store, worldId) : observeMaterialLines(store, listId),
    observeLists(store, worldId),
  ]).pipe(
    map(([lines, lists]) => {
      const activeListIds = new Set(lists.filter((list) => !list.archived).map(({ id }) => id));
      return lines.filter((line) => activeListIds.has(line.listId) && !isComplete(line));
    }),
  ),
);

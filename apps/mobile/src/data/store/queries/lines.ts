import { Q } from '@nozbe/watermelondb';
import type { MaterialLine, TaskLine } from '@village-planner/domain';
import type { Store } from '../store.ts';
import { deriveQuery, memoizeQuery, type LiveQuery } from './live-query.ts';
import type { RowsById } from './rows-by-id.ts';
import { observeFetchedValue, observeRows } from './table-queries.ts';
import { compareByOrder, observeAllLists } from './worlds.ts';

const PREVIEW_ITEM_COUNT = 3;

/** A list's material lines by id, removed ones included. */
export const observeMaterialLines = memoizeQuery((store, listId: string) =>
  observeRows(store, 'materialLines', { field: 'listId', id: listId }),
);

/** A list's tasks by id, removed ones included. */
export const observeTaskLines = memoizeQuery((store, listId: string) =>
  observeRows(store, 'taskLines', { field: 'listId', id: listId }),
);

/** The lines that are not removed, in list order, which is the same on every device. */
export function listLiveLines<Line extends MaterialLine | TaskLine>(lines: RowsById<Line>): Line[] {
  return [...lines.values()].filter((line) => !line.removed).sort(compareByOrder);
}

/** A list's stocks by id. */
export const observeStocks = memoizeQuery((store, listId: string) =>
  observeRows(store, 'stocks', { field: 'listId', id: listId }),
);

/** The ids of a few of the list's items, without loading its lines. */
export const observePreviewItemIds = memoizeQuery((store, listId: string) =>
  observeFetchedValue(store, 'materialLines', async () => {
    const rows = await store.tables.materialLines.querySql<{ item_id: string }>(
      `select item_id from materialLines where list_id = ? and not data ->> 'removed' limit ?`,
      [listId, PREVIEW_ITEM_COUNT],
    );
    return rows.map((row) => row.item_id);
  }),
);

function observeLiveLines(store: Store, ...clauses: Q.Clause[]): LiveQuery<MaterialLine[]> {
  const fetchedLines = observeFetchedValue(store, 'materialLines', () =>
    store.tables.materialLines.queryRows(...clauses),
  );
  return deriveQuery([fetchedLines, observeAllLists(store)], (lines, lists) =>
    lines.filter((line) => !line.removed && lists.get(line.listId)?.deleted === false),
  );
}

/** The live material lines of every list of a world. */
export const observeWorldLines = memoizeQuery((store, worldId: string) =>
  observeLiveLines(store, Q.where('world_id', worldId)),
);

/** The live lines of one item in every list of a world. */
export const observeItemLines = memoizeQuery((store, worldId: string, itemId: string) =>
  observeLiveLines(store, Q.where('world_id', worldId), Q.where('item_id', itemId)),
);

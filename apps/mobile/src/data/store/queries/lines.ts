import { Q } from '@nozbe/watermelondb';
import type { MaterialLine } from '@village-planner/domain';
import { combineLatest, distinctUntilChanged, filter, map, type Observable } from 'rxjs';
import { hasSameItems } from '../database/model-table.ts';
import type { Store } from '../store.ts';
import { observeLists } from './lists.ts';
import { observeFetchedValue, shareQuery } from './live-query.ts';

const PREVIEW_ITEM_COUNT = 3;

/** A list's live material lines, in list order. It emits on every entry to one of them. */
export const observeMaterialLines = shareQuery((store, listId: string) =>
  store.tables.materialLines.observeRows({ listId, removed: false }, { sortBy: 'order' }),
);

/** A list's live tasks, in list order. */
export const observeTaskLines = shareQuery((store, listId: string) =>
  store.tables.taskLines.observeRows({ listId, removed: false }, { sortBy: 'order' }),
);

/** The line, even if it is removed. Null if there is none. */
export function observeMaterialLine(store: Store, lineId: string) {
  return store.tables.materialLines.observeRow(lineId);
}

/** The task, even if it is removed. Null if there is none. */
export function observeTaskLine(store: Store, taskId: string) {
  return store.tables.taskLines.observeRow(taskId);
}

/** The ids of the list's first items, without loading its lines. */
export const observePreviewItemIds = shareQuery((store, listId: string) => {
  const changes = store.tables.materialLines.changes.pipe(
    filter((lines) => [...lines.values()].some((line) => !line || line.listId === listId)),
  );
  return observeFetchedValue({ changes }, async () => {
    const rows = await store.selectRows<{ itemId: string }>(
      'select itemId from materialLines where listId = ? and not removed order by "order" limit ?',
      [listId, PREVIEW_ITEM_COUNT],
    );
    return rows.map(({ itemId }) => itemId);
  }).pipe(distinctUntilChanged(hasSameItems));
});

/** Leaves out the lines of deleted lists, and sorts the rest by the order of their lists. */
function sortByList(store: Store, worldId: string, worldLines: Observable<MaterialLine[]>) {
  return combineLatest([worldLines, observeLists(store, worldId)]).pipe(
    map(([lines, lists]) => {
      const linesByListId = new Map<string, MaterialLine[]>(lists.map(({ id }) => [id, []]));
      for (const line of lines) linesByListId.get(line.listId)?.push(line);
      return [...linesByListId.values()].flat();
    }),
    distinctUntilChanged(hasSameItems),
  );
}

/** The live material lines of a world's lists, archived ones included, list by list. */
export const observeWorldLines = shareQuery((store, worldId: string) => {
  const { materialLines } = store.tables;
  const lines = materialLines.observeRows({ worldId, removed: false }, { sortBy: 'order' });
  return sortByList(store, worldId, lines);
});

/** Those of `observeWorldLines` that are of one item. */
export const observeItemLines = shareQuery((store, worldId: string, itemId: string) => {
  const lines = store.tables.materialLines.observeRows({ worldId, itemId, removed: false });
  return sortByList(store, worldId, lines);
});

/** Those of `observeWorldLines` that hold more than their target. */
export const observeSurplusLines = shareQuery((store, worldId: string) => {
  const conditions = [Q.where('have', Q.gt(Q.column('target')))];
  const lines = store.tables.materialLines.observeRows({ worldId, removed: false }, { conditions });
  return sortByList(store, worldId, lines);
});

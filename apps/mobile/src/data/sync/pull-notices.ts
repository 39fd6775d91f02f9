import type { MaterialLine, OpNotice, RowSet } from '@village-planner/domain';
import type { Replica } from '../store/database/rows.ts';
import type { Store } from '../store/store.ts';
import type { SyncNotice } from './environment.ts';

const MAX_INSPECTED_ENTRY_COUNT = 1_000;

const getIds = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

/** A removed line keeps in `have` what its remover had not seen, which is what was logged last. */
async function holdsUnseenAmount({ tables }: Store, line: MaterialLine, memberId: string) {
  const { worldId, listId, itemId } = line;
  const fetchLatestEntries = (condition: string, limit: number) =>
    tables.counterEntries.fetchRows(
      { worldId, itemId, listId, undone: false },
      `and ${condition} order by at desc, seq desc limit ?`,
      [limit],
    );
  const [removal] = await fetchLatestEntries(`change ->> 'action' = 'remove'`, 1);
  let unseenAmount = line.have;
  for (const entry of await fetchLatestEntries('rise > 0', MAX_INSPECTED_ENTRY_COUNT)) {
    if (entry.memberId === removal?.memberId) continue;
    if (entry.memberId === memberId) return unseenAmount > 0;
    unseenAmount -= entry.rise;
  }
  return false;
}

async function fetchLineNotices(store: Store, { accountId }: Replica, lineIds: string[]) {
  const listIds = new Set<string>();
  for (const line of await store.tables.materialLines.fetchRowsById(lineIds)) {
    if (line.removed && (await holdsUnseenAmount(store, line, accountId))) listIds.add(line.listId);
  }
  const lists = await store.tables.lists.fetchRowsById([...listIds]);
  return lists.map(({ name }): SyncNotice => ({ type: 'loggedLineRemoved', listName: name }));
}

/** A list's deletion does not say what its author had seen, so any amount of the player counts. */
async function fetchListNotices({ tables }: Store, replica: Replica, listIds: string[]) {
  const notices: SyncNotice[] = [];
  for (const { id: listId, name, deleted } of await tables.lists.fetchRowsById(listIds)) {
    const [event] = await tables.activityEvents.fetchRows(
      { worldId: replica.id, listId, memberId: replica.accountId, undone: false },
      'and gathered + crafted > 0 limit 1',
    );
    if (deleted && event) notices.push({ type: 'loggedListDeleted', listName: name });
  }
  return notices;
}

/**
 * Call before `rows` are stored. The returned function, called afterwards, says how other members'
 * changes have affected this player, unless one of `opNotices` says so already.
 */
export async function watchPulledRows(store: Store, replica: Replica, rows: RowSet) {
  const { worlds, lists, materialLines } = store.tables;
  const removedLines = rows.materialLines.filter(({ removed, have }) => removed && have > 0);
  const shownWorld = replica.isDownloading ? undefined : await worlds.fetchRow(replica.id);
  const shownLines = await materialLines.fetchRowsById(getIds(removedLines));
  const shownLists = await lists.fetchRowsById(getIds(rows.lists.filter(({ deleted }) => deleted)));
  const lineIds = getIds(shownLines.filter(({ removed }) => !removed));
  const listIds = getIds(shownLists.filter(({ deleted }) => !deleted));

  async function fetchVersionNotices(): Promise<SyncNotice[]> {
    const world = shownWorld && (await worlds.fetchRow(replica.id));
    if (!world || world.gameVersion === shownWorld.gameVersion) return [];
    return [{ type: 'gameVersionChanged', worldName: world.name, gameVersion: world.gameVersion }];
  }

  return async (opNotices: readonly SyncNotice[]): Promise<SyncNotice[]> => {
    const hasOpNotice = (code: OpNotice) =>
      opNotices.some((notice) => notice.type === 'applied' && notice.notice === code);
    return [
      ...(hasOpNotice('GAME_CONFLICT') ? [] : await fetchVersionNotices()),
      ...(hasOpNotice('LINE_REMOVED') ? [] : await fetchLineNotices(store, replica, lineIds)),
      ...(hasOpNotice('LIST_DELETED') ? [] : await fetchListNotices(store, replica, listIds)),
    ];
  };
}

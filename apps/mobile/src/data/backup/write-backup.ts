import { fetchQueryValue } from '../store/queries/live-query.ts';
import { observeSelfMemberId, observeWorlds } from '../store/queries/worlds.ts';
import type { Store } from '../store/store.ts';
import { visitWorldPages } from '../store/world-pages.ts';
import { FOOTER, FORMAT_NAME, FORMAT_VERSION, HEADER_END } from './backup-format.ts';

export function getBackupFileName(time: number): string {
  const date = new Date(time);
  const dateText = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return `${FORMAT_NAME}-${dateText}.json`;
}

/** Writes the worlds that the player sees, and the favorites. Edits wait until it has finished. */
export function writeBackup(
  store: Store,
  appendText: (text: string) => Promise<void>,
): Promise<void> {
  return store.write(async () => {
    const favorites = await store.tables.favorites.fetchRows();
    const header = {
      format: FORMAT_NAME,
      version: FORMAT_VERSION,
      createdAt: store.getTime(),
      favorites: favorites.map(({ id, addedAt }) => ({ itemId: id, addedAt })),
    };
    await appendText(`${JSON.stringify(header).slice(0, -1)}${HEADER_END}\n`);

    let separator = '';
    for (const { id: worldId } of await fetchQueryValue(observeWorlds(store))) {
      const selfMemberId = await fetchQueryValue(observeSelfMemberId(store, worldId));
      await visitWorldPages(store, worldId, async ({ table, rows }) => {
        const chunk = { ...(table === 'worlds' && { selfMemberId }), [table]: rows };
        await appendText(`${separator}${JSON.stringify(chunk)}\n`);
        separator = ',';
      });
    }
    await appendText(`${FOOTER}\n`);
  });
}

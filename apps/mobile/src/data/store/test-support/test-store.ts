import { openStore } from '../../open-store.ts';
import { dispatchOps } from '../dispatch.ts';
import { observeMaterialLines } from '../queries/lines.ts';
import { fetchQueryValue } from '../queries/live-query.ts';
import { createNodeSqlConnection } from './node-sql-connection.ts';

export const QUARTZ = 'minecraft:quartz';

/** A store on real SQLite, with one world whose project has a line of 0/72 quartz. */
export async function createTestStore(connection = createNodeSqlConnection()) {
  const store = await openStore(connection);
  const worldId = store.createId();
  const listId = store.createId();
  const dispatch = (kind, args = {}) =>
    dispatchOps(store, worldId, [{ kind, args: { listId, itemId: QUARTZ, ...args } }]);
  await dispatch('world.create', {
    name: 'Survival',
    icon: 'minecraft:grass_block',
    theme: 'plains',
    enabledPacks: ['minecraft'],
    gameVersion: '1.21.1',
  });
  await dispatch('list.create', { kind: 'project', name: 'Town hall' });
  await dispatch('line.add', { amount: 72 });
  const fetchLine = async (sourceStore = store) =>
    (await fetchQueryValue(observeMaterialLines(sourceStore, listId))).find(
      ({ itemId }) => itemId === QUARTZ,
    );
  return { connection, store, worldId, listId, dispatch, fetchLine };
}

export async function readAllRows({ tables }) {
  const rows = Object.values(tables).map((table) => table.selectRows('order by id', []));
  return (await Promise.all(rows)).flat();
}

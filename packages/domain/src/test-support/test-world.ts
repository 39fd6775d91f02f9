import { v4 as uuidv4 } from 'uuid';
import {
  applyOp,
  compareActivityEvents,
  getLineId,
  getStockId,
  groupActivityEvents,
  loadWorkingSet,
  mapTables,
  TABLE_NAMES,
} from '../index.ts';
import { isValidOp, rowSchemas } from '../validation/index.ts';

const QUARTZ = 'minecraft:quartz';
export const STONE = 'minecraft:stone';
export const MEMBER_A = '00000000-0000-4000-8000-00000000000a';
export const MEMBER_B = '00000000-0000-4000-8000-00000000000b';

/** A world with one project list, whose ops go through `loadWorkingSet` as a real host's do. */
export async function createTestWorld() {
  const worldId = uuidv4();
  const listId = uuidv4();
  const tables = mapTables(() => new Map());
  const listRows = (table) => [...tables[table].values()];
  const source = {
    fetchRows: async (ids) =>
      mapTables((table) => ids[table].flatMap((id) => tables[table].get(id) ?? [])),
    fetchEntriesOfOps: async (opIds) =>
      listRows('counterEntries').filter((entry) => opIds.includes(entry.opId)),
    fetchEntriesInRanges: async (ranges) =>
      listRows('counterEntries').filter((entry) =>
        ranges.some((range) => range.counterId === entry.counterId && entry.at >= range.since),
      ),
  };
  let seq = 0;

  async function apply(kind, args, { at = 1000, actorId = MEMBER_A } = {}) {
    const op = { id: uuidv4(), kind, args: { listId, itemId: QUARTZ, ...args }, at };
    if (!isValidOp(op)) throw new Error(`Invalid op: ${JSON.stringify(op)}`);
    const workingSet = await loadWorkingSet(source, worldId, [op]);
    const outcome = applyOp(workingSet, op, { actorId, seq: ++seq });
    const changedRows = workingSet.getChangedRows();
    for (const table of TABLE_NAMES) {
      for (const row of changedRows[table])
        tables[table].set(row.id, rowSchemas[table].assert(row));
    }
    return { opId: op.id, outcome };
  }

  const settings = {
    name: 'Survival',
    icon: STONE,
    theme: 'plains',
    enabledPacks: ['minecraft'],
    gameVersion: '1.21.1',
  };
  await apply('world.create', settings, { at: 1 });
  await apply('list.create', { kind: 'project', name: 'Town hall' }, { at: 1 });

  return {
    worldId,
    listId,
    apply,
    listRows,
    patchRow: (table, id, fields) => tables[table].set(id, { ...tables[table].get(id), ...fields }),
    getWorld: () => tables.worlds.get(worldId),
    getList: () => tables.lists.get(listId),
    getLine: (itemId = QUARTZ) => tables.materialLines.get(getLineId(listId, itemId)),
    getStock: (itemId) => tables.stocks.get(getStockId(listId, itemId)),
    getFeed: () => groupActivityEvents(listRows('activityEvents').sort(compareActivityEvents)),
    getSnapshot() {
      const { worlds, counterEntries, ...snapshotTables } = mapTables(listRows);
      return { world: worlds[0], ...snapshotTables };
    },
  };
}

export async function createTestWorldWithLine(target) {
  const world = await createTestWorld();
  await world.apply('line.add', { amount: target }, { at: 1 });
  return world;
}

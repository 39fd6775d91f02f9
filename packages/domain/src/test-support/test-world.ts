import { v4 as uuidv4 } from 'uuid';
import {
  applyOps,
  compareActivityEvents,
  getCredits,
  getLineId,
  getStorageId,
  groupActivityEvents,
  mapTables,
  TABLE_NAMES,
} from '../index.ts';
import { isValidOp, rowSchemas } from '../validation/index.ts';

export const QUARTZ = 'minecraft:quartz';
export const STONE = 'minecraft:stone';
export const MEMBER_A = '00000000-0000-4000-8000-00000000000a';
export const MEMBER_B = '00000000-0000-4000-8000-00000000000b';
export const BY_B = { actorId: MEMBER_B };

function createRowSource(tables) {
  return {
    fetchRows: async (ids) =>
      mapTables((table) => ids[table].flatMap((id) => tables[table].get(id) ?? [])),
    fetchRowsByField: async (table, field, values) =>
      [...tables[table].values()].filter((row) => values.includes(row[field])),
    fetchEntriesInRanges: async (ranges) =>
      [...tables.counterEntries.values()].filter((entry) =>
        ranges.some((range) => range.itemId === entry.itemId && entry.at >= range.since),
      ),
  };
}

/** A world's tables, whose ops go through a `RowSource` as a real host's do. */
export function createTestHost(worldId, listId) {
  const tables = mapTables(() => new Map());
  const source = createRowSource(tables);
  const listRows = (table) => [...tables[table].values()];
  let seq = 100;

  /** The op names quartz in the first list, unless `args` say otherwise. */
  function createOp(kind, args, { at = 1000, actorId = MEMBER_A, id = uuidv4(), change } = {}) {
    const op = { id, kind, args: { listId, itemId: QUARTZ, ...args }, at, change };
    if (!isValidOp(op)) throw new Error(`Invalid op: ${JSON.stringify(op)}`);
    return { ...op, actorId, seq: ++seq };
  }

  function saveRows(rows) {
    for (const table of TABLE_NAMES) {
      for (const row of rows[table] ?? []) tables[table].set(row.id, rowSchemas[table].assert(row));
    }
  }

  async function applyBatch(ops, options) {
    const result = await applyOps(source, worldId, ops, options);
    saveRows(result.changedRows);
    return result;
  }

  async function apply(kind, args, options) {
    const op = createOp(kind, args, options);
    return { opId: op.id, outcome: (await applyBatch([op])).outcomes[0] };
  }

  const getFeed = () => groupActivityEvents(listRows('activityEvents').sort(compareActivityEvents));
  return {
    worldId,
    listId,
    source,
    createOp,
    saveRows,
    applyBatch,
    apply,
    listRows,
    getFeed,
    patchRow: (table, id, fields) => tables[table].set(id, { ...tables[table].get(id), ...fields }),
    getWorld: () => tables.worlds.get(worldId),
    getList: (id = listId) => tables.lists.get(id),
    getLine: (itemId = QUARTZ, id = listId) => tables.materialLines.get(getLineId(id, itemId)),
    getStored: (itemId = QUARTZ) => tables.storageItems.get(getStorageId(worldId, itemId))?.have,
    listOpenJobs: () => listRows('jobs').filter((job) => !job.released),
    listEvents: (type) => getFeed().flatMap(({ event }) => (event.type === type ? event : [])),
    getCredit: (memberId, kind = 'gathered') =>
      getCredits(listRows('activityEvents'))
        .filter((credit) => credit.memberId === memberId)
        .reduce((sum, credit) => sum + credit[kind], 0),
    getSnapshot() {
      const { counterEntries, fieldEdits, ...snapshot } = mapTables(listRows);
      return snapshot;
    },
    /** Adds a list with a quartz line, and returns its id. */
    async addList(target, id = uuidv4()) {
      await apply('list.create', { listId: id, kind: 'materials', name: 'Harbor' }, { at: 1 });
      await apply('line.add', { listId: id, amount: target }, { at: 1 });
      return id;
    },
  };
}

/** A world with one empty project list. */
export async function createTestWorld(worldId = uuidv4(), listId = uuidv4()) {
  const world = createTestHost(worldId, listId);
  const settings = {
    name: 'Survival',
    icon: STONE,
    theme: 'plains',
    enabledPacks: ['minecraft'],
    gameVersion: '1.21.1',
  };
  await world.apply('world.create', settings, { at: 1 });
  await world.apply('list.create', { kind: 'project', name: 'Town hall' }, { at: 1 });
  return world;
}

export async function createTestWorldWithLine(target, have = 0) {
  const world = await createTestWorld();
  await world.apply('line.add', { amount: target }, { at: 1 });
  if (have > 0) await world.apply('line.collect', { amount: have }, { at: 1 });
  return world;
}

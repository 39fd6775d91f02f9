import { v4 as uuidv4 } from 'uuid';
import { expect, test } from 'vitest';
import { isValidOp } from '../ops/schemas.ts';
import { getLineId } from '../rows/ids.ts';
import { createTestHost, MEMBER_A, QUARTZ, STONE } from '../test-support/test-world.ts';
import { upgradeOps, upgradeWorld } from './index.ts';

const [worldId, listId, otherListId, deletedListId] = [uuidv4(), uuidv4(), uuidv4(), uuidv4()];
const commonFields = { worldId, order: 0, updatedAt: 10, updatedBy: MEMBER_A, fieldTimes: {} };
const lineFields = { ...commonFields, listId, claimedBy: null, note: '', removed: false };
const line = { ...lineFields, id: getLineId(listId, QUARTZ), itemId: QUARTZ, target: 72, have: 20 };

const createList = (id) => ({
  ...commonFields,
  id,
  kind: 'project',
  name: 'Hall',
  lineCount: 1,
  nextOrder: 1,
  deleted: id === deletedListId,
});
const createStock = (stockListId, have) => ({
  ...commonFields,
  id: uuidv4(),
  listId: stockListId,
  itemId: STONE,
  have,
});

function createEntry(fields) {
  const { opId = uuidv4() } = fields;
  return {
    ...{
      id: `${opId}:0`,
      opId,
      worldId,
      listId,
      memberId: MEMBER_A,
      at: 10,
      seq: 1,
      undone: false,
    },
    ...{ counterId: line.id, counterTable: 'materialLines', initialHave: 0 },
    ...{ targetBefore: 72, haveBefore: 0, removedBefore: false },
    ...fields,
  };
}

function upgradeState(tables) {
  const world = {
    ...{ ...commonFields, id: worldId, name: 'Survival', icon: STONE, theme: 'plains' },
    ...{ enabledPacks: ['minecraft'], gameVersion: '26.2', preferStonecutter: false },
    ...{ ownerId: null, shared: false, listCount: 2, nextOrder: 3, createdAt: 1, deleted: false },
  };
  const lists = [listId, otherListId, deletedListId].map(createList);
  const emptyTables = { members: [], taskLines: [], stocks: [], planChoices: [], taskEvents: [] };
  return upgradeWorld({ world, lists, materialLines: [line], ...emptyTables, ...tables });
}

function openWorld(tables, entries = []) {
  const { rows, upgradeEntry } = upgradeState(tables);
  const world = createTestHost(worldId, listId);
  world.saveRows({ ...rows, counterEntries: entries.map(upgradeEntry) });
  return world;
}

function upgradeOp(kind, args, entryFields) {
  const op = { id: uuidv4(), at: 10, kind, args: { listId, itemId: STONE, ...args } };
  const entries = entryFields ? [createEntry({ ...entryFields, opId: op.id })] : [];
  const context = { memberId: MEMBER_A, enabledPacks: ['minecraft', 'ae2'], packVersions: [] };
  const [upgradedOp] = upgradeOps([op], { ...context, entries });
  expect([upgradedOp.id, isValidOp(upgradedOp)]).toEqual([op.id, true]);
  return upgradedOp;
}

test("Storage is the sum of the undeleted lists' stocks", () => {
  const stocks = [
    createStock(listId, 30),
    createStock(otherListId, 50),
    createStock(deletedListId, 7),
  ];
  expect(openWorld({ stocks }).getStored(STONE)).toBe(80);
});

test('a claim becomes a job', () => {
  const world = openWorld({ materialLines: [{ ...line, claimedBy: MEMBER_A }] });
  expect(world.listOpenJobs()).toMatchObject([{ subjectId: line.id, memberId: MEMBER_A }]);
});

test('a late op merges with upgraded entries', async () => {
  const world = openWorld({}, [createEntry({ action: 'setHave', amount: 20 })]);
  await world.apply('line.collect', { amount: 16 }, { at: 5 });
  expect(world.getLine().have).toBe(20);
});

test('a queued undo of an upgraded removal restores the progress', async () => {
  const removal = createEntry({ action: 'remove', amount: 0, haveBefore: 20 });
  const world = openWorld({ materialLines: [{ ...line, removed: true }] }, [removal]);
  await world.apply('undo', { opId: removal.opId });
  expect(world.getLine()).toMatchObject({ have: 20, target: 72, removed: false });
});

test('a task that was ticked twice keeps only the event of its last tick', () => {
  const task = {
    ...lineFields,
    id: uuidv4(),
    title: 'Dig',
    done: true,
    doneBy: MEMBER_A,
    doneAt: 9,
  };
  const taskEvents = [5, 9].map((createdAt) => ({
    id: uuidv4(),
    listId,
    memberId: MEMBER_A,
    type: 'taskDone',
    taskTitle: 'Old title',
    createdAt,
    undone: false,
  }));
  const { upgradeEvent } = upgradeState({ taskLines: [task], taskEvents });
  expect(taskEvents.map(upgradeEvent)).toMatchObject([
    { undone: true },
    { undone: false, taskId: task.id },
  ]);
});

test('a queued Total held on stock becomes the difference that it made', () => {
  const entryFields = { counterTable: 'stocks', action: 'setHave', amount: 12, haveBefore: 30 };
  expect(upgradeOp('stock.setHave', { have: 12, mode: 'total' }, entryFields)).toMatchObject({
    kind: 'storage.adjust',
    args: { itemId: STONE, delta: -18 },
  });
});

test('a queued entry still uses up its inputs', () => {
  const stockChanges = [{ itemId: QUARTZ, delta: -4 }];
  expect(upgradeOp('line.collect', { amount: 4, stockChanges }).args.craft.changes).toEqual(
    stockChanges,
  );
});

test('a queued claim becomes a job of its author', () => {
  expect(upgradeOp('line.update', { claimed: true })).toMatchObject({
    kind: 'job.assign',
    args: { memberId: MEMBER_A },
  });
});

test('a queued list of packs becomes its differences', () => {
  expect(upgradeOp('world.update', { enabledPacks: ['minecraft', 'create'] }).args).toMatchObject({
    addedPacks: ['create'],
    removedPacks: ['ae2'],
  });
});

import { v4 as uuidv4 } from 'uuid';
import { expect, test } from 'vitest';
import {
  BY_B,
  createTestWorld,
  createTestWorldWithLine,
  STONE,
} from '../test-support/test-world.ts';

const TASK_ID = uuidv4();
const NEW_TASK_ID = uuidv4();
const EMPTY_LIST_ID = uuidv4();
const NEW_LIST_ID = uuidv4();
const REMOVE_TASK = ['task.update', { taskId: TASK_ID, removed: true }];
const MOVE_LINE = ['line.move', { newListId: EMPTY_LIST_ID }];
const REPLACE_LINE = ['line.replace', { newItemId: STONE }];
const COLLECT_STONE = ['line.collect', { itemId: STONE, amount: 16 }];

test.each([
  ['a request that holds an amount', ['line.add', { itemId: STONE, amount: 5 }], COLLECT_STONE],
  ['a replacement that holds an amount', REPLACE_LINE, COLLECT_STONE],
  [
    'a move that holds an amount',
    MOVE_LINE,
    ['line.collect', { listId: EMPTY_LIST_ID, amount: 1 }],
  ],
  [
    'a replacement that was replaced again',
    REPLACE_LINE,
    ['line.replace', { itemId: STONE, newItemId: 'minecraft:dirt' }],
  ],
  ['a replacement of a line that a friend removed', REPLACE_LINE, ['line.remove', {}]],
  ['a move of a line that a friend removed', MOVE_LINE, ['line.remove', {}]],
  ['a move out of a list that a friend deleted', MOVE_LINE, ['list.delete', {}]],
  [
    'a new task that is done',
    ['task.create', { taskId: NEW_TASK_ID, title: 'Light the mine' }],
    ['task.update', { taskId: NEW_TASK_ID, done: true }],
  ],
  ["a line's removal that a friend repeated", ['line.remove', {}], ['line.remove', {}]],
  ["a task's removal that a friend repeated", REMOVE_TASK, REMOVE_TASK],
  [
    'a new list that has a line',
    ['list.create', { listId: NEW_LIST_ID, kind: 'materials', name: 'Harbor' }],
    ['line.add', { listId: NEW_LIST_ID, amount: 1 }],
  ],
  [
    'a pack that a later change has merged',
    ['world.update', { addedPacks: ['create'] }],
    ['world.update', { addedPacks: ['mekanism'] }],
  ],
])('undoing %s changes nothing, and says so', async (_description, ownOp, friendOp) => {
  const world = await createTestWorldWithLine(72, 20);
  await world.apply('task.create', { taskId: TASK_ID, title: 'Dig' });
  await world.apply('list.create', { listId: EMPTY_LIST_ID, kind: 'materials', name: 'Mill' });
  const { opId } = await world.apply(...ownOp);
  await world.apply(...friendOp, BY_B);
  const expectedSnapshot = world.getSnapshot();

  const { outcome } = await world.apply('undo', { opId });

  expect(outcome).toEqual({ status: 'applied', notice: 'UNDO_CONFLICT' });
  expect(world.getSnapshot()).toEqual(expectedSnapshot);
});

test("an offline undo of a new list and its line keeps a friend's later request", async () => {
  const world = await createTestWorld();
  const listId = NEW_LIST_ID;
  const creation = await world.apply('list.create', { listId, kind: 'materials', name: 'Harbor' });
  const request = await world.apply('line.add', { listId, amount: 72 });
  await world.apply('line.add', { listId, amount: 5 }, { ...BY_B, at: 3000 });

  await world.applyBatch(
    [request, creation].map(({ opId }) => world.createOp('undo', { opId }, { at: 2000 })),
  );

  expect(world.getList(listId)).toMatchObject({ deleted: false, lineCount: 1 });
});

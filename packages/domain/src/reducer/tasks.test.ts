import { v4 as uuidv4 } from 'uuid';
import { expect, test } from 'vitest';
import {
  BY_B,
  createTestHost,
  createTestWorld,
  MEMBER_A,
  MEMBER_B,
} from '../test-support/test-world.ts';

const taskId = uuidv4();

async function createWorldWithDoneTask() {
  const world = await createTestWorld();
  await world.apply('task.create', { taskId, title: 'Light the mine' });
  const { opId } = await world.apply('task.update', { taskId, done: true });
  return { world, opId };
}

function expectDoneBy(world, memberId) {
  expect(world.listRows('taskLines')).toMatchObject([{ done: true, doneBy: memberId }]);
  expect(world.listEvents('taskDone')).toMatchObject([{ memberId }]);
}

test('a task that two members complete is done once, by the first', async () => {
  const { world } = await createWorldWithDoneTask();
  await world.apply('task.update', { taskId, done: true }, BY_B);
  expectDoneBy(world, MEMBER_A);
});

test('the second member is credited when the first undoes their tick', async () => {
  const { world, opId } = await createWorldWithDoneTask();
  await world.apply('task.update', { taskId, done: true }, BY_B);
  await world.apply('undo', { opId });
  expectDoneBy(world, MEMBER_B);
});

test('an unticked task leaves the feed', async () => {
  const { world } = await createWorldWithDoneTask();
  await world.apply('task.update', { taskId, done: false }, BY_B);
  expect(world.listEvents('taskDone')).toEqual([]);
});

test('undoing an untick credits the member who did the task', async () => {
  const { world } = await createWorldWithDoneTask();
  const { opId } = await world.apply('task.update', { taskId, done: false }, BY_B);
  await world.apply('undo', { opId }, BY_B);
  expectDoneBy(world, MEMBER_A);
});

test('the last open line finishes its list', async () => {
  const { world } = await createWorldWithDoneTask();
  expect(world.getFeed()[0].event).toMatchObject({ type: 'listFinished', memberId: MEMBER_A });
});

test('a list with a new open line is no longer shown as finished', async () => {
  const { world } = await createWorldWithDoneTask();
  await world.apply('line.add', { amount: 1 });
  expect(world.listEvents('listFinished')).toEqual([]);
});

test('the earlier of two ticks is credited although it arrives last', async () => {
  const { world } = await createWorldWithDoneTask();
  await world.apply('task.update', { taskId, done: true }, { ...BY_B, at: 500 });
  expectDoneBy(world, MEMBER_B);
});

test('undoing an untick credits the first of two members who ticked', async () => {
  const { world } = await createWorldWithDoneTask();
  await world.apply('task.update', { taskId, done: true }, BY_B);
  await world.apply('undo', await world.apply('task.update', { taskId, done: false }));
  expectDoneBy(world, MEMBER_A);
});

test('undoing a tick and an untick credits the member who did the task before a snapshot', async () => {
  const { world } = await createWorldWithDoneTask();
  const copy = createTestHost(world.worldId, world.listId);
  copy.saveRows(world.getSnapshot());
  const untick = await copy.apply('task.update', { taskId, done: false }, BY_B);
  const tick = await copy.apply('task.update', { taskId, done: true }, BY_B);
  for (const { opId } of [tick, untick]) await copy.apply('undo', { opId }, BY_B);
  expectDoneBy(copy, MEMBER_A);
});

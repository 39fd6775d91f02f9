import { v4 as uuidv4 } from 'uuid';
import { expect, test } from 'vitest';
import { LIMITS } from '../limits.ts';
import {
  createTestWorld,
  createTestWorldWithLine,
  MEMBER_A,
  MEMBER_B,
} from '../test-support/test-world.ts';

test('each field keeps the value with the greatest timestamp', async () => {
  const world = await createTestWorld();
  await world.apply('world.update', { name: 'Newer' }, { at: 20 });
  await world.apply('world.update', { name: 'Older', theme: 'ocean' }, { at: 10 });
  expect(world.getWorld()).toMatchObject({ name: 'Newer', theme: 'ocean' });
});

test.each([
  ['world.update', { name: 'Renamed' }, 'FORBIDDEN'],
  ['world.delete', {}, 'FORBIDDEN'],
  ['world.update', { theme: 'ocean' }, undefined],
  ['list.delete', {}, undefined],
])("a collaborator's %s %j has the refusal reason %s", async (kind, args, expectedReason) => {
  const world = await createTestWorld();
  world.patchRow('worlds', world.worldId, { ownerId: MEMBER_A, shared: true });
  const { outcome } = await world.apply(kind, args, { actorId: MEMBER_B });
  expect(outcome.reason).toBe(expectedReason);
});

test.each(['list.delete', 'world.delete'])('an op after %s is refused as GONE', async (kind) => {
  const world = await createTestWorldWithLine(10);
  await world.apply(kind, {});
  const { outcome } = await world.apply('line.collect', { amount: 1 });
  expect(outcome.reason).toBe('GONE');
});

test('a full world refuses a new list', async () => {
  const world = await createTestWorld();
  world.patchRow('worlds', world.worldId, { listCount: LIMITS.listsPerWorld });
  const { outcome } = await world.apply('list.create', {
    listId: uuidv4(),
    kind: 'tasks',
    name: 'More',
  });
  expect(outcome.reason).toBe('LIST_LIMIT');
});

test('a task that two members complete is done once, by the first', async () => {
  const world = await createTestWorld();
  const taskId = uuidv4();
  await world.apply('task.create', { taskId, title: 'Light the mine' });
  await world.apply('task.update', { taskId, done: true });
  await world.apply('task.update', { taskId, done: true }, { actorId: MEMBER_B });
  expect(world.listRows('taskLines')).toMatchObject([{ done: true, doneBy: MEMBER_A }]);
  expect(world.getFeed()).toHaveLength(1);
});

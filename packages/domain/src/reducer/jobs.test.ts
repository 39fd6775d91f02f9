import { expect, test } from 'vitest';
import { getMemberRowId } from '../rows/ids.ts';
import {
  BY_B,
  createTestWorldWithLine,
  MEMBER_A,
  MEMBER_B,
  STONE,
} from '../test-support/test-world.ts';

const LINE_CLAIM = { taskId: null, memberId: MEMBER_A, amount: null };
const MATERIAL_CLAIM = { ...LINE_CLAIM, listId: null };

async function createWorldWithMember(leftAt = null) {
  const world = await createTestWorldWithLine(72);
  const { worldId } = world;
  const id = getMemberRowId(worldId, MEMBER_B);
  const member = { id, worldId, userId: MEMBER_B, displayName: 'B', role: 'collaborator' };
  world.saveRows({ members: [{ ...member, joinedAt: 1, leftAt }] });
  return world;
}

test('several members share one material', async () => {
  const world = await createWorldWithMember();
  await world.apply('job.assign', { ...MATERIAL_CLAIM, amount: 10 });
  await world.apply('job.assign', { ...MATERIAL_CLAIM, memberId: MEMBER_B, amount: 20 }, BY_B);
  expect(world.listOpenJobs().map((job) => job.amount)).toEqual([10, 20]);
});

test('a second claim replaces the first', async () => {
  const world = await createWorldWithMember();
  await world.apply('job.assign', { ...LINE_CLAIM, amount: 10 });
  await world.apply('job.assign', LINE_CLAIM);
  expect(world.listOpenJobs()).toMatchObject([{ amount: null }]);
});

test('asking a member is an event', async () => {
  const world = await createWorldWithMember();
  await world.apply('job.assign', { ...LINE_CLAIM, memberId: MEMBER_B });
  expect(world.listEvents('jobAsked')).toMatchObject([{ details: { assigneeId: MEMBER_B } }]);
});

test('a former member cannot be asked', async () => {
  const world = await createWorldWithMember(5);
  const { outcome } = await world.apply('job.assign', { ...LINE_CLAIM, memberId: MEMBER_B });
  expect([outcome.reason, world.listRows('jobs')]).toEqual(['NOT_A_MEMBER', []]);
});

test("handing a job back keeps the other members' jobs", async () => {
  const world = await createWorldWithMember();
  await world.apply('job.assign', LINE_CLAIM);
  await world.apply('job.assign', { ...LINE_CLAIM, memberId: MEMBER_B });
  await world.apply('job.release', LINE_CLAIM);
  expect(world.listOpenJobs()).toMatchObject([{ memberId: MEMBER_B }]);
});

test('replace carries the jobs to the new line', async () => {
  const world = await createWorldWithMember();
  await world.apply('job.assign', LINE_CLAIM);
  await world.apply('line.replace', { newItemId: STONE }, BY_B);
  expect(world.listOpenJobs().at(-1)).toMatchObject({ itemId: STONE, memberId: MEMBER_A });
});

test('a line that is requested again has no jobs', async () => {
  const world = await createWorldWithMember();
  await world.apply('job.assign', LINE_CLAIM);
  await world.apply('line.remove', {});
  await world.apply('line.add', { amount: 5 });
  expect(world.listOpenJobs()).toEqual([]);
});

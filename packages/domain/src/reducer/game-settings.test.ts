import { expect, test } from 'vitest';
import { createTestWorld } from '../test-support/test-world.ts';

const packVersions = [
  { packId: 'create', gameVersions: ['1.20.1', '1.21.1'] },
  { packId: 'mekanism', gameVersions: ['1.20.1', '1.21.1', '26.4'] },
  { packId: 'recent', gameVersions: ['26.4'] },
];

async function applyUpdates(...updates) {
  const world = await createTestWorld();
  const ops = updates.map((args) => world.createOp('world.update', { ...args, packVersions }));
  const { outcomes } = await world.applyBatch(ops);
  return { world, lastNotice: outcomes.at(-1).notice };
}

test('packs that two members turn on are both kept', async () => {
  const { world } = await applyUpdates({ addedPacks: ['create'] }, { addedPacks: ['mekanism'] });
  expect(world.getWorld().enabledPacks).toEqual(['minecraft', 'create', 'mekanism']);
});

test("a version that lacks a friend's pack loses, and its author is told", async () => {
  const { world, lastNotice } = await applyUpdates(
    { addedPacks: ['create'] },
    { gameVersion: '26.2' },
  );
  expect([world.getWorld().gameVersion, lastNotice]).toEqual(['1.21.1', 'GAME_CONFLICT']);
});

test("a pack moves the world off a friend's version, and an event says so", async () => {
  const { world } = await applyUpdates({ gameVersion: '26.2' }, { addedPacks: ['create'] });
  expect(world.listEvents('gameChanged')[0].details).toMatchObject({
    gameVersion: '1.21.1',
    addedPacks: ['create'],
  });
});

test('a pack that shares no version with the others stays off', async () => {
  const { world, lastNotice } = await applyUpdates(
    { addedPacks: ['create'] },
    { addedPacks: ['recent'], gameVersion: '26.4' },
  );
  expect(world.getWorld()).toMatchObject({
    enabledPacks: ['minecraft', 'create'],
    gameVersion: '1.21.1',
  });
  expect(lastNotice).toBe('GAME_CONFLICT');
});

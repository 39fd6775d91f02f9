import { expect, test } from 'vitest';
import { createSharedWorld } from './test-support/shared-world.ts';

const PACK_VERSIONS = [{ packId: 'create', gameVersions: ['1.20.1', '1.21.1'] }];

/** The friend makes `friendOp` offline, and syncs after the owner's `ownerOp` has. */
async function mergeOps(ownerOp, friendOp, world?) {
  const { owner, friend, waitForSync, reconnectDevice } = world ?? (await createSharedWorld());
  friend.setOnline(false);
  await owner.dispatchOp(...ownerOp);
  await waitForSync();
  await friend.dispatchOp(...friendOp);
  await reconnectDevice(friend);
  return { owner: owner.notices, friend: friend.notices };
}

test('both hear of a removal that had not seen an amount', async () => {
  expect(await mergeOps(['line.collect', { amount: 16 }], ['line.remove'])).toEqual({
    owner: [{ type: 'loggedLineRemoved', listName: 'Town hall' }],
    friend: [{ type: 'applied', notice: 'UNSEEN_AMOUNTS', opCount: 1 }],
  });
});

test('nobody hears of a removal that had seen every amount', async () => {
  const { owner, friend, waitForSync } = await createSharedWorld();
  await owner.dispatchOp('line.collect', { amount: 16 });
  await waitForSync();
  await friend.dispatchOp('line.remove');
  await waitForSync();
  expect([...owner.notices, ...friend.notices]).toEqual([]);
});

test.each([
  ['line.remove', 'LINE_REMOVED'],
  ['list.delete', 'LIST_DELETED'],
])('an amount that follows %s gives its author one notice', async (kind, notice) => {
  expect(await mergeOps([kind], ['line.collect', { amount: 16 }])).toEqual({
    owner: [],
    friend: [{ type: 'applied', notice, opCount: 1 }],
  });
});

test('a player who logged to a list hears of its deletion', async () => {
  const { owner } = await mergeOps(['line.collect', { amount: 16 }], ['list.delete']);
  expect(owner).toEqual([{ type: 'loggedListDeleted', listName: 'Town hall' }]);
});

test("a player hears when their game version gives way to a friend's mod", async () => {
  const { owner } = await mergeOps(
    ['world.update', { gameVersion: '26.2', packVersions: PACK_VERSIONS }],
    ['world.update', { addedPacks: ['create'], packVersions: PACK_VERSIONS }],
  );
  expect(owner).toEqual([
    { type: 'gameVersionChanged', worldName: 'Survival', gameVersion: '1.21.1' },
  ]);
});

import { expect, test } from 'vitest';
import { DAY_MS, describeContract, MINUTE_MS } from '../test-support/test-backends.ts';
import { shareWorld, shareWorldWithFriend } from '../test-support/test-device.ts';

const YEAR_MS = 365 * DAY_MS;
const STONE = 'minecraft:stone';

describeContract('merging', (backend) => {
  test("a late Total held keeps a friend's newer collection", async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    const offlineOp = owner.createOp('line.setHave', { have: 100, mode: 'total' });
    backend.now += 5 * MINUTE_MS;
    await friend.sendOp('line.collect', { amount: 64 });

    await owner.syncOnce([offlineOp]);

    expect(owner.getLine().have).toBe(164);
  });

  test("a late collection loses to a friend's newer Total held, and is still credited", async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    const offlineOp = owner.createOp('line.collect', { amount: 16 });
    backend.now += 5 * MINUTE_MS;
    await friend.sendOp('line.setHave', { have: 100, mode: 'total' });

    await owner.syncOnce([offlineOp]);

    expect(owner.getLine().have).toBe(100);
    expect(owner.listRows('activityEvents')).toContainEqual(
      expect.objectContaining({ type: 'collected', memberId: owner.userId, delta: 16 }),
    );
  });

  test('concurrent requests for more of an item add up', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    await owner.sendOp('line.setTarget', { target: 10 });

    await Promise.all([
      owner.sendOp('line.add', { amount: 5 }),
      friend.sendOp('line.add', { amount: 7 }),
    ]);
    await owner.syncOnce();

    expect(owner.getLine().target).toBe(22);
  });

  test('two devices that add the same item make one line', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);

    await friend.sendOp('line.add', { itemId: STONE, amount: 72 });
    await owner.sendOp('line.add', { itemId: STONE, amount: 72 });

    const stoneLines = owner.listRows('materialLines').filter((line) => line.itemId === STONE);
    expect(stoneLines).toMatchObject([{ target: 144 }]);
  });

  test('concurrent collections that cross the target complete the line once', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);

    await Promise.all(
      [owner, friend].map((device) => device.sendOp('line.collect', { amount: 40 })),
    );
    await owner.syncOnce();

    expect(owner.getLine().have).toBe(80);
    expect(owner.listEvents('completed')).toHaveLength(1);
  });

  test('an op whose reply was lost is applied once', async () => {
    const owner = await shareWorld(backend);
    const op = owner.createOp('line.collect', { amount: 16 });
    const lostResponse = await owner.sendExchange([op]);

    const response = await owner.syncOnce([op]);

    expect(response.results).toEqual(lostResponse.results);
    expect(owner.getLine().have).toBe(16);
  });

  test('an op repeated within and across concurrent requests is applied once', async () => {
    const owner = await shareWorld(backend);
    const op = owner.createOp('line.collect', { amount: 16 });

    await Promise.all(Array.from({ length: 10 }, () => owner.sendExchange([op, op])));
    await owner.syncOnce();

    expect(owner.getLine().have).toBe(16);
  });

  test('a set from a clock that is a year ahead loses to a set that is made after it arrives', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    await owner.sendOp('line.setHave', { have: 5, mode: 'total' }, backend.now + YEAR_MS);
    backend.now += MINUTE_MS;

    await friend.sendOp('line.setHave', { have: 50, mode: 'total' });

    expect(friend.getLine().have).toBe(50);
  });

  test('an offline set from a clock that jumped a year loses to a set that was made later', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    const setArgs = { have: 5, mode: 'total' };
    const offlineOp = owner.createOp('line.setHave', setArgs, backend.now + YEAR_MS);
    backend.now += MINUTE_MS;
    await friend.sendOp('line.setHave', { have: 50, mode: 'total' });
    backend.now += MINUTE_MS;

    await owner.syncOnce([offlineOp], backend.now + YEAR_MS);

    expect(owner.getLine().have).toBe(50);
  });

  test('a clock jump does not move an earlier collection before the creation of its line', async () => {
    const owner = await shareWorld(backend);
    await owner.sendOp('line.add', { itemId: STONE, amount: 64 });
    backend.now += MINUTE_MS;
    const offlineOp = owner.createOp('line.collect', { itemId: STONE, amount: 16 });

    await owner.syncOnce([offlineOp], backend.now + YEAR_MS);

    expect(owner.getLine(STONE).have).toBe(16);
  });

  test('500 queued ops all arrive after an expired session is renewed', async () => {
    const owner = await shareWorld(backend);
    const ops = Array.from({ length: 500 }, () => owner.createOp('line.collect', { amount: 1 }));
    backend.now += DAY_MS;
    await expect(owner.syncOnce(ops)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });

    await owner.refreshSession();
    await owner.syncOnce(ops);

    expect(owner.getLine().have).toBe(500);
  });

  test('an invalid op is refused alone', async () => {
    const owner = await shareWorld(backend);

    const { results } = await owner.syncOnce([
      owner.createOp('line.collect', { amount: 1e300 }),
      owner.createOp('line.update', { note: 'a\u0000b' }),
      owner.createOp('line.collect', { amount: 16 }),
    ]);

    expect(results.map((result) => result.outcome)).toEqual([
      ...Array(2).fill({ status: 'refused', reason: 'INVALID' }),
      { status: 'applied' },
    ]);
  });

  test('a refused op stays refused when it is sent again', async () => {
    const owner = await shareWorld(backend);
    const op = owner.createOp('line.collect', { itemId: STONE, amount: 16 });
    await owner.sendExchange([op]);
    await owner.sendOp('line.add', { itemId: STONE, amount: 64 });

    const { results } = await owner.syncOnce([op]);

    expect(results[0].outcome).toEqual({ status: 'refused', reason: 'GONE' });
  });

  test('an amount for a removed line is reported, and returns when the removal is undone', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    const removeOp = owner.createOp('line.remove');
    await owner.syncOnce([removeOp]);

    const outcome = await friend.sendOp('line.collect', { amount: 16 });
    await owner.sendOp('undo', { opId: removeOp.id });

    expect(outcome).toEqual({ status: 'applied', notice: 'LINE_REMOVED' });
    expect(owner.getLine()).toMatchObject({ have: 16, removed: false });
  });

  test.each([
    ['world.update', { name: 'Renamed' }],
    ['world.delete', {}],
  ])("a collaborator's %s %j is refused", async (kind, args) => {
    const { friend } = await shareWorldWithFriend(backend);

    expect(await friend.sendOp(kind, args)).toEqual({ status: 'refused', reason: 'FORBIDDEN' });
  });

  test('a deleted world sends its tombstone and refuses later ops', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    await owner.sendOp('world.delete');

    const outcome = await friend.sendOp('line.collect', { amount: 16 });

    expect(outcome).toEqual({ status: 'refused', reason: 'GONE' });
    expect(friend.listRows('worlds')).toMatchObject([{ deleted: true }]);
    expect(await backend.api.listWorlds(friend.accessToken)).toEqual([]);
  });

  test('text with quotes, backslashes and emoji arrives unchanged', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    const note = `'); drop table "lists"; -- \\u0000 {ñ} 👨‍👩‍👧 $1`;

    await owner.sendOp('line.update', { note });
    await friend.syncOnce();

    expect(friend.getLine().note).toBe(note);
  });
});

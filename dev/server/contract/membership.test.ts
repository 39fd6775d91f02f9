import { compareActivityEvents, LIMITS } from '@village-planner/domain';
import { ATTEMPT_LIMITS } from '@village-planner/server/service/attempts.ts';
import { expect, test } from 'vitest';
import { DAY_MS, describeContract } from '../test-support/test-backends.ts';
import {
  joinWorld,
  shareWorld,
  shareWorldWithFriend,
  signInNewPlayer,
} from '../test-support/test-device.ts';

const UNKNOWN_CODE = 'ZZZZZZZZ';
const INVALID_INVITE = { code: 'INVITE_INVALID', message: 'code is unknown, expired or revoked.' };

describeContract('membership', (backend) => {
  const createInvite = (owner) => backend.api.createInvite(owner.accessToken, owner.worldId);

  async function redeemAsNewPlayer(code) {
    return backend.api.redeemInvite((await signInNewPlayer(backend)).accessToken, code);
  }

  test('a code is accepted in lowercase and with separators', async () => {
    const owner = await shareWorld(backend);
    const { code } = await createInvite(owner);

    const world = await redeemAsNewPlayer(` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());

    expect(world.id).toBe(owner.worldId);
  });

  test("redeeming a code of one's own world changes nothing", async () => {
    const owner = await shareWorld(backend);

    await backend.api.redeemInvite(owner.accessToken, (await createInvite(owner)).code);

    expect((await owner.syncOnce()).rows.members).toEqual([]);
  });

  test('a code expires after exactly 7 days', async () => {
    const { code } = await createInvite(await shareWorld(backend));

    backend.now += 7 * DAY_MS - 1;
    await expect(redeemAsNewPlayer(code)).resolves.toMatchObject({ name: 'Survival' });
    backend.now += 1;
    await expect(redeemAsNewPlayer(code)).rejects.toMatchObject(INVALID_INVITE);
  });

  test('a revoked code is invalid and no longer listed', async () => {
    const owner = await shareWorld(backend);
    const keptInvite = await createInvite(owner);
    const { code } = await createInvite(owner);

    await backend.api.revokeInvite(owner.accessToken, owner.worldId, code);

    await expect(redeemAsNewPlayer(code)).rejects.toMatchObject(INVALID_INVITE);
    expect(await backend.api.listInvites(owner.accessToken, owner.worldId)).toEqual([keptInvite]);
  });

  test.each([UNKNOWN_CODE, 'too short', ''])('the code %j is invalid', async (code) => {
    await expect(redeemAsNewPlayer(code)).rejects.toMatchObject(INVALID_INVITE);
  });

  test('the code of a deleted world is invalid', async () => {
    const owner = await shareWorld(backend);
    const { code } = await createInvite(owner);
    await owner.sendOp('world.delete');

    await expect(redeemAsNewPlayer(code)).rejects.toMatchObject(INVALID_INVITE);
  });

  test('parallel guesses by one account stop at its limit', async () => {
    const { accessToken } = await signInNewPlayer(backend);
    const { maxCount } = ATTEMPT_LIMITS.invalidInvitesPerAccount;

    const errorCodes = await Promise.all(
      Array.from({ length: maxCount + 5 }, () =>
        backend.api.redeemInvite(accessToken, UNKNOWN_CODE).catch((error) => error.code),
      ),
    );

    expect(errorCodes.sort()).toEqual([
      ...Array(maxCount).fill('INVITE_INVALID'),
      ...Array(5).fill('RATE_LIMITED'),
    ]);
  });

  test('guesses from one address block even a valid code until the window ends', async () => {
    const { code } = await createInvite(await shareWorld(backend));
    const { maxCount, windowMs } = ATTEMPT_LIMITS.invalidInvitesPerAddress;
    await Promise.allSettled(
      Array.from({ length: maxCount }, () => redeemAsNewPlayer(UNKNOWN_CODE)),
    );

    await expect(redeemAsNewPlayer(code)).rejects.toMatchObject({
      code: 'RATE_LIMITED',
      retryAfterSeconds: windowMs / 1000,
    });
    backend.now += windowMs;
    await expect(redeemAsNewPlayer(code)).resolves.toMatchObject({ name: 'Survival' });
  });

  test('a full world admits a player only after a member leaves', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    const { code } = await createInvite(owner);
    for (let count = 2; count < LIMITS.membersPerWorld; count++) await redeemAsNewPlayer(code);

    await expect(redeemAsNewPlayer(code)).rejects.toMatchObject({ code: 'WORLD_FULL' });
    await backend.api.leaveWorld(friend.accessToken, friend.worldId);
    await expect(redeemAsNewPlayer(code)).resolves.toMatchObject({ id: owner.worldId });
  });

  test('a removed member is told that the membership ended, and their ops are not applied', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);

    await backend.api.removeMember(owner.accessToken, owner.worldId, friend.userId);

    await expect(friend.sendOp('line.collect', { amount: 16 })).rejects.toMatchObject({
      code: 'FORBIDDEN',
      reason: 'MEMBERSHIP_ENDED',
    });
    await owner.syncOnce();
    expect(owner.getLine().have).toBe(0);
  });

  const departures = [
    ['leaves', (_owner, friend) => backend.api.leaveWorld(friend.accessToken, friend.worldId)],
    [
      'is removed',
      (owner, friend) => backend.api.removeMember(owner.accessToken, owner.worldId, friend.userId),
    ],
    ['deletes the account', (_owner, friend) => backend.api.deleteAccount(friend.accessToken)],
  ];

  test('a join is recorded as an event, ordered among the ops', async () => {
    const owner = await shareWorld(backend);
    await owner.sendOp('line.collect', { amount: 1 });
    const friend = await joinWorld(backend, owner);
    await owner.sendOp('line.collect', { amount: 16 });

    expect(owner.listRows('activityEvents').sort(compareActivityEvents).slice(0, 3)).toMatchObject([
      { delta: 16 },
      { type: 'memberJoined', memberId: friend.userId },
      { delta: 1 },
    ]);
  });

  test.each(departures)('an event records a member who %s', async (_title, endMembership) => {
    const { owner, friend } = await shareWorldWithFriend(backend);

    await endMembership(owner, friend);
    await owner.syncOnce();

    expect(owner.listEvents('memberLeft')).toMatchObject([{ memberId: friend.userId }]);
  });

  test.each(departures)(
    'only the jobs of a member who %s are released',
    async (_title, endMembership) => {
      const { owner, friend } = await shareWorldWithFriend(backend);
      for (const { userId: memberId } of [owner, friend]) {
        await owner.sendOp('job.assign', { taskId: null, memberId, amount: 36 });
      }

      await endMembership(owner, friend);
      await owner.syncOnce();

      expect(owner.listRows('jobs')).toMatchObject([
        { memberId: owner.userId, released: false },
        { memberId: friend.userId, released: true },
      ]);
    },
  );

  test('removing a member revokes the live codes', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    const { code } = await createInvite(owner);

    await backend.api.removeMember(owner.accessToken, owner.worldId, friend.userId);

    await expect(redeemAsNewPlayer(code)).rejects.toMatchObject(INVALID_INVITE);
  });

  test('a former member can join again with a new code', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    await backend.api.removeMember(owner.accessToken, owner.worldId, friend.userId);

    const rejoinedFriend = await joinWorld(backend, owner, friend);

    expect(rejoinedFriend.getMember(friend.userId).leftAt).toBeNull();
  });

  test('an owner who leaves transfers the world to the longest-standing member', async () => {
    const { owner, friend } = await shareWorldWithFriend(backend);
    const newcomer = await joinWorld(backend, owner);

    await backend.api.leaveWorld(owner.accessToken, owner.worldId);
    await newcomer.syncOnce();

    expect(newcomer.listRows('worlds')).toMatchObject([{ ownerId: friend.userId }]);
    const owners = newcomer.listRows('members').filter((member) => member.role === 'owner');
    expect(owners).toMatchObject([{ userId: friend.userId }]);
  });

  test("a non-member's exchange does not fail a member's concurrent one", async () => {
    const owner = await shareWorld(backend);
    const nonMember = await signInNewPlayer(backend);
    const nonMemberRequest = {
      cursor: null,
      ops: [owner.createOp('line.collect', { amount: 64 })],
    };

    const results = await Promise.allSettled([
      owner.sendOp('line.collect', { amount: 1 }),
      backend.api.syncWorld(nonMember.accessToken, owner.worldId, nonMemberRequest),
      owner.sendOp('line.collect', { amount: 1 }),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });
});

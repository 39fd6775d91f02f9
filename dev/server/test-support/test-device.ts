import { randomUUID } from 'node:crypto';
import { getLineId, mapTables, TABLE_NAMES } from '@village-planner/domain';
import { expect, onTestFinished, vi } from 'vitest';
import { createSampleSnapshot, QUARTZ, uploadSnapshot } from '../sample-world.ts';

export function createPlayerName() {
  return `Player ${randomUUID().slice(0, 8)}`;
}

export function signInNewPlayer(backend) {
  return backend.signIn(createPlayerName());
}

export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 60_000, interval: 10 });
}

/** A minimal client that stores the rows it receives and predicts nothing. */
export function createDevice(backend, session, { worldId, listId }) {
  const tables = mapTables(() => new Map());
  const device = {
    ...session,
    ...session.account,
    worldId,
    listId,
    cursor: null,
    pulledClock: 0,
    listRows: (table) => [...tables[table].values()],
    listEvents: (type) => device.listRows('activityEvents').filter((event) => event.type === type),
    getLine: (itemId = QUARTZ) => tables.materialLines.get(getLineId(listId, itemId)),
    getMember: (userId) => device.listRows('members').find((member) => member.userId === userId),
    createOp: (kind, args = {}, at = backend.now) => ({
      id: randomUUID(),
      kind,
      args: { listId, itemId: QUARTZ, ...args },
      at,
    }),

    /** Sends one exchange and ignores the response, as if the reply were lost. */
    sendExchange(ops = [], deviceTime = backend.now) {
      const { cursor, pulledClock, accessToken } = device;
      return backend.api.syncWorld(accessToken, worldId, { cursor, ops, deviceTime, pulledClock });
    },

    async syncOnce(ops, deviceTime) {
      const response = await device.sendExchange(ops, deviceTime);
      for (const table of TABLE_NAMES) {
        for (const row of response.rows[table]) tables[table].set(row.id, row);
      }
      Object.assign(device, { cursor: response.cursor, pulledClock: response.worldClock });
      return response;
    },

    async pullAllPages() {
      const pages = [await device.syncOnce()];
      while (pages.at(-1).hasMore) pages.push(await device.syncOnce());
      return pages;
    },

    /** Returns the op's outcome. */
    async sendOp(kind, args, at) {
      const { results } = await device.syncOnce([device.createOp(kind, args, at)]);
      return results[0].outcome;
    },

    async refreshSession() {
      Object.assign(device, await backend.api.refreshSession(device.refreshToken));
    },
  };
  return device;
}

/** Shares a world whose list needs 72 quartz, and returns the owner's device. */
export async function shareWorld(backend, session) {
  const ownerSession = session ?? (await signInNewPlayer(backend));
  const listId = randomUUID();
  const addOp = { kind: 'line.add', args: { listId, itemId: QUARTZ, amount: 72 } };
  const snapshot = await createSampleSnapshot(listId, [addOp]);
  await uploadSnapshot(backend.api, ownerSession.accessToken, snapshot);
  const owner = createDevice(backend, ownerSession, { worldId: snapshot.worlds[0].id, listId });
  await owner.pullAllPages();
  return owner;
}

export async function joinWorld(backend, owner, session) {
  const friend = createDevice(backend, session ?? (await signInNewPlayer(backend)), owner);
  const { code } = await backend.api.createInvite(owner.accessToken, owner.worldId);
  await backend.api.redeemInvite(friend.accessToken, code);
  await friend.pullAllPages();
  return friend;
}

export async function shareWorldWithFriend(backend) {
  const owner = await shareWorld(backend);
  return { owner, friend: await joinWorld(backend, owner) };
}

export function openLiveListener(api, accessToken) {
  const listener = { onReady: vi.fn(), onWorldChanged: vi.fn(), onClose: vi.fn() };
  const connection = api.openLiveConnection(accessToken, listener);
  onTestFinished(() => connection.close());
  return listener;
}

export async function openReadyListener(api, accessToken) {
  const listener = openLiveListener(api, accessToken);
  await waitUntil(() => expect(listener.onReady).toHaveBeenCalled());
  return listener;
}

/** Returns a shared world with the `ids` that `createSampleInputs` takes. */
export async function shareSampleWorld(backend) {
  const { owner, friend } = await shareWorldWithFriend(backend);
  const { worldId, listId } = owner;
  const { code } = await backend.api.createInvite(owner.accessToken, worldId);
  return { owner, friend, ids: { worldId, listId, memberId: friend.userId, inviteCode: code } };
}

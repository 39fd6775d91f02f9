import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createThrowawayDatabase } from '../../../dev/server/index.ts';
import {
  createServerEnvironment,
  createServerSessions,
  startServerProcess,
} from '../../../dev/server/server-process.ts';
import {
  createDevice,
  joinWorld,
  openReadyListener,
  shareWorld,
  waitUntil,
} from '../../../dev/server/test-support/test-device.ts';
import { createHttpSyncApi } from '../../mobile/src/data/sync/http-sync-api.ts';
import { ATTEMPT_LIMITS } from './service/attempts.ts';

let database;
let environment;
let instances;

async function startInstance() {
  const serverProcess = await startServerProcess(environment);
  return { ...serverProcess, api: createHttpSyncApi(serverProcess.url), now: Date.now() };
}

// Two processes of the production entry point start together on an empty database.
beforeEach(async () => {
  instances = [];
  database = await createThrowawayDatabase();
  environment = createServerEnvironment(database.url);
  await Promise.all([0, 1].map(async () => instances.push(await startInstance())));
});

afterEach(async () => {
  await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
  await database?.drop();
});

function terminateDatabaseConnections() {
  return database.runQuery(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'village-planner'`,
  );
}

test('instances that migrate at the same time both become healthy and ready', async () => {
  const urls = instances.flatMap(({ url }) => [`${url}/health`, `${url}/ready`]);

  const responses = await Promise.all(urls.map((url) => fetch(url)));

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200]);
});

test('a killed instance and cut connections lose no acknowledged op and double none', async () => {
  const [ownerSession, ...friendSessions] = await createServerSessions(environment, 8);
  const owner = await shareWorld(instances[0], ownerSession);
  for (const session of friendSessions) await joinWorld(instances[0], owner, session);
  const acknowledgedOpIds = [];
  const failureCodes = new Set();
  let isLoadRunning = true;

  async function runDevice(session) {
    const loadBalancer = { now: Date.now() };
    const device = createDevice(loadBalancer, session, owner);
    let op;
    for (let requestCount = 0; isLoadRunning || op; requestCount++) {
      Object.assign(loadBalancer, { api: instances[requestCount % 2].api, now: Date.now() });
      op ??= device.createOp('line.collect', { amount: 1 });
      try {
        await device.syncOnce([op]);
        acknowledgedOpIds.push(op.id);
        op = undefined;
      } catch (error) {
        failureCodes.add(error.code);
        await sleep(5);
      }
    }
    return device;
  }

  function waitForProgress() {
    const expectedCount = acknowledgedOpIds.length + 50;
    return waitUntil(() => expect(acknowledgedOpIds.length).toBeGreaterThan(expectedCount));
  }

  const runningDevices = [ownerSession, ...friendSessions].map(runDevice);
  try {
    for (const index of [0, 1]) {
      await waitForProgress();
      await terminateDatabaseConnections();
      await waitForProgress();
      await instances[index].stop('SIGKILL');
      await terminateDatabaseConnections();
      instances[index] = await startInstance();
    }
  } finally {
    isLoadRunning = false;
  }

  for (const device of await Promise.all(runningDevices)) {
    await device.pullAllPages();
    const storedOpIds = device.listRows('counterEntries').map((entry) => entry.opId);
    expect(storedOpIds.sort()).toEqual(acknowledgedOpIds.sort());
    expect(device.getLine().have).toBe(acknowledgedOpIds.length);
  }
  expect(failureCodes.difference(new Set(['UNAVAILABLE']))).toEqual(new Set(['NETWORK']));
});

test('30 players who race for the last seat leave exactly 20 members', async () => {
  const [ownerSession, ...sessions] = await createServerSessions(environment, 1 + 18 + 30);
  const owner = await shareWorld(instances[0], ownerSession);
  const { code } = await instances[0].api.createInvite(owner.accessToken, owner.worldId);
  const redeemInvite = ({ accessToken }, index) =>
    instances[index % 2].api.redeemInvite(accessToken, code);
  await Promise.all(sessions.slice(0, 18).map(redeemInvite));

  const results = await Promise.allSettled(sessions.slice(18).map(redeemInvite));

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(
    Array(29).fill('WORLD_FULL'),
  );
  await owner.syncOnce();
  expect(owner.listRows('members')).toHaveLength(20);
});

test('the limit on invalid codes holds across instances', async () => {
  const [{ accessToken }] = await createServerSessions(environment, 1);
  const { maxCount } = ATTEMPT_LIMITS.invalidInvitesPerAccount;
  const guessCode = (instance) => instance.api.redeemInvite(accessToken, 'ZZZZZZZZ');
  await Promise.allSettled(Array(maxCount).fill(instances[0]).map(guessCode));

  await expect(guessCode(instances[1])).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

test('after a cut connection, sockets are told to sync and notifications cross instances again', async () => {
  const [session] = await createServerSessions(environment, 1);
  const owner = await shareWorld(instances[0], session);
  const listener = await openReadyListener(instances[1].api, session.accessToken);

  await terminateDatabaseConnections();
  await waitUntil(() => expect(listener.onReady).toHaveBeenCalledTimes(2));
  await owner.sendOp('line.collect', { amount: 16 });

  await waitUntil(() =>
    expect(listener.onWorldChanged).toHaveBeenCalledWith(owner.worldId, owner.cursor),
  );
});

test('a sign-out on one instance closes the socket and refuses the token on the other', async () => {
  const [{ accessToken, refreshToken }] = await createServerSessions(environment, 1);
  const listener = await openReadyListener(instances[1].api, accessToken);

  await instances[0].api.signOut(refreshToken);

  await expect(instances[1].api.listWorlds(accessToken)).rejects.toMatchObject({
    code: 'UNAUTHENTICATED',
  });
  await waitUntil(() => expect(listener.onClose).toHaveBeenCalledWith('UNAUTHENTICATED'));
});

test('SIGTERM lets a request in progress finish, and the process exits with code 0', async () => {
  const [session] = await createServerSessions(environment, 1);
  const owner = await shareWorld(instances[0], session);
  const listener = await openReadyListener(instances[0].api, session.accessToken);
  const lockHolder = new Client(database.url);
  await lockHolder.connect();
  await lockHolder.query('begin; select from "worldHeads" for update');
  const outcome = owner.sendOp('line.collect', { amount: 16 });
  const lockWaitQuery = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await waitUntil(async () => expect(await database.runQuery(lockWaitQuery)).toHaveLength(1));

  const exitCode = instances[0].stop('SIGTERM');
  await waitUntil(() => expect(listener.onClose).toHaveBeenCalled());
  await lockHolder.end();

  expect(await outcome).toEqual({ status: 'applied' });
  expect(await exitCode).toBe(0);
});

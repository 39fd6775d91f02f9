import type { OpInput } from '@village-planner/domain';
import { CLOCK_ERRORS_MS, findOwner, runRandomAction } from './actions.ts';
import { checkFinalState } from './checks.ts';
import { MergeRun } from './merge-run.ts';
import { CREATE_WORLD_OP } from './random-edits.ts';
import type { EventCounts } from './sandbox.ts';
import { ignoreExpectedFailure, Scenario } from './scenario.ts';
import { MINUTE_MS } from './scheduler.ts';

const ACTION_COUNT = 50;
const MAX_ATTEMPT_COUNT = 100;
/** Leaves more ops after one exchange than a device replays, and fills more than one page. */
const BURST_TAP_COUNT = 760;

/** Repeats `sendRequest` as a player would, until it gets through the faults. */
async function retryRequest<Result>(
  { sandbox }: Scenario,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await sandbox.scheduler.runUntilSettled(sendRequest());
    } catch (error) {
      if (attempt === MAX_ATTEMPT_COUNT) throw error;
      ignoreExpectedFailure(error);
    }
  }
}

async function createLocalWorld(scenario: Scenario): Promise<void> {
  const { founder, players, tallyListId: listId } = scenario;
  await scenario.dispatchOps(founder, [
    CREATE_WORLD_OP,
    { kind: 'list.create', args: { listId, kind: 'materials', name: 'Tallies' } },
    ...players.map(({ tallyItemId: itemId }): OpInput => ({
      kind: 'line.add',
      args: { listId, itemId, amount: 40 },
    })),
  ]);
  for (let index = 0; index < 8; index++) await scenario.makeRandomEdit(founder);
  scenario.localOps = founder.queuedOps.splice(0);
  founder.undoStack = [];
}

async function shareWhileEditing(scenario: Scenario): Promise<void> {
  const { sandbox, founder, worldId } = scenario;
  const shareWorld = () => founder.device.engine.worlds.shareWorld(worldId);
  // The founder's first ops are stamped before any exchange has measured its clock.
  scenario.unsteadyPlayers.add(founder);
  shareWorld().catch((error: unknown) => founder.device.reportedFailures.push(error));
  await sandbox.scheduler.advanceTime(0);

  sandbox.faultRate = sandbox.random.pickItem([0.02, 0.1, 0.2]);
  for (let index = 0; index < 4; index++) {
    await scenario.makeRandomEdit(founder);
    await scenario.tapTally(founder, 1);
    await sandbox.scheduler.advanceTime(sandbox.random.getInteger(0, 200));
  }
  await retryRequest(scenario, shareWorld);
}

/** The model must know the owner and the members at the arrival of each op. */
function trackMembership(scenario: Scenario): void {
  const { api } = scenario.sandbox.backend;
  const originalApi = { ...api };
  const recordMembership = () => scenario.recordMembership();
  api.leaveWorld = (...args) => originalApi.leaveWorld(...args).finally(recordMembership);
  api.removeMember = (...args) => originalApi.removeMember(...args).finally(recordMembership);
  api.redeemInvite = (...args) => originalApi.redeemInvite(...args).finally(recordMembership);
  recordMembership();
}

/** One device of each account redeems the invite. Its other devices must find the world unaided. */
async function joinWorld(scenario: Scenario): Promise<void> {
  const { founder, players, worldId } = scenario;
  const { worlds } = founder.device.engine;
  const { code } = await retryRequest(scenario, () => worlds.createInvite(worldId));
  const joinedNames = new Set([founder.accountName]);
  for (const { accountName, device } of players) {
    if (joinedNames.has(accountName)) continue;
    joinedNames.add(accountName);
    await retryRequest(scenario, () => device.engine.worlds.joinWorld(code));
  }
}

async function runRandomActions(scenario: Scenario): Promise<void> {
  const { sandbox, players } = scenario;
  const { random, scheduler } = sandbox;
  const hasBurst = players.length <= 3 && random.getBoolean(0.06);
  const burstIndex = hasBurst ? random.getInteger(0, ACTION_COUNT - 1) : -1;
  for (let index = 0; index < ACTION_COUNT; index++) {
    if (index === burstIndex) {
      sandbox.countEvent('burst');
      await scenario.tapTally(random.pickItem(players), BURST_TAP_COUNT);
    }
    await runRandomAction(scenario);
    await scheduler.advanceTime(random.pickItem([0, 0, 20, 100, 400, 3_000]));
  }

  const owner = findOwner(scenario);
  if (owner?.canSeeWorld() && random.getBoolean(0.05)) {
    await scenario.dispatchOps(owner, [{ kind: 'world.delete', args: {} }]);
  }
}

/** Ends the faults, and waits for a whole poll interval in which nothing changes on the server. */
async function waitUntilQuiescent({ sandbox, players, worldId }: Scenario): Promise<void> {
  sandbox.faultRate = 0;
  sandbox.serverVersion = 'same';
  for (const { device } of players) {
    device.setOnline(true);
    device.events.emit('foreground', true);
  }
  const getSignedOutPlayers = () =>
    players.filter(({ device }) => {
      const { account, isSessionEnded } = device.engine.state.getState();
      return account === null || isSessionEnded;
    });

  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
    const previousOpCount = sandbox.backend.getOpLog(worldId).length;
    for (const { device, accountName } of getSignedOutPlayers()) await device.signIn(accountName);
    await sandbox.scheduler.advanceTime(MINUTE_MS + 5_000);
    const hasNewOps = sandbox.backend.getOpLog(worldId).length > previousOpCount;
    if (!hasNewOps && getSignedOutPlayers().length === 0) return;
  }
  throw new Error('The devices never stopped sending ops.');
}

/** Runs one seed. Rejects, naming the seed, if any check fails. */
export async function runSeed(seed: number): Promise<EventCounts> {
  const scenario = new Scenario(seed);
  try {
    await new MergeRun(seed).runEdits();
    for (const { device, accountName } of scenario.players) {
      device.clockErrorMs = scenario.sandbox.random.pickItem(CLOCK_ERRORS_MS);
      await device.launchApp();
      await device.signIn(accountName);
    }
    await createLocalWorld(scenario);
    await shareWhileEditing(scenario);
    trackMembership(scenario);
    await joinWorld(scenario);
    await runRandomActions(scenario);
    await waitUntilQuiescent(scenario);
    checkFinalState(scenario);
    return scenario.sandbox.eventCounts;
  } catch (error) {
    const command = `npm run simulate -- --seeds 1 --from ${seed}`;
    throw new Error(`Seed ${seed} failed. Repeat it with: ${command}`, { cause: error });
  } finally {
    for (const { device } of scenario.players) device.dispose();
  }
}

/** Runs consecutive seeds, and returns the sums of their event counts. */
export async function runSeeds(firstSeed: number, seedCount: number): Promise<EventCounts> {
  const totals: EventCounts = {};
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    for (const [name, count] of Object.entries(await runSeed(seed))) {
      totals[name] = (totals[name] ?? 0) + count;
    }
  }
  return totals;
}

import type { Player } from './player.ts';
import { ignoreExpectedFailure, type Scenario } from './scenario.ts';
import { DAY_MS, MINUTE_MS, YEAR_MS } from './scheduler.ts';
import { SERVER_VERSIONS } from './server-faults.ts';

export const CLOCK_ERRORS_MS = [0, 0, 3_000, -3_000, 10 * MINUTE_MS, -DAY_MS, YEAR_MS, -YEAR_MS];

type Action = (scenario: Scenario, player: Player) => unknown;

/** Lets `request` overlap the following actions. */
function startRequest(player: Player, request: Promise<unknown>): void {
  request.catch((error: unknown) => player.device.reportedFailures.push(error));
}

export function findOwner({ players, memberships }: Scenario): Player | undefined {
  return players.find(({ device }) => device.getAccountId() === memberships.at(-1)?.ownerId);
}

async function joinByInvite(scenario: Scenario, { device }: Player): Promise<void> {
  const invite = await findOwner(scenario)?.device.engine.worlds.createInvite(scenario.worldId);
  if (invite) await device.engine.worlds.joinWorld(invite.code);
}

function createBackup(scenario: Scenario): void {
  const { sandbox, worldId, memberships } = scenario;
  const backup = sandbox.backend.createBackup();
  scenario.restoreBackup = () => {
    for (const { opId, outcome } of sandbox.backend.getOpLog(worldId)) {
      scenario.discardedStatuses.set(opId, outcome.status);
    }
    sandbox.backend.restoreBackup(backup);
    scenario.memberships = memberships;
    sandbox.countEvent('restore');
  };
}

const ACTIONS = {
  async editWorld(scenario, player) {
    const editCount = scenario.sandbox.random.getInteger(1, 2);
    for (let index = 0; index < editCount; index++) await scenario.makeRandomEdit(player);
  },
  tapTally: (scenario, player) => scenario.tapTally(player, 1),
  changeConnectivity: ({ sandbox }, { device }) => device.setOnline(sandbox.random.getBoolean()),
  changeForeground: ({ sandbox }, { device }) =>
    device.events.emit('foreground', sandbox.random.getBoolean()),
  restartApp: (_scenario, { device }) => device.launchApp(),
  changeClock({ sandbox, unsteadyPlayers }, player) {
    player.device.clockErrorMs = sandbox.random.pickItem(CLOCK_ERRORS_MS);
    unsteadyPlayers.add(player);
  },
  expireAccessTokens: ({ sandbox }) => sandbox.scheduler.advanceTime(16 * MINUTE_MS),
  toggleSignIn(_scenario, { device, accountName }) {
    const { account, isSessionEnded } = device.engine.state.getState();
    const isSignedIn = account !== null && !isSessionEnded;
    const action = isSignedIn ? device.engine.accounts.signOut() : device.signIn(accountName);
    return action.catch(ignoreExpectedFailure);
  },
  removeMember(scenario, player) {
    const owner = findOwner(scenario);
    const userId = player.device.getAccountId();
    if (!owner || userId === undefined || owner.accountName === player.accountName) return;
    // The player may be the owner by the time that the request arrives, which the server refuses.
    owner.device.engine.worlds.removeMember(scenario.worldId, userId).catch(() => undefined);
  },
  leaveWorld: ({ worldId }, player) =>
    startRequest(player, player.device.engine.worlds.leaveWorld(worldId)),
  joinWorld: (scenario, player) => startRequest(player, joinByInvite(scenario, player)),
  changeServerVersion({ sandbox }) {
    const isSame = sandbox.serverVersion === 'same';
    sandbox.serverVersion = isSame ? sandbox.random.pickItem(SERVER_VERSIONS) : 'same';
  },
  createBackup,
  restoreBackup: (scenario) => scenario.restoreBackup?.(),
} satisfies Record<string, Action>;

const ACTION_WEIGHTS: Record<keyof typeof ACTIONS, number> = {
  editWorld: 110,
  tapTally: 30,
  changeConnectivity: 24,
  changeForeground: 4,
  restartApp: 8,
  changeClock: 6,
  expireAccessTokens: 1,
  toggleSignIn: 2,
  removeMember: 1,
  leaveWorld: 1,
  joinWorld: 4,
  changeServerVersion: 8,
  createBackup: 5,
  restoreBackup: 5,
};

export const ACTION_NAMES = Object.keys(ACTIONS);

export async function runRandomAction(scenario: Scenario): Promise<void> {
  const { sandbox, players } = scenario;
  const name = sandbox.random.pickWeightedKey(ACTION_WEIGHTS);
  sandbox.countEvent(`action ${name}`);
  await ACTIONS[name](scenario, sandbox.random.pickItem(players));
}

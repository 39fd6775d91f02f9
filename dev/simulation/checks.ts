import assert from 'node:assert/strict';
import { getOpListId, mapTables, type RowSet } from '@village-planner/domain';
import type { WorldModel } from './model/world-model.ts';
import { MAX_LATENCY_MS } from './network-link.ts';
import type { Player } from './player.ts';
import { isExpectedFailure, type Scenario } from './scenario.ts';
import { checkServerAgainstModel } from './server-checks.ts';

function sortRowsById(rows: RowSet): RowSet {
  return mapTables((table) =>
    rows[table].toSorted((left, right) => (left.id < right.id ? -1 : 1)),
  ) as RowSet;
}

/** An op that was applied before a restore must be applied again, unless its list is deleted. */
function checkResentOps({ sandbox, worldId, dispatchedOps, discardedStatuses }: Scenario): void {
  const { worlds, lists } = sandbox.backend.getRows(worldId);
  if (worlds.some(({ deleted }) => deleted)) return;
  const exemptListIds = new Set(lists.filter(({ deleted }) => deleted).map(({ id }) => id));
  for (const { opId, outcome } of sandbox.backend.getOpLog(worldId)) {
    const op = dispatchedOps.get(opId)?.op;
    const listId = op && getOpListId(op);
    if (outcome.status === 'applied' || listId === undefined) continue;
    // A replacement depends on the order of arrival, and later ops depend on the line that it makes.
    if (op?.kind === 'line.replace') exemptListIds.add(listId);
    const wasApplied = discardedStatuses.get(opId) === 'applied';
    assert(!wasApplied || exemptListIds.has(listId), `Op ${opId} was lost in a restore.`);
  }
}

function checkOpsArrived(scenario: Scenario, player: Player, model: WorldModel): void {
  const { sandbox, worldId } = scenario;
  const serverTimes = new Map(sandbox.backend.getOpLog(worldId).map(({ opId, at }) => [opId, at]));
  const unsentEntries = player.device
    .readTable('outbox')
    .filter(({ status }) => status !== 'acknowledged');
  for (const { op, status, accountId: actorId } of unsentEntries) {
    assert.equal(status, 'blocked', `Op ${op.id} is still pending.`);
    const outcome = model.applyOp({ ...op, actorId }, { ownerId: actorId, memberIds: [actorId] });
    assert.equal(outcome, 'GONE', `Op ${op.id} need not be blocked.`);
    sandbox.countEvent('blockedOp');
  }

  for (const { id, kind } of player.queuedOps) {
    const serverTime = serverTimes.get(id);
    if (serverTime === undefined) {
      const isBlocked = unsentEntries.some((entry) => entry.id === id);
      const wasRefused = scenario.discardedStatuses.get(id) === 'refused';
      assert(isBlocked || wasRefused, `${kind} ${id} was lost.`);
    } else if (!scenario.unsteadyPlayers.has(player)) {
      const errorMs = serverTime - (scenario.dispatchedOps.get(id)?.trueTime ?? 0);
      assert(Math.abs(errorMs) <= MAX_LATENCY_MS, `The time of op ${id} is ${errorMs} ms off.`);
    }
  }
}

/** Checks a run after the faults have ended and every device has had time to sync. */
export function checkFinalState(scenario: Scenario): void {
  const { sandbox, worldId } = scenario;
  const model = checkServerAgainstModel(scenario);
  checkResentOps(scenario);
  const serverRows = sortRowsById(sandbox.backend.getRows(worldId));
  const isWorldDeleted = serverRows.worlds.some(({ deleted }) => deleted);

  for (const player of scenario.players) {
    const { device } = player;
    assert.deepEqual(player.violations, []);
    assert.ifError(device.reportedFailures.find((error) => !isExpectedFailure(error)));
    assert.deepEqual(device.readTable('confirmedRows'), []);
    const isMember = serverRows.members.some(
      ({ userId, leftAt }) => userId === device.getAccountId() && leftAt === null,
    );
    if (isMember && !isWorldDeleted) {
      assert.deepEqual(device.readWorld(worldId), serverRows);
      checkOpsArrived(scenario, player, model);
      sandbox.countEvent('comparedDevice');
    } else {
      assert.deepEqual(Object.values(device.readWorld(worldId)).flat(), []);
    }
  }
}

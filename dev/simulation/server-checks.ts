import assert from 'node:assert/strict';
import { LOCAL_MEMBER_ID, type Op } from '@village-planner/domain';
import { checkOutcome, checkRows, getOutcomeName } from './model-checks.ts';
import { WorldModel } from './model/world-model.ts';
import type { Scenario } from './scenario.ts';

type LoggedOp = Op & { actorId: string };

function createSharedModel({ localOps, memberships: [membership] }: Scenario): WorldModel {
  assert(membership?.ownerId, 'The world was never shared.');
  const actorId = membership.ownerId;
  const model = new WorldModel();
  for (const op of localOps) {
    const isOwnJob = 'memberId' in op.args && op.args.memberId === LOCAL_MEMBER_ID;
    const args = isOwnJob ? { ...op.args, memberId: actorId } : op.args;
    model.applyOp({ ...op, args, actorId } as LoggedOp, membership);
  }
  model.forgetHistory();
  return model;
}

/** Counts the ways in which the applied `op` met the `earlierOps` of other members. */
function countInteractions({ sandbox }: Scenario, op: LoggedOp, earlierOps: LoggedOp[]): void {
  const otherOps = earlierOps.filter(({ actorId }) => actorId !== op.actorId);
  if (op.change?.kind && otherOps.some(({ at }) => at > op.at)) {
    sandbox.countEvent(`late ${op.change.kind}`);
  }
  if (op.kind === 'restore' && otherOps.some(({ id }) => id === op.args.eventId)) {
    sandbox.countEvent('restoreOfOtherMember');
  }
  if (op.kind === 'job.assign' && op.args.memberId !== op.actorId) {
    sandbox.countEvent('jobForOtherMember');
  }
}

/** The model takes only the order and the times from the server, and decides every outcome itself. */
export function checkServerAgainstModel(scenario: Scenario): WorldModel {
  const { sandbox, worldId, memberships, dispatchedOps } = scenario;
  const model = createSharedModel(scenario);
  const earlierOps: LoggedOp[] = [];
  for (const { opId, actorId, at, outcome } of sandbox.backend.getOpLog(worldId)) {
    const dispatchedOp = dispatchedOps.get(opId)?.op;
    const membership = memberships.findLast(({ opCount }) => opCount <= earlierOps.length);
    assert(dispatchedOp && membership, `The server has op ${opId}, which no member stored.`);
    const op = { ...dispatchedOp, at, actorId };
    checkOutcome(model, op, outcome, membership);
    sandbox.countEvent(`outcome ${getOutcomeName(outcome)}`);
    if (outcome.status === 'applied') countInteractions(scenario, op, earlierOps);
    earlierOps.push(op);
  }

  const rows = sandbox.backend.getRows(worldId);
  for (const { change, effects } of rows.counterEntries) {
    if (effects.length > 0) sandbox.countEvent(`effect ${change.action}`);
  }
  if (rows.members.every(({ leftAt }) => leftAt !== null)) model.removeLastMember();
  checkRows(model, rows, [...dispatchedOps.keys()]);
  return model;
}

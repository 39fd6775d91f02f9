import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { TABLE_NAMES, type Op, type OpOutcome, type RowSet } from '@village-planner/domain';
import { rowSchemas } from '@village-planner/domain/validation';
import { describeRows } from './describe-rows.ts';
import type { Membership } from './model/context.ts';
import type { WorldModel } from './model/world-model.ts';

/** These describe the state at the end of a batch, and the model knows no batches. */
const BATCH_NOTICES = ['LINE_REMOVED', 'UNSEEN_AMOUNTS'];
const MOVING_ACTIONS = ['take', 'storeSurplus', 'move', 'remove', 'restore'];

export function getOutcomeName(outcome: OpOutcome): string {
  return outcome.status === 'refused' ? outcome.reason : (outcome.notice ?? 'applied');
}

/** Applies `op` to `model`, which must arrive at `outcome` too. */
export function checkOutcome(
  model: WorldModel,
  op: Op & { actorId: string },
  outcome: OpOutcome,
  membership: Membership,
): void {
  const name = getOutcomeName(outcome);
  const expectedName = model.applyOp(op, membership);
  const message = `${op.kind} ${op.id}: ${name}, not ${expectedName}.`;
  assert.equal(BATCH_NOTICES.includes(name) ? 'applied' : name, expectedName, message);
}

function checkConservation({ counterEntries }: RowSet): void {
  for (const { id, change, effects } of counterEntries) {
    if (!MOVING_ACTIONS.includes(change.action)) continue;
    const netAmount = effects.reduce((sum, effect) => sum + effect.have + effect.discardedHave, 0);
    assert.equal(netAmount, 0, `The ${change.action} entry ${id} made ${netAmount} items.`);
  }
}

/** Checks the server's `rows` against `model`, which has had the same ops, `opIds`. */
export function checkRows(model: WorldModel, rows: RowSet, opIds: readonly string[]): void {
  for (const table of TABLE_NAMES) for (const row of rows[table]) rowSchemas[table].assert(row);
  checkConservation(rows);

  const { activityEvents } = rows;
  const actual = describeRows(rows, opIds);
  const expected = model.describeWorld(
    new Map(activityEvents.map(({ id, createdAt }) => [id, createdAt])),
  );
  // The server releases a departing member's jobs without an op.
  const departures = activityEvents.filter(({ type }) => type === 'memberLeft');
  const differences = Object.keys({ ...actual, ...expected })
    .filter((key) => !isDeepStrictEqual(actual[key], expected[key]))
    .filter(
      (key) =>
        !(key.startsWith('job') && departures.some(({ memberId }) => key.endsWith(memberId))),
    )
    .map((key) => ({ key, actual: actual[key], expected: expected[key] }));
  assert.deepEqual(differences, []);
}

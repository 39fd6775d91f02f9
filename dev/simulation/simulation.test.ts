import { opArgsSchemas } from '@village-planner/domain/validation';
import { expect, test } from 'vitest';
import { ACTION_NAMES } from './actions.ts';
import { runSeed, runSeeds } from './run-seed.ts';

const SEED_COUNT = 100;
const TIMEOUT_MS = 900_000;

const EXPECTED_EVENTS = [
  ...Object.keys(opArgsSchemas).map((kind) => `op ${kind}`),
  ...ACTION_NAMES.map((name) => `action ${name}`),
  ...['devices 2', 'devices 20', 'burst', 'restore', 'localCopy', 'failedWrite'],
  ...['lostRequest', 'lostReply', 'lostNotification', 'repeatedRequest', 'delayedMessage'],
  ...['error CURSOR_MISMATCH', 'error UNAUTHENTICATED', 'error FORBIDDEN'],
  ...['error CLIENT_TOO_OLD', 'error SERVER_TOO_OLD', 'unknownOp', 'partialResults'],
  ...['outcome GONE', 'outcome SPARE_SHORT', 'outcome LINE_REMOVED'],
  ...['late haul', 'late take', 'late craft', 'late assign', 'late restore', 'late undo'],
  ...['effect take', 'effect use', 'effect move', 'effect restore'],
  ...['restoreOfOtherMember', 'jobForOtherMember'],
];

test(
  `${SEED_COUNT} seeds converge on the model's state, and cover every op and fault`,
  { timeout: TIMEOUT_MS },
  async () => {
    const eventCounts = await runSeeds(1, SEED_COUNT);

    expect(EXPECTED_EVENTS.filter((name) => !(name in eventCounts))).toEqual([]);
    expect(eventCounts.comparedDevice).toBeGreaterThan(3 * SEED_COUNT);
    expect(eventCounts['outcome applied']).toBeGreaterThan(30 * SEED_COUNT);
  },
);

test('a seed reproduces its run', { timeout: TIMEOUT_MS }, async () => {
  expect(await runSeed(7)).toEqual(await runSeed(7));
});

import { expect, test } from 'vitest';
import { ACTION_NAMES } from './actions.ts';
import { OP_KINDS } from './random-ops.ts';
import { runSeed, runSeeds } from './run-seed.ts';

const SEED_COUNT = 200;
const TIMEOUT_MS = 900_000;

const EXPECTED_EVENTS = [
  ...OP_KINDS.map((kind) => `op ${kind}`),
  ...ACTION_NAMES.map((name) => `action ${name}`),
  ...['devices 2', 'devices 20', 'burst', 'restore', 'localCopy', 'failedWrite'],
  ...['lostRequest', 'lostReply', 'lostNotification', 'repeatedRequest', 'delayedMessage'],
  ...['error CURSOR_MISMATCH', 'error UNAUTHENTICATED', 'error FORBIDDEN', 'outcome GONE'],
];

test(
  `${SEED_COUNT} seeds converge, and cover every op and fault`,
  { timeout: TIMEOUT_MS },
  async () => {
    const eventCounts = await runSeeds(1, SEED_COUNT);

    expect(EXPECTED_EVENTS.filter((name) => !(name in eventCounts))).toEqual([]);
    expect(eventCounts.comparedDevice).toBeGreaterThan(3 * SEED_COUNT);
    expect(eventCounts['outcome applied']).toBeGreaterThan(30 * SEED_COUNT);
  },
);

test('a seed reproduces its run', async () => {
  expect(await runSeed(7)).toEqual(await runSeed(7));
});

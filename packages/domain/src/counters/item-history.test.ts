import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  BY_B,
  createTestWorld,
  createTestWorldWithLine,
  QUARTZ,
  STONE,
} from '../test-support/test-world.ts';

const [WORLD_ID, ...LIST_IDS] = [1, 2, 3].map(
  (index) => `00000000-0000-4000-8000-00000000000${index}`,
);

/** Kinds whose result depends on the order of the ops alone, and not on that of their arrival. */
const ORDERED_KINDS = [
  ...['add', 'put', 'setTarget', 'remove', 'collect', 'setHave', 'take', 'storeSurplus'].map(
    (action) => `line.${action}`,
  ),
  ...['collect', 'setHave', 'adjust'].map((action) => `storage.${action}`),
  'craft',
];

function createStepsArbitrary(kinds) {
  const stepArbitrary = fc.record({
    id: fc.uuid({ version: 4 }),
    kind: fc.constantFrom(...kinds),
    listIndex: fc.nat(1),
    amount: fc.integer({ min: 1, max: 20 }),
    mode: fc.constantFrom('total', 'done'),
    at: fc.integer({ min: 2, max: 200 }),
  });
  const comparator = (left, right) => left.at === right.at || left.id === right.id;
  return fc.uniqueArray(stepArbitrary, { minLength: 5, maxLength: 25, size: 'max', comparator });
}

function createStepOp(world, { id, kind, listIndex, amount, mode, at }, earlierSteps) {
  const earlierId = earlierSteps[amount % earlierSteps.length]?.id ?? id;
  const args = {
    ...{ amount, target: amount, have: amount, seenHave: amount, delta: -amount, mode },
    ...{ listId: LIST_IDS[listIndex], newListId: LIST_IDS[1 - listIndex], newItemId: STONE },
    ...{ opId: earlierId, eventId: earlierId, note: `Chest ${amount}` },
  };
  const craft = { amount, changes: [{ itemId: QUARTZ, delta: -amount }] };
  return kind === 'craft'
    ? world.createOp('storage.collect', { itemId: STONE, amount, craft }, { id, at })
    : world.createOp(kind, args, { id, at });
}

async function applySteps(steps, batchSize) {
  const world = await createTestWorld(WORLD_ID, LIST_IDS[0]);
  await world.apply('line.add', { amount: 10 }, { at: 1 });
  await world.addList(15, LIST_IDS[1]);
  const ops = steps.map((step, index) => createStepOp(world, step, steps.slice(0, index)));
  for (let index = 0; index < ops.length; index += batchSize) {
    await world.applyBatch(ops.slice(index, index + batchSize));
  }
  const pickFields = (table, fields, isIncluded = () => true) =>
    Object.fromEntries(
      world
        .listRows(table)
        .filter(isIncluded)
        .map((row) => [row.id, fields.map((field) => row[field])]),
    );
  return {
    lists: pickFields('lists', ['lineCount', 'openLineCount']),
    lines: pickFields('materialLines', ['target', 'have', 'discardedHave', 'removed', 'note']),
    storage: pickFields('storageItems', ['have']),
    events: pickFields(
      'activityEvents',
      ['type', 'delta', 'gathered', 'crafted'],
      (event) =>
        !event.undone && (event.mode !== null || ['completed', 'taken'].includes(event.type)),
    ),
  };
}

test('counters, credit and completions do not depend on the order of arrival', async () => {
  await fc.assert(
    fc.asyncProperty(
      createStepsArbitrary(ORDERED_KINDS),
      fc.integer({ min: 1, max: 5 }),
      async (steps, batchSize) => {
        const orderedSteps = steps.toSorted((left, right) => left.at - right.at);
        expect(await applySteps(steps, batchSize)).toEqual(await applySteps(orderedSteps, 1));
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('the result does not depend on how ops are batched', async () => {
  const kinds = [
    ...ORDERED_KINDS,
    'line.move',
    'line.replace',
    'line.update',
    'line.remove',
    'undo',
    'undo',
    'restore',
    'restore',
  ];
  await fc.assert(
    fc.asyncProperty(
      createStepsArbitrary(kinds),
      fc.integer({ min: 2, max: 25 }),
      async (steps, batchSize) => {
        expect(await applySteps(steps, batchSize)).toEqual(await applySteps(steps, 1));
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

async function createWorldWithLaterEntries(entryCount) {
  const world = await createTestWorldWithLine(1_000_000);
  const createTaps = (length, firstTime, options) =>
    Array.from({ length }, (_, index) =>
      world.createOp('line.collect', { amount: 1 }, { ...options, at: firstTime + index }),
    );
  await world.applyBatch(createTaps(entryCount, 1000));
  return { world, lateOps: createTaps(50, 10, BY_B) };
}

test('late taps rewrite no later entry or event', async () => {
  const { world, lateOps } = await createWorldWithLaterEntries(1000);
  const { changedRows } = await world.applyBatch(lateOps);
  expect([changedRows.counterEntries.length, changedRows.activityEvents.length]).toEqual([50, 50]);
});

test('late taps replay no later entry until the batch ends', async () => {
  const { world, lateOps } = await createWorldWithLaterEntries(1000);
  await world.applyBatch(lateOps, { maxReplayedEntries: lateOps.length });
  expect(world.getLine().have).toBe(1050);
});

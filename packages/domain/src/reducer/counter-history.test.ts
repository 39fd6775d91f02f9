import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestWorldWithLine } from '../test-support/test-world.ts';

const stepArbitrary = fc.record({
  action: fc.constantFrom('add', 'put', 'collect', 'setHave', 'setTarget', 'remove', 'undo'),
  amount: fc.integer({ min: 1, max: 99 }),
  at: fc.integer({ min: 1, max: 12 }),
});

function replayInTimeOrder(steps) {
  let line = { target: 10, have: 0, removed: false };
  for (const { action, amount } of steps.toSorted((left, right) => left.at - right.at)) {
    if (line.removed && (action === 'add' || action === 'put'))
      line = { target: amount, have: 0, removed: false };
    else if (action === 'add') line.target += amount;
    else if (action === 'put' || action === 'setTarget') line.target = amount;
    else if (action === 'collect') line.have += amount;
    else if (action === 'setHave') line.have = amount;
    else line.removed = true;
  }
  return line;
}

test('a line equals its ops replayed in time order, whatever their arrival order', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), async (steps) => {
      const world = await createTestWorldWithLine(10);
      const appliedSteps = [];
      for (const step of steps) {
        const { action, amount, at } = step;
        if (action !== 'undo') {
          const args = { amount, target: amount, have: amount, mode: 'total' };
          appliedSteps.push({ ...step, ...(await world.apply(`line.${action}`, args, { at })) });
        } else if (appliedSteps.length > 0) {
          const [{ opId }] = appliedSteps.splice(amount % appliedSteps.length, 1);
          await world.apply('undo', { opId }, { at });
        }
      }
      const expectedLine = replayInTimeOrder(appliedSteps);
      expect(world.getLine()).toMatchObject(expectedLine);
      expect(world.getList().lineCount).toBe(expectedLine.removed ? 0 : 1);
    }),
    { seed: 1, numRuns: 400 },
  );
});

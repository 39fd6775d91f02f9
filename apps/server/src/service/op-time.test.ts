import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { correctOpTime } from './op-time.ts';

const CLOCKS = {
  serverTime: 1_000,
  worldClock: 1_000,
  deviceTime: 1_000,
  pulledClock: 500,
  previousOpTime: 0,
};

test.each([
  ['keeps the time of a correct clock', 700, {}, 700],
  ['clamps a time in the future', 9_000, {}, 1_000],
  ['shifts back by the error of a clock that is ahead', 9_700, { deviceTime: 10_000 }, 700],
  ['does not shift forward for a slow request', 700, { deviceTime: 800 }, 700],
  ['keeps a time from before the jump', 700, { deviceTime: 10_000 }, 700],
  ['stops at the pulled clock after two jumps', 5_700, { deviceTime: 10_000 }, 500],
  ["stops at the device's previous op", 9_700, { deviceTime: 10_000, previousOpTime: 800 }, 800],
])('correctOpTime %s', (_title, at, clocks, expectedTime) => {
  expect(correctOpTime(at, { ...CLOCKS, ...clocks })).toBe(expectedTime);
});

test("a device's ops stay in order, between its pulled clock and the world clock", () => {
  const timeArbitrary = fc.integer({ min: CLOCKS.pulledClock, max: 3_000 });
  const property = fc.property(fc.array(timeArbitrary), timeArbitrary, (opTimes, deviceTime) => {
    let previousOpTime = 0;
    for (const at of opTimes.toSorted((left, right) => left - right)) {
      const correctedTime = correctOpTime(at, { ...CLOCKS, deviceTime, previousOpTime });
      expect(correctedTime).toBeGreaterThanOrEqual(Math.max(previousOpTime, CLOCKS.pulledClock));
      expect(correctedTime).toBeLessThanOrEqual(CLOCKS.worldClock);
      previousOpTime = correctedTime;
    }
  });
  fc.assert(property, { seed: 1 });
});

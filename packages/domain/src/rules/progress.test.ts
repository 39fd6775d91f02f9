import { expect, test } from 'vitest';
import { addLineToTotals, EMPTY_TOTALS, getPercent, getWorldPercent } from './progress.ts';

const sumLines = (lines) =>
  lines.reduce((totals, line) => addLineToTotals(totals, line, 1), EMPTY_TOTALS);

test("one line's surplus does not count toward another", () => {
  expect(
    getPercent(
      sumLines([
        { have: 99, target: 10 },
        { have: 0, target: 10 },
      ]),
    ),
  ).toBe(50);
});

test('a task counts as a line of target 1', () => {
  expect(getPercent(sumLines([{ done: true }, { have: 0, target: 3 }]))).toBe(25);
});

test('a percentage rounds down', () => {
  expect(getPercent({ have: 999_999, target: 1_000_000 })).toBe(99);
});

test('an empty list is at 0%', () => {
  expect(getPercent(EMPTY_TOTALS)).toBe(0);
});

test('a world is the mean of its non-empty lists', () => {
  expect(getWorldPercent([{ have: 1, target: 1 }, { have: 0, target: 1000 }, EMPTY_TOTALS])).toBe(
    50,
  );
});

test('a world percentage has no floating-point error', () => {
  expect(
    getWorldPercent([
      { have: 29, target: 100 },
      { have: 58, target: 200 },
    ]),
  ).toBe(29);
});

import { expect, test } from 'vitest';
import {
  createCraftOps,
  createTakeOps,
  distributeAmount,
  getSpareAmounts,
} from './distribution.ts';

const createLine = (listId, have, target) => ({ listId, itemId: 'sand', have, target });

test('an amount fills the lines in their order', () => {
  expect(distributeAmount(204, [createLine('a', 300, 374), createLine('b', 0, 640)])).toEqual([
    { listId: 'a', amount: 74 },
    { listId: 'b', amount: 130 },
  ]);
});

test('what no line lacks goes to Storage', () => {
  expect(distributeAmount(3456, [createLine('a', 0, 80)])).toEqual([
    { listId: 'a', amount: 80 },
    { listId: null, amount: 3376 },
  ]);
});

test('surplus and Storage are both spare', () => {
  const lines = [createLine('a', 228, 100), createLine('b', 5, 10)];
  expect(getSpareAmounts(lines, [{ itemId: 'sand', have: 2 }]).get('sand')).toBe(130);
});

test('Takes for several lines count what is spare once', () => {
  const ops = createTakeOps(
    [createLine('a', 0, 50), createLine('b', 0, 50)],
    new Map([['sand', 64]]),
  );
  expect(ops.map(({ args }) => args.amount)).toEqual([50, 14]);
});

test('runs whose product is split use their inputs once', () => {
  const changes = [{ itemId: 'sand', delta: -8 }];
  const ops = createCraftOps('glass', distributeAmount(8, [createLine('a', 0, 5)]), changes);
  expect(ops.flatMap(({ args }) => args.craft.changes)).toEqual(changes);
});

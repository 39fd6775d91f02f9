import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { createMoveOps } from './list-order.ts';

function createLists(orders) {
  return orders
    .toSorted((left, right) => left - right)
    .map((order, index) => ({ id: `list-${index}`, order }));
}

it('updates only the two lists that swap', () => {
  expect(createMoveOps(createLists([0, 3, 4, 9]), 2, 1).map(({ args }) => args)).toEqual([
    { listId: 'list-2', order: 3 },
    { listId: 'list-1', order: 4 },
  ]);
});

it('moves one list and keeps the others in sequence, even when order values are equal', () => {
  const orders = fc.array(fc.nat(5), { minLength: 1, maxLength: 9 });
  const property = fc.property(orders, fc.nat(), fc.nat(), (orderValues, fromSeed, toSeed) => {
    const lists = createLists(orderValues);
    const fromIndex = fromSeed % lists.length;
    const toIndex = toSeed % lists.length;
    const ids = lists.map(({ id }) => id);
    const orderById = new Map(lists.map(({ id, order }) => [id, order]));

    for (const { args } of createMoveOps(lists, fromIndex, toIndex))
      orderById.set(args.listId, args.order);

    expect(ids.toSorted((left, right) => orderById.get(left) - orderById.get(right))).toEqual(
      ids.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, ids[fromIndex]),
    );
  });
  fc.assert(property, { seed: 1 });
});

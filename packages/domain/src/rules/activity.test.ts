import { expect, test } from 'vitest';
import { groupActivityEvents } from './activity.ts';

const collection = {
  type: 'collected',
  memberId: 'a',
  itemId: 'quartz',
  listId: 'list',
  delta: 64,
};

test('consecutive collections merge', () => {
  expect(groupActivityEvents([collection, collection, collection])).toMatchObject([
    { totalDelta: 192, entryCount: 3 },
  ]);
});

test.each([{ memberId: 'b' }, { itemId: 'stone' }, { type: 'setTotal' }])(
  'an event with %j separates two collections',
  (difference) => {
    expect(
      groupActivityEvents([collection, { ...collection, ...difference }, collection]),
    ).toHaveLength(3);
  },
);

test('an undone event neither counts nor separates', () => {
  const undoneEvent = { ...collection, itemId: 'stone', undone: true };
  expect(groupActivityEvents([collection, undoneEvent, collection])).toMatchObject([
    { totalDelta: 128 },
  ]);
});

import { expect, test } from 'vitest';
import { groupActivityEvents } from './activity.ts';

const collection = {
  type: 'collected',
  memberId: 'a',
  itemId: 'quartz',
  listId: 'list',
  delta: 64,
  changeId: null,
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

const inChange = (fields) => ({ ...collection, changeId: 'change', ...fields });

test('one item that is split between lines is one entry, below its completion', () => {
  const events = [inChange({ listId: 'other' }), inChange({ type: 'completed' }), inChange()];
  expect(groupActivityEvents(events)).toMatchObject([
    { event: { type: 'completed' } },
    { totalDelta: 128, entryCount: 1, bulkEvents: null, listIds: ['other', 'list'] },
  ]);
});

test('a haul of several items is one row that merges with no other', () => {
  const haul = [inChange(), inChange({ itemId: 'stone' })];
  expect(groupActivityEvents([collection, ...haul, collection])).toMatchObject([
    { bulkEvents: null },
    { bulkEvents: haul },
    { bulkEvents: null },
  ]);
});

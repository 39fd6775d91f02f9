import { beforeAll, expect, it } from 'vitest';
import { i18n, initializeI18n } from '../../i18n/instance.ts';
import { describeActivity } from './describe-activity.ts';

const NAMES = {
  itemName: 'Rail',
  newItemName: 'Ladder',
  listName: 'Harbour',
  sourceListName: 'Barn',
  assigneeName: 'Builder',
  getPackName: (packId) => packId,
};

beforeAll(() => initializeI18n('en'));

function describeGroup(event, group = {}) {
  const fullEvent = { itemId: 'minecraft:rail', taskTitle: null, details: {}, ...event };
  return describeActivity({ event: fullEvent, ...group }, NAMES, i18n.getFixedT('en', 'activity'));
}

it.each([
  ['+64 Rail', { entryCount: 1, totalDelta: 64 }],
  ['+1,280 Rail (20 entries)', { entryCount: 20, totalDelta: 1280 }],
])('describes the collection "%s"', (expected, group) => {
  expect(describeGroup({ type: 'collected' }, group)).toBe(expected);
});

it.each([
  ['Rail: 0 held', { type: 'setTotal', mode: 'total', amount: 0 }],
  ['Rail marked done (+2,580)', { type: 'setTotal', mode: 'done', amount: 3000, delta: 2580 }],
  ['Rail: 82 missing', { type: 'setMissing', amount: 82 }],
  ['Rail complete', { type: 'completed' }],
  ['Light up the mine', { type: 'taskDone', taskTitle: 'Light up the mine' }],
  ['Sent 12 Rail to Storage', { type: 'stored', delta: -12 }],
  ['Removed 2,105 Rail', { type: 'lineRemoved', amount: 2105 }],
  [
    'Rail: target from 2,022 to 500',
    { type: 'targetChanged', amount: 500, details: { previousTarget: 2022 } },
  ],
  ['Swapped 8 Rail for Ladder', { type: 'lineReplaced', amount: 8 }],
  ['Restored Harbour', { type: 'restored', itemId: null }],
  ['Asked Builder for 128 Rail', { type: 'jobAsked', amount: 128 }],
  [
    'Changed the game: Java 1.21.1, create on',
    { type: 'gameChanged', details: { gameVersion: '1.21.1', addedPacks: ['create'] } },
  ],
])('describes the event "%s"', (expected, event) => {
  expect(describeGroup(event)).toBe(expected);
});

it.each([
  ['Haul of 8 items', 'haul', { collected: 8 }],
  ['1 line marked done', 'done', { setTotal: 1, taken: 1 }],
  ['Imported 1 line, 2 targets changed', 'import', { requested: 1, targetChanged: 2 }],
  ['2 targets changed', 'import', { targetChanged: 2 }],
  ['Duplicated a list of 3 lines', 'duplicate', { requested: 3, listCreated: 1 }],
  ['Imported 5,000 lines', 'import', { requested: 5000, listCreated: 1 }],
  ['2 lines removed', 'unknown-kind', { lineRemoved: 2 }],
])('describes the change "%s"', (expected, changeKind, bulkCounts) => {
  expect(describeGroup({ changeKind }, { bulkCounts })).toBe(expected);
});

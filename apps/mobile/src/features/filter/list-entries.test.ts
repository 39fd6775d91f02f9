import { expect, test } from 'vitest';
import { getLineGroup } from './line-groups.ts';
import { createListEntries } from './list-entries.ts';

const listIds = (entries) => entries.map(({ id }) => id);

test.each([
  ['stripped_dark_oak_log', 'dark_oak'],
  ['cobbled_deepslate_wall', 'deepslate'],
  ['white_concrete_powder', 'concrete'],
  ['stone_bricks', 'stone'],
  ['nether_bricks', 'nether_brick'],
  ['redstone', 'other'],
])('%s is in the group %s', (path, expectedGroup) => {
  expect(getLineGroup(`minecraft:${path}`)).toBe(expectedGroup);
});

test('groups follow their first rows, with lone rows among the rest', () => {
  const rows = ['torch', 'spruce_log', 'tuff_slab', 'spruce_slab'].map((id) => ({
    id,
    group: getLineGroup(id),
  }));
  expect(listIds(createListEntries([], rows)).join(' ')).toBe(
    'spruce spruce_log spruce_slab other torch tuff_slab',
  );
});

test('tasks and materials get headings only when both are shown', () => {
  const tasks = [{ id: 'dig', group: null }];
  expect(listIds(createListEntries(tasks, []))).toEqual(['dig']);
  expect(listIds(createListEntries(tasks, [{ id: 'sand', group: null }]))).toEqual([
    'tasks',
    'dig',
    'materials',
    'sand',
  ]);
});

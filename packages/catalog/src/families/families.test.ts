import { expect, test } from 'vitest';
import { loadItemCatalog } from '../items-node/index.ts';
import { findCounterpart, findFamily } from './families.ts';

const hasItem = (itemId) =>
  loadItemCatalog().getAvailability(itemId, { gameVersion: '1.21.1' }) === 'available';

test.each([
  ['minecraft:stripped_oak_log', 'oak'],
  ['minecraft:dark_oak_planks', 'dark_oak'],
  ['minecraft:light_gray_wool', 'light_gray'],
  ['minecraft:red_sandstone_stairs', 'red_sandstone'],
  ['create:oak_window', 'oak'],
  ['minecraft:red_mushroom', undefined],
  ['minecraft:redstone', undefined],
  ['custom:oak_thing', undefined],
])('the family of %s is %s', (itemId, expectedFamily) => {
  expect(findFamily(itemId, hasItem)).toBe(expectedFamily);
});

test.each([
  ['minecraft:oak_stairs', 'oak', 'spruce', 'minecraft:spruce_stairs'],
  ['minecraft:stripped_oak_log', 'oak', 'crimson', 'minecraft:stripped_crimson_stem'],
  ['minecraft:oak_chest_boat', 'oak', 'bamboo', 'minecraft:bamboo_chest_raft'],
  ['minecraft:white_concrete', 'white', 'gray', 'minecraft:gray_concrete'],
  ['minecraft:stone_bricks', 'stone', 'deepslate', 'minecraft:deepslate_bricks'],
  ['minecraft:oak_leaves', 'oak', 'crimson', undefined],
  ['minecraft:oak_planks', 'oak', 'pale_oak', undefined],
])('%s from %s to %s is %s in 1.21.1', (itemId, fromFamily, toFamily, expectedId) => {
  expect(findCounterpart(itemId, fromFamily, toFamily, hasItem)).toBe(expectedId);
});

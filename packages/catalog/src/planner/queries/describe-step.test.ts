import { expect, test } from 'vitest';
import { describeStep } from '../index.ts';
import { baseBook, findStepOf, moddedBook, planAmounts } from '../test-support/plans.ts';

function describeStepOf(id, book, goals, spare = {}) {
  const { plan } = planAmounts(book, goals, { spare });
  return describeStep(plan, findStepOf(plan, id));
}

test.each([
  ['whole runs of the spare input', baseBook, { bread: 5 }, { wheat: 10 }, 3],
  ['no run without fuel', baseBook, { glass: 20 }, { sand: 20 }, 0],
  [
    'the runs that its fuel allows',
    baseBook,
    { glass: 20 },
    { sand: 20, coal: 1, charcoal: 1 },
    16,
  ],
  ['no run on coal that torches need', baseBook, { glass: 8, torch: 4 }, { sand: 8, coal: 1 }, 0],
  [
    'all cakes with 3 empty buckets',
    baseBook,
    { cake: 4 },
    { wheat: 12, sugar: 8, egg: 4, bucket: 3 },
    4,
  ],
  [
    'no cake with 2 empty buckets',
    baseBook,
    { cake: 4 },
    { wheat: 12, sugar: 8, egg: 4, bucket: 2 },
    0,
  ],
  ['no run without its tool', moddedBook, { 'ae2:printed_silicon': 5 }, { 'ae2:silicon': 5 }, 0],
  [
    'the runs that its chemical allows',
    moddedBook,
    { 'mekanism:alloy_infused': 20 },
    { iron_ingot: 20, 'mekanism:enriched_redstone': 1 },
    8,
  ],
])('a step is ready for %s', (_, book, goals, spare, expectedRunCount) => {
  expect(describeStepOf(Object.keys(goals)[0], book, goals, spare).readyRunCount).toBe(
    expectedRunCount,
  );
});

test('a step names the member of a tag that is at hand', () => {
  expect(
    describeStepOf('chest', baseBook, { chest: 1 }, { birch_planks: 64 }).inputs,
  ).toMatchObject([{ resourceId: 'minecraft:birch_planks', amount: 8, availableAmount: 8 }]);
});

test('by-products of which none is expected are left out', () => {
  const id = 'create:precision_mechanism';
  expect(describeStepOf(id, moddedBook, { [id]: 1 }).byProducts).toEqual([]);
});

test('the 3 obsidian for 8 train casings are all that their 8 runs need', () => {
  expect(
    describeStepOf(
      'create:powdered_obsidian',
      moddedBook,
      { 'create:railway_casing': 8 },
      { obsidian: 3 },
    ),
  ).toMatchObject({
    readyRunCount: 8,
    inputs: [{ amount: 3, availableAmount: 3 }],
  });
});

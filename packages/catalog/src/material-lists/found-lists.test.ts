import { describe, expect, test } from 'vitest';
import { importOutcome, importText, readText } from './test-support/import-text.ts';

async function listLastCandidates(text) {
  const { candidateIds } = (await readText(text)).list.rows.at(-1);
  return candidateIds.map((itemId) => itemId.replace('minecraft:', ''));
}

test.each([
  [
    'a wiki table',
    'Name\tTotal\tLayer 0\tLayer 1\nDirt\t26\t26\t-\nTorch\t4\t-\t4\nGlass\t5\t-\t5',
    { dirt: 26, torch: 4, glass: 5 },
  ],
  [
    'a wiki icon',
    'BlockSprite dirt.png: Sprite image for dirt linking to DirtDirt\t4',
    { dirt: 4 },
  ],
  ['a video description', '5 hoppers\n0:00 Intro\n2:10 Redstone', { hopper: 5 }],
  [
    'Discord messages',
    'Ana — Today at 8:14 PM\n5 hoppers\nLeo — 12/03/2026 20:15\n<:tnt:1234567> 2 tnt',
    { hopper: 5, tnt: 2 },
  ],
  [
    "Create's checklist",
    'Shaft\n x70 | 1▤ +6\nCogwheel\n x4 | 0▤ +4',
    { 'create:shaft': 70, 'create:cogwheel': 4 },
  ],
  [
    'headings that complete names',
    'Spruce:\n64 logs\nStone Brick:\n20 walls',
    { spruce_log: 64, stone_brick_wall: 20 },
  ],
  ['a heading that is a part of a building', 'Walls:\n64 cobblestone', { cobblestone: 64 }],
])('reads %s without a question', async (_source, text, expected) => {
  expect(await importOutcome(text)).toEqual({ targets: expected, unresolvedTexts: [] });
});

test.each([
  ['8 spruce trap doors', { spruce_trapdoor: 8 }],
  ['20 glowberries', { glow_berries: 20 }],
  ['just over a stack of glass', { glass: 64 }],
  ["we're missing 40 glass", { glass: 40 }],
  ['2 chests full of sand', { sand: 3456 }],
  ['3 packs de piedra', { stone: 192 }],
  ['2 repeaters (4 ticks)', { repeater: 2 }],
  ['2 Unbreaking III books', { 'enchanted_book/unbreaking_3': 2 }],
  ['6 Double Oak Wood Slab', { oak_slab: 12 }],
])('reads %j without a question', async (text, expected) => {
  expect(await importOutcome(text)).toEqual({ targets: expected, unresolvedTexts: [] });
});

test.each(['Dirt - 100 100', 'Stone 2 stacks minus 10', '1 Stone 64', 'do not bring 40 glass'])(
  'asks for the amount of %j',
  async (text) => {
    expect((await importText(text)).rows).toMatchObject([{ target: 'ambiguous' }]);
  },
);

test.each(['64 sand/stone', '4 slime', '4 amethyst', '10 panes', '4 cuerdas'])(
  'asks for the item of %j',
  async (text) => {
    expect((await importOutcome(text)).unresolvedTexts).toEqual([text]);
  },
);

test('asks when a heading may change the item', async () => {
  expect(await listLastCandidates('Deepslate:\n64 bricks')).toEqual(['deepslate_bricks', 'bricks']);
});

test('asks about the rows under an unmarked "Already have"', async () => {
  const { targets } = await importOutcome('4 observers\nAlready have\n8 pistons');
  expect(targets).toEqual({ observer: 4 });
});

test('an unmarked heading replaces the one before it', async () => {
  const { targets } = await importOutcome('Wool\nRed 64\nConcrete\nWhite 300');
  expect(targets).toEqual({ red_wool: 64, white_concrete: 300 });
});

describe('names from before 1.13', () => {
  test.each([
    ['Oak Wood', ['oak_log', 'oak_wood']],
    ['Stone Slab', ['smooth_stone_slab', 'stone_slab']],
    ['Grass', ['grass_block', 'short_grass']],
  ])('%s is offered first as the item that had the name', async (name, expected) => {
    expect(await listLastCandidates(`Oak Wood Plank\t412\n${name}\t88`)).toEqual(expected);
  });

  test('the two halves of a door are one door', async () => {
    const text =
      'Oak Wood Plank\t4\nOak Door (Facing North, Lower)\t2\nOak Door (Hinge Left, Upper)\t2';
    expect((await importOutcome(text)).targets).toEqual({ oak_planks: 4, oak_door: 2 });
  });

  test("Grass is the plant in Litematica's export of 1.20.1", async () => {
    const { targets } = await importOutcome('Item,Total,Missing,Available\nGrass,5,5,0');
    expect(targets).toEqual({ short_grass: 5 });
  });
});

import { GAME_VERSIONS } from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { loadSourceBook } from '@village-planner/catalog/sources';
import { beforeAll, expect, it } from 'vitest';
import { i18n, initializeI18n } from '../../i18n/instance.ts';
import { createSourceText, groupSources } from './source-text.ts';

async function loadSourceText(language, gameVersion = '26.4') {
  const book = await loadSourceBook({ gameVersion });
  return { book, ...createSourceText(book, i18n.getFixedT(language, 'sources'), language) };
}

beforeAll(() => initializeI18n('en'));

it.each([
  ['en', 'raw_copper', 'Copper Ore · Best at Y 48'],
  ['en', 'cobbled_deepslate', 'Mine Deepslate · Anywhere below Y 0'],
  ['en', 'granite', 'Y 0 to 60'],
  ['en', 'sand', 'Desert, Beach'],
  ['en', 'glowstone', 'Silk Touch · Hangs from ceilings'],
  ['en', 'blaze_rod', 'Blaze · Fortresses'],
  ['en', 'heart_of_the_sea', 'Loot · Buried Treasure'],
  ['en', 'experience_bottle', 'Trade: Cleric · Master'],
  ['en', 'elytra', 'In the item frame of an End ship'],
  ['en', 'command_block', 'Not obtainable in survival'],
  ['en', 'piston', undefined],
  ['es', 'raw_copper', 'Mena de cobre · Mejor en Y 48'],
  ['es', 'glowstone', 'Toque de seda · Cuelga de los techos'],
])('words the %s line of %s', async (language, itemPath, expected) => {
  expect((await loadSourceText(language)).getLine(`minecraft:${itemPath}`)).toBe(expected);
});

it('makes one row of the chests of all structures', async () => {
  const { book } = await loadSourceText('en');
  const groups = groupSources(book.getSources('minecraft:diamond'));
  expect(groups.map(([{ kind }]) => kind)).toEqual(['ore', 'archaeology', 'chest']);
});

it.each([GAME_VERSIONS[0], GAME_VERSIONS.at(-1)])(
  'has a title without ids for every source of %s',
  async (gameVersion) => {
    const { book, getTitle } = await loadSourceText('es', gameVersion);
    const sources = new Set(loadItemCatalog().items.flatMap(({ id }) => book.getSources(id)));
    expect([...sources].map(getTitle).filter((title) => /^$|\w:\w/.test(title))).toEqual([]);
  },
);

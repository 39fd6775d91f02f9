import { expect, test } from 'vitest';
import { suggestItems } from '../index.ts';
import {
  catalog,
  createTable,
  importTargets,
  itemSearch,
  readText,
} from '../test-support/import-text.ts';

test.each([
  ['German', 'Eichenholzbretter', 'Trichter'],
  ['French', 'Planches de chêne', 'Entonnoir'],
  ['Italian', 'Assi di quercia', 'Tramoggia'],
  ['Dutch', 'Eikenhouten planken', 'Trechter'],
  ['Polish', 'Dębowe deski', 'Lej'],
  ['Portuguese', 'Tábuas de Carvalho', 'Funil'],
  ['Russian', 'Дубовые доски', 'Воронка'],
  ['Ukrainian', 'Дубові дошки', 'Лійка'],
  ['Japanese', 'オークの板材', 'ホッパー'],
  ['Korean', '참나무 판자', '호퍼'],
  ['Simplified Chinese', '橡木木板', '漏斗'],
  ['Traditional Chinese', '橡木材', '漏斗'],
])('reads an export in %s', async (_language, ...names) => {
  const table = createTable(names.map((name) => [name, 5, 5, 0]));
  expect(await importTargets(table)).toEqual({ oak_planks: 5, hopper: 5 });
});

test('uses no other language for kinds of item', async () => {
  expect((await readText('4 beds\n9 slabs')).list.foreignNames).toBeUndefined();
});

test('suggests the item of a name that was reworded since the export', async () => {
  const { rows, foreignNames } = (await readText('5 Дубовая нажимная плита\n2 Воронка')).list;
  const context = { catalog, itemSearch, scope: {}, foreignNames };
  expect(suggestItems(rows[0], 'en', context)).toContain('minecraft:oak_pressure_plate');
});

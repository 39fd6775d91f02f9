import { expect, test } from 'vitest';
import { writeChatParts } from './index.ts';
import { catalog, importOutcome, importText, itemSearch } from './test-support/import-text.ts';
import { isOwnExport } from './write-list.ts';

const formatStacks = (amount, stackSize) =>
  amount < stackSize || stackSize === 1
    ? null
    : `${Math.floor(amount / stackSize)} st ${amount % stackSize}`;

function writeParts(rows, title = 'Tower x4') {
  const view = { title, details: 'Gather · Unclaimed', rows };
  return writeChatParts(view, { catalog, itemSearch, language: 'en', formatStacks });
}

const LONG_ROWS = catalog.items
  .slice(0, 450)
  .map(({ id }, index) => ({ itemId: id, amount: 7 * index + 1, note: '2 stacks in chest 3' }));

test('every part fits 2,000 characters', () => {
  const lengths = writeParts(LONG_ROWS).map((part) => part.length);
  expect(lengths.length).toBeGreaterThan(5);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(2_000);
});

test("a row's label replaces its item's name", () => {
  const [part] = writeParts([{ itemId: 'minecraft:oak_log', amount: 12, label: 'Any log' }]);
  expect(part).toContain('\n- Any log: 12\n');
});

test('texts of long graphemes fit 2,000 characters', () => {
  const text = '👨‍👩‍👧‍👦'.repeat(120);
  const [part] = writeParts([{ heading: text }, { task: text, note: text }], text);
  expect(part.length).toBeLessThanOrEqual(2_000);
});

test('the parts read back as the view, pasted together', async () => {
  const { lines } = await importText(writeParts(LONG_ROWS).join(''));
  expect(lines.map(({ itemId, target }) => [itemId, target])).toEqual(
    LONG_ROWS.map(({ itemId, amount }) => [itemId, amount]),
  );
});

test('every part is recognised as what is missing, also without its code fence', () => {
  const texts = writeParts(LONG_ROWS).flatMap((part) => [part, part.replaceAll('```', '')]);
  expect(texts.filter((text) => !isOwnExport(text))).toEqual([]);
});

test('headings and tasks do not read back as materials', async () => {
  const [part] = writeParts([
    { heading: '64 Stone' },
    { itemId: 'minecraft:sand', amount: 80 },
    { task: '3 torches' },
  ]);
  expect(await importOutcome(part)).toEqual({ targets: { sand: 80 }, unresolvedTexts: [] });
});

test('a hand-written list with » bullets keeps its rows', async () => {
  const { targets } = await importOutcome('# Barn\n» 64 stone\n» 3 sand');
  expect(targets).toEqual({ stone: 64, sand: 3 });
});

test('a view that lacks nothing has no part', () => {
  expect(writeParts([{ heading: 'Deserts' }, { itemId: 'minecraft:sand', amount: 0 }])).toEqual([]);
});

const TRIGGERS = ['@everyone', '<@&1>', '<#1>', 'https://a.example', 'discord.gg/a', '``` **a**'];

test.each(TRIGGERS)('%s does not reach the chat intact', (text) => {
  const [part] = writeParts([{ itemId: `custom:${text}`, amount: 1, note: text }], text);
  expect(part).not.toContain(text);
  expect(part.split('```')).toEqual(['', expect.any(String), '']);
});

test.each(TRIGGERS)('the custom item %s reads back', async (name) => {
  const [part] = writeParts([{ itemId: `custom:${name}`, amount: 1 }]);
  expect((await importText(part)).lines).toMatchObject([{ itemId: `custom:${name}` }]);
});

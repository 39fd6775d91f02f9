import { gzipSync } from 'node:zlib';
import { LIMITS } from '@village-planner/domain';
import { itemIdSchema } from '@village-planner/domain/validation';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findFileRefusal, IMPORT_LIMITS } from './index.ts';
import { createTable, importText, readText } from './test-support/import-text.ts';

describe('refusals', () => {
  test.each([
    ['blank text', ' \n', 'noRows'],
    ['prose', 'see you tomorrow', 'noRows'],
    ['an empty table', createTable([]), 'noRows'],
    ['a renamed schematic', new TextDecoder().decode(gzipSync('blocks')), 'schematic'],
    ['UTF-16', Buffer.from('64 stone', 'utf16le').toString(), 'notText'],
    [
      'Windows-1251',
      new TextDecoder().decode(Uint8Array.of(0x35, 0x20, 0xca, 0xe0, 0xec)),
      'notText',
    ],
    ['truncated JSON', '{"items": [', 'invalidJson'],
    ['other JSON', '{"worlds": []}', 'unknownJson'],
    ['too much text', 'x'.repeat(IMPORT_LIMITS.fileBytes + 1), 'tooLarge'],
    ['too many rows', '1 stone\n'.repeat(IMPORT_LIMITS.rows + 1), 'tooManyRows'],
  ])('refuses %s', async (_description, text, reason) => {
    expect(await readText(text)).toEqual({ ok: false, reason });
  });

  test.each([
    ['barn.litematic', 10, 'schematic'],
    ['Barn.XLSX', 10, 'workbook'],
    ['barn.csv', IMPORT_LIMITS.fileBytes + 1, 'tooLarge'],
    ['barn.csv', IMPORT_LIMITS.fileBytes, undefined],
  ])('judges %s of %i bytes without opening it', (name, size, expected) => {
    expect(findFileRefusal({ name, size })).toBe(expected);
  });
});

describe('arbitrary input', () => {
  async function listInvalidLines(text) {
    const lines = (await readText(text)).ok ? (await importText(text)).lines : [];
    return lines.filter(
      ({ itemId, target, have }) =>
        !itemIdSchema.allows(itemId) ||
        !(Number.isInteger(target) && target >= 1 && target <= LIMITS.amount) ||
        !(Number.isInteger(have) && have >= 0 && have <= target),
    );
  }

  const fragment = fc.oneof(
    fc.constantFrom(...'\n\n\t|,;:"\' -+x()[]{}#.'),
    fc.constantFrom(
      'stone',
      'Roca',
      'minecraft:',
      'custom:',
      ' stacks',
      ' sb',
      'k',
      'e9',
      '__proto__',
      ' and ',
      ' a ',
      ' half ',
      '/',
      ' for ',
      '%',
      'Have',
      'Stacks',
    ),
    fc.constantFrom('Item,Total,Missing,Available\n', '| Item | Total |\n', '\nstone,'),
    fc.nat(2_000_000).map(String),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );

  test('gives only valid lines for random text', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fragment, { maxLength: 30, size: 'max' }), async (fragments) => {
        expect(await listInvalidLines(fragments.join(''))).toEqual([]);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });

  test('gives only valid lines for random JSON', async () => {
    const value = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constant('minecraft:stone'),
      fc.integer(),
    );
    const entry = fc.oneof(
      value,
      fc.record({ Item: value, Total: value, Missing: value, Available: value }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(entry), async (Materials) => {
        expect(await listInvalidLines(JSON.stringify({ Materials }))).toEqual([]);
      }),
      { seed: 2, numRuns: 500 },
    );
  });

  test('reads a long heading of spaces that holds a line separator', async () => {
    const text = `#${' '.repeat(500_000)}a\u2028b\n64 stone`;
    expect((await importText(text)).lines).toMatchObject([{ target: 64 }]);
  });

  // A pattern that backtracks, or a quadratic scan, runs into the test timeout here.
  test.each(['1', '1 ', ' ', '"', '" ', '"a"a', '(', ',', "' ", '\t1', '\n', '1 (', '1-'])(
    'finishes on 500 KB of %j',
    async (unit) => {
      const filler = unit.repeat(500_000 / unit.length);
      expect(await listInvalidLines(`a${filler}a`)).toEqual([]);
      expect(await listInvalidLines(`Item,Total\n${filler}a`)).toEqual([]);
    },
  );
});
